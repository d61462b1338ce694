package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/token"
)

var joinAttemptLimit = ratelimit.Limit{Name: "join_attempts", Count: 10, Period: 15 * time.Minute}

// ListInvitations returns the unexpired invitations to the actor's address, newest first.
func (s Service) ListInvitations(ctx context.Context, actor access.Actor) (invitations []openapi.TeamInvitation, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		invitations, err = database.QueryDocument[[]openapi.TeamInvitation](tx,
			"SELECT coalesce(json_agg(i ORDER BY expires_at DESC), '[]') FROM received_invitations i WHERE expires_at > now()")
		return err
	})
	return invitations, err
}

// AcceptInvitation consumes the join code and activates the membership for the actor.
func (s Service) AcceptInvitation(ctx context.Context, actor access.Actor, membershipID uuid.UUID, joinCode string) (membership openapi.Membership, err error) {
	location, err := s.locateMembership(ctx, actor, membershipID)
	if err != nil {
		return membership, err
	}
	// The subject includes the user, so nobody else can use up the invitee's attempts.
	if err := s.Limiter.ConsumeAttempt(ctx, joinAttemptLimit, actor.UserID.String()+membershipID.String()); err != nil {
		return membership, err
	}
	err = s.DB.WriteEventAsNonMember(ctx, actor, location.EventID, func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT accept_invitation(?, ?)", membershipID, token.NormalizeCode(joinCode)).Error; err != nil {
			return err
		}
		membership, err = database.QueryDocument[openapi.Membership](tx, "SELECT to_json(m) FROM memberships m WHERE id = ?", membershipID)
		return err
	})
	return membership, err
}

func (s Service) declineInvitation(ctx context.Context, actor access.Actor, eventID, membershipID uuid.UUID) error {
	return s.DB.WriteEventAsNonMember(ctx, actor, eventID, func(tx *gorm.DB) error {
		return tx.Exec("SELECT decline_invitation(?)", membershipID).Error
	})
}
