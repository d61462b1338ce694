package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

type syncOperation struct {
	OpID      string    `json:"op_id"`
	Kind      string    `json:"kind"`
	Row       any       `json:"row"`
	CreatedAt time.Time `json:"created_at"`
}

func buildOperation(kind string, row any) syncOperation {
	return syncOperation{OpID: uuid.NewString(), Kind: kind, Row: row, CreatedAt: time.Now()}
}

func buildCheckInOperation(guestID uuid.UUID, checkedInAt time.Time) syncOperation {
	return buildCountedCheckInOperation(guestID, checkedInAt, nil)
}

// buildCountedCheckInOperation admits the whole party when admittedCount is nil.
func buildCountedCheckInOperation(guestID uuid.UUID, checkedInAt time.Time, admittedCount *int) syncOperation {
	row := openapi.CheckInCreateRow{ID: uuid.New(), GuestID: guestID, CheckedInAt: checkedInAt, AdmittedCount: admittedCount}
	return buildOperation("check_ins.create", row)
}

func buildUndoOperation(checkIn syncOperation) syncOperation {
	return buildOperation("check_ins.undo", openapi.RowReference{ID: checkIn.Row.(openapi.CheckInCreateRow).ID})
}

func buildDeleteOperation(guestID uuid.UUID) syncOperation {
	return buildOperation("guests.delete", openapi.RowReference{ID: guestID})
}

func buildUpdateOperation(guestID uuid.UUID, field string, value any) syncOperation {
	return buildOperation("guests.update", jsonObject{"id": guestID, field: value})
}

func listResultStatuses(reply openapi.SyncReply) (statuses []int) {
	for _, result := range reply.Results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func (c *eventClient) syncOperations(operations ...syncOperation) openapi.SyncReply {
	c.t.Helper()
	request := jsonObject{"event_id": c.eventID, "operations": operations}
	return decodeBody[openapi.SyncReply](c.post("/sync", request).requireStatus(http.StatusOK))
}

// applyOperations syncs operations and requires that the server accepts each one.
func (c *eventClient) applyOperations(operations ...syncOperation) {
	c.t.Helper()
	for _, result := range c.syncOperations(operations...).Results {
		require.Nil(c.t, result.Error)
	}
}
