// Package token issues and verifies session tokens.
package token

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const lifetime = 30 * 24 * time.Hour

type claims struct {
	jwt.RegisteredClaims
	SessionVersion int `json:"session_version"`
}

// Signer signs and verifies tokens with one HMAC secret.
type Signer struct {
	Secret []byte
}

// IssueToken returns a token for actor that expires lifetime after issuedAt.
func (s Signer) IssueToken(actor access.Actor, issuedAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   actor.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(issuedAt),
			ExpiresAt: jwt.NewNumericDate(issuedAt.Add(lifetime)),
		},
		SessionVersion: actor.SessionVersion,
	}).SignedString(s.Secret)
}

// VerifyToken checks the signature and expiry of signedToken, and returns its actor and expiry.
func (s Signer) VerifyToken(signedToken string) (access.Actor, time.Time, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(signedToken, &parsed, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	userID, subjectErr := uuid.Parse(parsed.Subject)
	if err != nil || subjectErr != nil {
		return access.Actor{}, time.Time{}, apierror.New(openapi.ErrorCodeUnauthorized, "bearer token is missing, invalid or expired")
	}
	return access.Actor{UserID: userID, SessionVersion: parsed.SessionVersion}, parsed.ExpiresAt.Time, nil
}
