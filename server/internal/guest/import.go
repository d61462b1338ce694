package guest

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// ImportGuests inserts the rows whose id is new, all or none, and returns their number.
// The request schema limits len(rows), which bounds how long check-ins wait for the event's lock.
func (s Service) ImportGuests(ctx context.Context, actor access.Actor, eventID uuid.UUID, rows []openapi.GuestCreateRow) (createdCount int, err error) {
	newRows := make([]newGuestRow, len(rows))
	for index, row := range rows {
		newRows[index] = assignCodes(row)
	}
	encodedRows, err := json.Marshal(newRows)
	if err != nil {
		return 0, err
	}

	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditGuests}
	err = s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		return tx.Raw("SELECT insert_guests(?, ?, now())", eventID, string(encodedRows)).Row().Scan(&createdCount)
	})
	return createdCount, err
}
