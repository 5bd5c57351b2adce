package engine

import "laydown/server/internal/api"

// springBands holds the water temperatures at which each stage of the warming half of the year is
// plausible. The bands overlap, and the calendar decides within an overlap.
var springBands = map[api.Season]struct {
	minC, maxC     float64
	previous, next api.Season
}{
	api.SeasonWinter:    {-100, 14, "", api.SeasonPreSpawn},
	api.SeasonPreSpawn:  {6.5, 18, api.SeasonWinter, api.SeasonSpawn},
	api.SeasonSpawn:     {15, 23.5, api.SeasonPreSpawn, api.SeasonPostSpawn},
	api.SeasonPostSpawn: {19, 28, api.SeasonSpawn, api.SeasonSummer},
	api.SeasonSummer:    {21, 100, api.SeasonPostSpawn, ""},
}

const (
	fallMinTempC          = 7.5
	fallMaxTempC          = 28.0
	lingeringFallMinTempC = 13.0
	lateSummerMinTempC    = 18.0
	winterSpawnMinTempC   = 18.0
)

// deriveStage returns the season that the bass are in, which is the calendar's unless the water
// temperature rules that out.
func deriveStage(calendar api.SeasonPeriod, waterTempC float64, isSubtropical bool) api.SeasonPeriod {
	isWinter := calendar.Season == api.SeasonWinter
	isEarly := calendar.Phase == api.SeasonPhaseEarly
	switch {
	case isWinter && isSubtropical && !isEarly && waterTempC >= winterSpawnMinTempC:
		return api.SeasonPeriod{Season: api.SeasonSpawn, Phase: api.SeasonPhaseEarly}
	case isWinter && !isSubtropical && isEarly && waterTempC >= lingeringFallMinTempC:
		return api.SeasonPeriod{Season: api.SeasonFall, Phase: api.SeasonPhaseLate}
	case calendar.Season == api.SeasonFall, calendar.Season == api.SeasonSummer && !isEarly:
		return deriveCoolingStage(calendar, waterTempC)
	default:
		return deriveWarmingStage(calendar, waterTempC)
	}
}

// deriveWarmingStage lets cold water delay the bass without limit, but lets warm water advance
// them by only one stage, since day length also governs the spawn.
func deriveWarmingStage(calendar api.SeasonPeriod, waterTempC float64) api.SeasonPeriod {
	if band := springBands[calendar.Season]; waterTempC > band.maxC {
		return api.SeasonPeriod{Season: band.next, Phase: api.SeasonPhaseEarly}
	}
	stage := calendar
	for waterTempC < springBands[stage.Season].minC {
		stage = api.SeasonPeriod{Season: springBands[stage.Season].previous, Phase: api.SeasonPhaseLate}
	}
	return stage
}

func deriveCoolingStage(calendar api.SeasonPeriod, waterTempC float64) api.SeasonPeriod {
	switch {
	case waterTempC < fallMinTempC:
		return api.SeasonPeriod{Season: api.SeasonWinter, Phase: api.SeasonPhaseEarly}
	case calendar.Season == api.SeasonSummer && waterTempC < lateSummerMinTempC:
		return api.SeasonPeriod{Season: api.SeasonFall, Phase: api.SeasonPhaseEarly}
	case calendar.Season == api.SeasonFall && waterTempC > fallMaxTempC:
		return api.SeasonPeriod{Season: api.SeasonSummer, Phase: api.SeasonPhaseLate}
	default:
		return calendar
	}
}
