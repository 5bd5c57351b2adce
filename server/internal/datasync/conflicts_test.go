package datasync_test

import (
	"cmp"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// newVersion returns a change whose color repeats its mutation ID, which identifies it in a pull.
func newVersion(catch api.Catch, mutationID string, updatedAt time.Time) api.Change {
	catch.Color, catch.UpdatedAt = mutationID, updatedAt
	return api.Change{MutationID: mutationID, Catch: &catch}
}

func TestLaterUpdatedAtWins(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()
	client.PushChanges(newVersion(catch, "b", baseTime))

	client.PushChanges(newVersion(catch, "a", laterTime))

	require.Equal(t, "a", pullOnlyCatch(t, client).Color)
}

func TestMutationIDBreaksTieBytewise(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()

	for _, mutationID := range []string{"B", "a", "Z"} {
		client.PushChanges(newVersion(catch, mutationID, baseTime))
	}

	require.Equal(t, "a", pullOnlyCatch(t, client).Color)
}

func TestSupersededChangeCarriesWinningRecord(t *testing.T) {
	server := testserver.Start(t)
	server.WeatherFault.SetUnavailable(true)
	client := server.CreateFreeUser()
	catch, lake := testserver.NewCatch(), testserver.NewLake()
	bait := api.ConfidenceBait{LureID: "jig", UpdatedAt: baseTime}
	preference := api.Preference{Key: api.PreferenceKeyUnits, Value: "metric", UpdatedAt: baseTime}
	olderChanges := []api.Change{
		testserver.NewChange(catch), testserver.NewChange(lake), testserver.NewChange(bait), testserver.NewChange(preference),
	}
	catch.UpdatedAt, lake.UpdatedAt, bait.UpdatedAt, preference.UpdatedAt = laterTime, laterTime, laterTime, laterTime
	client.SaveRecords(catch, lake, bait, preference)
	stored := client.PullAll()

	results := client.PushChanges(olderChanges...)

	require.Equal(t, []api.ChangeResult{
		{MutationID: olderChanges[0].MutationID, Status: "superseded", Catch: &stored.Catches[0]},
		{MutationID: olderChanges[1].MutationID, Status: "superseded", Lake: &stored.Lakes[0]},
		{MutationID: olderChanges[2].MutationID, Status: "superseded", ConfidenceBait: &stored.ConfidenceBaits[0]},
		{MutationID: olderChanges[3].MutationID, Status: "superseded", Preference: &stored.Preferences[0]},
	}, results)
}

func TestRepeatedMutationIsAppliedAndChangesNothing(t *testing.T) {
	server := testserver.Start(t)
	server.WeatherFault.SetUnavailable(true)
	client := server.CreateFreeUser()
	changes := []api.Change{testserver.NewChange(testserver.NewCatch()), testserver.NewChange(testserver.NewLake())}
	client.PushChanges(changes...)
	expectedCursor := client.PullAll().Cursor

	results := client.PushChanges(changes...)

	require.Equal(t, []api.ChangeStatus{"applied", "applied"}, listStatuses(results))
	require.Equal(t, expectedCursor, client.PullAll().Cursor)
}

func TestOlderEditDoesNotRestoreDeletedCatch(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()
	tombstone := catch
	tombstone.UpdatedAt, tombstone.DeletedAt = laterTime, &laterTime
	client.SaveRecords(tombstone)

	client.PushRecord(catch)

	require.Equal(t, tombstone, pullOnlyCatch(t, client))
}

func TestLaterEditRestoresDeletedCatch(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()
	catch.DeletedAt = &baseTime
	client.SaveRecords(catch)

	catch.UpdatedAt, catch.DeletedAt = laterTime, nil
	client.SaveRecords(catch)

	require.Equal(t, catch, pullOnlyCatch(t, client))
}

func TestConcurrentEditsKeepLatest(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	catch := testserver.NewCatch()

	testserver.RunConcurrently(20, func(i int) api.ChangeStatus {
		return client.PushChanges(newVersion(catch, strconv.Itoa(i), baseTime.Add(time.Duration(i)*time.Second)))[0].Status
	})

	require.Equal(t, "19", pullOnlyCatch(t, client).Color)
}

func TestAnyOrderAndBatchingKeepsGreatestVersion(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()

	rapid.Check(t, func(t *rapid.T) {
		catch := testserver.NewCatch()
		changes := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) api.Change {
			return newVersion(catch,
				rapid.StringMatching(`[a-c]`).Draw(t, "mutationID"),
				rapid.SampledFrom([]time.Time{baseTime, laterTime, lastTime}).Draw(t, "updatedAt"))
		}), 1, 6).Draw(t, "changes")

		for batch := range slices.Chunk(changes, rapid.IntRange(1, 6).Draw(t, "batchSize")) {
			client.PushChanges(batch...)
		}

		expected := slices.MaxFunc(changes, func(a, b api.Change) int {
			return cmp.Or(a.Catch.UpdatedAt.Compare(b.Catch.UpdatedAt), cmp.Compare(a.MutationID, b.MutationID))
		})
		require.Equal(t, 1, server.CountRows(`catches WHERE id = $1 AND updated_at = $2 AND document->>'color' = $3`,
			catch.ID, expected.Catch.UpdatedAt, expected.MutationID))
	})
}
