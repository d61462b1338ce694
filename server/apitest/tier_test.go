package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestNewEventHasTheFourDefaultTiers(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	assert.Equal(t, []openapi.Tier{
		{ID: owner.tierIDs["Standard"], Name: "Standard", Color: "#7C8896", Icon: "none", IsPaying: true},
		{ID: owner.tierIDs["VIP"], Name: "VIP", Color: "#2F80ED", Icon: "star"},
		{ID: owner.tierIDs["Super VIP"], Name: "Super VIP", Color: "#9B51E0", Icon: "crown", NotifyOnArrival: true},
		{ID: owner.tierIDs["Artist"], Name: "Artist", Color: "#E5408A", Icon: "microphone", NotifyOnArrival: true},
	}, owner.getChanges(0).EventDetails.Tiers)
}

func TestNewTierComesLastAndPaysByDefault(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	response := owner.post(owner.getPath("/tiers"), openapi.TierInput{Name: " Press ", Color: "#0e9aa7"})

	tier := decodeBody[openapi.Tier](response.requireStatus(http.StatusCreated))
	assert.Equal(t, openapi.Tier{ID: tier.ID, Name: "Press", Color: "#0E9AA7", Icon: "none", IsPaying: true}, tier)
	assert.Equal(t, tier, owner.getChanges(0).EventDetails.Tiers[4])
}

func TestTierUpdateReachesTheChangeFeed(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	cursor := owner.getChanges(0).Cursor
	expected := openapi.Tier{ID: owner.tierIDs["Artist"], Name: "Band", Color: "#1F9D55", Icon: "music", IsPaying: true}

	owner.put(owner.getPath("/tiers/"+expected.ID.String()), expected).requireStatus(http.StatusOK)

	assert.Equal(t, expected, owner.getChanges(cursor).EventDetails.Tiers[3])
}

func TestInvalidTierFieldsAreNamed(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	response := owner.post(owner.getPath("/tiers"), jsonObject{"name": " ", "color": "#FFF", "icon": "rocket"})

	assert.Len(t, response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed).Fields, 3)
}
