package engine

import (
	"fmt"
	"strings"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

const (
	shallowWaterMaxDepthFt = 6
	deepWaterMinDepthFt    = 12
)

// buildCard returns the card of a pattern. reason is the first sentence of its explanation.
func (p *planner) buildCard(current conditions, chosen pattern, reason string) api.TechniqueCard {
	lure, structure := chosen.lure, chosen.location.spot.Structure
	technique, _ := lure.FindTechnique(structure)
	depthFt, _ := findFishableDepth(lure, chosen.location.depthFt, current.clarity)
	color, colorReason := p.selectColor(lure, current)
	card := api.TechniqueCard{
		Technique:        technique,
		LureID:           lure.ID,
		RetrieveID:       selectRetrieve(lure, structure, depthFt, current).ID,
		Size:             p.units.convertTackle(selectSize(lure, depthFt, current)),
		Depth:            new(p.units.formatDepth(depthFt)),
		Color:            color,
		Gear:             p.selectGear(lure, structure),
		Why:              strings.Join([]string{reason, lure.Appeal, colorReason}, " "),
		IsConfidenceBait: p.findConfidenceBait(lure) != nil,
		Evidence:         p.input.History.findEvidence(lure.ID),
	}
	if trailer := selectTrailer(lure, current); trailer != "" {
		card.Trailer = new(p.units.convertTackle(trailer))
	}
	return card
}

// buildPivotCard gives a pivot that slows down a retrieve for fish that will not chase.
func (p *planner) buildPivotCard(current conditions, primary, pivot pattern) api.TechniqueCard {
	current.isBiteSlow = findContrast(primary, pivot.lure, pivot.location) == contrastSlower
	return p.buildCard(current, pivot, p.explainPivot(current, primary, pivot))
}

// selectColor returns a color and the sentence that explains it.
func (p *planner) selectColor(lure *catalog.Lure, current conditions) (color, reason string) {
	if bait := p.findConfidenceBait(lure); p.input.UseConfidence && bait != nil && bait.Color != nil && *bait.Color != "" {
		return *bait.Color, "The color is the one you trust."
	}
	choice := lure.Colors[current.clarity]
	color, occasion := choice.Bright, "in good light"
	switch {
	case choice.PreSpawn != "" && current.stage.Season == api.SeasonPreSpawn:
		color, occasion = choice.PreSpawn, "before the spawn"
	case current.isLowLight():
		color, occasion = choice.Low, "under clouds"
	}
	return color, fmt.Sprintf("%s suits %s water %s.", color, current.clarity, occasion)
}

// selectSize goes one size up in shallow water when wind would blow a light lure off course.
func selectSize(lure *catalog.Lure, depthFt catalog.DepthRange, current conditions) string {
	switch {
	case depthFt.Min >= deepWaterMinDepthFt:
		return lure.Sizes.Deep
	case depthFt.Max <= shallowWaterMaxDepthFt && !current.isWindy():
		return lure.Sizes.Shallow
	default:
		return lure.Sizes.Middle
	}
}

func selectTrailer(lure *catalog.Lure, current conditions) string {
	if current.isColdWater() || current.isPostFront() {
		return lure.Trailers.ColdWater
	}
	return lure.Trailers.WarmWater
}

func (p *planner) selectGear(lure *catalog.Lure, structure api.StructureTag) api.Gear {
	line := lure.Gear.Line
	if lure.Gear.VegetationLine != "" && isVegetation(structure) {
		line = lure.Gear.VegetationLine
	}
	return api.Gear{Rod: p.units.convertTackle(lure.Gear.Rod), Reel: lure.Gear.Reel, Line: p.units.convertTackle(line)}
}
