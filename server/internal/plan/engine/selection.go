package engine

import (
	"cmp"
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// selectPrimary returns the best pattern or, with the confidence toggle on, the best pattern of a
// confidence bait.
func (p *planner) selectPrimary(current conditions, ranking []pattern) pattern {
	if !p.input.UseConfidence {
		return ranking[0]
	}
	for _, candidate := range ranking {
		if p.findConfidenceBait(candidate.lure) != nil && !isTooShallow(candidate.location, candidate.lure) {
			return candidate
		}
	}
	var unranked []pattern
	for _, lure := range p.lures {
		if p.findConfidenceBait(lure) != nil {
			unranked = append(unranked, buildOpenWaterPatterns(lure, ranking[0].location.spot.Structure, current)...)
		}
	}
	if len(unranked) == 0 {
		return ranking[0]
	}
	return slices.MaxFunc(unranked, func(a, b pattern) int { return cmp.Compare(a.score, b.score) })
}

// buildOpenWaterPatterns places a lure that suits none of the lake's spots beside one of its
// structures, once per zone, so that no plan sends treble hooks into a mat. A lure that runs deeper
// than the whole lake gets the deep zone.
func buildOpenWaterPatterns(lure *catalog.Lure, structure api.StructureTag, current conditions) []pattern {
	var patterns []pattern
	for _, zone := range catalog.Zones {
		spot := &catalog.Spot{Title: "Open water nearby", Detail: "Clean lanes just off the other targets", Structure: structure, Zone: zone}
		openWater := location{spot: spot, depthFt: getSpotDepth(spot, current)}
		if zone != catalog.ZoneDeep && isTooShallow(openWater, lure) {
			continue
		}
		score := minFactor * rateDepth(lure, openWater, current.clarity) * rateFit(lure, current).multiplyFactors()
		patterns = append(patterns, pattern{lure, openWater, score})
	}
	return patterns
}

func (p *planner) findConfidenceBait(lure *catalog.Lure) *api.ConfidenceBait {
	for index, bait := range p.input.ConfidenceBaits {
		if bait.LureID == lure.ID {
			return &p.input.ConfidenceBaits[index]
		}
	}
	return nil
}

// contrast is the main way in which a pattern differs from the primary.
type contrast int

const (
	contrastNone contrast = iota
	contrastSlower
	contrastFaster
	contrastDeeper
	contrastShallower
)

func findContrast(primary pattern, lure *catalog.Lure, location location) contrast {
	wasSlow, isSlow := primary.lure.Pace == catalog.PaceSlow, lure.Pace == catalog.PaceSlow
	isOtherZone := location.spot.Zone != primary.location.spot.Zone
	switch {
	case isSlow && !wasSlow:
		return contrastSlower
	case wasSlow && !isSlow:
		return contrastFaster
	case isOtherZone && location.depthFt.Max > primary.location.depthFt.Max:
		return contrastDeeper
	case isOtherZone && location.depthFt.Max < primary.location.depthFt.Max:
		return contrastShallower
	default:
		return contrastNone
	}
}

// sameSpeedFactorByActivity discounts a pivot that differs only in depth. The discount vanishes for
// inactive fish, for which a second slow lure is a better answer than a fast one.
var sameSpeedFactorByActivity = curve{{0.2, 1}, {0.45, 0.8}, {0.7, 0.6}}

// selectPivot returns the best pattern at another speed or another depth.
func (p *planner) selectPivot(current conditions, primary pattern) pattern {
	sameSpeedFactor := sameSpeedFactorByActivity.interpolate(estimateActivity(current))
	return p.rankPatterns(current, func(lure *catalog.Lure, location location) float64 {
		if lure == primary.lure || lure.IsSurface() && primary.lure.IsSurface() {
			return 0
		}
		switch findContrast(primary, lure, location) {
		case contrastSlower, contrastFaster:
			return 1
		case contrastDeeper, contrastShallower:
			return sameSpeedFactor
		default:
			return 0
		}
	})[0]
}
