package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/database"
)

// GrantPro sets the Pro expiry of an existing account. An expiresAt in the past downgrades it.
func GrantPro(ctx context.Context, pool *pgxpool.Pool, email string, expiresAt time.Time) error {
	normalizedEmail, err := account.NormalizeEmail(email)
	if err != nil {
		return fmt.Errorf("email must be one address, got %q", email)
	}
	var userID uuid.UUID
	err = pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, normalizedEmail).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("no account has the email %s", normalizedEmail)
	}
	if err != nil {
		return fmt.Errorf("find account: %w", err)
	}
	return database.WithUserLock(ctx, pool, userID, func(tx *database.UserTx) error {
		tx.NextRevision()
		_, err := tx.Exec(ctx, `UPDATE users SET pro_expires_at = $2 WHERE id = $1`, userID, expiresAt)
		return err
	})
}
