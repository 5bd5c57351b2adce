package media_test

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// newLargestPhoto returns a photo that does not fit in the socket buffers.
func (f *fixture) newLargestPhoto() testserver.Media {
	return testserver.NewMedia(f.catch.ID, api.MediaTypePhoto, testserver.JPEGSignature, 12_000_000)
}

// uploadHalfDuplex sends all of POST /media before it reads the response, unlike http.Client.
func (f *fixture) uploadHalfDuplex(media testserver.Media) (status int) {
	f.t.Helper()
	request := f.NewUploadRequest(media.MediaReservation, bytes.NewReader(media.Content))
	conn, err := net.Dial("tcp", request.URL.Host)
	require.NoError(f.t, err)
	defer conn.Close()
	require.NoError(f.t, request.Write(conn))
	response, err := http.ReadResponse(bufio.NewReader(conn), request)
	require.NoError(f.t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestHalfDuplexClientCanRepeatUpload(t *testing.T) {
	f := newFixture(t)
	photo := f.newLargestPhoto()
	f.UploadMedia(photo).RequireMediaKey()

	require.Equal(t, http.StatusCreated, f.uploadHalfDuplex(photo))
}

func TestHalfDuplexClientReceivesRefusalOfPhoto(t *testing.T) {
	f := newFixture(t)
	f.deleteCatch()

	require.Equal(t, http.StatusNotFound, f.uploadHalfDuplex(f.newLargestPhoto()))
}
