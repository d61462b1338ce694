package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestNewGuestGetsA21CharacterCode(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^[0-9A-Za-z]{21}$`, createEvent(t).addGuest(0).QrCode)
}

func TestGuestUpdateStoresZeroPlusOnes(t *testing.T) {
	t.Parallel()
	promoter := createEvent(t).addMember(openapi.RolePromoter)
	guest := promoter.addGuest(3)

	promoter.patch(promoter.getGuestPath(guest.ID), jsonObject{"plus_ones": 0}).requireStatus(http.StatusOK)

	assert.Equal(t, 1, promoter.getChanges(0).TotalHeadcount)
}

func TestGuestUpdateClearsTextAndKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(2)
	row.Contact, row.Note = new("sam@example.com"), new("Table 4")
	owner.addGuestRow(row)

	owner.patch(owner.getGuestPath(row.ID), jsonObject{"contact": "", "note": ""}).requireStatus(http.StatusOK)

	guest := owner.getGuest(row.ID)
	assert.Nil(t, guest.Contact)
	assert.Empty(t, guest.Note)
	assert.Equal(t, 2, guest.PlusOnes)
}

func TestGuestNameLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guestPath := owner.getGuestPath(owner.addGuest(0).ID)

	owner.patch(guestPath, jsonObject{"name": strings.Repeat("李", 80)}).requireStatus(http.StatusOK)
	owner.patch(guestPath, jsonObject{"name": strings.Repeat("李", 81)}).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
}

func TestCreatingAGuestIDTwiceIsAConflict(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	owner.addGuestRow(row)

	owner.post(owner.getPath("/guests"), row).requireError(http.StatusConflict, openapi.ErrorCodeConflict)
}

func TestDeletedGuestCanBeNeitherReadNorUpdated(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guestPath := owner.getGuestPath(owner.addGuest(0).ID)

	owner.delete(guestPath).requireStatus(http.StatusNoContent)

	owner.get(guestPath).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	owner.patch(guestPath, jsonObject{"note": "Table 4"}).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestPromoterCannotChangeWhatACheckedInGuestCountsFor(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	guest := promoter.addGuest(0)
	guestPath := owner.getGuestPath(guest.ID)
	owner.applyOperations(buildCheckInOperation(guest.ID, time.Now()))

	promoter.patch(guestPath, jsonObject{"plus_ones": 1}).requireError(http.StatusForbidden, openapi.ErrorCodeGuestCheckedIn)
	promoter.patch(guestPath, jsonObject{"tier_id": owner.tierIDs["VIP"]}).requireError(http.StatusForbidden, openapi.ErrorCodeGuestCheckedIn)
	promoter.delete(guestPath).requireError(http.StatusForbidden, openapi.ErrorCodeGuestCheckedIn)
	promoter.patch(guestPath, jsonObject{"note": "Table 4"}).requireStatus(http.StatusOK)
}
