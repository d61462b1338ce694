package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestFirstNewGuestIsPublishedWithTheirName(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	socket := owner.connectSocket()

	guest := owner.addMember(openapi.RolePromoter).addGuest(2)

	assert.Equal(t, openapi.AlertPayload{
		GuestCount: new(1), GuestID: &guest.ID, GuestName: &guest.Name, ListID: &guest.ListID, AddedByNames: &[]string{"Test User"},
	}, socket.waitForAlert(openapi.AlertKindNewGuest).Alert.Payload)
}

func TestFiveHundredAddsInAMinuteGiveTwoAlerts(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()
	manager := owner.addMember(openapi.RoleManager)

	for range 20 {
		var operations []syncOperation
		for range 25 {
			operations = append(operations, buildOperation("guests.create", owner.buildGuestRow(0)))
		}
		manager.applyOperations(operations...)
		owner.waitForNewGuestAlerts(1)
	}
	owner.expireGroupingWindow()

	alerts := owner.waitForNewGuestAlerts(2)
	assert.Equal(t, []int{475, 25}, []int{*alerts[0].Payload.GuestCount, *alerts[1].Payload.GuestCount})
	assert.Nil(t, alerts[0].Payload.GuestName)
}

func TestGroupedAlertIsPublishedWithoutAFurtherRequest(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	socket := owner.addMember(openapi.RoleManager).connectSocket()
	owner.addGuest(0)
	socket.waitForAlert(openapi.AlertKindNewGuest)
	owner.addGuest(0)
	owner.addGuest(0)

	owner.expireGroupingWindow()

	assert.Equal(t, 2, *socket.waitForAlert(openapi.AlertKindNewGuest).Alert.Payload.GuestCount)
}

func TestGroupedAlertCountsOnlyOtherPeoplesAdds(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager, door := owner.addMember(openapi.RoleManager), owner.addMember(openapi.RoleDoor)
	door.addGuest(0)
	owner.waitForNewGuestAlerts(1)

	for _, adder := range []*eventClient{owner, owner, manager, door, door} {
		adder.addGuest(0)
	}
	owner.expireGroupingWindow()

	ownerPayload := owner.waitForNewGuestAlerts(2)[0].Payload
	assert.Equal(t, 3, *ownerPayload.GuestCount)
	assert.Len(t, *ownerPayload.AddedByNames, 2)
	assert.Equal(t, 4, *manager.waitForNewGuestAlerts(2)[0].Payload.GuestCount)
}

func TestGroupingWindowIsPerRecipient(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	manager.addGuest(0)
	owner.waitForNewGuestAlerts(1)

	guest := owner.addGuest(0)

	assert.Equal(t, &guest.ID, manager.waitForNewGuestAlerts(1)[0].Payload.GuestID)
}

func TestImportGivesOneAlertWithItsGuestCount(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)

	owner.importGuests(owner.buildGuestRow(0), owner.buildGuestRow(4), owner.buildGuestRow(0))

	assert.Equal(t, 3, *manager.waitForNewGuestAlerts(1)[0].Payload.GuestCount)
}
