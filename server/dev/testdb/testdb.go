// Package testdb gives each test a database of its own on the server of DATABASE_URL.
//
// Tests that use it must not call t.Parallel: packages already run in parallel, and a stock
// PostgreSQL allows 100 connections.
package testdb

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/pgadmin"
	"laydown/server/internal/database"
	"laydown/server/migrations"
)

const maxConnectionCount = 4

// Open returns a pool on a new, migrated database.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool := Connect(t, CreateEmpty(t))
	require.NoError(t, database.Migrate(t.Context(), pool, migrations.Files))
	return pool
}

// CreateEmpty returns the URL of a new database, which is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createTemporary(t, func(databaseURL string) error { return pgadmin.CreateDatabase(t.Context(), databaseURL) })
}

// CreateCopy is like CreateEmpty, with the contents of a database that has no open connection.
func CreateCopy(t testing.TB, sourceURL string) string {
	t.Helper()
	return createTemporary(t, func(databaseURL string) error { return pgadmin.CopyDatabase(t.Context(), sourceURL, databaseURL) })
}

func createTemporary(t testing.TB, createDatabase func(databaseURL string) error) string {
	t.Helper()
	databaseURL, err := pgadmin.NewTemporaryURL("laydown_test")
	require.NoError(t, err)
	require.NoError(t, createDatabase(databaseURL))
	t.Cleanup(func() { require.NoError(t, pgadmin.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

// Connect returns a small pool, which is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), database.Config{URL: databaseURL, MaxConnectionCount: maxConnectionCount})
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}
