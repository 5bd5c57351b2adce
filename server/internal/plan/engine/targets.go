package engine

import (
	"fmt"
	"math"
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

const (
	minTargetCount = 3
	maxTargetCount = 5
	// minExtraTargetShare is the fraction of the best weight that an optional target needs.
	minExtraTargetShare = 0.8
)

var compassPoints = []string{"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"}

// selectTargets returns the locations of both cards, a location at a second depth, strong locations
// on other structures, and whatever is needed to reach minTargetCount. locations is ordered by
// weight, and so are the targets that follow those of the cards.
func selectTargets(locations []location, primary, pivot pattern) []location {
	targets := []location{primary.location}
	addTarget := func(candidate location) {
		if !containsSpot(targets, candidate.spot) {
			targets = append(targets, candidate)
		}
	}
	addTarget(pivot.location)
	cardTargetCount := len(targets)

	isOtherZone := func(candidate location) bool { return candidate.spot.Zone != primary.location.spot.Zone }
	if index := slices.IndexFunc(locations, isOtherZone); index >= 0 && !isOtherZone(pivot.location) {
		addTarget(locations[index])
	}
	for _, candidate := range locations {
		isNewStructure := !slices.ContainsFunc(targets, func(target location) bool { return target.spot.Structure == candidate.spot.Structure })
		if len(targets) < maxTargetCount && isNewStructure && candidate.weight >= minExtraTargetShare*locations[0].weight {
			addTarget(candidate)
		}
	}
	for _, candidate := range locations {
		if len(targets) < minTargetCount {
			addTarget(candidate)
		}
	}
	sortByWeight(targets[cardTargetCount:])
	return targets
}

func containsSpot(locations []location, spot *catalog.Spot) bool {
	return slices.ContainsFunc(locations, func(candidate location) bool { return candidate.spot == spot })
}

func (p *planner) buildTarget(current conditions, location location) api.Target {
	return api.Target{
		Title:        location.spot.Title,
		Depth:        p.units.formatDepth(location.depthFt),
		Detail:       fmt.Sprintf("%s. %s.", location.spot.Detail, describeSide(location.spot, current)),
		StructureTag: location.spot.Structure,
	}
}

func formatTarget(target api.Target) string {
	return fmt.Sprintf("%s in %s: %s", target.Title, target.Depth, lowercaseFirst(target.Detail))
}

// describeSide names the side of the lake, or of an offshore spot, to fish first. A wind from the
// southwest blows onto the northeast bank and leaves the southwest bank sheltered.
func describeSide(spot *catalog.Spot, current conditions) string {
	upwind := getCompassPoint(current.weather.WindDirDeg)
	downwind := getCompassPoint(current.weather.WindDirDeg + 180)
	sunFacing, sunShaded := "north", "south"
	if current.lake.isSouthernHemisphere {
		sunFacing, sunShaded = sunShaded, sunFacing
	}
	isBeddingArea := current.stage.Season == api.SeasonSpawn && spot.Zone == catalog.ZoneShallow

	switch {
	case current.isWindDangerous():
		return fmt.Sprintf("Stay in the lee of the %s shore", upwind)
	case spot.IsOffshore && current.isCalm():
		return fmt.Sprintf("Try the %s side if a breeze starts", upwind)
	case spot.IsOffshore:
		return fmt.Sprintf("The wind hits the %s side", upwind)
	case !current.isCalm() && isBeddingArea:
		return fmt.Sprintf("Sheltered %s banks", upwind)
	case !current.isCalm():
		return fmt.Sprintf("Wind-blown %s banks", downwind)
	case current.isBeforePostSpawn() && spot.Zone != catalog.ZoneDeep:
		return fmt.Sprintf("The %s banks warm first", sunFacing)
	case current.isSunny() && current.isWarmWater() && spot.Zone != catalog.ZoneDeep:
		return fmt.Sprintf("The %s banks keep some shade", sunShaded)
	default:
		return fmt.Sprintf("Try %s banks if a breeze starts", downwind)
	}
}

func getCompassPoint(bearingDeg int) string {
	return compassPoints[int(math.Round(float64(bearingDeg)/45))%len(compassPoints)]
}
