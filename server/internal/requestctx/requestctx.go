// Package requestctx carries per-request values from middleware to handlers.
package requestctx

import (
	"context"
	"net/http"

	"github.com/google/uuid"
)

// Session identifies the authenticated caller.
type Session struct {
	UserID    uuid.UUID
	TokenHash []byte
}

type (
	sessionKey struct{}
	requestKey struct{}
)

// WithSession returns a context that carries session.
func WithSession(ctx context.Context, session Session) context.Context {
	return context.WithValue(ctx, sessionKey{}, session)
}

// GetSession returns the caller's session. It panics on a public route.
func GetSession(ctx context.Context) Session {
	return ctx.Value(sessionKey{}).(Session)
}

// GetUserID returns the caller's user ID. It panics on a public route.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetSession(ctx).UserID
}

// WithRequest returns a context that carries request.
func WithRequest(ctx context.Context, request *http.Request) context.Context {
	return context.WithValue(ctx, requestKey{}, request)
}

// GetRequest returns the HTTP request, which the generated strict interface hides. Range
// responses, WebSocket upgrades and the push decoder need it.
func GetRequest(ctx context.Context) *http.Request {
	return ctx.Value(requestKey{}).(*http.Request)
}
