package httpserver_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/httpserver"
)

// faultyHandlers panics on /healthz and hangs on /readyz.
type faultyHandlers struct{ api.StrictServerInterface }

func (faultyHandlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	panic("internal detail")
}

func (faultyHandlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	<-ctx.Done()
	return nil, ctx.Err()
}

func startFaultyRouter(t *testing.T) *testserver.Client {
	deps := httpserver.Dependencies{Logger: slog.New(slog.DiscardHandler), Metrics: prometheus.NewRegistry()}
	server := httptest.NewServer(httpserver.NewRouter(httpserver.Config{}, deps, faultyHandlers{}))
	t.Cleanup(server.Close)
	return testserver.NewClient(t, server.URL)
}

func TestPanicBecomesInternalErrorWithoutDetail(t *testing.T) {
	response := startFaultyRouter(t).SendJSON(http.MethodGet, "/healthz", nil)

	body := response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	require.Equal(t, "internal server error", body.Message)
}

func TestHangingHandlerTimesOutAsUnavailable(t *testing.T) {
	response := startFaultyRouter(t).SendJSON(http.MethodGet, "/readyz", nil)

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestPullIsCompressedForClientsThatAcceptGzip(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	client.PushChanges(testserver.NewCatchChanges(10)...)
	request := client.NewRequest(http.MethodGet, "/sync", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	require.Equal(t, "gzip", client.SendRequest(request).Header.Get("Content-Encoding"))
}
