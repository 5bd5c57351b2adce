package engine

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

const (
	// minThunderWeatherCode is the first of the WMO thunderstorm codes, 95 to 99.
	minThunderWeatherCode = 95
	firstFishingHour      = 4
	lastFishingHour       = 21

	// The estimate is at most iceMaxEstimateC once the mean air temperature is about freezing.
	iceMaxEstimateC = 2.5
	iceMaxReadingC  = 1.0

	// poorFitMaxRatio is the fraction of the best score below which a confidence bait fits poorly.
	poorFitMaxRatio = 0.55
)

// buildNotices returns the notices that apply, safety first.
func (p *planner) buildNotices(current conditions, best, primary, pivot pattern) []api.Notice {
	hours := p.listRemainingHours()
	notices := []api.Notice{
		{Kind: api.NoticeKindThunder, Text: p.describeThunder(hours)},
		{Kind: api.NoticeKindDangerousWind, Text: p.describeDangerousWind(hours)},
		{Kind: api.NoticeKindLikelyIce, Text: describeIce(current)},
		{Kind: api.NoticeKindPoorConfidenceFit, Text: p.describePoorFit(current, best, primary)},
		{Kind: api.NoticeKindPolarFallback, Text: describePolarFallback(p.input.SunTimes)},
		{Kind: api.NoticeKindRegulation, Text: describeRegulations(current, primary, pivot)},
	}
	return slices.DeleteFunc(notices, func(notice api.Notice) bool { return notice.Text == "" })
}

// listRemainingHours returns the cards' hour and the fishing hours that have not passed, in order.
func (p *planner) listRemainingHours() []api.WeatherSnapshot {
	hours := []api.WeatherSnapshot{p.input.Weather}
	for _, hour := range p.input.Hours {
		localHour := hour.Time.In(p.input.Date.Location()).Hour()
		if hour.Time.After(p.input.Now) && localHour >= firstFishingHour && localHour <= lastFishingHour {
			hours = append(hours, hour)
		}
	}
	slices.SortFunc(hours, func(a, b api.WeatherSnapshot) int { return a.Time.Compare(b.Time) })
	return hours
}

func (p *planner) formatHour(instant time.Time) string {
	return instant.In(p.input.Date.Location()).Format("3 PM")
}

func (p *planner) describeThunder(hours []api.WeatherSnapshot) string {
	for _, hour := range hours {
		if hour.WeatherCode >= minThunderWeatherCode {
			return fmt.Sprintf("Thunderstorms are forecast from about %s. Get off the water at the first rumble, and wait 30 minutes after the last.", p.formatHour(hour.Time))
		}
	}
	return ""
}

func (p *planner) describeDangerousWind(hours []api.WeatherSnapshot) string {
	peak := slices.MaxFunc(hours, func(a, b api.WeatherSnapshot) int { return cmp.Compare(a.WindSpeedMs, b.WindSpeedMs) })
	if peak.WindSpeedMs < dangerousMinWindMs {
		return ""
	}
	return fmt.Sprintf("Wind reaches %s around %s, enough to make open water dangerous. Stay near the %s shore with a life jacket on, or pick another day.",
		p.units.formatWindSpeed(peak.WindSpeedMs), p.formatHour(peak.Time), getCompassPoint(peak.WindDirDeg))
}

func describeIce(current conditions) string {
	if current.waterTempC <= iceMaxReadingC || current.isWaterTempEstimated && current.waterTempC <= iceMaxEstimateC {
		return "The lake is likely frozen or close to it. This plan is for open water only and says nothing about whether ice is safe."
	}
	return ""
}

// describePoorFit names the weakest factor of a primary that scores far below the best pattern,
// which only a confidence bait can.
func (p *planner) describePoorFit(current conditions, best, primary pattern) string {
	if primary.score >= poorFitMaxRatio*best.score {
		return ""
	}
	type cause struct {
		factor float64
		text   string
	}
	factors := rateFit(primary.lure, current)
	_, structureRating := primary.lure.FindTechnique(primary.location.spot.Structure)
	weakest := slices.MinFunc([]cause{
		{factors.waterTemp, fmt.Sprintf("it struggles in %s water", p.units.formatTemp(current.waterTempC))},
		{factors.season, "this isn’t its season"},
		{factors.clarity, fmt.Sprintf("it isn’t at its best in %s water", current.clarity)},
		{factors.wind, "the wind is wrong for it"},
		{factors.light, "bass are unlikely to come up in this weather"},
		{factors.pace, "its speed doesn’t match the mood of the fish"},
		{factors.species, "this looks like smallmouth water"},
		{structureRating.ToFactor(), "it doesn’t suit this lake’s cover"},
		{rateDepth(primary.lure, primary.location, current.clarity) * primary.location.weight, "it misses the depth where most bass are"},
	}, func(a, b cause) int { return cmp.Compare(a.factor, b.factor) })
	return fmt.Sprintf("Your confidence bait is a long shot: %s. Go to the pivot early if it doesn’t produce.", weakest.text)
}

func describePolarFallback(sunTimes *api.SunTimes) string {
	switch {
	case sunTimes == nil || sunTimes.PolarState == nil:
		return ""
	case *sunTimes.PolarState == api.PolarStatePolarDay:
		return "The sun doesn’t set here on this day, so the progression covers the hours around noon."
	default:
		return "The sun doesn’t rise here on this day, so the progression covers the hours around noon."
	}
}

func describeRegulations(current conditions, primary, pivot pattern) string {
	isHookLimited := primary.lure.HasTrait(catalog.TraitHookLimited) || pivot.lure.HasTrait(catalog.TraitHookLimited)
	mayBeClosed := current.lake.isNorthernAmerican && current.isBeforePostSpawn()
	switch {
	case isHookLimited && mayBeClosed:
		return "Check local rules: bass season may be closed, and some waters limit the hooks on an umbrella rig."
	case isHookLimited:
		return "Check local rules: some waters limit the hooks on an umbrella rig."
	case mayBeClosed:
		return "Check local rules: some northern waters are closed to bass fishing until after the spawn."
	default:
		return ""
	}
}
