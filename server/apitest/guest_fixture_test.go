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
	return buildOperation("check_ins.create", openapi.CheckInCreateRow{ID: uuid.New(), GuestID: guestID, CheckedInAt: checkedInAt})
}

// buildGuestRow returns a Standard guest of the main list.
func (c *eventClient) buildGuestRow(plusOnes int) openapi.GuestCreateRow {
	return openapi.GuestCreateRow{ID: uuid.New(), ListID: c.mainListID, TierID: c.tierIDs["Standard"], Name: "Sam Lee", PlusOnes: &plusOnes}
}

func (c *eventClient) addGuest(plusOnes int) openapi.Guest {
	c.t.Helper()
	return c.addGuestRow(c.buildGuestRow(plusOnes))
}

func (c *eventClient) addGuestRow(row openapi.GuestCreateRow) openapi.Guest {
	c.t.Helper()
	return decodeBody[openapi.Guest](c.post(c.getPath("/guests"), row).requireStatus(http.StatusCreated))
}

func (c *eventClient) getGuestPath(guestID uuid.UUID) string {
	return c.getPath("/guests/" + guestID.String())
}

func (c *eventClient) getGuest(guestID uuid.UUID) openapi.Guest {
	c.t.Helper()
	return decodeBody[openapi.Guest](c.get(c.getGuestPath(guestID)).requireStatus(http.StatusOK))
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
