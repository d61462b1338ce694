// Package server runs the HTTP API, the socket hub and the job workers as one process.
package server

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"

	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/metrics"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

// Listeners holds the public listener of the API and the private one of the metrics.
type Listeners struct {
	API     net.Listener
	Metrics net.Listener
}

// Serve accepts connections until ctx ends, then finishes the requests and jobs in progress.
func Serve(ctx context.Context, listeners Listeners, dependencies *platform.Dependencies, options httpapi.Options) error {
	settings := dependencies.Config
	hub := realtime.NewHub(dependencies.DB, dependencies.Tokens, settings.SocketsPerUser, settings.NoticesPerSecond)
	serverMetrics := metrics.New(dependencies.DB.Pool, hub.CountSockets)
	app := httpapi.NewApp(dependencies, hub, serverMetrics, options)
	runner := jobs.Runner{
		Redis:       dependencies.Redis,
		QueueName:   settings.Redis.Namespace,
		DatabaseURL: settings.Database.URL,
		Jobs:        listJobs(dependencies),
		RecordRun:   serverMetrics.RecordJobRun,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveAPI(ctx, app, listeners.API) })
	group.Go(func() error { return serverMetrics.Serve(ctx, listeners.Metrics) })
	group.Go(func() error { return runner.Run(ctx) })
	// Run closes the sockets when ctx ends; Fiber's shutdown would leave them open.
	hub.Run(ctx, dependencies.Redis, settings.Redis.Namespace)
	return group.Wait()
}

// serveAPI closes listener itself, because Fiber's shutdown does nothing before its first accept.
func serveAPI(ctx context.Context, app *fiber.App, listener net.Listener) error {
	stopWatching := context.AfterFunc(ctx, func() { _ = listener.Close() })
	defer stopWatching()
	err := app.Listener(listener)

	// The only other error comes from closing listener a second time.
	if errors.Is(app.ShutdownWithTimeout(shutdownTimeout), context.DeadlineExceeded) {
		slog.Warn("shutdown timeout expired", "open_connection_count", app.Server().GetOpenConnectionsCount())
	}
	return err
}
