package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"

	"ropeline/server/internal/config"
	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/metrics"
	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/server"
)

var serveCommand = &cobra.Command{
	Use:   "serve",
	Short: "Apply pending migrations, then serve the API and run jobs",
	Args:  cobra.NoArgs,
	RunE: provideDependencies(func(command *cobra.Command, _ []string, dependencies *platform.Dependencies) error {
		// A signal during the migrations is a normal shutdown: each one is a transaction.
		if err := runServer(command.Context(), dependencies); !errors.Is(err, context.Canceled) {
			return err
		}
		return nil
	}),
}

func runServer(ctx context.Context, dependencies *platform.Dependencies) error {
	if err := dependencies.DB.Migrate(ctx); err != nil {
		return errors.Join(err, ctx.Err())
	}
	listeners, err := openListeners(dependencies.Config)
	if err != nil {
		return err
	}
	slog.Info("listening", "address", listeners.API.Addr().String(), "metrics_address", listeners.Metrics.Addr().String())
	defer slog.Info("stopped")
	return server.Serve(ctx, listeners, dependencies, httpapi.Options{ReceiptVerifier: plan.RejectingVerifier{}})
}

func openListeners(settings config.Config) (listeners server.Listeners, err error) {
	if listeners.API, err = net.Listen("tcp", settings.ListenAddress); err != nil {
		return listeners, fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	if listeners.Metrics, err = metrics.Listen(settings.MetricsAddress); err != nil {
		return listeners, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return listeners, nil
}
