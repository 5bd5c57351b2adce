package weather_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/sampleweather"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
	"laydown/server/internal/weather"
)

// interceptedSource calls intercept, which may block or fail, before each fetch of sample weather.
type interceptedSource struct {
	sampleweather.Source
	intercept func(lastDay weather.Day) error
}

func (s interceptedSource) FetchReadings(ctx context.Context, cell weather.GridCell, firstDay, lastDay weather.Day) ([]weather.Reading, error) {
	if err := s.intercept(lastDay); err != nil {
		return nil, err
	}
	return s.Source.FetchReadings(ctx, cell, firstDay, lastDay)
}

func startWithSource(t *testing.T, source weather.Source) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, func(_ *app.Config, deps *app.Dependencies) {
		deps.Weather = weather.NewService(source, time.Now)
	})
	return server, server.CreateFreeUser()
}

// waitForWeather returns the pulled catch once it has weather.
func waitForWeather(t *testing.T, client *testserver.Client, catch api.Catch) (pulled api.Catch) {
	t.Helper()
	testserver.WaitUntil(t, "the catch has weather", func() bool {
		pulled = client.PullCatch(catch.ID)
		return pulled.Weather != nil
	})
	return pulled
}

func waitForJobs(t *testing.T, server *testserver.Server) {
	t.Helper()
	testserver.WaitUntil(t, "every weather job is complete", func() bool {
		return server.CountRows("river_job WHERE kind = 'attach_weather' AND state <> 'completed'") == 0
	})
}

func TestCatchGetsWeatherOfItsOwnHour(t *testing.T) {
	_, client := startWithSource(t, sampleweather.NewSource())
	catch := testserver.NewCatch()
	catch.CaughtAt = testserver.BaseTime.Add(-3*time.Hour + 10*time.Minute)

	client.SaveRecords(catch)

	pulled := waitForWeather(t, client, catch)
	assert.Equal(t, testserver.BaseTime.Add(-3*time.Hour), pulled.Weather.Time)
	assert.Equal(t, catch.UpdatedAt, pulled.UpdatedAt)
}

func TestEditDuringLookupDiscardsStaleWeather(t *testing.T) {
	edits := map[string]func(catch *api.Catch){
		"time":     func(catch *api.Catch) { catch.CaughtAt = catch.CaughtAt.AddDate(0, -3, 0) },
		"position": func(catch *api.Catch) { catch.Lat += 10 },
	}
	for name, applyEdit := range edits {
		t.Run(name, func(t *testing.T) {
			fetches := make(chan chan error)
			server, client := startWithSource(t, interceptedSource{intercept: func(weather.Day) error {
				result := make(chan error)
				fetches <- result
				return <-result
			}})
			catch := testserver.NewCatch()
			client.SaveRecords(catch)
			staleFetch := <-fetches

			applyEdit(&catch)
			catch.UpdatedAt = catch.UpdatedAt.Add(time.Second)
			client.SaveRecords(catch)
			close(staleFetch)
			testserver.WaitUntil(t, "the stale job is complete", func() bool {
				return server.CountRows("river_job WHERE kind = 'attach_weather' AND state = 'completed'") == 1
			})
			close(<-fetches)

			// Before the job has filled the cache, GetSnapshot could start a fetch that nothing releases.
			pulled := waitForWeather(t, client, catch)
			expected, err := server.Weather.GetSnapshot(t.Context(), catch.Lat, catch.Lng, catch.CaughtAt)
			require.NoError(t, err)
			assert.Equal(t, &expected, pulled.Weather)
		})
	}
}

func TestHistoryIsFetchedOncePerCellAndDate(t *testing.T) {
	var fetchCount atomic.Int32
	server, client := startWithSource(t, interceptedSource{intercept: func(weather.Day) error {
		fetchCount.Add(1)
		return nil
	}})
	changes := testserver.NewCatchChanges(90)
	for index, change := range changes {
		change.Catch.Lat += float64(index%2) + float64(index)/10_000
		change.Catch.CaughtAt = testserver.BaseTime.AddDate(-index%3, 0, 0).Add(time.Duration(index) * time.Minute)
	}

	client.PushChanges(changes...)

	waitForJobs(t, server)
	assert.Zero(t, server.CountRows("catches WHERE weather IS NULL"))
	assert.EqualValues(t, 2*3, fetchCount.Load())
}

func TestImportBatchEnqueuesOneDeferredJob(t *testing.T) {
	server, client := startWithSource(t, sampleweather.NewSource())
	pushedAt := time.Now()

	client.PushChanges(testserver.NewCatchChanges(500)...)

	require.Equal(t, 1, server.CountRows("river_job WHERE kind = 'attach_weather'"))
	assert.Equal(t, 1, server.CountRows("river_job WHERE kind = 'attach_weather' AND scheduled_at > $1", pushedAt.Add(9*time.Second)))
}

func TestHistoryDoesNotDelayNewCatch(t *testing.T) {
	historyResults := make(chan error)
	defer close(historyResults)
	server, client := startWithSource(t, interceptedSource{intercept: func(lastDay weather.Day) error {
		if lastDay == weather.NewDay(testserver.BaseTime) {
			return <-historyResults
		}
		return nil
	}})
	for range 50 {
		client.SaveRecords(testserver.NewCatch())
	}
	newCatch := testserver.NewCatch()
	newCatch.CaughtAt = time.Now().Truncate(time.Second)

	client.SaveRecords(newCatch)

	waitForWeather(t, client, newCatch)
	assert.Equal(t, 50, server.CountRows("catches WHERE weather IS NULL"))
}

func TestRejectedDateDoesNotBlockOtherCatches(t *testing.T) {
	rejected, accepted := testserver.NewCatch(), testserver.NewCatch()
	rejected.CaughtAt = rejected.CaughtAt.AddDate(-40, 0, 0)
	server, client := startWithSource(t, interceptedSource{intercept: func(lastDay weather.Day) error {
		if lastDay == weather.NewDay(rejected.CaughtAt) {
			return weather.ErrRequestRejected
		}
		return nil
	}})

	client.SaveRecords(rejected, accepted)

	waitForJobs(t, server)
	assert.Nil(t, client.PullCatch(rejected.ID).Weather)
	assert.NotNil(t, client.PullCatch(accepted.ID).Weather)
}

func TestJobHonorsRetryAfter(t *testing.T) {
	server, client := startWithSource(t, interceptedSource{intercept: func(weather.Day) error {
		return &weather.RateLimitError{RetryAfter: time.Hour}
	}})

	client.SaveRecords(testserver.NewCatch())

	testserver.WaitUntil(t, "the job is scheduled an hour ahead", func() bool {
		return server.CountRows("river_job WHERE kind = 'attach_weather' AND scheduled_at > now() + '50 minutes'") == 1
	})
}
