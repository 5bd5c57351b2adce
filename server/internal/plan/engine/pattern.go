package engine

import (
	"cmp"
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// pattern is a lure fished at a location.
type pattern struct {
	lure     *catalog.Lure
	location location
	score    float64
}

// preference scales the score of a lure at a location. A result of 0 excludes the pair.
type preference func(*catalog.Lure, location) float64

func preferNone(*catalog.Lure, location) float64 { return 1 }

// secondLocationShare is the part of a score that comes from the lure's second-best location. It
// favors a lure that still works if the first guess about the fish is wrong.
const secondLocationShare = 0.25

var depthFactorByCoverage = curve{{0, minFactor}, {0.3, 0.6}, {0.65, 1}}

// rankPatterns returns each lure that suits a structure of the lake at its best location, best
// first.
func (p *planner) rankPatterns(current conditions, prefer preference) []pattern {
	locations := locateFish(p.spots, current)
	patterns := make([]pattern, 0, len(p.lures))
	for _, lure := range p.lures {
		if best, ok := p.findBestPattern(lure, locations, current, prefer); ok {
			patterns = append(patterns, best)
		}
	}
	slices.SortStableFunc(patterns, func(a, b pattern) int { return cmp.Compare(b.score, a.score) })
	return patterns
}

// findBestPattern reports false if lure can be fished at none of locations.
func (p *planner) findBestPattern(lure *catalog.Lure, locations []location, current conditions, prefer preference) (pattern, bool) {
	best := pattern{lure: lure}
	var bestScore, secondScore float64
	ratings := p.structureRatings[lure]
	for _, location := range locations {
		rating := ratings[location.spotIndex]
		if rating == 0 {
			continue
		}
		score := location.weight * rating.ToFactor() * rateDepth(lure, location, current.clarity) * prefer(lure, location)
		if score > bestScore {
			best.location, bestScore, secondScore = location, score, bestScore
		} else {
			secondScore = max(secondScore, score)
		}
	}
	locationScore := (1-secondLocationShare)*bestScore + secondLocationShare*secondScore
	best.score = locationScore * rateFit(lure, current).multiplyFactors() * p.input.History.computeFactor(lure.ID)
	return best, bestScore > 0
}

func rateDepth(lure *catalog.Lure, location location, clarity api.Clarity) float64 {
	_, coverage := findFishableDepth(lure, location.depthFt, clarity)
	return depthFactorByCoverage.interpolate(coverage)
}

func isTooShallow(location location, lure *catalog.Lure) bool {
	return location.depthFt.Max <= lure.DepthFt.Min
}
