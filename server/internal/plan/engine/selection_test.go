package engine

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/api"
)

func TestPrimaryIsBestFittingConfidenceBait(t *testing.T) {
	plan := buildTestPlan(t, withConfidenceBaits("hollow_frog", "flipping_jig", "flutter_spoon"))

	assert.Equal(t, "flipping_jig", plan.Primary.LureID)
	assert.True(t, plan.Primary.IsConfidenceBait)
	assert.Empty(t, findNoticeText(plan, api.NoticeKindPoorConfidenceFit))
}

func TestConfidenceBaitsAreIgnoredWithToggleOff(t *testing.T) {
	plan := buildTestPlan(t, withConfidenceBaits("hollow_frog"), func(input *Input) { input.UseConfidence = false })

	assert.Equal(t, buildTestPlan(t).Primary, plan.Primary)
}

func TestConfidenceBaitOutsideCatalogIsIgnored(t *testing.T) {
	assert.Equal(t, buildTestPlan(t).Primary, buildTestPlan(t, withConfidenceBaits("live_shiner")).Primary)
}

func TestConfidenceBaitKeepsAnglersColor(t *testing.T) {
	plan := buildTestPlan(t, withConfidenceBaits("flipping_jig"), func(input *Input) { input.ConfidenceBaits[0].Color = new("Okeechobee craw") })

	assert.Equal(t, "Okeechobee craw", plan.Primary.Color)
}

func TestPoorConfidenceFitNamesCause(t *testing.T) {
	plan := buildTestPlan(t, withConfidenceBaits("hollow_frog"))

	assert.Contains(t, findNoticeText(plan, api.NoticeKindPoorConfidenceFit), "struggles in 55°F water")
}

func TestConfidenceCrankbaitIsAimedBesideMats(t *testing.T) {
	plan := buildTestPlan(t, withConfidenceBaits("deep_crankbait"), withStructures(api.StructureTagMattedVegetation))

	assert.Equal(t, "Open water nearby", plan.TargetDetails[0].Title)
}

func TestConfidenceBaitThatOutdivesLakeGetsItsDeepestWater(t *testing.T) {
	muddyWater := withClarity(api.ClarityMuddy)

	plan := buildTestPlan(t, withConfidenceBaits("deep_crankbait"), withDepthType(api.DepthTypeShallow), muddyWater)

	assert.Equal(t, new("5–8 ft"), plan.Primary.Depth)
}

func TestHistoryDecidesCloseChoice(t *testing.T) {
	plan := buildTestPlan(t, withHistory(History{"spinnerbait": 6, "tube": 2, "": 1}))

	assert.NotEqual(t, "spinnerbait", buildTestPlan(t).Primary.LureID)
	assert.Equal(t, "spinnerbait", plan.Primary.LureID)
	assert.Equal(t, &api.CatchEvidence{LureCatchCount: 6, TotalCatchCount: 9}, plan.Primary.Evidence)
}

func TestHistoryOfTwoFishHasNoEffect(t *testing.T) {
	assert.Equal(t, buildTestPlan(t), buildTestPlan(t, withHistory(History{"spinnerbait": 2, "bladed_jig": 2})))
}

func TestHistoryCannotPromoteUnsuitableLure(t *testing.T) {
	winter := withDay(time.January, 10, 6)

	assert.Equal(t, buildTestPlan(t, winter), buildTestPlan(t, winter, withHistory(History{"buzzbait": 10_000})))
}
