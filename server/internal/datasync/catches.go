package datasync

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
)

// upsertCatchesSQL returns the IDs of the catches that kept their weather. A new time or position
// clears the weather, and a deletion clears the media keys.
const upsertCatchesSQL = `
	WITH upserted AS (
		INSERT INTO catches AS stored (user_id, id, revision, mutation_id, updated_at, deleted_at,
			document, lake_id, lat, lng, caught_at, season, species, lure_id)
		SELECT $1, * FROM unnest($2::uuid[], $3::bigint[], $4::text[], $5::timestamptz[], $6::timestamptz[],
			$7::json[], $8::uuid[], $9::float8[], $10::float8[], $11::timestamptz[], $12::text[],
			$13::text[], $14::text[])
		ON CONFLICT (user_id, id) DO UPDATE SET
			revision = excluded.revision, mutation_id = excluded.mutation_id,
			updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
			document = excluded.document, lake_id = excluded.lake_id,
			lat = excluded.lat, lng = excluded.lng, caught_at = excluded.caught_at,
			season = excluded.season, species = excluded.species, lure_id = excluded.lure_id,
			weather = CASE
				WHEN (stored.lat, stored.lng, stored.caught_at) = (excluded.lat, excluded.lng, excluded.caught_at)
				THEN stored.weather END,
			photo_key = CASE WHEN excluded.deleted_at IS NULL THEN stored.photo_key END,
			media_keys = CASE WHEN excluded.deleted_at IS NULL THEN stored.media_keys ELSE '{}' END
		RETURNING id, weather
	)
	SELECT id FROM upserted WHERE weather IS NOT NULL`

// catchBatch collects the winning change of each catch, so that one statement writes them all.
type catchBatch struct {
	changes    []*change
	indexByKey map[string]int
}

func newCatchBatch(capacity int) *catchBatch {
	return &catchBatch{indexByKey: make(map[string]int, capacity)}
}

// addChange replaces any earlier change to the same catch, since an upsert cannot write a row twice.
func (b *catchBatch) addChange(_ context.Context, _ *database.UserTx, c *change) error {
	if index, ok := b.indexByKey[c.key]; ok {
		b.changes[index] = c
		return nil
	}
	b.indexByKey[c.key] = len(b.changes)
	b.changes = append(b.changes, c)
	return nil
}

func (b *catchBatch) writeCatches(ctx context.Context, tx *database.UserTx, hooks Hooks) error {
	if len(b.changes) == 0 {
		return nil
	}
	idsWithWeather, err := upsertCatches(ctx, tx, b.changes)
	if err != nil {
		return err
	}

	var deletedIDs []uuid.UUID
	var catchesWithoutWeather []*api.Catch
	for _, c := range b.changes {
		if c.catch.DeletedAt != nil {
			deletedIDs = append(deletedIDs, c.catch.ID)
		} else if !slices.Contains(idsWithWeather, c.catch.ID) {
			catchesWithoutWeather = append(catchesWithoutWeather, c.catch)
		}
	}
	if len(deletedIDs) > 0 {
		if err := hooks.OnCatchesDeleted(ctx, tx, deletedIDs); err != nil {
			return err
		}
	}
	if len(catchesWithoutWeather) > 0 {
		return hooks.OnCatchesNeedWeather(ctx, tx, catchesWithoutWeather)
	}
	return nil
}

func upsertCatches(ctx context.Context, tx *database.UserTx, changes []*change) ([]uuid.UUID, error) {
	// pgx encodes [16]byte directly, but converts a uuid.UUID to text and back.
	rows, err := tx.Query(ctx, upsertCatchesSQL,
		tx.UserID,
		buildColumn(changes, func(c *change) [16]byte { return c.catch.ID }),
		buildColumn(changes, func(*change) int64 { return tx.NextRevision() }),
		buildColumn(changes, func(c *change) string { return c.version.mutationID }),
		buildColumn(changes, func(c *change) time.Time { return c.version.updatedAt }),
		buildColumn(changes, func(c *change) *time.Time { return c.catch.DeletedAt }),
		buildColumn(changes, func(c *change) []byte { return c.catchDocument }),
		buildColumn(changes, func(c *change) *[16]byte { return (*[16]byte)(c.catch.LakeID) }),
		buildColumn(changes, func(c *change) float64 { return c.catch.Lat }),
		buildColumn(changes, func(c *change) float64 { return c.catch.Lng }),
		buildColumn(changes, func(c *change) time.Time { return c.catch.CaughtAt }),
		buildColumn(changes, func(c *change) string { return string(c.catch.Season) }),
		buildColumn(changes, func(c *change) string { return c.catch.Species }),
		buildColumn(changes, func(c *change) string { return c.catch.LureID }),
	)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}

func buildColumn[T any](changes []*change, getValue func(*change) T) []T {
	column := make([]T, len(changes))
	for i, c := range changes {
		column[i] = getValue(c)
	}
	return column
}
