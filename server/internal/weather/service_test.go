package weather

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

const testLat, testLng = 34.41237, -86.28719

var testNoon = time.Date(2026, time.April, 10, 12, 0, 0, 0, time.UTC)

type dayRange struct{ firstDay, lastDay Day }

// stubSource returns an air temperature equal to the day of the month, and a pressure that rises by
// 1 hPa an hour and resets at midnight.
type stubSource struct {
	isMissing func(time.Time) bool
	latency   time.Duration
	err       error

	mutex    sync.Mutex
	requests []dayRange
}

func (s *stubSource) Attribution() api.Attribution { return api.Attribution{Text: "Stub"} }

func (s *stubSource) FetchReadings(ctx context.Context, _ GridCell, firstDay, lastDay Day) ([]Reading, error) {
	s.mutex.Lock()
	s.requests = append(s.requests, dayRange{firstDay, lastDay})
	s.mutex.Unlock()
	select {
	case <-time.After(s.latency):
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	var readings []Reading
	for instant := firstDay.Start(); NewDay(instant) <= lastDay; instant = instant.Add(time.Hour) {
		if s.isMissing != nil && s.isMissing(instant) {
			continue
		}
		readings = append(readings, Reading{Time: instant, Measurements: Measurements{
			AirTempC: float32(instant.Day()), PressureHpa: 1000.3 + float32(instant.Hour()),
			WindSpeedMs: 4.37, WindDirDeg: 225, PrecipMm: 0.2, CloudCoverPercent: 75, WeatherCode: 61,
		}})
	}
	return readings, s.err
}

func newTestService(source Source) *Service {
	return NewService(source, func() time.Time { return testNoon })
}

func getTestSnapshot(t *testing.T, service *Service, at time.Time) api.WeatherSnapshot {
	t.Helper()
	snapshot, err := service.GetSnapshot(t.Context(), testLat, testLng, at)
	require.NoError(t, err)
	return snapshot
}

func TestGetSnapshotFillsEveryField(t *testing.T) {
	snapshot := getTestSnapshot(t, newTestService(&stubSource{}), testNoon)

	assert.Equal(t, api.WeatherSnapshot{
		Time: testNoon, AirTempC: 10, WindSpeedMs: 4.37, WindDirDeg: 225, PressureHpa: 1012.3,
		PressureTrend: api.PressureTrendRising, PrecipMm: 0.2, CloudCode: 6, WeatherCode: 61,
		EstimatedWaterTempC: new(13.5), FetchedAt: testNoon, Attribution: api.Attribution{Text: "Stub"},
	}, snapshot)
}

func TestGetSnapshotSelectsNearestHour(t *testing.T) {
	service := newTestService(&stubSource{})
	for at, expected := range map[string]string{
		"2026-04-10T12:29:59Z":      "2026-04-10T12:00:00Z",
		"2026-04-10T23:50:00Z":      "2026-04-11T00:00:00Z",
		"2026-04-10T06:10:00+09:30": "2026-04-09T21:00:00Z",
		"1968-06-02T11:10:00Z":      "1968-06-02T11:00:00Z",
	} {
		instant, err := time.Parse(time.RFC3339, at)
		require.NoError(t, err)
		assert.Equal(t, expected, getTestSnapshot(t, service, instant).Time.Format(time.RFC3339))
	}
}

func TestPressureTrendCrossesMidnight(t *testing.T) {
	snapshot := getTestSnapshot(t, newTestService(&stubSource{}), testNoon.Add(-11*time.Hour))

	assert.Equal(t, api.PressureTrendFalling, snapshot.PressureTrend)
}

func TestListSnapshotsOmitsHoursWithoutReadingOrTrend(t *testing.T) {
	service := newTestService(&stubSource{isMissing: testNoon.Add(time.Hour).Equal})

	snapshots, err := service.ListSnapshots(t.Context(), testLat, testLng, testNoon, testNoon.Add(5*time.Hour))

	require.NoError(t, err)
	var hours []int
	for _, snapshot := range snapshots {
		hours = append(hours, snapshot.Time.Hour())
	}
	assert.Equal(t, []int{12, 14, 15, 17}, hours)
}

func TestGetSnapshotFailsForMissingHour(t *testing.T) {
	_, err := newTestService(&stubSource{isMissing: testNoon.Equal}).GetSnapshot(t.Context(), testLat, testLng, testNoon)

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestSnapshotHasNoWaterTemperatureWithShortHistory(t *testing.T) {
	service := newTestService(&stubSource{isMissing: testNoon.AddDate(0, 0, -3).After})

	assert.Nil(t, getTestSnapshot(t, service, testNoon).EstimatedWaterTempC)
}

func TestListDailyMeanAirTempsEndsYesterday(t *testing.T) {
	meansC, err := newTestService(&stubSource{}).ListDailyMeanAirTemps(t.Context(), testLat, testLng, testNoon)

	require.NoError(t, err)
	require.Len(t, meansC, 30)
	assert.Equal(t, []float64{11, 9}, []float64{meansC[0], meansC[29]}, "March 11 and April 9")
}

func TestCacheServesSameCellAndDate(t *testing.T) {
	source := &stubSource{}
	service := newTestService(source)
	getTestSnapshot(t, service, testNoon)

	_, err := service.GetSnapshot(t.Context(), testLat+0.02, testLng-0.02, testNoon.Add(5*time.Hour))

	require.NoError(t, err)
	assert.Len(t, source.requests, 1)
}

func TestCacheRefreshesOnlyProvisionalDays(t *testing.T) {
	source, now := &stubSource{}, testNoon
	service := NewService(source, func() time.Time { return now })
	getTestSnapshot(t, service, testNoon)

	now = now.Add(provisionalDayTTL)
	getTestSnapshot(t, service, testNoon)

	today := NewDay(testNoon)
	assert.Equal(t, []dayRange{{today - 30, today}, {today - 1, today}}, source.requests)
}

func TestCacheDoesNotStoreFailure(t *testing.T) {
	source := &stubSource{err: errors.New("connection refused")}
	service := newTestService(source)
	_, err := service.GetSnapshot(t.Context(), testLat, testLng, testNoon)
	require.ErrorIs(t, err, ErrUnavailable)

	source.err = nil

	assert.Equal(t, testNoon, getTestSnapshot(t, service, testNoon).Time)
}

func TestCacheEvictsBeyondCapacity(t *testing.T) {
	cache := newDayCache(&stubSource{}, time.Now, 10)

	days, err := cache.getDays(t.Context(), GridCell{}, 1, 25)

	require.NoError(t, err)
	assert.NotContains(t, days, (*cachedDay)(nil))
	assert.Equal(t, 10, cache.entries.Len())
}

func TestConcurrentLookupsShareOneRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := &stubSource{latency: time.Second}
		service := newTestService(source)

		var lookups sync.WaitGroup
		for range 20 {
			lookups.Go(func() {
				_, err := service.GetSnapshot(t.Context(), testLat, testLng, testNoon)
				assert.NoError(t, err)
			})
		}
		lookups.Wait()

		assert.Len(t, source.requests, 1)
	})
}

func TestCanceledLookupDoesNotFailSharedRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := &stubSource{latency: time.Second}
		service := newTestService(source)
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()
		_, err := service.GetSnapshot(ctx, testLat, testLng, testNoon)
		require.ErrorIs(t, err, context.DeadlineExceeded)

		getTestSnapshot(t, service, testNoon)

		assert.Len(t, source.requests, 1)
	})
}

func TestSlowRequestFillsCacheAfterLookupTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := &stubSource{latency: 20 * time.Second}
		service := newTestService(source)
		_, err := service.GetSnapshot(t.Context(), testLat, testLng, testNoon)
		require.ErrorIs(t, err, context.DeadlineExceeded)

		time.Sleep(source.latency)
		getTestSnapshot(t, service, testNoon)

		assert.Len(t, source.requests, 1)
	})
}

func BenchmarkCachedPlanLookups(b *testing.B) {
	service := newTestService(&stubSource{})
	for b.Loop() {
		_, snapshotsErr := service.ListSnapshots(b.Context(), testLat, testLng, testNoon, testNoon.Add(23*time.Hour))
		_, meansErr := service.ListDailyMeanAirTemps(b.Context(), testLat, testLng, testNoon)
		if err := errors.Join(snapshotsErr, meansErr); err != nil {
			b.Fatal(err)
		}
	}
}
