package account

import (
	"context"

	"ropeline/server/internal/access"
	"ropeline/server/internal/event"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/team"
)

// DeleteAccount deletes the actor's own events, leaves the others and deletes the account.
// A transaction locks one event only, so after a failure the same call resumes with the rest.
func (s Service) DeleteAccount(ctx context.Context, actor access.Actor, password string) error {
	if err := s.verifyPassword(ctx, actor, password); err != nil {
		return err
	}
	memberships, err := s.listMemberships(ctx, actor.UserID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		if err := s.endMembership(ctx, actor, membership); err != nil {
			return err
		}
	}
	err = s.DB.AsSystem(ctx).Exec("DELETE FROM password_resets WHERE email = (?)", s.selectAccount(ctx, actor).Select("email")).Error
	if err != nil {
		return err
	}
	if err := requireSession(s.selectAccount(ctx, actor).Delete(&model.Account{}), actor); err != nil {
		return err
	}
	s.DB.OnUserChange(actor.UserID)
	return nil
}

func (s Service) endMembership(ctx context.Context, actor access.Actor, membership activeMembership) error {
	if membership.Role == openapi.RoleOwner {
		return event.Service{Dependencies: s.Dependencies}.DeleteEvent(ctx, actor, membership.EventID)
	}
	return team.Service{Dependencies: s.Dependencies}.DeleteMembership(ctx, actor, membership.ID)
}
