package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestDisconnectReleasesTheReservation(t *testing.T) {
	f := newFixture(t)

	f.startPausedUpload(f.newTwoPartClip()).abort()

	testserver.WaitUntil(t, "the reservation is released", func() bool { return f.server.CountRows("media") == 0 })
	f.requireStoreEntryCount(0)
}

func TestRequestSucceedsAfterStoreOutage(t *testing.T) {
	f := newFixture(t)
	photo, clip := f.newPhoto(), f.newTwoPartClip()
	f.startUpload(clip, 1)
	steps := []struct {
		send           func() testserver.Response
		expectedStatus int
	}{
		{func() testserver.Response { return f.UploadMedia(photo) }, http.StatusCreated},
		{func() testserver.Response { return f.DownloadMedia(photo.ID.String() + ".jpg") }, http.StatusOK},
		{func() testserver.Response { return f.PutPart(clip, 2) }, http.StatusNoContent},
		{func() testserver.Response { return f.CompleteUpload(clip) }, http.StatusCreated},
	}
	for _, step := range steps {
		f.storeProxy.SetAvailable(false)
		step.send().RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

		f.storeProxy.SetAvailable(true)
		step.send().RequireStatus(step.expectedStatus)
	}
	f.requireContent(clip.ID.String()+".mp4", clip)
}

func TestRemovalIsRetriedAfterStoreOutage(t *testing.T) {
	f := newFixture(t)
	f.UploadMedia(f.newPhoto()).RequireMediaKey()
	f.storeProxy.SetAvailable(false)
	f.deleteCatch()
	testserver.WaitUntil(t, "the removal has failed", func() bool {
		return f.server.CountRows("river_job WHERE kind = 'remove_objects' AND cardinality(errors) > 0") == 1
	})

	f.storeProxy.SetAvailable(true)

	f.requireStoreEntryCount(0)
}

func TestUploadRestartsWhenStoreLosesItsParts(t *testing.T) {
	f := newFixture(t)
	clip := f.newSmallClip()
	f.startUpload(clip, 1)
	require.NoError(t, f.server.ObjectStore.RemovePrefix(t.Context(), f.User.ID.String()))

	f.CompleteUpload(clip).RequireError(http.StatusConflict, api.ErrorCodeUploadIncomplete)

	assert.Empty(t, f.listReceivedParts(clip))
	f.startUpload(clip, 1)
	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
}

func TestCompletionIsRepeatableAfterStoreAssembledTheObject(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip, 1, 2)
	f.server.ExecSQL("ALTER TABLE media ADD CONSTRAINT fail_attachment CHECK (key IS NULL)")
	f.CompleteUpload(clip).RequireStatus(http.StatusInternalServerError)
	f.server.ExecSQL("ALTER TABLE media DROP CONSTRAINT fail_attachment")

	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
}
