package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestArrivalAlertReachesAManagersSocketWithTheGuestAndTier(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuestInTier("Super VIP")
	socket := owner.addMember(openapi.RoleManager).connectSocket()

	owner.reportArrival(guest)

	message := socket.waitForAlert(openapi.AlertKindVipArrival)
	assert.True(t, message.ShouldNotify)
	assert.Equal(t, "Ember Nights", message.Alert.EventName)
	assert.Equal(t, openapi.AlertPayload{
		GuestID: &guest.ID, GuestName: &guest.Name,
		TierName: new("Super VIP"), TierColor: new("#9B51E0"), TierIcon: new(openapi.TierIconCrown),
	}, message.Alert.Payload)
}

func TestArrivalInATierWithoutNotificationHasNoAlert(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.addMember(openapi.RoleDoor).reportArrival(owner.addGuestInTier("VIP"))

	assert.Empty(t, owner.listAlerts(openapi.AlertKindVipArrival))
}

func TestArrivalThatTwoDoorsReportHasOneAlert(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuestInTier("Artist")

	owner.addMember(openapi.RoleDoor).reportArrival(guest)
	owner.addMember(openapi.RoleDoor).applyOperations(buildCheckInOperation(guest.ID, time.Now().Add(-time.Minute)))

	assert.Len(t, owner.listAlerts(openapi.AlertKindVipArrival), 1)
}

func TestUndoWithdrawsTheArrivalAlert(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)

	door.applyOperations(door.reportArrival(owner.addGuestInTier("Artist")))

	assert.Empty(t, owner.listAlerts(openapi.AlertKindVipArrival))
}

func TestArrivalAfterAnUndoneCheckInHasANewAlert(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	guest := owner.addGuestInTier("Artist")
	socket := owner.connectSocket()
	undo := door.reportArrival(guest)
	firstAlert := socket.waitForAlert(openapi.AlertKindVipArrival).Alert
	door.applyOperations(undo)

	door.reportArrival(guest)

	assert.NotEqual(t, firstAlert.ID, socket.waitForAlert(openapi.AlertKindVipArrival).Alert.ID)
}

func TestEveryAlertHasTheTimeOfItsOfflineCause(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	owner.setMainListCapacity(1)
	addedAt, arrivedAt := time.Now().Add(-40*time.Minute), time.Now().Add(-30*time.Minute)
	row := owner.buildGuestRow(0)
	row.TierID = owner.tierIDs["Artist"]
	creation := buildOperation("guests.create", row)
	creation.CreatedAt = addedAt

	owner.addMember(openapi.RoleDoor).applyOperations(creation, buildCheckInOperation(row.ID, arrivedAt))

	owner.waitForNewGuestAlerts(1)
	for kind, expectedTime := range map[openapi.AlertKind]time.Time{
		openapi.AlertKindNewGuest: addedAt, openapi.AlertKindListFull: addedAt,
		openapi.AlertKindVipArrival: arrivedAt, openapi.AlertKindEventFull: arrivedAt,
	} {
		alerts := owner.listAlerts(kind)
		require.Len(t, alerts, 1, kind)
		assert.WithinDuration(t, expectedTime, alerts[0].CreatedAt, time.Millisecond, kind)
	}
}
