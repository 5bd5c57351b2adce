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
		activityChangeByStage[current.stage.Season]

	switch {
	case current.isPostFront():
		activity -= 0.22
	case current.isPreFront():
		activity += 0.12
	}

	// Dim light helps only in mild water. In cold water the sun's warmth offsets its glare.
	switch {
	case current.isColdWater() && current.clarity == api.ClarityMuddy:
		activity -= 0.12
	case current.isColdWater():
	case current.isRaining():
		activity += 0.14
	case current.isLowLight():
		activity += 0.1
	case current.isSunny():
		activity -= 0.05
	}
	if current.isBiteSlow {
		activity = min(activity, slowBiteActivity)
	}
	return min(1, max(0, activity))
}
