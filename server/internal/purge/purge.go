// Package purge erases guests and events 30 days after their deletion.
package purge

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/database"
	"ropeline/server/internal/jobs"
)

const (
	// isExpired must outlast the app's MAX_REPLICA_AGE_MS, or a device could miss a tombstone.
	isExpired = "deleted_at < now() - interval '30 days'"
	// batchSize bounds the time for which one transaction holds the event lock.
	batchSize = 500
)

// batchStep processes at most batchSize rows of an event, and returns their number.
type batchStep func(tx *gorm.DB, eventID uuid.UUID) (rowCount int64, err error)

// NewJob returns the purge job. The event lock serializes concurrent runs.
func NewJob(db *database.DB) jobs.Job {
	return jobs.Job{Name: "purge_deleted_rows", Interval: time.Hour, Run: func(ctx context.Context) error {
		return errors.Join(
			runForEvents(ctx, db, "SELECT id FROM events WHERE "+isExpired, deleteEventRows),
			runForEvents(ctx, db, "SELECT DISTINCT event_id FROM guests WHERE "+isGuestDue, purgeGuests),
		)
	}}
}

// runForEvents repeats step for each event of eventIDQuery, one transaction a batch. A failure in
// one event does not stop the others.
func runForEvents(ctx context.Context, db *database.DB, eventIDQuery string, step batchStep) error {
	var eventIDs []uuid.UUID
	if err := db.AsSystem(ctx).Raw(eventIDQuery).Scan(&eventIDs).Error; err != nil {
		return err
	}
	var failures []error
	for _, eventID := range eventIDs {
		if ctx.Err() != nil {
			break
		}
		if err := runForEvent(ctx, db, eventID, step); err != nil {
			failures = append(failures, fmt.Errorf("purge event_id %s: %w", eventID, err))
		}
	}
	return errors.Join(failures...)
}

func runForEvent(ctx context.Context, db *database.DB, eventID uuid.UUID, step batchStep) error {
	return jobs.RunBatches(ctx, func(ctx context.Context) (int, error) {
		var rowCount int64
		err := db.WriteEventAsSystem(ctx, eventID, func(tx *gorm.DB) (err error) {
			rowCount, err = step(tx, eventID)
			return err
		})
		return int(rowCount), err
	})
}
