package main

import (
	"github.com/spf13/cobra"

	"ropeline/server/internal/platform"
)

var migrateCommand = &cobra.Command{
	Use:   "migrate",
	Short: "Apply pending migrations",
	Args:  cobra.NoArgs,
	RunE: provideDependencies(func(command *cobra.Command, _ []string, dependencies *platform.Dependencies) error {
		return dependencies.DB.Migrate(command.Context())
	}),
}
