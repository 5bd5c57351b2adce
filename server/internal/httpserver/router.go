// Package httpserver wraps the API handlers with authentication, limits, logging and metrics.
package httpserver

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/auth"
	"laydown/server/internal/requestctx"
)

// Config holds the rate limits, which each instance counts on its own.
type Config struct {
	// TrustedProxies are the peers whose X-Forwarded-For header identifies the client.
	TrustedProxies          []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
	SignInRequestsPerMinute int            `env:"RATE_LIMIT_SIGN_IN_PER_MINUTE" envDefault:"30"`
	UserRequestsPerMinute   int            `env:"RATE_LIMIT_USER_PER_MINUTE" envDefault:"1200"`
}

// Dependencies are what the middleware needs.
type Dependencies struct {
	Authenticator *auth.Authenticator
	Logger        *slog.Logger
	Metrics       prometheus.Registerer
}

// NewRouter serves handlers on the routes of openapi.yaml.
func NewRouter(config Config, deps Dependencies, handlers api.StrictServerInterface) http.Handler {
	router := chi.NewRouter()
	router.Use(
		observeRequests(router, deps.Logger, deps.Metrics),
		recoverPanics,
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		middleware.SetHeader("Cache-Control", "no-store"),
		enforceTimeout,
		resolveClientIP(config.TrustedProxies),
		controlAccess(config, deps.Authenticator),
		limitBodySize,
		middleware.Maybe(compressResponse, func(r *http.Request) bool { return getRoutePolicy(r).isCompressed }),
	)
	router.NotFound(writeRouteNotFound)
	router.MethodNotAllowed(writeRouteNotFound)

	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{exposeRequest},
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: writeBindingError, ResponseErrorHandlerFunc: writeError})
	return api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeBindingError})
}

func compressResponse(next http.Handler) http.Handler { return gzhttp.GzipHandler(next) }

func writeRouteNotFound(w http.ResponseWriter, r *http.Request) {
	writeError(w, r, apierror.New(api.ErrorCodeNotFound, "no route matches %s %.100s", r.Method, r.URL.Path))
}

func exposeRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(requestctx.WithRequest(ctx, r), w, r, request)
	}
}
