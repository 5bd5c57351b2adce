// Package sampleweather is the development stand-in for the weather source.
package sampleweather

import (
	"context"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/weather"
)

// Source computes deterministic readings that are plausible for the latitude, date and hour.
type Source struct{}

// NewSource returns a Source.
func NewSource() Source { return Source{} }

// Attribution implements weather.Source.
func (Source) Attribution() api.Attribution { return api.Attribution{Text: "Sample weather"} }

// FetchReadings implements weather.Source.
func (Source) FetchReadings(_ context.Context, cell weather.GridCell, firstDay, lastDay weather.Day) ([]weather.Reading, error) {
	return computeReadings(cell, firstDay, lastDay), nil
}

func computeReadings(cell weather.GridCell, firstDay, lastDay weather.Day) []weather.Reading {
	var readings []weather.Reading
	end := (lastDay + 1).Start()
	for instant := firstDay.Start(); instant.Before(end); instant = instant.Add(time.Hour) {
		readings = append(readings, weather.Reading{Time: instant, Measurements: computeMeasurements(cell, instant)})
	}
	return readings
}
