package engine

import (
	"math"
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// idealActivityByPace is the activity at which a retrieve of each pace works best.
var idealActivityByPace = map[catalog.Pace]float64{catalog.PaceSlow: 0.3, catalog.PaceMedium: 0.55, catalog.PaceFast: 0.8}

const (
	structureMatchBonus = 0.22
	conditionMatchBonus = 0.16
	// excessSpeedPenalty outweighs every bonus, so sluggish fish get a fast retrieve only as a last resort.
	excessSpeedPenalty = 1
)

// selectRetrieve returns the applicable retrieve that is most specific to the situation and nearest
// to the pace of the fish. Catalog validation guarantees that one applies.
func selectRetrieve(lure *catalog.Lure, structure api.StructureTag, depthFt catalog.DepthRange, current conditions) catalog.Retrieve {
	activity := estimateActivity(current)
	cues := evaluateCues(depthFt, current)
	season := current.stage.Season
	if current.isSpawnInterrupted() {
		season = api.SeasonPreSpawn
	}
	var best catalog.Retrieve
	bestScore := math.Inf(-1)
	for _, retrieve := range lure.Retrieves {
		hasUnmetCue := slices.ContainsFunc(retrieve.Cues, func(cue catalog.Cue) bool { return !cues[cue] })
		if hasUnmetCue || !isAllowed(retrieve.Structures, structure) || !isAllowed(retrieve.Seasons, season) {
			continue
		}
		score := rateSpecificity(retrieve) - math.Abs(activity-idealActivityByPace[retrieve.Pace])
		if retrieve.Pace == catalog.PaceFast && (current.isColdWater() || activity <= inactiveMaxActivity) {
			score -= excessSpeedPenalty
		}
		if score > bestScore {
			best, bestScore = retrieve, score
		}
	}
	return best
}

func rateSpecificity(retrieve catalog.Retrieve) float64 {
	bonus := conditionMatchBonus * float64(len(retrieve.Cues))
	if len(retrieve.Seasons) > 0 {
		bonus += conditionMatchBonus
	}
	if len(retrieve.Structures) > 0 {
		bonus += structureMatchBonus
	}
	return bonus
}

// isAllowed treats an empty allowed list as allowing every value.
func isAllowed[T comparable](allowed []T, value T) bool {
	return len(allowed) == 0 || slices.Contains(allowed, value)
}

func evaluateCues(depthFt catalog.DepthRange, current conditions) map[catalog.Cue]bool {
	return map[catalog.Cue]bool{
		catalog.CueWind:      current.isWindy(),
		catalog.CueCalm:      current.isCalm(),
		catalog.CueSun:       current.isSunny(),
		catalog.CuePostFront: current.isPostFront(),
		catalog.CueColdWater: current.isColdWater(),
		catalog.CueWarmWater: current.isWarmWater(),
		catalog.CueClear:     current.clarity == api.ClarityClear,
		catalog.CueMuddy:     current.clarity == api.ClarityMuddy,
		catalog.CueShallow:   depthFt.Max <= shallowWaterMaxDepthFt,
		catalog.CueDeep:      depthFt.Min >= deepWaterMinDepthFt,
	}
}
