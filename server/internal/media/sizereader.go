package media

import (
	"errors"
	"io"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

// exactSizeReader fails unless its source holds exactly sizeBytes. It withholds the last bytes of a
// longer source, so the object store never commits a truncated file.
type exactSizeReader struct {
	source    io.Reader
	sizeBytes int64
	readBytes int64
}

func newExactSizeReader(source io.Reader, sizeBytes int64) io.Reader {
	return &exactSizeReader{source: source, sizeBytes: sizeBytes}
}

func (r *exactSizeReader) Read(buffer []byte) (int, error) {
	remainingBytes := r.sizeBytes - r.readBytes
	if remainingBytes == 0 {
		return 0, io.EOF
	}
	byteCount, err := r.source.Read(buffer[:min(int64(len(buffer)), remainingBytes)])
	if int64(byteCount) == remainingBytes && err == nil {
		if _, err = io.CopyN(io.Discard, r.source, 1); err == nil {
			return 0, apierror.New(api.ErrorCodeInvalidRequest, "content must be %d bytes, got more", r.sizeBytes)
		}
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return 0, err
	}
	r.readBytes += int64(byteCount)
	if err != nil && r.readBytes < r.sizeBytes {
		return 0, apierror.New(api.ErrorCodeInvalidRequest, "content must be %d bytes, got %d", r.sizeBytes, r.readBytes)
	}
	return byteCount, nil
}
