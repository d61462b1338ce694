package main

import (
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
)

var confirmUpgradeCommand = &cobra.Command{
	Use:   "confirm-upgrade [EVENT_ID]",
	Short: "Move an event to the full plan; without EVENT_ID, list the pending requests",
	Args:  cobra.MaximumNArgs(1),
	RunE: provideDependencies(func(command *cobra.Command, arguments []string, dependencies *platform.Dependencies) error {
		plans := plan.Service{Dependencies: dependencies}
		if len(arguments) == 0 {
			return printPendingUpgrades(command, plans)
		}
		eventID, err := uuid.Parse(arguments[0])
		if err != nil {
			return fmt.Errorf("EVENT_ID %q is not a UUID", arguments[0])
		}
		if err := plans.ConfirmUpgrade(command.Context(), eventID); err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Event %s has the full plan\n", eventID)
		return err
	}),
}

func printPendingUpgrades(command *cobra.Command, plans plan.Service) error {
	upgrades, err := plans.ListPendingUpgrades(command.Context())
	if err != nil {
		return err
	}
	// The table buffers its rows, so Flush reports any write error.
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, "EVENT_ID\tSTARTS_AT\tOWNER\tNAME")
	for _, upgrade := range upgrades {
		// %q escapes the control characters that a name could send to the terminal.
		_, _ = fmt.Fprintf(table, "%s\t%s\t%s\t%q\n",
			upgrade.EventID, upgrade.StartsAt.UTC().Format(time.RFC3339), upgrade.OwnerEmail, upgrade.EventName)
	}
	return table.Flush()
}
