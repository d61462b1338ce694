package team

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/internal/access"
	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// ListMembers returns the event's active members by role, followed by its invitations.
func (s Service) ListMembers(ctx context.Context, actor access.Actor, eventID uuid.UUID) (members []openapi.TeamMember, err error) {
	request := database.EventRequest{Actor: actor, EventID: eventID, Permission: access.ManageTeam}
	err = s.DB.ReadEvent(ctx, request, func(tx *gorm.DB) error {
		members, err = database.QueryDocument[[]openapi.TeamMember](tx,
			"SELECT json_agg(m ORDER BY status DESC, role, created_at) FROM team_members m WHERE event_id = ?", eventID)
		return err
	})
	return members, err
}

// UpdateMembership replaces the role and lists of a member or of an invitation.
func (s Service) UpdateMembership(ctx context.Context, actor access.Actor, membershipID uuid.UUID, input openapi.MembershipInput) (openapi.TeamMember, error) {
	location, err := s.locateMembership(ctx, actor, membershipID)
	if err != nil {
		return openapi.TeamMember{}, err
	}
	return s.writeMember(ctx, actor, location.EventID, membershipID, func(tx *gorm.DB) error {
		if _, err := readNonOwnerEmail(tx, membershipID); err != nil {
			return err
		}
		columns, err := buildRoleColumns(tx, location.EventID, input.Role, input.ListIds)
		if err != nil {
			return err
		}
		return database.RequireAffectedRow(tx.Table("memberships").Where("id = ?", membershipID).Updates(columns))
	})
}

// DeleteMembership removes a member or revokes an invitation. A member may leave, and an invitee may decline.
func (s Service) DeleteMembership(ctx context.Context, actor access.Actor, membershipID uuid.UUID) error {
	location, err := s.locateMembership(ctx, actor, membershipID)
	if err != nil {
		return err
	}
	if location.IsInvitee {
		return s.declineInvitation(ctx, actor, location.EventID, membershipID)
	}

	request := database.EventRequest{Actor: actor, EventID: location.EventID, Permission: access.ManageTeam}
	if location.IsOwn {
		request.Permission = access.ViewEvent
	}
	var email string
	err = s.DB.WriteEvent(ctx, request, func(tx *gorm.DB) error {
		if email, err = readNonOwnerEmail(tx, membershipID); err != nil {
			return err
		}
		return database.RequireAffectedRow(tx.Exec("DELETE FROM memberships WHERE id = ?", membershipID))
	})
	if err == nil {
		s.notifyAccount(ctx, email)
	}
	return err
}

// readNonOwnerEmail returns a forbidden error for the owner's membership, which never changes.
func readNonOwnerEmail(tx *gorm.DB, membershipID uuid.UUID) (email string, err error) {
	var role openapi.Role
	err = tx.Raw("SELECT role, invited_email FROM memberships WHERE id = ?", membershipID).Row().Scan(&role, &email)
	if role == openapi.RoleOwner {
		return "", apierror.New(openapi.ErrorCodeForbidden, "a membership with role owner cannot be changed or deleted")
	}
	return email, err
}

// buildRoleColumns requires a promoter to have lists of the event, and gives other roles none.
func buildRoleColumns(tx *gorm.DB, eventID uuid.UUID, role openapi.AssignableRole, listIDs []uuid.UUID) (map[string]any, error) {
	if role != openapi.AssignableRolePromoter {
		return map[string]any{"role": role, "list_ids": "{}"}, nil
	}
	if len(listIDs) == 0 {
		return nil, apierror.New(openapi.ErrorCodeValidationFailed, "list_ids is empty for role promoter").WithField("list_ids", "min=1")
	}

	lists := tx.Table("guest_lists").Where("event_id = ? AND id IN ? AND replacement_id IS NULL", eventID, listIDs).Session(&gorm.Session{})
	var listCount int64
	if err := lists.Count(&listCount).Error; err != nil {
		return nil, err
	}
	if int(listCount) != len(listIDs) {
		return nil, apierror.New(openapi.ErrorCodeValidationFailed, "%d of %d list_ids are lists of the event", listCount, len(listIDs)).
			WithField("list_ids", "exists")
	}
	// A fixed order keeps sync_epoch unchanged when the same lists are saved again.
	return map[string]any{"role": role, "list_ids": gorm.Expr("ARRAY(?)", lists.Select("id").Order("sort_index"))}, nil
}
