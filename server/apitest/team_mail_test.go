package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/team"
)

// waitForJoinMailStatus returns the final mail_status of the event's only invitation.
func (c *eventClient) waitForJoinMailStatus(membershipID uuid.UUID) openapi.TeamMemberMailStatus {
	c.t.Helper()
	c.waitUntilRowExists("SELECT 1 FROM join_codes WHERE membership_id = ? AND mail_status <> 'queued'", membershipID)
	return *c.listTeamMembers()[1].MailStatus
}

func (c *eventClient) retryJoinMail() {
	c.t.Helper()
	c.executeAsSystem("UPDATE join_codes SET mail_due_at = now()")
	require.NoError(c.t, team.Service{Dependencies: c.server.Dependencies}.NewMailJob().Run(c.t.Context()))
}

func TestMailedJoinCodeIsAccepted(t *testing.T) {
	t.Parallel()
	invitee := createEvent(t).inviteUser()

	invitee.sendJoinCode(invitee.waitForMailedCode(0)).requireStatus(http.StatusOK)
}

func TestResendMailsTheNewJoinCode(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	invitee := owner.inviteUser()
	invitee.waitForMailedCode(0)

	owner.post(invitee.getMembershipPath("/resend"), nil).requireStatus(http.StatusOK)

	invitee.sendJoinCode(invitee.waitForMailedCode(1)).requireStatus(http.StatusOK)
}

func TestOwnerSeesThatAJoinMailWasRejected(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	member := owner.inviteAddress(uuid.NewString() + "@mail.invalid")

	assert.Equal(t, openapi.TeamMemberMailStatusRejected, owner.waitForJoinMailStatus(member.ID))
}

func TestAnEmailReceivesFiveJoinCodesAnHourFromAllOwners(t *testing.T) {
	t.Parallel()
	email := generateEmail()
	inviteToNewEvent := func() openapi.TeamMemberMailStatus {
		owner := createEvent(t)
		return owner.waitForJoinMailStatus(owner.inviteAddress(email).ID)
	}

	for range 5 {
		require.Equal(t, openapi.TeamMemberMailStatusSent, inviteToNewEvent())
	}

	assert.Equal(t, openapi.TeamMemberMailStatusRateLimited, inviteToNewEvent())
	assert.Len(t, sharedServer.Mailbox.ListMessages(email), 5)
}

func TestJoinMailIsSentAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	owner := createEventDuringSMTPOutage(t)
	invitee := owner.inviteUser()
	owner.retryJoinMail()

	owner.server.Mailbox.IsUnavailable.Store(false)
	owner.retryJoinMail()

	assert.Equal(t, openapi.TeamMemberMailStatusSent, owner.waitForJoinMailStatus(invitee.membershipID))
}

func TestJoinMailFailsAfterSixAttempts(t *testing.T) {
	t.Parallel()
	owner := createEventDuringSMTPOutage(t)
	invitee := owner.inviteUser()

	for range 6 {
		owner.retryJoinMail()
	}

	assert.Equal(t, openapi.TeamMemberMailStatusFailed, owner.waitForJoinMailStatus(invitee.membershipID))
}
