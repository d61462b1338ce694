package apitest

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// routeCase is a valid request to one route, with the placeholders of accessScenario.
type routeCase struct {
	rule        accessRule
	query, body string
}

const (
	eventTemplate = `{"name": "Late Show", "starts_at": "2030-01-01T20:00:00Z", "ends_at": "2030-01-02T02:00:00Z", "time_zone": "UTC",
		"venue": "Hall", "capacity": 50, "ticket_price": "1", "cost": "2", "currency": "EUR"}`
	guestTemplate = `{"id": "{new_id}", "list_id": "{list_id}", "tier_id": "{tier_id}", "name": "Sam Lee"}`
	tierTemplate  = `{"name": "Press", "color": "#112233"}`
)

// routeCases has the keys of listContractRoutes.
var routeCases = map[string]routeCase{
	"getHealth":             {rule: allowEveryone},
	"checkHealth":           {rule: allowEveryone},
	"getReadiness":          {rule: allowEveryone},
	"getCover":              {rule: allowEveryone},
	"getInvitationPage":     {rule: allowEveryone},
	"getInvitationCalendar": {rule: allowEveryone},
	"answerInvitation":      {rule: allowEveryone, body: "rsvp=yes"},
	"signUp":                {rule: allowEveryone, body: `{"email": "{new_id}@example.com", "password": "{password}", "display_name": "Sam"}`},
	"signIn":                {rule: allowEveryone, body: `{"email": "{owner_email}", "password": "{password}"}`},
	"requestPasswordReset":  {rule: allowEveryone, body: `{"email": "{owner_email}"}`},
	// No session replaces the mailed code.
	"resetPassword": {
		rule: accessRule{422, 422, 422, 422, 422, 422, 422, 422, 422},
		body: `{"email": "{owner_email}", "reset_code": "00000000", "new_password": "{password}"}`,
	},

	"refreshSession":      {rule: allowSignedIn},
	"changePassword":      {rule: allowSignedIn, body: `{"current_password": "{password}", "new_password": "{password}"}`},
	"deleteAccount":       {rule: allowSignedIn, body: `{"password": "{password}"}`},
	"getProfile":          {rule: allowSignedIn},
	"updateProfile":       {rule: allowSignedIn, body: `{"display_name": "Sam"}`},
	"listEvents":          {rule: allowSignedIn},
	"createEvent":         {rule: allowSignedIn, body: eventTemplate},
	"listTeamInvitations": {rule: allowSignedIn},
	"listAlerts":          {rule: allowSignedIn},
	"markAlertsRead":      {rule: allowSignedIn, body: `{"newest_alert_id": "{new_id}"}`},

	"getEvent":     {rule: allowMembers},
	"getChanges":   {rule: allowMembers},
	"updateEvent":  {rule: allowManagers, body: eventTemplate},
	"deleteEvent":  {rule: allowOwner},
	"uploadCover":  {rule: allowManagers, body: string(encodeBlankPNG())},
	"deleteCover":  {rule: allowManagers},
	"createTier":   {rule: allowManagers, body: tierTemplate},
	"updateTier":   {rule: allowManagers, body: tierTemplate},
	"deleteTier":   {rule: allowManagers, query: "?replacement_id={artist_tier_id}"},
	"createList":   {rule: allowManagers, body: `{"name": "Crew"}`},
	"updateList":   {rule: allowManagers, body: `{"name": "Crew"}`},
	"deleteList":   {rule: allowManagers, query: "?replacement_id={hidden_list_id}"},
	"exportGuests": {rule: allowManagers, query: "?format=csv"},

	"getGuest":         {rule: allowMembers},
	"createGuest":      {rule: allowMembers, body: guestTemplate},
	"updateGuest":      {rule: allowEditors, body: `{"list_id": "{list_id}", "tier_id": "{tier_id}"}`},
	"deleteGuest":      {rule: allowEditors},
	"parseSpreadsheet": {rule: allowEditors, body: "Name\nSam Lee\n"},
	"importGuests":     {rule: allowEditors, body: `{"guests": [` + guestTemplate + `]}`},
	"mailInvitations":  {rule: allowEditors, body: `{"guest_id": "{guest_id}"}`},
	"createCheckIn":    {rule: allowStaff, body: `{"guest_id": "{guest_id}"}`},
	"undoCheckIn":      {rule: allowStaff},

	"guests.create":    buildSyncCase(allowMembers, "guests.create", guestTemplate),
	"guests.update":    buildSyncCase(allowEditors, "guests.update", `{"id": "{guest_id}", "list_id": "{list_id}", "tier_id": "{tier_id}"}`),
	"guests.delete":    buildSyncCase(allowEditors, "guests.delete", `{"id": "{guest_id}"}`),
	"check_ins.create": buildSyncCase(allowStaff, "check_ins.create", `{"id": "{new_id}", "guest_id": "{guest_id}", "checked_in_at": "2025-01-01T21:00:00Z"}`),
	"check_ins.undo":   buildSyncCase(allowStaff, "check_ins.undo", `{"id": "{check_in_id}"}`),

	"listMembers":      {rule: allowOwner},
	"inviteMember":     {rule: allowOwner, body: `{"email": "{new_id}@example.com", "role": "promoter", "list_ids": ["{list_id}"]}`},
	"updateMembership": {rule: allowOwner, body: `{"role": "promoter", "list_ids": ["{list_id}"]}`},
	"resendJoinCode":   {rule: allowOwner},
	"acceptMembership": {rule: allowInvitee, body: `{"join_code": "{join_code}"}`},
	// The owner revokes the invitation, and the invitee declines it.
	"deleteMembership": {rule: accessRule{allow, 403, 403, 403, allow, 404, 404, 401, 401}},

	"getPlan":        {rule: allowMembers},
	"requestUpgrade": {rule: allowOwner},
	"cancelUpgrade":  {rule: allowOwner},
	"redeemReceipt":  {rule: allowOwner, body: `{"receipt": "fake-receipt:{event_id}:{new_id}"}`},
}

func buildSyncCase(rule accessRule, kind, row string) routeCase {
	operation := `{"op_id": "{new_id}", "kind": "` + kind + `", "created_at": "2025-01-01T21:00:00Z", "row": ` + row + `}`
	return routeCase{rule: rule, body: `{"event_id": "{event_id}", "operations": [` + operation + `]}`}
}

func TestAccessTableCoversEveryRouteAndOperationKind(t *testing.T) {
	t.Parallel()

	assert.Equal(t, slices.Sorted(maps.Keys(listContractRoutes(t))), slices.Sorted(maps.Keys(routeCases)))
}

func TestEveryRouteAppliesItsAccessRule(t *testing.T) {
	t.Parallel()
	for callerIndex, callerKind := range callerKinds {
		t.Run(callerKind, func(t *testing.T) {
			t.Parallel()
			scenario := newAccessScenario(t, callerKind)
			for name, route := range listContractRoutes(t) {
				request := routeCases[name]
				response := scenario.sendCase(route, request)

				status := response.status
				if status < http.StatusBadRequest {
					status = allow
				}
				assert.Equal(t, request.rule[callerIndex], status, "%s: %.300s", name, response.body)
				assert.Empty(t, scenario.findResponseLeaks(callerKind, route, request, response), name)
				if status == allow && route.method != http.MethodGet {
					scenario = newAccessScenario(t, callerKind)
				}
			}
		})
	}
}

func TestRefusedRequestsChangeNothing(t *testing.T) {
	t.Parallel()
	for callerIndex, callerKind := range callerKinds {
		scenario := newAccessScenario(t, callerKind)
		initialCursor := scenario.owner.getChanges(0).Cursor

		for name, route := range listContractRoutes(t) {
			if routeCases[name].rule[callerIndex] != allow {
				scenario.sendCase(route, routeCases[name])
			}
		}

		assert.Equal(t, initialCursor, scenario.owner.getChanges(0).Cursor, callerKind)
	}
}
