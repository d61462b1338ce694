package event

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// A group is a tier or a guest list: a named row that each guest references exactly once.

// moveBatchSize bounds the time for which moving guests holds the event lock.
const moveBatchSize = 1000

type groupDeletion struct {
	table         string
	guestColumn   string
	eventID       uuid.UUID
	groupID       uuid.UUID
	replacementID uuid.UUID
	// lastGuestID is the keyset cursor of moveGuestBatch.
	lastGuestID uuid.UUID
}

func filterActiveGroup(tx *gorm.DB, eventID, groupID uuid.UUID) *gorm.DB {
	return tx.Where("event_id = ? AND id = ? AND replacement_id IS NULL", eventID, groupID)
}

// saveGroup runs a statement that inserts or updates one group.
func (s Service) saveGroup(ctx context.Context, actor access.Actor, eventID uuid.UUID, runStatement func(tx *gorm.DB) *gorm.DB) error {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditEvent}
	err := s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error { return database.RequireAffectedRow(runStatement(tx)) })
	if database.IsUniqueViolation(err) {
		return apierror.New(openapi.ErrorCodeNameTaken, "name is already used in event_id %s", eventID).WithField("name", "unique")
	}
	return err
}

// deleteGroup moves the guests in short transactions, so that check-ins proceed between them. The
// last one deletes the group, and its trigger moves the guests that were added in the meantime.
func (s Service) deleteGroup(ctx context.Context, actor access.Actor, deletion groupDeletion) error {
	request := database.EventRequest{Actor: actor, EventID: deletion.eventID, Permission: access.EditEvent}
	for isDeleted := false; !isDeleted; {
		err := s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
			if err := deletion.checkReplacement(tx); err != nil {
				return err
			}
			movedCount, err := deletion.moveGuestBatch(tx)
			if err != nil || movedCount == moveBatchSize {
				return err
			}
			isDeleted = true
			group := filterActiveGroup(tx.Table(deletion.table), deletion.eventID, deletion.groupID)
			return database.RequireAffectedRow(group.Update("replacement_id", deletion.replacementID))
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// checkReplacement also protects the event's last group, which has no valid replacement.
func (d *groupDeletion) checkReplacement(tx *gorm.DB) error {
	var rowCount int64
	err := filterActiveGroup(tx.Table(d.table), d.eventID, d.replacementID).Where("id <> ?", d.groupID).Count(&rowCount).Error
	if err == nil && rowCount == 0 {
		return apierror.New(openapi.ErrorCodeValidationFailed, "replacement_id %s is not another of the event's %s", d.replacementID, d.table).
			WithField("replacement_id", "exists")
	}
	return err
}

func (d *groupDeletion) moveGuestBatch(tx *gorm.DB) (movedCount int, err error) {
	guests := tx.Table("guests").Where("event_id = ?", d.eventID).Where(d.guestColumn, d.groupID).
		Where("id > ?", d.lastGuestID).Session(&gorm.Session{})
	var guestIDs []uuid.UUID
	if err := guests.Order("id").Limit(moveBatchSize).Pluck("id", &guestIDs).Error; err != nil || len(guestIDs) == 0 {
		return 0, err
	}
	d.lastGuestID = guestIDs[len(guestIDs)-1]
	return len(guestIDs), guests.Where("id <= ?", d.lastGuestID).Update(d.guestColumn, d.replacementID).Error
}
