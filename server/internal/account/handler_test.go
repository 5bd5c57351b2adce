package account_test

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
	"laydown/server/internal/weather"
)

func deleteAccount(client *testserver.Client) {
	client.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)
}

// listTablesMentioning returns the application tables with the user's ID or email in any column.
func listTablesMentioning(t *testing.T, server *testserver.Server, user api.User) []string {
	rows, err := server.Pool.Query(t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`)
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		return server.CountRows(table+` AS stored WHERE stored::text ~ $1`, user.ID.String()+"|"+user.Email) == 0
	})
}

func TestUserReflectsPreferences(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	expected := client.User
	expected.Units, expected.LastLureID = api.UnitsMetric, new("jig")

	client.SaveRecords(
		api.Preference{Key: api.PreferenceKeyUnits, Value: "metric", UpdatedAt: testserver.BaseTime},
		api.Preference{Key: api.PreferenceKeyLastLureID, Value: "jig", UpdatedAt: testserver.BaseTime})

	require.Equal(t, expected, client.GetUser())
}

func TestDeletionErasesEveryRowOfOnlyThatUser(t *testing.T) {
	server := testserver.Start(t)
	deleted, kept := server.CreateFullAccount(), server.CreateFullAccount()
	expectedTables := listTablesMentioning(t, server, deleted.User)
	require.Subset(t, expectedTables, []string{"catches", "media", "plans", "sign_in_codes"})

	deleteAccount(deleted.Client)

	require.Empty(t, listTablesMentioning(t, server, deleted.User))
	require.ElementsMatch(t, expectedTables, listTablesMentioning(t, server, kept.User))
}

func TestSignInAfterDeletionCreatesNewAccount(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()

	deleteAccount(client)

	require.NotEqual(t, client.User.ID, client.SignIn(server.Mailbox, client.User.Email).User.ID)
}

func TestDeletionReleasesReceiptForNewAccount(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	receipt := server.UpgradeUser(client)

	deleteAccount(client)

	server.CreateFreeUser().SubmitReceipt(receipt).RequireStatus(http.StatusOK)
}

func TestPushesRacingDeletionLeaveNoRows(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()

	countByStatus := testserver.RunConcurrently(20, func(i int) int {
		if i == 10 {
			return client.SendJSON(http.MethodDelete, "/me", nil).Status
		}
		return client.SendJSON(http.MethodPost, "/sync", api.PushRequest{Changes: testserver.NewCatchChanges(5)}).Status
	})

	require.Equal(t, 19, countByStatus[http.StatusOK]+countByStatus[http.StatusUnauthorized], "%v", countByStatus)
	require.Empty(t, listTablesMentioning(t, server, client.User))
}

// pausedProvider calls onLookup before each snapshot lookup.
type pausedProvider struct {
	weather.Provider
	onLookup func()
}

func (p pausedProvider) GetSnapshot(ctx context.Context, lat, lng float64, at time.Time) (api.WeatherSnapshot, error) {
	p.onLookup()
	return p.Provider.GetSnapshot(ctx, lat, lng, at)
}

func TestWeatherJobInFlightDuringDeletionCompletesWithoutWriting(t *testing.T) {
	lookupStarted, accountDeleted := make(chan struct{}), make(chan struct{})
	server := testserver.Start(t, func(_ *app.Config, deps *app.Dependencies) {
		deps.Weather = pausedProvider{Provider: deps.Weather, onLookup: sync.OnceFunc(func() {
			close(lookupStarted)
			<-accountDeleted
		})}
	})
	client := server.CreateFreeUser()
	client.SaveRecords(testserver.NewCatch())
	<-lookupStarted

	deleteAccount(client)
	close(accountDeleted)

	testserver.WaitUntil(t, "the job completes", func() bool {
		return server.CountRows(`river_job WHERE kind = 'attach_weather' AND state = 'completed' AND attempt = 1`) == 1
	})
	require.Empty(t, listTablesMentioning(t, server, client.User))
}
