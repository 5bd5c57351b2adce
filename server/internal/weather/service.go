package weather

import (
	"context"
	"fmt"
	"time"

	"laydown/server/internal/api"
)

const (
	// minDailyMeanHourCount keeps a day with only its night or only its afternoon out of the means.
	minDailyMeanHourCount = 18
	// minEstimateDayCount is the shortest history that gives a snapshot a water temperature.
	minEstimateDayCount = 7
)

// Provider answers weather lookups. Every error wraps ErrUnavailable.
type Provider interface {
	// GetSnapshot returns the weather of the hour nearest to at.
	GetSnapshot(ctx context.Context, lat, lng float64, at time.Time) (api.WeatherSnapshot, error)
	// ListSnapshots returns at least one of the whole hours between from and to, inclusive, in
	// ascending order. It omits the hours that the source lacks.
	ListSnapshots(ctx context.Context, lat, lng float64, from, to time.Time) ([]api.WeatherSnapshot, error)
	// ListDailyMeanAirTemps returns the mean air temperature in Celsius of at least one of the 30
	// UTC dates that precede the date of before, oldest first. It omits the dates that the source
	// lacks.
	ListDailyMeanAirTemps(ctx context.Context, lat, lng float64, before time.Time) ([]float64, error)
}

// Service is the Provider that caches a Source.
type Service struct {
	cache       *dayCache
	attribution api.Attribution
}

// NewService returns a Service with an empty cache.
func NewService(source Source, now func() time.Time) *Service {
	return &Service{
		cache:       newDayCache(source, now, maxCachedDayCount),
		attribution: source.Attribution(),
	}
}

// GetSnapshot implements Provider.
func (s *Service) GetSnapshot(ctx context.Context, lat, lng float64, at time.Time) (api.WeatherSnapshot, error) {
	hour := at.Round(time.Hour)
	snapshots, err := s.ListSnapshots(ctx, lat, lng, hour, hour)
	if err != nil {
		return api.WeatherSnapshot{}, err
	}
	return snapshots[0], nil
}

// ListSnapshots implements Provider.
func (s *Service) ListSnapshots(ctx context.Context, lat, lng float64, from, to time.Time) ([]api.WeatherSnapshot, error) {
	if to.Before(from) {
		return nil, wrapUnavailable(ErrNoReadings)
	}
	firstDay, lastDay := NewDay(from), NewDay(to)
	days, err := s.cache.getDays(ctx, NewGridCell(lat, lng), firstDay-historyDayCount, lastDay)
	if err != nil {
		return nil, wrapUnavailable(err)
	}

	snapshots := make([]api.WeatherSnapshot, 0, to.Sub(from)/time.Hour+1)
	for day := firstDay; day <= lastDay; day++ {
		dayIndex := historyDayCount + int(day-firstDay)
		waterTempC := estimateSnapshotWaterTempC(days[dayIndex-historyDayCount : dayIndex])
		for hour := range hoursPerDay {
			instant := day.Start().Add(time.Duration(hour) * time.Hour)
			if instant.Before(from) || instant.After(to) {
				continue
			}
			if snapshot, ok := buildSnapshot(days[dayIndex-1], days[dayIndex], instant); ok {
				snapshot.EstimatedWaterTempC = waterTempC
				snapshot.Attribution = s.attribution
				snapshots = append(snapshots, snapshot)
			}
		}
	}
	if len(snapshots) == 0 {
		return nil, wrapUnavailable(ErrNoReadings)
	}
	return snapshots, nil
}

// ListDailyMeanAirTemps implements Provider.
func (s *Service) ListDailyMeanAirTemps(ctx context.Context, lat, lng float64, before time.Time) ([]float64, error) {
	day := NewDay(before)
	days, err := s.cache.getDays(ctx, NewGridCell(lat, lng), day-historyDayCount, day-1)
	if err != nil {
		return nil, wrapUnavailable(err)
	}
	meansC := listDailyMeansC(days)
	if len(meansC) == 0 {
		return nil, wrapUnavailable(ErrNoReadings)
	}
	return meansC, nil
}

// buildSnapshot reports false when the reading at instant, or the earlier reading that its pressure
// trend needs, is missing.
func buildSnapshot(previousDay, day *cachedDay, instant time.Time) (api.WeatherSnapshot, bool) {
	hour, earlierHour := instant.Hour(), instant.Add(-pressureTrendInterval).Hour()
	earlierDay := day
	if earlierHour > hour {
		earlierDay = previousDay
	}
	if !day.hasHour[hour] || !earlierDay.hasHour[earlierHour] {
		return api.WeatherSnapshot{}, false
	}
	current := day.hours[hour]
	return api.WeatherSnapshot{
		Time:          instant,
		AirTempC:      roundToDecimals(float64(current.AirTempC), 2),
		WindSpeedMs:   roundToDecimals(float64(current.WindSpeedMs), 2),
		WindDirDeg:    int(current.WindDirDeg),
		PressureHpa:   roundToDecimals(float64(current.PressureHpa), 2),
		PressureTrend: ClassifyPressureTrend(earlierDay.hours[earlierHour].PressureHpa, current.PressureHpa),
		PrecipMm:      roundToDecimals(float64(current.PrecipMm), 2),
		CloudCode:     ConvertToOktas(current.CloudCoverPercent),
		WeatherCode:   int(current.WeatherCode),
		FetchedAt:     day.fetchedAt,
	}, true
}

func estimateSnapshotWaterTempC(history []*cachedDay) *float64 {
	meansC := listDailyMeansC(history)
	if len(meansC) < minEstimateDayCount {
		return nil
	}
	return new(roundToDecimals(EstimateWaterTempC(meansC, false), 1))
}

func listDailyMeansC(days []*cachedDay) []float64 {
	meansC := make([]float64, 0, len(days))
	for _, day := range days {
		if day.hourCount >= minDailyMeanHourCount {
			meansC = append(meansC, day.airTempSumC/float64(day.hourCount))
		}
	}
	return meansC
}

func wrapUnavailable(cause error) error {
	return fmt.Errorf("%w: %w", ErrUnavailable, cause)
}
