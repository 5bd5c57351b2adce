package media

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"laydown/server/internal/database"
)

// removalBatchSize keeps one removal job well within its timeout.
const removalBatchSize = 50

// DeleteCatchMedia deletes the items and reservations of catches that tx has deleted.
func (s *Service) DeleteCatchMedia(ctx context.Context, tx *database.UserTx, catchIDs []uuid.UUID) error {
	return deleteItems(ctx, s.jobs, tx, `catch_id = ANY($2)`, catchIDs)
}

// DeleteUserMedia queues the removal of every object and open upload of the account that tx erases.
// A second pass follows the longest possible upload, for one whose instance stops after writing the
// object and before finding that the account is gone.
func (s *Service) DeleteUserMedia(ctx context.Context, tx *database.UserTx) error {
	args := removalArgs{KeyPrefixes: []string{getUserPrefix(tx.UserID)}}
	_, err := s.jobs.InsertManyTx(ctx, tx.Tx, []river.InsertManyParams{
		{Args: args},
		{Args: args, InsertOpts: &river.InsertOpts{ScheduledAt: time.Now().Add(singleRequestTTL)}},
	})
	if err != nil {
		return fmt.Errorf("enqueue the removal of the user's objects: %w", err)
	}
	return nil
}

func (s *Service) deleteItem(ctx context.Context, userID, id uuid.UUID) error {
	return database.WithUserLock(ctx, s.pool, userID, func(tx *database.UserTx) error {
		item, err := findItem(ctx, tx, userID, id)
		if err != nil {
			return err
		}
		if err := deleteItems(ctx, s.jobs, tx, `id = $2`, id); err != nil || item.Key == nil {
			return err
		}
		return updateCatchKeys(ctx, tx, item.CatchID)
	})
}

// deleteItems deletes the user's rows that match condition and queues the removal of their objects.
// condition is constant SQL whose parameters start at $2.
func deleteItems(ctx context.Context, jobs *river.Client[pgx.Tx], tx *database.UserTx, condition string, args ...any) error {
	objectKeys, err := queryColumn[string](ctx, tx,
		`DELETE FROM media WHERE user_id = $1 AND (`+condition+`) RETURNING object_key`,
		append([]any{tx.UserID}, args...)...)
	if err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	for batch := range slices.Chunk(objectKeys, removalBatchSize) {
		if _, err := jobs.InsertTx(ctx, tx.Tx, removalArgs{KeyPrefixes: batch}, nil); err != nil {
			return fmt.Errorf("enqueue object removal: %w", err)
		}
	}
	return nil
}
