package plan_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestGeneratePlanChargesFreeUserOneCredit(t *testing.T) {
	f := newFreeFixture(t)

	plan := f.generatePlan(api.PlanRequest{})

	assert.Equal(t, api.PlanStatusReady, plan.Status)
	assert.Equal(t, 1, f.GetUser().PlanCreditsUsed)
}

func TestGeneratePlanRefusesFreeUserWithoutCredits(t *testing.T) {
	f := newFreeFixture(t)
	f.setUsedCreditCount(5)

	f.requestPlan(api.PlanRequest{}).RequireError(http.StatusPaymentRequired, api.ErrorCodePlanLimit)
}

func TestGeneratePlanDoesNotChargeProUser(t *testing.T) {
	f := newProFixture(t)

	f.generatePlan(api.PlanRequest{})

	assert.Zero(t, f.GetUser().PlanCreditsUsed)
}

func TestGeneratePlanServesProUserWithoutCredits(t *testing.T) {
	f := newProFixture(t)
	f.setUsedCreditCount(5)

	assert.Equal(t, api.PlanStatusReady, f.generatePlan(api.PlanRequest{}).Status)
}

func TestConcurrentRequestsForLastCreditYieldOnePlan(t *testing.T) {
	f := newFreeFixture(t)
	f.setUsedCreditCount(4)

	countByStatus := testserver.RunConcurrently(20, func(int) int { return f.requestPlan(api.PlanRequest{}).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: 19}, countByStatus)
	assert.Len(t, f.PullAll().Plans, 1)
}

func TestConcurrentRequestsWithOneIDChargeOnce(t *testing.T) {
	f := newFreeFixture(t)
	request := api.PlanRequest{ID: new(uuid.New())}

	countByBody := testserver.RunConcurrently(20, func(int) string { return string(f.requestPlan(request).Body) })

	assert.Len(t, countByBody, 1)
	assert.Equal(t, 1, f.GetUser().PlanCreditsUsed)
}

func TestRepeatedIDReturnsPlanThatSpentLastCredit(t *testing.T) {
	f := newFreeFixture(t)
	f.setUsedCreditCount(4)
	request := api.PlanRequest{ID: new(uuid.New())}
	expectedPlan := f.generatePlan(request)

	assert.Equal(t, expectedPlan, f.generatePlan(request))
}

func TestGeneratePlanKeepsCreditWhenWeatherFails(t *testing.T) {
	f := newFreeFixture(t)
	f.setUsedCreditCount(2)
	f.server.WeatherFault.SetUnavailable(true)

	plan := f.generatePlan(api.PlanRequest{})

	assert.Equal(t, api.PlanStatusFailed, plan.Status)
	assert.Equal(t, new(api.ErrorCodeWeatherUnavailable), plan.FailureCode)
	assert.Equal(t, 2, f.GetUser().PlanCreditsUsed)
}

func TestFailedPlanCanBeRetriedWithSameID(t *testing.T) {
	f := newFreeFixture(t)
	request := api.PlanRequest{ID: new(uuid.New())}
	f.server.WeatherFault.SetUnavailable(true)
	f.generatePlan(request)
	f.server.WeatherFault.SetUnavailable(false)

	assert.Equal(t, api.PlanStatusReady, f.generatePlan(request).Status)
}
