package account

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

type activeMembership struct {
	ID      uuid.UUID
	EventID uuid.UUID
	Role    openapi.Role
}

// GetProfile returns the actor's profile.
func (s Service) GetProfile(ctx context.Context, actor access.Actor) (profile openapi.Profile, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		profile, err = readProfile(tx, actor.UserID)
		return err
	})
	return profile, err
}

// UpdateProfile changes the fields that are present in update.
func (s Service) UpdateProfile(ctx context.Context, actor access.Actor, update openapi.ProfileUpdate) (profile openapi.Profile, err error) {
	if update.DisplayName != nil {
		update.DisplayName = new(strings.TrimSpace(*update.DisplayName))
	}
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		// Updates skips the nil pointers of a struct, and writes a pointer to false.
		if err := tx.Table("profiles").Where("id = ?", actor.UserID).Updates(update).Error; err != nil {
			return err
		}
		profile, err = readProfile(tx, actor.UserID)
		return err
	})
	if err != nil {
		return profile, err
	}
	s.DB.OnUserChange(actor.UserID)
	if update.DisplayName != nil {
		err = s.publishDisplayName(ctx, actor.UserID)
	}
	return profile, err
}

// publishDisplayName makes the next changes call of each of the user's events include its members.
func (s Service) publishDisplayName(ctx context.Context, userID uuid.UUID) error {
	memberships, err := s.listMemberships(ctx, userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		err := s.DB.WriteEventAsSystem(ctx, membership.EventID, func(tx *gorm.DB) error {
			return tx.Exec("SELECT advance_details_revision(?)", membership.EventID).Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s Service) listMemberships(ctx context.Context, userID uuid.UUID) (memberships []activeMembership, err error) {
	err = s.DB.AsSystem(ctx).Raw(`
		SELECT m.id, m.event_id, m.role FROM memberships m JOIN events e ON e.id = m.event_id
		WHERE m.user_id = ? AND e.deleted_at IS NULL`, userID).Scan(&memberships).Error
	return memberships, err
}

func readProfile(tx *gorm.DB, userID uuid.UUID) (profile openapi.Profile, err error) {
	err = tx.Model(&model.Profile{}).Select("profiles.*, accounts.email").Joins("JOIN accounts USING (id)").
		Take(&profile, "id = ?", userID).Error
	return profile, err
}
