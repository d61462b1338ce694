package server

import (
	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
)

func listJobs(dependencies *platform.Dependencies) []jobs.Job {
	return []jobs.Job{}
}
