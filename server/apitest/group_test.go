package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
)

func TestGroupNamesAreUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(_ *testing.T, owner groupClient) {
		owner.addGroup("Press")
		crewID := owner.addGroup("Crew")

		owner.sendNewGroup(" PRESS ").requireError(http.StatusConflict, openapi.ErrorCodeNameTaken)
		owner.put(owner.getGroupPath(crewID), buildGroupInput("press")).requireError(http.StatusConflict, openapi.ErrorCodeNameTaken)
	})
}

func TestDeletedGroupFreesItsName(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(_ *testing.T, owner groupClient) {
		owner.deleteGroup(owner.addGroup("Press"), owner.addGroup("Crew"))

		owner.sendNewGroup("Press").requireStatus(http.StatusCreated)
	})
}

func TestGroupLimitCountsOnlyGroupsThatAreNotDeleted(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(_ *testing.T, owner groupClient) {
		owner.deleteGroup(owner.addGroup("Press"), owner.addGroup("Crew"))
		for index := range owner.addableCount - 1 {
			owner.addGroup(fmt.Sprint("Group ", index))
		}

		owner.sendNewGroup("Press").requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLimitReached)
	})
}

func TestGroupDeletionAndItsMovedGuestsReachTheChangeFeed(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(t *testing.T, owner groupClient) {
		pressID, crewID := owner.addGroup("Press"), owner.addGroup("Crew")
		owner.addGroupGuests(pressID, 1)
		owner.addGuest(0)
		cursor := owner.getChanges(0).Cursor

		owner.deleteGroup(pressID, crewID)

		changes := owner.getChanges(cursor)
		require.Len(t, changes.Guests, 1)
		assert.Equal(t, crewID, owner.getGuestGroupID(changes.Guests[0].ID))
		assert.NotContains(t, fmt.Sprint(changes.EventDetails.Tiers, changes.EventDetails.Lists), "Press")
	})
}

func TestGroupDeletionMovesMoreGuestsThanOneBatch(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(t *testing.T, owner groupClient) {
		owner.setFullPlan()
		pressID, crewID := owner.addGroup("Press"), owner.addGroup("Crew")
		owner.addGroupGuests(pressID, 1001)

		owner.deleteGroup(pressID, crewID)

		assert.Equal(t, 1001, owner.countRows("SELECT FROM guests WHERE "+owner.guestField+" = ?", crewID))
	})
}

func TestOfflineAddFollowsAChainOfGroupDeletions(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(t *testing.T, owner groupClient) {
		pressID, crewID, friendsID := owner.addGroup("Press"), owner.addGroup("Crew"), owner.addGroup("Friends")
		owner.deleteGroup(pressID, crewID)
		owner.deleteGroup(crewID, friendsID)
		row := owner.buildGroupGuestRow(pressID)

		owner.addMember(openapi.RoleDoor).applyOperations(buildOperation("guests.create", row))

		assert.Equal(t, friendsID, owner.getGuestGroupID(row.ID))
	})
}

func TestOfflineMoveToADeletedGroupEndsInItsReplacement(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(t *testing.T, owner groupClient) {
		pressID, crewID, guest := owner.addGroup("Press"), owner.addGroup("Crew"), owner.addGuest(0)
		owner.deleteGroup(pressID, crewID)

		owner.applyOperations(buildOperation("guests.update", jsonObject{"id": guest.ID, owner.guestField: pressID}))

		assert.Equal(t, crewID, owner.getGuestGroupID(guest.ID))
	})
}

func TestReplacementMustBeAnotherActiveGroupOfTheEvent(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(t *testing.T, owner groupClient) {
		pressID, deletedID := owner.addGroup("Press"), owner.addGroup("Crew")
		owner.deleteGroup(deletedID, pressID)
		foreignID := groupClient{createEvent(t), owner.groupKind}.addGroup("Press")

		for _, replacementID := range []uuid.UUID{pressID, deletedID, foreignID} {
			owner.sendGroupDeletion(pressID, replacementID).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)

			err := owner.server.Dependencies.DB.WriteEventAsSystem(t.Context(), owner.eventID, func(tx *gorm.DB) error {
				return tx.Table(owner.table).Where("id", pressID).Update("replacement_id", replacementID).Error
			})
			assert.Error(t, err, "the database must refuse it too")
		}
	})
}

func TestDeletedGroupIsNotFound(t *testing.T) {
	t.Parallel()
	runForTiersAndLists(t, func(_ *testing.T, owner groupClient) {
		pressID, crewID := owner.addGroup("Press"), owner.addGroup("Crew")
		owner.deleteGroup(pressID, crewID)

		owner.put(owner.getGroupPath(pressID), buildGroupInput("Media")).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
		owner.sendGroupDeletion(pressID, crewID).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	})
}
