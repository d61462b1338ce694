package main

import (
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"

	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/server"
)

var serveCommand = &cobra.Command{
	Use:   "serve",
	Short: "Apply pending migrations, then serve the API and run jobs",
	Args:  cobra.NoArgs,
	RunE: provideDependencies(func(command *cobra.Command, _ []string, dependencies *platform.Dependencies) error {
		if err := dependencies.DB.Migrate(command.Context()); err != nil {
			return err
		}
		listener, err := net.Listen("tcp", dependencies.Config.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		slog.Info("listening", "address", listener.Addr().String())
		return server.Serve(command.Context(), listener, dependencies, httpapi.Options{ReceiptVerifier: plan.RejectingVerifier{}})
	}),
}
