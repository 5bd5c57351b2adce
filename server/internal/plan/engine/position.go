package engine

import (
	"cmp"
	"math"
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// location is a spot on this lake, with its depth and the likelihood that it holds bass now.
type location struct {
	spot *catalog.Spot
	// spotIndex is the index of spot in planner.spots.
	spotIndex int
	depthFt   catalog.DepthRange
	weight    float64
}

// zoneBoundsFt holds the four depths that bound the shallow, middle and deep zones.
var zoneBoundsFt = map[api.DepthType]map[api.Clarity][4]float64{
	api.DepthTypeShallow: {
		api.ClarityClear:   {2, 4, 8, 13},
		api.ClarityStained: {1, 3, 6, 10},
		api.ClarityMuddy:   {1, 3, 5, 8},
	},
	api.DepthTypeMixed: {
		api.ClarityClear:   {2, 6, 12, 23},
		api.ClarityStained: {1, 4, 10, 16},
		api.ClarityMuddy:   {1, 3, 6, 10},
	},
	api.DepthTypeDeep: {
		api.ClarityClear:   {3, 8, 18, 34},
		api.ClarityStained: {2, 5, 12, 20},
		api.ClarityMuddy:   {1, 4, 7, 10},
	},
}

const (
	// minCappedSpanFt is the height of a zone that a spot's MaxDepthFt has pushed upward.
	minCappedSpanFt = 3
	// A zone of at least minTrimmedSpanFt loses a quarter of its height: the top for an offshore
	// spot, and the bottom for a spot on the bank.
	minTrimmedSpanFt = 6
)

// shallowBiasByStage holds the movement within a season: toward the bank if positive.
var shallowBiasByStage = map[api.Season]map[api.SeasonPhase]float64{
	api.SeasonPreSpawn:  {api.SeasonPhaseEarly: -0.08, api.SeasonPhaseLate: 0.08},
	api.SeasonPostSpawn: {api.SeasonPhaseEarly: 0.05, api.SeasonPhaseLate: -0.08},
	api.SeasonFall:      {api.SeasonPhaseMid: 0.04, api.SeasonPhaseLate: -0.05},
}

var (
	shallowBiasByClarity   = map[api.Clarity]float64{api.ClarityClear: -0.04, api.ClarityMuddy: 0.25}
	shallowBiasByDepthType = map[api.DepthType]float64{api.DepthTypeShallow: 0.12, api.DepthTypeDeep: -0.06}
)

// locateFish returns the location of each of spots, most likely first.
func locateFish(spots []*catalog.Spot, current conditions) []location {
	shallowBias := estimateShallowBias(current)
	locations := make([]location, len(spots))
	for index, spot := range spots {
		locations[index] = location{spot, index, getSpotDepth(spot, current), weighSpot(spot, current, shallowBias)}
	}
	sortByWeight(locations)
	return locations
}

func sortByWeight(locations []location) {
	slices.SortStableFunc(locations, func(a, b location) int { return cmp.Compare(b.weight, a.weight) })
}

// estimateShallowBias returns the fraction of weight that shallow spots gain and deep spots lose.
func estimateShallowBias(current conditions) float64 {
	bias := shallowBiasByStage[current.stage.Season][current.stage.Phase] +
		shallowBiasByClarity[current.clarity] + shallowBiasByDepthType[current.lake.depthType]
	switch {
	case current.isColdWater() && current.stage.Season != api.SeasonWinter:
		bias -= 0.1
	case !current.isColdWater() && current.isLowLight():
		bias += 0.08
	}
	if current.isColdWater() {
		bias += current.dayPart.warming
	}
	if current.isWindy() {
		bias += 0.03
	}
	if current.isPostFront() {
		bias -= 0.1
	}
	return bias
}

func weighSpot(spot *catalog.Spot, current conditions, shallowBias float64) float64 {
	weight := spot.Seasons[current.stage.Season].ToFactor()
	if current.isSpawnInterrupted() {
		// A cold snap stops the spawn, and the bass retreat toward their winter cover.
		weight = (spot.Seasons[api.SeasonPreSpawn].ToFactor() + spot.Seasons[api.SeasonWinter].ToFactor()) / 2
	}
	if isCanopy(spot.Structure) && current.isCanopyDormant() {
		weight *= 0.6
	}
	if spot.IsOffshore && current.isWindDangerous() {
		weight *= 0.3
	}
	switch spot.Zone {
	case catalog.ZoneShallow:
		weight *= 1 + shallowBias
	case catalog.ZoneDeep:
		weight *= 1 - shallowBias
	}
	switch {
	case spot.IsShaded && current.isPostFront():
		weight *= 1.2
	case spot.IsShaded && current.isSunny():
		weight *= 1.08
	}
	return weight
}

func getSpotDepth(spot *catalog.Spot, current conditions) catalog.DepthRange {
	bounds := zoneBoundsFt[current.lake.depthType][current.clarity]
	index := slices.Index(catalog.Zones, spot.Zone)
	depthFt := catalog.DepthRange{Min: bounds[index], Max: bounds[index+1]}
	if spanFt := depthFt.Max - depthFt.Min; spanFt >= minTrimmedSpanFt {
		if trimFt := math.Round(spanFt / 4); spot.IsOffshore {
			depthFt.Min += trimFt
		} else {
			depthFt.Max -= trimFt
		}
	}
	if spot.MaxDepthFt > 0 && spot.MaxDepthFt < depthFt.Max {
		return catalog.DepthRange{Min: min(depthFt.Min, spot.MaxDepthFt-minCappedSpanFt), Max: spot.MaxDepthFt}
	}
	return depthFt
}
