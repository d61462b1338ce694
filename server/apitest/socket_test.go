package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestSocketAnnouncesAnotherMembersChange(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	socket := owner.addMember(openapi.RoleDoor).connectSocket()

	owner.addGuest(0)

	assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}

func TestSocketClosesOnAnInvalidToken(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 4401, newAnonymousClient(t).dialSocket().waitForCloseCode())
}
