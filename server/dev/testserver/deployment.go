package testserver

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/serverprocess"
	"laydown/server/dev/testdb"
)

// Deployment is the production executable with a database and loopback services. Its embedded
// Server addresses the most recently started process.
type Deployment struct {
	*Server
	ExecutablePath string
	// Variables is the process's configuration. Of two values for a name, the last wins.
	Variables []string
}

// NewDeployment builds cmd/laydown and creates an empty database. Its weather source is always down.
func NewDeployment(t testing.TB) *Deployment {
	t.Helper()
	executablePath, err := serverprocess.Build(t.Context(), serverprocess.ProductionEntry, t.TempDir())
	require.NoError(t, err)

	weatherServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusServiceUnavailable)
	}))
	t.Cleanup(weatherServer.Close)
	server := newServer(t)
	databaseURL := testdb.CreateEmpty(t)
	server.Pool = testdb.Connect(t, databaseURL)
	smtp := server.Mailbox.Config()

	return &Deployment{Server: server, ExecutablePath: executablePath, Variables: []string{
		"DATABASE_URL=" + databaseURL,
		"DATABASE_MAX_CONNECTIONS=4",
		"SIGN_IN_CODE_KEY=" + rand.Text() + rand.Text(),
		"RECEIPT_PUBLIC_KEY=" + server.Issuer.EncodePublicKey(),
		"SMTP_HOST=" + smtp.Host,
		"SMTP_PORT=" + strconv.Itoa(smtp.Port),
		"SMTP_TLS=" + smtp.TLSMode,
		"SMTP_USERNAME=",
		"SMTP_FROM=" + smtp.From,
		"S3_ENDPOINT=" + server.storeConfig.Endpoint,
		"S3_BUCKET=" + server.storeConfig.Bucket,
		"S3_ACCESS_KEY_ID=" + server.storeConfig.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + server.storeConfig.SecretAccessKey,
		"WEATHER_FORECAST_URL=" + weatherServer.URL,
		"WEATHER_ARCHIVE_URL=" + weatherServer.URL,
	}}
}

// StartProcess runs "laydown serve", which is killed when the test ends.
func (d *Deployment) StartProcess() *serverprocess.Process {
	d.t.Helper()
	process, err := serverprocess.Start(d.t.Context(), []string{d.ExecutablePath, "serve"}, d.Variables, d.Logs)
	require.NoError(d.t, err)
	d.t.Cleanup(process.Kill)
	d.URL = process.URL
	return process
}
