package apitest

import (
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestSocketAnnouncesAnotherMembersChange(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	socket := owner.addMember(openapi.RoleDoor).connectSocket()

	owner.addGuest(0)

	assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}

func TestSocketsPastTheNoticeRateAreStillNotified(t *testing.T) {
	t.Parallel()
	server := startPrivateServer(t, map[string]string{"NOTICES_PER_SECOND": "20"})
	owner := createEventOnServer(t, server)
	// The first 100 notices are the limiter's burst.
	sockets := make([]socketClient, 110)
	for index := range sockets {
		sockets[index] = owner.connectSocket()
	}

	owner.addGuest(0)

	for _, socket := range sockets {
		assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
	}
}

func TestSocketClosesOnAnInvalidToken(t *testing.T) {
	t.Parallel()

	assert.Equal(t, closeUnauthorized, newAnonymousClient(t).dialSocket().waitForCloseCode())
}

func TestSocketAnnouncesOnlyTheUsersEvents(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	socket := owner.connectSocket()

	createEvent(t).addGuest(0)
	owner.applyOperations(buildOperation("guests.create", owner.buildGuestRow(0)))

	assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}

func TestSocketClosesOnASecondClientMessage(t *testing.T) {
	t.Parallel()
	socket := signUp(t).connectSocket()

	require.NoError(t, socket.connection.WriteJSON(jsonObject{"type": "authenticate"}))

	assert.Equal(t, websocket.CloseNormalClosure, socket.waitForCloseCode())
}

func TestRedisOutageClosesSocketsWhileSyncKeepsWorking(t *testing.T) {
	t.Parallel()
	server := startPrivateServer(t, nil)
	owner := createEventOnServer(t, server)
	socket := owner.connectSocket()

	server.Redis.SetError("simulated outage")
	defer server.Redis.SetError("")

	assert.Equal(t, websocket.CloseTryAgainLater, socket.waitForCloseCode())
	owner.applyOperations(buildCheckInOperation(owner.addGuest(0).ID, time.Now()))
	assert.Equal(t, 1, owner.getChanges(0).CheckedInHeadcount)
}
