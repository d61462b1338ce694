package apitest

import (
	"bytes"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

// requirePage returns the body of an HTML response.
func (r apiResponse) requirePage(expectedStatus int) string {
	r.t.Helper()
	require.Equal(r.t, "text/html; charset=utf-8", r.requireStatus(expectedStatus).header.Get("Content-Type"))
	return string(r.body)
}

func getCalendarEvent(t *testing.T, guest openapi.Guest) *ics.VEvent {
	t.Helper()
	response := newAnonymousClient(t).get(getInvitationPath(guest) + "/calendar.ics").requireStatus(http.StatusOK)
	calendar, err := ics.ParseCalendar(bytes.NewReader(response.body))
	require.NoError(t, err)
	require.Len(t, calendar.Events(), 1)
	return calendar.Events()[0]
}

func TestGuestPageShowsThePassAndNeitherNoteNorContact(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	row := owner.buildGuestRow(2)
	row.Note, row.Contact = new("Owes us money"), new(generateEmail())
	guest := owner.addGuestRow(row)

	page := newAnonymousClient(t).get(getInvitationPath(guest)).requirePage(http.StatusOK)

	for _, expected := range []string{"Sam Lee", "Ember Nights", "The Foundry", "Admits 3", guest.QrCode} {
		assert.Contains(t, page, expected)
	}
	assert.NotContains(t, page, *row.Note)
	assert.NotContains(t, page, *row.Contact)
}

func TestGuestPageIsNotCachedIndexedOrSentAsAReferrer(t *testing.T) {
	t.Parallel()

	header := newAnonymousClient(t).get(getInvitationPath(createEvent(t).addGuest(0))).header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
}

func TestGuestPageLoadsEveryResourceFromThisServer(t *testing.T) {
	t.Parallel()
	client := newAnonymousClient(t)
	page := client.get(getInvitationPath(createEvent(t).addGuest(0))).requirePage(http.StatusOK)

	references := regexp.MustCompile(`(?:src="|href="|url\()([^")]+)`).FindAllStringSubmatch(page, -1)

	require.NotEmpty(t, references)
	for _, reference := range references {
		if !strings.HasPrefix(reference[1], "data:") {
			require.Regexp(t, `^/\w`, reference[1])
			client.get(reference[1]).requireStatus(http.StatusOK)
		}
	}
}

func TestOpeningTheGuestPageChangesNothing(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	cursor := owner.getChanges(0).Cursor

	newAnonymousClient(t).get(getInvitationPath(guest) + "?rsvp=yes").requirePage(http.StatusOK)

	assert.Equal(t, cursor, owner.getChanges(0).Cursor)
}

func TestAnswerIsShownOnThePageAndAnnouncedToPhones(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	cursor := owner.getChanges(0).Cursor
	socket := owner.connectSocket()

	page := newAnonymousClient(t).submitAnswer(guest, "maybe").requirePage(http.StatusOK)

	assert.Contains(t, page, `value="maybe" aria-pressed="true"`)
	waitForMessage[openapi.EventChangedMessage](socket)
	assert.Equal(t, openapi.RsvpMaybe, owner.getChanges(cursor).Guests[0].Rsvp)
}

func TestUnknownAnswerIsRefused(t *testing.T) {
	t.Parallel()

	page := newAnonymousClient(t).submitAnswer(createEvent(t).addGuest(0), "pending").requirePage(http.StatusUnprocessableEntity)

	assert.Contains(t, page, "Something went wrong")
}

func TestTwentyFirstAnswerInARowIsRefused(t *testing.T) {
	t.Parallel()
	guest := createEvent(t).addGuest(0)
	client := newAnonymousClient(t)
	for range 20 {
		client.submitAnswer(guest, "yes").requirePage(http.StatusOK)
	}

	assert.Contains(t, client.submitAnswer(guest, "no").requirePage(http.StatusTooManyRequests), "Your answer wasn’t saved")
}

func TestWrongLinkGetsAPage(t *testing.T) {
	t.Parallel()
	guest := createEvent(t).addGuest(0)

	for _, suffix := range []string{"", "%00%FF", guest.QrCode, (*guest.LinkToken)[1:], *guest.LinkToken + "/other"} {
		page := newAnonymousClient(t).get("/invitations/" + suffix).requirePage(http.StatusNotFound)
		assert.Contains(t, page, "We can’t find this invitation")
	}
}

func TestDeletedGuestsLinkRevealsAndChangesNothing(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	owner.delete(owner.getGuestPath(guest.ID)).requireStatus(http.StatusNoContent)
	cursor := owner.getChanges(0).Cursor

	page := newAnonymousClient(t).submitAnswer(guest, "yes").requirePage(http.StatusGone)

	assert.Contains(t, page, "This invitation is no longer valid")
	assert.NotContains(t, page, "The Foundry")
	assert.Equal(t, cursor, owner.getChanges(0).Cursor)
	newAnonymousClient(t).get(getInvitationPath(guest) + "/calendar.ics").requirePage(http.StatusNotFound)
}

func TestDeletedEventsLinkRevealsNothing(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addGuest(0)
	owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)

	page := newAnonymousClient(t).get(getInvitationPath(guest)).requirePage(http.StatusGone)

	assert.Contains(t, page, "This event is no longer on")
	assert.NotContains(t, page, "Ember Nights")
}

func TestPastEventTakesNoAnswer(t *testing.T) {
	t.Parallel()
	input := buildEventInput()
	input.EndsAt = input.StartsAt.Add(time.Minute)
	owner := signUp(t).createEvent(input)
	guest := owner.addGuest(0)

	page := newAnonymousClient(t).submitAnswer(guest, "yes").requirePage(http.StatusOK)

	assert.Contains(t, page, "This event has ended")
	assert.Equal(t, openapi.RsvpPending, owner.getGuest(guest.ID).Rsvp)
}

func TestCalendarFileHasTheEventsTimes(t *testing.T) {
	t.Parallel()
	input := buildEventInput()
	input.StartsAt = time.Date(2099, time.January, 8, 20, 0, 0, 0, time.UTC)
	input.EndsAt = input.StartsAt.Add(6 * time.Hour)

	event := getCalendarEvent(t, signUp(t).createEvent(input).addGuest(0))

	assert.Equal(t, "20990108T200000Z", event.GetProperty(ics.ComponentPropertyDtStart).Value)
	assert.Equal(t, "20990109T020000Z", event.GetProperty(ics.ComponentPropertyDtEnd).Value)
}

func TestNamesStayTextInThePageAndTheCalendarFile(t *testing.T) {
	t.Parallel()
	for _, unsafe := range unsafeNames {
		_, guest := createInvitationNamed(t, unsafe.name)

		page := newAnonymousClient(t).get(getInvitationPath(guest)).requirePage(http.StatusOK)
		event := getCalendarEvent(t, guest)

		assert.Contains(t, page, unsafe.html)
		assert.NotContains(t, page, "<b>")
		assert.Equal(t, unsafe.singleLine, event.GetProperty(ics.ComponentPropertySummary).Value)
		assert.Equal(t, unsafe.singleLine, event.GetProperty(ics.ComponentPropertyLocation).Value)
		assert.Contains(t, event.GetProperty(ics.ComponentPropertyDescription).Value, unsafe.singleLine)
	}
}
