package invitation

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/openapi"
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
	return jobs.Job{Name: mailJobName, Interval: 5 * time.Second, Run: s.sendQueuedInvitations}
}

func (s Service) sendQueuedInvitations(ctx context.Context) error {
	// A mailing that outlasts this run continues in the next one.
	for ctx.Err() == nil {
		deliveries, err := s.leaseDeliveries(ctx)
		if err != nil || len(deliveries) == 0 {
			return err
		}
		if err := s.sendBatch(ctx, deliveries); err != nil {
			return err
		}
	}
	return nil
}

func (s Service) sendBatch(ctx context.Context, deliveries []delivery) error {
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
			result.status = openapi.GuestInvitationStatusRejected
		case s.consumeAddressLimit(ctx, leased) != nil:
			result.status = openapi.GuestInvitationStatusRateLimited
		case connectError != nil || ctx.Err() != nil:
			result.status = leased.getStatusAfterFailure()
		default:
			result.status = s.sendInvitation(ctx, connection, leased)
		}
		idsByResult[result] = append(idsByResult[result], leased.ID)
	}

	// A sent message must be recorded during a shutdown too, or it would be sent again.
	saveContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
	defer cancel()
	return errors.Join(connectError, s.saveResults(saveContext, idsByResult))
}

// consumeAddressLimit counts a delivery once, at its first attempt, also when ctx has ended.
func (s Service) consumeAddressLimit(ctx context.Context, leased delivery) error {
	if leased.AttemptCount > 1 {
		return nil
	}
	return s.Limiter.ConsumeAttempt(context.WithoutCancel(ctx), addressLimit, validation.NormalizeEmail(leased.Contact))
}

func (s Service) sendInvitation(ctx context.Context, connection *mail.Connection, leased delivery) openapi.GuestInvitationStatus {
	message, err := s.buildMessage(leased.Contact, leased.Invitation)
	if err == nil {
		err = connection.SendMessage(message)
	}
	switch {
	case err == nil:
		return openapi.GuestInvitationStatusSent
	case errors.Is(err, mail.ErrRecipientRejected):
		return openapi.GuestInvitationStatusRejected
	default:
		slog.WarnContext(ctx, "invitation not sent", "delivery_id", leased.ID, "attempt_count", leased.AttemptCount, "error", err)
		return leased.getStatusAfterFailure()
	}
}

func (d delivery) getStatusAfterFailure() openapi.GuestInvitationStatus {
	if d.AttemptCount < maxAttemptCount {
		return openapi.GuestInvitationStatusQueued
	}
	return openapi.GuestInvitationStatusFailed
}

func (s Service) buildMessage(address string, invited invitation) (mail.Message, error) {
	schedule, scheduleError := invited.formatSchedule()
	qrImage, qrError := invited.encodeQRImage()
	// The guest's name keeps mail clients from collapsing a family's invitations into one thread.
	title := collapseWhitespace(fmt.Sprintf("%s, you’re invited to %s", invited.GuestName, invited.EventName))
	details := []mail.Detail{{Label: "When", Value: schedule}}
	if invited.Venue != "" {
		details = append(details, mail.Detail{Label: "Where", Value: collapseWhitespace(invited.Venue)})
	}
	details = append(details, mail.Detail{
		Label: "Pass", Value: collapseWhitespace(fmt.Sprintf("%s · Admits %d", invited.TierName, invited.Headcount)),
	})
	return mail.Message{
		ToAddress:  address,
		Subject:    title,
		Heading:    title,
		Paragraphs: []string{"Show the code below at the door."},
		Details:    details,
		QRImage:    qrImage,
		CodeLabel:  "Invite code",
		Code:       invited.QRCode,
		LinkLabel:  "Tell us if you’re coming",
		LinkURL:    s.getLinkURL(invited.LinkToken),
		Footnote:   "This invitation is just for you. Whoever has the code can use it, so please don’t forward it.",
	}, errors.Join(scheduleError, qrError)
}
