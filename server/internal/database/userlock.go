package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

// ChangeChannel is the NOTIFY channel for committed writes. The payload is a user ID, or
// AllUsersPayload.
const (
	ChangeChannel   = "user_changed"
	AllUsersPayload = "*"
)

// ErrUserNotFound means that the account was deleted. A job that gets it has nothing left to do.
var ErrUserNotFound = apierror.New(api.ErrorCodeAccountDeleted, "the account was deleted")

// UserTx is a transaction that holds one user's row lock. Its fields were read under that lock.
type UserTx struct {
	pgx.Tx
	UserID          uuid.UUID
	IsPro           bool
	PlanCreditsUsed int
	revision        int64
}

// NextRevision allocates a revision. Every synced row that the transaction writes needs its own,
// because a pull page can end between any two rows. A write to the user's own row also calls it,
// so that connected devices are notified.
func (tx *UserTx) NextRevision() int64 {
	tx.revision++
	return tx.revision
}

// LatestRevision returns the highest revision allocated so far.
func (tx *UserTx) LatestRevision() int64 { return tx.revision }

// WithUserLock runs write in a transaction that first locks the user's row, so revisions commit
// in order and limits hold under concurrency. If write allocated a revision, the commit notifies
// the user's devices. write must make no network call and use no other pool connection.
func WithUserLock(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, write func(tx *UserTx) error) error {
	return pgx.BeginFunc(ctx, pool, func(pgxTx pgx.Tx) error {
		tx := &UserTx{Tx: pgxTx, UserID: userID}
		err := tx.QueryRow(ctx, `
			SELECT coalesce(pro_expires_at > now(), false), plan_credits_used, revision
			FROM users WHERE id = $1 FOR UPDATE`,
			userID).Scan(&tx.IsPro, &tx.PlanCreditsUsed, &tx.revision)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrUserNotFound
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}

		initialRevision := tx.revision
		if err := write(tx); err != nil {
			return err
		}
		if tx.revision == initialRevision {
			return nil
		}
		_, err = tx.Exec(ctx, `
			WITH updated AS (UPDATE users SET revision = $2 WHERE id = $1)
			SELECT pg_notify($3, $1::text)`,
			userID, tx.revision, ChangeChannel)
		if err != nil {
			return fmt.Errorf("advance the revision of user %s: %w", userID, err)
		}
		return nil
	})
}
