package weather

import (
	"context"
	"math"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const forecastDuration = 7 * hoursPerDay * time.Hour

// Handler serves /weather.
type Handler struct {
	provider Provider
}

// NewHandler returns a Handler.
func NewHandler(provider Provider) *Handler {
	return &Handler{provider: provider}
}

// GetWeather implements GET /weather.
func (h *Handler) GetWeather(ctx context.Context, request api.GetWeatherRequestObject) (api.GetWeatherResponseObject, error) {
	params := request.Params
	if err := validatePosition(params.Lat, params.Lng); err != nil {
		return nil, err
	}
	at := time.Now()
	// An empty time parameter binds as the zero instant.
	if params.Time != nil && !params.Time.IsZero() {
		at = *params.Time
	}
	snapshot, err := h.provider.GetSnapshot(ctx, params.Lat, params.Lng, at)
	if err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeWeatherUnavailable, "no weather is available for this position and time")
	}
	return api.GetWeather200JSONResponse(snapshot), nil
}

// GetForecast implements GET /weather/forecast.
func (h *Handler) GetForecast(ctx context.Context, request api.GetForecastRequestObject) (api.GetForecastResponseObject, error) {
	params := request.Params
	if err := validatePosition(params.Lat, params.Lng); err != nil {
		return nil, err
	}
	currentHour := time.Now().Truncate(time.Hour)
	snapshots, err := h.provider.ListSnapshots(ctx, params.Lat, params.Lng, currentHour, currentHour.Add(forecastDuration))
	if err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeWeatherUnavailable, "no forecast is available for this position")
	}
	return api.GetForecast200JSONResponse{Hours: snapshots}, nil
}

// validatePosition negates its comparisons so that they also reject NaN.
func validatePosition(lat, lng float64) error {
	if !(math.Abs(lat) <= 90) {
		return apierror.New(api.ErrorCodeInvalidRequest, "lat must be between -90 and 90, got %g", lat)
	}
	if !(math.Abs(lng) <= 180) {
		return apierror.New(api.ErrorCodeInvalidRequest, "lng must be between -180 and 180, got %g", lng)
	}
	return nil
}
