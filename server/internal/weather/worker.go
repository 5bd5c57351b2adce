package weather

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
)

// writeBatchSize bounds the time that one write holds the user's lock.
const writeBatchSize = 100

// pendingCatch is a catch without weather, as it was when the job read it.
type pendingCatch struct {
	ID       uuid.UUID
	Lat, Lng float64
	CaughtAt time.Time
}

type attachWorker struct {
	river.WorkerDefaults[attachArgs]
	pool     *pgxpool.Pool
	provider Provider
}

// NextRetry waits 1 s, 4 s, 9 s and so on. River's default of attempt^4 seconds would leave catches
// without weather long after a short outage.
func (w *attachWorker) NextRetry(job *river.Job[attachArgs]) time.Time {
	return time.Now().Add(time.Duration(job.Attempt*job.Attempt) * time.Second)
}

func (w *attachWorker) Work(ctx context.Context, job *river.Job[attachArgs]) error {
	err := w.attachWeather(ctx, job.Args)
	if errors.Is(err, database.ErrUserNotFound) {
		return nil
	}
	if rateLimit, ok := errors.AsType[*RateLimitError](err); ok {
		return river.JobSnooze(rateLimit.RetryAfter)
	}
	return err
}

// attachWeather stores what it finds as it goes, so a retry looks up only the rest.
func (w *attachWorker) attachWeather(ctx context.Context, args attachArgs) error {
	catches, err := w.listPendingCatches(ctx, args)
	if err != nil {
		return fmt.Errorf("list catches without weather: %w", err)
	}
	var missingReadingsErr error
	for batch := range slices.Chunk(catches, writeBatchSize) {
		snapshots, lookupErr := w.lookUpSnapshots(ctx, batch)
		if err := w.storeSnapshots(ctx, args.UserID, snapshots); err != nil {
			return fmt.Errorf("store weather: %w", err)
		}
		if errors.Is(lookupErr, ErrNoReadings) {
			missingReadingsErr = lookupErr
		} else if lookupErr != nil {
			return lookupErr
		}
	}
	return missingReadingsErr
}

// listPendingCatches sorts by grid cell and time, so consecutive lookups share cached days.
func (w *attachWorker) listPendingCatches(ctx context.Context, args attachArgs) ([]pendingCatch, error) {
	rows, err := w.pool.Query(ctx, `
		SELECT id, lat, lng, caught_at FROM catches
		WHERE user_id = $1 AND id = ANY($2) AND weather IS NULL AND deleted_at IS NULL
		ORDER BY round(lat * 10), round(lng * 10), caught_at`,
		args.UserID, args.CatchIDs)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[pendingCatch])
}

// lookUpSnapshots returns the snapshots that it found even with an error. It stops when the source
// fails, and continues past a catch whose own hour is missing or outside the source's range.
func (w *attachWorker) lookUpSnapshots(ctx context.Context, catches []pendingCatch) (map[pendingCatch]api.WeatherSnapshot, error) {
	snapshots := make(map[pendingCatch]api.WeatherSnapshot, len(catches))
	var missingReadingsErr error
	for _, catch := range catches {
		snapshot, err := w.provider.GetSnapshot(ctx, catch.Lat, catch.Lng, catch.CaughtAt)
		switch {
		case err == nil:
			snapshots[catch] = snapshot
		case errors.Is(err, ErrNoReadings):
			missingReadingsErr = err
		case !errors.Is(err, ErrRequestRejected):
			return snapshots, err
		}
	}
	return snapshots, missingReadingsErr
}

// storeSnapshots skips a catch whose time or position changed during the lookup. That edit queued
// its own job.
func (w *attachWorker) storeSnapshots(ctx context.Context, userID uuid.UUID, snapshots map[pendingCatch]api.WeatherSnapshot) error {
	if len(snapshots) == 0 {
		return nil
	}
	return database.WithUserLock(ctx, w.pool, userID, func(tx *database.UserTx) error {
		var batch pgx.Batch
		for catch, snapshot := range snapshots {
			batch.Queue(`
				UPDATE catches SET weather = $6, revision = $7
				WHERE user_id = $1 AND id = $2 AND lat = $3 AND lng = $4 AND caught_at = $5
					AND weather IS NULL AND deleted_at IS NULL`,
				userID, catch.ID, catch.Lat, catch.Lng, catch.CaughtAt, snapshot, tx.NextRevision())
		}
		return tx.SendBatch(ctx, &batch).Close()
	})
}
