package account

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/token"
)

const resetMailJobName = "mail_reset_codes"

type queuedReset struct {
	ID      uuid.UUID
	Email   string
	IsRetry bool
}

// NewResetMailJob returns the job that mails reset codes and deletes the expired ones.
func (s Service) NewResetMailJob() jobs.Job {
	return jobs.Job{Name: resetMailJobName, Interval: 30 * time.Second, Run: s.mailResetCodes}
}

func (s Service) mailResetCodes(ctx context.Context) error {
	if err := s.DB.AsSystem(ctx).Exec("DELETE FROM password_resets WHERE expires_at <= now()").Error; err != nil {
		return err
	}
	return jobs.RunBatches(ctx, s.mailNextResetCode)
}

func (s Service) mailNextResetCode(ctx context.Context) (rowCount int, err error) {
	db := s.DB.AsSystem(ctx)
	// Advancing mail_due_at both hides the row from other servers and schedules its retry.
	var reset queuedReset
	claim := db.Raw(`
		UPDATE password_resets SET mail_due_at = now() + interval '1 minute'
		WHERE id = (SELECT id FROM password_resets WHERE mail_due_at <= now() ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, email, code_hash IS NOT NULL AS is_retry`).Scan(&reset)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return 0, claim.Error
	}
	sendError := s.mailResetCode(ctx, reset)
	if sendError != nil {
		slog.WarnContext(ctx, "reset code not mailed", "reset_id", reset.ID, "error", sendError)
	}
	// No attempt is the last: the retries end when the row expires.
	if mail.GetStatus(sendError, false) != mail.StatusQueued {
		err = db.Exec("UPDATE password_resets SET mail_due_at = NULL WHERE id = ?", reset.ID).Error
	}
	return 1, err
}

// mailResetCode sends nothing to an address that has no account or is past resetMailLimit.
func (s Service) mailResetCode(ctx context.Context, reset queuedReset) error {
	account, isFound, err := s.findAccount(ctx, reset.Email)
	if !isFound {
		return err
	}
	if isAllowed := reset.IsRetry || s.Limiter.ConsumeAttempt(ctx, resetMailLimit, reset.Email) == nil; !isAllowed {
		return nil
	}
	code := token.GenerateCode()
	codeHash := s.Tokens.HashResetCode(getActor(account), code)
	if err := s.DB.AsSystem(ctx).Exec("UPDATE password_resets SET code_hash = ? WHERE id = ?", codeHash, reset.ID).Error; err != nil {
		return err
	}
	return s.Mailer.SendMessage(ctx, mail.Message{
		ToAddress:  reset.Email,
		Subject:    "Reset your Ropeline password",
		Heading:    "Reset your password",
		Paragraphs: []string{"Enter this code in Ropeline, then choose a new password."},
		CodeLabel:  "Reset code",
		Code:       token.FormatCode(code),
		Footnote:   "The code works once, for 30 minutes. If you didn’t ask for it, ignore this email and your password stays the same.",
	})
}
