// Package account reads and erases user accounts.
package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
)

// GetUser returns the user, or database.ErrUserNotFound.
func GetUser(ctx context.Context, db database.Querier, userID uuid.UUID) (api.User, error) {
	user := api.User{ID: userID}
	err := db.QueryRow(ctx, `
		SELECT email, created_at, plan_credits_used, pro_expires_at,
			coalesce(pro_expires_at > now(), false),
			coalesce((SELECT value FROM preferences WHERE user_id = $1 AND key = 'units'), 'imperial'),
			(SELECT nullif(value, '') FROM preferences WHERE user_id = $1 AND key = 'lastLureId')
		FROM users WHERE id = $1`,
		userID).Scan(&user.Email, &user.CreatedAt, &user.PlanCreditsUsed, &user.ProExpiresAt,
		&user.IsPro, &user.Units, &user.LastLureID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.User{}, database.ErrUserNotFound
	}
	if err != nil {
		return api.User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}
