package weather

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const twoHourResponse = `{"latitude":34.41,"longitude":-86.29,"utc_offset_seconds":0,"hourly":{
	"time":[1775822400,1775826000],"temperature_2m":[14.2,15.0],"wind_speed_10m":[3.61,0.00],
	"wind_direction_10m":[214,360],"pressure_msl":[1016.4,1015.9],"precipitation":[0.00,1.20],
	"cloud_cover":[37,100],"weather_code":[1,95]}}`

func fetchFromURL(t *testing.T, baseURL string) ([]Reading, error) {
	t.Helper()
	today := NewDay(testNoon)
	return NewOpenMeteoClient(baseURL, baseURL).FetchReadings(t.Context(), NewGridCell(testLat, testLng), today, today)
}

func fetchFromResponse(t *testing.T, status int, body string) ([]Reading, error) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", "90")
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}))
	defer server.Close()
	return fetchFromURL(t, server.URL)
}

func TestOpenMeteoDecodesHourlyColumns(t *testing.T) {
	readings, err := fetchFromResponse(t, http.StatusOK, twoHourResponse)

	require.NoError(t, err)
	assert.Equal(t, []Reading{
		{testNoon, Measurements{AirTempC: 14.2, WindSpeedMs: 3.61, WindDirDeg: 214, PressureHpa: 1016.4, CloudCoverPercent: 37, WeatherCode: 1}},
		{testNoon.Add(time.Hour), Measurements{AirTempC: 15, WindDirDeg: 360, PressureHpa: 1015.9, PrecipMm: 1.2, CloudCoverPercent: 100, WeatherCode: 95}},
	}, readings)
}

func TestOpenMeteoOmitsIncompleteHour(t *testing.T) {
	for name, pressures := range map[string]string{"null value": "[1016.4,null]", "short column": "[1016.4]"} {
		t.Run(name, func(t *testing.T) {
			readings, err := fetchFromResponse(t, http.StatusOK, strings.Replace(twoHourResponse, "[1016.4,1015.9]", pressures, 1))

			require.NoError(t, err)
			require.Len(t, readings, 1)
			assert.Equal(t, testNoon, readings[0].Time)
		})
	}
}

func TestOpenMeteoQueryHoldsRoundedCoordinates(t *testing.T) {
	client, today := NewOpenMeteoClient("http://127.0.0.1:1", "http://127.0.0.1:1"), NewDay(testNoon)

	requestURL, err := url.Parse(client.buildURL(NewGridCell(testLat, testLng), today-1, today))

	require.NoError(t, err)
	assert.Equal(t, url.Values{
		"latitude": {"34.4"}, "longitude": {"-86.3"}, "start_date": {"2026-04-09"}, "end_date": {"2026-04-10"},
		"hourly": {hourlyVariables}, "wind_speed_unit": {"ms"}, "timeformat": {"unixtime"}, "timezone": {"GMT"},
	}, requestURL.Query())
}

func TestOpenMeteoUsesArchiveOnlyBeyondItsLag(t *testing.T) {
	client, today := NewOpenMeteoClient("http://127.0.0.1:1/", "http://127.0.0.1:2"), NewDay(time.Now())

	assert.Contains(t, client.buildURL(GridCell{}, today-36, today-5), "http://127.0.0.1:1/v1/forecast?")
	assert.Contains(t, client.buildURL(GridCell{}, today-37, today-7), "http://127.0.0.1:2/v1/archive?")
}

func TestOpenMeteoStatus400IsPermanent(t *testing.T) {
	_, err := fetchFromResponse(t, http.StatusBadRequest, `{"error":true,"reason":"start_date is out of range"}`)

	assert.ErrorIs(t, err, ErrRequestRejected)
}

func TestOpenMeteoStatus429CarriesRetryAfter(t *testing.T) {
	_, err := fetchFromResponse(t, http.StatusTooManyRequests, `{"error":true}`)

	assert.Equal(t, &RateLimitError{RetryAfter: 90 * time.Second}, err)
}

func TestOpenMeteoOutageAndTruncatedBodyAreRetryable(t *testing.T) {
	for status, body := range map[int]string{http.StatusServiceUnavailable: "", http.StatusOK: twoHourResponse[:150]} {
		_, err := fetchFromResponse(t, status, body)

		require.Error(t, err)
		assert.NotErrorIs(t, err, ErrRequestRejected)
	}
}

func TestOpenMeteoErrorsHoldNoCoordinate(t *testing.T) {
	closedServer := httptest.NewServer(http.NotFoundHandler())
	closedServer.Close()
	_, connectionErr := fetchFromURL(t, closedServer.URL)
	_, parseErr := fetchFromURL(t, "http://invalid host")
	_, statusErr := fetchFromResponse(t, http.StatusBadRequest, `{"error":true,"reason":"No data at 34.4, -86.3"}`)

	for _, err := range []error{connectionErr, parseErr, statusErr} {
		require.Error(t, err)
		assert.NotRegexp(t, `34\.4|86\.3`, err.Error())
	}
}
