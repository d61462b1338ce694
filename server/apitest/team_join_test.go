package apitest

import (
	"net/http"
	"strings"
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

func TestJoinCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()
	typedCode := " " + strings.ToLower(invitee.joinCode[:4]) + " - " + invitee.joinCode[4:] + "\n"

	invitee.sendJoinCode(typedCode).requireStatus(http.StatusOK)
}

func TestWrongJoinCodeGrantsNoAccess(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()

	invitee.sendJoinCode(wrongCode).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidJoinCode)

	invitee.get(invitee.getPath("/changes")).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestOnlyTheInvitedAddressCanUseAJoinCode(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()

	for _, user := range []*apiClient{signUp(t), owner.addMember(openapi.RolePromoter).apiClient, owner.apiClient} {
		response := user.post(invitee.getMembershipPath("/accept"), jsonObject{"join_code": invitee.joinCode})

		response.requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestJoinCodeExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()

	invitee.backdateJoinCode("7 days 1 second")

	invitee.sendJoinCode(invitee.joinCode).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJoinCodeExpired)
	assert.Empty(t, invitee.listTeamInvitations())
}

func TestJoinCodeWorksOnItsSeventhDay(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()

	invitee.backdateJoinCode("6 days 23 hours")

	invitee.sendJoinCode(invitee.joinCode).requireStatus(http.StatusOK)
}

func TestJoinAttemptsAreLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()

	for range 10 {
		invitee.sendJoinCode(wrongCode).requireStatus(http.StatusUnprocessableEntity)
	}

	invitee.sendJoinCode(invitee.joinCode).requireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestResendReplacesAnExpiredJoinCode(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()
	invitee.backdateJoinCode("8 days")

	member := decodeBody[openapi.TeamMember](owner.post(invitee.getMembershipPath("/resend"), nil).requireStatus(http.StatusOK))

	invitee.sendJoinCode(invitee.joinCode).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidJoinCode)
	invitee.sendJoinCode(*member.JoinCode).requireStatus(http.StatusOK)
}

func TestResendRefusesAnActiveMember(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)

	owner.post(door.getMembershipPath("/resend"), nil).requireError(http.StatusConflict, openapi.ErrorCodeAlreadyMember)
}

func TestRevokedJoinCodeGrantsNoAccess(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()

	owner.delete(invitee.getMembershipPath("")).requireStatus(http.StatusNoContent)

	invitee.sendJoinCode(invitee.joinCode).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestInviteeCanDecline(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()

	invitee.delete(invitee.getMembershipPath("")).requireStatus(http.StatusNoContent)

	assert.Len(t, owner.listTeamMembers(), 1)
}

func TestInviteeWhoSignsUpLaterSeesTheInvitationWithoutItsCode(t *testing.T) {
	t.Parallel()
	email := generateEmail()
	member := createEvent(t).inviteAddress(" " + strings.ToUpper(email))

	invitations := signUpOnServer(t, sharedServer, email).listTeamInvitations()

	assert.Equal(t, []openapi.TeamInvitation{{
		MembershipID: member.ID, EventName: "Ember Nights", OwnerName: "Test User", Role: openapi.RoleDoor, ExpiresAt: *member.JoinCodeExpiresAt,
	}}, invitations)
}

func TestDeletedEventHasNoTeamInvitations(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()

	owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)

	assert.Empty(t, invitee.listTeamInvitations())
}
