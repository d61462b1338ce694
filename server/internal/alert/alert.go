// Package alert lists and delivers the alerts that database triggers create.
package alert

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

const pageSize = 50

// Service implements the alert calls and the delivery job.
type Service struct {
	*platform.Dependencies
}

// alertDocument is a row of the view alert_documents: one alert for one recipient.
type alertDocument struct {
	RecipientID  int64
	UserID       uuid.UUID
	ShouldNotify bool
	Document     openapi.Alert `gorm:"serializer:json"`
}

// ListAlerts returns one page of the actor's alerts, most recently created first.
func (s Service) ListAlerts(ctx context.Context, actor access.Actor, beforeCursor *int64) (openapi.Alerts, error) {
	// The delivery job does this too, but no job runs while Redis is down.
	if err := s.flushNewGuestBatches(ctx); err != nil {
		return openapi.Alerts{}, err
	}

	var rows []alertDocument
	var unreadCount int64
	err := s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		query := tx.Table("own_alert_documents").Select("recipient_id, document")
		if beforeCursor != nil {
			query = query.Where("recipient_id < ?", *beforeCursor)
		}
		if err := query.Order("recipient_id DESC").Limit(pageSize + 1).Find(&rows).Error; err != nil {
			return err
		}
		return tx.Table("own_alert_documents").Where("NOT is_read").Count(&unreadCount).Error
	})

	page := openapi.Alerts{Alerts: []openapi.Alert{}, UnreadCount: int(unreadCount)}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = &rows[pageSize-1].RecipientID
	}
	for _, row := range rows {
		page.Alerts = append(page.Alerts, row.Document)
	}
	return page, err
}

// MarkAlertsRead marks one alert of the actor as read, with all that were created before it.
func (s Service) MarkAlertsRead(ctx context.Context, actor access.Actor, newestAlertID uuid.UUID) error {
	return s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		return tx.Exec(`
			UPDATE alert_recipients SET is_read = true
			WHERE NOT is_read AND id <= (SELECT id FROM alert_recipients WHERE alert_id = ?)`, newestAlertID).Error
	})
}

func (s Service) flushNewGuestBatches(ctx context.Context) error {
	return s.DB.AsSystem(ctx).Exec("SELECT flush_new_guest_batches()").Error
}
