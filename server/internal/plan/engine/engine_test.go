package engine

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

func TestBuildPlanIsDeterministic(t *testing.T) {
	history := withHistory(History{"spinnerbait": 4, "jerkbait": 4, "tube": 4})
	expectedPlan := buildTestPlan(t, history)

	assert.Equal(t, expectedPlan, buildTestPlan(t, history))
}

func TestWhyNamesDecidingConditions(t *testing.T) {
	why := buildTestPlan(t).Primary.Why

	for _, expectedText := range []string{"11 mph of wind", "staging bass", "55°F", "stained water"} {
		assert.Contains(t, why, expectedText)
	}
}

func TestPrimarySlowsDownAfterFront(t *testing.T) {
	before := buildTestPlan(t)
	after := buildTestPlan(t, withWeather(func(weather *api.WeatherSnapshot) {
		weather.PressureTrend, weather.CloudCode, weather.WindSpeedMs = api.PressureTrendRising, 0, 2
	}))

	assert.Equal(t, catalog.PaceFast, findLure(getCatalog(t), before.Primary.LureID).Pace)
	assert.Equal(t, catalog.PaceSlow, findLure(getCatalog(t), after.Primary.LureID).Pace)
}

func TestColdSnapStopsBedFishing(t *testing.T) {
	spawn, texasRig := withDay(time.April, 10, 18), withConfidenceBaits("texas_rig")
	coldSnap := func(input *Input) { input.DailyMeanAirTempsC = []float64{input.Weather.AirTempC + 8} }

	assert.Equal(t, "texas_rig_shake_on_the_bed", buildTestPlan(t, spawn, texasRig, withWind(1)).Primary.RetrieveID)
	assert.NotEqual(t, "texas_rig_shake_on_the_bed", buildTestPlan(t, spawn, texasRig, withWind(1), coldSnap).Primary.RetrieveID)
}

func TestColdWaterGetsNoFastRetrieve(t *testing.T) {
	clearWater := withClarity(api.ClarityClear)

	plan := buildTestPlan(t, withDay(time.November, 20, 9), withWind(7), clearWater, withConfidenceBaits("jerkbait"))

	assert.Equal(t, "jerkbait_twitch_twitch_pause", plan.Primary.RetrieveID)
}

func TestDangerousWindMovesPrimaryOffOpenWater(t *testing.T) {
	summer, structures := withDay(time.July, 1, 28), withStructures(api.StructureTagLedges, api.StructureTagDocks)

	assert.Equal(t, api.StructureTagLedges, buildTestPlan(t, summer, structures, withWind(3)).TargetDetails[0].StructureTag)
	assert.Equal(t, api.StructureTagDocks, buildTestPlan(t, summer, structures, withWind(11)).TargetDetails[0].StructureTag)
}

func TestLakeWithoutCustomizationStatesAssumedClarity(t *testing.T) {
	plan := buildTestPlan(t, func(input *Input) { input.Lake.Clarity, input.Lake.StructureTags = nil, nil })

	assert.Contains(t, plan.Conditions.Summary, "assumes stained water")
}

func TestMetricPlanHasNoImperialMeasure(t *testing.T) {
	for _, lure := range getCatalog(t).Lures {
		plan := buildTestPlan(t, withConfidenceBaits(lure.ID), withWind(10), func(input *Input) { input.Units = api.UnitsMetric })

		text, err := json.Marshal(plan)

		require.NoError(t, err)
		assert.NotRegexp(t, `\d (ft|in|oz|lb|mph)\b|°F`, string(text))
	}
}

func TestTargetsNameBank(t *testing.T) {
	southernHemisphere := func(input *Input) { input.Lake.CenterLat, input.Lake.Region = -33, api.RegionSouthIntl }
	testCases := []struct {
		name, expectedText string
		options            []option
	}{
		{"southwest wind", "Wind-blown northeast banks", nil},
		{"southwest wind in the spawn", "Sheltered southwest banks", []option{withDay(time.April, 10, 18)}},
		{"dangerous southwest wind", "lee of the southwest shore", []option{withWind(11)}},
		{"calm pre-spawn", "north banks warm first", []option{withWind(0)}},
		{"calm southern pre-spawn", "south banks warm first", []option{withWind(0), southernHemisphere, withDay(time.August, 20, 13)}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, buildTestPlan(t, testCase.options...).Targets[0], testCase.expectedText)
		})
	}
}

func TestSecondTargetOnSameBankOmitsReason(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.April, 10, 18), withWind(0))

	assert.Contains(t, plan.TargetDetails[0].Detail, "The north banks warm first.")
	assert.Contains(t, plan.TargetDetails[1].Detail, "Again, the north banks.")
}

func TestDeepTargetDoesNotFollowWarmingBank(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.January, 10, 7), withWind(0), withDepthType(api.DepthTypeDeep))

	assert.Equal(t, "Main-lake points", plan.TargetDetails[0].Title)
	assert.NotContains(t, plan.TargetDetails[0].Detail, "warm first")
}

func TestDeriveStage(t *testing.T) {
	testCases := []struct {
		name           string
		season         api.Season
		phase          api.SeasonPhase
		waterTempC     float64
		isSubtropical  bool
		expectedSeason api.Season
	}{
		{"water that agrees with the calendar", api.SeasonSpawn, api.SeasonPhaseMid, 18, false, api.SeasonSpawn},
		{"late northern spring", api.SeasonSpawn, api.SeasonPhaseEarly, 9, false, api.SeasonPreSpawn},
		{"ice in the calendar's spawn", api.SeasonSpawn, api.SeasonPhaseEarly, 2, false, api.SeasonWinter},
		{"heat advances only one stage", api.SeasonPreSpawn, api.SeasonPhaseMid, 29, true, api.SeasonSpawn},
		{"Florida in January", api.SeasonWinter, api.SeasonPhaseLate, 20, true, api.SeasonSpawn},
		{"mild December", api.SeasonWinter, api.SeasonPhaseEarly, 15, false, api.SeasonFall},
		{"hot September", api.SeasonFall, api.SeasonPhaseEarly, 30, false, api.SeasonSummer},
		{"cool late summer is not a spawn", api.SeasonSummer, api.SeasonPhaseLate, 16, false, api.SeasonFall},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			calendar := api.SeasonPeriod{Season: testCase.season, Phase: testCase.phase}

			assert.Equal(t, testCase.expectedSeason, deriveStage(calendar, testCase.waterTempC, testCase.isSubtropical).Season)
		})
	}
}

func BenchmarkBuildPlan(b *testing.B) {
	data, input := getCatalog(b), newInput(withStructures())
	for b.Loop() {
		BuildPlan(data, input)
	}
}
