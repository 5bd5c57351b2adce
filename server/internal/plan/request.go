package plan

import (
	"fmt"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/plan/engine"
)

const (
	maxDaysAhead  = 7
	minWaterTempC = -2
	maxWaterTempC = 45
	minDaylight   = time.Minute
	maxDaylight   = 24 * time.Hour
)

// parseRequest validates request and returns the inputs that need no further lookup.
func parseRequest(request api.PlanRequest, user api.User, lake api.Lake, now time.Time) (engine.Input, error) {
	location, err := time.LoadLocation(lake.TimeZone)
	if err != nil {
		return engine.Input{}, fmt.Errorf("load the time zone of lake %s: %w", lake.ID, err)
	}
	input := engine.Input{Lake: lake, Now: now, Units: user.Units, UseConfidence: request.UseConfidence}
	if input.Date, err = resolveDate(request, now.In(location)); err != nil {
		return engine.Input{}, err
	}
	if request.WaterConditions != nil {
		input.WaterConditions = *request.WaterConditions
	}
	if err := validateWaterConditions(input.WaterConditions); err != nil {
		return engine.Input{}, err
	}
	if err := validateSunTimes(request.SunTimes, input.Date); err != nil {
		return engine.Input{}, err
	}
	if user.IsPro {
		input.SunTimes = request.SunTimes
	}
	return input, nil
}

// resolveDate returns noon of the requested day in the zone of localNow. Unlike midnight, noon is
// never skipped by a daylight saving change.
func resolveDate(request api.PlanRequest, localNow time.Time) (time.Time, error) {
	today := getNoon(localNow, localNow.Location())
	if request.Date == nil {
		return today, nil
	}
	date, lastDate := getNoon(request.Date.Time, localNow.Location()), today.AddDate(0, 0, maxDaysAhead)
	if date.Before(today) || date.After(lastDate) {
		return time.Time{}, apierror.New(api.ErrorCodeInvalidRequest, "date must be between %s and %s, got %s",
			today.Format(time.DateOnly), lastDate.Format(time.DateOnly), date.Format(time.DateOnly))
	}
	return date, nil
}

func getNoon(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 12, 0, 0, 0, location)
}

func validateWaterConditions(water api.WaterConditions) error {
	if tempC := water.WaterTempC; tempC != nil && (*tempC < minWaterTempC || *tempC > maxWaterTempC) {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"waterConditions.waterTempC must be between %d and %d, got %g", minWaterTempC, maxWaterTempC, *tempC)
	}
	if water.Clarity != nil && !water.Clarity.Valid() {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"waterConditions.clarity must be clear, stained or muddy, got %q", *water.Clarity)
	}
	return nil
}

func validateSunTimes(sunTimes *api.SunTimes, noon time.Time) error {
	if sunTimes == nil {
		return nil
	}
	if daylight := sunTimes.Sunset.Sub(sunTimes.Sunrise); daylight < minDaylight || daylight > maxDaylight {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"sunTimes.sunset must be between %s and %s after sunrise, got %s", minDaylight, maxDaylight, daylight)
	}
	if sunTimes.Sunrise.Sub(noon).Abs() > halfDay+maxDaylight {
		return apierror.New(api.ErrorCodeInvalidRequest, "sunTimes.sunrise must be within a day of %s, got %s",
			noon.Format(time.DateOnly), sunTimes.Sunrise.Format(time.RFC3339))
	}
	if sunTimes.PolarState != nil && !sunTimes.PolarState.Valid() {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"sunTimes.polarState must be polar_day or polar_night, got %q", *sunTimes.PolarState)
	}
	return nil
}
