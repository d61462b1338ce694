package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"ropeline/server/internal/event"
	"ropeline/server/internal/platform"
)

var rotateSyncEpochsCommand = &cobra.Command{
	Use:   "rotate-sync-epochs",
	Short: "Make every phone download its events again, after a database restore",
	Args:  cobra.NoArgs,
	RunE: provideDependencies(func(command *cobra.Command, _ []string, dependencies *platform.Dependencies) error {
		eventCount, err := event.Service{Dependencies: dependencies}.RotateSyncEpochs(command.Context())
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Events with new sync epochs: %d\n", eventCount)
		return err
	}),
}
