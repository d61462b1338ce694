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
