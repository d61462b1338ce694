package apitest

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ropeline/server/internal/platform"
)

func TestServersMigrateOneDatabaseConcurrently(t *testing.T) {
	t.Parallel()
	cluster := newTestCluster(t)

	var migrations errgroup.Group
	for _, dependencies := range []*platform.Dependencies{cluster.openDependencies(), cluster.openDependencies()} {
		migrations.Go(func() error { return dependencies.DB.Migrate(t.Context()) })
	}

	assert.NoError(t, migrations.Wait())
}

func TestServerRefusesADatabaseThatLostItsGrants(t *testing.T) {
	t.Parallel()
	db := newTestCluster(t).openDependencies().DB
	require.NoError(t, db.Migrate(t.Context()))

	require.NoError(t, db.AsSystem(t.Context()).Exec("REVOKE ALL ON ALL TABLES IN SCHEMA public FROM ropeline_app").Error)

	assert.ErrorContains(t, db.Migrate(t.Context()), "ropeline_app")
}

func TestShutdownBeforeTheFirstAcceptEndsTheServer(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, newTestCluster(t).startServer(ctx).waitForExit())
}

func TestShutdownClosesIdleConnectionsAndSockets(t *testing.T) {
	t.Parallel()
	server := newTestCluster(t).startServer(t.Context())
	owner := createEventOnServer(t, server.Server)
	unusedConnection := owner.dialConnection()
	keepAliveConnection := owner.sendRequestHead(http.MethodHead, "/healthz", "Content-Length: 0")
	socket := owner.connectSocket()

	server.requestShutdown()

	require.NoError(t, server.waitForExit())
	assert.Equal(t, websocket.CloseTryAgainLater, socket.waitForCloseCode())
	for _, connection := range []net.Conn{unusedConnection, keepAliveConnection} {
		_, err := io.ReadAll(connection)
		assert.NoError(t, err)
	}
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	server := newTestCluster(t).startServer(t.Context())
	owner := createEventOnServer(t, server.Server)
	guest := owner.addGuest(0)

	var connection net.Conn
	owner.writeAsSystem(func(*gorm.DB) error {
		connection = owner.sendRequestHead(http.MethodDelete, owner.getGuestPath(guest.ID), "Content-Length: 0")
		owner.waitUntilRowExists("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'")
		socket := owner.connectSocket()
		server.requestShutdown()
		socket.waitForCloseCode()
		return nil
	})

	require.NoError(t, server.waitForExit())
	readRawResponse(t, connection).requireStatus(http.StatusNoContent)
}

func TestOnlyLivenessSucceedsWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	cluster := newTestCluster(t)
	scenario := newAccessScenarioOwnedBy(signUpOnServer(t, cluster.startServer(t.Context()).Server, generateEmail()), "owner")

	cluster.proxy.cutConnections()

	for name, route := range listContractRoutes(t) {
		expectedStatus := http.StatusServiceUnavailable
		if route.path == "/healthz" {
			expectedStatus = http.StatusOK
		}
		assert.Equal(t, expectedStatus, scenario.sendCase(route, routeCases[name]).status, name)
	}
}
