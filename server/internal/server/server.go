// Package server runs the HTTP API, the socket hub and the job workers as one process.
package server

import (
	"context"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

// Serve accepts connections on listener until ctx ends, then finishes the requests in progress.
func Serve(ctx context.Context, listener net.Listener, dependencies *platform.Dependencies, options httpapi.Options) error {
	settings := dependencies.Config
	hub := realtime.NewHub(dependencies.DB, dependencies.Tokens)
	app := httpapi.NewApp(dependencies, hub, options)
	runner := jobs.Runner{
		Redis:       dependencies.Redis,
		QueueName:   settings.Redis.Namespace,
		DatabaseURL: settings.Database.URL,
		Jobs:        listJobs(dependencies),
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Listener(listener) })
	group.Go(func() error { return runner.Run(ctx) })
	group.Go(func() error {
		// Run closes the sockets when ctx ends; Fiber's shutdown would leave them open.
		hub.Run(ctx, dependencies.Redis, settings.Redis.Namespace)
		return app.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}
