package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestJoinCodeGrantsTheInvitedRoleAndLists(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.switchUser(signUp(t))
	response := owner.sendTeamInvitation(promoter.Profile.Email, openapi.AssignableRolePromoter, owner.mainListID)
	member := decodeBody[openapi.TeamMember](response.requireStatus(http.StatusCreated))

	response = promoter.post("/memberships/"+member.ID.String()+"/accept", jsonObject{"join_code": member.JoinCode})

	expected := openapi.Membership{ID: member.ID, EventID: owner.eventID, Role: openapi.RolePromoter, ListIds: []uuid.UUID{owner.mainListID}}
	assert.Equal(t, expected, decodeBody[openapi.Membership](response.requireStatus(http.StatusOK)))
	assert.Equal(t, expected, promoter.getChanges(0).EventDetails.Membership)
}

func TestJoinCodeWorksOnce(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()
	invitee.sendJoinCode(invitee.joinCode).requireStatus(http.StatusOK)

	invitee.sendJoinCode(invitee.joinCode).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
