package purge

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// anonymousName is an SQL literal. Activity shows it.
	anonymousName = "'Removed guest'"

	// isGuestDue tests the data instead of a flag, because a late offline edit can write it again.
	isGuestDue = isExpired + " AND (name <> " + anonymousName + ` OR note <> ''
		OR EXISTS (SELECT FROM guest_contacts c WHERE c.event_id = guests.event_id AND c.guest_id = guests.id))`
)

// A guest with a check-in entry stays as an anonymous row until the event is purged. Devices count
// a standing entry, and need the row's tombstone whenever that entry is undone. Any other deleted
// guest counts nowhere, so neither case changes a counter.
var guestPurgeStatements = []string{
	`DELETE FROM guests WHERE event_id = ? AND id IN ?
		AND NOT EXISTS (SELECT FROM check_ins c WHERE c.event_id = guests.event_id AND c.guest_id = guests.id)`,
	"UPDATE guests SET name = " + anonymousName + ", note = '' WHERE event_id = ? AND id IN ?",
	"DELETE FROM guest_contacts WHERE event_id = ? AND guest_id IN ?",
	"DELETE FROM alerts WHERE event_id = ? AND guest_id IN ?",
}

func purgeGuests(tx *gorm.DB, eventID uuid.UUID) (int64, error) {
	var guestIDs []uuid.UUID
	err := tx.Raw("SELECT id FROM guests WHERE event_id = ? AND "+isGuestDue+" LIMIT ?", eventID, batchSize).Scan(&guestIDs).Error
	if err != nil || len(guestIDs) == 0 {
		return 0, err
	}
	for _, statement := range guestPurgeStatements {
		if err := tx.Exec(statement, eventID, guestIDs).Error; err != nil {
			return 0, err
		}
	}
	return int64(len(guestIDs)), nil
}
