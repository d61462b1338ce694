package apitest

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

// testReplica follows the change feed as a device does.
type testReplica struct {
	cursor int64
	guests map[uuid.UUID]openapi.Guest
}

func newTestReplica() *testReplica {
	return &testReplica{guests: map[uuid.UUID]openapi.Guest{}}
}

func (r *testReplica) pullAllPages(client *eventClient, pageSize int) (pageCount int) {
	for hasMore := true; hasMore; pageCount++ {
		page := client.getChangesPage(r.cursor, pageSize)
		for _, guest := range page.Guests {
			r.guests[guest.ID] = guest
		}
		r.cursor, hasMore = page.Cursor, page.HasMore
	}
	return pageCount
}

func TestPagesSplitOneTransactionWithoutLosingARow(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	var operations []syncOperation
	for range 20 {
		operations = append(operations, buildOperation("guests.create", owner.buildGuestRow(0)))
	}
	reply := owner.syncOperations(operations...)

	for pageSize, expectedPageCount := range map[int]int{1: 20, 7: 3, 10: 2, 20: 1, 21: 1} {
		replica := newTestReplica()
		assert.Equal(t, expectedPageCount, replica.pullAllPages(owner, pageSize), "page size %d", pageSize)
		assert.Len(t, replica.guests, 20, "page size %d", pageSize)
		assert.Equal(t, reply.Revision, replica.cursor, "page size %d", pageSize)
	}
}

func TestReaderMissesNoRowOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, guestsPerWriter = 8, 20
	owner := createEvent(t)
	owner.setFullPlan()
	var finishedCount atomic.Int32
	for writerIndex := range writerCount {
		// A subtest may call FailNow, which a plain goroutine may not.
		go func() {
			defer finishedCount.Add(1)
			t.Run(fmt.Sprint("writer ", writerIndex), func(t *testing.T) {
				writer := owner.switchUser(&apiClient{Session: owner.Session, t: t, server: owner.server})
				for range guestsPerWriter {
					row := writer.buildGuestRow(1)
					writer.applyOperations(buildOperation("guests.create", row))
					writer.applyOperations(buildCheckInOperation(row.ID, time.Now()))
				}
			})
		}()
	}

	replica, fullDownload := newTestReplica(), newTestReplica()
	for finishedCount.Load() < writerCount {
		replica.pullAllPages(owner, 3)
	}
	replica.pullAllPages(owner, 3)
	fullDownload.pullAllPages(owner, 2000)

	assert.Equal(t, fullDownload, replica)
	assert.Equal(t, 2*writerCount*guestsPerWriter, owner.getChanges(replica.cursor).CheckedInHeadcount)
}

func TestChangesAfterTheLatestCursorAreEmpty(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.addGuest(0)
	cursor := owner.getChanges(0).Cursor

	page := owner.getChanges(cursor)

	assert.Equal(t, cursor, page.Cursor)
	assert.Equal(t, []openapi.Guest{}, page.Guests)
	assert.Nil(t, page.EventDetails)
}

func TestChangesHoldOnlyTheGuestsThatChanged(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	checkedInGuest, editedGuest := owner.addGuest(0), owner.addGuest(0)
	owner.addGuest(0)
	cursor := owner.getChanges(0).Cursor

	owner.applyOperations(buildCheckInOperation(checkedInGuest.ID, time.Now()), buildUpdateOperation(editedGuest.ID, "contact", "sam@example.com"))

	guests := owner.getChanges(cursor).Guests
	require.Len(t, guests, 2)
	assert.Equal(t, []uuid.UUID{checkedInGuest.ID, editedGuest.ID}, []uuid.UUID{guests[0].ID, guests[1].ID})
}

func TestEventDetailsComeWholeAfterOnePartChanges(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	cursor := owner.getChanges(0).Cursor

	owner.addMember(openapi.RoleDoor)

	details := owner.getChanges(cursor).EventDetails
	require.NotNil(t, details)
	assert.Len(t, details.Members, 2)
	assert.Len(t, details.Tiers, 4)
}

func TestTombstoneHoldsNoGuestDetails(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)

	owner.applyOperations(buildDeleteOperation(guest.ID))

	tombstone := owner.getChanges(0).Guests[0]
	assert.NotNil(t, tombstone.DeletedAt)
	assert.Equal(t, openapi.Guest{ID: guest.ID, DeletedAt: tombstone.DeletedAt}, tombstone)
}

func TestCheckInAfterDeletionBringsTheGuestBackWhole(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	cursor := owner.syncOperations(buildDeleteOperation(guest.ID)).Revision

	owner.applyOperations(buildCheckInOperation(guest.ID, time.Now()))

	changed := owner.getChanges(cursor).Guests[0]
	assert.Equal(t, guest.Name, changed.Name)
	assert.NotNil(t, changed.DeletedAt)
}

func TestPromotersCursorSkipsHiddenRows(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	row := owner.buildGuestRow(2)
	row.ListID = owner.addList("Crew")
	owner.addGuestRow(row)

	page := promoter.getChangesPage(0, 1)

	assert.Empty(t, page.Guests)
	assert.Equal(t, owner.getChanges(0).Cursor, page.Cursor)
	assert.Equal(t, 3, page.TotalHeadcount)
}

func TestChangesRefuseParametersOutOfRange(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	for _, query := range []string{"since=-1", "limit=0", "limit=5001"} {
		owner.get(owner.getPath("/changes?"+query)).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
	}
}
