// Package media stores the photos and action-camera clips of catches.
//
// An upload has three steps, and only the first and last hold the user's lock: reserve a row, which
// enforces every limit; stream the bytes to the object store; attach the item to its catch. A row
// always precedes its object, and the transaction that deletes a row queues the object's removal.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
	"laydown/server/internal/objectstore"
)

// cleanupTimeout bounds database work that must finish after the client has disconnected.
const cleanupTimeout = 10 * time.Second

// Config holds the storage limits.
type Config struct {
	QuotaBytes int64 `env:"MEDIA_QUOTA_BYTES" envDefault:"20000000000"`
}

// Service owns the media tables and the objects that they name.
type Service struct {
	pool       *pgxpool.Pool
	store      *objectstore.Store
	jobs       *river.Client[pgx.Tx]
	quotaBytes int64
}

// NewService returns a Service.
func NewService(config Config, pool *pgxpool.Pool, store *objectstore.Store, jobs *river.Client[pgx.Tx]) *Service {
	return &Service{pool: pool, store: store, jobs: jobs, quotaBytes: config.QuotaBytes}
}

// uploadItem stores content in one request and returns the item's key.
func (s *Service) uploadItem(ctx context.Context, userID uuid.UUID, reservation api.MediaReservation, content io.Reader) (string, error) {
	item, err := s.reserveItem(ctx, userID, reservation, false)
	if err != nil {
		return "", err
	}
	if item.Key != nil {
		return *item.Key, nil
	}
	format, err := s.storeContent(ctx, item, content)
	if err != nil {
		return "", errors.Join(err, s.releaseReservation(ctx, item))
	}
	return s.attachItem(ctx, item, format)
}

func (s *Service) storeContent(ctx context.Context, item mediaItem, content io.Reader) (fileFormat, error) {
	format, content, err := detectFormat(item.MediaReservation, newExactSizeReader(content, item.SizeBytes))
	if err != nil {
		return fileFormat{}, err
	}
	return format, s.store.PutObject(ctx, item.ObjectKey, content, item.SizeBytes)
}

// attachItem records that item's object is complete and returns the item's key.
func (s *Service) attachItem(ctx context.Context, item mediaItem, format fileFormat) (string, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()

	var stored mediaItem
	err := s.updateItem(ctx, item, func(tx *database.UserTx) (err error) {
		stored, err = queryItem(ctx, tx, `
			WITH deleted_parts AS (DELETE FROM media_parts WHERE object_key = $2)
			UPDATE media SET key = coalesce(key, $3), expires_at = NULL, multipart_upload_id = NULL
			WHERE user_id = $1 AND object_key = $2
			RETURNING `+itemColumns,
			tx.UserID, item.ObjectKey, item.ID.String()+format.extension)
		if err != nil {
			return err
		}
		if item.MediaType == api.MediaTypePhoto {
			// This includes earlier uploads that are still running, so the latest photo always wins.
			err := deleteItems(ctx, s.jobs, tx, `catch_id = $2 AND media_type = 'photo' AND created_at < $3`,
				item.CatchID, item.CreatedAt)
			if err != nil {
				return err
			}
		}
		return updateCatchKeys(ctx, tx, item.CatchID)
	})
	if err != nil {
		return "", err
	}
	return *stored.Key, nil
}

// updateItem runs write under the user's lock, to record the result of a request to the object
// store. If the item, its catch or the account was deleted during that request, the removal job
// may have run too early, so updateItem queues another.
func (s *Service) updateItem(ctx context.Context, item mediaItem, write func(tx *database.UserTx) error) error {
	err := database.WithUserLock(ctx, s.pool, item.UserID, write)
	if errors.Is(err, errItemNotFound) || errors.Is(err, database.ErrUserNotFound) {
		_, enqueueErr := s.jobs.Insert(ctx, removalArgs{KeyPrefixes: []string{item.ObjectKey}}, nil)
		return errors.Join(err, enqueueErr)
	}
	return err
}

// updateCatchKeys copies the keys of the catch's stored items to its server-owned fields.
func updateCatchKeys(ctx context.Context, tx *database.UserTx, catchID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH stored AS (
			SELECT key, media_type, created_at FROM media
			WHERE user_id = $1 AND catch_id = $2 AND key IS NOT NULL
		)
		UPDATE catches SET
			photo_key = (SELECT key FROM stored WHERE media_type = 'photo' ORDER BY created_at DESC LIMIT 1),
			media_keys = ARRAY(SELECT key FROM stored WHERE media_type = 'action_camera' ORDER BY created_at),
			revision = $3
		WHERE user_id = $1 AND id = $2`,
		tx.UserID, catchID, tx.NextRevision())
	if err != nil {
		return fmt.Errorf("update the media keys of catch %s: %w", catchID, err)
	}
	return nil
}
