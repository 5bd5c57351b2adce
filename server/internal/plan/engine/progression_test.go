package engine

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

func TestProgressionCoversDaylightWithoutGaps(t *testing.T) {
	sunrise := time.Date(2027, time.March, 13, 5, 52, 31, 0, time.UTC)
	for _, daylight := range []time.Duration{time.Minute, 3 * time.Hour, 713 * time.Minute, 24 * time.Hour} {
		blocks := splitDaylight(api.SunTimes{Sunrise: sunrise, Sunset: sunrise.Add(daylight)})

		require.Len(t, blocks, 4)
		expectedStartTime := sunrise
		for _, block := range blocks {
			assert.Equal(t, expectedStartTime, block.StartTime)
			assert.True(t, block.EndTime.After(block.StartTime), "%s of %s is empty", block.PhaseLabel, daylight)
			expectedStartTime = block.EndTime
		}
		assert.Equal(t, sunrise.Add(daylight), blocks[3].EndTime)
	}
}

func TestSlowPivotTakesBlockWithCalmForecast(t *testing.T) {
	hourRangeByBlockIndex := map[int][2]int{0: {6, 8}, 1: {8, 11}, 2: {11, 15}, 3: {15, 18}}
	for blockIndex, hourRange := range hourRangeByBlockIndex {
		plan := buildTestPlan(t, withWind(7), func(input *Input) {
			for hour := hourRange[0]; hour < hourRange[1]; hour++ {
				input.Hours[hour].WindSpeedMs = 0
			}
		})

		for index, block := range plan.Progression {
			assert.Equal(t, index == blockIndex, block.TechniqueRef == api.TechniqueRefPivot, "calm block %d, block %d", blockIndex, index)
		}
	}
}

func TestSurfacePrimaryKeepsDawnAndYieldsSunnyMidday(t *testing.T) {
	clearSky := withWeather(func(weather *api.WeatherSnapshot) { weather.CloudCode, weather.WindSpeedMs = 0, 2 })

	blocks := buildTestPlan(t, withDay(time.July, 1, 27), clearSky, withConfidenceBaits("buzzbait")).Progression

	assert.Equal(t, api.TechniqueRefPrimary, blocks[0].TechniqueRef)
	assert.Equal(t, api.TechniqueRefPivot, blocks[2].TechniqueRef)
}

func TestPoorlyFittingConfidenceBaitKeepsOneBlock(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.January, 10, 6), withConfidenceBaits("hollow_frog"))

	blockCountByRef := map[api.TechniqueRef]int{}
	for _, block := range plan.Progression {
		blockCountByRef[block.TechniqueRef]++
	}
	assert.Equal(t, 1, blockCountByRef[api.TechniqueRefPrimary])
}
