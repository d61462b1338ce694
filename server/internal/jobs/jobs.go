// Package jobs runs background work on asynq.
//
// A job has no payload. Its input is the rows that transactions left for it, and one run processes
// all that are due. The run after a commit and the periodic run are therefore the same code, and a
// task that Redis loses costs only a delay.
package jobs

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// notificationChannel is the PostgreSQL channel on which a transaction names a job to run.
// A trigger requests a run with pg_notify('ropeline_jobs', name).
const notificationChannel = "ropeline_jobs"

// Job is a unit of background work. Several servers may call Run at once, so it must claim its
// rows (FOR UPDATE SKIP LOCKED) or be idempotent.
type Job struct {
	Name string
	// Interval is the period of the runs that pick up failed, deferred and unannounced rows.
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RequestRun makes the named job run as soon as tx commits.
func RequestRun(tx *gorm.DB, jobName string) error {
	return tx.Exec("SELECT pg_notify(?, ?)", notificationChannel, jobName).Error
}

// RunBatches calls processBatch until it fails or finds no rows. When ctx ends first, the next run
// of the job continues with the remaining rows.
func RunBatches(ctx context.Context, processBatch func(ctx context.Context) (rowCount int, err error)) error {
	for ctx.Err() == nil {
		if rowCount, err := processBatch(ctx); err != nil || rowCount == 0 {
			return err
		}
	}
	return nil
}
