package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	// One active and one waiting run, so that no job waits for a worker that another job holds.
	workersPerJob = 2
	// The default of 1 s would delay an arrival alert by up to 1.4 s.
	taskCheckInterval = 100 * time.Millisecond
	// Run requests for one job coalesce into at most one task per minimumEnqueueInterval.
	minimumEnqueueInterval = 100 * time.Millisecond
	enqueueTimeout         = time.Second
	runTimeout             = 5 * time.Minute
	shutdownTimeout        = 5 * time.Second
	connectTimeout         = 5 * time.Second
	reconnectDelay         = time.Second
)

// Runner enqueues and executes a fixed set of jobs.
type Runner struct {
	Redis       *redis.Client
	QueueName   string
	DatabaseURL string
	Jobs        []Job
	// RecordRun receives the result of each run.
	RecordRun func(jobName string, err error)
}

// Run blocks until ctx ends and the workers have stopped.
func (r Runner) Run(ctx context.Context) error {
	handlers := asynq.NewServeMux()
	runRequests := map[string]chan struct{}{}
	for _, job := range r.Jobs {
		handlers.Handle(job.Name, r.newTaskHandler(ctx, job))
		runRequests[job.Name] = make(chan struct{}, 1)
	}
	workers := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       workersPerJob * len(r.Jobs),
		Queues:            map[string]int{r.QueueName: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		ErrorHandler:      asynq.ErrorHandlerFunc(logTaskPanic),
		// Failed enqueues and runs are logged here, in the server's own format.
		LogLevel: asynq.FatalLevel,
	})
	if err := workers.Start(handlers); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer workers.Shutdown()

	var schedulers sync.WaitGroup
	for _, job := range r.Jobs {
		schedulers.Go(func() { r.scheduleJob(ctx, job, runRequests[job.Name]) })
	}
	for ctx.Err() == nil {
		if err := r.relayRunRequests(ctx, runRequests); ctx.Err() == nil {
			slog.WarnContext(ctx, "job notification connection failed", "error", err)
		}
		waitForDelay(ctx, reconnectDelay)
	}
	schedulers.Wait()
	return nil
}

// scheduleJob enqueues a task at startup, on each run request and once per job.Interval.
func (r Runner) scheduleJob(ctx context.Context, job Job, runRequests <-chan struct{}) {
	client := asynq.NewClientFromRedisClient(r.Redis)
	task := asynq.NewTask(job.Name, nil, asynq.Queue(r.QueueName), asynq.MaxRetry(0), asynq.Timeout(runTimeout))
	ticks := time.Tick(job.Interval)
	for ctx.Err() == nil {
		enqueueWithRetry(ctx, client, task)
		waitForDelay(ctx, minimumEnqueueInterval)
		select {
		case <-ctx.Done():
		case <-runRequests:
		case <-ticks:
		}
	}
}

// enqueueWithRetry outlasts a Redis outage, so a run request does not wait for its job's next period.
func enqueueWithRetry(ctx context.Context, client *asynq.Client, task *asynq.Task) {
	for attemptCount := 1; ; attemptCount++ {
		enqueueContext, cancel := context.WithTimeout(ctx, enqueueTimeout)
		_, err := client.EnqueueContext(enqueueContext, task)
		cancel()
		if err == nil || ctx.Err() != nil {
			return
		}
		if attemptCount == 1 {
			slog.WarnContext(ctx, "job not enqueued; retrying", "job", task.Type(), "error", err)
		}
		waitForDelay(ctx, reconnectDelay)
	}
}

// relayRunRequests forwards PostgreSQL notifications until its connection fails or ctx ends.
func (r Runner) relayRunRequests(ctx context.Context, runRequests map[string]chan struct{}) error {
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, r.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(context.WithoutCancel(ctx)) }()
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}

	requestRun := func(jobName string) {
		select {
		case runRequests[jobName] <- struct{}{}:
		default:
		}
	}
	// Notifications sent before LISTEN are lost.
	for jobName := range runRequests {
		requestRun(jobName)
	}
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		requestRun(notification.Payload)
	}
}

func waitForDelay(ctx context.Context, delay time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(delay):
	}
}
