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
func (r Runner) newTaskHandler(serverContext context.Context, job Job) asynq.HandlerFunc {
	var activeRun sync.Mutex
	var hasWaitingRun atomic.Bool
	return func(taskContext context.Context, _ *asynq.Task) error {
		if hasWaitingRun.Swap(true) {
			return nil
		}
		activeRun.Lock()
		defer activeRun.Unlock()
		hasWaitingRun.Store(false)

		// asynq cancels taskContext only after it has stopped waiting, too late for a job to save its progress.
		ctx, cancel := context.WithCancel(taskContext)
		defer cancel()
		stopWatching := context.AfterFunc(serverContext, cancel)
		defer stopWatching()

		err := job.Run(ctx)
		r.RecordRun(job.Name, err)
		if err == nil {
			return nil
		}
		if serverContext.Err() == nil {
			slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		}
		// The next periodic run is the retry, so the task is neither retried nor archived.
		return asynq.RevokeTask
	}
}

// logTaskPanic exists because asynq recovers a panic, and its own logger is off.
func logTaskPanic(ctx context.Context, task *asynq.Task, err error) {
	if asynq.IsPanicError(err) {
		slog.ErrorContext(ctx, "job panicked", "job", task.Type(), "error", err)
	}
}
