package event

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

// CreateTier adds a tier after the event's other tiers.
func (s Service) CreateTier(ctx context.Context, actor access.Actor, eventID uuid.UUID, input openapi.TierInput) (openapi.Tier, error) {
	row := convertTierInput(eventID, uuid.New(), input)
	err := s.saveGroup(ctx, actor, eventID, func(tx *gorm.DB) *gorm.DB { return tx.Create(&row) })
	return convertTier(row), err
}

// UpdateTier replaces the fields of a tier.
func (s Service) UpdateTier(ctx context.Context, actor access.Actor, eventID, tierID uuid.UUID, input openapi.TierInput) (openapi.Tier, error) {
	row := convertTierInput(eventID, tierID, input)
	err := s.saveGroup(ctx, actor, eventID, func(tx *gorm.DB) *gorm.DB {
		return filterActiveGroup(tx, eventID, tierID).Select("name", "color", "icon", "notify_on_arrival", "is_paying").Updates(&row)
	})
	return convertTier(row), err
}

// DeleteTier deletes a tier and moves its guests to the tier replacementID.
func (s Service) DeleteTier(ctx context.Context, actor access.Actor, eventID, tierID, replacementID uuid.UUID) error {
	return s.deleteGroup(ctx, actor, groupDeletion{
		table: "tiers", guestColumn: "tier_id", eventID: eventID, groupID: tierID, replacementID: replacementID,
	})
}

func convertTierInput(eventID, tierID uuid.UUID, input openapi.TierInput) model.Tier {
	row := model.Tier{
		EventID:         eventID,
		ID:              tierID,
		Name:            strings.TrimSpace(input.Name),
		Color:           strings.ToUpper(input.Color),
		Icon:            openapi.TierIconNone,
		NotifyOnArrival: input.NotifyOnArrival != nil && *input.NotifyOnArrival,
		IsPaying:        input.IsPaying == nil || *input.IsPaying,
	}
	if input.Icon != nil {
		row.Icon = *input.Icon
	}
	return row
}

func convertTier(row model.Tier) openapi.Tier {
	return openapi.Tier{
		ID: row.ID, Name: row.Name, Color: row.Color, Icon: row.Icon, NotifyOnArrival: row.NotifyOnArrival, IsPaying: row.IsPaying,
	}
}
