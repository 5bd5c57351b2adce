package app

import (
	"context"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"laydown/server/internal/events"
)

const jobCountTimeout = 5 * time.Second

var jobCountDesc = prometheus.NewDesc("laydown_jobs",
	"Uncompleted jobs in the queue that all instances share.", []string{"kind", "state"}, nil)

func newMetricsRegistry(pool *pgxpool.Pool, hub *events.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		jobCountCollector{pool: pool},
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "laydown_websocket_connections", Help: "Open WebSocket connections."},
			func() float64 { return float64(hub.CountSubscriptions()) }),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "laydown_database_connections_in_use", Help: "Acquired pool connections."},
			func() float64 { return float64(pool.Stat().AcquiredConns()) }),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Name: "laydown_database_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() }),
	)
	return registry
}

func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	// A database outage drops only the job counts from a scrape.
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}

// jobCountCollector queries the job table on each scrape.
type jobCountCollector struct {
	pool *pgxpool.Pool
}

// Describe implements prometheus.Collector.
func (jobCountCollector) Describe(descs chan<- *prometheus.Desc) { descs <- jobCountDesc }

// Collect implements prometheus.Collector.
func (c jobCountCollector) Collect(metrics chan<- prometheus.Metric) {
	if err := c.collectJobCounts(metrics); err != nil {
		metrics <- prometheus.NewInvalidMetric(jobCountDesc, err)
	}
}

func (c jobCountCollector) collectJobCounts(metrics chan<- prometheus.Metric) error {
	ctx, cancel := context.WithTimeout(context.Background(), jobCountTimeout)
	defer cancel()
	rows, err := c.pool.Query(ctx, `
		SELECT kind, state::text, count(*) FROM river_job WHERE state <> 'completed' GROUP BY kind, state`)
	if err != nil {
		return err
	}
	var kind, state string
	var jobCount float64
	_, err = pgx.ForEachRow(rows, []any{&kind, &state, &jobCount}, func() error {
		metrics <- prometheus.MustNewConstMetric(jobCountDesc, prometheus.GaugeValue, jobCount, kind, state)
		return nil
	})
	return err
}
