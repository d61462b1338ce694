package ratelimit

import (
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// startUpload returns once the upload holds its slot, which it releases after duration.
func startUpload(t *testing.T, limiter *UploadLimiter, userID uuid.UUID, duration time.Duration) {
	var upload sync.WaitGroup
	upload.Go(func() {
		assert.NoError(t, limiter.RunUpload(t.Context(), userID, func() error {
			time.Sleep(duration)
			return nil
		}))
	})
	t.Cleanup(upload.Wait)
	synctest.Wait()
}

func runEmptyUpload(t *testing.T, limiter *UploadLimiter, userID uuid.UUID) error {
	return limiter.RunUpload(t.Context(), userID, func() error { return nil })
}

func TestUploadLimitAppliesToEachUserSeparately(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, userID := NewUploadLimiter(), uuid.New()
		for range MaxUploadsPerUser {
			startUpload(t, limiter, userID, time.Minute)
		}

		assert.ErrorContains(t, runEmptyUpload(t, limiter, userID), "rate_limited")
		assert.NoError(t, runEmptyUpload(t, limiter, uuid.New()))
	})
}

func TestUploadWaitsForAServerSlotUntilTheTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewUploadLimiter()
		for range maxUploadsPerServer {
			startUpload(t, limiter, uuid.New(), uploadSlotTimeout+time.Second)
		}

		assert.ErrorContains(t, runEmptyUpload(t, limiter, uuid.New()), "unavailable")
		assert.NoError(t, runEmptyUpload(t, limiter, uuid.New()))
	})
}
