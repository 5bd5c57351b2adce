package engine

import (
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

func (c sweepCard) isOneOf(lureIDs ...string) bool { return slices.Contains(lureIDs, c.LureID) }
func (c sweepCard) isOnSpinningReel() bool         { return strings.HasPrefix(c.Gear.Reel, "Spinning") }
func (c sweepCard) isOnBraid() bool                { return strings.Contains(c.Gear.Line, "braid") }
func (c sweepCard) getLineTestLb() float64         { return mustParseLeadingNumber(c.Gear.Line) }

func (c sweepCard) hasTrebleHooks() bool {
	return c.lure.Category == api.LureCategoryCrankbait || c.lure.Category == api.LureCategoryMetal ||
		c.isOneOf("jerkbait", "glide_bait", "walking_topwater", "popper", "prop_topwater")
}

func (c sweepCard) getMaxDepthFt() float64 {
	_, maxDepth, _ := strings.Cut(*c.Depth, "–")
	return mustParseLeadingNumber(maxDepth)
}

func mustParseLeadingNumber(text string) float64 {
	number, err := strconv.ParseFloat(strings.Fields(text)[0], 64)
	if err != nil {
		panic(err)
	}
	return number
}

// mistakes holds the errors that an angler would notice on a card.
var mistakes = map[string]func(card sweepCard, plan api.Plan) bool{
	"fluorocarbon on a surface lure": func(card sweepCard, _ api.Plan) bool {
		return card.lure.Category == api.LureCategoryTopwater && strings.Contains(card.Gear.Line, "fluorocarbon")
	},
	"frog or punch rig on light tackle": func(card sweepCard, _ api.Plan) bool {
		return card.isOneOf("hollow_frog", "punch_rig") && (card.isOnSpinningReel() || card.getLineTestLb() < 50)
	},
	"trailer on a hard lure or a frog": func(card sweepCard, _ api.Plan) bool {
		return (card.hasTrebleHooks() || card.isOneOf("hollow_frog", "soft_jerkbait")) && card.Trailer != nil
	},
	"skirted jig without a trailer": func(card sweepCard, _ api.Plan) bool {
		return card.isOneOf("flipping_jig", "football_jig", "finesse_jig", "swim_jig", "bladed_jig") && card.Trailer == nil
	},
	"drop shot or Ned rig on a heavy rod": func(card sweepCard, _ api.Plan) bool {
		return card.isOneOf("drop_shot", "ned_rig") && strings.Contains(card.Gear.Rod, "heavy")
	},
	"thick line on a spinning reel": func(card sweepCard, _ api.Plan) bool {
		return card.isOnSpinningReel() && !card.isOnBraid() && card.getLineTestLb() > 12
	},
	"deep crankbait on thick line": func(card sweepCard, _ api.Plan) bool {
		return card.isOneOf("deep_crankbait") && card.getLineTestLb() > 12
	},
	"treble hooks in pads or mats": func(card sweepCard, _ api.Plan) bool {
		return card.hasTrebleHooks() && isCanopy(card.target.StructureTag)
	},
	"surface lure below 13 C": func(card sweepCard, plan api.Plan) bool {
		return card.lure.Category == api.LureCategoryTopwater && plan.Conditions.WaterTempC < 13
	},
	"lure that runs deeper than the water": func(card sweepCard, _ api.Plan) bool {
		return card.lure.DepthFt.Min >= card.getMaxDepthFt()
	},
	"retrieve of another lure": func(card sweepCard, _ api.Plan) bool {
		return !slices.ContainsFunc(card.lure.Retrieves, func(retrieve catalog.Retrieve) bool { return retrieve.ID == card.RetrieveID })
	},
}

func TestSweepMakesNoGearOrPresentationMistake(t *testing.T) {
	data := getCatalog(t)
	for index, sweep := range listSweepCases(t) {
		for _, card := range sweep.listCards(data) {
			for name, isMistake := range mistakes {
				if isMistake(card, sweep.plan) {
					t.Fatalf("case %d: %s: %s in %s at %q on a lake with %v", index, name, card.LureID, *card.Depth, card.target.Title, *sweep.input.Lake.StructureTags)
				}
			}
		}
	}
}

func TestSweepAvoidsWeightlessLuresAndPoppersInStrongWind(t *testing.T) {
	for index, sweep := range listSweepCases(t) {
		if sweep.input.Weather.WindSpeedMs >= 7.5 {
			for _, card := range []*api.TechniqueCard{sweep.plan.Primary, sweep.plan.Pivot} {
				require.NotContains(t, []string{"stick_worm", "soft_jerkbait", "popper"}, card.LureID, "case %d", index)
			}
		}
	}
}

func TestSweepReachesEveryLureAsPrimaryOrPivot(t *testing.T) {
	isReached := map[string]bool{}
	for _, sweep := range listSweepCases(t) {
		isReached[sweep.plan.Primary.LureID], isReached[sweep.plan.Pivot.LureID] = true, true
	}

	for _, lure := range getCatalog(t).Lures {
		assert.True(t, isReached[lure.ID], lure.ID)
	}
}

func TestSweepReachesOver130Retrieves(t *testing.T) {
	data, isReached := getCatalog(t), map[string]bool{}
	for _, sweep := range listSweepCases(t) {
		for _, card := range sweep.listCards(data) {
			isReached[card.RetrieveID] = true
		}
	}

	t.Logf("%d retrieves reached", len(isReached))
	assert.Greater(t, len(isReached), 130)
}

func TestSweepMakesNoLurePrimaryInOver20Percent(t *testing.T) {
	cases := listSweepCases(t)
	shareByLure := map[string]float64{}
	for _, sweep := range cases {
		shareByLure[sweep.plan.Primary.LureID] += 1 / float64(len(cases))
	}

	t.Logf("%d cases, primary shares: %.3v", len(cases), shareByLure)
	for lureID, share := range shareByLure {
		assert.LessOrEqual(t, share, 0.2, lureID)
	}
}

func TestSweepGivesThreeToFiveTargets(t *testing.T) {
	for index, sweep := range listSweepCases(t) {
		require.Contains(t, []int{3, 4, 5}, len(sweep.plan.Targets), "case %d", index)
	}
}

func TestSweepLimitsTargetsToStructuresOfLake(t *testing.T) {
	for index, sweep := range listSweepCases(t) {
		for _, target := range sweep.plan.TargetDetails {
			require.True(t, isAllowed(*sweep.input.Lake.StructureTags, target.StructureTag), "case %d", index)
		}
	}
}

func TestSweepPivotDiffersInSpeedOrDepth(t *testing.T) {
	data := getCatalog(t)
	for index, sweep := range listSweepCases(t) {
		primary, pivot := sweep.plan.Primary, sweep.plan.Pivot
		isOtherSpeed := findLure(data, primary.LureID).Pace != findLure(data, pivot.LureID).Pace

		require.NotEqual(t, primary.LureID, pivot.LureID, "case %d", index)
		require.True(t, isOtherSpeed || *primary.Depth != *pivot.Depth, "case %d", index)
	}
}

func TestEveryConfidenceBaitCanBePrimaryOnEveryStructure(t *testing.T) {
	for _, lure := range getCatalog(t).Lures {
		for _, tag := range catalog.StructureTags {
			for _, waterTempC := range []float64{-2, 45} {
				plan := buildTestPlan(t, withDay(time.May, 1, waterTempC), withStructures(tag), withConfidenceBaits(lure.ID))

				require.Equal(t, lure.ID, plan.Primary.LureID, "%s at %g C", tag, waterTempC)
			}
		}
	}
}
