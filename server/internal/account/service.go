// Package account manages accounts, profiles and sessions.
package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// Service implements the account calls.
type Service struct {
	*platform.Dependencies
}

// RefreshSession returns a token for the actor's session with a later expiry.
func (s Service) RefreshSession(ctx context.Context, actor access.Actor) (session openapi.Session, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		session, err = s.createSession(tx, actor)
		return err
	})
	return session, err
}

func (s Service) createSession(tx *gorm.DB, actor access.Actor) (openapi.Session, error) {
	profile, err := readProfile(tx, actor.UserID)
	if err != nil {
		return openapi.Session{}, err
	}
	signedToken, err := s.Tokens.IssueToken(actor, time.Now())
	return openapi.Session{Token: signedToken, Profile: profile}, err
}

func (s Service) findAccount(ctx context.Context, email string) (account model.Account, isFound bool, err error) {
	result := s.DB.AsSystem(ctx).Find(&account, "email = ?", email)
	return account, result.RowsAffected > 0, result.Error
}

func getActor(account model.Account) access.Actor {
	return access.Actor{UserID: account.ID, SessionVersion: account.SessionVersion}
}
