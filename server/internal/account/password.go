package account

import (
	"context"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

// ChangePassword ends every session of the actor and returns a new one.
func (s Service) ChangePassword(ctx context.Context, actor access.Actor, request openapi.ChangePasswordRequest) (openapi.Session, error) {
	if err := s.verifyPassword(ctx, actor, request.CurrentPassword); err != nil {
		return openapi.Session{}, err
	}
	return s.replacePassword(ctx, actor, request.NewPassword)
}

// verifyPassword returns wrong_password rather than a 401, which would sign the device out.
func (s Service) verifyPassword(ctx context.Context, actor access.Actor, password string) error {
	var account model.Account
	if err := requireSession(s.selectAccount(ctx, actor).Find(&account), actor); err != nil {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, passwordCheckLimit, actor.UserID.String()); err != nil {
		return err
	}
	if !hasPassword(account, password) {
		return apierror.New(openapi.ErrorCodeWrongPassword, "password does not match the account")
	}
	s.Limiter.ResetAttempts(ctx, passwordCheckLimit, actor.UserID.String())
	return nil
}

// replacePassword increments session_version. Of two concurrent calls for one actor, one succeeds.
func (s Service) replacePassword(ctx context.Context, actor access.Actor, password string) (openapi.Session, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return openapi.Session{}, err
	}
	nextActor := access.Actor{UserID: actor.UserID, SessionVersion: actor.SessionVersion + 1}
	update := s.selectAccount(ctx, actor).Updates(model.Account{PasswordHash: passwordHash, SessionVersion: nextActor.SessionVersion})
	if err := requireSession(update, actor); err != nil {
		return openapi.Session{}, err
	}
	s.DB.OnUserChange(actor.UserID)
	return s.createSession(s.DB.AsSystem(ctx), nextActor)
}

// selectAccount matches no row once the actor's session has ended. Row rules hide password_hash.
func (s Service) selectAccount(ctx context.Context, actor access.Actor) *gorm.DB {
	return s.DB.AsSystem(ctx).Model(&model.Account{}).Where("id = ? AND session_version = ?", actor.UserID, actor.SessionVersion)
}

func requireSession(result *gorm.DB, actor access.Actor) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.New(openapi.ErrorCodeUnauthorized, "session_version %d has ended", actor.SessionVersion)
	}
	return result.Error
}

func (s Service) hashPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.Config.BcryptCost)
	return string(passwordHash), err
}

func hasPassword(account model.Account, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password)) == nil
}
