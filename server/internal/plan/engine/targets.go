package engine

import (
	"fmt"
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

func (p *planner) buildTarget(location location, sideAdvice string) api.Target {
	return api.Target{
		Title:        location.spot.Title,
		Depth:        p.units.formatDepth(location.depthFt),
		Detail:       fmt.Sprintf("%s. %s.", location.spot.Detail, sideAdvice),
		StructureTag: location.spot.Structure,
	}
}

// buildTargets gives the reason for each side once; later targets on that side only name it.
func (p *planner) buildTargets(current conditions, locations []location) []api.Target {
	var targets []api.Target
	isExplained := map[side]bool{}
	for _, location := range locations {
		selected := selectSide(location.spot, current)
		advice := selected.formatAdvice()
		if isExplained[selected] {
			advice = "Again, the " + selected.name
		}
		isExplained[selected] = true
		targets = append(targets, p.buildTarget(location, advice))
	}
	return targets
}

func formatTarget(target api.Target) string {
	return fmt.Sprintf("%s in %s: %s", target.Title, target.Depth, lowercaseFirst(target.Detail))
}
