package invitation

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/mail"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/validation"
)

const (
	// queueBatchSize bounds how long a mailing holds the event lock.
	queueBatchSize = 250

	notQueuedCondition = "invitation_status IS DISTINCT FROM 'queued'"
	// A rejected address is left out until it is edited, which clears the status.
	notInvitedCondition = "invitation_status IS NULL OR invitation_status IN ('failed', 'rate_limited')"
)

// resendLimit applies to each pair of guest and address, so it never affects a shared address.
var resendLimit = ratelimit.Limit{Name: "invitation_resend", Count: 3, Period: time.Hour}

// MailInvitations queues the invitations that mailing names and returns their number.
func (s Service) MailInvitations(ctx context.Context, actor access.Actor, eventID uuid.UUID, mailing openapi.InvitationMailing) (int, error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.EditGuests}
	if mailing.GuestID != nil {
		return s.mailGuest(ctx, request, *mailing.GuestID)
	}
	return s.mailList(ctx, request, *mailing.ListID)
}

func (s Service) mailGuest(ctx context.Context, request database.EventRequest, guestID uuid.UUID) (int, error) {
	var contact string
	err := s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		return selectContacts(tx, request.EventID).Where("g.id = ?", guestID).Select("coalesce(c.contact, '')").Row().Scan(&contact)
	})
	if err != nil {
		return 0, err
	}
	if !validation.IsEmailAddress(contact) {
		return 0, apierror.New(openapi.ErrorCodeNoEmailAddress, "contact of guest_id %s is not an email address", guestID)
	}
	if err := s.Limiter.ConsumeAttempt(ctx, resendLimit, guestID.String()+validation.NormalizeEmail(contact)); err != nil {
		return 0, err
	}
	return s.queueInvitations(ctx, request, []uuid.UUID{guestID}, notQueuedCondition)
}

func (s Service) mailList(ctx context.Context, request database.EventRequest, listID uuid.UUID) (int, error) {
	var guestIDs []uuid.UUID
	err := s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		list := tx.Raw("SELECT id FROM guest_lists WHERE event_id = ? AND id = ? AND replacement_id IS NULL", request.EventID, listID)
		if err := list.Row().Scan(&listID); err != nil {
			return err
		}
		// A malformed address is queued too, so that its guest shows as rejected and is not skipped silently.
		return selectContacts(tx, request.EventID).
			Where("g.list_id = ? AND c.contact LIKE ?", listID, "_%@_%").Where(notInvitedCondition).Pluck("g.id", &guestIDs).Error
	})
	if err != nil {
		return 0, err
	}
	return s.queueInvitations(ctx, request, guestIDs, notInvitedCondition)
}

// queueInvitations checks statusCondition under the event lock, so concurrent mailings queue a guest once.
func (s Service) queueInvitations(ctx context.Context, request database.EventRequest, guestIDs []uuid.UUID, statusCondition string) (queuedCount int, err error) {
	for batch := range slices.Chunk(guestIDs, queueBatchSize) {
		err := s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
			result := tx.Table("guest_contacts").
				Where("event_id = ? AND guest_id IN ? AND contact IS NOT NULL", request.EventID, batch).Where(statusCondition).
				Update("invitation_status", mail.StatusQueued)
			if result.Error != nil {
				return result.Error
			}
			queuedCount += int(result.RowsAffected)
			return jobs.RequestRun(tx, mailJobName)
		})
		if err != nil {
			return 0, err
		}
	}
	return queuedCount, nil
}

func selectContacts(tx *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return tx.Table("guests g").
		Joins("JOIN guest_contacts c ON c.event_id = g.event_id AND c.guest_id = g.id").
		Where("g.event_id = ? AND g.deleted_at IS NULL", eventID)
}
