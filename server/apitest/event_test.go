package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func (c *apiClient) listEvents() []openapi.EventSummary {
	c.t.Helper()
	return decodeBody[openapi.EventSummaries](c.get("/events").requireStatus(http.StatusOK)).Events
}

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
