package events

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/auth"
	"laydown/server/internal/requestctx"
)

const (
	changedMessage = `{"type":"changed"}`

	pingInterval = 30 * time.Second
	pongTimeout  = 75 * time.Second
	writeTimeout = 10 * time.Second
	// Devices send only control frames.
	maxMessageBytes = 256
)

// Handler serves /events.
type Handler struct {
	hub           *Hub
	authenticator *auth.Authenticator
}

// NewHandler returns a Handler.
func NewHandler(hub *Hub, authenticator *auth.Authenticator) *Handler {
	return &Handler{hub: hub, authenticator: authenticator}
}

// StreamEvents implements GET /events.
func (h *Handler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	return stream{Handler: h, request: requestctx.GetRequest(ctx)}, nil
}

// stream is a response that upgrades its request and lasts as long as the WebSocket.
type stream struct {
	*Handler
	request *http.Request
}

// VisitStreamEventsResponse implements api.StreamEventsResponseObject.
func (s stream) VisitStreamEventsResponse(w http.ResponseWriter) error {
	// Subscribing before the handshake ends means that a device that pulls on open misses nothing.
	userID := requestctx.GetUserID(s.request.Context())
	changes, err := s.hub.addSubscription(userID)
	if err != nil {
		return err
	}
	defer s.hub.removeSubscription(userID, changes)

	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		// The origin check protects ambient credentials such as cookies. A bearer token is not one.
		CheckOrigin: func(*http.Request) bool { return true },
		// The router writes the error response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	conn, err := upgrader.Upgrade(w, s.request, nil)
	if err != nil {
		return apierror.New(api.ErrorCodeInvalidRequest, "request must be a WebSocket handshake: %v", err)
	}
	defer conn.Close()
	s.relayChanges(conn, changes)
	return nil
}

// relayChanges returns when the device disconnects, its session ends or the server stops.
func (s stream) relayChanges(conn *websocket.Conn, changes subscription) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(conn)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case <-disconnected:
			return
		case <-s.hub.stopped:
			sendCloseFrame(conn, websocket.CloseGoingAway)
			return
		case <-pingTicker.C:
			err = writeMessage(conn, websocket.PingMessage, nil)
		case <-changes:
			sessionErr := s.checkSession()
			if apierror.HasCode(sessionErr, api.ErrorCodeUnauthorized) {
				sendCloseFrame(conn, websocket.ClosePolicyViolation)
				return
			}
			// A deleted account's device also gets the message, since its pull reports the deletion.
			err = writeMessage(conn, websocket.TextMessage, []byte(changedMessage))
			if apierror.HasCode(sessionErr, api.ErrorCodeAccountDeleted) {
				sendCloseFrame(conn, websocket.ClosePolicyViolation)
				return
			}
		}
	}
}

func (s stream) checkSession() error {
	ctx, cancel := context.WithTimeout(s.request.Context(), writeTimeout)
	defer cancel()
	_, err := s.authenticator.AuthenticateRequest(s.request.WithContext(ctx))
	return err
}

// discardMessages processes control frames until the connection fails or stops answering pings.
func discardMessages(conn *websocket.Conn) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(maxMessageBytes)
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.ReadMessage()
	}
}

func writeMessage(conn *websocket.Conn, messageType int, data []byte) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteMessage(messageType, data)
}

// sendCloseFrame is best effort, since the connection closes either way.
func sendCloseFrame(conn *websocket.Conn, code int) {
	_ = writeMessage(conn, websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
}
