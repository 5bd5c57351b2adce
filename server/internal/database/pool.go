// Package database opens and migrates PostgreSQL, and serializes each user's writes.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultConnectTimeout = 5 * time.Second
	// PostgreSQL releases the row locks of an instance that vanished mid-transaction after this long.
	idleTransactionTimeout = "60s"
)

// Config holds the connection settings.
type Config struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Querier is the read interface that a pool and a transaction share.
type Querier interface {
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// Connect opens a pool and verifies that the database is reachable. Timestamps scan as UTC.
func Connect(ctx context.Context, config Config) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(config.URL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	poolConfig.MaxConns = config.MaxConnectionCount
	poolConfig.AfterConnect = configureConnection
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	poolConfig.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create a pool of DATABASE_MAX_CONNECTIONS=%d: %w", config.MaxConnectionCount, err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, unreachableError{cause: err}
	}
	return pool, nil
}

func configureConnection(_ context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// unreachableError prints on one line what pgx reports with a line per connection attempt.
type unreachableError struct{ cause error }

func (e unreachableError) Error() string {
	return "cannot connect to PostgreSQL at DATABASE_URL: " + strings.Join(strings.Fields(e.cause.Error()), " ")
}

func (e unreachableError) Unwrap() error { return e.cause }
