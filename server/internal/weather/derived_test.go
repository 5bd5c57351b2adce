package weather

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/api"
)

func TestClassifyPressureTrend(t *testing.T) {
	testCases := map[string]struct {
		earlierHpa, currentHpa float32
		expected               api.PressureTrend
	}{
		"rise of 1.1 hPa":         {1013.0, 1014.1, api.PressureTrendRising},
		"rise of exactly 1.0 hPa": {1023.4, 1024.4, api.PressureTrendSteady},
		"no change":               {1013.2, 1013.2, api.PressureTrendSteady},
		"fall of exactly 1.0 hPa": {1024.4, 1023.4, api.PressureTrendSteady},
		"fall of 1.1 hPa":         {1014.1, 1013.0, api.PressureTrendFalling},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ClassifyPressureTrend(testCase.earlierHpa, testCase.currentHpa))
		})
	}
}

func TestConvertToOktasRoundsToNearestEighth(t *testing.T) {
	for percent, expected := range map[uint8]int{0: 0, 6: 0, 7: 1, 50: 4, 93: 7, 94: 8, 100: 8} {
		assert.Equal(t, expected, ConvertToOktas(percent), "cloud cover of %d%%", percent)
	}
}

func TestEstimateWaterTempC(t *testing.T) {
	steady := slices.Repeat([]float64{10}, 30)
	warmLastSixDays := slices.Concat(steady[:24], slices.Repeat([]float64{20}, 6))
	testCases := map[string]struct {
		dailyMeansC []float64
		isDeep      bool
		expectedC   float64
	}{
		"adds 3.1 C to steady air":             {steady, false, 13.1},
		"adds 2.0 C on a deep lake":            {steady, true, 12},
		"follows 64% of a 6-day change":        {warmLastSixDays, false, 19.46},
		"follows 29% of it on a deep lake":     {warmLastSixDays, true, 14.87},
		"ignores means older than 30 days":     {slices.Concat([]float64{90}, steady), true, 12},
		"accepts a history of one day":         {[]float64{15}, false, 18.1},
		"stays at freezing under freezing air": {[]float64{-12, -15}, false, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedC, EstimateWaterTempC(testCase.dailyMeansC, testCase.isDeep), 0.01)
		})
	}
}
