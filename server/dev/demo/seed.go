// Package demo seeds the development accounts free@example.com and pro@example.com.
package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
	"laydown/server/internal/datasync"
	"laydown/server/internal/weather"
)

// pushBatchSize is below the size at which a push counts as an import and its weather is deferred.
const pushBatchSize = 90

// Seed pushes each account's records through sync, and queues their weather for the server's jobs.
// A later call adds only the trips since the previous one, and keeps edits made in the app.
func Seed(ctx context.Context, pool *pgxpool.Pool, quotas datasync.Quotas, now time.Time) error {
	lures, err := catalog.Load()
	if err != nil {
		return err
	}
	jobs, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		return fmt.Errorf("create the job client: %w", err)
	}
	syncHandler := datasync.NewHandler(pool, quotas, datasync.Hooks{OnCatchesNeedWeather: weather.NewQueue(jobs).EnqueueLookups})

	for _, account := range accounts {
		changes, err := account.buildChanges(lures, now)
		if err != nil {
			return fmt.Errorf("build the records of %s: %w", account.email, err)
		}
		userID, err := upsertUser(ctx, pool, account, now)
		if err != nil {
			return fmt.Errorf("create %s: %w", account.email, err)
		}
		for batch := range slices.Chunk(changes, pushBatchSize) {
			if err := pushChanges(ctx, syncHandler, userID, batch); err != nil {
				return fmt.Errorf("seed %s: %w", account.email, err)
			}
		}
	}
	return nil
}

// upsertUser gives a Pro account a year of Pro when it is new or has expired.
func upsertUser(ctx context.Context, pool *pgxpool.Pool, account account, now time.Time) (userID uuid.UUID, err error) {
	var proExpiresAt *time.Time
	if account.isPro {
		proExpiresAt = new(now.AddDate(1, 0, 0))
	}
	err = pool.QueryRow(ctx, `
		INSERT INTO users (email, created_at, pro_expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE
		SET pro_expires_at = CASE WHEN users.pro_expires_at > now() THEN users.pro_expires_at ELSE $3 END
		RETURNING id`,
		account.email, setupTime, proExpiresAt).Scan(&userID)
	return userID, err
}

func pushChanges(ctx context.Context, syncHandler *datasync.Handler, userID uuid.UUID, changes []api.Change) error {
	body, err := json.Marshal(api.PushRequest{Changes: changes})
	if err != nil {
		return err
	}
	results, err := syncHandler.ApplyPush(ctx, userID, body)
	if err != nil {
		return err
	}
	for index, result := range results {
		// A free demo account that was erased and created again may have a lake of its own.
		if result.Error != nil && result.Error.Code != api.ErrorCodeLakeLimit {
			return fmt.Errorf("change %d was rejected: %s", index, result.Error.Message)
		}
	}
	return nil
}
