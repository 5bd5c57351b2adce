package plan

import (
	"context"
	"fmt"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/plan/engine"
	"laydown/server/internal/weather"
)

const (
	halfDay = 12 * time.Hour
	// morningOffsetFromNoon selects 8:00 for the cards of a day that has not started.
	morningOffsetFromNoon = -4 * time.Hour
	// maxCardHourDistance is how far the cards' weather may be from their hour if the source has gaps.
	maxCardHourDistance = 2 * time.Hour
)

// loadWeather sets the weather fields of input, whose Date must be local noon.
func loadWeather(ctx context.Context, provider weather.Provider, input *engine.Input) error {
	lake := input.Lake
	hours, err := provider.ListSnapshots(ctx, lake.CenterLat, lake.CenterLng, input.Date.Add(-halfDay), input.Date.Add(halfDay))
	if err != nil {
		return fmt.Errorf("list the hours of the planned day: %w", err)
	}
	cardTime := selectCardTime(input.Date, input.Now)
	snapshot := engine.FindNearestHour(hours, cardTime)
	if snapshot.Time.Sub(cardTime).Abs() > maxCardHourDistance {
		return fmt.Errorf("%w: no reading within %s of the cards' hour", weather.ErrUnavailable, maxCardHourDistance)
	}
	dailyMeansC, err := provider.ListDailyMeanAirTemps(ctx, lake.CenterLat, lake.CenterLng, snapshot.Time)
	if err != nil {
		return fmt.Errorf("list past daily mean air temperatures: %w", err)
	}

	snapshot.LakeID = &lake.ID
	input.Weather, input.Hours, input.DailyMeanAirTempsC = snapshot, hours, dailyMeansC
	isDeep := lake.DepthType != nil && *lake.DepthType == api.DepthTypeDeep
	input.EstimatedWaterTempC = weather.EstimateWaterTempC(dailyMeansC, isDeep)
	return nil
}

// selectCardTime returns now if it falls on the local date of noon, and that date's morning otherwise.
func selectCardTime(noon, now time.Time) time.Time {
	if getNoon(now.In(noon.Location()), noon.Location()).Equal(noon) {
		return now
	}
	return noon.Add(morningOffsetFromNoon)
}
