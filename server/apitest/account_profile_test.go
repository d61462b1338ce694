package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestProfileUpdateChangesOnlyTheFieldsThatArePresent(t *testing.T) {
	t.Parallel()
	user := signUp(t)

	user.patch("/profile", jsonObject{"notify_vip_arrival": false}).requireStatus(http.StatusOK)
	user.patch("/profile", jsonObject{"push_enabled": false}).requireStatus(http.StatusOK)

	expected := user.Profile
	expected.NotifyVipArrival, expected.PushEnabled = false, false
	assert.Equal(t, expected, user.getProfile())
}

func TestEmptyProfileUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	user := signUp(t)

	profile := decodeBody[openapi.Profile](user.patch("/profile", jsonObject{}).requireStatus(http.StatusOK))

	assert.Equal(t, user.Profile, profile)
}

func TestProfileUpdateRefusesABlankDisplayName(t *testing.T) {
	t.Parallel()

	signUp(t).patch("/profile", jsonObject{"display_name": " "}).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
}

func TestProfileUpdateIsAnnouncedToTheUsersOtherDevices(t *testing.T) {
	t.Parallel()
	user := signUp(t)
	socket := user.connectSocket()

	user.patch("/profile", jsonObject{"push_enabled": false}).requireStatus(http.StatusOK)

	waitForMessage[openapi.MembershipsChangedMessage](socket)
}

func TestDisplayNameReachesTheOtherMembers(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	cursor := owner.getChanges(0).Cursor
	socket := owner.connectSocket()

	door.patch("/profile", jsonObject{"display_name": " Theo Brandt "}).requireStatus(http.StatusOK)

	assert.Equal(t, owner.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
	assert.Contains(t, owner.getChanges(cursor).EventDetails.Members, openapi.MemberName{ID: door.Profile.ID, DisplayName: "Theo Brandt"})
}
