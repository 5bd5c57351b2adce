package main

import (
	"context"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/billing"
	"laydown/server/internal/database"
	"laydown/server/internal/datasync"
	"laydown/server/migrations"
)

func migrateDatabase(ctx context.Context) error {
	return runDatabaseAction(ctx, "The database is up to date.", func(pool *pgxpool.Pool) error {
		return database.Migrate(ctx, pool, migrations.Files)
	})
}

func grantPro(ctx context.Context, email, expiry string) error {
	expiresAt, err := parseExpiry(expiry)
	if err != nil {
		return err
	}
	successMessage := fmt.Sprintf("The Pro expiry of %s is %s.", email, expiresAt.Format(time.RFC3339))
	return runDatabaseAction(ctx, successMessage, func(pool *pgxpool.Pool) error {
		return billing.GrantPro(ctx, pool, email, expiresAt)
	})
}

func rotateSyncEpoch(ctx context.Context) error {
	return runDatabaseAction(ctx, "The sync epoch is rotated.", func(pool *pgxpool.Pool) error {
		return datasync.RotateEpoch(ctx, pool)
	})
}

// runDatabaseAction needs no configuration other than DATABASE_URL.
func runDatabaseAction(ctx context.Context, successMessage string, action func(pool *pgxpool.Pool) error) error {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, config)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := action(pool); err != nil {
		return err
	}
	fmt.Println(successMessage)
	return nil
}

func parseExpiry(text string) (time.Time, error) {
	for _, layout := range []string{time.DateOnly, time.RFC3339} {
		if expiresAt, err := time.Parse(layout, text); err == nil {
			return expiresAt, nil
		}
	}
	return time.Time{}, fmt.Errorf("EXPIRY must be YYYY-MM-DD or an RFC 3339 instant, got %q", text)
}
