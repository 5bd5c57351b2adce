package app

import (
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/auth"
	"laydown/server/internal/billing"
	"laydown/server/internal/catalog"
	"laydown/server/internal/datasync"
	"laydown/server/internal/events"
	"laydown/server/internal/media"
	"laydown/server/internal/plan"
	"laydown/server/internal/weather"
)

// The aliases give each package's Handler a distinct field name when embedded.
type (
	accountHandler = account.Handler
	authHandler    = auth.Handler
	billingHandler = billing.Handler
	catalogHandler = catalog.Handler
	eventsHandler  = events.Handler
	mediaHandler   = media.Handler
	planHandler    = plan.Handler
	syncHandler    = datasync.Handler
	weatherHandler = weather.Handler
)

// handlers implements the generated interface with the methods of the feature handlers.
type handlers struct {
	*accountHandler
	*authHandler
	*billingHandler
	*catalogHandler
	*eventsHandler
	*mediaHandler
	*planHandler
	*syncHandler
	*weatherHandler
	healthHandler
}

func newHandlers(config Config, deps Dependencies, jobs *river.Client[pgx.Tx], eventStream *events.Handler) (api.StrictServerInterface, error) {
	catalogData, err := catalog.Load()
	if err != nil {
		return nil, fmt.Errorf("load the catalog: %w", err)
	}
	catalogRoutes, err := catalog.NewHandler(catalogData)
	if err != nil {
		return nil, err
	}
	mediaService := media.NewService(config.Media, deps.Pool, deps.ObjectStore, jobs)
	syncHooks := datasync.Hooks{
		OnCatchesNeedWeather: weather.NewQueue(jobs).EnqueueLookups,
		OnCatchesDeleted:     mediaService.DeleteCatchMedia,
	}
	return handlers{
		accountHandler: account.NewHandler(deps.Pool, mediaService.DeleteUserMedia),
		authHandler:    auth.NewHandler(deps.Pool, deps.Mailer, config.SignInCodeKey),
		billingHandler: billing.NewHandler(deps.Pool, config.ReceiptPublicKey),
		catalogHandler: catalogRoutes,
		eventsHandler:  eventStream,
		syncHandler:    datasync.NewHandler(deps.Pool, config.Quotas, syncHooks),
		healthHandler:  healthHandler{pool: deps.Pool},
		mediaHandler:   media.NewHandler(mediaService),
		weatherHandler: weather.NewHandler(deps.Weather),
		planHandler:    plan.NewHandler(deps.Pool, catalogData, deps.Weather, deps.Logger),
	}, nil
}
