package media_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestUploadedPhotoDownloadsUnchanged(t *testing.T) {
	f := newFixture(t)
	photo := f.newLargestPhoto()

	f.requireContent(f.UploadMedia(photo).RequireMediaKey(), photo)
}

func TestUploadReachesNextPullWithoutChangingUpdatedAt(t *testing.T) {
	f := newFixture(t)
	f.waitForJobs("attach_weather")
	cursor := f.PullAll().Cursor

	photoKey := f.UploadMedia(f.newPhoto()).RequireMediaKey()
	clipKey := f.UploadMedia(f.newSmallClip()).RequireMediaKey()

	pulled := f.PullPage(cursor).Catches[0]
	assert.Equal(t, &photoKey, pulled.PhotoKey)
	assert.Equal(t, &[]string{clipKey}, pulled.MediaKeys)
	assert.Equal(t, f.catch.UpdatedAt, pulled.UpdatedAt)
}

func TestFormatComesFromContent(t *testing.T) {
	shared := newFixture(t)
	testCases := []struct{ signature, expectedExtension, expectedContentType string }{
		{testserver.JPEGSignature, ".jpg", "image/jpeg"},
		{"\x89PNG\r\n\x1a\n\x00\x00\x00\x0dIHDR", ".png", "image/png"},
		{"RIFF\x00\x00\x00\x00WEBPVP8 ", ".webp", "image/webp"},
		{"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", ".heic", "image/heic"},
		{testserver.MP4Signature, ".mp4", "video/mp4"},
		{"\x00\x00\x00\x14ftypqt  \x00\x00\x00\x00qt  ", ".mov", "video/quicktime"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedExtension, func(t *testing.T) {
			f := shared.withNewUser(t)
			media := testserver.NewMedia(f.catch.ID, api.MediaTypeActionCamera, testCase.signature, 200)

			key := f.UploadMedia(media).RequireMediaKey()

			assert.Equal(t, media.ID.String()+testCase.expectedExtension, key)
			assert.Equal(t, testCase.expectedContentType, f.DownloadMedia(key).Header.Get("Content-Type"))
		})
	}
}

func TestInvalidUploadIsRefusedAndLeavesNothing(t *testing.T) {
	shared := newFixture(t)
	testCases := map[string]struct {
		modify         func(photo *testserver.Media)
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"empty file":               {func(m *testserver.Media) { m.SizeBytes, m.Content = 0, nil }, 400, api.ErrorCodeInvalidRequest},
		"fewer bytes than stated":  {func(m *testserver.Media) { m.SizeBytes++ }, 400, api.ErrorCodeInvalidRequest},
		"more bytes than stated":   {func(m *testserver.Media) { m.SizeBytes-- }, 400, api.ErrorCodeInvalidRequest},
		"unknown mediaType":        {func(m *testserver.Media) { m.MediaType = "audio" }, 400, api.ErrorCodeInvalidRequest},
		"unknown catch":            {func(m *testserver.Media) { m.CatchID = uuid.New() }, 404, api.ErrorCodeNotFound},
		"HTML named as a JPEG":     {func(m *testserver.Media) { copy(m.Content, "<html><body>") }, 415, api.ErrorCodeUnsupportedMedia},
		"video as a photo":         {func(m *testserver.Media) { copy(m.Content, testserver.MP4Signature) }, 415, api.ErrorCodeUnsupportedMedia},
		"photo over 12 MB":         {func(m *testserver.Media) { m.SizeBytes = 12_000_001 }, 413, api.ErrorCodeMediaTooLarge},
		"camera image over 12 MB":  {func(m *testserver.Media) { m.MediaType, m.SizeBytes = api.MediaTypeActionCamera, 12_000_001 }, 413, api.ErrorCodeMediaTooLarge},
		"camera video over 500 MB": {func(m *testserver.Media) { *m = shared.newSmallClip(); m.SizeBytes = 500_000_001 }, 413, api.ErrorCodeMediaTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := shared.withNewUser(t)
			photo := f.newPhoto()
			testCase.modify(&photo)

			f.UploadMedia(photo).RequireError(testCase.expectedStatus, testCase.expectedCode)

			assert.Zero(t, f.server.CountRows("media"))
			assert.Zero(t, f.countStoreEntries())
		})
	}
}

func TestMalformedFormNamesTheCause(t *testing.T) {
	f := newFixture(t)
	formatPart := func(name, value string) string {
		return "--boundary\r\nContent-Disposition: form-data; name=\"" + name + "\"\r\n\r\n" + value + "\r\n"
	}
	for expectedMessage, parts := range map[string]string{
		"id must be a UUID and precede file":   formatPart("file", "content") + formatPart("id", uuid.NewString()),
		"must be named file":                   formatPart("id", uuid.NewString()),
		`field "id" must be at most 256 bytes`: formatPart("id", strings.Repeat("a", 257)),
	} {
		request := f.NewRequest(http.MethodPost, "/media", strings.NewReader(parts+"--boundary--\r\n"))
		request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")

		body := f.SendRequest(request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, body.Message, expectedMessage)
	}
}

func TestRepeatedIDReturnsTheStoredKey(t *testing.T) {
	f := newFixture(t)
	clip := f.newSmallClip()
	expectedKey := f.UploadMedia(clip).RequireMediaKey()

	assert.Equal(t, expectedKey, f.UploadMedia(clip).RequireMediaKey())
	f.requireStoreEntryCount(1)
}

func TestRetryOutlivesTheRequestThatItReplaces(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	stalled := f.startPausedUpload(photo)
	key := f.UploadMedia(photo).RequireMediaKey()

	stalled.writer.Close()

	assert.Equal(t, http.StatusBadRequest, <-stalled.statuses)
	f.requireStoreEntryCount(1)
	f.requireContent(key, photo)
}

func TestNewPhotoReplacesPreviousPhoto(t *testing.T) {
	f := newFixture(t)
	previousKey := f.UploadMedia(f.newPhoto()).RequireMediaKey()

	newKey := f.UploadMedia(f.newPhoto()).RequireMediaKey()

	assert.Equal(t, &newKey, f.PullCatch(f.catch.ID).PhotoKey)
	f.DownloadMedia(previousKey).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.requireStoreEntryCount(1)
}

func TestSlowEarlierPhotoDoesNotReplaceLaterPhoto(t *testing.T) {
	f := newFixture(t)
	earlier := f.startPausedUpload(f.newPhoto())
	laterKey := f.UploadMedia(f.newPhoto()).RequireMediaKey()

	assert.Equal(t, http.StatusNotFound, earlier.resume())
	assert.Equal(t, &laterKey, f.PullCatch(f.catch.ID).PhotoKey)
}

func TestDownloadServesRange(t *testing.T) {
	f := newFixture(t)
	clip := f.newSmallClip()
	key := f.UploadMedia(clip).RequireMediaKey()

	for byteRange, expected := range map[string][]byte{
		"bytes=0-1": clip.Content[:2], "bytes=9000-9099": clip.Content[9000:9100],
		"bytes=49990-": clip.Content[49_990:], "bytes=-5": clip.Content[smallClipBytes-5:],
	} {
		request := f.NewRequest(http.MethodGet, "/media/"+key, nil)
		request.Header.Set("Range", byteRange)
		response := f.SendRequest(request)

		response.RequireStatus(http.StatusPartialContent)
		assert.Equal(t, expected, response.Body, byteRange)
	}
}

func TestUsersWithTheSameItemIDKeepTheirOwnContent(t *testing.T) {
	owner := newFixture(t)
	other := owner.withNewUser(t)
	photo, otherPhoto := owner.newPhoto(), other.newPhoto()
	otherPhoto.ID = photo.ID
	key := owner.UploadMedia(photo).RequireMediaKey()

	other.requireContent(other.UploadMedia(otherPhoto).RequireMediaKey(), otherPhoto)
	owner.requireContent(key, photo)
}
