package engine

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// samplesPerCombination is the number of structure and weather samples for each region,
// half-month, clarity and depth type.
const samplesPerCombination = 5

var sweepClimates = map[api.Region]struct{ lat, lng, januaryTempC, julyTempC float64 }{
	api.RegionNortheast:    {43, -74, 0, 25},
	api.RegionSoutheast:    {32, -84, 11, 31},
	api.RegionMidwest:      {42, -90, 0, 26},
	api.RegionSouthCentral: {32, -96, 9, 32},
	api.RegionWest:         {37, -119, 8, 27},
	api.RegionNorthIntl:    {37, 137, 5, 28},
	api.RegionSouthIntl:    {-29, 30, 27, 12},
}

type sweepCase struct {
	input Input
	plan  api.Plan
}

// sweepCard is a card with its lure and, except for a pivot, its target.
type sweepCard struct {
	api.TechniqueCard
	lure   *catalog.Lure
	target api.Target
}

var cachedSweepCases []sweepCase

// listSweepCases builds the sweep once per test run, from a fixed seed.
func listSweepCases(t *testing.T) []sweepCase {
	t.Helper()
	if cachedSweepCases != nil {
		return cachedSweepCases
	}
	data, random := getCatalog(t), rand.New(rand.NewPCG(1, 1))
	for _, lake := range listSweepLakes() {
		for halfMonthIndex := range 24 {
			for range samplesPerCombination {
				input := sampleInput(random, lake, halfMonthIndex)
				cachedSweepCases = append(cachedSweepCases, sweepCase{input, BuildPlan(data, input)})
			}
		}
	}
	return cachedSweepCases
}

func listSweepLakes() []api.Lake {
	var lakes []api.Lake
	for _, region := range catalog.Regions {
		for _, clarity := range catalog.Clarities {
			for _, depthType := range []api.DepthType{api.DepthTypeShallow, api.DepthTypeMixed, api.DepthTypeDeep} {
				lakes = append(lakes, api.Lake{Region: region, Clarity: &clarity, DepthType: &depthType})
			}
		}
	}
	return lakes
}

func sampleInput(random *rand.Rand, lake api.Lake, halfMonthIndex int) Input {
	climate := sweepClimates[lake.Region]
	lake.CenterLat, lake.CenterLng = climate.lat+8*random.Float64()-4, climate.lng
	julyShare := (1 - math.Cos(2*math.Pi*float64(halfMonthIndex-1)/24)) / 2
	waterTempC := climate.januaryTempC + julyShare*(climate.julyTempC-climate.januaryTempC) + 6*random.Float64() - 3
	var tags []api.StructureTag
	for _, index := range random.Perm(len(catalog.StructureTags))[:random.IntN(6)] {
		tags = append(tags, catalog.StructureTags[index])
	}
	trends := []api.PressureTrend{api.PressureTrendRising, api.PressureTrendSteady, api.PressureTrendFalling}
	return newInput(
		func(input *Input) { input.Lake = lake },
		withStructures(tags...),
		withDay(time.Month(halfMonthIndex/2+1), 8+15*(halfMonthIndex%2), max(0, waterTempC)),
		withWeather(func(weather *api.WeatherSnapshot) {
			weather.WindSpeedMs, weather.WindDirDeg = 10*random.Float64(), random.IntN(361)
			weather.CloudCode, weather.PressureTrend = random.IntN(9), trends[random.IntN(len(trends))]
			if weather.CloudCode == overcastOktas {
				weather.PrecipMm = random.Float64()
			}
		}),
	)
}

func (c sweepCase) listCards(data *catalog.Catalog) []sweepCard {
	cards := []sweepCard{
		{*c.plan.Primary, findLure(data, c.plan.Primary.LureID), c.plan.TargetDetails[0]},
		{*c.plan.Pivot, findLure(data, c.plan.Pivot.LureID), api.Target{}},
	}
	for _, block := range c.plan.Progression {
		card := cards[0]
		if block.TechniqueRef == api.TechniqueRefPivot {
			card = cards[1]
		}
		targets := c.plan.TargetDetails
		card.target = targets[slices.IndexFunc(targets, func(target api.Target) bool { return target.Title == block.Target })]
		cards = append(cards, card)
	}
	for _, adjustment := range c.plan.Adjustments {
		cards = append(cards, sweepCard{adjustment.Card, findLure(data, adjustment.Card.LureID), adjustment.Target})
	}
	return cards
}
