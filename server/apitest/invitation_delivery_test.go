package apitest

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/invitation"
	"ropeline/server/internal/openapi"
)

// queueDuringSMTPOutage returns after the guest's first attempt has failed. SMTP is still down.
func queueDuringSMTPOutage(t *testing.T) (*eventClient, openapi.Guest) {
	t.Helper()
	owner := createEventDuringSMTPOutage(t)
	guest := owner.addInvitee(generateEmail())
	owner.mailGuest(guest).requireStatus(http.StatusAccepted)
	require.Error(t, owner.runMailJob())
	return owner, guest
}

// runMailRetries skips the retry delay and runs the mail job.
func (c *eventClient) runMailRetries() error {
	c.t.Helper()
	c.executeAsSystem("UPDATE invitation_deliveries SET due_at = now()")
	return c.runMailJob()
}

// runMailJob runs the job beside the server's own runs, as a second server would.
func (c *eventClient) runMailJob() error {
	return invitation.Service{Dependencies: c.server.Dependencies}.NewMailJob().Run(c.t.Context())
}

func TestTemporarySMTPFailureIsRetried(t *testing.T) {
	t.Parallel()
	owner, guest := queueDuringSMTPOutage(t)
	require.Equal(t, 1, owner.countInvitations(openapi.GuestInvitationStatusQueued))

	owner.server.Mailbox.IsUnavailable.Store(false)
	require.NoError(t, owner.runMailRetries())

	owner.waitForEmptyMailQueue()
	assert.Len(t, owner.server.Mailbox.ListMessages(*guest.Contact), 1)
}

func TestDeniedRelayDoesNotMarkTheAddressAsRejected(t *testing.T) {
	t.Parallel()
	owner, _ := queueDuringSMTPOutage(t)
	owner.server.Mailbox.IsUnavailable.Store(false)
	owner.server.Mailbox.IsRelayDenied.Store(true)

	require.NoError(t, owner.runMailRetries())

	assert.Equal(t, 1, owner.countInvitations(openapi.GuestInvitationStatusQueued))
}

func TestInvitationFailsAfterSixRetriesAndCanBeQueuedAgain(t *testing.T) {
	t.Parallel()
	owner, _ := queueDuringSMTPOutage(t)

	for range 6 {
		require.Error(t, owner.runMailRetries())
	}

	owner.waitForEmptyMailQueue()
	assert.Equal(t, 1, owner.countInvitations(openapi.GuestInvitationStatusFailed))
	assert.Equal(t, 1, owner.mailMainList())
}

func TestQueuedInvitationIsCancelled(t *testing.T) {
	t.Parallel()
	changesByName := map[string]func(owner *eventClient, guest openapi.Guest){
		"by a new address": func(owner *eventClient, guest openapi.Guest) {
			owner.patch(owner.getGuestPath(guest.ID), jsonObject{"contact": generateEmail()}).requireStatus(http.StatusOK)
		},
		"by deleting the guest": func(owner *eventClient, guest openapi.Guest) {
			owner.delete(owner.getGuestPath(guest.ID)).requireStatus(http.StatusNoContent)
		},
		"by deleting the event": func(owner *eventClient, _ openapi.Guest) {
			owner.delete(owner.getPath("")).requireStatus(http.StatusNoContent)
		},
	}
	for name, applyChange := range changesByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			owner, guest := queueDuringSMTPOutage(t)

			applyChange(owner, guest)
			owner.server.Mailbox.IsUnavailable.Store(false)

			require.NoError(t, owner.runMailRetries())
			assert.Empty(t, owner.server.Mailbox.ListMessages(""))
		})
	}
}

func TestMailingSendsTwentyFiveInvitationsPerSMTPConnection(t *testing.T) {
	t.Parallel()
	owner := createEventOnServer(t, startPrivateServer(t, nil))
	owner.setFullPlan()
	for range 50 {
		owner.addInvitee(generateEmail())
	}

	owner.mailMainList()

	owner.waitForEmptyMailQueue()
	assert.Len(t, owner.server.Mailbox.ListMessages(""), 50)
	assert.EqualValues(t, 2, owner.server.Mailbox.SessionCount.Load())
}

func TestConcurrentMailingsAndJobsSendEachInvitationOnce(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	owner.setFullPlan()
	var guests []openapi.Guest
	for range 100 {
		guests = append(guests, owner.addInvitee(generateEmail()))
	}

	var servers sync.WaitGroup
	for range 3 {
		servers.Go(func() {
			owner.mailMainList()
			assert.NoError(t, owner.runMailJob())
		})
	}
	servers.Wait()

	owner.waitForEmptyMailQueue()
	for _, guest := range guests {
		assert.Len(t, sharedServer.Mailbox.ListMessages(*guest.Contact), 1)
	}
}
