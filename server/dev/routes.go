package main

import (
	"cmp"
	"encoding/json"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/go-chi/cors"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

var monthCountByOfferID = map[string]int{"pro_monthly": 1, "pro_yearly": 12}

// newDevRouter adds the /dev routes, and what only the browser preview needs, to the API.
func newDevRouter(apiHandler http.Handler, s *standIns) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /dev/sign-in-code", jsonHandler(s.getSignInCode))
	mux.Handle("POST /dev/receipts", jsonHandler(s.issueReceipt))
	mux.Handle("PUT /dev/faults", jsonHandler(s.setFaults))
	mux.Handle("GET /events", acceptQueryToken(apiHandler))
	mux.Handle("GET /media/{key}", acceptQueryToken(apiHandler))
	mux.Handle("/", apiHandler)

	return cors.Handler(cors.Options{
		AllowOriginFunc: func(_ *http.Request, origin string) bool { return isLocalOrigin(origin) },
		AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"*"},
		MaxAge:          int(time.Hour.Seconds()),
	})(mux)
}

// isLocalOrigin keeps public websites that a developer visits from reading the /dev routes.
func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	ip := net.ParseIP(parsed.Hostname())
	return parsed.Hostname() == "localhost" || ip.IsLoopback() || ip.IsPrivate()
}

// acceptQueryToken serves browsers, which cannot add headers to a WebSocket, <img> or <video>.
func acceptQueryToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if token := r.URL.Query().Get("token"); token != "" {
			r.Header.Set("Authorization", "Bearer "+token)
		}
		next.ServeHTTP(w, r)
	})
}

func (s *standIns) getSignInCode(r *http.Request) (any, error) {
	email, err := account.NormalizeEmail(r.URL.Query().Get("email"))
	if err != nil {
		return nil, err
	}
	message, ok := s.mailbox.GetLatestMessage(email)
	if !ok {
		return nil, apierror.New(api.ErrorCodeNotFound, "no code was mailed to %s", email)
	}
	return map[string]string{"code": message.Code}, nil
}

func (s *standIns) issueReceipt(r *http.Request) (any, error) {
	var body struct {
		OfferID   string    `json:"offerId"`
		ExpiresAt time.Time `json:"expiresAt"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	monthCount, ok := monthCountByOfferID[body.OfferID]
	if !ok {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "offerId must be pro_monthly or pro_yearly, got %q", body.OfferID)
	}
	receipt, err := s.issuer.IssueReceipt(body.OfferID, cmp.Or(body.ExpiresAt, time.Now().AddDate(0, monthCount, 0)))
	return map[string]string{"receipt": receipt}, err
}

func (s *standIns) setFaults(r *http.Request) (any, error) {
	var faults struct {
		WeatherUnavailable bool `json:"weatherUnavailable"`
	}
	if err := decodeBody(r, &faults); err != nil {
		return nil, err
	}
	s.weatherFault.SetUnavailable(faults.WeatherUnavailable)
	return faults, nil
}

func decodeBody(r *http.Request, target any) error {
	if err := json.NewDecoder(r.Body).Decode(target); err != nil {
		return apierror.New(api.ErrorCodeInvalidRequest, "request body is invalid: %v", err)
	}
	return nil
}

// jsonHandler responds with the returned body, or with the API's form of the returned error.
type jsonHandler func(r *http.Request) (any, error)

func (handler jsonHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	status := http.StatusOK
	body, err := handler(r)
	if err != nil {
		status, body = apierror.ToResponse(err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
