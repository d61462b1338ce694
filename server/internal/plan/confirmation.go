package plan

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PendingUpgrade identifies an event whose owner has requested the full plan.
type PendingUpgrade struct {
	EventID    uuid.UUID
	EventName  string
	StartsAt   time.Time
	OwnerEmail string
}

// ListPendingUpgrades returns every pending request, by the event's start time.
func (s Service) ListPendingUpgrades(ctx context.Context) (upgrades []PendingUpgrade, err error) {
	err = s.DB.AsSystem(ctx).Raw(`
		SELECT e.id AS event_id, e.name AS event_name, e.starts_at, a.email AS owner_email
		FROM events e JOIN accounts a ON a.id = e.owner_id
		WHERE e.plan = 'upgrade_pending' AND e.deleted_at IS NULL
		ORDER BY e.starts_at, e.id`).Scan(&upgrades).Error
	return upgrades, err
}

// ConfirmUpgrade moves an event to the full plan, for a fee that was paid outside a store.
func (s Service) ConfirmUpgrade(ctx context.Context, eventID uuid.UUID) error {
	err := s.DB.WriteEventAsSystem(ctx, eventID, func(tx *gorm.DB) error { return setFullPlan(tx, eventID) })
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("event_id %s does not exist or is deleted", eventID)
	}
	return err
}
