package alert

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/openapi"
)

const deliveryBatchSize = 100

// NewDeliveryJob returns the job that publishes alerts. Triggers request it by its name.
func (s Service) NewDeliveryJob() jobs.Job {
	return jobs.Job{Name: "deliver_alerts", Interval: 2 * time.Second, Run: s.deliverAlerts}
}

func (s Service) deliverAlerts(ctx context.Context) error {
	if err := s.flushNewGuestBatches(ctx); err != nil {
		return err
	}
	return jobs.RunBatches(ctx, s.deliverBatch)
}

// deliverBatch rolls back when a publish fails, so the next run repeats the whole batch. Devices
// ignore an alert id that they have seen.
func (s Service) deliverBatch(ctx context.Context) (rowCount int, err error) {
	err = s.DB.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockDelivery(tx); err != nil {
			return err
		}
		var recipientIDs []int64
		err := tx.Table("alert_recipients").Where("NOT is_delivered").Order("id").Limit(deliveryBatchSize).Pluck("id", &recipientIDs).Error
		if err != nil || len(recipientIDs) == 0 {
			return err
		}
		if err := s.publishAlerts(ctx, tx, recipientIDs); err != nil {
			return err
		}
		// Waiting for a row that an undo is deleting could deadlock.
		update := tx.Exec(`
			UPDATE alert_recipients SET is_delivered = true
			WHERE id = ANY (ARRAY(SELECT id FROM alert_recipients WHERE id IN ? FOR UPDATE SKIP LOCKED))`, recipientIDs)
		rowCount = int(update.RowsAffected)
		return update.Error
	})
	return rowCount, err
}

// lockDelivery serializes the servers' batches. Row locks would do that too, but an undo deletes
// its alert under the event lock, so every check-in would then wait for Redis.
// The timeout ends the session of a server that froze while it held the lock.
func lockDelivery(tx *gorm.DB) error {
	return tx.Exec(`
		SELECT set_config('idle_in_transaction_session_timeout', '10s', true), pg_advisory_xact_lock(hashtext('deliver_alerts'))`).Error
}

func (s Service) publishAlerts(ctx context.Context, tx *gorm.DB, recipientIDs []int64) error {
	// The view omits a recipient who has lost access since the alert was created.
	var rows []alertDocument
	if err := tx.Where("recipient_id IN ?", recipientIDs).Order("recipient_id").Find(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		message := openapi.AlertMessage{Type: openapi.AlertMessageTypeAlert, Alert: row.Document, ShouldNotify: row.ShouldNotify}
		if err := s.Publisher.PublishAlert(ctx, row.UserID, message); err != nil {
			return fmt.Errorf("publish alert %s: %w", row.Document.ID, err)
		}
	}
	return nil
}
