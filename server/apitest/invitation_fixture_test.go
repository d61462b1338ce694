package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ropeline/server/dev/standin"
	"ropeline/server/internal/openapi"
)

// unsafeNames would be markup, a formula, a header or a calendar property if they were not escaped.
var unsafeNames = []struct{ name, singleLine, html string }{
	{"<b>Ann</b>", "<b>Ann</b>", "&lt;b&gt;Ann&lt;/b&gt;"},
	{"=1+1", "=1+1", "=1&#43;1"},
	{"Ann\r\nBcc: eve@example.com", "Ann Bcc: eve@example.com", "Bcc: eve@example.com"},
}

func (c *eventClient) addInvitee(contact string) openapi.Guest {
	c.t.Helper()
	row := c.buildGuestRow(0)
	row.Contact = &contact
	return c.addGuestRow(row)
}

func (c *eventClient) mailGuest(guest openapi.Guest) apiResponse {
	c.t.Helper()
	return c.post(c.getPath("/invitation-mailings"), openapi.InvitationMailing{GuestID: &guest.ID})
}

// mailMainList returns the number of queued invitations.
func (c *eventClient) mailMainList() int {
	c.t.Helper()
	response := c.post(c.getPath("/invitation-mailings"), openapi.InvitationMailing{ListID: &c.mainListID})
	return decodeBody[openapi.InvitationMailingResult](response.requireStatus(http.StatusAccepted)).QueuedCount
}

func (c *eventClient) countInvitations(status openapi.GuestInvitationStatus) (count int) {
	c.t.Helper()
	for _, guest := range c.getChanges(0).Guests {
		if guest.InvitationStatus != nil && *guest.InvitationStatus == status {
			count++
		}
	}
	return count
}

func (c *eventClient) waitForEmptyMailQueue() {
	c.t.Helper()
	waitUntil(c.t, func() bool { return c.countInvitations(openapi.GuestInvitationStatusQueued) == 0 })
}

// receiveInvitation mails the guest and returns the newest message for their address.
func (c *eventClient) receiveInvitation(guest openapi.Guest) standin.ReceivedMail {
	c.t.Helper()
	c.mailGuest(guest).requireStatus(http.StatusAccepted)
	c.waitForEmptyMailQueue()
	messages := c.server.Mailbox.ListMessages(*guest.Contact)
	require.NotEmpty(c.t, messages)
	return messages[len(messages)-1]
}

func getInvitationPath(guest openapi.Guest) string {
	return "/invitations/" + *guest.LinkToken
}

// submitAnswer posts the page's form and follows the redirect.
func (c *apiClient) submitAnswer(guest openapi.Guest, rsvp string) apiResponse {
	c.t.Helper()
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return c.sendRequest(http.MethodPost, getInvitationPath(guest), header, strings.NewReader("rsvp="+rsvp))
}

// createInvitationNamed uses name for the event, its venue and its one guest.
func createInvitationNamed(t *testing.T, name string) (*eventClient, openapi.Guest) {
	t.Helper()
	input := buildEventInput()
	input.Name, input.Venue = name, name
	owner := signUp(t).createEvent(input)
	row := owner.buildGuestRow(0)
	row.Name, row.Contact = name, new(generateEmail())
	return owner, owner.addGuestRow(row)
}
