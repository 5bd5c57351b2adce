package catalog

import (
	"fmt"
	"slices"
	"time"

	"laydown/server/internal/api"
)

const (
	halfMonthCount     = 24
	lastDayOfFirstHalf = 15
)

// seasonTable holds, per region and month, the season of each half of the month.
type seasonTable map[api.Region][][]api.Season

// GetSeasonPeriod returns the season and phase in region on the calendar day of localDate.
func (c *Catalog) GetSeasonPeriod(region api.Region, localDate time.Time) api.SeasonPeriod {
	index := 2 * int(localDate.Month()-time.January)
	if localDate.Day() > lastDayOfFirstHalf {
		index++
	}
	return c.seasons[region][index]
}

func buildSeasonPeriods(table seasonTable) (map[api.Region][]api.SeasonPeriod, error) {
	periods := make(map[api.Region][]api.SeasonPeriod, len(Regions))
	for _, region := range Regions {
		halfMonths := slices.Concat(table[region]...)
		if len(halfMonths) != halfMonthCount {
			return nil, fmt.Errorf("%s must have %d half-months, got %d", region, halfMonthCount, len(halfMonths))
		}
		if err := requireOneOf(string(region), Seasons, halfMonths...); err != nil {
			return nil, err
		}
		for index, season := range halfMonths {
			periods[region] = append(periods[region], api.SeasonPeriod{Season: season, Phase: getPhase(halfMonths, index)})
		}
	}
	return periods, nil
}

// getPhase returns the third of its season in which the middle of the half-month at index falls.
func getPhase(halfMonths []api.Season, index int) api.SeasonPhase {
	earlierCount := countSameSeason(halfMonths, index, -1)
	seasonLength := earlierCount + 1 + countSameSeason(halfMonths, index, 1)
	switch progress := (float64(earlierCount) + 0.5) / float64(seasonLength); {
	case progress < 1.0/3:
		return api.SeasonPhaseEarly
	case progress < 2.0/3:
		return api.SeasonPhaseMid
	default:
		return api.SeasonPhaseLate
	}
}

// countSameSeason counts the consecutive half-months beside index, in the direction of step, that
// share its season. It wraps around the new year.
func countSameSeason(halfMonths []api.Season, index, step int) int {
	for distance := 1; distance < halfMonthCount; distance++ {
		if halfMonths[(index+step*distance+halfMonthCount)%halfMonthCount] != halfMonths[index] {
			return distance - 1
		}
	}
	return halfMonthCount - 1
}
