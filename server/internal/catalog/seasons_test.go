package catalog

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

func TestGetSeasonPeriod(t *testing.T) {
	catalog := loadCatalog(t)
	testCases := []struct {
		region         api.Region
		date           string
		expectedSeason api.Season
		expectedPhase  api.SeasonPhase
	}{
		{api.RegionSoutheast, "2027-02-01", api.SeasonPreSpawn, api.SeasonPhaseEarly},
		{api.RegionSoutheast, "2027-03-15", api.SeasonPreSpawn, api.SeasonPhaseLate},
		{api.RegionSoutheast, "2027-03-16", api.SeasonSpawn, api.SeasonPhaseEarly},
		{api.RegionSoutheast, "2027-12-01", api.SeasonWinter, api.SeasonPhaseEarly},
		{api.RegionSoutheast, "2027-01-31", api.SeasonWinter, api.SeasonPhaseLate},
		{api.RegionMidwest, "2027-03-16", api.SeasonPreSpawn, api.SeasonPhaseMid},
		{api.RegionSouthIntl, "2027-01-10", api.SeasonSummer, api.SeasonPhaseMid},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.region)+" "+testCase.date, func(t *testing.T) {
			date, err := time.Parse(time.DateOnly, testCase.date)
			require.NoError(t, err)

			period := catalog.GetSeasonPeriod(testCase.region, date)

			assert.Equal(t, api.SeasonPeriod{Season: testCase.expectedSeason, Phase: testCase.expectedPhase}, period)
		})
	}
}
