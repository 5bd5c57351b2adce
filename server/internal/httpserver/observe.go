package httpserver

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	requestIDHeader = "X-Request-Id"
	unmatchedRoute  = "unmatched"
	// statusClientClosed is nginx's code for a request that its client abandoned. Phones often lose
	// their signal mid-request, and that is not a server error.
	statusClientClosed = 499
)

// requestRecord collects what the log line and the metrics report about one request.
type requestRecord struct {
	// route is the method and the path pattern. The URL is never logged: it can hold coordinates.
	route  string
	writer middleware.WrapResponseWriter
	err    error
}

type requestRecordKey struct{}

func getRequestRecord(r *http.Request) *requestRecord {
	return r.Context().Value(requestRecordKey{}).(*requestRecord)
}

// observeRequests gives each request an ID, one log line and a duration sample.
func observeRequests(routes chi.Routes, logger *slog.Logger, metrics prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "laydown_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			requestID := uuid.NewString()
			w.Header().Set(requestIDHeader, requestID)
			record := &requestRecord{route: findRoute(routes, r), writer: middleware.NewWrapResponseWriter(w, r.ProtoMajor)}

			next.ServeHTTP(record.writer, r.WithContext(context.WithValue(r.Context(), requestRecordKey{}, record)))

			duration := time.Since(startTime)
			// Only an upgraded connection ends without a status.
			status := cmp.Or(record.writer.Status(), http.StatusSwitchingProtocols)
			if record.err != nil && r.Context().Err() != nil {
				status = statusClientClosed
			}
			durations.WithLabelValues(record.route, strconv.Itoa(status)).Observe(duration.Seconds())

			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("route", record.route),
				slog.Int("status", status),
				slog.Int64("duration_ms", duration.Milliseconds()),
			}
			if record.err != nil {
				attributes = append(attributes, slog.String("error", record.err.Error()))
			}
			level := slog.LevelInfo
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
			}
			logger.LogAttrs(r.Context(), level, "request", attributes...)
		})
	}
}

// findRoute matches the same path that chi routes by.
func findRoute(routes chi.Routes, r *http.Request) string {
	pattern := routes.Find(chi.NewRouteContext(), r.Method, cmp.Or(r.URL.RawPath, r.URL.Path))
	if pattern == "" {
		return unmatchedRoute
	}
	return r.Method + " " + pattern
}
