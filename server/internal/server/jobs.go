package server

import (
	"ropeline/server/internal/account"
	"ropeline/server/internal/alert"
	"ropeline/server/internal/cover"
	"ropeline/server/internal/invitation"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/purge"
	"ropeline/server/internal/team"
)

func listJobs(dependencies *platform.Dependencies) []jobs.Job {
	return []jobs.Job{
		alert.Service{Dependencies: dependencies}.NewDeliveryJob(),
		invitation.Service{Dependencies: dependencies}.NewMailJob(),
		account.Service{Dependencies: dependencies}.NewResetMailJob(),
		team.Service{Dependencies: dependencies}.NewMailJob(),
		cover.NewDeletionJob(dependencies),
		purge.NewJob(dependencies.DB),
	}
}
