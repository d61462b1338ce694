package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestReplayedOperationIsAppliedOnce(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	create := buildOperation("guests.create", owner.buildGuestRow(2))

	owner.applyOperations(create)
	owner.applyOperations(create)

	assert.Equal(t, 3, owner.getChanges(0).TotalHeadcount)
}

func TestRejectedOperationDoesNotFailItsBatch(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	rowWithNul := owner.buildGuestRow(0)
	rowWithNul.Name = "Sam\x00Lee"
	rowWithForeignList := createEvent(t).buildGuestRow(0)

	reply := owner.syncOperations(
		buildOperation("guests.create", rowWithNul),
		buildOperation("guests.create", rowWithForeignList),
		buildOperation("guests.create", owner.buildGuestRow(0)),
	)

	assert.Equal(t, http.StatusUnprocessableEntity, reply.Results[0].Status)
	assert.Equal(t, http.StatusUnprocessableEntity, reply.Results[1].Status)
	assert.Equal(t, http.StatusOK, reply.Results[2].Status)
}

func TestLatestEditWinsPerField(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	laterEdit := buildOperation("guests.update", jsonObject{"id": guest.ID, "note": "later"})
	earlierEdit := buildOperation("guests.update", jsonObject{"id": guest.ID, "note": "earlier", "contact": "sam@example.com"})
	earlierEdit.CreatedAt = laterEdit.CreatedAt.Add(-time.Minute)

	owner.applyOperations(laterEdit, earlierEdit)

	merged := owner.getGuest(guest.ID)
	assert.Equal(t, "later", merged.Note)
	assert.Equal(t, new("sam@example.com"), merged.Contact)
}

func TestReplaySucceedsAfterTheRoleLostItsPermission(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	guest := owner.addGuest(0)
	appliedEdit := buildUpdateOperation(guest.ID, "note", "applied")
	manager.applyOperations(appliedEdit)
	owner.put(manager.getMembershipPath(""), jsonObject{"role": "door"}).requireStatus(http.StatusOK)

	reply := manager.syncOperations(appliedEdit, buildUpdateOperation(guest.ID, "note", "new"))

	assert.Equal(t, []int{http.StatusOK, http.StatusForbidden}, listResultStatuses(reply))
}

func TestRemovedMemberCanReplayButNotApplyOperations(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	appliedCreate, newCreate := buildOperation("guests.create", door.buildGuestRow(0)), buildOperation("guests.create", door.buildGuestRow(0))
	door.applyOperations(appliedCreate)
	owner.delete(door.getMembershipPath("")).requireStatus(http.StatusNoContent)

	reply := door.syncOperations(appliedCreate, newCreate)

	assert.Equal(t, []int{http.StatusOK, http.StatusForbidden}, listResultStatuses(reply))
	assert.Zero(t, reply.Revision)
}

func TestNonMemberCannotReplayAMembersOperation(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	create := buildOperation("guests.create", owner.buildGuestRow(0))
	owner.applyOperations(create)

	response := signUp(t).post("/sync", jsonObject{"event_id": owner.eventID, "operations": []syncOperation{create}})

	response.requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRejectedOperationCanSucceedOnARetry(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.addGuest(10)
	owner.addGuest(10)
	create := buildOperation("guests.create", owner.buildGuestRow(10))
	assert.Equal(t, []int{http.StatusUnprocessableEntity}, listResultStatuses(owner.syncOperations(create)))

	owner.setFullPlan()
	owner.applyOperations(create)

	assert.Equal(t, 33, owner.getChanges(0).TotalHeadcount)
}

func TestInvalidOperationIsRejectedUnderItsOwnID(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)

	for name, operation := range map[string]syncOperation{
		"unknown kind":          buildOperation("guests.merge", jsonObject{"id": guest.ID}),
		"row of the wrong type": buildOperation("guests.delete", "row"),
		"malformed id":          buildOperation("guests.delete", jsonObject{"id": "7"}),
		"no created_at":         {OpID: uuid.NewString(), Kind: "guests.delete", Row: jsonObject{"id": guest.ID}},
		"no checked_in_at":      buildOperation("check_ins.create", jsonObject{"id": uuid.New(), "guest_id": guest.ID}),
		"admitted_count 0":      buildCountedCheckInOperation(guest.ID, time.Now(), new(0)),
		"another event's guest": buildCheckInOperation(createEvent(t).addGuest(0).ID, time.Now()),
		"blank name":            buildUpdateOperation(guest.ID, "name", " "),
		"note too long":         buildUpdateOperation(guest.ID, "note", strings.Repeat("a", 501)),
		"plus_ones 11":          buildUpdateOperation(guest.ID, "plus_ones", 11),
		"unknown rsvp":          buildUpdateOperation(guest.ID, "rsvp", "later"),
	} {
		result := owner.syncOperations(operation).Results[0]
		assert.Equal(t, operation.OpID, result.OpID, name)
		assert.Equal(t, http.StatusUnprocessableEntity, result.Status, name)
	}
}

func TestSyncRefusesMoreThan25Operations(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	operations := slices.Repeat([]syncOperation{buildOperation("guests.create", owner.buildGuestRow(0))}, 26)

	response := owner.post("/sync", jsonObject{"event_id": owner.eventID, "operations": operations})

	response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
}

func TestEditFromTheFutureDoesNotBlockLaterEdits(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	futureEdit, laterEdit := buildUpdateOperation(guest.ID, "note", "future"), buildUpdateOperation(guest.ID, "note", "later")
	futureEdit.CreatedAt = time.Now().Add(24 * time.Hour)
	owner.applyOperations(futureEdit)

	laterEdit.CreatedAt = time.Now().Add(10 * time.Second)
	owner.applyOperations(laterEdit)

	assert.Equal(t, "later", owner.getGuest(guest.ID).Note)
}

func TestNoOperationRestoresADeletedGuest(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	owner.applyOperations(buildOperation("guests.create", row), buildDeleteOperation(row.ID))

	owner.syncOperations(buildOperation("guests.create", row), buildUpdateOperation(row.ID, "plus_ones", 2))

	changes := owner.getChanges(0)
	assert.NotNil(t, changes.Guests[0].DeletedAt)
	assert.Zero(t, changes.TotalHeadcount)
}
