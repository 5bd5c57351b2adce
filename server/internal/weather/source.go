// Package weather turns the hourly readings of a weather source into cached snapshots and attaches
// them to catches.
//
// A position is an angler's secret spot. It is rounded to a GridCell before it reaches a Source,
// and neither form appears in a log, an error or a job argument.
package weather

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"laydown/server/internal/api"
)

var (
	// ErrUnavailable is wrapped by the error of every failed lookup.
	ErrUnavailable = errors.New("weather is unavailable")
	// ErrNoReadings means that the source answered but has no values for the requested hours yet.
	ErrNoReadings = errors.New("source has no readings for the requested hours")
	// ErrRequestRejected means that the source refused the request, so a retry cannot succeed.
	ErrRequestRejected = errors.New("source rejected the request")
)

// RateLimitError reports the delay that a rate-limited source asked for.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("source is rate limited, retry after %s", e.RetryAfter)
}

// Source supplies hourly readings.
type Source interface {
	// FetchReadings returns the readings from firstDay through lastDay. It omits unknown hours.
	FetchReadings(ctx context.Context, cell GridCell, firstDay, lastDay Day) ([]Reading, error)
	// Attribution returns the credit that the app shows with the readings.
	Attribution() api.Attribution
}

// Reading holds the measurements of one whole UTC hour.
type Reading struct {
	Time time.Time
	Measurements
}

// Measurements uses narrow types because the cache holds up to 2.4 million of them.
type Measurements struct {
	AirTempC          float32
	WindSpeedMs       float32
	PressureHpa       float32
	PrecipMm          float32
	WindDirDeg        uint16
	CloudCoverPercent uint8
	WeatherCode       uint8
}

// GridCell is a position rounded to 0.1 degree, about 11 km.
type GridCell struct {
	latTenths, lngTenths int16
}

// NewGridCell returns the cell that contains lat and lng.
func NewGridCell(lat, lng float64) GridCell {
	return GridCell{latTenths: int16(math.Round(lat * 10)), lngTenths: int16(math.Round(lng * 10))}
}

// Lat returns the latitude of the cell's center.
func (c GridCell) Lat() float64 { return float64(c.latTenths) / 10 }

// Lng returns the longitude of the cell's center.
func (c GridCell) Lng() float64 { return float64(c.lngTenths) / 10 }

const (
	hoursPerDay   = 24
	secondsPerDay = hoursPerDay * 60 * 60
)

// Day is a UTC date, counted in days since 1970-01-01.
type Day int32

// NewDay returns the UTC date of instant.
func NewDay(instant time.Time) Day {
	return Day(math.Floor(float64(instant.Unix()) / secondsPerDay))
}

// Start returns the first instant of the day.
func (d Day) Start() time.Time { return time.Unix(int64(d)*secondsPerDay, 0).UTC() }

func (d Day) String() string { return d.Start().Format(time.DateOnly) }
