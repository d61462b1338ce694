package team

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/token"
	"ropeline/server/internal/validation"
)

// MaxTeamSize counts the owner, the other members and the invitations of one event.
const MaxTeamSize = 250

// InviteMember creates an invited membership and queues the mail with its join code.
func (s Service) InviteMember(ctx context.Context, actor access.Actor, eventID uuid.UUID, invitation openapi.MemberInvitation) (openapi.TeamMember, error) {
	membershipID := uuid.New()
	member, err := s.writeMember(ctx, actor, eventID, membershipID, func(tx *gorm.DB) error {
		if err := checkTeamSize(tx, eventID); err != nil {
			return err
		}
		columns, err := buildRoleColumns(tx, eventID, invitation.Role, invitation.ListIds)
		if err != nil {
			return err
		}
		columns["id"] = membershipID
		columns["event_id"] = eventID
		columns["invited_email"] = validation.NormalizeEmail(invitation.Email)
		if err := tx.Table("memberships").Create(columns).Error; err != nil {
			return err
		}
		return issueJoinCode(tx, membershipID)
	})
	if database.IsUniqueViolation(err) {
		return member, apierror.New(openapi.ErrorCodeAlreadyMember, "email already has a membership in the event").WithField("email", "unique")
	}
	return member, err
}

// ResendJoinCode replaces an invitation's join code, restarts its lifetime and queues another mail.
func (s Service) ResendJoinCode(ctx context.Context, actor access.Actor, membershipID uuid.UUID) (openapi.TeamMember, error) {
	location, err := s.locateMembership(ctx, actor, membershipID)
	if err != nil {
		return openapi.TeamMember{}, err
	}
	return s.writeMember(ctx, actor, location.EventID, membershipID, func(tx *gorm.DB) error {
		deletion := tx.Exec("DELETE FROM join_codes WHERE membership_id = ?", membershipID)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return apierror.New(openapi.ErrorCodeAlreadyMember, "membership_id %s does not have status invited", membershipID)
		}
		return issueJoinCode(tx, membershipID)
	})
}

func checkTeamSize(tx *gorm.DB, eventID uuid.UUID) error {
	var membershipCount int64
	if err := tx.Table("memberships").Where("event_id = ?", eventID).Count(&membershipCount).Error; err != nil {
		return err
	}
	if membershipCount >= MaxTeamSize {
		return apierror.New(openapi.ErrorCodeLimitReached, "an event has at most %d memberships", MaxTeamSize)
	}
	return nil
}

func issueJoinCode(tx *gorm.DB, membershipID uuid.UUID) error {
	err := tx.Exec("INSERT INTO join_codes (membership_id, code) VALUES (?, ?)", membershipID, token.GenerateCode()).Error
	if err != nil {
		return err
	}
	return jobs.RequestRun(tx, mailJobName)
}
