// Package datasync exchanges lakes, catches, confidence baits, preferences and plans with devices.
// The version with the latest updatedAt wins a push, and per-user revisions order a pull.
package datasync

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
	"laydown/server/internal/requestctx"
)

// Quotas limit each user's stored records, tombstones included.
type Quotas struct {
	MaxCatchCount          int `env:"MAX_CATCHES_PER_USER" envDefault:"500000"`
	MaxLakeCount           int `env:"MAX_LAKES_PER_USER" envDefault:"5000"`
	MaxConfidenceBaitCount int `env:"MAX_CONFIDENCE_BAITS_PER_USER" envDefault:"1000"`
}

// Hooks run inside a push's transaction after its catches are written: at most once each, and
// never with an empty slice.
type Hooks struct {
	OnCatchesNeedWeather func(ctx context.Context, tx *database.UserTx, catches []*api.Catch) error
	OnCatchesDeleted     func(ctx context.Context, tx *database.UserTx, catchIDs []uuid.UUID) error
}

// Handler serves /sync.
type Handler struct {
	pool   *pgxpool.Pool
	quotas Quotas
	hooks  Hooks
}

// NewHandler returns a Handler.
func NewHandler(pool *pgxpool.Pool, quotas Quotas, hooks Hooks) *Handler {
	return &Handler{pool: pool, quotas: quotas, hooks: hooks}
}

// PushChanges implements POST /sync.
func (h *Handler) PushChanges(ctx context.Context, _ api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	body, err := io.ReadAll(requestctx.GetRequest(ctx).Body)
	if err != nil {
		return nil, fmt.Errorf("read the request body: %w", err)
	}
	results, err := h.ApplyPush(ctx, requestctx.GetUserID(ctx), body)
	if err != nil {
		return nil, err
	}
	return api.PushChanges200JSONResponse{Results: results}, nil
}

// ApplyPush applies the JSON of an api.PushRequest. The accepted changes commit together.
func (h *Handler) ApplyPush(ctx context.Context, userID uuid.UUID, body []byte) ([]api.ChangeResult, error) {
	changes, err := decodeChanges(body)
	if err != nil {
		return nil, err
	}
	err = database.WithUserLock(ctx, h.pool, userID, func(tx *database.UserTx) error {
		return h.applyChanges(ctx, tx, changes)
	})
	if err != nil {
		return nil, fmt.Errorf("push %d changes: %w", len(changes), err)
	}

	results := make([]api.ChangeResult, len(changes))
	for i, change := range changes {
		results[i] = change.result
	}
	return results, nil
}

// PullChanges implements GET /sync.
func (h *Handler) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	since, err := parseCursor(request.Params.Since)
	if err != nil {
		return nil, err
	}
	page, err := readPage(ctx, h.pool, requestctx.GetUserID(ctx), since)
	if err != nil {
		return nil, fmt.Errorf("pull changes: %w", err)
	}
	return page, nil
}
