package datasync_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/datasync"
)

func TestPullOfEmptyAccountHasUserAndEmptyArrays(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	page := client.PullPage("")

	require.Equal(t, api.PullPage{
		Cursor: page.Cursor, User: client.User, Lakes: []api.Lake{}, Catches: []api.Catch{},
		ConfidenceBaits: []api.ConfidenceBait{}, Preferences: []api.Preference{}, Plans: []api.Plan{},
	}, page)
}

func TestPullReturnsOnlyRecordsAfterCursor(t *testing.T) {
	client := testserver.Start(t).CreateProUser()
	client.SaveRecords(testserver.NewLake())
	cursor := client.PullAll().Cursor
	newLake := testserver.NewLake()
	client.SaveRecords(newLake)

	lakes := client.PullPage(cursor).Lakes

	require.Len(t, lakes, 1)
	require.Equal(t, newLake.ID, lakes[0].ID)
}

func TestFullLastPageHasNoMore(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	client.PushChanges(testserver.NewCatchChanges(500)...)

	page := client.PullPage("")

	require.Len(t, page.Catches, 500)
	require.False(t, page.HasMore)
}

func TestFirstPageHasLakesAndPreferencesWrittenAfterLongHistory(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	client.PushChanges(testserver.NewCatchChanges(500)...)
	lake := testserver.NewLake()
	client.SaveRecords(lake, newActiveLakePreference(lake, baseTime))

	page := client.PullPage("")

	require.Equal(t, []int{1, 1, 498}, []int{len(page.Lakes), len(page.Preferences), len(page.Catches)})
	require.True(t, page.HasMore)
}

func TestPagesDeliverEveryRecordOnce(t *testing.T) {
	server := testserver.Start(t)
	server.WeatherFault.SetUnavailable(true)
	client := server.CreateFreeUser()
	server.ExecSQL(`
		INSERT INTO plans SELECT id, gen_random_uuid(), generate_series(1, 120), '{}' FROM users;
		UPDATE users SET revision = 120`)
	for range 3 {
		client.PushChanges(testserver.NewCatchChanges(400)...)
	}
	client.SaveRecords(testserver.NewLake())

	merged := client.PullAll()

	require.Equal(t, []int{1, 120, 1200}, []int{len(merged.Lakes), len(merged.Plans), len(merged.Catches)})
}

func TestIncrementalPullsMissNothingDuringConcurrentPushes(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	const writerCount, catchesPerWriter = 6, 20
	var writers sync.WaitGroup
	defer writers.Wait()
	for range writerCount {
		writers.Go(func() {
			for range catchesPerWriter {
				client.SaveRecords(testserver.NewCatch())
			}
		})
	}

	pulledIDs := map[uuid.UUID]bool{}
	cursor := ""
	testserver.WaitUntil(t, "every catch is pulled", func() bool {
		page := client.PullPage(cursor)
		cursor = page.Cursor
		for _, catch := range page.Catches {
			pulledIDs[catch.ID] = true
		}
		return len(pulledIDs) == writerCount*catchesPerWriter
	})
}

func TestMalformedCursorIsRefused(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	cursor := client.PullPage("").Cursor

	for _, since := range []string{"0", "2026-04-10T12:00:00Z", cursor[4:], cursor + "AAAA"} {
		client.SendJSON(http.MethodGet, "/sync?since="+since, nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestCursorFromPreviousEpochIsRefused(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	cursor := client.PullPage("").Cursor

	require.NoError(t, datasync.RotateEpoch(t.Context(), server.Pool))

	client.SendJSON(http.MethodGet, "/sync?since="+cursor, nil).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
}
