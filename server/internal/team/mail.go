package team

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/token"
)

const (
	mailJobName         = "mail_join_codes"
	maxMailAttemptCount = 6
)

// Past either limit only the mail is skipped: the owner can still pass the join code on.
var (
	mailPerRecipientLimit = ratelimit.Limit{Name: "join_mail_per_recipient", Count: 5, Period: time.Hour}
	mailPerOwnerLimit     = ratelimit.Limit{Name: "join_mail_per_owner", Count: 2 * MaxTeamSize, Period: 24 * time.Hour}
)

var roleDescriptions = map[openapi.Role]string{
	openapi.RoleManager:  "a manager",
	openapi.RoleDoor:     "door staff",
	openapi.RolePromoter: "a promoter",
}

type queuedMail struct {
	MembershipID     uuid.UUID
	Code             string
	MailAttemptCount int
	InvitedEmail     string
	Role             openapi.Role
	EventName        string
	OwnerID          uuid.UUID
	OwnerName        string
}

// NewMailJob returns the job that mails the queued join codes.
func (s Service) NewMailJob() jobs.Job {
	return jobs.Job{Name: mailJobName, Interval: 30 * time.Second, Run: func(ctx context.Context) error {
		return jobs.RunBatches(ctx, s.mailNextJoinCode)
	}}
}

func (s Service) mailNextJoinCode(ctx context.Context) (rowCount int, err error) {
	queued, isClaimed, err := s.claimQueuedMail(ctx)
	if !isClaimed {
		return 0, err
	}
	if status := s.deliverMail(ctx, queued); status != mail.StatusQueued {
		// The code is compared because a resend may have replaced the row during delivery.
		err = s.DB.AsSystem(ctx).Exec("UPDATE join_codes SET mail_status = ? WHERE membership_id = ? AND code = ?",
			status, queued.MembershipID, queued.Code).Error
		s.DB.OnUserChange(queued.OwnerID)
	}
	return 1, err
}

// claimQueuedMail advances mail_due_at, which both hides the row from other servers and schedules its retry.
func (s Service) claimQueuedMail(ctx context.Context) (queued queuedMail, isClaimed bool, err error) {
	result := s.DB.AsSystem(ctx).Raw(`
		WITH due AS (
			SELECT c.membership_id, m.invited_email, m.role, e.name AS event_name, e.owner_id, p.display_name AS owner_name
			FROM join_codes c
			JOIN memberships m ON m.id = c.membership_id
			JOIN events e ON e.id = m.event_id AND e.deleted_at IS NULL
			JOIN profiles p ON p.id = e.owner_id
			WHERE c.mail_status = 'queued' AND c.mail_due_at <= now()
			ORDER BY c.mail_due_at LIMIT 1 FOR UPDATE OF c SKIP LOCKED
		)
		UPDATE join_codes c
		SET mail_attempt_count = mail_attempt_count + 1, mail_due_at = now() + interval '1 minute' * 2 ^ mail_attempt_count
		FROM due WHERE c.membership_id = due.membership_id
		RETURNING due.*, c.code, c.mail_attempt_count`).Scan(&queued)
	return queued, result.Error == nil && result.RowsAffected > 0, result.Error
}

// deliverMail returns the new mail_status, which stays queued after a failure that will be retried.
func (s Service) deliverMail(ctx context.Context, queued queuedMail) mail.Status {
	if queued.MailAttemptCount == 1 && s.consumeMailAttempt(ctx, queued) != nil {
		return mail.StatusRateLimited
	}
	err := s.Mailer.SendMessage(ctx, buildMessage(queued))
	if err != nil {
		slog.WarnContext(ctx, "join code not mailed", "membership_id", queued.MembershipID, "attempt_count", queued.MailAttemptCount, "error", err)
	}
	return mail.GetStatus(err, queued.MailAttemptCount >= maxMailAttemptCount)
}

func (s Service) consumeMailAttempt(ctx context.Context, queued queuedMail) error {
	if err := s.Limiter.ConsumeAttempt(ctx, mailPerOwnerLimit, queued.OwnerID.String()); err != nil {
		return err
	}
	return s.Limiter.ConsumeAttempt(ctx, mailPerRecipientLimit, queued.InvitedEmail)
}

func buildMessage(queued queuedMail) mail.Message {
	return mail.Message{
		ToAddress: queued.InvitedEmail,
		Subject:   fmt.Sprintf("Join the team for %s", queued.EventName),
		Heading:   fmt.Sprintf("Join the team for %s", queued.EventName),
		Paragraphs: []string{
			fmt.Sprintf("%s invited you as %s.", queued.OwnerName, roleDescriptions[queued.Role]),
			fmt.Sprintf("Open Ropeline and sign in or sign up with %s. Your invitation is waiting on the Events screen: enter this code there.", queued.InvitedEmail),
		},
		CodeLabel: "Join code",
		Code:      token.FormatCode(queued.Code),
		Footnote:  "The code works once, for 7 days. If you weren’t expecting it, you can ignore this email.",
	}
}
