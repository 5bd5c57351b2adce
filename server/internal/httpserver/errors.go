package httpserver

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

// writeError records err for the request's log line and, unless a response has begun, sends it.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	record := getRequestRecord(r)
	record.err = err
	if record.writer.Status() != 0 {
		return
	}
	status, body := apierror.ToResponse(err)
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	record.err = errors.Join(err, json.NewEncoder(w).Encode(body))
}

// writeBindingError reports a parameter or body that failed to parse. The parser's text quotes the
// input, so it goes to the client and not to the log.
func writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		writeError(w, r, sizeErr)
		return
	}
	writeError(w, r, apierror.New(api.ErrorCodeInvalidRequest, "%.300s", err))
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
