package account

import (
	"context"

	"golang.org/x/crypto/bcrypt"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

// SignIn verifies the credentials and starts a session.
func (s Service) SignIn(ctx context.Context, request openapi.SignInRequest) (openapi.Session, error) {
	var account model.Account
	err := s.DB.AsSystem(ctx).Find(&account, "email = ?", validation.NormalizeEmail(request.Email)).Error
	if err != nil {
		return openapi.Session{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(request.Password)) != nil {
		return openapi.Session{}, apierror.New(openapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
	}
	return s.createSession(s.DB.AsSystem(ctx), account)
}
