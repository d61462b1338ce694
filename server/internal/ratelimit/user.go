package ratelimit

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// UserLimiter keeps one token bucket per user in this process, so it costs a request no round trip.
type UserLimiter struct {
	requestsPerMinute int

	mutex     sync.Mutex
	buckets   map[uuid.UUID]*rate.Limiter
	evictedAt time.Time
}

// NewUserLimiter returns a UserLimiter that allows a burst of requestsPerMinute.
func NewUserLimiter(requestsPerMinute int) *UserLimiter {
	return &UserLimiter{requestsPerMinute: requestsPerMinute, buckets: map[uuid.UUID]*rate.Limiter{}}
}

// ConsumeRequest counts one request by userID and returns a rate_limited error past the limit.
func (l *UserLimiter) ConsumeRequest(userID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := time.Now()
	if now.Sub(l.evictedAt) >= time.Minute {
		l.evictFullBuckets(now)
	}

	bucket, hasBucket := l.buckets[userID]
	if !hasBucket {
		bucket = rate.NewLimiter(rate.Limit(l.requestsPerMinute)/60, l.requestsPerMinute)
		l.buckets[userID] = bucket
	}
	if !bucket.AllowN(now, 1) {
		return apierror.New(openapi.ErrorCodeRateLimited, "a user may send %d requests per minute", l.requestsPerMinute)
	}
	return nil
}

// evictFullBuckets loses no state: a full bucket equals a new one.
func (l *UserLimiter) evictFullBuckets(now time.Time) {
	maps.DeleteFunc(l.buckets, func(_ uuid.UUID, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.requestsPerMinute)
	})
	l.evictedAt = now
}
