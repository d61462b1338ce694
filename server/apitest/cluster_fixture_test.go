package apitest

import (
	"context"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ropeline/server/dev/devserver"
	"ropeline/server/dev/standin"
	"ropeline/server/internal/config"
	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/server"
)

// testCluster is an empty database behind a proxy, with the stand-ins that its servers share.
type testCluster struct {
	t        *testing.T
	settings config.Config
	proxy    *databaseProxy
	redis    *standin.Redis
	mailbox  *standin.Mailbox
}

// clusterServer is one running server of a testCluster.
type clusterServer struct {
	*devserver.Server
	requestShutdown context.CancelFunc
	waitForExit     func() error
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func newTestCluster(t *testing.T) *testCluster {
	t.Helper()
	acquireDatabaseSlot(t)
	database, err := devserver.CreateDatabase(t.Context(), true)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop()) })
	redis, err := standin.StartRedis()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redis.Stop()) })
	mailbox, err := standin.StartMailbox()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, mailbox.Close()) })
	proxy := startDatabaseProxy(t, database.URL)

	settings := sharedServer.Dependencies.Config
	settings.Database = config.Database{URL: proxy.databaseURL, MaxConnections: privatePoolSize}
	settings.Redis.URL = "redis://" + redis.Addr()
	settings.Mail.URL = "smtp+insecure://" + mailbox.Address
	return &testCluster{t: t, settings: settings, proxy: proxy, redis: redis, mailbox: mailbox}
}

func (c *testCluster) openDependencies() *platform.Dependencies {
	c.t.Helper()
	dependencies, err := platform.Open(c.settings)
	require.NoError(c.t, err)
	// Closing a connection that the proxy has cut reports an error.
	c.t.Cleanup(func() { _ = dependencies.Close() })
	return dependencies
}

// startServer serves until ctx ends or requestShutdown is called.
func (c *testCluster) startServer(ctx context.Context) clusterServer {
	c.t.Helper()
	dependencies := c.openDependencies()
	require.NoError(c.t, dependencies.DB.Migrate(c.t.Context()))
	listeners := server.Listeners{API: listenOnLoopback(c.t), Metrics: listenOnLoopback(c.t)}

	ctx, cancel := context.WithCancel(ctx)
	var process errgroup.Group
	process.Go(func() error { return server.Serve(ctx, listeners, dependencies, httpapi.Options{}) })
	c.t.Cleanup(func() {
		cancel()
		assert.NoError(c.t, process.Wait())
	})
	started := &devserver.Server{URL: "http://" + listeners.API.Addr().String(), Dependencies: dependencies, Mailbox: c.mailbox, Redis: c.redis}
	return clusterServer{Server: started, requestShutdown: cancel, waitForExit: process.Wait}
}

// switchServer returns the same user's client for another server.
func (c *eventClient) switchServer(target clusterServer) *eventClient {
	return c.switchUser(&apiClient{Session: c.Session, t: c.t, server: target.Server})
}
