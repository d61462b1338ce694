package apitest

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"ropeline/server/internal/openapi"
)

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

func (c *eventClient) getChangesPage(since int64, limit int) changesPage {
	c.t.Helper()
	path := c.getPath(fmt.Sprintf("/changes?since=%d&limit=%d", since, limit))
	return decodeBody[changesPage](c.get(path).requireStatus(http.StatusOK))
}
