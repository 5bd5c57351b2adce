package sampleweather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
	"laydown/server/internal/weather"
)

func listMonthSnapshots(t *testing.T, lat, lng float64, month time.Month) []api.WeatherSnapshot {
	t.Helper()
	from := time.Date(2026, month, 1, 0, 0, 0, 0, time.UTC)
	service := weather.NewService(NewSource(), func() time.Time { return from })
	snapshots, err := service.ListSnapshots(t.Context(), lat, lng, from, from.AddDate(0, 1, 0))
	require.NoError(t, err)
	return snapshots
}

func TestSourceIsDeterministic(t *testing.T) {
	expected := listMonthSnapshots(t, 34.4, -86.3, time.April)

	assert.Equal(t, expected, listMonthSnapshots(t, 34.4, -86.3, time.April))
}

func TestMeanAirTemperatureFollowsLatitudeAndMonth(t *testing.T) {
	testCases := map[string]struct {
		lat, lng  float64
		month     time.Month
		expectedC float64
	}{
		"Florida in January":      {27, -80.8, time.January, 17},
		"Florida in July":         {27, -80.8, time.July, 28},
		"Alabama in April":        {34.4, -86.3, time.April, 16},
		"Michigan in January":     {42.5, -82.7, time.January, -4},
		"Michigan in July":        {42.5, -82.7, time.July, 23},
		"New South Wales in July": {-34, 147, time.July, 8},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			snapshots := listMonthSnapshots(t, testCase.lat, testCase.lng, testCase.month)
			sumC := 0.0
			for _, snapshot := range snapshots {
				sumC += snapshot.AirTempC
			}
			assert.InDelta(t, testCase.expectedC, sumC/float64(len(snapshots)), 2.5)
		})
	}
}

func TestFrontsBringEveryPressureTrendAndSky(t *testing.T) {
	hourCounts := map[any]int{}
	for _, snapshot := range listMonthSnapshots(t, 27, -80.8, time.March) {
		hourCounts[snapshot.PressureTrend]++
		hourCounts[snapshot.WeatherCode]++
	}

	for _, expected := range []any{
		api.PressureTrendRising, api.PressureTrendSteady, api.PressureTrendFalling, codeClear, codeOvercast, codeLightRain,
	} {
		assert.Greater(t, hourCounts[expected], 20, "hours with %v", expected)
	}
}

func TestFaultSwitchFailsCachedLookups(t *testing.T) {
	provider, now := NewFaultSwitch(weather.NewService(NewSource(), time.Now)), time.Now()
	_, err := provider.GetSnapshot(t.Context(), 27, -80.8, now)
	require.NoError(t, err)

	provider.SetUnavailable(true)

	_, snapshotErr := provider.GetSnapshot(t.Context(), 27, -80.8, now)
	_, listErr := provider.ListSnapshots(t.Context(), 27, -80.8, now.Add(-time.Hour), now)
	_, meansErr := provider.ListDailyMeanAirTemps(t.Context(), 27, -80.8, now)
	for _, err := range []error{snapshotErr, listErr, meansErr} {
		assert.ErrorIs(t, err, weather.ErrUnavailable)
	}
}
