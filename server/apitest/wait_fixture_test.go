package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout bounds the wait for an asynchronous result. It is not a performance target.
	waitTimeout   = time.Minute
	retryInterval = 20 * time.Millisecond
)

// waitUntil polls on the test's goroutine, so unlike with require.Eventually, isDone may call require.
func waitUntil(t *testing.T, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(retryInterval) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}
