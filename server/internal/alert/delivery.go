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
	for {
		claimedCount, err := s.deliverBatch(ctx)
		if err != nil || claimedCount < deliveryBatchSize {
			return err
		}
	}
}

// deliverBatch rolls back when a publish fails, so the next run repeats the whole batch. Devices
// ignore an alert id that they have seen.
func (s Service) deliverBatch(ctx context.Context) (claimedCount int, err error) {
	var recipientIDs []int64
	err = s.DB.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Raw(`
			UPDATE alert_recipients SET is_delivered = true
			WHERE id = ANY (ARRAY(
				SELECT id FROM alert_recipients WHERE NOT is_delivered ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id`, deliveryBatchSize).Scan(&recipientIDs).Error
		if err != nil || len(recipientIDs) == 0 {
			return err
		}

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
	})
	return len(recipientIDs), err
}
