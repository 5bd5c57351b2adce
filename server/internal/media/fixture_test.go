package media_test

import (
	"bytes"
	"io"
	"net/http"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/disks3"
	"laydown/server/dev/faultproxy"
	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
	"laydown/server/internal/app"
	"laydown/server/internal/objectstore"
)

const (
	partSizeBytes  = 8 << 20
	smallClipBytes = 50_000
)

// fixture is a running server, a signed-in Pro user and one of that user's catches.
type fixture struct {
	*testserver.Client
	t      testing.TB
	server *testserver.Server
	catch  api.Catch
	// The server reaches the object store through storeProxy.
	storeProxy *faultproxy.Proxy
}

func newFixture(t testing.TB, options ...testserver.Option) *fixture {
	t.Helper()
	f := &fixture{t: t, catch: testserver.NewCatch()}
	storeConfig := selectStoreConfig(t)
	endpoint, err := url.Parse(storeConfig.Endpoint)
	require.NoError(t, err)
	f.storeProxy = faultproxy.Start(t, endpoint.Host)
	storeConfig.Endpoint = "http://" + f.storeProxy.Address
	store, err := objectstore.New(storeConfig)
	require.NoError(t, err)

	f.server = testserver.Start(t, append(options, func(_ *app.Config, deps *app.Dependencies) { deps.ObjectStore = store })...)
	f.Client = f.server.CreateProUser()
	f.SaveRecords(f.catch)
	return f
}

// withNewUser shares the server with a subtest that does not inspect the whole bucket.
func (f *fixture) withNewUser(t *testing.T) *fixture {
	t.Helper()
	other := *f
	other.t, other.Client = t, f.server.CreateProUser().WithTest(t)
	other.SaveRecords(other.catch)
	return &other
}

// selectStoreConfig names a new bucket in the store at TEST_S3_ENDPOINT, or in the stand-in if that
// variable is not set.
func selectStoreConfig(t testing.TB) objectstore.Config {
	t.Helper()
	if endpoint := os.Getenv("TEST_S3_ENDPOINT"); endpoint != "" {
		return objectstore.Config{
			Endpoint: endpoint, Bucket: "test-" + uuid.NewString(), Region: "us-east-1",
			AccessKeyID: os.Getenv("TEST_S3_ACCESS_KEY_ID"), SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
		}
	}
	standIn, err := disks3.Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(standIn.Close)
	return standIn.Config()
}

func (f *fixture) newPhoto() testserver.Media { return testserver.NewPhoto(f.catch.ID) }

func (f *fixture) newSmallClip() testserver.Media {
	return testserver.NewClip(f.catch.ID, smallClipBytes)
}

func (f *fixture) newTwoPartClip() testserver.Media {
	return testserver.NewClip(f.catch.ID, partSizeBytes+500_000)
}

// startUpload creates a resumable upload and sends the given parts.
func (f *fixture) startUpload(media testserver.Media, partNumbers ...int) {
	f.t.Helper()
	f.CreateUpload(media).RequireStatus(http.StatusCreated)
	for _, partNumber := range partNumbers {
		f.PutPart(media, partNumber).RequireStatus(http.StatusNoContent)
	}
}

func (f *fixture) getUpload(media testserver.Media) testserver.Response {
	f.t.Helper()
	return f.SendJSON(http.MethodGet, "/media/uploads/"+media.ID.String(), nil)
}

func (f *fixture) listReceivedParts(media testserver.Media) []int {
	f.t.Helper()
	return testserver.DecodeBody[api.Upload](f.getUpload(media), http.StatusOK).ReceivedPartNumbers
}

func (f *fixture) deleteMedia(keyOrID string) testserver.Response {
	f.t.Helper()
	return f.SendJSON(http.MethodDelete, "/media/"+keyOrID, nil)
}

func (f *fixture) deleteCatch() {
	f.t.Helper()
	f.catch.UpdatedAt = f.catch.UpdatedAt.Add(time.Second)
	f.catch.DeletedAt = new(f.catch.UpdatedAt)
	f.SaveRecords(f.catch)
}

func (f *fixture) deleteAccount() {
	f.t.Helper()
	f.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)
}

func (f *fixture) requireContent(key string, expected testserver.Media) {
	f.t.Helper()
	response := f.DownloadMedia(key)
	response.RequireStatus(http.StatusOK)
	require.True(f.t, bytes.Equal(expected.Content, response.Body), "%s differs from the uploaded file", key)
}

// countStoreEntries returns the number of objects plus the number of open uploads.
func (f *fixture) countStoreEntries() int {
	f.t.Helper()
	uploads, err := f.server.ObjectStore.ListMultipartUploads(f.t.Context(), "")
	require.NoError(f.t, err)
	entryCount := len(uploads)
	for _, err := range f.server.ObjectStore.ListObjects(f.t.Context(), "") {
		require.NoError(f.t, err)
		entryCount++
	}
	return entryCount
}

// waitForJobs waits for the jobs of one kind that are due within a minute.
func (f *fixture) waitForJobs(kind string) {
	f.t.Helper()
	testserver.WaitUntil(f.t, "every "+kind+" job is complete", func() bool {
		return f.server.CountRows("river_job WHERE kind = $1 AND state <> 'completed' AND scheduled_at < now() + '1 minute'", kind) == 0
	})
}

// requireStoreEntryCount checks the store once the queued removals have run.
func (f *fixture) requireStoreEntryCount(expected int) {
	f.t.Helper()
	f.waitForJobs("remove_objects")
	require.Equal(f.t, expected, f.countStoreEntries(), "objects and open uploads")
}

// pausedRequest is a request that has sent half of its content.
type pausedRequest struct {
	writer    *io.PipeWriter
	remainder []byte
	// statuses receives the response status, or 0 after a transport error.
	statuses chan int
}

func startPausedRequest(t testing.TB, content []byte, newRequest func(content io.Reader) *http.Request) pausedRequest {
	t.Helper()
	reader, writer := io.Pipe()
	paused := pausedRequest{writer: writer, remainder: content[len(content)/2:], statuses: make(chan int, 1)}
	t.Cleanup(paused.abort)
	request := newRequest(reader)
	go func() {
		defer close(paused.statuses)
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
			paused.statuses <- response.StatusCode
		}
	}()
	_, err := writer.Write(content[:len(content)/2])
	require.NoError(t, err)
	return paused
}

// startPausedUpload returns once the server has reserved the item of a POST /media request.
func (f *fixture) startPausedUpload(media testserver.Media) pausedRequest {
	f.t.Helper()
	paused := startPausedRequest(f.t, media.Content, func(content io.Reader) *http.Request {
		return f.NewUploadRequest(media.MediaReservation, content)
	})
	testserver.WaitUntil(f.t, "the item is reserved", func() bool {
		return f.server.CountRows("media WHERE id = $1", media.ID) == 1
	})
	return paused
}

func (p pausedRequest) resume() (status int) {
	_, _ = p.writer.Write(p.remainder)
	p.writer.Close()
	return <-p.statuses
}

func (p pausedRequest) abort() { p.writer.CloseWithError(io.ErrClosedPipe) }
