package account

import (
	"context"
	"net/netip"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

// SignUp creates an account with its profile and starts a session.
func (s Service) SignUp(ctx context.Context, client netip.Prefix, request openapi.SignUpRequest) (session openapi.Session, err error) {
	if err := s.consumeClientAttempt(ctx, "sign_up", client); err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return session, err
	}
	account := model.Account{
		ID:             uuid.New(),
		Email:          validation.NormalizeEmail(request.Email),
		PasswordHash:   passwordHash,
		SessionVersion: 1,
	}
	profile := model.Profile{ID: account.ID, DisplayName: strings.TrimSpace(request.DisplayName)}

	err = s.DB.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&account).Error; err != nil {
			return err
		}
		if err := tx.Select("id", "display_name").Create(&profile).Error; err != nil {
			return err
		}
		session, err = s.createSession(tx, getActor(account))
		return err
	})
	if database.IsUniqueViolation(err) {
		return session, apierror.New(openapi.ErrorCodeEmailTaken, "email is already registered").WithField("email", "unique")
	}
	return session, err
}
