package media

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"laydown/server/internal/objectstore"
)

const (
	// orphanRetention gives an operator who restored the wrong backup time to restore another.
	orphanRetention = 7 * 24 * time.Hour
	orphanTimeout   = 30 * time.Minute
	orphanBatchSize = 1000
)

type orphanArgs struct {
	MinObjectAge time.Duration `json:"minObjectAge"`
}

func (orphanArgs) Kind() string { return "remove_orphans" }

// orphanWorker removes the objects and open uploads that no row names. They remain when an instance
// stops mid-request or the database is restored from a backup.
type orphanWorker struct {
	river.WorkerDefaults[orphanArgs]
	pool  *pgxpool.Pool
	store *objectstore.Store
}

func (w *orphanWorker) Timeout(*river.Job[orphanArgs]) time.Duration { return orphanTimeout }

func (w *orphanWorker) Work(ctx context.Context, job *river.Job[orphanArgs]) error {
	if err := w.abortOrphanUploads(ctx); err != nil {
		return err
	}
	var keys []string
	for object, err := range w.store.ListObjects(ctx, "") {
		if err != nil {
			return err
		}
		if time.Since(object.ModifiedAt) >= job.Args.MinObjectAge {
			keys = append(keys, object.Key)
		}
		if len(keys) == orphanBatchSize {
			if err := w.removeOrphanObjects(ctx, keys); err != nil {
				return err
			}
			keys = nil
		}
	}
	return w.removeOrphanObjects(ctx, keys)
}

func (w *orphanWorker) abortOrphanUploads(ctx context.Context) error {
	uploads, err := w.store.ListMultipartUploads(ctx, "")
	if err != nil {
		return err
	}
	keys := make([]string, len(uploads))
	for index, upload := range uploads {
		keys[index] = upload.Key
	}
	orphanKeys, err := w.filterOrphanKeys(ctx, keys)
	if err != nil {
		return err
	}
	for _, upload := range uploads {
		if !slices.Contains(orphanKeys, upload.Key) {
			continue
		}
		if err := w.store.AbortMultipartUpload(ctx, upload); err != nil {
			return err
		}
	}
	return nil
}

func (w *orphanWorker) removeOrphanObjects(ctx context.Context, keys []string) error {
	orphanKeys, err := w.filterOrphanKeys(ctx, keys)
	if err != nil {
		return err
	}
	for _, key := range orphanKeys {
		if err := w.store.RemoveObject(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

// filterOrphanKeys returns only keys under an existing user's prefix, so a server that is pointed
// at an empty or wrong database does not empty the bucket.
func (w *orphanWorker) filterOrphanKeys(ctx context.Context, keys []string) ([]string, error) {
	orphanKeys, err := queryColumn[string](ctx, w.pool, `
		SELECT listed_key FROM unnest($1::text[]) AS listed_key
		WHERE NOT EXISTS (SELECT FROM media WHERE object_key = listed_key)
			AND split_part(listed_key, '/', 1) IN (SELECT id::text FROM users)`,
		keys)
	if err != nil {
		return nil, fmt.Errorf("find orphan keys: %w", err)
	}
	return orphanKeys, nil
}
