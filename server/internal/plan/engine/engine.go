// Package engine turns a lake, its weather and an angler's history into fishing advice. It is
// deterministic and performs no I/O. docs/plans.md describes the rules.
package engine

import (
	"slices"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// Input holds everything that a plan depends on.
type Input struct {
	Lake api.Lake
	// Date is an instant on the planned day, in the lake's time zone.
	Date time.Time
	// Now limits the weather notices to hours that have not passed.
	Now time.Time
	// Weather is the hour for which the cards are chosen.
	Weather api.WeatherSnapshot
	// Hours holds the planned day's hourly weather in ascending order. It must not be empty.
	Hours []api.WeatherSnapshot
	// DailyMeanAirTempsC covers the preceding days, oldest first. It may be empty.
	DailyMeanAirTempsC  []float64
	EstimatedWaterTempC float64
	// WaterConditions overrides EstimatedWaterTempC and the lake's clarity.
	WaterConditions api.WaterConditions
	// SunTimes is nil for a plan without a progression.
	SunTimes        *api.SunTimes
	Units           api.Units
	UseConfidence   bool
	ConfidenceBaits []api.ConfidenceBait
	History         History
}

// BuildPlan returns a ready plan. The caller sets its ID, user and creation time.
func BuildPlan(data *catalog.Catalog, input Input) api.Plan {
	period := data.GetSeasonPeriod(input.Lake.Region, input.Date)
	current := deriveConditions(input, period)
	planner := newPlanner(data, input, current.lake)

	ranking := planner.rankPatterns(current, preferNone)
	primary := planner.selectPrimary(current, ranking)
	pivot := planner.selectPivot(current, primary)
	targets := selectTargets(locateFish(planner.spots, current), primary, pivot)

	plan := NewEmptyPlan(input, period)
	plan.Status = api.PlanStatusReady
	plan.Weather = &input.Weather
	plan.Conditions = &api.PlanConditions{
		WaterTempC:           current.waterTempC,
		IsWaterTempEstimated: current.isWaterTempEstimated,
		Clarity:              current.clarity,
		Summary:              planner.describeConditions(current, period, ranking[0].location),
	}
	plan.Primary = new(planner.buildCard(current, primary, planner.explainPrimary(current, primary.lure)))
	plan.Pivot = new(planner.buildPivotCard(current, primary, pivot))
	plan.SwitchAdvice = new(describeSwitch(current, primary, pivot))
	for _, target := range planner.buildTargets(current, targets) {
		plan.TargetDetails = append(plan.TargetDetails, target)
		plan.Targets = append(plan.Targets, formatTarget(target))
	}
	if input.SunTimes != nil {
		plan.Progression = planner.buildProgression(current, primary, pivot, targets)
	}
	plan.Adjustments = planner.buildAdjustments(current, primary, pivot)
	plan.Notices = planner.buildNotices(current, ranking[0], primary, pivot)
	return plan
}

// NewEmptyPlan returns a plan with the fields that need no weather, empty lists and no status.
func NewEmptyPlan(input Input, period api.SeasonPeriod) api.Plan {
	plan := api.Plan{
		LakeID:        input.Lake.ID,
		Season:        period.Season,
		Phase:         period.Phase,
		UseConfidence: input.UseConfidence,
		Targets:       []string{},
		TargetDetails: []api.Target{},
		Progression:   []api.ProgressionBlock{},
		Adjustments:   []api.Adjustment{},
		Notices:       []api.Notice{},
	}
	plan.Date.Time = input.Date
	return plan
}

// planner carries the values that stay constant while one plan is built.
type planner struct {
	input Input
	units unitFormatter
	lures []*catalog.Lure
	// spots holds the spots of the lake's structures.
	spots []*catalog.Spot
	// structureRatings holds each lure's rating for each of spots, by index. Every ranking reads it.
	structureRatings map[*catalog.Lure][]catalog.Rating
}

func newPlanner(data *catalog.Catalog, input Input, lake lakeProfile) *planner {
	spots := slices.DeleteFunc(slices.Clone(data.Spots), func(spot *catalog.Spot) bool { return !lake.hasAnyStructure(spot.Structure) })
	structureRatings := make(map[*catalog.Lure][]catalog.Rating, len(data.Lures))
	for _, lure := range data.Lures {
		ratings := make([]catalog.Rating, len(spots))
		for index, spot := range spots {
			_, ratings[index] = lure.FindTechnique(spot.Structure)
		}
		structureRatings[lure] = ratings
	}
	return &planner{input: input, units: unitFormatter{input.Units}, lures: data.Lures, spots: spots, structureRatings: structureRatings}
}
