// Package apierror defines the errors that clients see and maps every error to an HTTP response.
package apierror

import (
	"errors"
	"fmt"

	"laydown/server/internal/api"
)

// Error is a failure with a code that the app can branch on. Message goes only to the client and
// may quote its input. Cause goes only to the log and must hold no coordinate, code or token.
type Error struct {
	api.APIError
	Cause error
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{APIError: api.APIError{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// Wrap returns an Error that reports message to the client and cause to the log.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{APIError: api.APIError{Code: code, Message: message}, Cause: cause}
}

// Error omits Message, so the result is safe to log.
func (e *Error) Error() string {
	if e.Cause == nil {
		return string(e.Code)
	}
	return fmt.Sprintf("%s: %v", e.Code, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	apiErr, ok := errors.AsType[*Error](err)
	return ok && apiErr.Code == code
}
