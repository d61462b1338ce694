package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestReplayedOperationIsAppliedOnce(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	create := buildOperation("guests.create", owner.buildGuestRow(2))

	owner.applyOperations(create)
	owner.applyOperations(create)

	assert.Equal(t, 3, owner.getChanges(0).TotalHeadcount)
}

func TestRejectedOperationDoesNotFailItsBatch(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	rowWithNul := owner.buildGuestRow(0)
	rowWithNul.Name = "Sam\x00Lee"
	rowWithForeignList := createEvent(t).buildGuestRow(0)

	reply := owner.syncOperations(
		buildOperation("guests.create", rowWithNul),
		buildOperation("guests.create", rowWithForeignList),
		buildOperation("guests.create", owner.buildGuestRow(0)),
	)

	assert.Equal(t, http.StatusUnprocessableEntity, reply.Results[0].Status)
	assert.Equal(t, http.StatusUnprocessableEntity, reply.Results[1].Status)
	assert.Equal(t, http.StatusOK, reply.Results[2].Status)
}

func TestLatestEditWinsPerField(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	laterEdit := buildOperation("guests.update", jsonObject{"id": guest.ID, "note": "later"})
	earlierEdit := buildOperation("guests.update", jsonObject{"id": guest.ID, "note": "earlier", "contact": "sam@example.com"})
	earlierEdit.CreatedAt = laterEdit.CreatedAt.Add(-time.Minute)

	owner.applyOperations(laterEdit, earlierEdit)

	merged := owner.getGuest(guest.ID)
	assert.Equal(t, "later", merged.Note)
	assert.Equal(t, new("sam@example.com"), merged.Contact)
}
