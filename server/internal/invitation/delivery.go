package invitation

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/mail"
)

const (
	// One batch uses one SMTP connection, and is one step of the progress that devices see.
	deliveryBatchSize = 25
	// leaseDuration exceeds a job's run timeout, so only a crashed server loses its lease.
	leaseDuration = 10 * time.Minute
	// The delay doubles after each attempt: the last retry comes about half an hour after the first.
	firstRetryDelay = 30 * time.Second
	maxAttemptCount = 7

	// statusCleared is stored as NULL.
	statusCleared mail.Status = ""
)

// delivery is a leased row of invitation_deliveries.
type delivery struct {
	ID           int64
	AttemptCount int
	Contact      string
	Invitation   invitation `gorm:"embedded"`
}

func (d delivery) getStatus(sendError error) mail.Status {
	return mail.GetStatus(sendError, d.AttemptCount >= maxAttemptCount)
}

// deliveryResult is the status that an attempt leaves a guest of one event with.
type deliveryResult struct {
	eventID uuid.UUID
	status  mail.Status
}

// leaseDeliveries commits the lease before it returns, so no lock is held during SMTP.
func (s Service) leaseDeliveries(ctx context.Context) (deliveries []delivery, err error) {
	err = s.DB.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		var ids []int64
		err := tx.Raw(`
			UPDATE invitation_deliveries SET due_at = now() + make_interval(secs => ?), attempt_count = attempt_count + 1
			WHERE id = ANY (ARRAY(
				SELECT id FROM invitation_deliveries WHERE due_at <= now()
				ORDER BY mailing_size, id LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id`, leaseDuration.Seconds(), deliveryBatchSize).Scan(&ids).Error
		if err != nil || len(ids) == 0 {
			return err
		}
		return selectInvitations(tx, "d.id", "d.attempt_count", "c.contact").
			Joins("JOIN invitation_deliveries d ON d.event_id = c.event_id AND d.guest_id = c.guest_id").
			Where("d.id IN ?", ids).Find(&deliveries).Error
	})
	return deliveries, err
}

// saveResults stores each result for the deliveries with the given ids.
func (s Service) saveResults(ctx context.Context, idsByResult map[deliveryResult][]int64) (err error) {
	for result, ids := range idsByResult {
		if result.status == mail.StatusQueued {
			err = errors.Join(err, s.scheduleRetries(ctx, ids))
		} else {
			err = errors.Join(err, s.finishDeliveries(ctx, ids, result))
		}
	}
	return err
}

func (s Service) scheduleRetries(ctx context.Context, ids []int64) error {
	return s.DB.AsSystem(ctx).Exec(`
		UPDATE invitation_deliveries SET due_at = now() + make_interval(secs => ?) * 2 ^ (attempt_count - 1)
		WHERE id IN ?`, firstRetryDelay.Seconds(), ids).Error
}

// finishDeliveries sets the guests' status. A trigger then deletes their deliveries.
func (s Service) finishDeliveries(ctx context.Context, ids []int64, result deliveryResult) error {
	return s.DB.WriteEventAsSystem(ctx, result.eventID, func(tx *gorm.DB) error {
		return tx.Exec(`
			UPDATE guest_contacts SET invitation_status = nullif(?, '')::invitation_status
			WHERE event_id = ? AND guest_id = ANY (ARRAY(SELECT guest_id FROM invitation_deliveries WHERE id IN ?))`,
			result.status, result.eventID, ids).Error
	})
}
