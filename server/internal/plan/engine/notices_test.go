package engine

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/api"
)

func TestOrdinaryDayHasNoNotices(t *testing.T) {
	assert.Equal(t, []api.Notice{}, buildTestPlan(t).Notices)
}

func TestPastThunderHasNoNotice(t *testing.T) {
	assert.Empty(t, buildTestPlan(t, func(input *Input) { input.Hours[5].WeatherCode = 95 }).Notices)
}

func TestOpenWaterReadingRemovesIceNotice(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.January, 10, 0), func(input *Input) { input.WaterConditions.WaterTempC = new(2.0) })

	assert.Empty(t, findNoticeText(plan, api.NoticeKindLikelyIce))
}

func TestNotices(t *testing.T) {
	testCases := []struct {
		name         string
		option       option
		kind         api.NoticeKind
		expectedText string
	}{
		{"afternoon thunder", func(input *Input) { input.Hours[15].WeatherCode = 95 }, api.NoticeKindThunder, "from about 3 PM"},
		{"afternoon wind", func(input *Input) { input.Hours[14].WindSpeedMs = 12 }, api.NoticeKindDangerousWind, "27 mph around 2 PM"},
		{"freezing estimate", withDay(time.January, 10, 0), api.NoticeKindLikelyIce, "likely frozen"},
		{"polar day", func(input *Input) { input.SunTimes.PolarState = new(api.PolarStatePolarDay) }, api.NoticeKindPolarFallback, "doesn’t set"},
		{"polar night", func(input *Input) { input.SunTimes.PolarState = new(api.PolarStatePolarNight) }, api.NoticeKindPolarFallback, "doesn’t rise"},
		{"umbrella rig", withConfidenceBaits("umbrella_rig"), api.NoticeKindRegulation, "limit the hooks"},
		{"northern spring", func(input *Input) { input.Lake.CenterLat = 45 }, api.NoticeKindRegulation, "closed"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, findNoticeText(buildTestPlan(t, testCase.option), testCase.kind), testCase.expectedText)
		})
	}
}
