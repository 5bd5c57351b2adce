package httpserver

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/auth"
	"laydown/server/internal/requestctx"
)

// controlAccess applies the authentication and rate limit of the route's access level.
func controlAccess(config Config, authenticator *auth.Authenticator) func(http.Handler) http.Handler {
	limitByClientIP := limitRate(config.SignInRequestsPerMinute, func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	})
	limitByUser := limitRate(config.UserRequestsPerMinute, func(r *http.Request) (string, error) {
		return requestctx.GetUserID(r.Context()).String(), nil
	})
	return func(next http.Handler) http.Handler {
		handlerByAccess := map[accessLevel]http.Handler{
			accessUser:   requireSession(authenticator, limitByUser(next)),
			accessSignIn: limitByClientIP(next),
			accessOpen:   next,
		}
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			handlerByAccess[getRoutePolicy(r).access].ServeHTTP(w, r)
		})
	}
}

func requireSession(authenticator *auth.Authenticator, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		session, err := authenticator.AuthenticateRequest(r)
		if err != nil {
			writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(requestctx.WithSession(r.Context(), session)))
	})
}

func limitRate(requestsPerMinute int, getKey httprate.KeyFunc) func(http.Handler) http.Handler {
	return httprate.LimitBy(requestsPerMinute, time.Minute, getKey,
		httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
			writeError(w, r, apierror.New(api.ErrorCodeRateLimited, "the limit is %d requests per minute", requestsPerMinute))
		}))
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for i, prefix := range trustedProxies {
		prefixes[i] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
