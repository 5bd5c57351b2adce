package datasync_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
)

var (
	baseTime  = testserver.BaseTime
	laterTime = baseTime.Add(time.Millisecond)
	lastTime  = baseTime.Add(time.Hour)
)

// pullOnlyCatch returns the account's one catch without its server-owned fields.
func pullOnlyCatch(t *testing.T, client *testserver.Client) api.Catch {
	t.Helper()
	catches := client.PullAll().Catches
	require.Len(t, catches, 1)
	catch := catches[0]
	catch.UserID, catch.Weather, catch.PhotoKey, catch.MediaKeys = nil, nil, nil, nil
	return catch
}

func listStatuses(results []api.ChangeResult) []api.ChangeStatus {
	var statuses []api.ChangeStatus
	for _, result := range results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func requireRejected(t *testing.T, expectedCode api.ErrorCode, result api.ChangeResult) {
	t.Helper()
	require.Equal(t, api.ChangeStatusRejected, result.Status)
	require.Equal(t, expectedCode, result.Error.Code)
}

func TestCatchRoundTripsEveryField(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()
	catch.LakeID = new(uuid.New())
	catch.PositionSource, catch.PositionAccuracyM = new(api.PositionSourceManual), new(4.5)
	catch.WeightLb, catch.LengthIn = new(5.511556554621939), new(0.0)
	catch.WaterTempC, catch.DepthFt, catch.StructureTag = new(-2.0), new(12.5), new(api.StructureTagDocks)
	catch.Species = `O'Brien's "bass", {NULL}`
	catch.Notes = new("'); DROP TABLE catches; --\n<b>\\u0000 %s 🎣 バス")

	client.SaveRecords(catch)

	require.Equal(t, catch, pullOnlyCatch(t, client))
}

func TestConfidenceBaitRoundTrips(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	bait := api.ConfidenceBait{UserID: &client.User.ID, LureID: "jig", Color: new("Black and blue"), UpdatedAt: baseTime}

	client.SaveRecords(bait)

	require.Equal(t, []api.ConfidenceBait{bait}, client.PullAll().ConfidenceBaits)
}

func TestMalformedChangeRejectsOnlyItself(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catchWithNUL := testserver.NewCatch()
	catchWithNUL.Species = "large\x00mouth"
	changes := []any{
		testserver.NewChange(testserver.NewCatch()),
		json.RawMessage(`{"catch": {"id": "not a UUID"}, "mutationId": "after the invalid field"}`),
		testserver.NewChange(catchWithNUL),
		json.RawMessage(`42`),
		testserver.NewChange(testserver.NewCatch()),
	}

	response := client.SendJSON(http.MethodPost, "/sync", map[string]any{"changes": changes})

	results := testserver.DecodeBody[api.PushResponse](response, http.StatusOK).Results
	require.Equal(t, []api.ChangeStatus{"applied", "rejected", "rejected", "rejected", "applied"}, listStatuses(results))
	require.Equal(t, "after the invalid field", results[1].MutationID)
	require.Len(t, client.PullAll().Catches, 2)
}

func TestEmptyPushReturnsEmptyResults(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	response := client.SendJSON(http.MethodPost, "/sync", json.RawMessage(`{"changes": []}`))

	require.JSONEq(t, `{"results": []}`, string(response.Body))
}

func TestPushWithInvalidEnvelopeIsRefused(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	for _, body := range []string{``, `null`, `[]`, `{}`, `{"changes": null}`, `{"changes": {}}`, `{"changes": [{}`} {
		t.Run(body, func(t *testing.T) {
			response := client.WithTest(t).SendRequest(client.NewRequest(http.MethodPost, "/sync", strings.NewReader(body)))
			response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestPushOfMoreThan500ChangesIsRefused(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	response := client.SendJSON(http.MethodPost, "/sync", api.PushRequest{Changes: testserver.NewCatchChanges(501)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Empty(t, client.PullAll().Catches)
}

func TestPushOf500LargestCatchesFitsBodyLimit(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	changes := testserver.NewCatchChanges(500)
	for _, change := range changes {
		change.Catch.Notes = new(strings.Repeat("🎣", 4000))
	}

	results := client.PushChanges(changes...)

	require.NotContains(t, listStatuses(results), api.ChangeStatusRejected)
}

func TestAnotherUsersIDCreatesSeparateRecord(t *testing.T) {
	server := testserver.Start(t)
	owner, other := server.CreateFreeUser(), server.CreateFreeUser()
	catch := testserver.NewCatch()
	owner.SaveRecords(catch)
	sameIDCatch := catch
	sameIDCatch.Species, sameIDCatch.UpdatedAt = "smallmouth", laterTime

	other.SaveRecords(sameIDCatch)

	require.Equal(t, catch, pullOnlyCatch(t, owner))
	require.Equal(t, sameIDCatch, pullOnlyCatch(t, other))
}

func limitCatchesToTwo(config *app.Config, _ *app.Dependencies) { config.Quotas.MaxCatchCount = 2 }

func TestQuotaRejectsOnlyExcessCatches(t *testing.T) {
	client := testserver.Start(t, limitCatchesToTwo).CreateFreeUser()
	client.SaveRecords(testserver.NewCatch())

	results := client.PushChanges(testserver.NewCatchChanges(2)...)

	require.Equal(t, api.ChangeStatusApplied, results[0].Status)
	requireRejected(t, api.ErrorCodeStorageQuota, results[1])
}

func TestQuotaAllowsEditsWhenFull(t *testing.T) {
	client := testserver.Start(t, limitCatchesToTwo).CreateFreeUser()
	catch := testserver.NewCatch()
	client.SaveRecords(catch, testserver.NewCatch())

	catch.UpdatedAt = laterTime

	require.Equal(t, api.ChangeStatusApplied, client.PushRecord(catch).Status)
}
