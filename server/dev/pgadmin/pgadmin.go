// Package pgadmin creates and drops databases for development, tests and benchmarks.
package pgadmin

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"laydown/server/internal/database"
)

// DefaultURL is the DATABASE_URL of the dev entry. PGUSER and PGPASSWORD apply to it.
const DefaultURL = "postgres://localhost:5432/laydown_dev?sslmode=disable"

// NewTemporaryURL names a random, absent database on the server of DATABASE_URL.
func NewTemporaryURL(prefix string) (string, error) {
	return replaceDatabaseName(cmp.Or(os.Getenv("DATABASE_URL"), DefaultURL), prefix+"_"+strings.ToLower(rand.Text()))
}

// CreateDatabase creates the database that databaseURL names.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	return runStatement(ctx, databaseURL, "CREATE DATABASE "+quoteDatabaseName(databaseURL))
}

// CopyDatabase creates targetURL's database as a copy of sourceURL's, which must have no sessions.
func CopyDatabase(ctx context.Context, sourceURL, targetURL string) error {
	return runStatement(ctx, targetURL, "CREATE DATABASE "+quoteDatabaseName(targetURL)+" TEMPLATE "+quoteDatabaseName(sourceURL))
}

// DropDatabase disconnects and drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return runStatement(ctx, databaseURL, "DROP DATABASE "+quoteDatabaseName(databaseURL)+" WITH (FORCE)")
}

// runStatement executes sql in the maintenance database of databaseURL's server.
func runStatement(ctx context.Context, databaseURL, sql string) error {
	maintenanceURL, err := replaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, database.Config{URL: maintenanceURL, MaxConnectionCount: 1})
	if err != nil {
		return err
	}
	defer pool.Close()
	_, err = pool.Exec(ctx, sql)
	return err
}

func replaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a URL such as " + DefaultURL)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func quoteDatabaseName(databaseURL string) string {
	withoutQuery, _, _ := strings.Cut(databaseURL, "?")
	return pgx.Identifier{withoutQuery[strings.LastIndex(withoutQuery, "/")+1:]}.Sanitize()
}
