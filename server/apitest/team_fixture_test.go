package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"ropeline/server/internal/openapi"
)

// inviteeClient is the client of a user who holds an invitation to the event.
type inviteeClient struct {
	*eventClient
	joinCode string
}

func (c *eventClient) sendTeamInvitation(email string, role openapi.AssignableRole, listIDs ...uuid.UUID) apiResponse {
	return c.post(c.getPath("/members"), openapi.MemberInvitation{Email: email, Role: role, ListIds: listIDs})
}

func (c *eventClient) inviteAddress(email string) openapi.TeamMember {
	c.t.Helper()
	return decodeBody[openapi.TeamMember](c.sendTeamInvitation(email, openapi.AssignableRoleDoor).requireStatus(http.StatusCreated))
}

// inviteUser signs up a user and invites them as door staff.
func (c *eventClient) inviteUser() inviteeClient {
	c.t.Helper()
	invitee := c.switchUser(signUpOnServer(c.t, c.server, generateEmail()))
	member := c.inviteAddress(invitee.Profile.Email)
	invitee.membershipID = member.ID
	return inviteeClient{eventClient: invitee, joinCode: *member.JoinCode}
}

func (c *eventClient) listTeamMembers() []openapi.TeamMember {
	c.t.Helper()
	return decodeBody[openapi.TeamMembers](c.get(c.getPath("/members")).requireStatus(http.StatusOK)).Members
}

func (c *apiClient) listTeamInvitations() []openapi.TeamInvitation {
	c.t.Helper()
	return decodeBody[openapi.TeamInvitations](c.get("/team-invitations").requireStatus(http.StatusOK)).Invitations
}

func (c *eventClient) getMembershipPath(suffix string) string {
	return "/memberships/" + c.membershipID.String() + suffix
}

func (c inviteeClient) sendJoinCode(joinCode string) apiResponse {
	return c.post(c.getMembershipPath("/accept"), openapi.AcceptMembershipRequest{JoinCode: joinCode})
}

func (c inviteeClient) backdateJoinCode(interval string) {
	c.t.Helper()
	c.executeAsSystem("UPDATE join_codes SET expires_at = expires_at - ?::interval WHERE membership_id = ?", interval, c.membershipID)
}
