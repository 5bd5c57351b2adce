package demo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/demo"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/datasync"
)

func seedAccounts(t *testing.T, server *testserver.Server) {
	t.Helper()
	quotas := datasync.Quotas{MaxCatchCount: 5000, MaxLakeCount: 10, MaxConfidenceBaitCount: 10}
	require.NoError(t, demo.Seed(t.Context(), server.Pool, quotas, time.Now()))
	testserver.WaitUntil(t, "every catch has weather", func() bool {
		return server.CountRows("catches WHERE weather IS NULL") == 0
	})
}

func TestSeed(t *testing.T) {
	server := testserver.Start(t)
	seedAccounts(t, server)
	signIn := func(t *testing.T, email string) *testserver.Client {
		return testserver.NewClient(t, server.URL).SignIn(server.Mailbox, email)
	}

	t.Run("gives the free account one lake and one trip", func(t *testing.T) {
		page := signIn(t, "free@example.com").PullAll()

		assert.False(t, page.User.IsPro)
		assert.Len(t, page.Lakes, 1)
		assert.GreaterOrEqual(t, len(page.Catches), 2)
	})

	t.Run("gives the Pro account three customized lakes", func(t *testing.T) {
		isActiveByName := map[string]bool{}
		for _, lake := range signIn(t, "pro@example.com").PullAll().Lakes {
			isActiveByName[lake.Name] = *lake.IsActive
			assert.NotEmpty(t, lake.CustomSpots, lake.Name)
		}

		assert.Equal(t, map[string]bool{"Lake Okeechobee": true, "Lake St. Clair": false, "Lake Champlain": false}, isActiveByName)
	})

	t.Run("spreads the Pro account's catches over every season", func(t *testing.T) {
		seasons := map[api.Season]bool{}
		for _, catch := range signIn(t, "pro@example.com").PullAll().Catches {
			seasons[catch.Season] = true
			assert.WithinRange(t, catch.CaughtAt, time.Now().AddDate(-3, 0, -10), time.Now())
		}

		assert.Len(t, seasons, 6)
	})

	t.Run("changes nothing when repeated after an edit", func(t *testing.T) {
		client := signIn(t, "pro@example.com")
		catch := client.PullAll().Catches[0]
		catch.Notes, catch.UpdatedAt = new("Edited"), time.Now().Truncate(time.Second)
		client.SaveRecords(catch)
		expected := client.PullAll()

		seedAccounts(t, server)

		assert.Equal(t, expected, client.PullAll())
	})
}

func TestSeedKeepsOwnLakeOfRecreatedFreeAccount(t *testing.T) {
	server := testserver.Start(t)
	client, lake := testserver.NewClient(t, server.URL).SignIn(server.Mailbox, "free@example.com"), testserver.NewLake()
	client.SaveRecords(lake)

	seedAccounts(t, server)

	lakes := client.PullAll().Lakes
	require.Len(t, lakes, 1)
	assert.Equal(t, lake.ID, lakes[0].ID)
}
