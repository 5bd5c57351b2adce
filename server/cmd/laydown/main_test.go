package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testdb"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// createManagedUser points the administration commands at a running server's database.
func createManagedUser(t *testing.T) *testserver.Client {
	server := testserver.Start(t)
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())
	return server.CreateFreeUser()
}

func TestServeNamesEveryMissingVariable(t *testing.T) {
	expectedNames := []string{
		"DATABASE_URL", "SIGN_IN_CODE_KEY", "RECEIPT_PUBLIC_KEY", "SMTP_HOST", "SMTP_FROM", "S3_ENDPOINT",
		"S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY", "WEATHER_FORECAST_URL", "WEATHER_ARCHIVE_URL",
	}
	for _, name := range expectedNames {
		t.Setenv(name, "")
	}

	err := runCommand([]string{"serve"})

	for _, name := range expectedNames {
		require.ErrorContains(t, err, name)
	}
}

func TestServeNamesInvalidVariable(t *testing.T) {
	expectedMessageByName := map[string]string{
		"SIGN_IN_CODE_KEY":   "SIGN_IN_CODE_KEY must be at least 32 characters, got 7",
		"RECEIPT_PUBLIC_KEY": "RECEIPT_PUBLIC_KEY must be a 32-byte Ed25519 public key in base64",
	}
	for name, expectedMessage := range expectedMessageByName {
		t.Run(name, func(t *testing.T) {
			t.Setenv(name, "invalid")
			require.ErrorContains(t, runCommand([]string{"serve"}), expectedMessage)
		})
	}
}

func TestInvalidArgumentsAreUsageErrors(t *testing.T) {
	for _, args := range [][]string{nil, {"start"}, {"serve", "now"}, {"grant-pro", "angler@example.com"}} {
		require.ErrorIs(t, runCommand(args), errUsage)
	}
}

func TestMigratePreparesDatabaseForServing(t *testing.T) {
	databaseURL := testdb.CreateEmpty(t)
	t.Setenv("DATABASE_URL", databaseURL)

	require.NoError(t, runCommand([]string{"migrate"}))

	client := testserver.Start(t, testserver.WithPool(testdb.Connect(t, databaseURL))).CreateFreeUser()
	require.Equal(t, api.ChangeStatusApplied, client.PushRecord(testserver.NewCatch()).Status)
}

func TestGrantProSetsExpiry(t *testing.T) {
	client := createManagedUser(t)

	require.NoError(t, runCommand([]string{"grant-pro", client.User.Email, "2100-01-31"}))

	require.Equal(t, new(time.Date(2100, time.January, 31, 0, 0, 0, 0, time.UTC)), client.GetUser().ProExpiresAt)
}

func TestGrantProRefusesUnknownAccount(t *testing.T) {
	createManagedUser(t)

	err := runCommand([]string{"grant-pro", "Unknown@example.com", "2100-01-31"})

	require.EqualError(t, err, "no account has the email unknown@example.com")
}

func TestGrantProRefusesAmbiguousDate(t *testing.T) {
	err := runCommand([]string{"grant-pro", "angler@example.com", "1/2/2100"})

	require.EqualError(t, err, `EXPIRY must be YYYY-MM-DD or an RFC 3339 instant, got "1/2/2100"`)
}

func TestRotateSyncEpochInvalidatesCursors(t *testing.T) {
	client := createManagedUser(t)
	cursor := client.PullAll().Cursor

	require.NoError(t, runCommand([]string{"rotate-sync-epoch"}))

	client.SendJSON(http.MethodGet, "/sync?since="+cursor, nil).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
}
