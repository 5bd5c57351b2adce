package engine

import (
	"math"

	"laydown/server/internal/api"
)

const (
	coldWaterMaxTempC = 11.0
	warmWaterMinTempC = 19.0

	calmMaxWindMs      = 2.0
	windyMinWindMs     = 4.0
	dangerousMinWindMs = 9.0

	sunnyMaxOktas  = 3
	cloudyMinOktas = 6
	rainMinMm      = 0.2

	// A day whose mean air temperature is coldSnapMinDropC below that of the preceding
	// coldSnapBaselineDayCount days lies behind a cold front.
	coldSnapMinDropC         = 6.0
	coldSnapBaselineDayCount = 7
)

// conditions is the state of the lake and its weather at one time. The progression and the
// adjustments evaluate modified copies of it.
type conditions struct {
	lake                 lakeProfile
	stage                api.SeasonPeriod
	waterTempC           float64
	isWaterTempEstimated bool
	clarity              api.Clarity
	isClarityAssumed     bool
	weather              api.WeatherSnapshot
	isColdSnap           bool
	// dayPart is set only for a block of the progression.
	dayPart dayPart
	// isBiteSlow means that the fish have refused an earlier card.
	isBiteSlow bool
}

func deriveConditions(input Input, calendar api.SeasonPeriod) conditions {
	lake := buildLakeProfile(input.Lake)
	current := conditions{
		lake:                 lake,
		waterTempC:           math.Round(input.EstimatedWaterTempC*10) / 10,
		isWaterTempEstimated: true,
		clarity:              lake.clarity,
		isClarityAssumed:     input.Lake.Clarity == nil,
		weather:              input.Weather,
		isColdSnap:           detectColdSnap(input.Hours, input.DailyMeanAirTempsC),
	}
	if reading := input.WaterConditions.WaterTempC; reading != nil {
		current.waterTempC, current.isWaterTempEstimated = *reading, false
	}
	if clarity := input.WaterConditions.Clarity; clarity != nil {
		current.clarity, current.isClarityAssumed = *clarity, false
	}
	current.stage = deriveStage(calendar, current.waterTempC, lake.isSubtropical)
	return current
}

func detectColdSnap(hours []api.WeatherSnapshot, dailyMeansC []float64) bool {
	if len(dailyMeansC) == 0 {
		return false
	}
	recentMeansC := dailyMeansC[max(0, len(dailyMeansC)-coldSnapBaselineDayCount):]
	baselineC := computeMean(recentMeansC, func(meanC float64) float64 { return meanC })
	dayMeanC := computeMean(hours, func(hour api.WeatherSnapshot) float64 { return hour.AirTempC })
	return baselineC-dayMeanC >= coldSnapMinDropC
}

func computeMean[T any](items []T, getValue func(T) float64) float64 {
	sum := 0.0
	for _, item := range items {
		sum += getValue(item)
	}
	return sum / float64(len(items))
}

func (c *conditions) isColdWater() bool { return c.waterTempC < coldWaterMaxTempC }
func (c *conditions) isWarmWater() bool { return c.waterTempC >= warmWaterMinTempC }
func (c *conditions) isCalm() bool      { return c.weather.WindSpeedMs < calmMaxWindMs }
func (c *conditions) isWindy() bool     { return c.weather.WindSpeedMs >= windyMinWindMs }
func (c *conditions) isRaining() bool   { return c.weather.PrecipMm >= rainMinMm }
func (c *conditions) isCloudy() bool    { return c.weather.CloudCode >= cloudyMinOktas || c.isRaining() }
func (c *conditions) isLowLight() bool  { return c.isCloudy() || c.dayPart.isSunLow }
func (c *conditions) isSunny() bool     { return c.weather.CloudCode <= sunnyMaxOktas && !c.isLowLight() }
func (c *conditions) isPreFront() bool  { return c.weather.PressureTrend == api.PressureTrendFalling }

func (c *conditions) isWindDangerous() bool { return c.weather.WindSpeedMs >= dangerousMinWindMs }

func (c *conditions) isPostFront() bool {
	isClearing := c.weather.PressureTrend == api.PressureTrendRising && c.weather.CloudCode <= sunnyMaxOktas
	return isClearing || c.isColdSnap && !c.isPreFront()
}

func (c *conditions) isBeforeSpawn() bool {
	return c.stage.Season == api.SeasonWinter || c.stage.Season == api.SeasonPreSpawn
}

func (c *conditions) isBeforePostSpawn() bool {
	return c.isBeforeSpawn() || c.stage.Season == api.SeasonSpawn
}

// isSpawnInterrupted reports whether a cold snap has pushed spawning bass off their beds.
func (c *conditions) isSpawnInterrupted() bool {
	return c.stage.Season == api.SeasonSpawn && c.isColdSnap
}

// isCanopyDormant reports whether pads and mats have died back for the cold months.
func (c *conditions) isCanopyDormant() bool {
	return !c.lake.isSubtropical && c.isBeforeSpawn()
}
