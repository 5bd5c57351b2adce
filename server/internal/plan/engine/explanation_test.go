package engine

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

func withPassedFront() option {
	return withWeather(func(weather *api.WeatherSnapshot) {
		weather.PressureTrend, weather.CloudCode = api.PressureTrendRising, 0
	})
}

func TestSummaryNamesPassedFront(t *testing.T) {
	assert.Contains(t, buildTestPlan(t, withPassedFront()).Conditions.Summary, "A front just came through")
}

func TestMovingPrimaryAfterFrontIsExplainedAsReaction(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.March, 13, 16), withPassedFront(), withWind(6), withConfidenceBaits("bladed_jig"))

	assert.Contains(t, plan.Primary.Why, "will still react")
}

func TestPreSpawnSunIsNoCauseForCaution(t *testing.T) {
	clearSky := withWeather(func(weather *api.WeatherSnapshot) { weather.CloudCode = 0 })

	why := buildTestPlan(t, clearSky, withWind(0), withConfidenceBaits("flipping_jig")).Primary.Why

	assert.Contains(t, why, "With little wind,")
}

func TestShallowerPivotInColdWaterWaitsForWarmth(t *testing.T) {
	northernLake := func(input *Input) { input.Lake = api.Lake{CenterLat: 46, CenterLng: -94, Region: api.RegionMidwest} }

	plan := buildTestPlan(t, northernLake, withDay(time.January, 10, 0), withPassedFront())

	assert.Contains(t, plan.Pivot.Why, "in the warmest hours")
	assert.Contains(t, *plan.SwitchAdvice, "the water warms")
}

func TestOnlyFastPivotIsExplainedAsReaction(t *testing.T) {
	for index, sweep := range listSweepCases(t) {
		if pivot := sweep.plan.Pivot; findLure(getCatalog(t), pivot.LureID).Pace != catalog.PaceFast {
			assert.NotContains(t, pivot.Why, "make them react", "case %d", index)
		}
	}
}
