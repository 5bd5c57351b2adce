package main

import (
	"bytes"
	"context"
	"encoding/json"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// blockedPush is a request that has written its catches and waits before committing.
type blockedPush struct {
	release func()
	// status receives the response's status, or 0 if the connection failed.
	status chan int
}

func startBlockedPush(t *testing.T, server *testserver.Server, client *testserver.Client, changes []api.Change) blockedPush {
	server.ExecSQL(`
		CREATE FUNCTION wait_for_release() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
		CREATE TRIGGER wait_for_release AFTER INSERT ON catches EXECUTE FUNCTION wait_for_release()`)
	lockTx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	push := blockedPush{release: func() { _ = lockTx.Rollback(context.Background()) }, status: make(chan int, 1)}
	t.Cleanup(push.release)
	_, err = lockTx.Exec(t.Context(), `SELECT pg_advisory_xact_lock(1)`)
	require.NoError(t, err)

	body, err := json.Marshal(api.PushRequest{Changes: changes})
	require.NoError(t, err)
	request := client.NewRequest(http.MethodPost, "/sync", bytes.NewReader(body))
	go func() {
		defer close(push.status)
		if response, err := http.DefaultClient.Do(request); err == nil {
			defer response.Body.Close()
			push.status <- response.StatusCode
		}
	}()
	testserver.WaitUntil(t, "the push waits for the lock", func() bool {
		return server.CountRows(`pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`) == 1
	})
	return push
}

func TestPushKilledBeforeCommitIsRetriedWithoutLossOrDuplicates(t *testing.T) {
	deployment := testserver.NewDeployment(t)
	process := deployment.StartProcess()
	client := deployment.CreateFreeUser()
	client.PushChanges(testserver.NewCatchChanges(10)...)
	interruptedChanges := testserver.NewCatchChanges(500)
	push := startBlockedPush(t, deployment.Server, client, interruptedChanges)

	process.Kill()
	push.release()
	client.BaseURL = deployment.StartProcess().URL

	require.Zero(t, <-push.status)
	require.Len(t, client.PullAll().Catches, 10)
	client.PushChanges(interruptedChanges...)
	require.Len(t, client.PullAll().Catches, 510)
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	deployment := testserver.NewDeployment(t)
	process := deployment.StartProcess()
	push := startBlockedPush(t, deployment.Server, deployment.CreateFreeUser(), testserver.NewCatchChanges(1))

	var shutdown errgroup.Group
	shutdown.Go(process.Stop)
	testserver.WaitUntil(t, "the server stops listening", func() bool {
		conn, err := net.Dial("tcp", strings.TrimPrefix(process.URL, "http://"))
		if err == nil {
			conn.Close()
		}
		return err != nil
	})
	push.release()

	require.Equal(t, http.StatusOK, <-push.status)
	require.NoError(t, shutdown.Wait())
}

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	deployment := testserver.NewDeployment(t)
	process := deployment.StartProcess()
	client := deployment.CreateFreeUser()
	client.SaveRecords(testserver.NewCatch())
	client.OpenEvents()

	metrics := string(client.WithBaseURL(process.MetricsURL).SendJSON(http.MethodGet, "", nil).Body)

	require.Contains(t, metrics, `laydown_http_request_duration_seconds_count{route="POST /sync",status="200"} 1`)
	require.Contains(t, metrics, `laydown_jobs{kind="attach_weather"`)
	require.Contains(t, metrics, "laydown_websocket_connections 1")
}

func TestPublicAddressServesNoMetricsOrDevRoutes(t *testing.T) {
	deployment := testserver.NewDeployment(t)
	deployment.StartProcess()
	client := deployment.CreateFreeUser()

	for _, path := range []string{"/metrics", "/dev/sign-in-code?email=" + client.User.Email} {
		client.SendJSON(http.MethodGet, path, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
