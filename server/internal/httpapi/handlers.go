package httpapi

import (
	"ropeline/server/internal/account"
	"ropeline/server/internal/alert"
	"ropeline/server/internal/changefeed"
	"ropeline/server/internal/cover"
	"ropeline/server/internal/database"
	"ropeline/server/internal/event"
	"ropeline/server/internal/guest"
	"ropeline/server/internal/invitation"
	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/spreadsheet"
	"ropeline/server/internal/team"
)

// handlers implements openapi.StrictServerInterface, in one file per resource.
type handlers struct {
	db           *database.DB
	accounts     account.Service
	changes      changefeed.Service
	covers       cover.Service
	events       event.Service
	guests       guest.Service
	alerts       alert.Service
	invitations  invitation.Service
	plans        plan.Service
	team         team.Service
	spreadsheets spreadsheet.Service
}

func newHandlers(dependencies *platform.Dependencies, options Options) *handlers {
	return &handlers{
		db:           dependencies.DB,
		accounts:     account.Service{Dependencies: dependencies},
		changes:      changefeed.NewService(dependencies.DB),
		covers:       cover.NewService(dependencies),
		events:       event.Service{Dependencies: dependencies},
		guests:       guest.NewService(dependencies),
		alerts:       alert.Service{Dependencies: dependencies},
		invitations:  invitation.Service{Dependencies: dependencies},
		plans:        plan.Service{Dependencies: dependencies, Verifier: options.ReceiptVerifier},
		team:         team.Service{Dependencies: dependencies},
		spreadsheets: spreadsheet.NewService(dependencies.DB),
	}
}
