package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

var exportFormats = []string{"csv", "xlsx"}

func TestExportedGuestFieldsReadBackUnchanged(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(2)
	row.Name, row.Contact, row.Note, row.Rsvp = "=1+1", new("+44 7700 900123"), new("<b>Zoë</b>, \"李明\"\nTable 4"), new(openapi.RsvpMaybe)
	owner.addGuestRow(row)

	expected := []string{"=1+1", "+44 7700 900123", "2", "Standard", "Main list", "maybe", *row.Note, "0"}
	for _, format := range exportFormats {
		assert.Equal(t, expected, owner.getExportedRows(format)[1][:8], format)
	}
}

func TestExportGivesArrivalsInTheEventTimeZone(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(3)
	owner.applyOperations(buildOperation("check_ins.create", openapi.CheckInCreateRow{
		ID: guest.ID, GuestID: guest.ID, AdmittedCount: new(2), CheckedInAt: time.Date(2024, time.July, 5, 22, 4, 59, 900_000_000, time.UTC),
	}))

	for _, format := range exportFormats {
		rows := owner.getExportedRows(format)
		assert.Equal(t, []string{"People arrived", "Checked in at (Europe/Berlin)", "Checked in by"}, rows[0][7:10], format)
		assert.Equal(t, []string{"2", "2024-07-06 00:04:59", "Test User"}, rows[1][7:10], format)
	}
}

func TestExportIncludesADeletedGuestOnlyWithAStandingCheckIn(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	absentGuest, arrivedGuest := owner.addGuest(0), owner.addGuest(1)
	owner.applyOperations(
		buildDeleteOperation(absentGuest.ID),
		buildDeleteOperation(arrivedGuest.ID),
		buildCheckInOperation(arrivedGuest.ID, time.Now()),
	)

	rows := owner.getExportedRows("csv")

	require.Len(t, rows, 2)
	assert.Equal(t, "2", rows[1][7], rows[0][7])
	assert.NotEmpty(t, rows[1][10], rows[0][10])
}

func TestExportedCSVHasAByteOrderMarkAndNoFormula(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(0)
	row.Name = "=1+1"
	owner.addGuestRow(row)

	file := owner.get(owner.getPath("/export?format=csv")).requireStatus(http.StatusOK)

	assert.Regexp(t, "^\uFEFF\"Name\",.*\r\n\"'=1\\+1\",", string(file.body))
}

func TestExportRefusesAnUnknownFormat(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.get(owner.getPath("/export?format=pdf")).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
}
