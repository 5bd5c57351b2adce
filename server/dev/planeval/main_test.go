package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const unlabeledScenarios = `[{"id": "a", "lat": 34, "lng": -86, "region": "southeast", "date": "2027-07-01",
	"weather": {"airTempC": 30, "meanAirTempC14d": 26}}]`

func writeScenarioFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "scenarios.json")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func scoreSampleScenarios(t *testing.T) *score {
	t.Helper()
	total, err := evaluateFile("testdata/scenarios.json", false, io.Discard)
	require.NoError(t, err)
	return total
}

func TestSampleScenariosGetRecommendedPrimaryIn80Percent(t *testing.T) {
	recommended := scoreSampleScenarios(t).recommendedPrimaries

	assert.GreaterOrEqual(t, float64(recommended.matchCount)/float64(recommended.labeledCount), 0.8)
}

func TestSampleScenariosGetNoRejectedLure(t *testing.T) {
	assert.Equal(t, ratio{matchCount: 0, labeledCount: 20}, scoreSampleScenarios(t).rejectedLures)
}

func TestUnlabeledScenarioIsPrintedButNotScored(t *testing.T) {
	var output strings.Builder

	total, err := evaluateFile(writeScenarioFile(t, unlabeledScenarios), false, &output)

	require.NoError(t, err)
	assert.Regexp(t, `^\{"id":"a","season":"summer","primaryLureId":"\w+","pivotLureId":"\w+"\}\n$`, output.String())
	assert.Equal(t, &score{}, total)
}

func TestRejectedPivotCountsAsRejected(t *testing.T) {
	var total score

	total.addResult(labels{RejectedLureIDs: []string{"popper"}}, result{PrimaryLureID: "tube", PivotLureID: "popper"})

	assert.Equal(t, 1, total.rejectedLures.matchCount)
}

func TestUnknownRegionErrorNamesScenario(t *testing.T) {
	path := writeScenarioFile(t, strings.Replace(unlabeledScenarios, "southeast", "ozarks", 1))

	_, err := evaluateFile(path, false, io.Discard)

	assert.EqualError(t, err, `scenario "a": region has the unknown value "ozarks"`)
}
