// Package account manages accounts, profiles and sessions.
package account

import (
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

func (s Service) createSession(tx *gorm.DB, account model.Account) (openapi.Session, error) {
	profile, err := readProfile(tx, account.ID)
	if err != nil {
		return openapi.Session{}, err
	}
	signedToken, err := s.Tokens.IssueToken(access.Actor{UserID: account.ID, SessionVersion: account.SessionVersion}, time.Now())
	return openapi.Session{Token: signedToken, Profile: profile}, err
}
