package testserver

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// EventStream is an open /events WebSocket.
type EventStream struct {
	*websocket.Conn
	t testing.TB
}

// OpenEvents connects to /events until the test ends.
func (c *Client) OpenEvents() EventStream {
	c.t.Helper()
	socketURL := strings.Replace(c.BaseURL, "http", "ws", 1) + "/events"
	conn, _, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NoError(c.t, err)
	c.t.Cleanup(func() { conn.Close() })
	require.NoError(c.t, conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	return EventStream{Conn: conn, t: c.t}
}

// RequireChanged fails the test unless the next message tells the device to pull.
func (s EventStream) RequireChanged() {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.NoError(s.t, err)
	require.JSONEq(s.t, `{"type":"changed"}`, string(message))
}

// RequireClosed skips pending messages, and fails the test unless the server closes with expectedCode.
func (s EventStream) RequireClosed(expectedCode int) {
	s.t.Helper()
	var err error
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "got %v", err)
}
