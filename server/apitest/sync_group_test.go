package apitest

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

// These tests call sync_batches directly, because a client cannot choose which requests share a transaction.

// buildCheckInBatch allows every role, so only the row rules can refuse the check-in.
func (c *eventClient) buildCheckInBatch(guestID uuid.UUID) jsonObject {
	actor, _, err := c.server.Dependencies.Tokens.VerifyToken(c.Token)
	require.NoError(c.t, err)
	checkIn := buildCheckInOperation(guestID, time.Now())
	return jsonObject{"user_id": actor.UserID, "session_version": actor.SessionVersion, "operations": []jsonObject{{
		"op_id": checkIn.OpID, "kind": checkIn.Kind, "row": checkIn.Row, "created_at": checkIn.CreatedAt,
		"allowed_roles": []string{"owner", "manager", "door", "promoter"},
	}}}
}

func (c *eventClient) commitBatches(batches ...jsonObject) {
	var encodedBatches []string
	for _, batch := range batches {
		content, err := json.Marshal(batch)
		require.NoError(c.t, err)
		encodedBatches = append(encodedBatches, string(content))
	}
	content, err := json.Marshal(encodedBatches)
	require.NoError(c.t, err)
	c.executeAsSystem("SELECT sync_batches(?, ?)", c.eventID, string(content))
}

func (c *eventClient) countOwnCheckIns() int {
	return c.countRows("SELECT FROM check_ins WHERE checked_in_by = ?", c.Profile.ID)
}

func TestEachBatchOfATransactionRunsUnderItsOwnUsersRowRules(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter, door := owner.addMember(openapi.RolePromoter), owner.addMember(openapi.RoleDoor)
	guestID := owner.addGuest(0).ID

	owner.commitBatches(owner.buildCheckInBatch(guestID), promoter.buildCheckInBatch(guestID), door.buildCheckInBatch(guestID))

	assert.Equal(t, []int{1, 0, 1}, []int{owner.countOwnCheckIns(), promoter.countOwnCheckIns(), door.countOwnCheckIns()})
}

func TestRefusedBatchDoesNotAffectTheOthersInItsTransaction(t *testing.T) {
	t.Parallel()
	for field, invalidValue := range (jsonObject{"session_version": -1, "operations": "\x00"}) {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			owner := createEvent(t)
			guestID := owner.addGuest(0).ID
			refused := owner.buildCheckInBatch(guestID)
			refused[field] = invalidValue

			owner.commitBatches(owner.buildCheckInBatch(guestID), refused, owner.buildCheckInBatch(guestID))

			assert.Equal(t, 2, owner.countOwnCheckIns())
		})
	}
}
