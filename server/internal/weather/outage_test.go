package weather_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/faultproxy"
	"laydown/server/dev/sampleweather"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/weather"
)

// saveCatchDuringOutage returns once the catch's first lookup through the production client has failed.
func saveCatchDuringOutage(t *testing.T, catch api.Catch) (*testserver.Server, *testserver.Client, *faultproxy.Proxy) {
	t.Helper()
	source := httptest.NewServer(http.HandlerFunc(sampleweather.ServeOpenMeteo))
	t.Cleanup(source.Close)
	proxy := faultproxy.Start(t, source.Listener.Addr().String())
	proxy.SetAvailable(false)
	server, client := startWithSource(t, weather.NewOpenMeteoClient("http://"+proxy.Address, "http://"+proxy.Address))

	client.SaveRecords(catch)
	testserver.WaitUntil(t, "the lookup has failed", func() bool {
		return server.CountRows("river_job WHERE kind = 'attach_weather' AND cardinality(errors) > 0") == 1
	})
	return server, client, proxy
}

func TestCatchGetsWeatherAfterSourceOutage(t *testing.T) {
	catch := testserver.NewCatch()
	_, client, proxy := saveCatchDuringOutage(t, catch)
	require.Nil(t, client.PullCatch(catch.ID).Weather)

	proxy.SetAvailable(true)

	assert.Equal(t, catch.CaughtAt, waitForWeather(t, client, catch).Weather.Time)
}

func TestSourceOutageLeavesNoCoordinateInLogsOrJobs(t *testing.T) {
	// The leading character class keeps the seconds of a timestamp or a duration from matching.
	const coordinatePattern = `latitude|-86\.[23]|[^:0-9]34\.42345`
	server, client, _ := saveCatchDuringOutage(t, testserver.NewCatch())

	client.SendJSON(http.MethodGet, "/weather"+positionQuery, nil).RequireStatus(http.StatusServiceUnavailable)
	server.Stop()

	require.Contains(t, server.Logs.String(), "request Open-Meteo")
	assert.NotRegexp(t, coordinatePattern, server.Logs.String())
	assert.Zero(t, server.CountRows("river_job WHERE river_job::text ~ $1", coordinatePattern))
}
