// Command ropeline is the release server and its administration commands.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"

	"ropeline/server/internal/config"
	"ropeline/server/internal/logging"
	"ropeline/server/internal/platform"
)

func main() {
	root := &cobra.Command{
		Use:               "ropeline",
		Short:             "The Ropeline server. Settings come from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(serveCommand, migrateCommand, confirmUpgradeCommand, rotateSyncEpochsCommand)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal then ends the process at once.
	context.AfterFunc(ctx, stop)
	err := root.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

type commandAction func(command *cobra.Command, arguments []string, dependencies *platform.Dependencies) error

// provideDependencies returns a cobra action that opens the dependencies for the duration of action.
func provideDependencies(action commandAction) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Load(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		slog.SetDefault(logging.NewLogger(os.Stderr, settings.LogLevel))
		redis.SetLogger(logging.RedisLogger{})

		dependencies, err := platform.Open(settings)
		if err != nil {
			return err
		}
		return errors.Join(action(command, arguments, dependencies), dependencies.Close())
	}
}
