package engine

import (
	"cmp"
	"math"
	"slices"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// dayParts holds each block's label and the fraction of the daylight at which it ends.
var dayParts = []struct {
	label       string
	endFraction float64
	isSunLow    bool
}{
	{"Dawn", 1.0 / 6, true},
	{"Morning", 5.0 / 12, false},
	{"Midday", 3.0 / 4, false},
	{"Evening", 1, true},
}

const (
	boundaryInterval = 15 * time.Minute
	// minRoundedDaylight is the shortest day on which rounding cannot make a block empty.
	minRoundedDaylight = 3 * time.Hour
	// minPivotRatio is the fraction of the primary's score that the pivot needs to take a block.
	minPivotRatio = 0.85
	// repeatedSpotFactor moves the angler on when another target is nearly as good.
	repeatedSpotFactor = 0.85
)

// buildProgression gives a block to the pivot if that block's weather suits it better, relative to
// the primary, than the day does on average. The primary therefore keeps at least one block.
func (p *planner) buildProgression(current conditions, primary, pivot pattern, targets []location) []api.ProgressionBlock {
	blocks := splitDaylight(*p.input.SunTimes)
	blockConditions := make([]conditions, len(blocks))
	pivotRatios := make([]float64, len(blocks))
	for index, block := range blocks {
		during := current
		during.weather = summarizeHours(p.input.Hours, block.StartTime, block.EndTime)
		during.isSunLow = dayParts[index].isSunLow
		blockConditions[index] = during
		pivotRatios[index] = p.relocatePattern(pivot, during, targets, nil).score / p.relocatePattern(primary, during, targets, nil).score
	}
	midrangeRatio := (slices.Min(pivotRatios) + slices.Max(pivotRatios)) / 2

	var previousSpot *catalog.Spot
	for index := range blocks {
		techniqueRef, chosen := api.TechniqueRefPrimary, primary
		if pivotRatios[index] > max(minPivotRatio, midrangeRatio) {
			techniqueRef, chosen = api.TechniqueRefPivot, pivot
		}
		previousSpot = p.relocatePattern(chosen, blockConditions[index], targets, previousSpot).location.spot
		blocks[index].TechniqueRef, blocks[index].Target = techniqueRef, previousSpot.Title
	}
	return blocks
}

// relocatePattern moves a pattern to the best of targets under the conditions of a block.
func (p *planner) relocatePattern(original pattern, during conditions, targets []location, previousSpot *catalog.Spot) pattern {
	relocated, ok := p.findBestPattern(original.lure, locateFish(p.data.Spots, during), during, func(_ *catalog.Lure, candidate location) float64 {
		switch {
		case !containsSpot(targets, candidate.spot):
			return 0
		case candidate.spot == previousSpot:
			return repeatedSpotFactor
		default:
			return 1
		}
	})
	if !ok {
		return original
	}
	return relocated
}

// splitDaylight returns contiguous blocks from exactly sunrise to exactly sunset.
func splitDaylight(sunTimes api.SunTimes) []api.ProgressionBlock {
	daylight := sunTimes.Sunset.Sub(sunTimes.Sunrise)
	blocks := make([]api.ProgressionBlock, len(dayParts))
	startTime := sunTimes.Sunrise
	for index, part := range dayParts {
		endTime := sunTimes.Sunrise.Add(time.Duration(part.endFraction * float64(daylight))).Round(time.Millisecond)
		switch {
		case index == len(dayParts)-1:
			endTime = sunTimes.Sunset
		case daylight >= minRoundedDaylight:
			endTime = endTime.Round(boundaryInterval)
		}
		blocks[index] = api.ProgressionBlock{StartTime: startTime, EndTime: endTime, PhaseLabel: part.label}
		startTime = endTime
	}
	return blocks
}

// summarizeHours returns the hour nearest to the middle of an interval, with the mean wind, cloud
// and precipitation of the hours inside the interval, if there are any.
func summarizeHours(hours []api.WeatherSnapshot, startTime, endTime time.Time) api.WeatherSnapshot {
	summary := FindNearestHour(hours, startTime.Add(endTime.Sub(startTime)/2))
	inside := slices.DeleteFunc(slices.Clone(hours), func(hour api.WeatherSnapshot) bool {
		return hour.Time.Before(startTime) || !hour.Time.Before(endTime)
	})
	if len(inside) > 0 {
		summary.WindSpeedMs = computeMean(inside, func(hour api.WeatherSnapshot) float64 { return hour.WindSpeedMs })
		summary.PrecipMm = computeMean(inside, func(hour api.WeatherSnapshot) float64 { return hour.PrecipMm })
		summary.CloudCode = int(math.Round(computeMean(inside, func(hour api.WeatherSnapshot) float64 { return float64(hour.CloudCode) })))
	}
	return summary
}

// FindNearestHour returns the snapshot nearest in time to instant. hours must not be empty.
func FindNearestHour(hours []api.WeatherSnapshot, instant time.Time) api.WeatherSnapshot {
	return slices.MinFunc(hours, func(a, b api.WeatherSnapshot) int {
		return cmp.Compare(a.Time.Sub(instant).Abs(), b.Time.Sub(instant).Abs())
	})
}
