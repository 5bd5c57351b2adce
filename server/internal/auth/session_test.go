package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testdb"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func deleteAccount(client *testserver.Client) {
	client.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)
}

func TestLogoutRevokesOnlyItsOwnToken(t *testing.T) {
	server, client := startServer(t)
	phone, tablet := client.SignIn(server.Mailbox, email), client.SignIn(server.Mailbox, email)

	phone.SendJSON(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.SendJSON(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.SendJSON(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()

	server.ExecSQL(`UPDATE sessions SET expires_at = expires_at - 180 * interval '24 hours'`)

	client.SendJSON(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestEveryTokenOfDeletedAccountReportsDeletion(t *testing.T) {
	server, client := startServer(t)
	phone, tablet := client.SignIn(server.Mailbox, email), client.SignIn(server.Mailbox, email)

	deleteAccount(phone)

	phone.SendJSON(http.MethodDelete, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	tablet.SendJSON(http.MethodGet, "/sync", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestTokenReportsDeletionAfterAddressGetsNewAccount(t *testing.T) {
	server, client := startServer(t)
	phone := client.SignIn(server.Mailbox, email)
	deleteAccount(phone)

	client.SignIn(server.Mailbox, email)

	phone.SendJSON(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestTokenOfAccountMissingFromBackupDoesNotReportDeletion(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	deleteAccount(server.CreateFreeUser())

	server.ExecSQL(`DELETE FROM users`)

	client.SendJSON(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRequestSlidesTokenExpiry(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	server.ExecSQL(`UPDATE sessions SET expires_at = now() + interval '1 day'`)

	client.GetUser()

	require.Equal(t, 1, server.CountRows(`sessions WHERE expires_at > now() + interval '179 days'`))
}

func TestCleanupJobDeletesOnlyExpiredCredentials(t *testing.T) {
	pool := testdb.Open(t)
	_, err := pool.Exec(t.Context(), `
		INSERT INTO users (email) VALUES ('angler@example.com');
		INSERT INTO sessions SELECT 'expired', id, now() FROM users;
		INSERT INTO sessions SELECT 'valid', id, now() + interval '1 day' FROM users;
		INSERT INTO deleted_account_tokens VALUES ('expired', now()), ('valid', now() + interval '1 day');
		INSERT INTO sign_in_codes (email, code_hash, created_at)
		VALUES ('a@example.com', 'expired', now() - interval '25 hours'), ('b@example.com', 'valid', now())`)
	require.NoError(t, err)

	server := testserver.Start(t, testserver.WithPool(pool))

	const hashesSQL = `(
		SELECT token_hash AS hash FROM sessions
		UNION ALL SELECT token_hash FROM deleted_account_tokens
		UNION ALL SELECT code_hash FROM sign_in_codes) AS hashes`
	testserver.WaitUntil(t, "the expired rows are deleted", func() bool {
		return server.CountRows(hashesSQL+` WHERE hash = 'expired'`) == 0
	})
	require.Equal(t, 3, server.CountRows(hashesSQL+` WHERE hash = 'valid'`))
}
