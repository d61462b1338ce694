package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

// GetProfile returns the actor's profile.
func (s Service) GetProfile(ctx context.Context, actor access.Actor) (profile openapi.Profile, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		profile, err = readProfile(tx, actor.UserID)
		return err
	})
	return profile, err
}

func readProfile(tx *gorm.DB, userID uuid.UUID) (profile openapi.Profile, err error) {
	err = tx.Model(&model.Profile{}).Select("profiles.*, accounts.email").Joins("JOIN accounts USING (id)").
		Take(&profile, "id = ?", userID).Error
	return profile, err
}
