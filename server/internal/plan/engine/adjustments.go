package engine

import (
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

const (
	windIncreaseMs     = 3.0
	increasedMinWindMs = 7.0
	overcastOktas      = 8
)

// conditionChange is the effect and the usual explanation of a trigger other than no_bites.
type conditionChange struct {
	trigger api.AdjustmentTrigger
	apply   func(*conditions)
	reason  string
}

var conditionChanges = []conditionChange{
	{
		api.AdjustmentTriggerMuddier,
		func(c *conditions) { c.clarity = shiftClarity(c.clarity, 1) },
		"Dirtier water moves bass shallower and closer to cover.",
	},
	{
		api.AdjustmentTriggerClearer,
		func(c *conditions) { c.clarity = shiftClarity(c.clarity, -1) },
		"In cleaner water bass get a better look, so back off and cast farther.",
	},
	{
		api.AdjustmentTriggerWindUp,
		func(c *conditions) {
			c.weather.WindSpeedMs = max(increasedMinWindMs, c.weather.WindSpeedMs+windIncreaseMs)
		},
		"A chop hides you and your line, so bass get bolder.",
	},
	{
		api.AdjustmentTriggerWindDied,
		func(c *conditions) { c.weather.WindSpeedMs = 0 },
		"Slick water makes bass wary, so keep your distance.",
	},
	{
		api.AdjustmentTriggerSunOut,
		func(c *conditions) { c.weather.CloudCode, c.weather.PrecipMm = 0, 0 },
		"Sun draws bass to cover and edges, so make each cast precise.",
	},
	{
		api.AdjustmentTriggerCloudedOver,
		func(c *conditions) { c.weather.CloudCode = overcastOktas },
		"Under clouds bass stray from cover, so fan your casts wider.",
	},
}

// factorByFitGain favors the lures that a change helps, given their new fit divided by their old.
var factorByFitGain = curve{{0.8, 0.8}, {1.2, 1.2}}

func (p *planner) buildAdjustments(current conditions, primary, pivot pattern) []api.Adjustment {
	adjustments := []api.Adjustment{p.buildNoBitesAdjustment(current, primary, pivot)}
	for _, change := range conditionChanges {
		changed := current
		change.apply(&changed)
		chosen, reason := p.selectAdjustedPattern(current, changed), explainChange(change, current, changed)
		if chosen.lure == primary.lure {
			reason += " " + p.describeKeptLure(chosen.lure, current, changed)
		}
		adjustments = append(adjustments, p.buildAdjustment(change.trigger, changed, chosen, reason))
	}
	return adjustments
}

// explainChange replaces the usual explanation when the change reaches the end of its scale.
func explainChange(change conditionChange, current, changed conditions) string {
	switch {
	case change.trigger == api.AdjustmentTriggerMuddier && current.clarity == api.ClarityMuddy:
		return "The plan already allows for mud, so just slow down and cast tighter to cover."
	case change.trigger == api.AdjustmentTriggerClearer && current.clarity == api.ClarityClear:
		return "The plan already allows for clear water, so just back off and cast farther."
	case change.trigger == api.AdjustmentTriggerWindUp && changed.isWindDangerous():
		return "Any more wind makes open water dangerous, so get to a sheltered bank or head in."
	default:
		return change.reason
	}
}

func (p *planner) describeKeptLure(lure *catalog.Lure, current, changed conditions) string {
	currentColor, _ := p.selectColor(lure, current)
	if changedColor, _ := p.selectColor(lure, changed); changedColor != currentColor {
		return "Stay with the same bait in a new color."
	}
	return "Keep the same bait on."
}

func (p *planner) selectAdjustedPattern(current, changed conditions) pattern {
	var best pattern
	for _, candidate := range p.rankPatterns(changed, preferNone) {
		fitGain := rateFit(candidate.lure, changed).multiplyFactors() / rateFit(candidate.lure, current).multiplyFactors()
		candidate.score *= factorByFitGain.interpolate(fitGain)
		if candidate.score > best.score {
			best = candidate
		}
	}
	return best
}

// buildNoBitesAdjustment offers a third lure, preferably a slow one at another location.
func (p *planner) buildNoBitesAdjustment(current conditions, primary, pivot pattern) api.Adjustment {
	current.isBiteSlow = true
	chosen := p.rankPatterns(current, func(lure *catalog.Lure, location location) float64 {
		switch {
		case lure == primary.lure || lure == pivot.lure || lure.IsSurface():
			return 0
		case location.spot == primary.location.spot:
			return 0.8
		default:
			return 1
		}
	})[0]
	return p.buildAdjustment(api.AdjustmentTriggerNoBites, current, chosen,
		"Bass are less active than the weather suggests, so show them something new and take your time.")
}

func (p *planner) buildAdjustment(trigger api.AdjustmentTrigger, changed conditions, chosen pattern, reason string) api.Adjustment {
	target := p.buildTarget(chosen.location, selectSide(chosen.location.spot, changed).formatAdvice())
	return api.Adjustment{Trigger: trigger, Card: p.buildCard(changed, chosen, reason), Target: target}
}

// shiftClarity moves clarity by stepCount toward muddy, and stops at either end of the scale.
func shiftClarity(clarity api.Clarity, stepCount int) api.Clarity {
	index := slices.Index(catalog.Clarities, clarity) + stepCount
	return catalog.Clarities[min(len(catalog.Clarities)-1, max(0, index))]
}
