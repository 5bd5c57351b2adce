package billing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
	"laydown/server/internal/requestctx"
)

// Handler serves /billing/receipts.
type Handler struct {
	pool      *pgxpool.Pool
	publicKey PublicKey
}

// NewHandler returns a Handler that accepts receipts that publicKey verifies.
func NewHandler(pool *pgxpool.Pool, publicKey PublicKey) *Handler {
	return &Handler{pool: pool, publicKey: publicKey}
}

// SubmitReceipt implements POST /billing/receipts. A receipt never shortens a subscription.
func (h *Handler) SubmitReceipt(ctx context.Context, request api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	claims, err := parseReceipt(request.Body.Receipt, h.publicKey)
	if err != nil {
		return nil, err
	}

	var user api.User
	err = database.WithUserLock(ctx, h.pool, requestctx.GetUserID(ctx), func(tx *database.UserTx) error {
		if err := claimTransaction(ctx, tx, claims); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			UPDATE users SET pro_expires_at = $2
			WHERE id = $1 AND (pro_expires_at IS NULL OR pro_expires_at < $2)`,
			tx.UserID, claims.ExpiresAt.Time)
		if err != nil {
			return err
		}
		if result.RowsAffected() > 0 {
			tx.NextRevision()
		}
		user, err = account.GetUser(ctx, tx, tx.UserID)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("store receipt: %w", err)
	}
	return api.SubmitReceipt200JSONResponse{CurrentUserJSONResponse: api.CurrentUserJSONResponse(user)}, nil
}

// claimTransaction binds the transaction ID to the user. A renewal may reuse the ID.
func claimTransaction(ctx context.Context, tx *database.UserTx, claims ReceiptClaims) error {
	result, err := tx.Exec(ctx, `
		INSERT INTO receipts (transaction_id, user_id, offer_id, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (transaction_id) DO UPDATE
		SET expires_at = greatest(receipts.expires_at, excluded.expires_at)
		WHERE receipts.user_id = excluded.user_id`,
		claims.ID, tx.UserID, claims.OfferID, claims.ExpiresAt.Time)
	if err != nil {
		return err
	}
	if result.RowsAffected() == 0 {
		return apierror.New(api.ErrorCodeReceiptInUse, "receipt belongs to another account")
	}
	return nil
}
