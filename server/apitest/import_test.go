package apitest

import (
	"bytes"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ropeline/server/internal/openapi"
)

func TestParseReturnsAnEmptyArrayForABlankRow(t *testing.T) {
	t.Parallel()

	response := createEvent(t).parseSpreadsheet([]byte("Name;Tier\n\nZoë;VIP\n")).requireStatus(http.StatusOK)

	assert.JSONEq(t, `{"rows": [["Name", "Tier"], [], ["Zoë", "VIP"]]}`, string(response.body))
}

func TestParseRefusesAFileOver20MB(t *testing.T) {
	t.Parallel()

	response := createEvent(t).parseSpreadsheet(bytes.Repeat([]byte("a"), 20<<20+1))

	assert.Contains(t, response.requireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeFileTooLarge).Message, "20 MB")
}

func TestParseRefusesAJSONBody(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.post(owner.getPath("/spreadsheets/parse"), jsonObject{}).requireError(http.StatusUnsupportedMediaType, openapi.ErrorCodeUnsupportedMediaType)
}

func TestRepeatedImportCreatesOnlyTheMissingGuests(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	firstRow, secondRow := owner.buildGuestRow(1), owner.buildGuestRow(2)
	owner.importGuests(firstRow).requireStatus(http.StatusOK)

	result := decodeBody[openapi.GuestImportResult](owner.importGuests(firstRow, secondRow).requireStatus(http.StatusOK))

	assert.Equal(t, 1, result.CreatedCount)
	assert.Equal(t, 5, owner.getChanges(0).TotalHeadcount)
}

func TestRepeatedImportLeavesAnEditedGuestUnchanged(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	owner.importGuests(row).requireStatus(http.StatusOK)
	owner.patch(owner.getGuestPath(row.ID), jsonObject{"note": "Table 4"}).requireStatus(http.StatusOK)
	expected := owner.getGuest(row.ID)

	owner.importGuests(row).requireStatus(http.StatusOK)

	assert.Equal(t, expected, owner.getGuest(row.ID))
}

func TestImportOverTheFreeLimitAddsNobody(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	response := owner.importGuests(owner.buildGuestRow(10), owner.buildGuestRow(10), owner.buildGuestRow(2))

	response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeFreeLimitReached)
	assert.Empty(t, owner.getChanges(0).Guests)
}

func TestOnlyAPromoterCannotImportPastAListCapacity(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	owner.setMainListCapacity(2)
	promoter.importGuests(promoter.buildGuestRow(1)).requireStatus(http.StatusOK)

	promoter.importGuests(promoter.buildGuestRow(0)).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeListFull)
	owner.importGuests(owner.buildGuestRow(0)).requireStatus(http.StatusOK)
}

func TestPromoterCannotImportIntoAnUnassignedList(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	row.ListID = owner.addList("Press")

	owner.addMember(openapi.RolePromoter).importGuests(row).requireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestImportValidatesEveryRow(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	response := owner.importGuests(owner.buildGuestRow(0), owner.buildGuestRow(11))

	assert.Contains(t, response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed).Fields, "plus_ones")
}

func TestImportRefusesMoreThan1000RowsInOneTransaction(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	response := owner.importGuests(slices.Repeat([]openapi.GuestCreateRow{owner.buildGuestRow(0)}, 1001)...)

	assert.Equal(t, "max=1000", response.requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed).Fields["guests"])
}
