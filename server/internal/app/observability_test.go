package app_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestLogsHoldNoCoordinateCodeOrToken(t *testing.T) {
	server := testserver.Start(t)
	account := server.CreateFullAccount()
	message, _ := server.Mailbox.GetLatestMessage(account.User.Email)
	invalidCatch := testserver.NewCatch()
	invalidCatch.Lat += 100

	account.VerifyCode(account.User.Email, message.Code)
	account.VerifyCode(message.Code, message.Code)
	account.PushRecord(invalidCatch)
	account.SendJSON(http.MethodPost, "/sync", json.RawMessage(`{"changes": 34.423456}`))
	account.SendJSON(http.MethodGet, "/weather?lat=34.423456&lng=-86.265432", nil)
	account.SendJSON(http.MethodGet, "/weather?lat=34.423456N&lng=-86.265432W", nil)
	account.SendJSON(http.MethodGet, "/34.423456/"+account.Token, nil)
	server.WeatherFault.SetUnavailable(true)
	account.SendJSON(http.MethodGet, "/weather?lat=34.423456&lng=-86.265432", nil)
	account.SendJSON(http.MethodPost, "/plans", api.PlanRequest{LakeID: account.Lake.ID})
	account.SaveRecords(testserver.NewCatch())
	testserver.WaitUntil(t, "the weather job fails", func() bool { return server.CountRows("river_job WHERE errors IS NOT NULL") > 0 })
	// PostgreSQL's error for a failed constraint quotes the whole row in its detail field.
	server.ExecSQL(`ALTER TABLE catches ADD CHECK (false) NOT VALID`)
	account.SendJSON(http.MethodPost, "/sync", api.PushRequest{Changes: testserver.NewCatchChanges(1)}).
		RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	server.Stop()

	logs := regexp.MustCompile(`(time|request_id|client_id)=\S+`).ReplaceAllString(server.Logs.String(), "")
	require.Contains(t, logs, "violates check constraint")
	for _, secret := range []string{"34.4", "-86.", message.Code, account.Token, account.Receipt} {
		require.NotContains(t, logs, secret)
	}
}

func TestRequestIDLinksResponseToItsLogLine(t *testing.T) {
	server := testserver.Start(t)

	requestID := server.CreateFreeUser().SendJSON(http.MethodGet, "/me", nil).Header.Get("X-Request-Id")

	testserver.WaitUntil(t, "the request is logged", func() bool {
		return strings.Contains(server.Logs.String(), "request_id="+requestID+` route="GET /me" status=200`)
	})
}
