package server

import (
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/team"
)

func listJobs(dependencies *platform.Dependencies) []jobs.Job {
	return []jobs.Job{
		team.Service{Dependencies: dependencies}.NewMailJob(),
	}
}
