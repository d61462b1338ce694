package apitest

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestEventUpdateKeepsMoneyExact(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	input := buildEventInput()
	input.Cost = "999999999999.99"

	updated := decodeBody[openapi.Event](owner.put(owner.getPath(""), input).requireStatus(http.StatusOK))

	assert.Equal(t, &input.Cost, updated.Cost)
}

func TestDeletedEventLeavesEveryMembersList(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	door := owner.addMember(openapi.RoleDoor)
	require.Len(t, door.listEvents(), 1)

	owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)

	assert.Empty(t, owner.listEvents())
	assert.Empty(t, door.listEvents())
}

func TestNewEventIsFreeAndOwnedByItsCreator(t *testing.T) {
	t.Parallel()

	details := createEvent(t).getChanges(0).EventDetails

	assert.Equal(t, openapi.PlanFree, details.Event.Plan)
	assert.Equal(t, openapi.RoleOwner, details.Membership.Role)
}

func TestRepeatedCreationGivesOneEventWithTheLatestFields(t *testing.T) {
	t.Parallel()
	user, input := signUp(t), buildEventInput()
	input.ID = new(uuid.New())
	user.createEvent(input)
	input.Name = "Late Show"

	user.createEvent(input)

	summaries := user.listEvents()
	require.Len(t, summaries, 1)
	assert.Equal(t, "Late Show", summaries[0].Event.Name)
}

func TestCreationWithAnExistingIDNeedsPermissionToEditThatEvent(t *testing.T) {
	t.Parallel()
	owner, input := createEvent(t), buildEventInput()
	input.ID = &owner.eventID

	signUp(t).post("/events", input).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	owner.addMember(openapi.RoleDoor).post("/events", input).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestEventUpdateStoresZeroValues(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	input := buildEventInput()
	input.Venue, input.TicketPrice = "", "0"

	owner.put(owner.getPath(""), input).requireStatus(http.StatusOK)

	event := owner.getChanges(0).EventDetails.Event
	assert.Empty(t, event.Venue)
	assert.Equal(t, "0", *event.TicketPrice)
}

func TestInvalidEventFieldIsNamedOnCreateAndUpdate(t *testing.T) {
	t.Parallel()
	invalidValuesByField := map[string][]any{
		"name":         {nil, " ", strings.Repeat("a", 81), "a\x00b"},
		"venue":        {strings.Repeat("a", 201)},
		"capacity":     {nil, 0, 100_001},
		"starts_at":    {nil, "1999-12-31T20:00:00Z"},
		"ends_at":      {nil, "2031-05-17T20:00:00Z", "2200-01-01T00:00:00Z"},
		"time_zone":    {nil, "Local", "Europe/Atlantis"},
		"currency":     {nil, "eur", "ZZZ"},
		"ticket_price": {nil, "-1", "12,50", "1e3"},
		"cost":         {"1000000000000"},
	}
	for field, invalidValues := range invalidValuesByField {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			owner := createEvent(t)
			input := jsonObject{
				"name": "Ember Nights", "venue": "", "capacity": 100, "currency": "EUR", "ticket_price": "0", "cost": "0",
				"starts_at": "2031-05-17T20:00:00Z", "ends_at": "2031-05-18T02:00:00Z", "time_zone": "UTC",
			}
			for _, value := range invalidValues {
				input[field] = value
				for _, response := range []apiResponse{owner.post("/events", input), owner.put(owner.getPath(""), input)} {
					detail := response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
					assert.Equal(t, []string{field}, slices.Collect(maps.Keys(detail.Fields)), "value %v", value)
				}
			}
		})
	}
}
