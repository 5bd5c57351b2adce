package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
)

func (f *fixture) reserveClips(clipCount int) {
	f.t.Helper()
	for range clipCount {
		f.startUpload(f.newSmallClip())
	}
}

func TestTwentyConcurrentUploadsYieldFourItems(t *testing.T) {
	f := newFixture(t)

	countByStatus := testserver.RunConcurrently(20, func(int) int { return f.UploadMedia(f.newSmallClip()).Status })

	assert.Equal(t, map[int]int{http.StatusCreated: 4, http.StatusConflict: 16}, countByStatus)
	assert.Len(t, *f.PullCatch(f.catch.ID).MediaKeys, 4)
	f.requireStoreEntryCount(4)
}

func TestPhotoCountsAsOneOfFourItems(t *testing.T) {
	f := newFixture(t)
	f.UploadMedia(f.newPhoto()).RequireMediaKey()
	f.reserveClips(3)

	f.CreateUpload(f.newSmallClip()).RequireError(http.StatusConflict, api.ErrorCodeMediaLimit)
}

func TestPhotoIsRefusedAsFifthItem(t *testing.T) {
	f := newFixture(t)
	f.reserveClips(4)

	f.UploadMedia(f.newPhoto()).RequireError(http.StatusConflict, api.ErrorCodeMediaLimit)
}

func TestPhotoOfFullCatchCanBeReplaced(t *testing.T) {
	f := newFixture(t)
	f.UploadMedia(f.newPhoto()).RequireMediaKey()
	f.reserveClips(3)

	f.UploadMedia(f.newPhoto()).RequireStatus(http.StatusCreated)
}

func TestExpiredReservationHoldsNoSlot(t *testing.T) {
	f := newFixture(t)
	f.reserveClips(4)
	f.server.ExecSQL("UPDATE media SET expires_at = now()")

	f.UploadMedia(f.newPhoto()).RequireStatus(http.StatusCreated)
}

func TestQuotaHoldsUnderConcurrency(t *testing.T) {
	f := newFixture(t, func(config *app.Config, _ *app.Dependencies) { config.Media.QuotaBytes = 2 * smallClipBytes })

	countByStatus := testserver.RunConcurrently(10, func(int) int { return f.UploadMedia(f.newSmallClip()).Status })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 8}, countByStatus)
}

func TestDeletionFreesQuota(t *testing.T) {
	f := newFixture(t, func(config *app.Config, _ *app.Dependencies) { config.Media.QuotaBytes = smallClipBytes })
	key := f.UploadMedia(f.newSmallClip()).RequireMediaKey()
	f.UploadMedia(f.newPhoto()).RequireError(http.StatusConflict, api.ErrorCodeStorageQuota)

	f.deleteMedia(key).RequireStatus(http.StatusNoContent)

	f.UploadMedia(f.newPhoto()).RequireStatus(http.StatusCreated)
}

func TestDowngradedUser(t *testing.T) {
	f := newFixture(t)
	key := f.UploadMedia(f.newSmallClip()).RequireMediaKey()
	f.server.DowngradeUser(f.Client)

	t.Run("cannot add action-camera media", func(t *testing.T) {
		f.WithTest(t).UploadMedia(f.newSmallClip()).RequireError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
		f.WithTest(t).CreateUpload(f.newSmallClip()).RequireError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
	})
	t.Run("cannot turn a photo reservation into a clip", func(t *testing.T) {
		photo, clip := f.newPhoto(), f.newSmallClip()
		clip.ID = photo.ID
		f.WithTest(t).CreateUpload(photo).RequireStatus(http.StatusCreated)

		f.WithTest(t).CreateUpload(clip).RequireError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
	})
	t.Run("can add a photo", func(t *testing.T) {
		f.WithTest(t).UploadMedia(f.newPhoto()).RequireStatus(http.StatusCreated)
	})
	t.Run("keeps existing media", func(t *testing.T) {
		f.WithTest(t).DownloadMedia(key).RequireStatus(http.StatusOK)
	})
}
