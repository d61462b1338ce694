package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) ListMembers(ctx context.Context, request openapi.ListMembersRequestObject) (openapi.ListMembersResponseObject, error) {
	members, err := h.team.ListMembers(ctx, getActor(ctx), request.EventID)
	return openapi.ListMembers200JSONResponse{Members: members}, err
}

func (h *handlers) InviteMember(ctx context.Context, request openapi.InviteMemberRequestObject) (openapi.InviteMemberResponseObject, error) {
	member, err := h.team.InviteMember(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.InviteMember201JSONResponse(member), err
}

func (h *handlers) UpdateMembership(ctx context.Context, request openapi.UpdateMembershipRequestObject) (openapi.UpdateMembershipResponseObject, error) {
	member, err := h.team.UpdateMembership(ctx, getActor(ctx), request.MembershipID, *request.Body)
	return openapi.UpdateMembership200JSONResponse(member), err
}

func (h *handlers) DeleteMembership(ctx context.Context, request openapi.DeleteMembershipRequestObject) (openapi.DeleteMembershipResponseObject, error) {
	return openapi.DeleteMembership204Response{}, h.team.DeleteMembership(ctx, getActor(ctx), request.MembershipID)
}

func (h *handlers) ResendJoinCode(ctx context.Context, request openapi.ResendJoinCodeRequestObject) (openapi.ResendJoinCodeResponseObject, error) {
	member, err := h.team.ResendJoinCode(ctx, getActor(ctx), request.MembershipID)
	return openapi.ResendJoinCode200JSONResponse(member), err
}

func (h *handlers) ListTeamInvitations(ctx context.Context, _ openapi.ListTeamInvitationsRequestObject) (openapi.ListTeamInvitationsResponseObject, error) {
	invitations, err := h.team.ListInvitations(ctx, getActor(ctx))
	return openapi.ListTeamInvitations200JSONResponse{Invitations: invitations}, err
}

func (h *handlers) AcceptMembership(ctx context.Context, request openapi.AcceptMembershipRequestObject) (openapi.AcceptMembershipResponseObject, error) {
	membership, err := h.team.AcceptInvitation(ctx, getActor(ctx), request.MembershipID, request.Body.JoinCode)
	return openapi.AcceptMembership200JSONResponse(membership), err
}
