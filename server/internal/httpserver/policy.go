package httpserver

import (
	"cmp"
	"net/http"
	"time"
)

const (
	defaultMaxBodyBytes = 64_000
	defaultTimeout      = 30 * time.Second
	syncTimeout         = 2 * time.Minute
	transferTimeout     = time.Hour
	// unlimited disables maxBodyBytes or timeout for a route whose handler enforces its own.
	unlimited = -1
)

type accessLevel int

const (
	// accessUser requires a bearer token and is rate-limited per user.
	accessUser accessLevel = iota
	// accessSignIn is public and rate-limited per client IP.
	accessSignIn
	// accessOpen is public and has no rate limit.
	accessOpen
)

// routePolicy holds a route's limits. A zero field selects the default.
type routePolicy struct {
	access       accessLevel
	maxBodyBytes int64
	timeout      time.Duration
	// isCompressed marks the large JSON responses, which phones load over a weak signal.
	isCompressed bool
}

// policyByRoute lists the exceptions, so a new route requires a token unless it is added here.
var policyByRoute = map[string]routePolicy{
	unmatchedRoute:       {access: accessOpen},
	"GET /healthz":       {access: accessOpen},
	"GET /readyz":        {access: accessOpen, timeout: 2 * time.Second},
	"POST /auth/request": {access: accessSignIn},
	"POST /auth/verify":  {access: accessSignIn},

	// The limit holds 500 catches whose text fields are all at their maximum length.
	"POST /sync":  {maxBodyBytes: 10_000_000, timeout: syncTimeout},
	"GET /sync":   {timeout: syncTimeout, isCompressed: true},
	"GET /events": {timeout: unlimited},

	"GET /catalog":          {isCompressed: true},
	"POST /plans":           {isCompressed: true},
	"GET /weather/forecast": {isCompressed: true},

	"POST /media": {maxBodyBytes: unlimited, timeout: transferTimeout},
	"PUT /media/uploads/{id}/parts/{partNumber}": {maxBodyBytes: unlimited, timeout: transferTimeout},
	"POST /media/uploads/{id}/complete":          {timeout: transferTimeout},
	"GET /media/{key}":                           {timeout: transferTimeout},
}

func getRoutePolicy(r *http.Request) routePolicy {
	policy := policyByRoute[getRequestRecord(r).route]
	policy.maxBodyBytes = cmp.Or(policy.maxBodyBytes, defaultMaxBodyBytes)
	policy.timeout = cmp.Or(policy.timeout, defaultTimeout)
	return policy
}
