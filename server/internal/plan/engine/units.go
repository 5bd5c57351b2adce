package engine

import (
	"fmt"
	"math"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
	"laydown/server/internal/metric"
)

const (
	mphPerMs = 2.23694
	kmhPerMs = 3.6
)

// unitFormatter writes measures in the angler's units.
type unitFormatter struct {
	units api.Units
}

func (f unitFormatter) isMetric() bool { return f.units == api.UnitsMetric }

func (f unitFormatter) formatDepth(depthFt catalog.DepthRange) string {
	if !f.isMetric() {
		return fmt.Sprintf("%g–%g ft", depthFt.Min, depthFt.Max)
	}
	minM := metric.ConvertDepth(depthFt.Min)
	return fmt.Sprintf("%g–%g m", minM, max(minM+0.5, metric.ConvertDepth(depthFt.Max)))
}

func (f unitFormatter) formatTemp(tempC float64) string {
	if f.isMetric() {
		return fmt.Sprintf("%d°C", int(math.Round(tempC)))
	}
	return fmt.Sprintf("%d°F", int(math.Round(tempC*9/5+32)))
}

func (f unitFormatter) formatWindSpeed(speedMs float64) string {
	if f.isMetric() {
		return fmt.Sprintf("%.0f km/h", speedMs*kmhPerMs)
	}
	return fmt.Sprintf("%.0f mph", speedMs*mphPerMs)
}

func (f unitFormatter) convertTackle(text string) string {
	if !f.isMetric() {
		return text
	}
	return metric.ConvertTackle(text)
}
