package billing_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/receipts"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

var (
	nextMonth = time.Now().UTC().AddDate(0, 1, 0).Truncate(time.Second)
	nextYear  = nextMonth.AddDate(0, 11, 0)
)

func signClaims(t *testing.T, issuer *receipts.Issuer, claims jwt.MapClaims) string {
	receipt, err := issuer.SignClaims(claims)
	require.NoError(t, err)
	return receipt
}

func newClaims(transactionID string, expiresAt time.Time) jwt.MapClaims {
	return jwt.MapClaims{"jti": transactionID, "offerId": "pro_monthly", "exp": expiresAt.Unix()}
}

func TestReceiptGrantsProUntilItsExpiry(t *testing.T) {
	server := testserver.Start(t)
	receipt := signClaims(t, server.Issuer, newClaims("t1", nextMonth))

	user := testserver.DecodeBody[api.User](server.CreateFreeUser().SubmitReceipt(receipt), http.StatusOK)

	require.True(t, user.IsPro)
	require.Equal(t, &nextMonth, user.ProExpiresAt)
}

func TestRepeatedReceiptChangesNothing(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	receipt := signClaims(t, server.Issuer, newClaims("t1", nextMonth))
	expected := testserver.DecodeBody[api.User](client.SubmitReceipt(receipt), http.StatusOK)

	user := testserver.DecodeBody[api.User](client.SubmitReceipt(receipt), http.StatusOK)

	require.Equal(t, expected, user)
}

func TestRenewalOfSameTransactionExtendsPro(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	client.SubmitReceipt(signClaims(t, server.Issuer, newClaims("t1", nextMonth))).RequireStatus(http.StatusOK)

	client.SubmitReceipt(signClaims(t, server.Issuer, newClaims("t1", nextYear))).RequireStatus(http.StatusOK)

	require.Equal(t, &nextYear, client.GetUser().ProExpiresAt)
}

func TestShorterReceiptDoesNotShortenPro(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	client.SubmitReceipt(signClaims(t, server.Issuer, newClaims("t1", nextYear))).RequireStatus(http.StatusOK)

	client.SubmitReceipt(signClaims(t, server.Issuer, newClaims("t2", nextMonth))).RequireStatus(http.StatusOK)

	require.Equal(t, &nextYear, client.GetUser().ProExpiresAt)
}

func TestExpiredReceiptIsRefused(t *testing.T) {
	server := testserver.Start(t)
	receipt := signClaims(t, server.Issuer, newClaims("t1", time.Now().Add(-time.Minute)))

	server.CreateFreeUser().SubmitReceipt(receipt).RequireError(http.StatusBadRequest, api.ErrorCodeReceiptExpired)
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	claims := newClaims("t1", nextMonth)
	otherIssuer, err := receipts.OpenIssuer(t.TempDir())
	require.NoError(t, err)
	unsignedReceipt, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	publicKey, err := base64.StdEncoding.DecodeString(server.Issuer.EncodePublicKey())
	require.NoError(t, err)
	hmacReceipt, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(publicKey)
	require.NoError(t, err)
	alteredSegments := strings.Split(signClaims(t, server.Issuer, claims), ".")
	alteredSegments[1] = strings.Split(signClaims(t, otherIssuer, newClaims("t1", nextYear)), ".")[1]

	receiptByName := map[string]string{
		"empty":                  "",
		"not a JWT":              "pro",
		"another key":            signClaims(t, otherIssuer, claims),
		"no signature":           unsignedReceipt,
		"public key as HMAC key": hmacReceipt,
		"altered payload":        strings.Join(alteredSegments, "."),
		"no expiry":              signClaims(t, server.Issuer, jwt.MapClaims{"jti": "t1", "offerId": "pro_monthly"}),
		"no transaction ID":      signClaims(t, server.Issuer, newClaims("", nextMonth)),
	}
	for name, receipt := range receiptByName {
		t.Run(name, func(t *testing.T) {
			client.WithTest(t).SubmitReceipt(receipt).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
		})
	}
}

func TestAnotherAccountsReceiptIsRefused(t *testing.T) {
	server := testserver.Start(t)
	receipt := signClaims(t, server.Issuer, newClaims("t1", nextMonth))
	server.CreateFreeUser().SubmitReceipt(receipt).RequireStatus(http.StatusOK)
	other := server.CreateFreeUser()

	other.SubmitReceipt(receipt).RequireError(http.StatusConflict, api.ErrorCodeReceiptInUse)

	require.False(t, other.GetUser().IsPro)
}

func TestReceiptHasOneOwnerUnderConcurrency(t *testing.T) {
	server := testserver.Start(t)
	receipt := signClaims(t, server.Issuer, newClaims("t1", nextMonth))
	clients := make([]*testserver.Client, 8)
	for i := range clients {
		clients[i] = server.CreateFreeUser()
	}

	countByStatus := testserver.RunConcurrently(len(clients), func(i int) int { return clients[i].SubmitReceipt(receipt).Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, countByStatus)
}

func TestProEndsAtExpiry(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateProUser()

	server.ExecSQL(`UPDATE users SET pro_expires_at = now() - interval '1 second'`)

	require.False(t, client.GetUser().IsPro)
}
