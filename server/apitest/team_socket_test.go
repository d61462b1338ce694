package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestTeamInvitationIsAnnouncedToTheInvitee(t *testing.T) {
	t.Parallel()
	invitee := signUp(t)
	socket := invitee.connectSocket()

	createEvent(t).inviteAddress(invitee.Profile.Email)

	waitForMessage[openapi.MembershipsChangedMessage](socket)
}

func TestOpenSocketFollowsAnEventAfterJoining(t *testing.T) {
	t.Parallel()
	owner, invitee := createEvent(t), signUp(t)
	socket := invitee.connectSocket()
	member := owner.inviteAddress(invitee.Profile.Email)
	waitForMessage[openapi.MembershipsChangedMessage](socket)
	invitee.post("/memberships/"+member.ID.String()+"/accept", jsonObject{"join_code": member.JoinCode}).requireStatus(http.StatusOK)
	waitForMessage[openapi.MembershipsChangedMessage](socket)

	owner.addGuest(0)

	assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}

func TestRemovedMembersSocketReceivesNoMoreChangesOfTheEvent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	socket := door.connectSocket()
	ownEvent := door.createEvent(buildEventInput())
	waitForMessage[openapi.MembershipsChangedMessage](socket)
	owner.delete(door.getMembershipPath("")).requireStatus(http.StatusNoContent)
	waitForMessage[openapi.MembershipsChangedMessage](socket)

	owner.addGuest(0)
	ownEvent.addGuest(0)

	// Notices arrive in commit order, so one for the first change would precede this one.
	assert.Equal(t, ownEvent.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}
