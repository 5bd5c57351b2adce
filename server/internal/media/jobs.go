package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"laydown/server/internal/database"
	"laydown/server/internal/objectstore"
)

// ConfigureJobs adds the jobs that remove deleted objects, expired reservations and orphans.
func ConfigureJobs(config *river.Config, pool *pgxpool.Pool, store *objectstore.Store) {
	river.AddWorker(config.Workers, &removalWorker{store: store})
	river.AddWorker(config.Workers, &expiryWorker{pool: pool})
	river.AddWorker(config.Workers, &orphanWorker{pool: pool, store: store})
	config.PeriodicJobs = append(config.PeriodicJobs,
		newPeriodicJob(time.Hour, expiryArgs{}),
		newPeriodicJob(24*time.Hour, orphanArgs{MinObjectAge: orphanRetention}),
	)
}

func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

// removalArgs names whole object keys, or the prefix of a deleted account.
type removalArgs struct {
	KeyPrefixes []string `json:"keyPrefixes"`
}

func (removalArgs) Kind() string { return "remove_objects" }

type removalWorker struct {
	river.WorkerDefaults[removalArgs]
	store *objectstore.Store
}

func (w *removalWorker) Work(ctx context.Context, job *river.Job[removalArgs]) error {
	for _, prefix := range job.Args.KeyPrefixes {
		if err := w.store.RemovePrefix(ctx, prefix); err != nil {
			return err
		}
	}
	return nil
}

type expiryArgs struct{}

func (expiryArgs) Kind() string { return "delete_expired_reservations" }

type expiryWorker struct {
	river.WorkerDefaults[expiryArgs]
	pool *pgxpool.Pool
}

func (w *expiryWorker) Work(ctx context.Context, _ *river.Job[expiryArgs]) error {
	userIDs, err := queryColumn[uuid.UUID](ctx, w.pool, `SELECT DISTINCT user_id FROM media WHERE expires_at <= now()`)
	if err != nil {
		return fmt.Errorf("list users with expired reservations: %w", err)
	}
	for _, userID := range userIDs {
		err := database.WithUserLock(ctx, w.pool, userID, func(tx *database.UserTx) error {
			return deleteItems(ctx, river.ClientFromContext[pgx.Tx](ctx), tx, `expires_at <= now()`)
		})
		if err != nil && !errors.Is(err, database.ErrUserNotFound) {
			return err
		}
	}
	return nil
}
