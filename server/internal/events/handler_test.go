package events_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/datasync"
)

func TestPushNotifiesEveryDeviceOfUser(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	phone, tablet := client.OpenEvents(), client.OpenEvents()

	client.SaveRecords(testserver.NewCatch())

	phone.RequireChanged()
	tablet.RequireChanged()
}

func TestPushDoesNotNotifyOtherUsers(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	ownStream, otherStream := client.OpenEvents(), server.CreateFreeUser().OpenEvents()

	client.SaveRecords(testserver.NewCatch())
	ownStream.RequireChanged()
	server.Stop()

	_, message, err := otherStream.ReadMessage()
	require.Error(t, err, "expected the close frame first, got %s", message)
}

func TestReceiptNotifiesDevices(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	stream := client.OpenEvents()

	server.UpgradeUser(client)

	stream.RequireChanged()
}

func TestEpochRotationNotifiesDevices(t *testing.T) {
	server := testserver.Start(t)
	stream := server.CreateFreeUser().OpenEvents()

	require.NoError(t, datasync.RotateEpoch(t.Context(), server.Pool))

	stream.RequireChanged()
}

func TestSignedOutDeviceIsDisconnectedInsteadOfNotified(t *testing.T) {
	server := testserver.Start(t)
	phone := server.CreateFreeUser()
	tablet := phone.SignIn(server.Mailbox, phone.User.Email)
	stream := phone.OpenEvents()
	phone.SendJSON(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	tablet.SaveRecords(testserver.NewCatch())

	stream.RequireClosed(websocket.ClosePolicyViolation)
}

func TestAccountDeletionNotifiesDevicesBeforeClosingSockets(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	stream := client.OpenEvents()

	client.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	stream.RequireChanged()
	stream.RequireClosed(websocket.ClosePolicyViolation)
}

func TestShutdownClosesSockets(t *testing.T) {
	server := testserver.Start(t)
	stream := server.CreateFreeUser().OpenEvents()

	server.Stop()

	stream.RequireClosed(websocket.CloseGoingAway)
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	stream := testserver.Start(t).CreateFreeUser().OpenEvents()

	require.NoError(t, stream.WriteMessage(websocket.BinaryMessage, make([]byte, 1000)))

	stream.RequireClosed(websocket.CloseMessageTooBig)
}

func TestSocketsAreLimitedPerUser(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	for range 32 {
		client.OpenEvents()
	}

	client.SendJSON(http.MethodGet, "/events", nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRequestWithoutHandshakeIsInvalid(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	client.SendJSON(http.MethodGet, "/events", nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
