package app_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/faultproxy"
	"laydown/server/dev/testdb"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/datasync"
)

// startProxiedInstance runs a second instance that reaches first's database through a proxy.
func startProxiedInstance(t *testing.T, first *testserver.Server) (*testserver.Server, *faultproxy.Proxy) {
	config := first.Pool.Config().ConnConfig
	_, databaseAddress := pgconn.NetworkAddress(config.Host, config.Port)
	proxy := faultproxy.Start(t, databaseAddress)
	databaseURL := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: proxy.Address, Path: config.Database}
	return testserver.Start(t, testserver.WithPool(testdb.Connect(t, databaseURL.String()))), proxy
}

func TestLiveUpdateCrossesInstances(t *testing.T) {
	first := testserver.Start(t)
	second, _ := startProxiedInstance(t, first)
	phone := first.CreateFreeUser()
	tablet := phone.WithBaseURL(second.URL)
	stream := tablet.OpenEvents()

	phone.SaveRecords(testserver.NewCatch())

	stream.RequireChanged()
	require.Len(t, tablet.PullAll().Catches, 1)
}

func TestLakeLimitHoldsAcrossInstances(t *testing.T) {
	first := testserver.Start(t)
	second, _ := startProxiedInstance(t, first)
	phone := first.CreateFreeUser()
	clients := []*testserver.Client{phone, phone.WithBaseURL(second.URL)}

	testserver.RunConcurrently(20, func(i int) api.ChangeStatus { return clients[i%2].PushRecord(testserver.NewLake()).Status })

	require.Len(t, phone.PullAll().Lakes, 1)
}

func TestDatabaseOutageIsUnavailableNotUnauthorized(t *testing.T) {
	server, proxy := startProxiedInstance(t, testserver.Start(t))
	client := server.CreateFreeUser()

	proxy.SetAvailable(false)

	// The first requests fail on cut connections, and the later ones on connecting.
	for range 6 {
		client.SendJSON(http.MethodGet, "/sync", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	server, proxy := startProxiedInstance(t, testserver.Start(t))
	client := testserver.NewClient(t, server.URL)
	client.SendJSON(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusOK)

	proxy.SetAvailable(false)

	client.SendJSON(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusServiceUnavailable)
	client.SendJSON(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)
}

func TestSyncAndJobsResumeAfterDatabaseOutage(t *testing.T) {
	first := testserver.Start(t)
	server, proxy := startProxiedInstance(t, first)
	client := server.CreateFreeUser()
	first.Stop()
	body := api.PushRequest{Changes: testserver.NewCatchChanges(3)}
	proxy.SetAvailable(false)
	client.SendJSON(http.MethodPost, "/sync", body).RequireStatus(http.StatusServiceUnavailable)

	proxy.SetAvailable(true)

	testserver.WaitUntil(t, "the push succeeds", func() bool {
		return client.SendJSON(http.MethodPost, "/sync", body).Status == http.StatusOK
	})
	testserver.WaitUntil(t, "the catches have weather", func() bool { return first.CountRows("catches WHERE weather IS NOT NULL") == 3 })
}

func TestChangeDuringListenerOutageIsAnnouncedAfterReconnect(t *testing.T) {
	first := testserver.Start(t)
	second, proxy := startProxiedInstance(t, first)
	phone := first.CreateFreeUser()
	stream := phone.WithBaseURL(second.URL).OpenEvents()
	proxy.SetAvailable(false)
	phone.SaveRecords(testserver.NewLake())

	proxy.SetAvailable(true)

	stream.RequireChanged()
}

// restoredDevice synced lostChanges and reached cursor after the backup that its server now runs on.
type restoredDevice struct {
	*testserver.Client
	cursor                       string
	backedUpChanges, lostChanges []api.Change
}

func restoreOlderBackup(t *testing.T) (*testserver.Server, restoredDevice) {
	server := testserver.Start(t)
	databaseURL := server.Pool.Config().ConnString()
	device := restoredDevice{
		Client:          server.CreateProUser(),
		backedUpChanges: []api.Change{testserver.NewChange(testserver.NewLake())},
		lostChanges:     testserver.NewCatchChanges(2),
	}
	device.PushChanges(device.backedUpChanges...)
	server.Stop()
	server.Pool.Close()
	backupURL := testdb.CreateCopy(t, databaseURL)

	server = testserver.Start(t, testserver.WithPool(testdb.Connect(t, databaseURL)))
	device.BaseURL = server.URL
	device.PushChanges(device.lostChanges...)
	device.cursor = device.PullAll().Cursor
	server.Stop()

	server = testserver.Start(t, testserver.WithPool(testdb.Connect(t, backupURL)))
	device.BaseURL = server.URL
	return server, device
}

func TestRestoreWithoutEpochRotationRefusesCursorFromLostHistory(t *testing.T) {
	_, device := restoreOlderBackup(t)

	device.SendJSON(http.MethodGet, "/sync?since="+device.cursor, nil).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
}

func TestEpochRotationAfterRestoreRecoversLostRecords(t *testing.T) {
	server, device := restoreOlderBackup(t)
	require.NoError(t, datasync.RotateEpoch(t.Context(), server.Pool))
	// Another device's catches reuse the lost revisions, so the old cursor would skip them.
	device.PushChanges(testserver.NewCatchChanges(10)...)

	device.SendJSON(http.MethodGet, "/sync?since="+device.cursor, nil).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
	device.PushChanges(append(device.backedUpChanges, device.lostChanges...)...)

	records := device.PullAll()
	require.Equal(t, []int{1, 12}, []int{len(records.Lakes), len(records.Catches)})
}
