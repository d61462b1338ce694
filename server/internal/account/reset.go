package account

import (
	"context"
	"net/netip"

	"gorm.io/gorm"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/token"
	"ropeline/server/internal/validation"
)

// MaxResetAttemptCount limits the attempts on one code from all clients. It does not depend on Redis.
const MaxResetAttemptCount = 50

// RequestPasswordReset queues a mail with a reset code. It does not read accounts, so neither its
// reply nor its duration reveals whether email is registered. Earlier codes stay valid.
func (s Service) RequestPasswordReset(ctx context.Context, client netip.Prefix, request openapi.ForgotPasswordRequest) error {
	email := validation.NormalizeEmail(request.Email)
	if err := s.consumeEmailAttempt(ctx, resetRequestLimit, client, email); err != nil {
		return err
	}
	return s.DB.AsSystem(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("INSERT INTO password_resets (email) VALUES (?)", email).Error; err != nil {
			return err
		}
		return jobs.RequestRun(tx, resetMailJobName)
	})
}

// ResetPassword verifies the reset code, ends every session of the account and returns a new one.
func (s Service) ResetPassword(ctx context.Context, client netip.Prefix, request openapi.ResetPasswordRequest) (openapi.Session, error) {
	email := validation.NormalizeEmail(request.Email)
	if err := s.consumeEmailAttempt(ctx, resetAttemptLimit, client, email); err != nil {
		return openapi.Session{}, err
	}
	// An unknown email continues with the zero account, for which no code was hashed.
	account, _, err := s.findAccount(ctx, email)
	if err != nil {
		return openapi.Session{}, err
	}
	actor := getActor(account)
	isMatch, err := s.recordResetAttempt(ctx, email, s.Tokens.HashResetCode(actor, token.NormalizeCode(request.ResetCode)))
	if err != nil {
		return openapi.Session{}, err
	}
	if !isMatch {
		return openapi.Session{}, apierror.New(openapi.ErrorCodeInvalidResetCode, "reset_code is incorrect, used or expired")
	}
	return s.replacePassword(ctx, actor, request.NewPassword)
}

// recordResetAttempt counts an attempt on each usable code of email, and reports whether one has
// codeHash. Rows are locked in id order, so concurrent attempts cannot deadlock.
func (s Service) recordResetAttempt(ctx context.Context, email string, codeHash []byte) (isMatch bool, err error) {
	err = s.DB.AsSystem(ctx).Raw(`
		WITH usable AS (
			SELECT id FROM password_resets
			WHERE email = ? AND expires_at > now() AND attempt_count < ? ORDER BY id FOR UPDATE
		), attempted AS (
			UPDATE password_resets SET attempt_count = attempt_count + 1
			WHERE id IN (SELECT id FROM usable) RETURNING code_hash
		)
		SELECT EXISTS (SELECT FROM attempted WHERE code_hash = ?)`, email, MaxResetAttemptCount, codeHash).Row().Scan(&isMatch)
	return isMatch, err
}
