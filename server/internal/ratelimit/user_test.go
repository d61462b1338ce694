package ratelimit

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUserLimitRefillsAtItsRate(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, userID := NewUserLimiter(60), uuid.New()
		for range 60 {
			require.NoError(t, limiter.ConsumeRequest(userID))
		}

		time.Sleep(time.Second)

		assert.NoError(t, limiter.ConsumeRequest(userID))
		assert.Error(t, limiter.ConsumeRequest(userID))
	})
}

func TestIdleUsersAreEvicted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewUserLimiter(60)
		require.NoError(t, limiter.ConsumeRequest(uuid.New()))

		time.Sleep(time.Minute)
		require.NoError(t, limiter.ConsumeRequest(uuid.New()))

		assert.Len(t, limiter.buckets, 1)
	})
}
