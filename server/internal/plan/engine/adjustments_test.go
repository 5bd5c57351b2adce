package engine

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/api"
)

func indexCardsByTrigger(plan api.Plan) map[api.AdjustmentTrigger]api.TechniqueCard {
	cards := map[api.AdjustmentTrigger]api.TechniqueCard{}
	for _, adjustment := range plan.Adjustments {
		cards[adjustment.Trigger] = adjustment.Card
	}
	return cards
}

func TestPlanHasAdjustmentForEachTrigger(t *testing.T) {
	assert.Len(t, indexCardsByTrigger(buildTestPlan(t)), 7)
}

func TestNoBitesOffersThirdLure(t *testing.T) {
	for index, sweep := range listSweepCases(t) {
		card := indexCardsByTrigger(sweep.plan)[api.AdjustmentTriggerNoBites]

		assert.NotContains(t, []string{sweep.plan.Primary.LureID, sweep.plan.Pivot.LureID}, card.LureID, "case %d", index)
	}
}

func TestClarityAdjustmentsMoveOneStep(t *testing.T) {
	cards := indexCardsByTrigger(buildTestPlan(t))

	assert.Contains(t, cards[api.AdjustmentTriggerMuddier].Why, "suits muddy water")
	assert.Contains(t, cards[api.AdjustmentTriggerClearer].Why, "suits clear water")
}

func TestWindUpReplacesWeightlessLure(t *testing.T) {
	plan := buildTestPlan(t, withDay(time.April, 10, 18), withWind(1), withClarity(api.ClarityClear))

	assert.Equal(t, "stick_worm", plan.Primary.LureID)
	assert.NotEqual(t, "stick_worm", indexCardsByTrigger(plan)[api.AdjustmentTriggerWindUp].LureID)
}

func TestAdjustmentExplanation(t *testing.T) {
	testCases := []struct {
		name, expectedText string
		trigger            api.AdjustmentTrigger
		option             option
	}{
		{"muddier when already muddy", "already allows for mud", api.AdjustmentTriggerMuddier, withClarity(api.ClarityMuddy)},
		{"clearer when already clear", "already allows for clear water", api.AdjustmentTriggerClearer, withClarity(api.ClarityClear)},
		{"more wind on a windy day", "dangerous", api.AdjustmentTriggerWindUp, withWind(8)},
		{"same lure and color", "Keep the same bait on.", api.AdjustmentTriggerWindUp, withWind(5)},
		{"same lure in another color", "same bait in a new color", api.AdjustmentTriggerCloudedOver, withDay(time.January, 10, 5)},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, indexCardsByTrigger(buildTestPlan(t, testCase.option))[testCase.trigger].Why, testCase.expectedText)
		})
	}
}
