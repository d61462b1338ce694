package invitation

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ropeline/server/internal/guest"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
)

// Each answer takes the event lock, and needs no account.
var answerLimit = ratelimit.Limit{Name: "invitation_answer", Count: 20, Period: 10 * time.Minute}

// RecordAnswer stores a guest's RSVP. It changes nothing for a revoked invitation or a past event,
// whose page states the reason.
func (s Service) RecordAnswer(ctx context.Context, linkToken string, rsvp openapi.Rsvp) error {
	invited, err := findInvitation(s.DB.AsSystem(ctx), linkToken)
	if err != nil || invited.isRevoked() || invited.hasEventEnded() {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, answerLimit, linkToken); err != nil {
		return err
	}
	return s.DB.WriteEventAsSystem(ctx, invited.EventID, func(tx *gorm.DB) error {
		return guest.UpdateFields(tx, invited.EventID, invited.GuestID, openapi.GuestFields{Rsvp: &rsvp})
	})
}
