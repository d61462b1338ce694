package apitest

import (
	"context"
	"fmt"
	"maps"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"ropeline/server/dev/devserver"
)

// However many cores run the tests, they stay within 57 pooled and LISTEN connections: 21 for
// sharedServer, and 6 for each of the two servers of a private database. PostgreSQL allows 100 by default.
const (
	maxPrivateDatabaseCount = 3
	privatePoolSize         = 5
)

var privateDatabaseSlots = semaphore.NewWeighted(maxPrivateDatabaseCount)

// acquireDatabaseSlot waits until the test may create one database. Call it once, after t.Parallel.
func acquireDatabaseSlot(t *testing.T) {
	t.Helper()
	require.NoError(t, privateDatabaseSlots.Acquire(t.Context(), 1))
	t.Cleanup(func() { privateDatabaseSlots.Release(1) })
}

func startTemporaryServer(ctx context.Context, environment map[string]string) (*devserver.Server, error) {
	// With the default, a slow reply from Redis would allow an attempt past its limit.
	environment["RATE_LIMIT_TIMEOUT"] = waitTimeout.String()
	return devserver.Start(ctx, devserver.Options{ListenAddress: "127.0.0.1:0", IsTemporary: true, Environment: environment})
}

// startPrivateServer starts a server of the test's own, on the stand-in Redis. overrides may be nil.
func startPrivateServer(t *testing.T, overrides map[string]string) *devserver.Server {
	t.Helper()
	acquireDatabaseSlot(t)
	environment := map[string]string{"DATABASE_MAX_CONNECTIONS": fmt.Sprint(privatePoolSize)}
	maps.Copy(environment, overrides)
	server, err := startTemporaryServer(t.Context(), environment)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server
}

// createEventDuringSMTPOutage also disables Redis, so that a mail job runs only when the test runs it.
func createEventDuringSMTPOutage(t *testing.T) *eventClient {
	t.Helper()
	server := startPrivateServer(t, nil)
	server.Redis.SetError("unavailable")
	server.Mailbox.IsUnavailable.Store(true)
	return createEventOnServer(t, server)
}
