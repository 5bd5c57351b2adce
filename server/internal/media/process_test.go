package media_test

import (
	"io"
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/serverprocess"
	"laydown/server/dev/testserver"
)

// processFixture is a fixture whose server is the production executable in a child process.
type processFixture struct {
	*fixture
	deployment *testserver.Deployment
	process    *serverprocess.Process
}

func newProcessFixture(t testing.TB) *processFixture {
	t.Helper()
	deployment, store := testserver.NewDeployment(t), selectStoreConfig(t)
	deployment.Variables = append(deployment.Variables, "S3_ENDPOINT="+store.Endpoint, "S3_BUCKET="+store.Bucket,
		"S3_ACCESS_KEY_ID="+store.AccessKeyID, "S3_SECRET_ACCESS_KEY="+store.SecretAccessKey)
	process := deployment.StartProcess()
	f := &fixture{Client: deployment.CreateProUser(), t: t, server: deployment.Server, catch: testserver.NewCatch()}
	f.SaveRecords(f.catch)
	return &processFixture{fixture: f, deployment: deployment, process: process}
}

func (f *processFixture) killAndRestartServer() {
	f.t.Helper()
	f.process.Kill()
	f.process = f.deployment.StartProcess()
	f.BaseURL = f.process.URL
}

func TestUploadResumesFromLastWholePartAfterServerIsKilled(t *testing.T) {
	f := newProcessFixture(t)
	clip := testserver.NewClip(f.catch.ID, 2*partSizeBytes)
	f.startUpload(clip, 1)
	startPausedRequest(t, clip.Content[partSizeBytes:], func(content io.Reader) *http.Request {
		return f.NewPartRequest(clip, 2, content)
	})

	f.killAndRestartServer()

	assert.Equal(t, []int{1}, f.listReceivedParts(clip))
	f.PutPart(clip, 2).RequireStatus(http.StatusNoContent)
	f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
}

func TestRepeatedUploadReusesItsSlotAfterServerIsKilled(t *testing.T) {
	f := newProcessFixture(t)
	f.reserveClips(3)
	clip := f.newTwoPartClip()
	f.startPausedUpload(clip)

	f.killAndRestartServer()

	f.requireContent(f.UploadMedia(clip).RequireMediaKey(), clip)
}

var residentMemoryPattern = regexp.MustCompile(`(?m)^process_resident_memory_bytes (\S+)$`)

func readResidentMegabytes(b *testing.B, process *serverprocess.Process) float64 {
	metrics := testserver.NewClient(b, process.MetricsURL).SendJSON(http.MethodGet, "", nil).Body
	residentBytes, err := strconv.ParseFloat(string(residentMemoryPattern.FindSubmatch(metrics)[1]), 64)
	require.NoError(b, err)
	return residentBytes / 1e6
}

// measureMemoryGrowth samples the process while action runs and returns its peak growth in MB.
func measureMemoryGrowth(b *testing.B, process *serverprocess.Process, action func()) float64 {
	initialMegabytes := readResidentMegabytes(b, process)
	done := make(chan struct{})
	go func() {
		defer close(done)
		action()
	}()
	peakMegabytes := initialMegabytes
	for {
		select {
		case <-done:
			return peakMegabytes - initialMegabytes
		case <-time.After(50 * time.Millisecond):
			peakMegabytes = max(peakMegabytes, readResidentMegabytes(b, process))
		}
	}
}

// BenchmarkLargestClip uploads and downloads 500 MB through a server in its own process.
func BenchmarkLargestClip(b *testing.B) {
	const sizeBytes = 500_000_000
	uploaders := map[string]func(f *fixture, clip testserver.Media) string{
		"one request": func(f *fixture, clip testserver.Media) string { return f.UploadMedia(clip).RequireMediaKey() },
		"parts": func(f *fixture, clip testserver.Media) string {
			for index := range sizeBytes/partSizeBytes + 1 {
				f.startUpload(clip, index+1)
			}
			return f.CompleteUpload(clip).RequireMediaKey()
		},
	}
	for name, upload := range uploaders {
		b.Run(name, func(b *testing.B) {
			f := newProcessFixture(b)
			clip := testserver.NewClip(f.catch.ID, sizeBytes)
			growthMegabytes := 0.0
			for b.Loop() {
				growthMegabytes = max(growthMegabytes, measureMemoryGrowth(b, f.process, func() { f.requireContent(upload(f.fixture, clip), clip) }))
				f.deleteMedia(clip.ID.String()).RequireStatus(http.StatusNoContent)
			}
			b.ReportMetric(growthMegabytes, "MB-memory-growth")
		})
	}
}
