package plan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestReadyPlanIsPulledByOtherDevices(t *testing.T) {
	f := newFreeFixture(t)

	plan := f.generatePlan(api.PlanRequest{})

	assert.Equal(t, []api.Plan{plan}, f.PullAll().Plans)
}

func TestGeneratePlanHidesAnotherUsersLakeAndPlan(t *testing.T) {
	f := newFreeFixture(t)
	plan := f.generatePlan(api.PlanRequest{})
	f.Client = f.server.CreateFreeUser()

	f.requestPlan(api.PlanRequest{ID: &plan.ID}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDowngradedUserPlansOnlyActiveLake(t *testing.T) {
	inactive := newProFixture(t)
	active := inactive
	active.lake = testserver.NewLake()
	active.SaveRecords(active.lake,
		api.Preference{Key: api.PreferenceKeyActiveLakeID, Value: active.lake.ID.String(), UpdatedAt: testserver.BaseTime})
	active.server.DowngradeUser(active.Client)

	active.requestPlan(api.PlanRequest{}).RequireStatus(http.StatusOK)
	inactive.requestPlan(api.PlanRequest{}).RequireError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
}

func TestProPlanHasProgressionFromSunriseToSunset(t *testing.T) {
	f := newProFixture(t)
	sunTimes := f.getSunTimes()

	blocks := f.generatePlan(api.PlanRequest{SunTimes: sunTimes}).Progression

	require.Len(t, blocks, 4)
	assert.Equal(t, sunTimes.Sunrise, blocks[0].StartTime)
	assert.Equal(t, sunTimes.Sunset, blocks[3].EndTime)
}

func TestFreePlanHasEmptyProgression(t *testing.T) {
	f := newFreeFixture(t)

	plan := f.generatePlan(api.PlanRequest{SunTimes: f.getSunTimes()})

	assert.Equal(t, []api.ProgressionBlock{}, plan.Progression)
}

func TestTodaysPlanUsesCurrentHour(t *testing.T) {
	f := newFreeFixture(t)

	plan := f.generatePlan(api.PlanRequest{})

	assert.WithinDuration(t, plan.CreatedAt, plan.Weather.Time, 30*time.Minute)
}

func TestFuturePlanUsesMorningOfItsDay(t *testing.T) {
	f := newFreeFixture(t)
	date := f.getDate(7)

	plan := f.generatePlan(api.PlanRequest{Date: date})

	assert.Equal(t, date.String(), plan.Date.String())
	assert.Equal(t, date.String()+" 08:00:00", plan.Weather.Time.In(f.localNow.Location()).Format(time.DateTime))
}

func TestPlanTextFollowsUnitsPreference(t *testing.T) {
	f := newFreeFixture(t)
	f.SaveRecords(api.Preference{Key: api.PreferenceKeyUnits, Value: "metric", UpdatedAt: testserver.BaseTime})

	assert.Contains(t, f.generatePlan(api.PlanRequest{}).Primary.Why, "°C")
}

func TestFreeUserCanGiveWaterConditions(t *testing.T) {
	f := newFreeFixture(t)
	water := api.WaterConditions{WaterTempC: new(13.5), Clarity: new(api.ClarityMuddy)}

	conditions := f.generatePlan(api.PlanRequest{WaterConditions: &water}).Conditions

	assert.Equal(t, &api.PlanConditions{WaterTempC: 13.5, Clarity: api.ClarityMuddy, Summary: conditions.Summary}, conditions)
}

func TestPrimaryIsUndeletedConfidenceBait(t *testing.T) {
	f := newProFixture(t)
	deletedBait := newConfidenceBait("flipping_jig")
	deletedBait.DeletedAt = &testserver.BaseTime
	f.SaveRecords(deletedBait, newConfidenceBait("punch_rig"))

	assert.Equal(t, "punch_rig", f.generatePlan(api.PlanRequest{UseConfidence: true}).Primary.LureID)
}

func TestEvidenceCountsOnlyUndeletedBassOfLakeAndSeason(t *testing.T) {
	f := newProFixture(t)
	season := f.generatePlan(api.PlanRequest{}).Season
	otherSeason := api.SeasonFall
	if season == api.SeasonFall {
		otherSeason = api.SeasonWinter
	}
	deleted, pike, withoutLake := f.newCatch(season, "tube"), f.newCatch(season, "tube"), f.newCatch(season, "tube")
	deleted.DeletedAt, pike.Species, withoutLake.LakeID = &testserver.BaseTime, "Pike", nil
	f.SaveRecords(newConfidenceBait("tube"), deleted, pike, withoutLake, f.newCatch(otherSeason, "tube"),
		f.newCatch(season, "tube"), f.newCatch(season, "tube"), f.newCatch(season, "tube"), f.newCatch(season, ""))

	plan := f.generatePlan(api.PlanRequest{UseConfidence: true})

	assert.Equal(t, &api.CatchEvidence{LureCatchCount: 3, TotalCatchCount: 4}, plan.Primary.Evidence)
}

func TestEvidenceFollowsEditsAndDeletions(t *testing.T) {
	f := newProFixture(t)
	season := f.generatePlan(api.PlanRequest{}).Season
	edited, deleted := f.newCatch(season, "popper"), f.newCatch(season, "tube")
	f.SaveRecords(newConfidenceBait("tube"), edited, deleted, f.newCatch(season, "tube"), f.newCatch(season, "tube"))
	editTime := testserver.BaseTime.Add(time.Minute)
	edited.LureID, edited.UpdatedAt = "tube", editTime
	deleted.DeletedAt, deleted.UpdatedAt = &editTime, editTime
	f.SaveRecords(edited, deleted)

	plan := f.generatePlan(api.PlanRequest{UseConfidence: true})

	assert.Equal(t, &api.CatchEvidence{LureCatchCount: 3, TotalCatchCount: 3}, plan.Primary.Evidence)
}

func TestGeneratePlanRejectsInvalidRequest(t *testing.T) {
	f := newProFixture(t)
	sunrise, sunset := f.getSunTimes().Sunrise, f.getSunTimes().Sunset
	testCases := []struct {
		name, expectedField string
		request             api.PlanRequest
	}{
		{"past date", "date", api.PlanRequest{Date: f.getDate(-1)}},
		{"date beyond the forecast", "date", api.PlanRequest{Date: f.getDate(8)}},
		{"water too warm", "waterTempC", api.PlanRequest{WaterConditions: &api.WaterConditions{WaterTempC: new(68.0)}}},
		{"unknown clarity", "clarity", api.PlanRequest{WaterConditions: &api.WaterConditions{Clarity: new(api.Clarity("murky"))}}},
		{"sunset before sunrise", "sunset", api.PlanRequest{SunTimes: &api.SunTimes{Sunrise: sunset, Sunset: sunrise}}},
		{"sun times of another week", "sunrise", api.PlanRequest{Date: f.getDate(7), SunTimes: f.getSunTimes()}},
		{"unknown polar state", "polarState", api.PlanRequest{SunTimes: &api.SunTimes{Sunrise: sunrise, Sunset: sunset, PolarState: new(api.PolarState("dusk"))}}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f.Client = f.WithTest(t)

			body := f.requestPlan(testCase.request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

			assert.Contains(t, body.Message, testCase.expectedField+" must")
		})
	}
}

func TestGeneratePlanRequiresLakeID(t *testing.T) {
	response := newFreeFixture(t).SendJSON(http.MethodPost, "/plans", map[string]any{"useConfidence": false})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
