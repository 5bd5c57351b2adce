package main

import (
	"context"
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/faultproxy"
	"laydown/server/dev/pgadmin"
	"laydown/server/dev/serverprocess"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func signIn(t *testing.T, baseURL, email string) *testserver.Client {
	client := testserver.NewClient(t, baseURL)
	client.RequestCode(email).RequireStatus(http.StatusNoContent)
	response := client.SendJSON(http.MethodGet, "/dev/sign-in-code?email="+email, nil)
	code := testserver.DecodeBody[map[string]string](response, http.StatusOK)["code"]
	client.Token = testserver.DecodeBody[api.Session](client.VerifyCode(email, code), http.StatusOK).Token
	return client
}

func requestReceipt(client *testserver.Client, body map[string]any) string {
	return testserver.DecodeBody[map[string]string](client.SendJSON(http.MethodPost, "/dev/receipts", body), http.StatusOK)["receipt"]
}

// The subtests share one executable and one database, which the first start has to create.
func TestDevEntry(t *testing.T) {
	executablePath, err := serverprocess.Build(t.Context(), serverprocess.DevEntry, t.TempDir())
	require.NoError(t, err)
	databaseURL, err := pgadmin.NewTemporaryURL("laydown_test")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pgadmin.DropDatabase(context.Background(), databaseURL)) })
	variables := append(serverprocess.ListStandInVariables(t.TempDir()), "DATABASE_URL="+databaseURL, "DATABASE_MAX_CONNECTIONS=4")
	startProcess := func(t *testing.T) string {
		process, err := serverprocess.Start(t.Context(), []string{executablePath}, variables, t.Output())
		require.NoError(t, err)
		t.Cleanup(process.Kill)
		return process.URL
	}
	baseURL := startProcess(t)

	t.Run("seeds the demo accounts", func(t *testing.T) {
		require.True(t, signIn(t, baseURL, "pro@example.com").GetUser().IsPro)
		require.Len(t, signIn(t, baseURL, "free@example.com").PullAll().Lakes, 1)
	})

	t.Run("accepts a receipt that an earlier process issued", func(t *testing.T) {
		client := signIn(t, baseURL, "subscriber@example.com")
		receipt := requestReceipt(client, map[string]any{"offerId": "pro_yearly"})

		client.WithBaseURL(startProcess(t)).SubmitReceipt(receipt).RequireStatus(http.StatusOK)
	})

	t.Run("issues a receipt with the requested expiry", func(t *testing.T) {
		client := signIn(t, baseURL, "lapsed@example.com")

		receipt := requestReceipt(client, map[string]any{"offerId": "pro_monthly", "expiresAt": time.Now().Add(-time.Hour)})

		client.SubmitReceipt(receipt).RequireError(http.StatusBadRequest, api.ErrorCodeReceiptExpired)
	})

	t.Run("fails cached weather while the fault is set", func(t *testing.T) {
		client := signIn(t, baseURL, "weather@example.com")
		var statuses []int

		for _, isUnavailable := range []bool{false, true, false} {
			client.SendJSON(http.MethodPut, "/dev/faults", map[string]bool{"weatherUnavailable": isUnavailable})
			statuses = append(statuses, client.SendJSON(http.MethodGet, "/weather?lat=34.4&lng=-86.3", nil).Status)
		}

		require.Equal(t, []int{http.StatusOK, http.StatusServiceUnavailable, http.StatusOK}, statuses)
	})

	t.Run("accepts a query token only where browsers send no headers", func(t *testing.T) {
		query := "?token=" + signIn(t, baseURL, "browser@example.com").Token
		browser := testserver.NewClient(t, baseURL)

		browser.SendJSON(http.MethodGet, "/media/absent.jpg"+query, nil).RequireStatus(http.StatusNotFound)
		browser.SendJSON(http.MethodGet, "/events"+query, nil).RequireStatus(http.StatusBadRequest)
		browser.SendJSON(http.MethodGet, "/me"+query, nil).RequireStatus(http.StatusUnauthorized)
	})

	t.Run("allows only local origins", func(t *testing.T) {
		browser := testserver.NewClient(t, baseURL)
		for origin, isExpected := range map[string]bool{"http://localhost:8082": true, "http://192.168.1.5:8082": true, "https://example.com": false} {
			request := browser.NewRequest(http.MethodGet, "/healthz", nil)
			request.Header.Set("Origin", origin)
			require.Equal(t, isExpected, browser.SendRequest(request).Header.Get("Access-Control-Allow-Origin") == origin, origin)
		}
	})

	t.Run("reports an unreachable database in one line", func(t *testing.T) {
		proxy := faultproxy.Start(t, "")
		proxy.SetAvailable(false)
		command := exec.CommandContext(t.Context(), executablePath)
		command.Env = append(serverprocess.ListStandInVariables(t.TempDir()), "DATABASE_URL=postgres://"+proxy.Address+"/laydown")

		output, err := command.CombinedOutput()

		require.Error(t, err)
		require.Contains(t, string(output), "cannot connect to PostgreSQL at DATABASE_URL")
		require.Equal(t, 1, strings.Count(string(output), "\n"))
	})
}
