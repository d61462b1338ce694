package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ropeline/server/internal/openapi"
)

// queueInvitationMail returns the recipient's address.
func (c *loadedCluster) queueInvitationMail() string {
	c.t.Helper()
	address := generateEmail()
	c.owner.mailGuest(c.owner.addInvitee(address)).requireStatus(http.StatusAccepted)
	return address
}

func (c *loadedCluster) assertMailArrivesOnce(address string) {
	c.t.Helper()
	c.owner.waitUntilRowExists("SELECT FROM guest_contacts WHERE contact = ? AND invitation_status = 'sent'", address)
	assert.Len(c.t, c.mailbox.ListMessages(address), 1)
}

func TestCutDatabaseConnectionsLoseNoCheckIn(t *testing.T) {
	t.Parallel()
	cluster := startLoadedCluster(t)

	for range 5 {
		cluster.proxy.cutConnections()
		cluster.owner.get("/events").requireError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
		cluster.proxy.acceptConnections()
		cluster.waitForProgress()
	}

	cluster.assertConvergence()
}

func TestStoppedServerLosesNoCheckIn(t *testing.T) {
	t.Parallel()
	cluster := startLoadedCluster(t)

	cluster.servers[1].requestShutdown()
	require.NoError(t, cluster.servers[1].waitForExit())

	cluster.assertConvergence()
}

func TestAlertsAndMailArriveAfterRedisIsStoppedAndFlushed(t *testing.T) {
	t.Parallel()
	cluster := startLoadedCluster(t)
	owner, door := cluster.owner, cluster.devices[0].door
	cluster.redis.Close()
	cluster.assertConvergence()
	address := cluster.queueInvitationMail()
	door.reportArrival(door.addGuestInTier("Artist"))

	cluster.redis.FlushAll()
	require.NoError(t, cluster.redis.Restart())

	owner.waitUntilRowExists(`
		SELECT FROM alerts a JOIN alert_recipients r ON r.alert_id = a.id WHERE a.kind = 'vip_arrival' AND r.is_delivered`)
	assert.Contains(t, string(owner.get("/alerts").body), string(openapi.AlertKindVipArrival))
	cluster.assertMailArrivesOnce(address)
}

func TestNoticesCrossServersAgainAfterARedisOutage(t *testing.T) {
	t.Parallel()
	cluster := newTestCluster(t)
	writer := createEventOnServer(t, cluster.startServer(t.Context()).Server)
	reader := writer.switchServer(cluster.startServer(t.Context()))
	socket := reader.connectSocket()

	cluster.redis.Close()
	require.Equal(t, websocket.CloseTryAgainLater, socket.waitForCloseCode())
	require.NoError(t, cluster.redis.Restart())
	socket = reader.connectSocket()
	writer.addGuest(0)

	assert.Equal(t, writer.eventID, waitForMessage[openapi.EventChangedMessage](socket).EventID)
}

func TestMailArrivesAfterAnSMTPOutageThatDelaysNoCheckIn(t *testing.T) {
	t.Parallel()
	cluster := startLoadedCluster(t)
	cluster.mailbox.IsUnavailable.Store(true)
	address := cluster.queueInvitationMail()
	cluster.owner.waitUntilRowExists("SELECT FROM invitation_deliveries WHERE attempt_count > 0 AND due_at < now() + interval '1 minute'")
	cluster.assertConvergence()

	cluster.mailbox.IsUnavailable.Store(false)
	cluster.owner.executeAsSystem("UPDATE invitation_deliveries SET due_at = now()")

	cluster.assertMailArrivesOnce(address)
}

func TestUnreadSocketBlocksNoOtherDevice(t *testing.T) {
	t.Parallel()
	cluster := startLoadedCluster(t)
	stalledUser := cluster.owner.addMember(openapi.RoleManager)
	stalledUser.connectSocket()

	// 8 MB exceeds the kernel's socket buffers, so the server's write blocks.
	largeAlert := openapi.AlertMessage{Alert: openapi.Alert{EventName: strings.Repeat("a", 64<<10)}}
	publisher := cluster.servers[1].Dependencies.Publisher
	for range 128 {
		waitUntil(t, func() bool { return publisher.PublishAlert(t.Context(), stalledUser.Profile.ID, largeAlert) == nil })
	}

	waitForMessage[openapi.EventChangedMessage](cluster.owner.connectSocket())
	cluster.assertConvergence()
}

func TestServerThatFreezesLosesTheEventLock(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)

	err := sharedServer.Dependencies.DB.WriteEventAsSystem(t.Context(), owner.eventID, func(*gorm.DB) error {
		owner.addGuest(0)
		return nil
	})

	assert.Error(t, err)
}
