package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

func TestInvitationMailHasTheCodeAndLinkInBothBodies(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addInvitee(generateEmail())

	message := owner.receiveInvitation(guest)

	assert.Equal(t, "Sam Lee, you’re invited to Ember Nights", message.GetHeader("Subject"))
	for _, expected := range []string{guest.QrCode, sharedServer.URL + getInvitationPath(guest), "The Foundry", "Admits 1"} {
		assert.Contains(t, message.Text, expected)
		assert.Contains(t, message.HTML, expected)
	}
}

func TestInvitationMailHasTheQRImageAsAMIMEPart(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	message := owner.receiveInvitation(owner.addInvitee(generateEmail()))

	contentTypesByID := map[string]string{}
	for _, part := range message.Inlines {
		contentTypesByID[part.ContentID] = part.ContentType
	}
	assert.Contains(t, message.HTML, `src="cid:qr.png"`)
	assert.Equal(t, "image/png", contentTypesByID["qr.png"])
}

func TestNamesStayTextInTheMailAndItsHeaders(t *testing.T) {
	t.Parallel()
	for _, unsafe := range unsafeNames {
		owner, guest := createInvitationNamed(t, unsafe.name)

		message := owner.receiveInvitation(guest)

		assert.Equal(t, unsafe.singleLine+", you’re invited to "+unsafe.singleLine, message.GetHeader("Subject"))
		assert.Empty(t, message.GetHeader("Bcc"))
		assert.Contains(t, message.Text, "Where: "+unsafe.singleLine)
		assert.Contains(t, message.HTML, unsafe.html)
		assert.NotContains(t, message.HTML, "<b>")
	}
}

func TestListMailingSkipsGuestsWithoutAnAddressOrWithAnInvitation(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitedGuest, newGuest := owner.addInvitee(generateEmail()), owner.addInvitee(generateEmail())
	owner.receiveInvitation(invitedGuest)
	owner.addInvitee("+44 7700 900123")
	owner.addGuest(0)
	owner.delete(owner.getGuestPath(owner.addInvitee(generateEmail()).ID)).requireStatus(http.StatusNoContent)

	assert.Equal(t, 1, owner.mailMainList())

	owner.waitForEmptyMailQueue()
	assert.Len(t, sharedServer.Mailbox.ListMessages(*invitedGuest.Contact), 1)
	assert.Len(t, sharedServer.Mailbox.ListMessages(*newGuest.Contact), 1)
}

func TestMailingAGuestWithoutAnEmailAddressIsRefused(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	for _, contact := range []string{"", "+44 7700 900123"} {
		owner.mailGuest(owner.addInvitee(contact)).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeNoEmailAddress)
	}
}

func TestMailingNeedsAGuestOrAList(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	owner.post(owner.getPath("/invitation-mailings"), jsonObject{}).requireError(http.StatusUnprocessableEntity, openapi.ErrorCodeValidationFailed)
}

func TestRejectedAddressDoesNotAffectTheRestOfAMailing(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	rejectedGuest := owner.addInvitee(generateEmail() + ".invalid")
	for range 5 {
		owner.addInvitee(generateEmail())
	}

	owner.mailMainList()

	owner.waitForEmptyMailQueue()
	assert.Equal(t, openapi.GuestInvitationStatusRejected, *owner.getGuest(rejectedGuest.ID).InvitationStatus)
	assert.Equal(t, 5, owner.countInvitations(openapi.GuestInvitationStatusSent))
}

func TestListMailingIncludesARejectedGuestOnlyAfterACorrection(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addInvitee(generateEmail() + ".invalid")
	owner.mailMainList()
	owner.waitForEmptyMailQueue()
	require.Zero(t, owner.mailMainList())

	owner.patch(owner.getGuestPath(guest.ID), jsonObject{"contact": generateEmail()}).requireStatus(http.StatusOK)

	assert.Equal(t, 1, owner.mailMainList())
}

func TestGuestIsMailedAtMostThreeTimesAnHour(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	guest := owner.addInvitee(generateEmail())
	for range 3 {
		owner.receiveInvitation(guest)
	}

	owner.mailGuest(guest).requireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)

	assert.Len(t, sharedServer.Mailbox.ListMessages(*guest.Contact), 3)
}

func TestSharedAddressGetsThirtyInvitationsADayInAnyLetterCase(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()
	address := generateEmail()
	for range 16 {
		owner.addInvitee(address)
		owner.addInvitee(strings.ToUpper(address))
	}

	owner.mailMainList()

	owner.waitForEmptyMailQueue()
	assert.Len(t, sharedServer.Mailbox.ListMessages(address), 30)
	assert.Equal(t, 2, owner.countInvitations(openapi.GuestInvitationStatusRateLimited))
}

func TestPromoterMailsOnlyTheirOwnLists(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	promoter := owner.addMember(openapi.RolePromoter)
	owner.addInvitee(generateEmail())
	row := owner.buildGuestRow(0)
	row.Contact = new(generateEmail())
	row.ListID = owner.addList("Press")

	promoter.mailGuest(owner.addGuestRow(row)).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Equal(t, 1, promoter.mailMainList())
	promoter.post(owner.getPath("/invitation-mailings"), jsonObject{"list_id": row.ListID}).requireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestListMailingReportsAMalformedAddressAsRejected(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.addInvitee("sam..lee@example.com")

	owner.mailMainList()

	owner.waitForEmptyMailQueue()
	assert.Equal(t, 1, owner.countInvitations(openapi.GuestInvitationStatusRejected))
}
