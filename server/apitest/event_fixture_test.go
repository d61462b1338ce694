package apitest

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ropeline/server/dev/devserver"
	"ropeline/server/internal/model"
	"ropeline/server/internal/openapi"
)

// eventClient is one user's client for one event.
type eventClient struct {
	*apiClient
	eventID      uuid.UUID
	membershipID uuid.UUID
	mainListID   uuid.UUID
	tierIDs      map[string]uuid.UUID
}

// changesPage decodes a tombstone as a Guest with only ID and DeletedAt.
type changesPage struct {
	openapi.Changes
	Guests []openapi.Guest `json:"guests"`
}

func buildEventInput() openapi.EventInput {
	startsAt := time.Now().Add(-time.Hour).Truncate(time.Second)
	return openapi.EventInput{
		Name: "Ember Nights", StartsAt: startsAt, EndsAt: startsAt.Add(6 * time.Hour), TimeZone: "Europe/Berlin",
		Venue: "The Foundry", Capacity: 100, TicketPrice: "10", Cost: "50", Currency: "EUR",
	}
}

// createEvent returns the owner's client for a new user's new event.
func createEvent(t *testing.T) *eventClient {
	t.Helper()
	return createEventOnServer(t, sharedServer)
}

func createEventOnServer(t *testing.T, server *devserver.Server) *eventClient {
	t.Helper()
	return signUpOnServer(t, server, generateEmail()).createEvent(buildEventInput())
}

func createEventWithCapacity(t *testing.T, capacity int) *eventClient {
	t.Helper()
	input := buildEventInput()
	input.Capacity = capacity
	return signUp(t).createEvent(input)
}

func (c *apiClient) createEvent(input openapi.EventInput) *eventClient {
	c.t.Helper()
	event := decodeBody[openapi.Event](c.post("/events", input).requireStatus(http.StatusCreated))
	owner := &eventClient{apiClient: c, eventID: event.ID, tierIDs: map[string]uuid.UUID{}}
	details := owner.getChanges(0).EventDetails
	owner.membershipID, owner.mainListID = details.Membership.ID, details.Lists[0].ID
	for _, tier := range details.Tiers {
		owner.tierIDs[tier.Name] = tier.ID
	}
	return owner
}

func (c *eventClient) getPath(suffix string) string {
	return "/events/" + c.eventID.String() + suffix
}

func (c *eventClient) getChanges(since int64) changesPage {
	c.t.Helper()
	return decodeBody[changesPage](c.get(c.getPath(fmt.Sprintf("/changes?since=%d", since))).requireStatus(http.StatusOK))
}

// switchUser returns user's client for the same event, whether or not user is a member.
func (c *eventClient) switchUser(user *apiClient) *eventClient {
	return &eventClient{apiClient: user, eventID: c.eventID, mainListID: c.mainListID, tierIDs: c.tierIDs}
}

// addMember inserts an active membership for a new user. A promoter gets the main list.
func (c *eventClient) addMember(role openapi.Role) *eventClient {
	c.t.Helper()
	member := c.switchUser(signUpOnServer(c.t, c.server, generateEmail()))
	member.membershipID = uuid.New()
	row := jsonObject{
		"id": member.membershipID, "event_id": c.eventID, "user_id": member.Profile.ID, "role": role,
		"invited_email": member.Profile.Email, "status": "active",
	}
	if role == openapi.RolePromoter {
		row["list_ids"] = gorm.Expr("ARRAY[?::uuid]", c.mainListID)
	}
	c.writeAsSystem(func(tx *gorm.DB) error { return tx.Table("memberships").Create(row).Error })
	return member
}

func (c *eventClient) setFullPlan() {
	c.t.Helper()
	c.writeAsSystem(func(tx *gorm.DB) error {
		return tx.Model(&model.Event{ID: c.eventID}).Update("plan", openapi.PlanFull).Error
	})
}

func (c *eventClient) getChangesPage(since int64, limit int) changesPage {
	c.t.Helper()
	path := c.getPath(fmt.Sprintf("/changes?since=%d&limit=%d", since, limit))
	return decodeBody[changesPage](c.get(path).requireStatus(http.StatusOK))
}

func (c *apiClient) listEvents() []openapi.EventSummary {
	c.t.Helper()
	return decodeBody[openapi.EventSummaries](c.get("/events").requireStatus(http.StatusOK)).Events
}

func (c *eventClient) sendMainListCapacity(capacity *int) apiResponse {
	return c.put(c.getPath("/lists/"+c.mainListID.String()), openapi.GuestListInput{Name: "Main list", Capacity: capacity})
}

func (c *eventClient) setMainListCapacity(capacity int) {
	c.t.Helper()
	c.sendMainListCapacity(&capacity).requireStatus(http.StatusOK)
}

func (c *eventClient) setEventCapacity(capacity int) {
	c.t.Helper()
	input := buildEventInput()
	input.Capacity = capacity
	c.put(c.getPath(""), input).requireStatus(http.StatusOK)
}
