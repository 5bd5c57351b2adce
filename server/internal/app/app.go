// Package app composes the feature packages into the server that every entry point runs.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"golang.org/x/sync/errgroup"

	"laydown/server/internal/auth"
	"laydown/server/internal/billing"
	"laydown/server/internal/database"
	"laydown/server/internal/datasync"
	"laydown/server/internal/events"
	"laydown/server/internal/httpserver"
	"laydown/server/internal/media"
	"laydown/server/internal/objectstore"
	"laydown/server/internal/weather"
)

const (
	defaultQueueWorkerCount = 4
	// A queue starts at most MaxWorkers jobs per cooldown, so river's default of 100 ms would cap the
	// weather queue at 80 pushes per second.
	jobFetchCooldown = 20 * time.Millisecond
)

// Config holds the settings that all entry points share.
type Config struct {
	HTTPAddress string `env:"HTTP_ADDR" envDefault:":8080"`
	// MetricsAddress is where /metrics is served. Empty disables it.
	MetricsAddress   string            `env:"METRICS_ADDR"`
	LogLevel         slog.Level        `env:"LOG_LEVEL" envDefault:"info"`
	SignInCodeKey    auth.CodeKey      `env:"SIGN_IN_CODE_KEY,notEmpty"`
	ReceiptPublicKey billing.PublicKey `env:"RECEIPT_PUBLIC_KEY,notEmpty"`
	Database         database.Config
	HTTP             httpserver.Config
	Quotas           datasync.Quotas
	Media            media.Config
}

// Dependencies are the services that an entry point hands in.
type Dependencies struct {
	Pool        *pgxpool.Pool
	Logger      *slog.Logger
	Mailer      auth.Mailer
	ObjectStore *objectstore.Store
	Weather     weather.Provider
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before calling Run.
	Handler http.Handler

	logger         *slog.Logger
	jobs           *river.Client[pgx.Tx]
	hub            *events.Hub
	metricsAddress string
	metricsHandler http.Handler
}

// New wires an instance over a migrated database. It starts nothing.
func New(config Config, deps Dependencies) (*App, error) {
	jobs, err := newJobClient(deps)
	if err != nil {
		return nil, fmt.Errorf("create the job client: %w", err)
	}
	hub := events.NewHub(deps.Pool, deps.Logger)
	authenticator := auth.NewAuthenticator(deps.Pool)
	handlers, err := newHandlers(config, deps, jobs, events.NewHandler(hub, authenticator))
	if err != nil {
		return nil, err
	}
	registry := newMetricsRegistry(deps.Pool, hub)
	routerDeps := httpserver.Dependencies{Authenticator: authenticator, Logger: deps.Logger, Metrics: registry}
	return &App{
		Handler:        httpserver.NewRouter(config.HTTP, routerDeps, handlers),
		logger:         deps.Logger,
		jobs:           jobs,
		hub:            hub,
		metricsAddress: config.MetricsAddress,
		metricsHandler: newMetricsHandler(registry),
	}, nil
}

// Run serves requests on listener and works jobs until ctx is done, then shuts down gracefully.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)
	addresses := []any{"address", listener.Addr().String()}
	if a.metricsAddress != "" {
		metricsListener, err := net.Listen("tcp", a.metricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDR: %w", err)
		}
		addresses = append(addresses, "metrics_address", metricsListener.Addr().String())
		group.Go(func() error { return httpserver.Serve(ctx, metricsListener, a.metricsHandler, a.logger) })
	}
	if err := a.jobs.Start(ctx); err != nil {
		return fmt.Errorf("start the job client: %w", err)
	}
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	a.hub.WaitUntilListening()
	group.Go(func() error { return httpserver.Serve(ctx, listener, a.Handler, a.logger) })
	a.logger.InfoContext(ctx, "listening", addresses...)

	err := group.Wait()
	<-a.jobs.Stopped()
	return err
}

func newJobClient(deps Dependencies) (*river.Client[pgx.Tx], error) {
	config := &river.Config{
		FetchCooldown:   jobFetchCooldown,
		Logger:          deps.Logger,
		Queues:          map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: defaultQueueWorkerCount}},
		SoftStopTimeout: httpserver.ShutdownTimeout,
		Workers:         river.NewWorkers(),
	}
	auth.ConfigureJobs(config, deps.Pool)
	media.ConfigureJobs(config, deps.Pool, deps.ObjectStore)
	weather.ConfigureJobs(config, deps.Pool, deps.Weather)
	return river.NewClient(riverpgxv5.New(deps.Pool), config)
}
