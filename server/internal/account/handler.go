package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
	"laydown/server/internal/requestctx"
)

// DeletionHook runs in the transaction that erases an account, while its rows still exist.
type DeletionHook func(ctx context.Context, tx *database.UserTx) error

// Handler serves /me.
type Handler struct {
	pool         *pgxpool.Pool
	beforeDelete DeletionHook
}

// NewHandler returns a Handler. beforeDelete queues the removal of data outside the database.
func NewHandler(pool *pgxpool.Pool, beforeDelete DeletionHook) *Handler {
	return &Handler{pool: pool, beforeDelete: beforeDelete}
}

// GetUser implements GET /me.
func (h *Handler) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := GetUser(ctx, h.pool, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetUser200JSONResponse{CurrentUserJSONResponse: api.CurrentUserJSONResponse(user)}, nil
}

// DeleteUser implements DELETE /me. The schema cascades the deletion to the user's other rows.
func (h *Handler) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	err := database.WithUserLock(ctx, h.pool, requestctx.GetUserID(ctx), func(tx *database.UserTx) error {
		if err := h.beforeDelete(ctx, tx); err != nil {
			return err
		}
		if err := retainTokenHashes(ctx, tx); err != nil {
			return err
		}
		// The notification makes each open WebSocket recheck its session and close.
		tx.NextRevision()
		_, err := tx.Exec(ctx, `
			WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
			DELETE FROM sign_in_codes WHERE email = (SELECT email FROM deleted)`,
			tx.UserID)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("delete account: %w", err)
	}
	return api.DeleteUser204Response{}, nil
}

// retainTokenHashes lets authentication tell the account's tokens from unknown ones after its
// sessions are deleted.
func retainTokenHashes(ctx context.Context, tx *database.UserTx) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO deleted_account_tokens (token_hash, expires_at)
		SELECT token_hash, expires_at FROM sessions WHERE user_id = $1`,
		tx.UserID)
	return err
}
