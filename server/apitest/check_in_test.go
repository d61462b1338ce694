package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestEarliestCheckInWins(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	guest := door.addGuest(0)
	earlierTime := time.Now().Add(-10 * time.Minute)

	owner.applyOperations(buildCheckInOperation(guest.ID, time.Now()))
	door.applyOperations(buildCheckInOperation(guest.ID, earlierTime))

	checkedIn := owner.getGuest(guest.ID)
	assert.WithinDuration(t, earlierTime, *checkedIn.CheckedInAt, time.Millisecond)
	assert.Equal(t, &door.Profile.ID, checkedIn.CheckedInBy)
}

func TestDirectCheckInToAFullEventNeedsConfirmation(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	owner.applyOperations(buildCheckInOperation(owner.addGuest(0).ID, time.Now()))
	request := jsonObject{"qr_code": owner.addGuest(0).QrCode}

	owner.post(owner.getPath("/check-ins"), request).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeOverCapacity)

	request["over_capacity_confirmed"] = true
	owner.post(owner.getPath("/check-ins"), request).requireStatus(http.StatusCreated)
}

func TestSyncedCheckInOverCapacityIsRecordedAndFlagged(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	firstGuest, secondGuest := owner.addGuest(0), owner.addGuest(0)

	owner.applyOperations(buildCheckInOperation(firstGuest.ID, time.Now()), buildCheckInOperation(secondGuest.ID, time.Now()))

	assert.False(t, owner.getGuest(firstGuest.ID).CheckIns[0].IsOverCapacity)
	assert.True(t, owner.getGuest(secondGuest.ID).CheckIns[0].IsOverCapacity)
}

func TestDoubleEntryToAFullEventIsNotFlaggedOverCapacity(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 1)
	guest := owner.addGuest(0)

	owner.applyOperations(buildCheckInOperation(guest.ID, time.Now()), buildCheckInOperation(guest.ID, time.Now()))

	checkIns := owner.getGuest(guest.ID).CheckIns
	assert.False(t, checkIns[0].IsOverCapacity || checkIns[1].IsOverCapacity)
}

func TestCheckInTimeInTheFutureIsClampedToTheServerClock(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.applyOperations(buildCheckInOperation(owner.addGuest(0).ID, time.Now().Add(24*time.Hour)))

	changes := owner.getChanges(0)
	assert.WithinDuration(t, changes.ServerTime, *changes.Guests[0].CheckedInAt, time.Hour)
}

func TestDirectCheckInAdmitsTheRestOfAPartyAndThenRefuses(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	request := jsonObject{"guest_id": owner.addGuest(3).ID, "admitted_count": 2}

	for _, expectedCount := range []int{2, 4} {
		guest := decodeBody[openapi.Guest](owner.post(owner.getPath("/check-ins"), request).requireStatus(http.StatusCreated))
		assert.Equal(t, expectedCount, guest.ArrivedCount)
	}

	owner.post(owner.getPath("/check-ins"), request).requireError(http.StatusConflict, openapi.ErrorCodeAlreadyCheckedIn)
}

func TestDirectCheckInMatchesOnlyListedGuestsOfTheEvent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	deletedGuest, otherEventGuest := owner.addGuest(0), owner.createEvent(buildEventInput()).addGuest(0)
	owner.applyOperations(buildDeleteOperation(deletedGuest.ID))

	for _, qrCode := range []string{deletedGuest.QrCode, otherEventGuest.QrCode, "unknown"} {
		owner.post(owner.getPath("/check-ins"), jsonObject{"qr_code": qrCode}).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestDirectCheckInNeedsExactlyOneIdentifier(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)

	for _, request := range []jsonObject{{}, {"guest_id": guest.ID, "qr_code": guest.QrCode}} {
		owner.post(owner.getPath("/check-ins"), request).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
	}
}

func TestOnlyAManagerUndoesAnotherDoorsCheckIn(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	owner.addMember(openapi.RoleDoor).applyOperations(buildCheckInOperation(guest.ID, time.Now()))
	checkInPath := owner.getPath("/check-ins/" + owner.getGuest(guest.ID).CheckIns[0].ID.String())

	owner.addMember(openapi.RoleDoor).delete(checkInPath).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	owner.addMember(openapi.RoleManager).delete(checkInPath).requireStatus(http.StatusNoContent)

	assert.Nil(t, owner.getGuest(guest.ID).CheckedInAt)
}

func TestEarlierOfTwoUndosIsRecorded(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	guest := owner.addGuest(0)
	checkIn := buildCheckInOperation(guest.ID, time.Now())
	earlierUndo := buildUndoOperation(checkIn)
	earlierUndo.CreatedAt = time.Now().Add(-time.Minute)
	door.applyOperations(checkIn)

	owner.applyOperations(buildUndoOperation(checkIn))
	door.applyOperations(earlierUndo)

	assert.Equal(t, &door.Profile.ID, owner.getGuest(guest.ID).CheckIns[0].UndoneBy)
}

func TestUndoDoesNotFindAnotherEventsCheckIn(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	checkIn := buildCheckInOperation(owner.addGuest(0).ID, time.Now())
	owner.applyOperations(checkIn)

	reply := owner.createEvent(buildEventInput()).syncOperations(buildUndoOperation(checkIn))

	assert.Equal(t, []int{http.StatusNotFound}, listResultStatuses(reply))
}
