// Package testserver runs the whole application for a test: real HTTP, PostgreSQL, SMTP and job
// workers, with the development stand-ins for the object store and the weather source.
package testserver

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/disks3"
	"laydown/server/dev/mailbox"
	"laydown/server/dev/receipts"
	"laydown/server/dev/sampleweather"
	"laydown/server/dev/testdb"
	"laydown/server/internal/app"
	"laydown/server/internal/auth"
	"laydown/server/internal/objectstore"
	"laydown/server/internal/weather"
)

// Server is a running instance. It stops when the test ends.
type Server struct {
	app.Dependencies
	URL     string
	Mailbox *mailbox.Server
	Issuer  *receipts.Issuer
	// WeatherFault controls the default weather provider.
	WeatherFault *sampleweather.FaultSwitch
	Logs         *LogBuffer
	// Stop shuts the instance down gracefully and waits for it.
	Stop func()

	t           testing.TB
	storeConfig objectstore.Config
}

// Option changes the production defaults or replaces a dependency.
type Option func(config *app.Config, deps *app.Dependencies)

// WithPool runs the instance on an existing, migrated database.
func WithPool(pool *pgxpool.Pool) Option {
	return func(_ *app.Config, deps *app.Dependencies) { deps.Pool = pool }
}

// Start runs an instance on a free loopback port.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := newServer(t)
	config, err := env.ParseAsWithOptions[app.Config](env.Options{Environment: map[string]string{
		"DATABASE_URL":       "unused, since the pool is handed in",
		"SIGN_IN_CODE_KEY":   rand.Text() + rand.Text(),
		"RECEIPT_PUBLIC_KEY": server.Issuer.EncodePublicKey(),
		// Every test user signs in from the same address.
		"RATE_LIMIT_SIGN_IN_PER_MINUTE": "1000",
	}})
	require.NoError(t, err)
	for _, applyOption := range options {
		applyOption(&config, &server.Dependencies)
	}
	if server.Pool == nil {
		server.Pool = testdb.Open(t)
	}

	instance, err := app.New(config, server.Dependencies)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(t.Context())
	runErrors := make(chan error, 1)
	go func() { runErrors <- instance.Run(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 s for a connection that was dialed but never used.
		http.DefaultClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-runErrors)
	})
	t.Cleanup(server.Stop)
	// The listener holds this request until startup has finished.
	NewClient(t, server.URL).SendJSON(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)
	return server
}

func newServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{t: t, Logs: &LogBuffer{}}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", server.Logs)
		}
	})
	server.Logger = slog.New(slog.NewTextHandler(server.Logs, nil))
	server.WeatherFault = sampleweather.NewFaultSwitch(weather.NewService(sampleweather.NewSource(), time.Now))
	server.Weather = server.WeatherFault

	var err error
	server.Issuer, err = receipts.OpenIssuer(t.TempDir())
	require.NoError(t, err)

	server.Mailbox = StartMailbox(t)
	server.Mailer, err = auth.NewSMTPMailer(server.Mailbox.Config())
	require.NoError(t, err)

	s3Server, err := disks3.Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(s3Server.Close)
	server.storeConfig = s3Server.Config()
	server.ObjectStore, err = objectstore.New(server.storeConfig)
	require.NoError(t, err)
	return server
}

// StartMailbox runs an SMTP server until the test ends.
func StartMailbox(t testing.TB) *mailbox.Server {
	t.Helper()
	inbox, err := mailbox.Start(io.Discard)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, inbox.Close()) })
	return inbox
}

// ExecSQL runs a statement, typically to move a timestamp into the past.
func (s *Server) ExecSQL(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// CountRows returns the result of "SELECT count(*) FROM " + fromSQL.
func (s *Server) CountRows(fromSQL string, args ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+fromSQL, args...).Scan(&rowCount))
	return rowCount
}

// LogBuffer is a buffer that a test can read while the server writes to it.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
