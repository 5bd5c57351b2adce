package engine

import "laydown/server/internal/api"

const (
	slowBiteActivity    = 0.1
	inactiveMaxActivity = 0.38
	activeMinActivity   = 0.66
)

var (
	activityByWaterTempC  = curve{{3, 0.22}, {8, 0.4}, {12, 0.5}, {17, 0.56}, {27, 0.56}, {31, 0.46}, {35, 0.35}}
	activityChangeByWind  = curve{{1, -0.08}, {3, 0}, {6, 0.14}}
	activityChangeByStage = map[api.Season]float64{api.SeasonSpawn: -0.12, api.SeasonFall: 0.05}
)

// estimateActivity returns how far bass will chase a lure, from 0 (not at all) to 1.
func estimateActivity(current conditions) float64 {
	activity := activityByWaterTempC.interpolate(current.waterTempC) +
		activityChangeByWind.interpolate(current.weather.WindSpeedMs) +
		activityChangeByStage[current.stage.Season] +
		estimateLightEffect(current)

	switch {
	case current.isPostFront():
		activity -= 0.22
	case current.isPreFront():
		activity += 0.12
	}

	if current.isColdWater() && current.clarity == api.ClarityMuddy {
		activity -= 0.12
	}
	if current.isBiteSlow {
		activity = min(activity, slowBiteActivity)
	}
	return min(1, max(0, activity))
}

// estimateLightEffect returns the change in activity from the sky and the time of day. Cold water
// improves as the day warms it, and mild water improves as the light fades.
func estimateLightEffect(current conditions) float64 {
	switch {
	case current.isColdWater():
		return current.dayPart.warming
	case current.isRaining():
		return 0.14 - current.dayPart.glare
	case current.isLowLight():
		return 0.1 - current.dayPart.glare
	case current.isSunny():
		return -0.05 - current.dayPart.glare
	default:
		return -current.dayPart.glare
	}
}
