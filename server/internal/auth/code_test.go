package auth_test

import (
	"crypto/sha256"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

const email = "angler@example.com"

func startServer(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t, options...)
	return server, testserver.NewClient(t, server.URL)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// failAttempts requests a code, submits a wrong one failureCount times, and returns the right one.
func failAttempts(server *testserver.Server, client *testserver.Client, failureCount int) string {
	code := client.ReceiveCode(server.Mailbox, email)
	for range failureCount {
		client.VerifyCode(email, getWrongCode(code)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
	return code
}

func TestFirstSignInCreatesFreeAccount(t *testing.T) {
	server, client := startServer(t)

	user := client.SignIn(server.Mailbox, email).GetUser()

	expected := api.User{ID: user.ID, CreatedAt: user.CreatedAt, Email: email, Units: api.UnitsImperial}
	require.Equal(t, expected, user)
}

func TestSignInIgnoresEmailCaseAndPadding(t *testing.T) {
	server, client := startServer(t)
	expectedUserID := client.SignIn(server.Mailbox, email).User.ID

	client.RequestCode(" Angler@Example.com ").RequireStatus(http.StatusNoContent)
	message, _ := server.Mailbox.GetLatestMessage(email)
	session := testserver.DecodeBody[api.Session](client.VerifyCode("ANGLER@example.com\n", message.Code), http.StatusOK)

	require.Equal(t, expectedUserID, session.User.ID)
}

func TestSignInIgnoresInvisibleCharactersOfPastedEmail(t *testing.T) {
	server, client := startServer(t)

	response := client.VerifyCode("\u202a"+email+"\u202c\u200b", client.ReceiveCode(server.Mailbox, email))

	require.Equal(t, email, testserver.DecodeBody[api.Session](response, http.StatusOK).User.Email)
}

func TestVerifyAcceptsPastedCodeWithSeparators(t *testing.T) {
	server, client := startServer(t)

	for _, separator := range []string{" ", "-", "\u00a0"} {
		code := client.ReceiveCode(server.Mailbox, email)
		client.VerifyCode(email, code[:3]+separator+code[3:]+"\n").RequireStatus(http.StatusOK)
	}
}

func TestRequestRejectsInvalidEmail(t *testing.T) {
	_, client := startServer(t)
	emailByName := map[string]string{
		"empty":            "",
		"no domain":        "angler",
		"no top level":     "angler@example",
		"display name":     "Angler <angler@example.com>",
		"two addresses":    "a@example.com, b@example.com",
		"header injection": "a@example.com\r\nBcc: b@example.com",
		"NUL":              "a\x00@example.com",
		"too long":         strings.Repeat("a", 250) + "@example.com",
	}
	for name, invalidEmail := range emailByName {
		t.Run(name, func(t *testing.T) {
			client.WithTest(t).RequestCode(invalidEmail).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestRequestCreatesNoAccount(t *testing.T) {
	server, client := startServer(t)

	client.ReceiveCode(server.Mailbox, email)

	require.Zero(t, server.CountRows("users"))
}

func TestCodeHashDependsOnServerKey(t *testing.T) {
	server, client := startServer(t)
	code := client.ReceiveCode(server.Mailbox, email)

	_, otherKeyClient := startServer(t, testserver.WithPool(server.Pool))

	otherKeyClient.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestTokenIsStoredHashed(t *testing.T) {
	server := testserver.Start(t)

	expectedHash := sha256.Sum256([]byte(server.CreateFreeUser().Token))

	require.Equal(t, 1, server.CountRows("sessions WHERE token_hash = $1", expectedHash[:]))
}

func TestCodeIsSingleUseUnderConcurrency(t *testing.T) {
	server, client := startServer(t)
	code := client.ReceiveCode(server.Mailbox, email)

	countByStatus := testserver.RunConcurrently(10, func(int) int { return client.VerifyCode(email, code).Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, countByStatus)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	server, client := startServer(t)

	code := client.ReceiveCode(server.Mailbox, email)

	client.VerifyCode("other@example.com", code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestCodeIsValidAfterNineMinutes(t *testing.T) {
	server, client := startServer(t)
	code := client.ReceiveCode(server.Mailbox, email)

	server.ExecSQL(`UPDATE sign_in_codes SET created_at = now() - interval '9 minutes'`)

	client.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server, client := startServer(t)
	code := client.ReceiveCode(server.Mailbox, email)

	server.ExecSQL(`UPDATE sign_in_codes SET created_at = now() - interval '10 minutes'`)

	client.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestEarlierCodeStaysInvalidAfterNewerOneIsUsed(t *testing.T) {
	server, client := startServer(t)
	earlierCode := client.ReceiveCode(server.Mailbox, email)

	client.SignIn(server.Mailbox, email)

	client.VerifyCode(email, earlierCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestWrongCodeReportsRemainingAttempts(t *testing.T) {
	server, client := startServer(t)
	code := failAttempts(server, client, 1)

	body := client.VerifyCode(email, getWrongCode(code)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)

	require.Equal(t, new(3), body.RemainingAttemptCount)
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	server, client := startServer(t)

	code := failAttempts(server, client, 4)

	client.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestSixthAttemptIsRefused(t *testing.T) {
	server, client := startServer(t)

	code := failAttempts(server, client, 5)

	client.VerifyCode(email, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestAttemptLimitHoldsUnderConcurrency(t *testing.T) {
	server, client := startServer(t)
	wrongCode := getWrongCode(client.ReceiveCode(server.Mailbox, email))

	countByStatus := testserver.RunConcurrently(20, func(int) int { return client.VerifyCode(email, wrongCode).Status })

	require.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, countByStatus)
}

func TestTenFailuresAcrossCodesLockAddress(t *testing.T) {
	server, client := startServer(t)
	for _, failureCount := range []int{4, 4, 2} {
		failAttempts(server, client, failureCount)
	}

	code := client.ReceiveCode(server.Mailbox, email)

	client.VerifyCode(email, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestAddressLockEndsAfterOneDay(t *testing.T) {
	server, client := startServer(t)
	failAttempts(server, client, 5)
	failAttempts(server, client, 5)

	server.ExecSQL(`UPDATE sign_in_codes SET created_at = now() - interval '24 hours'`)

	client.VerifyCode(email, client.ReceiveCode(server.Mailbox, email)).RequireStatus(http.StatusOK)
}

func TestRequestsAreLimitedPerAddress(t *testing.T) {
	_, client := startServer(t)

	countByStatus := testserver.RunConcurrently(15, func(int) int { return client.RequestCode(email).Status })

	require.Equal(t, map[int]int{http.StatusNoContent: 10, http.StatusTooManyRequests: 5}, countByStatus)
}

func TestUsedCodesDoNotCountTowardRequestLimit(t *testing.T) {
	server, client := startServer(t)

	for range 10 {
		client.SignIn(server.Mailbox, email)
	}

	client.RequestCode(email).RequireStatus(http.StatusNoContent)
}
