package server

import (
	"ropeline/server/internal/account"
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/team"
)

func listJobs(dependencies *platform.Dependencies) []jobs.Job {
	return []jobs.Job{
		account.Service{Dependencies: dependencies}.NewResetMailJob(),
		team.Service{Dependencies: dependencies}.NewMailJob(),
	}
}
