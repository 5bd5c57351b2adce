package media

import (
	"bufio"
	"errors"
	"io"
	"path"

	"github.com/gabriel-vasile/mimetype"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const detectionBytes = 4096

type fileFormat struct {
	contentType string
	extension   string
	isVideo     bool
}

// supportedFormats lists first the content type that a download reports for each extension.
var supportedFormats = []fileFormat{
	{contentType: "image/jpeg", extension: ".jpg"},
	{contentType: "image/png", extension: ".png"},
	{contentType: "image/webp", extension: ".webp"},
	{contentType: "image/heic", extension: ".heic"},
	{contentType: "image/heif", extension: ".heic"},
	{contentType: "video/mp4", extension: ".mp4", isVideo: true},
	{contentType: "video/x-m4v", extension: ".mp4", isVideo: true},
	{contentType: "video/quicktime", extension: ".mov", isVideo: true},
}

// detectFormat checks the first bytes of content against the reservation. It returns their format
// and a reader of the whole content.
func detectFormat(reservation api.MediaReservation, content io.Reader) (fileFormat, io.Reader, error) {
	buffered := bufio.NewReaderSize(content, detectionBytes)
	header, err := buffered.Peek(detectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return fileFormat{}, nil, err
	}
	detected := mimetype.Detect(header)
	for _, format := range supportedFormats {
		if detected.Is(format.contentType) {
			return format, buffered, checkFormat(reservation, format)
		}
	}
	return fileFormat{}, nil, apierror.New(api.ErrorCodeUnsupportedMedia,
		"file must be JPEG, PNG, WebP, HEIC, MP4 or QuickTime, got %s", detected)
}

func checkFormat(reservation api.MediaReservation, format fileFormat) error {
	if format.isVideo && reservation.MediaType == api.MediaTypePhoto {
		return apierror.New(api.ErrorCodeUnsupportedMedia, "file must be an image for mediaType photo, got %s", format.contentType)
	}
	if !format.isVideo && reservation.SizeBytes > maxImageBytes {
		return apierror.New(api.ErrorCodeMediaTooLarge, "sizeBytes must be at most %d for an image, got %d",
			maxImageBytes, reservation.SizeBytes)
	}
	return nil
}

func isFormatError(err error) bool {
	return apierror.HasCode(err, api.ErrorCodeUnsupportedMedia) || apierror.HasCode(err, api.ErrorCodeMediaTooLarge)
}

func getContentType(key string) string {
	for _, format := range supportedFormats {
		if format.extension == path.Ext(key) {
			return format.contentType
		}
	}
	return "application/octet-stream"
}
