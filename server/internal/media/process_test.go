package media_test

import (
	"crypto/rand"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/sampleweather"
	"laydown/server/dev/serverprocess"
	"laydown/server/dev/testserver"
)

func buildServer(t testing.TB) string {
	t.Helper()
	executable, err := serverprocess.Build(t.Context(), serverprocess.ProductionEntry, t.TempDir())
	require.NoError(t, err)
	return executable
}

// switchToProcess replaces the fixture's server with a child process on the same database and store.
func (f *fixture) switchToProcess(executable string) *serverprocess.Process {
	f.t.Helper()
	f.server.Stop()
	weatherServer := httptest.NewServer(http.HandlerFunc(sampleweather.ServeOpenMeteo))
	f.t.Cleanup(weatherServer.Close)
	smtpConfig := f.server.Mailbox.Config()
	process, err := serverprocess.Start(f.t.Context(), []string{executable, "serve"}, []string{
		"DATABASE_URL=" + f.server.Pool.Config().ConnString(),
		"SIGN_IN_CODE_KEY=" + rand.Text() + rand.Text(), "RECEIPT_PUBLIC_KEY=" + f.server.Issuer.EncodePublicKey(),
		"SMTP_HOST=" + smtpConfig.Host, "SMTP_PORT=" + strconv.Itoa(smtpConfig.Port), "SMTP_FROM=" + smtpConfig.From,
		"S3_ENDPOINT=" + f.storeConfig.Endpoint, "S3_BUCKET=" + f.storeConfig.Bucket,
		"S3_ACCESS_KEY_ID=" + f.storeConfig.AccessKeyID, "S3_SECRET_ACCESS_KEY=" + f.storeConfig.SecretAccessKey,
		"WEATHER_FORECAST_URL=" + weatherServer.URL, "WEATHER_ARCHIVE_URL=" + weatherServer.URL,
	}, f.server.Logs)
	require.NoError(f.t, err)
	f.t.Cleanup(process.Kill)
	f.BaseURL = process.URL
	return process
}

func TestServerKilledDuringUpload(t *testing.T) {
	executable := buildServer(t)

	t.Run("resumable upload continues from its last whole part", func(t *testing.T) {
		f := newFixture(t)
		process := f.switchToProcess(executable)
		clip := testserver.NewClip(f.catch.ID, 2*partSizeBytes)
		f.startUpload(clip, 1)
		startPausedRequest(t, clip.Content[partSizeBytes:], func(content io.Reader) *http.Request {
			return f.NewPartRequest(clip, 2, content)
		})

		process.Kill()
		f.switchToProcess(executable)

		assert.Equal(t, []int{1}, f.listReceivedParts(clip))
		f.PutPart(clip, 2).RequireStatus(http.StatusNoContent)
		f.requireContent(f.CompleteUpload(clip).RequireMediaKey(), clip)
	})

	t.Run("repeated request reuses the last free slot", func(t *testing.T) {
		f := newFixture(t)
		process := f.switchToProcess(executable)
		f.reserveClips(3)
		clip := f.newTwoPartClip()
		f.startPausedUpload(clip)

		process.Kill()
		f.switchToProcess(executable)

		f.requireContent(f.UploadMedia(clip).RequireMediaKey(), clip)
		f.requireStoreEntryCount(1)
	})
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
	executable := buildServer(b)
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
			f := newFixture(b)
			process := f.switchToProcess(executable)
			clip := testserver.NewClip(f.catch.ID, sizeBytes)
			growthMegabytes := 0.0
			for b.Loop() {
				growthMegabytes = max(growthMegabytes, measureMemoryGrowth(b, process, func() { f.requireContent(upload(f, clip), clip) }))
				f.deleteMedia(clip.ID.String()).RequireStatus(http.StatusNoContent)
			}
			b.ReportMetric(growthMegabytes, "MB-memory-growth")
		})
	}
}
