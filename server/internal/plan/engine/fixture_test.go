package engine

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

var loadCatalogOnce = sync.OnceValues(catalog.Load)

func getCatalog(t testing.TB) *catalog.Catalog {
	t.Helper()
	data, err := loadCatalogOnce()
	require.NoError(t, err)
	return data
}

func findLure(data *catalog.Catalog, lureID string) *catalog.Lure {
	return data.Lures[slices.IndexFunc(data.Lures, func(lure *catalog.Lure) bool { return lure.ID == lureID })]
}

// option changes the default input of buildTestPlan.
type option func(*Input)

// newInput returns a stained southern grass lake on a mild, breezy day in the late pre-spawn.
func newInput(options ...option) Input {
	input := Input{
		Lake: api.Lake{
			CenterLat: 34.4, CenterLng: -86.3, Region: api.RegionSoutheast, Clarity: new(api.ClarityStained),
			StructureTags: &[]api.StructureTag{api.StructureTagGrass, api.StructureTagPoints, api.StructureTagLaydowns},
		},
		Weather:             api.WeatherSnapshot{AirTempC: 14, WindSpeedMs: 5, WindDirDeg: 225, CloudCode: 5, PressureTrend: api.PressureTrendSteady},
		EstimatedWaterTempC: 13,
		Units:               api.UnitsImperial,
	}
	withDay(time.March, 13, 13)(&input)
	for _, apply := range options {
		apply(&input)
	}
	return input
}

func buildTestPlan(t testing.TB, options ...option) api.Plan {
	t.Helper()
	return BuildPlan(getCatalog(t), newInput(options...))
}

// withDay sets the date and the water temperature. The cards are for 8:00.
func withDay(month time.Month, day int, waterTempC float64) option {
	return func(input *Input) {
		midnight := time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)
		input.Date, input.Now, input.Weather.Time = midnight, midnight.Add(8*time.Hour), midnight.Add(8*time.Hour)
		input.SunTimes = &api.SunTimes{Sunrise: midnight.Add(358 * time.Minute), Sunset: midnight.Add(1071 * time.Minute)}
		input.EstimatedWaterTempC = waterTempC
		withWeather(func(*api.WeatherSnapshot) {})(input)
	}
}

// withWeather changes the weather of the whole day.
func withWeather(change func(*api.WeatherSnapshot)) option {
	return func(input *Input) {
		change(&input.Weather)
		input.Hours = slices.Repeat([]api.WeatherSnapshot{input.Weather}, 24)
		for hour := range input.Hours {
			input.Hours[hour].Time = input.Date.Add(time.Duration(hour) * time.Hour)
		}
	}
}

func withWind(speedMs float64) option {
	return withWeather(func(weather *api.WeatherSnapshot) { weather.WindSpeedMs = speedMs })
}

func withStructures(tags ...api.StructureTag) option {
	return func(input *Input) { input.Lake.StructureTags = &tags }
}

func withClarity(clarity api.Clarity) option {
	return func(input *Input) { input.Lake.Clarity = &clarity }
}

func withDepthType(depthType api.DepthType) option {
	return func(input *Input) { input.Lake.DepthType = &depthType }
}

func withHistory(history History) option {
	return func(input *Input) { input.History = history }
}

// withConfidenceBaits also turns the toggle on.
func withConfidenceBaits(lureIDs ...string) option {
	return func(input *Input) {
		input.UseConfidence = true
		for _, lureID := range lureIDs {
			input.ConfidenceBaits = append(input.ConfidenceBaits, api.ConfidenceBait{LureID: lureID})
		}
	}
}

func findNoticeText(plan api.Plan, kind api.NoticeKind) string {
	for _, notice := range plan.Notices {
		if notice.Kind == kind {
			return notice.Text
		}
	}
	return ""
}
