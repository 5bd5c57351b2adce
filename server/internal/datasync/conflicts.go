package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

// changeGroup is the part of a push that targets one table.
type changeGroup struct {
	table   *table
	quota   int
	changes []*change
	// write stores a change that is newer than the stored version. An *apierror.Error rejects that
	// change, and any other error fails the push.
	write func(ctx context.Context, tx *database.UserTx, c *change) error
}

// applyChanges resolves each change against the stored version, in request order.
func (g changeGroup) applyChanges(ctx context.Context, tx *database.UserTx) error {
	if len(g.changes) == 0 {
		return nil
	}
	versionByKey, err := g.readVersions(ctx, tx)
	if err != nil {
		return err
	}
	insertableCount, err := g.countInsertableRows(ctx, tx)
	if err != nil {
		return err
	}
	maxKeyCount := len(versionByKey) + insertableCount

	for _, c := range g.changes {
		stored, isStored := versionByKey[c.key]
		switch order := c.version.compareTo(stored); {
		case order < 0:
			c.result.Status = api.ChangeStatusSuperseded
		case order == 0:
			// A repeated mutation: the device missed the first response.
			c.result.Status = api.ChangeStatusApplied
		case !isStored && len(versionByKey) >= maxKeyCount:
			c.setRejected(apierror.New(api.ErrorCodeStorageQuota, "an account is limited to %d %s", g.quota, g.table.name))
		default:
			err := g.write(ctx, tx, c)
			if reason, ok := errors.AsType[*apierror.Error](err); ok {
				c.setRejected(reason)
				continue
			}
			if err != nil {
				return err
			}
			c.result.Status = api.ChangeStatusApplied
			versionByKey[c.key] = c.version
		}
	}
	return nil
}

func (g changeGroup) readVersions(ctx context.Context, tx *database.UserTx) (map[string]version, error) {
	rows, err := g.queryRows(ctx, tx, "updated_at, mutation_id", g.changes)
	if err != nil {
		return nil, err
	}
	versionByKey := make(map[string]version, len(g.changes))
	var key string
	var stored version
	_, err = pgx.ForEachRow(rows, []any{&key, &stored.updatedAt, &stored.mutationID}, func() error {
		versionByKey[key] = stored
		return nil
	})
	return versionByKey, err
}

// countInsertableRows returns how many of the group's changes may create a row within the quota.
func (g changeGroup) countInsertableRows(ctx context.Context, tx *database.UserTx) (int, error) {
	// Every row has its own revision, so the latest one bounds the row count without a scan.
	if tx.LatestRevision() <= int64(g.quota-len(g.changes)) {
		return len(g.changes), nil
	}
	var rowCount int
	err := tx.QueryRow(ctx, fmt.Sprintf(`SELECT count(*) FROM %s WHERE user_id = $1`, g.table.name),
		tx.UserID).Scan(&rowCount)
	return g.quota - rowCount, err
}

// attachWinners adds the stored record to the result of each superseded change.
func (g changeGroup) attachWinners(ctx context.Context, tx *database.UserTx) error {
	var superseded []*change
	for _, c := range g.changes {
		if c.result.Status == api.ChangeStatusSuperseded {
			superseded = append(superseded, c)
		}
	}
	if len(superseded) == 0 {
		return nil
	}

	rows, err := g.queryRows(ctx, tx, g.table.recordSQL, superseded)
	if err != nil {
		return err
	}
	recordByKey := map[string][]byte{}
	var key string
	var record []byte
	_, err = pgx.ForEachRow(rows, []any{&key, &record}, func() error {
		recordByKey[key] = record
		return nil
	})
	if err != nil {
		return err
	}
	for _, c := range superseded {
		if err := json.Unmarshal(recordByKey[c.key], g.table.getResultField(&c.result)); err != nil {
			return err
		}
	}
	return nil
}

// queryRows selects the key, then columnsSQL, from the stored rows that changes target.
func (g changeGroup) queryRows(ctx context.Context, tx *database.UserTx, columnsSQL string, changes []*change) (pgx.Rows, error) {
	keys := make([]string, len(changes))
	for i, c := range changes {
		keys[i] = c.key
	}
	// LATERAL with LIMIT forces one index lookup per key. With = ANY, stale statistics during a bulk
	// import make the planner scan all of the user's rows for every batch.
	return tx.Query(ctx, fmt.Sprintf(`
		SELECT requested_key, stored.*
		FROM unnest($2::text[]) AS requested_key,
		LATERAL (SELECT %s FROM %s WHERE user_id = $1 AND %s = requested_key::%s LIMIT 1) AS stored`,
		columnsSQL, g.table.name, g.table.keyColumn, g.table.keyType),
		tx.UserID, keys)
}
