package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
)

const cleanupInterval = time.Hour

// ConfigureJobs adds the periodic job that deletes expired codes and tokens. Queries enforce
// expiry themselves, so a late run affects only storage.
func ConfigureJobs(config *river.Config, pool *pgxpool.Pool) {
	river.AddWorker(config.Workers, &cleanupWorker{pool: pool})
	config.PeriodicJobs = append(config.PeriodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(cleanupInterval),
		func() (river.JobArgs, *river.InsertOpts) { return cleanupArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_credentials" }

type cleanupWorker struct {
	river.WorkerDefaults[cleanupArgs]
	pool *pgxpool.Pool
}

func (w *cleanupWorker) Work(ctx context.Context, _ *river.Job[cleanupArgs]) error {
	// An expired code's row stays until its failures leave the daily window.
	_, err := w.pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE created_at <= now() - $1::interval`, failureWindow)
	if err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	if _, err := w.pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= now()`); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if _, err := w.pool.Exec(ctx, `DELETE FROM deleted_account_tokens WHERE expires_at <= now()`); err != nil {
		return fmt.Errorf("delete expired tokens of deleted accounts: %w", err)
	}
	return nil
}
