package sampleweather

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/weather"
)

var errFaultEnabled = fmt.Errorf("%w: the weatherUnavailable fault is enabled", weather.ErrUnavailable)

// FaultSwitch is a weather.Provider that can be made to fail. It wraps the cache, so cached lookups
// fail too.
type FaultSwitch struct {
	provider      weather.Provider
	isUnavailable atomic.Bool
}

// NewFaultSwitch returns a FaultSwitch that passes lookups to provider.
func NewFaultSwitch(provider weather.Provider) *FaultSwitch {
	return &FaultSwitch{provider: provider}
}

// SetUnavailable enables or disables the fault.
func (s *FaultSwitch) SetUnavailable(isUnavailable bool) { s.isUnavailable.Store(isUnavailable) }

// GetSnapshot implements weather.Provider.
func (s *FaultSwitch) GetSnapshot(ctx context.Context, lat, lng float64, at time.Time) (api.WeatherSnapshot, error) {
	if s.isUnavailable.Load() {
		return api.WeatherSnapshot{}, errFaultEnabled
	}
	return s.provider.GetSnapshot(ctx, lat, lng, at)
}

// ListSnapshots implements weather.Provider.
func (s *FaultSwitch) ListSnapshots(ctx context.Context, lat, lng float64, from, to time.Time) ([]api.WeatherSnapshot, error) {
	if s.isUnavailable.Load() {
		return nil, errFaultEnabled
	}
	return s.provider.ListSnapshots(ctx, lat, lng, from, to)
}

// ListDailyMeanAirTemps implements weather.Provider.
func (s *FaultSwitch) ListDailyMeanAirTemps(ctx context.Context, lat, lng float64, before time.Time) ([]float64, error) {
	if s.isUnavailable.Load() {
		return nil, errFaultEnabled
	}
	return s.provider.ListDailyMeanAirTemps(ctx, lat, lng, before)
}
