package datasync

import (
	"context"
	"fmt"
	"math"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
)

// applyChanges sets the result of every change that decoding accepted.
func (h *Handler) applyChanges(ctx context.Context, tx *database.UserTx, changes []*change) error {
	var deletedLakes, preferences, lakes, confidenceBaits, catches []*change
	for _, c := range changes {
		switch {
		case c.lake != nil && c.lake.DeletedAt != nil:
			deletedLakes = append(deletedLakes, c)
		case c.preference != nil:
			preferences = append(preferences, c)
		case c.lake != nil:
			lakes = append(lakes, c)
		case c.confidenceBait != nil:
			confidenceBaits = append(confidenceBaits, c)
		case c.catch != nil:
			catches = append(catches, c)
		}
	}

	// This order makes the free tier's rules independent of the request's order: a deletion frees
	// the lake slot, and the active lake is chosen before an edit is checked against it.
	batch := newCatchBatch(len(catches))
	groups := []changeGroup{
		{table: lakeTable, quota: h.quotas.MaxLakeCount, changes: deletedLakes, write: writeLake},
		{table: preferenceTable, quota: math.MaxInt, changes: preferences, write: writePreference},
		{table: lakeTable, quota: h.quotas.MaxLakeCount, changes: lakes, write: writeLake},
		{table: confidenceBaitTable, quota: h.quotas.MaxConfidenceBaitCount, changes: confidenceBaits, write: writeConfidenceBait},
		{table: catchTable, quota: h.quotas.MaxCatchCount, changes: catches, write: batch.addChange},
	}
	for _, group := range groups {
		if err := group.applyChanges(ctx, tx); err != nil {
			return fmt.Errorf("apply %s: %w", group.table.name, err)
		}
	}
	if err := batch.writeCatches(ctx, tx, h.hooks); err != nil {
		return fmt.Errorf("write catches: %w", err)
	}
	for _, group := range groups {
		if err := group.attachWinners(ctx, tx); err != nil {
			return fmt.Errorf("read winning %s: %w", group.table.name, err)
		}
	}
	return nil
}

func writePreference(ctx context.Context, tx *database.UserTx, c *change) error {
	if c.preference.Key == api.PreferenceKeyActiveLakeID && !tx.IsPro {
		if err := checkFreeLakeSwitch(ctx, tx, c.preference.Value); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO preferences (user_id, key, revision, mutation_id, updated_at, document, value)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (user_id, key) DO UPDATE
		SET revision = $3, mutation_id = $4, updated_at = $5, document = $6, value = $7`,
		tx.UserID, c.key, tx.NextRevision(), c.version.mutationID, c.version.updatedAt,
		c.preference, c.preference.Value)
	return err
}

func writeLake(ctx context.Context, tx *database.UserTx, c *change) error {
	if !tx.IsPro {
		if err := applyFreeLakeRules(ctx, tx, c.lake); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO lakes (user_id, id, revision, mutation_id, updated_at, document, deleted_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (user_id, id) DO UPDATE
		SET revision = $3, mutation_id = $4, updated_at = $5, document = $6, deleted_at = $7, created_at = $8`,
		tx.UserID, c.key, tx.NextRevision(), c.version.mutationID, c.version.updatedAt,
		c.lake, c.lake.DeletedAt, c.lake.CreatedAt)
	return err
}

func writeConfidenceBait(ctx context.Context, tx *database.UserTx, c *change) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO confidence_baits (user_id, lure_id, revision, mutation_id, updated_at, document, deleted_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (user_id, lure_id) DO UPDATE
		SET revision = $3, mutation_id = $4, updated_at = $5, document = $6, deleted_at = $7`,
		tx.UserID, c.key, tx.NextRevision(), c.version.mutationID, c.version.updatedAt,
		c.confidenceBait, c.confidenceBait.DeletedAt)
	return err
}
