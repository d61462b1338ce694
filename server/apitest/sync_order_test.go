package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// guestAction is one device's change to a guest. Few distinct times make ties frequent.
type guestAction struct {
	OperationID string
	Kind        string
	Minute      int
	Value       int
}

var guestActionGenerator = rapid.Custom(func(t *rapid.T) guestAction {
	kinds := []string{"note", "plus_ones", "whole_party", "part_of_party", "undone_check_in", "delete"}
	return guestAction{
		OperationID: rapid.StringMatching(`[0-9a-zA-Z]{8}`).Draw(t, "op_id"),
		Kind:        rapid.SampledFrom(kinds).Draw(t, "kind"),
		Minute:      rapid.IntRange(0, 3).Draw(t, "minute"),
		Value:       rapid.IntRange(1, 10).Draw(t, "value"),
	}
})

func (a guestAction) buildOperations(guestID uuid.UUID) []syncOperation {
	createdAt := time.Date(2026, time.January, 9, 21, a.Minute, 0, 0, time.UTC)
	var operation syncOperation
	switch a.Kind {
	case "note":
		operation = buildUpdateOperation(guestID, "note", a.OperationID)
	case "plus_ones":
		operation = buildUpdateOperation(guestID, "plus_ones", a.Value)
	case "whole_party", "undone_check_in":
		operation = buildCheckInOperation(guestID, createdAt)
	case "part_of_party":
		operation = buildCountedCheckInOperation(guestID, createdAt, &a.Value)
	case "delete":
		operation = buildDeleteOperation(guestID)
	}
	operation.OpID, operation.CreatedAt = a.OperationID, createdAt
	if a.Kind == "undone_check_in" {
		return []syncOperation{operation, buildUndoOperation(operation)}
	}
	return []syncOperation{operation}
}

// computeActionOutcome applies actions, each twice, to the only guest of a new event.
func computeActionOutcome(user *apiClient, actions []guestAction) jsonObject {
	owner := user.createEvent(buildEventInput())
	row := owner.buildGuestRow(3)
	operations := []syncOperation{buildOperation("guests.create", row)}
	for _, action := range actions {
		operations = append(operations, action.buildOperations(row.ID)...)
	}
	owner.applyOperations(operations...)
	owner.applyOperations(operations...)

	changes := owner.getChanges(0)
	guest := changes.Guests[0]
	return jsonObject{
		"note": guest.Note, "plus_ones": guest.PlusOnes, "is_deleted": guest.DeletedAt != nil,
		"checked_in_at": guest.CheckedInAt, "arrived_count": guest.ArrivedCount, "check_in_count": len(guest.CheckIns),
		"total_headcount": changes.TotalHeadcount, "checked_in_headcount": changes.CheckedInHeadcount,
	}
}

func TestOperationsGiveTheSameResultInAnyArrivalOrder(t *testing.T) {
	t.Parallel()
	user := signUp(t)
	actionsGenerator := rapid.SliceOfNDistinct(guestActionGenerator, 4, 12, func(action guestAction) string { return action.OperationID })

	for seed := range 50 {
		actions := actionsGenerator.Example(seed)
		reorderedActions := rapid.Permutation(actions).Example(seed)

		require.Equal(t, computeActionOutcome(user, actions), computeActionOutcome(user, reorderedActions),
			"seed %d: actions %v, reordered as %v", seed, actions, reorderedActions)
	}
}
