package apierror

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"laydown/server/internal/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeInvalidCode:        http.StatusBadRequest,
	api.ErrorCodeCodeExpired:        http.StatusBadRequest,
	api.ErrorCodeInvalidReceipt:     http.StatusBadRequest,
	api.ErrorCodeReceiptExpired:     http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:     http.StatusUnauthorized,
	api.ErrorCodeLakeLimit:          http.StatusPaymentRequired,
	api.ErrorCodePlanLimit:          http.StatusPaymentRequired,
	api.ErrorCodeProRequired:        http.StatusPaymentRequired,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeSyncEpochChanged:   http.StatusConflict,
	api.ErrorCodeMediaLimit:         http.StatusConflict,
	api.ErrorCodeUploadIncomplete:   http.StatusConflict,
	api.ErrorCodeStorageQuota:       http.StatusConflict,
	api.ErrorCodeReceiptInUse:       http.StatusConflict,
	api.ErrorCodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeMediaTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMedia:   http.StatusUnsupportedMediaType,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeTooManyAttempts:    http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeUnavailable:        http.StatusServiceUnavailable,
	api.ErrorCodeWeatherUnavailable: http.StatusServiceUnavailable,
}

// ToResponse returns the HTTP status and body for any error. The text of an error that is not an
// Error never reaches the client.
func ToResponse(err error) (int, api.APIError) {
	body := classifyError(err).APIError
	return statusByCode[body.Code], body
}

func classifyError(err error) *Error {
	if apiErr, ok := errors.AsType[*Error](err); ok {
		return apiErr
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(api.ErrorCodeBodyTooLarge, "request body must be at most %d bytes", sizeErr.Limit)
	}
	if isTransient(err) {
		return New(api.ErrorCodeUnavailable, "the server is temporarily unavailable")
	}
	return New(api.ErrorCodeInternalError, "internal server error")
}

// isTransient reports whether err is a timeout or a lost connection to a backing service.
func isTransient(err error) bool {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgErr.Code) ||
			pgerrcode.IsInsufficientResources(pgErr.Code) ||
			pgerrcode.IsOperatorIntervention(pgErr.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}
