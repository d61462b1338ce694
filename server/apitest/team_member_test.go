package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/team"
)

func TestTeamListsMembersByRoleAndThenInvitations(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()
	promoter := owner.addMember(openapi.RolePromoter)
	manager := owner.addMember(openapi.RoleManager)

	var membershipIDs []uuid.UUID
	for _, member := range owner.listTeamMembers() {
		membershipIDs = append(membershipIDs, member.ID)
	}

	assert.Equal(t, []uuid.UUID{owner.membershipID, manager.membershipID, promoter.membershipID, invitee.membershipID}, membershipIDs)
}

func TestAnEmailHasOneMembershipPerEvent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	for _, email := range []string{owner.Profile.Email, owner.inviteUser().Profile.Email} {
		owner.sendTeamInvitation(email, openapi.AssignableRoleManager).requireError(http.StatusConflict, openapi.ErrorCodeAlreadyMember)
	}
}

func TestPromoterNeedsListsOfTheEvent(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	for _, listIDs := range [][]uuid.UUID{nil, {uuid.New()}, {owner.mainListID, owner.createEvent(buildEventInput()).mainListID}} {
		response := owner.sendTeamInvitation(generateEmail(), openapi.AssignableRolePromoter, listIDs...)

		assert.Contains(t, response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed).Fields, "list_ids")
	}
}

func TestTeamSizeIsLimited(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.writeAsSystem(func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO memberships (event_id, role, invited_email)
			SELECT ?, 'door', number || '@example.com' FROM generate_series(1, ?) AS number`, owner.eventID, team.MaxTeamSize-2).Error
	})
	owner.inviteAddress(generateEmail())

	owner.sendTeamInvitation(generateEmail(), openapi.AssignableRoleDoor).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLimitReached)
}

func TestRoleChangeTakesEffectAtOnceAndStartsANewSyncEpoch(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	member := owner.addMember(openapi.RoleManager)
	previousEpoch := member.getChanges(0).SyncEpoch

	owner.put(member.getMembershipPath(""), jsonObject{"role": "door"}).requireStatus(http.StatusOK)

	member.put(member.getPath(""), buildEventInput()).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	assert.NotEqual(t, previousEpoch, member.getChanges(0).SyncEpoch)
}

func TestSavingTheSameListsInAnotherOrderKeepsTheSyncEpoch(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	pressID := owner.addList("Press")
	saveLists := func(listIDs ...uuid.UUID) uuid.UUID {
		owner.put(promoter.getMembershipPath(""), jsonObject{"role": "promoter", "list_ids": listIDs}).requireStatus(http.StatusOK)
		return promoter.getChanges(0).SyncEpoch
	}

	assert.Equal(t, saveLists(owner.mainListID, pressID), saveLists(pressID, owner.mainListID))
}

func TestOnlyAPromoterKeepsLists(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	input := openapi.MembershipInput{Role: openapi.AssignableRoleDoor, ListIds: []uuid.UUID{owner.mainListID}}

	response := owner.put(owner.addMember(openapi.RolePromoter).getMembershipPath(""), input)

	assert.Empty(t, decodeBody[openapi.TeamMember](response.requireStatus(http.StatusOK)).ListIds)
}

func TestNobodyIsMadeASecondOwner(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.post(owner.getPath("/members"), jsonObject{"email": generateEmail(), "role": "owner"}).requireStatus(http.StatusUnprocessableEntity)
	owner.put(owner.addMember(openapi.RoleManager).getMembershipPath(""), jsonObject{"role": "owner"}).requireStatus(http.StatusUnprocessableEntity)
}

func TestOwnerCannotBeDemotedOrLeave(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.put(owner.getMembershipPath(""), jsonObject{"role": "manager"}).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	owner.delete(owner.getMembershipPath("")).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestMemberCannotChangeTheirOwnRole(t *testing.T) {
	t.Parallel()
	door := createEvent(t).addMember(openapi.RoleDoor)

	door.put(door.getMembershipPath(""), jsonObject{"role": "manager"}).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestManagerCannotRemoveAnotherMember(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)

	owner.addMember(openapi.RoleManager).delete(door.getMembershipPath("")).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestRemovedMemberLosesAccessAtOnce(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)

	owner.delete(manager.getMembershipPath("")).requireStatus(http.StatusNoContent)

	manager.get(manager.getPath("/changes")).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestMemberCanLeave(t *testing.T) {
	t.Parallel()
	promoter := createEvent(t).addMember(openapi.RolePromoter)

	promoter.delete(promoter.getMembershipPath("")).requireStatus(http.StatusNoContent)

	assert.Empty(t, promoter.listEvents())
}
