package datasync

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/account"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const maxPageSize = 500

var (
	snapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

	errEpochChanged = apierror.New(api.ErrorCodeSyncEpochChanged, "since belongs to another sync epoch")
)

// page is an api.PullPage whose records are still the JSON text that PostgreSQL returned.
type page struct {
	Cursor  cursor   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
	User    api.User `json:"user"`
	records [len(pullTables)][][]byte
}

// readPage reads the records after since from one snapshot.
func readPage(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, since cursor) (*page, error) {
	result := &page{Cursor: since}
	err := pgx.BeginTxFunc(ctx, pool, snapshotOptions, func(tx pgx.Tx) error {
		var err error
		if result.User, err = account.GetUser(ctx, tx, userID); err != nil {
			return err
		}
		if result.Cursor.Epoch, err = checkEpoch(ctx, tx, userID, since); err != nil {
			return err
		}
		remainingCount := maxPageSize
		for tableIndex, table := range pullTables {
			if err := result.readRecords(ctx, tx, tableIndex, min(remainingCount, table.maxRowsPerPage)); err != nil {
				return fmt.Errorf("read %s: %w", table.name, err)
			}
			remainingCount -= len(result.records[tableIndex])
		}
		return nil
	})
	return result, err
}

// checkEpoch returns the current epoch if since belongs to it. A cursor beyond the user's revision
// also fails: it reveals a restore after which the epoch was not rotated.
func checkEpoch(ctx context.Context, tx pgx.Tx, userID uuid.UUID, since cursor) (uuid.UUID, error) {
	var epoch uuid.UUID
	var userRevision int64
	err := tx.QueryRow(ctx, `SELECT epoch, revision FROM sync_epoch, users WHERE users.id = $1`,
		userID).Scan(&epoch, &userRevision)
	if err != nil {
		return uuid.Nil, fmt.Errorf("read the sync epoch: %w", err)
	}
	if since != (cursor{}) && (since.Epoch != epoch || slices.Max(since.Revisions[:]) > userRevision) {
		return uuid.Nil, errEpochChanged
	}
	return epoch, nil
}

// readRecords adds up to limit records of one table to the page and advances its cursor.
func (p *page) readRecords(ctx context.Context, tx pgx.Tx, tableIndex, limit int) error {
	table := pullTables[tableIndex]
	// revision > 0 selects the partial index. The subquery hides the limit from the planner, which
	// otherwise sorts the user's whole history for each page when it underestimates that history.
	rows, err := tx.Query(ctx, fmt.Sprintf(`
		SELECT revision, %s FROM %s
		WHERE user_id = $1 AND revision > 0 AND revision > $2
		ORDER BY revision LIMIT (SELECT $3::integer)`,
		table.recordSQL, table.name),
		p.User.ID, p.Cursor.Revisions[tableIndex], limit+1)
	if err != nil {
		return err
	}
	var revision int64
	var record []byte
	_, err = pgx.ForEachRow(rows, []any{&revision, &record}, func() error {
		if len(p.records[tableIndex]) == limit {
			p.HasMore = true
			return nil
		}
		p.records[tableIndex] = append(p.records[tableIndex], record)
		p.Cursor.Revisions[tableIndex] = revision
		return nil
	})
	return err
}

// VisitPullChangesResponse implements api.PullChangesResponseObject. It writes the records itself,
// because encoding/json would parse each one again to validate it.
func (p *page) VisitPullChangesResponse(w http.ResponseWriter) error {
	envelope, err := json.Marshal(p)
	if err != nil {
		return err
	}
	body := bytes.NewBuffer(bytes.TrimSuffix(envelope, []byte("}")))
	for tableIndex, table := range pullTables {
		fmt.Fprintf(body, `,%q:[%s]`, table.pageField, bytes.Join(p.records[tableIndex], []byte(",")))
	}
	body.WriteByte('}')

	w.Header().Set("Content-Type", "application/json")
	_, err = body.WriteTo(w)
	return err
}
