package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"ropeline/server/internal/openapi"
)

// buildGuestRow returns a Standard guest of the main list.
func (c *eventClient) buildGuestRow(plusOnes int) openapi.GuestCreateRow {
	return openapi.GuestCreateRow{ID: uuid.New(), ListID: c.mainListID, TierID: c.tierIDs["Standard"], Name: "Sam Lee", PlusOnes: &plusOnes}
}

func (c *eventClient) addGuest(plusOnes int) openapi.Guest {
	c.t.Helper()
	return c.addGuestRow(c.buildGuestRow(plusOnes))
}

func (c *eventClient) addGuestRow(row openapi.GuestCreateRow) openapi.Guest {
	c.t.Helper()
	return decodeBody[openapi.Guest](c.post(c.getPath("/guests"), row).requireStatus(http.StatusCreated))
}

func (c *eventClient) getGuestPath(guestID uuid.UUID) string {
	return c.getPath("/guests/" + guestID.String())
}

func (c *eventClient) getGuest(guestID uuid.UUID) openapi.Guest {
	c.t.Helper()
	return decodeBody[openapi.Guest](c.get(c.getGuestPath(guestID)).requireStatus(http.StatusOK))
}

func (c *eventClient) addGuestInTier(tierName string) openapi.Guest {
	c.t.Helper()
	row := c.buildGuestRow(0)
	row.TierID = c.tierIDs[tierName]
	return c.addGuestRow(row)
}
