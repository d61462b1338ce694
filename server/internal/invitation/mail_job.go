package invitation

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/validation"
)

const (
	mailJobName = "mail_invitations"
	saveTimeout = 30 * time.Second
)

// addressLimit covers all events. It leaves room for a family or an office that shares an address.
var addressLimit = ratelimit.Limit{Name: "invitation_address", Count: 30, Period: 24 * time.Hour}

// NewMailJob returns the job that sends the queued invitations.
func (s Service) NewMailJob() jobs.Job {
	return jobs.Job{Name: mailJobName, Interval: 5 * time.Second, Run: func(ctx context.Context) error {
		return jobs.RunBatches(ctx, s.mailNextBatch)
	}}
}

func (s Service) mailNextBatch(ctx context.Context) (rowCount int, err error) {
	deliveries, err := s.leaseDeliveries(ctx)
	if err != nil || len(deliveries) == 0 {
		return 0, err
	}
	connection, connectError := s.Mailer.Connect(ctx)
	if connectError == nil {
		defer connection.Close()
	}

	idsByResult := map[deliveryResult][]int64{}
	for _, leased := range deliveries {
		result := deliveryResult{eventID: leased.Invitation.EventID}
		switch {
		case leased.Invitation.isRevoked():
			result.status = statusCleared
		case !validation.IsEmailAddress(leased.Contact):
			result.status = mail.StatusRejected
		case s.consumeAddressLimit(ctx, leased) != nil:
			result.status = mail.StatusRateLimited
		case connectError != nil || ctx.Err() != nil:
			result.status = leased.getStatus(errors.Join(connectError, ctx.Err()))
		default:
			result.status = s.sendInvitation(ctx, connection, leased)
		}
		idsByResult[result] = append(idsByResult[result], leased.ID)
	}

	// A sent message must be recorded during a shutdown too, or it would be sent again.
	saveContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
	defer cancel()
	return len(deliveries), errors.Join(connectError, s.saveResults(saveContext, idsByResult))
}

// consumeAddressLimit counts a delivery once, at its first attempt, also when ctx has ended.
func (s Service) consumeAddressLimit(ctx context.Context, leased delivery) error {
	if leased.AttemptCount > 1 {
		return nil
	}
	return s.Limiter.ConsumeAttempt(context.WithoutCancel(ctx), addressLimit, validation.NormalizeEmail(leased.Contact))
}

func (s Service) sendInvitation(ctx context.Context, connection *mail.Connection, leased delivery) mail.Status {
	message, err := s.buildMessage(leased.Contact, leased.Invitation)
	if err == nil {
		err = connection.SendMessage(message)
	}
	if err != nil {
		slog.WarnContext(ctx, "invitation not mailed", "delivery_id", leased.ID, "attempt_count", leased.AttemptCount, "error", err)
	}
	return leased.getStatus(err)
}
