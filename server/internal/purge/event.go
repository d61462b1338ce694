package purge

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// largeTables grow with an event's guests. The cascade from events empties every other table.
var largeTables = []string{"guests", "applied_operations"}

// deleteEventRows deletes one batch of a large table, or the event once those tables are empty.
func deleteEventRows(tx *gorm.DB, eventID uuid.UUID) (int64, error) {
	for _, name := range largeTables {
		table := clause.Table{Name: name}
		result := tx.Exec("DELETE FROM ? WHERE ctid = ANY (ARRAY(SELECT ctid FROM ? WHERE event_id = ? LIMIT ?))",
			table, table, eventID, batchSize)
		if result.Error != nil || result.RowsAffected > 0 {
			return result.RowsAffected, result.Error
		}
	}
	result := tx.Exec("DELETE FROM events WHERE id = ?", eventID)
	return result.RowsAffected, result.Error
}
