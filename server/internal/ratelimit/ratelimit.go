// Package ratelimit enforces the limits that all servers share through Redis, and those of one process.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

// Limit allows Count attempts per Period for each subject.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts attempts in Redis.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	timeout   time.Duration
}

// NewLimiter returns a Limiter whose keys include namespace, and whose Redis calls end after timeout.
func NewLimiter(client *redis.Client, namespace string, timeout time.Duration) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, timeout: timeout}
}

// ConsumeAttempt counts one attempt by subject and returns a rate_limited error past the limit.
// While Redis is unreachable it allows the attempt, so that staff can still sign in.
func (l *Limiter) ConsumeAttempt(ctx context.Context, limit Limit, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, l.timeout)
	defer cancel()

	result, err := l.limiter.Allow(ctx, l.buildKey(limit, subject), redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		slog.WarnContext(ctx, "rate limit not checked", "limit", limit.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apierror.New(openapi.ErrorCodeRateLimited, "%s allows %d attempts per %s; retry in %s",
			limit.Name, limit.Count, limit.Period, result.RetryAfter.Round(time.Second))
	}
	return nil
}

// ResetAttempts clears the count of subject, so that a limit applies to consecutive failures only.
func (l *Limiter) ResetAttempts(ctx context.Context, limit Limit, subject string) {
	ctx, cancel := context.WithTimeout(ctx, l.timeout)
	defer cancel()
	if err := l.limiter.Reset(ctx, l.buildKey(limit, subject)); err != nil {
		slog.WarnContext(ctx, "rate limit not reset", "limit", limit.Name, "error", err)
	}
}

// buildKey hashes subject, which can hold an email address that must not be stored in Redis.
func (l *Limiter) buildKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.namespace, limit.Name, sha256.Sum256([]byte(subject)))
}
