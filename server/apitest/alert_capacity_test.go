package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestEventFullFiresOnceWhenTheCountCrossesCapacity(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 2)
	door := owner.addMember(openapi.RoleDoor)

	for _, plusOnes := range []int{0, 1, 0} {
		door.reportArrival(owner.addGuest(plusOnes))
	}

	alerts := owner.listAlerts(openapi.AlertKindEventFull)
	require.Len(t, alerts, 1)
	assert.Equal(t, openapi.AlertPayload{Headcount: new(3), Capacity: new(2)}, alerts[0].Payload)
}

func TestUndoAndRedoDoNotRepeatEventFull(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	door := owner.addMember(openapi.RoleDoor)
	guest := owner.addGuest(0)

	door.applyOperations(door.reportArrival(guest))
	door.reportArrival(guest)

	assert.Len(t, owner.listAlerts(openapi.AlertKindEventFull), 1)
}

func TestEventFullFiresAgainAtANewCapacity(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	door := owner.addMember(openapi.RoleDoor)
	door.reportArrival(owner.addGuest(0))

	owner.setEventCapacity(2)
	door.reportArrival(owner.addGuest(0))

	assert.Len(t, owner.listAlerts(openapi.AlertKindEventFull), 2)
}

func TestEventFullFiresWhenCapacityIsLoweredToTheCount(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	door.reportArrival(owner.addGuest(2))

	owner.setEventCapacity(3)

	assert.Len(t, door.listAlerts(openapi.AlertKindEventFull), 1)
}

func TestListFullCountsPlusOnes(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	owner.setMainListCapacity(3)
	guest := owner.addGuest(0)

	owner.patch(owner.getGuestPath(guest.ID), jsonObject{"plus_ones": 2}).requireStatus(http.StatusOK)

	alerts := manager.listAlerts(openapi.AlertKindListFull)
	require.Len(t, alerts, 1)
	expected := openapi.AlertPayload{ListID: &owner.mainListID, ListName: new("Main list"), Headcount: new(3), Capacity: new(3)}
	assert.Equal(t, expected, alerts[0].Payload)
}

func TestRefillingAListDoesNotRepeatListFull(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	owner.setMainListCapacity(1)

	owner.delete(owner.getGuestPath(owner.addGuest(0).ID)).requireStatus(http.StatusNoContent)
	owner.addGuest(0)

	assert.Len(t, manager.listAlerts(openapi.AlertKindListFull), 1)
}

func TestListFullFiresAgainAtANewCapacity(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)

	for _, capacity := range []int{1, 2} {
		owner.setMainListCapacity(capacity)
		owner.addGuest(0)
	}

	assert.Len(t, manager.listAlerts(openapi.AlertKindListFull), 2)
}

func TestListFullFiresWhenCapacityIsSetToTheCount(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	owner.addGuest(1)

	owner.setMainListCapacity(2)

	assert.Len(t, promoter.listAlerts(openapi.AlertKindListFull), 1)
}

func TestRejectedAddCausesNoAlert(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setMainListCapacity(1)

	reply := owner.addMember(openapi.RolePromoter).syncOperations(buildOperation("guests.create", owner.buildGuestRow(1)))

	require.Equal(t, openapi.ErrorCodeListFull, reply.Results[0].Error.Code)
	assert.Empty(t, owner.getAlertPage("").Alerts)
}
