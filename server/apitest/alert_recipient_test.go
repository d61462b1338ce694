package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

var allAlertKinds = []openapi.AlertKind{
	openapi.AlertKindNewGuest, openapi.AlertKindVipArrival, openapi.AlertKindEventFull, openapi.AlertKindListFull,
}

// causeEveryAlert adds and checks in an Artist who fills the main list and the event.
// It returns when recipient, an owner or a manager, can list all four alerts.
func (c *eventClient) causeEveryAlert(recipient *eventClient) openapi.Guest {
	c.t.Helper()
	c.setMainListCapacity(1)
	c.setEventCapacity(1)
	guest := c.addGuestInTier("Artist")
	c.reportArrival(guest)
	recipient.waitForNewGuestAlerts(1)
	return guest
}

func (c *apiClient) listAlertKinds() (kinds []openapi.AlertKind) {
	c.t.Helper()
	page := c.getAlertPage("")
	for _, alert := range page.Alerts {
		kinds = append(kinds, alert.Kind)
	}
	require.Equal(c.t, len(kinds), page.UnreadCount)
	return kinds
}

func TestEachAlertGoesToItsRolesAndNeverToItsCauser(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	causer, manager := owner.addMember(openapi.RoleManager), owner.addMember(openapi.RoleManager)
	door, promoter := owner.addMember(openapi.RoleDoor), owner.addMember(openapi.RolePromoter)
	owner.inviteAddress(generateEmail())

	causer.causeEveryAlert(owner)
	manager.waitForNewGuestAlerts(1)

	assert.ElementsMatch(t, allAlertKinds, owner.listAlertKinds())
	assert.ElementsMatch(t, allAlertKinds, manager.listAlertKinds())
	assert.Equal(t, []openapi.AlertKind{openapi.AlertKindEventFull}, door.listAlertKinds())
	assert.Equal(t, []openapi.AlertKind{openapi.AlertKindListFull}, promoter.listAlertKinds())
	assert.Empty(t, causer.listAlertKinds())
	assert.Empty(t, signUp(t).listAlertKinds())
}

func TestPromoterGetsNoAlertForAnotherList(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	input := openapi.GuestListInput{Name: "Press", Capacity: new(1)}
	row := owner.buildGuestRow(0)
	row.ListID = decodeBody[openapi.GuestList](owner.post(owner.getPath("/lists"), input).requireStatus(http.StatusCreated)).ID

	owner.addMember(openapi.RoleDoor).addGuestRow(row)

	require.Len(t, owner.listAlerts(openapi.AlertKindListFull), 1)
	assert.Empty(t, promoter.listAlertKinds())
}

func TestRoleChangeHidesTheAlertsOfTheFormerRole(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	owner.causeEveryAlert(manager)

	owner.put(manager.getMembershipPath(""), jsonObject{"role": "door", "list_ids": []string{}}).requireStatus(http.StatusOK)

	assert.Equal(t, []openapi.AlertKind{openapi.AlertKindEventFull}, manager.listAlertKinds())
}

func TestRemovedMemberSeesNoAlerts(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	owner.causeEveryAlert(manager)

	owner.delete(manager.getMembershipPath("")).requireStatus(http.StatusNoContent)

	assert.Empty(t, manager.listAlertKinds())
}

func TestDeletedEventHasNoAlerts(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	manager := owner.addMember(openapi.RoleManager)
	owner.causeEveryAlert(manager)

	owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)

	assert.Empty(t, manager.listAlertKinds())
}

func TestEachToggleSilencesOnlyItsAlerts(t *testing.T) {
	t.Parallel()
	silencedKindsByToggle := map[string][]openapi.AlertKind{"push_enabled": allAlertKinds}
	for _, kind := range allAlertKinds {
		silencedKindsByToggle["notify_"+string(kind)] = []openapi.AlertKind{kind}
	}
	for toggle, expectedKinds := range silencedKindsByToggle {
		t.Run(toggle, func(t *testing.T) {
			t.Parallel()
			owner := createEvent(t)
			owner.patch("/profile", jsonObject{toggle: false}).requireStatus(http.StatusOK)
			socket := owner.connectSocket()

			owner.addMember(openapi.RoleManager).causeEveryAlert(owner)

			var silencedKinds []openapi.AlertKind
			for range allAlertKinds {
				if message := waitForMessage[openapi.AlertMessage](socket); !message.ShouldNotify {
					silencedKinds = append(silencedKinds, message.Alert.Kind)
				}
			}
			assert.ElementsMatch(t, expectedKinds, silencedKinds)
		})
	}
}
