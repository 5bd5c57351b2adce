package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

var errItemNotFound = apierror.New(api.ErrorCodeNotFound, "the media item or upload does not exist")

const itemColumns = `user_id, id, catch_id, media_type, size_bytes, is_resumable, object_key,
	multipart_upload_id, key, created_at, expires_at`

// mediaItem is a row of the media table: a reservation while Key is nil, then a stored item.
type mediaItem struct {
	api.MediaReservation
	UserID            uuid.UUID
	IsResumable       bool
	ObjectKey         string
	MultipartUploadID *string
	Key               *string
	CreatedAt         time.Time
	ExpiresAt         *time.Time
}

// findItem treats an expired reservation as absent.
func findItem(ctx context.Context, db database.Querier, userID, id uuid.UUID) (mediaItem, error) {
	return queryItem(ctx, db, `
		SELECT `+itemColumns+` FROM media
		WHERE user_id = $1 AND id = $2 AND (expires_at IS NULL OR expires_at > now())`,
		userID, id)
}

// queryItem runs a statement that returns itemColumns. No row is errItemNotFound.
func queryItem(ctx context.Context, db database.Querier, sql string, args ...any) (mediaItem, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return mediaItem{}, fmt.Errorf("query media item: %w", err)
	}
	item, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[mediaItem])
	if errors.Is(err, pgx.ErrNoRows) {
		return mediaItem{}, errItemNotFound
	}
	return item, err
}

// queryColumn runs a statement that returns one column.
func queryColumn[T any](ctx context.Context, db database.Querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// getUserPrefix returns the start of every object key of the user.
func getUserPrefix(userID uuid.UUID) string { return userID.String() + "/" }
