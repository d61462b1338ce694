package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"ropeline/server/internal/openapi"
)

// groupKind describes tiers or guest lists, which share their naming and deletion rules.
type groupKind struct {
	resource   string
	table      string
	guestField string
	// addableCount is the limit minus the groups of a new event.
	addableCount int
}

var (
	tierKind = groupKind{resource: "tiers", table: "tiers", guestField: "tier_id", addableCount: 16}
	listKind = groupKind{resource: "lists", table: "guest_lists", guestField: "list_id", addableCount: 99}
)

type groupClient struct {
	*eventClient
	groupKind
}

// runForTiersAndLists runs test twice, each time as the owner of a new event.
func runForTiersAndLists(t *testing.T, test func(t *testing.T, owner groupClient)) {
	for _, kind := range []groupKind{tierKind, listKind} {
		t.Run(kind.resource, func(t *testing.T) {
			t.Parallel()
			test(t, groupClient{createEvent(t), kind})
		})
	}
}

// buildGroupInput is valid for both kinds: the list routes ignore color.
func buildGroupInput(name string) jsonObject {
	return jsonObject{"name": name, "color": "#1F9D55"}
}

func (c groupClient) sendNewGroup(name string) apiResponse {
	return c.post(c.getPath("/"+c.resource), buildGroupInput(name))
}

func (c groupClient) addGroup(name string) uuid.UUID {
	c.t.Helper()
	return decodeBody[struct{ ID uuid.UUID }](c.sendNewGroup(name).requireStatus(http.StatusCreated)).ID
}

func (c groupClient) getGroupPath(groupID uuid.UUID) string {
	return c.getPath("/" + c.resource + "/" + groupID.String())
}

func (c groupClient) sendGroupDeletion(groupID, replacementID uuid.UUID) apiResponse {
	return c.delete(c.getGroupPath(groupID) + "?replacement_id=" + replacementID.String())
}

func (c groupClient) deleteGroup(groupID, replacementID uuid.UUID) {
	c.t.Helper()
	c.sendGroupDeletion(groupID, replacementID).requireStatus(http.StatusNoContent)
}

func (c groupClient) buildGroupGuestRow(groupID uuid.UUID) openapi.GuestCreateRow {
	row := c.buildGuestRow(0)
	if c.groupKind == tierKind {
		row.TierID = groupID
	} else {
		row.ListID = groupID
	}
	return row
}

// addGroupGuests adds guests without plus-ones, and returns their ids.
func (c groupClient) addGroupGuests(groupID uuid.UUID, guestCount int) (guestIDs []uuid.UUID) {
	c.t.Helper()
	rows := make([]openapi.GuestCreateRow, guestCount)
	for index := range rows {
		rows[index] = c.buildGroupGuestRow(groupID)
		guestIDs = append(guestIDs, rows[index].ID)
	}
	for batch := range slices.Chunk(rows, 1000) {
		c.importGuests(batch...).requireStatus(http.StatusOK)
	}
	return guestIDs
}

func (c groupClient) getGuestGroupID(guestID uuid.UUID) uuid.UUID {
	c.t.Helper()
	guest := c.getGuest(guestID)
	if c.groupKind == tierKind {
		return guest.TierID
	}
	return guest.ListID
}

func (c *eventClient) addList(name string) uuid.UUID {
	c.t.Helper()
	return groupClient{c, listKind}.addGroup(name)
}
