package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/model"
)

// RotateSyncEpochs makes every device download its events again. After a database restore, their
// replicas can hold revisions that the server no longer has.
func (s Service) RotateSyncEpochs(ctx context.Context) (eventCount int, err error) {
	var eventIDs []uuid.UUID
	if err := s.DB.AsSystem(ctx).Model(&model.Event{}).Where("deleted_at IS NULL").Pluck("id", &eventIDs).Error; err != nil {
		return 0, err
	}
	for index, eventID := range eventIDs {
		err := s.DB.WriteEventAsSystem(ctx, eventID, func(tx *gorm.DB) error {
			return tx.Exec("UPDATE memberships SET sync_epoch = DEFAULT WHERE event_id = ?", eventID).Error
		})
		if err != nil {
			return index, fmt.Errorf("rotate sync epochs of event_id %s: %w", eventID, err)
		}
	}
	return len(eventIDs), nil
}
