package httpserver

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// errorWriteTimeout is the time left to send the error response of a request that timed out.
const errorWriteTimeout = 5 * time.Second

// enforceTimeout bounds both the handler's work and the connection's reads and writes.
func enforceTimeout(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		timeout := getRoutePolicy(r).timeout
		if timeout == unlimited {
			next.ServeHTTP(w, r)
			return
		}
		connDeadline := time.Now().Add(timeout + errorWriteTimeout)
		controller := http.NewResponseController(w)
		if err := errors.Join(controller.SetReadDeadline(connDeadline), controller.SetWriteDeadline(connDeadline)); err != nil {
			writeError(w, r, fmt.Errorf("set connection deadlines: %w", err))
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// limitBodySize refuses a declared excess before reading, and an undeclared one while reading.
func limitBodySize(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if maxBodyBytes := getRoutePolicy(r).maxBodyBytes; maxBodyBytes != unlimited {
			if r.ContentLength > maxBodyBytes {
				writeError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
				return
			}
			r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		}
		next.ServeHTTP(w, r)
	})
}
