package media

import (
	"errors"
	"io"
	"mime/multipart"
	"net"
	"strconv"

	"github.com/google/uuid"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const (
	maxFormPartCount = 16
	maxFieldBytes    = 256
)

// readUploadForm reads the fields of POST /media and returns the file part unread.
func readUploadForm(form *multipart.Reader) (api.MediaReservation, io.Reader, error) {
	fields := map[string]string{}
	for range maxFormPartCount {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return api.MediaReservation{}, nil, classifyFormError(err)
		}
		if part.FormName() == "file" {
			reservation, err := parseReservation(fields)
			return reservation, part, err
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes+1))
		if err != nil {
			return api.MediaReservation{}, nil, classifyFormError(err)
		}
		if len(value) > maxFieldBytes {
			return api.MediaReservation{}, nil, apierror.New(api.ErrorCodeInvalidRequest,
				"field %.40q must be at most %d bytes", part.FormName(), maxFieldBytes)
		}
		fields[part.FormName()] = string(value)
	}
	return api.MediaReservation{}, nil, apierror.New(api.ErrorCodeInvalidRequest,
		"one of the first %d parts must be named file", maxFormPartCount)
}

// classifyFormError keeps a lost connection retryable. The app does not retry invalid_request.
func classifyFormError(err error) error {
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) {
		return err
	}
	return apierror.New(api.ErrorCodeInvalidRequest, "body must be multipart/form-data: %v", err)
}

func parseReservation(fields map[string]string) (api.MediaReservation, error) {
	newFieldError := func(name, kind string) error {
		return apierror.New(api.ErrorCodeInvalidRequest, "%s must be %s and precede file, got %q", name, kind, fields[name])
	}
	id, err := uuid.Parse(fields["id"])
	if err != nil {
		return api.MediaReservation{}, newFieldError("id", "a UUID")
	}
	catchID, err := uuid.Parse(fields["catchId"])
	if err != nil {
		return api.MediaReservation{}, newFieldError("catchId", "a UUID")
	}
	sizeBytes, err := strconv.ParseInt(fields["sizeBytes"], 10, 64)
	if err != nil {
		return api.MediaReservation{}, newFieldError("sizeBytes", "an integer")
	}
	return api.MediaReservation{ID: id, CatchID: catchID, MediaType: api.MediaType(fields["mediaType"]), SizeBytes: sizeBytes}, nil
}
