package media_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

// runPeriodicJob runs a job now instead of at its next interval.
func (f *fixture) runPeriodicJob(kind, argsJSON string) {
	f.t.Helper()
	f.server.ExecSQL("INSERT INTO river_job (kind, args, max_attempts) VALUES ($1, $2, 1)", kind, argsJSON)
	f.waitForJobs(kind)
}

func TestDeleteRemovesKeyAndObject(t *testing.T) {
	f := newFixture(t)
	deletedKey := f.UploadMedia(f.newSmallClip()).RequireMediaKey()
	remainingKey := f.UploadMedia(f.newSmallClip()).RequireMediaKey()

	f.deleteMedia(deletedKey).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &[]string{remainingKey}, f.PullCatch(f.catch.ID).MediaKeys)
	f.requireStoreEntryCount(1)
}

func TestDeleteByIDAbortsOpenUpload(t *testing.T) {
	f := newFixture(t)
	clip := f.newTwoPartClip()
	f.startUpload(clip, 2)

	f.deleteMedia(clip.ID.String()).RequireStatus(http.StatusNoContent)

	f.requireStoreEntryCount(0)
}

func TestCatchDeletionRemovesObjectsAndOpenUploads(t *testing.T) {
	f := newFixture(t)
	key := f.UploadMedia(f.newPhoto()).RequireMediaKey()
	f.startUpload(f.newTwoPartClip(), 2)

	f.deleteCatch()

	f.DownloadMedia(key).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.requireStoreEntryCount(0)
}

func TestAccountDeletionRemovesOnlyThatUsersObjectsAndOpenUploads(t *testing.T) {
	f := newFixture(t)
	other := f.withNewUser(t)
	for _, user := range []*fixture{f, other} {
		user.UploadMedia(user.newPhoto()).RequireMediaKey()
		user.startUpload(user.newTwoPartClip(), 2)
	}

	f.deleteAccount()

	f.requireStoreEntryCount(2)
	other.DownloadMedia(*other.PullCatch(other.catch.ID).PhotoKey).RequireStatus(http.StatusOK)
}

func TestUploadInFlightDuringDeletionLeavesNoObject(t *testing.T) {
	testCases := map[string]struct {
		deleteOwner    func(f *fixture)
		expectedStatus int
	}{
		"catch":   {(*fixture).deleteCatch, http.StatusNotFound},
		"account": {(*fixture).deleteAccount, http.StatusUnauthorized},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			upload := f.startPausedUpload(f.newPhoto())
			testCase.deleteOwner(f)
			f.waitForJobs("remove_objects")

			assert.Equal(t, testCase.expectedStatus, upload.resume())
			f.requireStoreEntryCount(0)
		})
	}
}

func TestExpiryJobRemovesOnlyIdleReservations(t *testing.T) {
	f := newFixture(t)
	idle, active := f.newTwoPartClip(), f.newTwoPartClip()
	f.startUpload(idle, 2)
	f.startUpload(active, 2)
	f.server.ExecSQL("UPDATE media SET expires_at = now() WHERE id = $1", idle.ID)

	f.runPeriodicJob("delete_expired_reservations", "{}")

	f.requireStoreEntryCount(1)
	assert.Equal(t, []int{2}, f.listReceivedParts(active))
}

func TestOrphanJobRemovesOnlyEntriesWithoutRow(t *testing.T) {
	f := newFixture(t)
	f.UploadMedia(f.newSmallClip()).RequireMediaKey()
	f.startUpload(f.newTwoPartClip(), 2)
	f.server.ExecSQL("DELETE FROM media")
	photo, clip := f.newPhoto(), f.newSmallClip()
	photoKey := f.UploadMedia(photo).RequireMediaKey()
	f.startUpload(clip, 1)

	f.runPeriodicJob("remove_orphans", `{"minObjectAge": 0}`)

	f.requireStoreEntryCount(2)
	f.requireContent(photoKey, photo)
	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
}

func TestOrphanJobKeepsRecentObject(t *testing.T) {
	f := newFixture(t)
	f.UploadMedia(f.newPhoto()).RequireMediaKey()
	f.server.ExecSQL("DELETE FROM media")

	f.runPeriodicJob("remove_orphans", `{"minObjectAge": 3600000000000}`)

	f.requireStoreEntryCount(1)
}

func TestOrphanJobKeepsObjectOfUnknownUser(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.ObjectStore.PutObject(t.Context(), uuid.NewString()+"/"+uuid.NewString(), strings.NewReader("x"), 1))

	f.runPeriodicJob("remove_orphans", `{"minObjectAge": 0}`)

	f.requireStoreEntryCount(1)
}
