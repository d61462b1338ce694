package apitest

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func (c *apiClient) markAlertsRead(newestAlertID uuid.UUID) {
	c.t.Helper()
	c.post("/alerts/read", openapi.MarkAlertsReadRequest{NewestAlertID: newestAlertID}).requireStatus(http.StatusNoContent)
}

func TestAlertPagesHoldEveryAlertOnceNewestFirst(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()
	door := owner.addMember(openapi.RoleDoor)
	var expectedGuestIDs, listedGuestIDs []uuid.UUID
	for range 53 {
		guest := owner.addGuestInTier("Artist")
		door.reportArrival(guest)
		expectedGuestIDs = slices.Insert(expectedGuestIDs, 0, guest.ID)
	}

	firstPage := owner.getAlertPage("")
	secondPage := owner.getAlertPage(fmt.Sprintf("?before=%d", *firstPage.NextCursor))

	for _, alert := range slices.Concat(firstPage.Alerts, secondPage.Alerts) {
		listedGuestIDs = append(listedGuestIDs, *alert.Payload.GuestID)
	}
	assert.Equal(t, expectedGuestIDs, listedGuestIDs)
	assert.Equal(t, 53, firstPage.UnreadCount)
	assert.Nil(t, secondPage.NextCursor)
}

func TestMarkingAnAlertReadIncludesOlderAlertsAndNoNewerOnes(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	for range 3 {
		door.reportArrival(owner.addGuestInTier("Artist"))
	}

	owner.markAlertsRead(owner.getAlertPage("").Alerts[1].ID)

	page := owner.getAlertPage("")
	assert.Equal(t, []bool{false, true, true}, []bool{page.Alerts[0].IsRead, page.Alerts[1].IsRead, page.Alerts[2].IsRead})
	assert.Equal(t, 1, page.UnreadCount)
}

func TestReadMarkIsPerRecipient(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager, door := owner.addMember(openapi.RoleManager), owner.addMember(openapi.RoleDoor)
	for range 2 {
		door.reportArrival(owner.addGuestInTier("Artist"))
	}

	manager.markAlertsRead(owner.getAlertPage("").Alerts[0].ID)

	assert.Equal(t, 2, owner.getAlertPage("").UnreadCount)
}

func TestAlertsAreListedDuringARedisOutageAndDeliveredAfterIt(t *testing.T) {
	t.Parallel()
	server := startPrivateServer(t, nil)
	owner := createEventOnServer(t, server)
	countUndelivered := func() int { return owner.countRows("SELECT FROM alert_recipients WHERE NOT is_delivered") }
	server.Redis.Close()

	owner.addMember(openapi.RoleManager).causeEveryAlert(owner)
	assert.ElementsMatch(t, allAlertKinds, owner.listAlertKinds())
	assert.EqualValues(t, 4, countUndelivered())

	require.NoError(t, server.Redis.Restart())
	waitUntil(t, func() bool { return countUndelivered() == 0 })
}
