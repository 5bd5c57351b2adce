package httpserver_test

import (
	"fmt"
	"io"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
)

func TestDeclaredOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	unsentBody, writer := io.Pipe()
	defer writer.Close()
	request := client.NewRequest(http.MethodPost, "/sync", unsentBody)
	request.ContentLength = 10_000_001

	client.SendRequest(request).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestChunkedOversizedBodyIsRefused(t *testing.T) {
	client := testserver.NewClient(t, testserver.Start(t).URL)
	request := client.NewRequest(http.MethodPost, "/auth/request", strings.NewReader(strings.Repeat(" ", 64_001)))
	request.ContentLength = -1

	client.SendRequest(request).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestUnknownRouteIsJSONError(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	client.SendJSON(http.MethodGet, "/lakes", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDefaultUserLimitAllowsBurstOf300(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	for range 300 {
		client.SendJSON(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
	}
}

func limitUsersToOneRequest(config *app.Config, _ *app.Dependencies) {
	config.HTTP.UserRequestsPerMinute = 1
}

func TestUserOverLimitIsToldWhenToRetry(t *testing.T) {
	client := testserver.Start(t, limitUsersToOneRequest).CreateFreeUser()
	client.GetUser()

	response := client.SendJSON(http.MethodGet, "/me", nil)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestUsersHaveSeparateLimits(t *testing.T) {
	server := testserver.Start(t, limitUsersToOneRequest)
	server.CreateFreeUser().GetUser()

	server.CreateFreeUser().SendJSON(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

// listSignInStatuses allows one sign-in request per client IP, and sends one for each header value.
func listSignInStatuses(t *testing.T, trustedProxies []netip.Prefix, forwardedForValues ...string) []int {
	server := testserver.Start(t, func(config *app.Config, _ *app.Dependencies) {
		config.HTTP.SignInRequestsPerMinute, config.HTTP.TrustedProxies = 1, trustedProxies
	})
	client := testserver.NewClient(t, server.URL)
	var statuses []int
	for i, forwardedFor := range forwardedForValues {
		request := client.NewRequest(http.MethodPost, "/auth/request", strings.NewReader(fmt.Sprintf(`{"email": "%d@example.com"}`, i)))
		request.Header.Set("X-Forwarded-For", forwardedFor)
		statuses = append(statuses, client.SendRequest(request).Status)
	}
	return statuses
}

func TestSignInLimitIgnoresForwardedForByDefault(t *testing.T) {
	statuses := listSignInStatuses(t, nil, "192.0.2.1", "192.0.2.2")

	require.Equal(t, []int{http.StatusNoContent, http.StatusTooManyRequests}, statuses)
}

func TestSignInLimitUsesAddressAppendedByTrustedProxy(t *testing.T) {
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}

	statuses := listSignInStatuses(t, loopback, "192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1")

	require.Equal(t, []int{http.StatusNoContent, http.StatusNoContent, http.StatusTooManyRequests}, statuses)
}
