package weather_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

const positionQuery = "?lat=34.423456&lng=-86.265432"

func TestWeatherRoutes(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	sendGet := func(t *testing.T, path string) testserver.Response {
		return client.WithTest(t).SendJSON(http.MethodGet, path, nil)
	}

	t.Run("snapshot is for the hour nearest to time", func(t *testing.T) {
		response := sendGet(t, "/weather"+positionQuery+"&time=2026-04-10T06:40:00-05:00")

		assert.Equal(t, testserver.BaseTime, testserver.DecodeBody[api.WeatherSnapshot](response, http.StatusOK).Time)
	})

	t.Run("absent or empty time defaults to now", func(t *testing.T) {
		for _, query := range []string{positionQuery, positionQuery + "&time="} {
			snapshot := testserver.DecodeBody[api.WeatherSnapshot](sendGet(t, "/weather"+query), http.StatusOK)

			assert.WithinDuration(t, time.Now(), snapshot.Time, time.Hour)
		}
	})

	t.Run("forecast runs from the current hour through 7 days", func(t *testing.T) {
		hours := testserver.DecodeBody[api.Forecast](sendGet(t, "/weather/forecast"+positionQuery), http.StatusOK).Hours

		require.Len(t, hours, 7*24+1)
		assert.WithinRange(t, hours[0].Time, time.Now().Add(-61*time.Minute), time.Now())
	})

	t.Run("invalid position is refused", func(t *testing.T) {
		for _, query := range []string{"?lat=91&lng=0", "?lat=0&lng=-181", "?lat=NaN&lng=0", "?lat=34"} {
			sendGet(t, "/weather"+query).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			sendGet(t, "/weather/forecast"+query).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	})

	t.Run("failed lookup is weather_unavailable", func(t *testing.T) {
		server.WeatherFault.SetUnavailable(true)
		defer server.WeatherFault.SetUnavailable(false)

		for _, path := range []string{"/weather", "/weather/forecast"} {
			sendGet(t, path+positionQuery).RequireError(http.StatusServiceUnavailable, api.ErrorCodeWeatherUnavailable)
		}
	})
}
