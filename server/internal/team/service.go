// Package team manages an event's memberships and their join codes.
package team

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/database"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/platform"
)

// Service implements the team calls.
type Service struct {
	*platform.Dependencies
}

// membershipLocation is a membership's event and its relation to the actor.
type membershipLocation struct {
	EventID   uuid.UUID
	IsOwn     bool
	IsInvitee bool
}

// locateMembership returns a not_found error unless the actor is the invitee or a member of the event.
func (s Service) locateMembership(ctx context.Context, actor access.Actor, membershipID uuid.UUID) (location membershipLocation, err error) {
	err = s.DB.RunAsUser(ctx, actor, func(tx *gorm.DB) error {
		return tx.Raw("SELECT * FROM locate_membership(?)", membershipID).Take(&location).Error
	})
	return location, err
}

// writeMember runs work as the event's owner, and returns the membership as work left it.
func (s Service) writeMember(ctx context.Context, actor access.Actor, eventID, membershipID uuid.UUID, work func(tx *gorm.DB) error) (member openapi.TeamMember, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ManageTeam}
	err = s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		if err := work(tx); err != nil {
			return err
		}
		member, err = readMember(tx, membershipID)
		return err
	})
	if err == nil {
		s.notifyAccount(ctx, member.InvitedEmail)
	}
	return member, err
}

// notifyAccount announces a committed membership change to the account of email, if there is one.
func (s Service) notifyAccount(ctx context.Context, email string) {
	var userIDs []uuid.UUID
	if err := s.DB.AsSystem(ctx).Model(&model.Account{}).Where("email = ?", email).Pluck("id", &userIDs).Error; err != nil {
		slog.WarnContext(ctx, "membership change not announced", "error", err)
	}
	for _, userID := range userIDs {
		s.DB.OnUserChange(userID)
	}
}

func readMember(tx *gorm.DB, membershipID uuid.UUID) (openapi.TeamMember, error) {
	return database.QueryDocument[openapi.TeamMember](tx, "SELECT to_json(m) FROM team_members m WHERE id = ?", membershipID)
}
