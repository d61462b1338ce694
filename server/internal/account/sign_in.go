package account

import (
	"context"
	"net/netip"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

// SignIn verifies the credentials and starts a session.
func (s Service) SignIn(ctx context.Context, client netip.Prefix, request openapi.SignInRequest) (openapi.Session, error) {
	email := validation.NormalizeEmail(request.Email)
	if err := s.consumeEmailAttempt(ctx, signInLimit, client, email); err != nil {
		return openapi.Session{}, err
	}
	account, isFound, err := s.findAccount(ctx, email)
	if err != nil {
		return openapi.Session{}, err
	}
	if !isFound {
		// Hashing costs as much as comparing, so the response time does not reveal an unknown email.
		_, _ = s.hashPassword(request.Password)
	}
	if !isFound || !hasPassword(account, request.Password) {
		return openapi.Session{}, apierror.New(openapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
	}
	s.Limiter.ResetAttempts(ctx, signInLimit, buildSubject(client, email))
	return s.createSession(s.DB.AsSystem(ctx), getActor(account))
}
