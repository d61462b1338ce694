package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
)

func TestListCapacityCannotExceedTheEventCapacity(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 100)

	created := owner.post(owner.getPath("/lists"), openapi.GuestListInput{Name: "Press", Capacity: new(101)})
	updated := owner.sendMainListCapacity(new(101))

	created.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeListCapacityExceedsEvent)
	updated.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeListCapacityExceedsEvent)
}

func TestEventCapacityCannotFallBelowAListCapacity(t *testing.T) {
	t.Parallel()
	owner := createEventWithCapacity(t, 100)
	owner.sendMainListCapacity(new(100)).requireStatus(http.StatusOK)
	input := buildEventInput()
	input.Capacity = 99

	owner.put(owner.getPath(""), input).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeListCapacityExceedsEvent)
}

func TestDeletedListDoesNotConstrainTheEventCapacity(t *testing.T) {
	t.Parallel()
	owner := groupClient{createEventWithCapacity(t, 100), listKind}
	owner.sendMainListCapacity(new(100)).requireStatus(http.StatusOK)
	owner.deleteGroup(owner.mainListID, owner.addGroup("Press"))
	input := buildEventInput()
	input.Capacity = 99

	owner.put(owner.getPath(""), input).requireStatus(http.StatusOK)
}

func TestListUpdateWithoutCapacityRemovesIt(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.sendMainListCapacity(new(20)).requireStatus(http.StatusOK)

	owner.sendMainListCapacity(nil).requireStatus(http.StatusOK)

	assert.Nil(t, owner.getChanges(0).EventDetails.Lists[0].Capacity)
}

func TestPromoterDoesNotInheritTheReplacementList(t *testing.T) {
	t.Parallel()
	owner := groupClient{createEvent(t), listKind}
	promoter := owner.addMember(openapi.RolePromoter)
	promoter.addGuest(0)
	previousEpoch := promoter.getChanges(0).SyncEpoch

	owner.deleteGroup(owner.mainListID, owner.addGroup("Press"))

	changes := promoter.getChanges(0)
	assert.NotEqual(t, previousEpoch, changes.SyncEpoch)
	assert.Empty(t, changes.Guests)
	assert.Empty(t, changes.EventDetails.Membership.ListIds)
	promoter.post(promoter.getPath("/guests"), promoter.buildGuestRow(0)).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestPromotersOfflineAddFollowsAReplacementThatIsAssignedToThem(t *testing.T) {
	t.Parallel()
	owner := groupClient{createEvent(t), listKind}
	promoter, pressID := owner.addMember(openapi.RolePromoter), owner.addGroup("Press")
	owner.writeAsSystem(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE memberships SET list_ids = list_ids || ?::uuid WHERE id = ?", pressID, promoter.membershipID).Error
	})
	owner.deleteGroup(owner.mainListID, pressID)

	assert.Equal(t, pressID, promoter.addGuest(0).ListID)
}
