package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"laydown/server/internal/api"
)

const (
	hourlyVariables = "temperature_2m,wind_speed_10m,wind_direction_10m,pressure_msl,precipitation,cloud_cover,weather_code"
	// archiveLagDays exceeds the 5 days by which the archive can trail the present.
	archiveLagDays   = 7
	maxResponseBytes = 8 << 20
)

// OpenMeteoClient is the Source that speaks the HTTP API of Open-Meteo.
type OpenMeteoClient struct {
	forecastEndpoint string
	archiveEndpoint  string
	httpClient       *http.Client
}

// NewOpenMeteoClient returns a client for the instances at two base URLs, which may be equal.
func NewOpenMeteoClient(forecastURL, archiveURL string) *OpenMeteoClient {
	return &OpenMeteoClient{
		forecastEndpoint: strings.TrimRight(forecastURL, "/") + "/v1/forecast",
		archiveEndpoint:  strings.TrimRight(archiveURL, "/") + "/v1/archive",
		httpClient:       &http.Client{},
	}
}

// Attribution implements Source. The data's license, CC BY 4.0, requires the link.
func (c *OpenMeteoClient) Attribution() api.Attribution {
	return api.Attribution{Text: "Weather data by Open-Meteo.com", URL: new("https://open-meteo.com/")}
}

// FetchReadings implements Source.
func (c *OpenMeteoClient) FetchReadings(ctx context.Context, cell GridCell, firstDay, lastDay Day) ([]Reading, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.buildURL(cell, firstDay, lastDay), nil)
	if err != nil {
		return nil, fmt.Errorf("build Open-Meteo request: %w", removeURL(err))
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("request Open-Meteo: %w", removeURL(err))
	}
	defer response.Body.Close()
	if err := checkStatus(response); err != nil {
		return nil, err
	}

	var body struct {
		Hourly hourlyColumns `json:"hourly"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode Open-Meteo response: %w", err)
	}
	return body.Hourly.listReadings(), nil
}

func (c *OpenMeteoClient) buildURL(cell GridCell, firstDay, lastDay Day) string {
	endpoint := c.forecastEndpoint
	if lastDay <= NewDay(time.Now())-archiveLagDays {
		endpoint = c.archiveEndpoint
	}
	query := url.Values{
		"latitude":        {strconv.FormatFloat(cell.Lat(), 'f', 1, 64)},
		"longitude":       {strconv.FormatFloat(cell.Lng(), 'f', 1, 64)},
		"start_date":      {firstDay.String()},
		"end_date":        {lastDay.String()},
		"hourly":          {hourlyVariables},
		"wind_speed_unit": {"ms"},
		"timeformat":      {"unixtime"},
		"timezone":        {"GMT"},
	}
	return endpoint + "?" + query.Encode()
}

// removeURL unwraps a url.Error, whose text holds the request URL and so the coordinates.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

// checkStatus leaves the response's reason out of its errors, because it can quote the coordinates.
func checkStatus(response *http.Response) error {
	switch response.StatusCode {
	case http.StatusOK:
		return nil
	case http.StatusBadRequest:
		return ErrRequestRejected
	case http.StatusTooManyRequests:
		if seconds, err := strconv.Atoi(response.Header.Get("Retry-After")); err == nil && seconds > 0 {
			return &RateLimitError{RetryAfter: time.Duration(seconds) * time.Second}
		}
	}
	return fmt.Errorf("request Open-Meteo: status %d", response.StatusCode)
}

// hourlyColumns holds parallel arrays. A missing value is null, with status 200.
type hourlyColumns struct {
	UnixTimes         []int64    `json:"time"`
	AirTempC          []*float64 `json:"temperature_2m"`
	WindSpeedMs       []*float64 `json:"wind_speed_10m"`
	WindDirDeg        []*float64 `json:"wind_direction_10m"`
	PressureHpa       []*float64 `json:"pressure_msl"`
	PrecipMm          []*float64 `json:"precipitation"`
	CloudCoverPercent []*float64 `json:"cloud_cover"`
	WeatherCode       []*float64 `json:"weather_code"`
}

func (c hourlyColumns) listReadings() []Reading {
	readings := make([]Reading, 0, len(c.UnixTimes))
	for index, unixTime := range c.UnixTimes {
		if !c.isRowComplete(index) {
			continue
		}
		readings = append(readings, Reading{
			Time: time.Unix(unixTime, 0).UTC(),
			Measurements: Measurements{
				AirTempC:          float32(*c.AirTempC[index]),
				WindSpeedMs:       float32(*c.WindSpeedMs[index]),
				PressureHpa:       float32(*c.PressureHpa[index]),
				PrecipMm:          float32(*c.PrecipMm[index]),
				WindDirDeg:        uint16(math.Round(*c.WindDirDeg[index])),
				CloudCoverPercent: uint8(math.Round(*c.CloudCoverPercent[index])),
				WeatherCode:       uint8(*c.WeatherCode[index]),
			},
		})
	}
	return readings
}

func (c hourlyColumns) isRowComplete(index int) bool {
	for _, column := range [][]*float64{
		c.AirTempC, c.WindSpeedMs, c.WindDirDeg, c.PressureHpa, c.PrecipMm, c.CloudCoverPercent, c.WeatherCode,
	} {
		if index >= len(column) || column[index] == nil {
			return false
		}
	}
	return true
}
