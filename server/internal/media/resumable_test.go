package media_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestPartsAssembleInOrderDespiteReorderingAndRepeats(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()

	f.startUpload(clip, 2, 1, 2)

	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
}

func TestConcurrentPartsShareOneUpload(t *testing.T) {
	f := newFixture(t)
	clip := testserver.NewClip(f.catch.ID, 3*partSizeBytes)
	f.startUpload(clip)

	countByStatus := testserver.RunConcurrently(3, func(index int) int { return f.PutPart(clip, index+1).Status })

	require.Equal(t, map[int]int{http.StatusNoContent: 3}, countByStatus)
	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
	f.requireStoreEntryCount(1)
}

func TestRepeatedCreateReportsReceivedParts(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip, 2)

	upload := testserver.DecodeBody[api.Upload](f.CreateUpload(clip), http.StatusCreated)

	assert.Equal(t, api.Upload{ID: clip.ID, PartSizeBytes: partSizeBytes, PartCount: 2, ReceivedPartNumbers: []int{2}}, upload)
}

func TestRepeatedCreateReportsKeyOfStoredItem(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	f.startUpload(photo, 1)
	key := f.CompleteUpload(photo).RequireMediaKey()

	assert.Equal(t, &key, testserver.DecodeBody[api.Upload](f.CreateUpload(photo), http.StatusCreated).Key)
}

func TestConcurrentCompletionsReturnTheSameKey(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip, 1, 2)

	countByKey := testserver.RunConcurrently(3, func(int) string { return f.CompleteUpload(clip).RequireMediaKey() })

	require.Equal(t, map[string]int{clip.ID.String() + ".mp4": 3}, countByKey)
	f.requireContent(clip.ID.String()+".mp4", clip)
}

func TestCompletionRequiresEveryPart(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip, 2)

	f.CompleteUpload(clip).RequireError(http.StatusConflict, api.ErrorCodeUploadIncomplete)

	assert.Equal(t, []int{2}, f.listReceivedParts(clip))
}

func TestInvalidPartIsRefusedAndUploadContinues(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip)
	testCases := map[string]struct{ partNumber, sizeBytes int }{
		"number 0":             {0, partSizeBytes},
		"number past the last": {3, 500_000},
		"one byte short":       {1, partSizeBytes - 1},
		"one byte over":        {2, 500_001},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			request := f.NewPartRequest(clip, testCase.partNumber, bytes.NewReader(clip.Content[:testCase.sizeBytes]))

			f.WithTest(t).SendRequest(request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
	assert.Equal(t, []int{}, f.listReceivedParts(clip))
}

func TestUnsupportedFirstPartEndsTheUpload(t *testing.T) {
	f := newFixture(t)
	document := testserver.NewMedia(f.catch.ID, api.MediaTypeActionCamera, "%PDF-1.7", 2*partSizeBytes)
	f.startUpload(document)

	f.PutPart(document, 1).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia)

	f.getUpload(document).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPartExtendsTheReservation(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip)
	f.server.ExecSQL("UPDATE media SET expires_at = now() + '1 hour'")

	f.PutPart(clip, 2).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.server.CountRows("media WHERE expires_at > now() + '6 days'"))
}
