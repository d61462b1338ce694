package ratelimit

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const (
	// MaxUploadsPerUser limits the concurrent uploads of one user on one server.
	MaxUploadsPerUser   = 4
	maxUploadsPerServer = 16
	uploadSlotTimeout   = 30 * time.Second
)

// UploadLimiter bounds the number of large request bodies in this process's memory.
type UploadLimiter struct {
	slots *semaphore.Weighted

	mutex        sync.Mutex
	countsByUser map[uuid.UUID]int
}

// NewUploadLimiter returns an UploadLimiter whose slots are all free.
func NewUploadLimiter() *UploadLimiter {
	return &UploadLimiter{slots: semaphore.NewWeighted(maxUploadsPerServer), countsByUser: map[uuid.UUID]int{}}
}

// RunUpload waits for a free slot and runs work in it. Past MaxUploadsPerUser it refuses at once.
func (l *UploadLimiter) RunUpload(ctx context.Context, userID uuid.UUID, work func() error) error {
	if !l.addUpload(userID) {
		return apierror.New(openapi.ErrorCodeRateLimited, "a user may send %d uploads at once", MaxUploadsPerUser)
	}
	defer l.removeUpload(userID)

	ctx, cancel := context.WithTimeout(ctx, uploadSlotTimeout)
	defer cancel()
	if l.slots.Acquire(ctx, 1) != nil {
		return apierror.New(openapi.ErrorCodeUnavailable, "all %d upload slots stayed busy for %s", maxUploadsPerServer, uploadSlotTimeout)
	}
	defer l.slots.Release(1)
	return work()
}

// addUpload reports false when userID already has MaxUploadsPerUser uploads.
func (l *UploadLimiter) addUpload(userID uuid.UUID) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countsByUser[userID] == MaxUploadsPerUser {
		return false
	}
	l.countsByUser[userID]++
	return true
}

func (l *UploadLimiter) removeUpload(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.countsByUser[userID]--
	if l.countsByUser[userID] == 0 {
		delete(l.countsByUser, userID)
	}
}
