package engine

import (
	"cmp"
	"math"
	"slices"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// dayPart is one block of the progression.
type dayPart struct {
	label string
	// endFraction is the fraction of the daylight at which the block ends.
	endFraction float64
	isSunLow    bool
	// warming raises activity and shallow bias in cold water. glare lowers activity in mild water.
	warming, glare float64
}

var dayParts = []dayPart{
	{label: "Dawn", endFraction: 1.0 / 6, isSunLow: true, warming: -0.08},
	{label: "Morning", endFraction: 5.0 / 12, warming: -0.03, glare: 0.01},
	{label: "Midday", endFraction: 3.0 / 4, warming: 0.06, glare: 0.05},
	{label: "Evening", endFraction: 1, isSunLow: true, warming: 0.04},
}

// minPivotRatios holds the fraction of the primary's score that the pivot needs to take its best,
// second-best and third-best block. The primary keeps the others.
var minPivotRatios = []float64{0.45, 0.95, 1 / poorFitMaxRatio}

const (
	boundaryInterval = 15 * time.Minute
	// minRoundedDaylight is the shortest day on which rounding cannot make a block empty.
	minRoundedDaylight = 3 * time.Hour
	// revisitFactor applies once per earlier visit, so the angler rotates through the targets.
	revisitFactor = 0.75
)

func (p *planner) buildProgression(current conditions, primary, pivot pattern, targets []location) []api.ProgressionBlock {
	blocks := splitDaylight(*p.input.SunTimes)
	blockConditions := make([]conditions, len(blocks))
	pivotRatios := make([]float64, len(blocks))
	for index, block := range blocks {
		during := current
		during.weather = summarizeHours(p.input.Hours, block.StartTime, block.EndTime)
		during.dayPart = dayParts[index]
		blockConditions[index] = during
		pivotRatios[index] = p.relocatePattern(pivot, during, targets, nil).score / p.relocatePattern(primary, during, targets, nil).score
	}

	isPivotBlock := selectPivotBlocks(pivotRatios)
	visitCounts := map[*catalog.Spot]int{}
	for index := range blocks {
		techniqueRef, chosen := api.TechniqueRefPrimary, primary
		if isPivotBlock[index] {
			techniqueRef, chosen = api.TechniqueRefPivot, pivot
		}
		spot := p.relocatePattern(chosen, blockConditions[index], targets, visitCounts).location.spot
		visitCounts[spot]++
		blocks[index].TechniqueRef, blocks[index].Target = techniqueRef, spot.Title
	}
	return blocks
}

// selectPivotBlocks takes, per block, the pivot's score divided by the primary's.
func selectPivotBlocks(pivotRatios []float64) []bool {
	isPivotBlock := make([]bool, len(pivotRatios))
	remainingRatios := slices.Clone(pivotRatios)
	for _, minRatio := range minPivotRatios {
		if bestRatio := slices.Max(remainingRatios); bestRatio >= minRatio {
			index := slices.Index(remainingRatios, bestRatio)
			isPivotBlock[index], remainingRatios[index] = true, 0
		}
	}
	return isPivotBlock
}

// relocatePattern moves a pattern to the best of targets under the conditions of a block.
func (p *planner) relocatePattern(original pattern, during conditions, targets []location, visitCounts map[*catalog.Spot]int) pattern {
	preferFreshTarget := func(lure *catalog.Lure, candidate location) float64 {
		if !containsSpot(targets, candidate.spot) || isTooShallow(candidate, lure) {
			return 0
		}
		return math.Pow(revisitFactor, float64(visitCounts[candidate.spot]))
	}
	if relocated, ok := p.findBestPattern(original.lure, locateFish(p.spots, during), during, preferFreshTarget); ok {
		return relocated
	}
	return original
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
