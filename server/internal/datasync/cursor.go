package datasync

import (
	"context"
	"encoding/base64"
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

// cursor is a device's position in a user's history. The zero value is the start of any epoch.
type cursor struct {
	Epoch uuid.UUID
	// Revisions holds the last revision delivered from each of pullTables.
	Revisions [len(pullTables)]int64
}

func parseCursor(text *string) (cursor, error) {
	var parsed cursor
	if text == nil || *text == "" {
		return parsed, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(*text)
	if err != nil || len(data) != binary.Size(parsed) {
		return cursor{}, apierror.New(api.ErrorCodeInvalidRequest, "since must be a cursor returned by GET /sync")
	}
	_, err = binary.Decode(data, binary.BigEndian, &parsed)
	return parsed, err
}

// MarshalText implements encoding.TextMarshaler.
func (c cursor) MarshalText() ([]byte, error) {
	data, err := binary.Append(nil, binary.BigEndian, c)
	return base64.RawURLEncoding.AppendEncode(nil, data), err
}

// RotateEpoch invalidates every cursor, which makes each device push and pull all its records. An
// operator runs it after restoring a backup.
func RotateEpoch(ctx context.Context, pool *pgxpool.Pool) error {
	_, err := pool.Exec(ctx, `
		WITH rotated AS (UPDATE sync_epoch SET epoch = gen_random_uuid())
		SELECT pg_notify($1, $2)`,
		database.ChangeChannel, database.AllUsersPayload)
	if err != nil {
		return fmt.Errorf("rotate the sync epoch: %w", err)
	}
	return nil
}
