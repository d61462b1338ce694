package apitest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func createEventWithHeadcount(t *testing.T, headcount int) groupClient {
	t.Helper()
	owner := groupClient{createEvent(t), listKind}
	owner.addGroupGuests(owner.mainListID, headcount)
	return owner
}

func TestFiftyConcurrentAddsAtHeadcount20EndAtExactly24(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 20)

	statuses := make([]int, 50)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = owner.post(owner.getPath("/guests"), owner.buildGuestRow(0)).status })
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 4, http.StatusUnprocessableEntity: 46}, countsByStatus)
	changes := owner.getChanges(0)
	assert.Equal(t, 24, changes.TotalHeadcount)
	assert.Len(t, changes.Guests, 24)
}

func TestDeletingAPartyFreesItsHeadcount(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 21)
	party := owner.addGuest(2)

	owner.applyOperations(buildDeleteOperation(party.ID))

	owner.post(owner.getPath("/guests"), owner.buildGuestRow(2)).requireStatus(http.StatusCreated)
}

func TestAddOverTheFreeLimitKeepsItsCheckInTimeWhenRetriedAfterTheUpgrade(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 24)
	row, checkedInAt := owner.buildGuestRow(0), time.Now().Add(-time.Hour).Truncate(time.Second)
	operations := []syncOperation{buildOperation("guests.create", row), buildCheckInOperation(row.ID, checkedInAt)}
	require.NotNil(t, owner.syncOperations(operations...).Results[0].Error)
	owner.setFullPlan()

	owner.applyOperations(operations...)

	assert.WithinDuration(t, checkedInAt, *owner.getGuest(row.ID).CheckedInAt, 0)
}

func TestRaisingPlusOnesCountsTowardTheFreeLimit(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 22)
	guest := owner.addGuest(0)

	response := owner.patch(owner.getGuestPath(guest.ID), jsonObject{"plus_ones": 2})

	response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeFreeLimitReached)
}

func TestGuestsCanChangeListsAtTheFreeLimit(t *testing.T) {
	t.Parallel()
	owner := createEventWithHeadcount(t, 24)

	owner.deleteGroup(owner.mainListID, owner.addGroup("Press"))

	assert.Equal(t, 24, owner.getChanges(0).TotalHeadcount)
}
