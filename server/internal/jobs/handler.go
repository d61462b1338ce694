package jobs

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/hibiken/asynq"
)

// newTaskHandler runs job once per task. A server has at most one active and one waiting run of a
// job, so a job that hangs on SMTP cannot occupy the workers that alerts need.
func newTaskHandler(job Job) asynq.HandlerFunc {
	var activeRun sync.Mutex
	var hasWaitingRun atomic.Bool
	return func(ctx context.Context, _ *asynq.Task) error {
		if hasWaitingRun.Swap(true) {
			return nil
		}
		activeRun.Lock()
		defer activeRun.Unlock()
		hasWaitingRun.Store(false)

		if err := job.Run(ctx); err != nil {
			slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			// The next periodic run is the retry, so the task is neither retried nor archived.
			return asynq.RevokeTask
		}
		return nil
	}
}
