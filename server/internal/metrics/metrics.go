// Package metrics collects one server's Prometheus metrics and serves them on their own listener.
package metrics

import (
	"database/sql"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Metrics holds the collectors of one server.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// New returns Metrics that read pool and call countSockets on each scrape.
func New(pool *sql.DB, countSockets func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "ropeline"),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "ropeline_open_sockets", Help: "Authenticated WebSocket connections."},
		func() float64 { return float64(countSockets()) },
	)
	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ropeline_http_request_duration_seconds",
			Help: "Time from a complete request to its response.",
		}, []string{"method", "route", "status"}),
		jobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ropeline_job_runs_total",
			Help: "Finished runs of background jobs.",
		}, []string{"job_name", "result"}),
	}
}

// RecordRequest counts one response. route must be a pattern: a path can hold a link token.
func (m *Metrics) RecordRequest(method, route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RecordJobRun counts one run, which failed unless err is nil.
func (m *Metrics) RecordJobRun(jobName string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobRuns.WithLabelValues(jobName, result).Inc()
}
