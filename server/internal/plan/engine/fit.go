package engine

import (
	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// minFactor replaces a factor of 0, so that unsuitable confidence baits can still be ranked.
const minFactor = 0.01

var (
	paceFactorByActivity = map[catalog.Pace]curve{
		catalog.PaceSlow:   {{0, 1.05}, {0.5, 0.96}, {1, 0.76}},
		catalog.PaceMedium: {{0, 0.82}, {0.5, 0.98}, {1, 1}},
		catalog.PaceFast:   {{0, 0.55}, {0.5, 0.95}, {1, 1.08}},
	}
	windFavoredFactorByWind   = curve{{1, 0.88}, {3.5, 1}, {7, 1.06}}
	windSensitiveFactorByWind = curve{{3, 1}, {5, 0.85}, {7, 0.5}, {7.5, 0}}
	surfaceFactorByWind       = curve{{4.5, 1}, {7, 0.7}, {9, 0}}

	// drawDepthFtByClarity is the depth from which bass rise to a lure with catalog.TraitDrawsFishUp.
	drawDepthFtByClarity = map[api.Clarity]float64{api.ClarityClear: 16, api.ClarityStained: 8}
)

const (
	// surfaceReachFt is the depth of water over which any surface lure draws strikes.
	surfaceReachFt = 6
	// downsizingFactor favors finesse lures after a front, or when nothing else gets bites.
	downsizingFactor = 1.12
)

// fit holds the factors by which the conditions scale a lure's score. Each is near 1 when good.
type fit struct {
	season, waterTemp, clarity, species, pace, wind, light float64
}

func rateFit(lure *catalog.Lure, current conditions) fit {
	temp := lure.WaterTempC
	smallmouthPenalty := 1 - lure.Ratings.Smallmouth.ToFactor()
	return fit{
		season:    lure.Ratings.Seasons[current.stage.Season].ToFactor(),
		waterTemp: curve{{temp.Min, 0}, {temp.IdealMin, 1}, {temp.IdealMax, 1}, {temp.Max, 0}}.interpolate(current.waterTempC),
		clarity:   rateClarity(lure, current),
		species:   1 - current.lake.smallmouthShare*smallmouthPenalty,
		pace:      ratePace(lure, current),
		wind:      rateWind(lure, current.weather.WindSpeedMs),
		light:     rateLight(lure, current),
	}
}

func (f fit) multiplyFactors() float64 {
	product := 1.0
	for _, factor := range []float64{f.season, f.waterTemp, f.clarity, f.species, f.pace, f.wind, f.light} {
		product *= max(minFactor, factor)
	}
	return product
}

// rateClarity lets a chop make clear water fish partly like stained water for loud lures.
func rateClarity(lure *catalog.Lure, current conditions) float64 {
	rating := lure.Ratings.Clarities[current.clarity]
	if current.clarity == api.ClarityClear && current.isWindy() && lure.HasTrait(catalog.TraitWindFavored) {
		rating = max(rating, (rating+lure.Ratings.Clarities[api.ClarityStained])/2)
	}
	return rating.ToFactor()
}

func ratePace(lure *catalog.Lure, current conditions) float64 {
	factor := paceFactorByActivity[lure.Pace].interpolate(estimateActivity(current))
	if lure.Category == api.LureCategoryFinesse && (current.isPostFront() || current.isBiteSlow) {
		return factor * downsizingFactor
	}
	return factor
}

func rateWind(lure *catalog.Lure, windSpeedMs float64) float64 {
	switch {
	case lure.HasTrait(catalog.TraitWindSensitive):
		return windSensitiveFactorByWind.interpolate(windSpeedMs)
	case lure.HasTrait(catalog.TraitWindFavored):
		return windFavoredFactorByWind.interpolate(windSpeedMs)
	case lure.IsSurface():
		return surfaceFactorByWind.interpolate(windSpeedMs)
	default:
		return 1
	}
}

func rateLight(lure *catalog.Lure, current conditions) float64 {
	switch {
	case !lure.IsSurface():
		return 1
	case current.isPostFront():
		return 0.5
	case current.isLowLight():
		return 1.08
	case lure.HasTrait(catalog.TraitSunTolerant):
		return 0.96
	case current.isSunny():
		return 0.65
	default:
		return 0.85
	}
}

// findFishableDepth returns the part of depthFt in which lure gets bites, and the fraction of
// depthFt that this is. If there is no such part, it returns depthFt and 0.
func findFishableDepth(lure *catalog.Lure, depthFt catalog.DepthRange, clarity api.Clarity) (catalog.DepthRange, float64) {
	reachFt := lure.DepthFt.Max
	if lure.IsSurface() {
		reachFt = surfaceReachFt
	}
	if lure.HasTrait(catalog.TraitDrawsFishUp) {
		reachFt = max(reachFt, drawDepthFtByClarity[clarity])
	}
	overlap := catalog.DepthRange{Min: max(depthFt.Min, lure.DepthFt.Min), Max: min(depthFt.Max, reachFt)}
	if overlap.Min >= overlap.Max {
		return depthFt, 0
	}
	return overlap, (overlap.Max - overlap.Min) / (depthFt.Max - depthFt.Min)
}
