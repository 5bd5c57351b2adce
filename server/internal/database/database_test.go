package database_test

import (
	"errors"
	"io/fs"
	"slices"
	"testing"
	"testing/fstest"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"laydown/server/dev/testdb"
	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
	"laydown/server/migrations"
)

func queryValue[T any](t *testing.T, pool *pgxpool.Pool, sql string) T {
	var value T
	require.NoError(t, pool.QueryRow(t.Context(), sql).Scan(&value))
	return value
}

func insertUser(t *testing.T, pool *pgxpool.Pool) uuid.UUID {
	return queryValue[uuid.UUID](t, pool, `INSERT INTO users (email) VALUES ('angler@example.com') RETURNING id`)
}

// selectMigrations returns the up migrations from version 1 to lastVersion.
func selectMigrations(t *testing.T, lastVersion int) fs.FS {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	files := fstest.MapFS{}
	for _, name := range names[:lastVersion] {
		sql, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		files[name] = &fstest.MapFile{Data: sql}
	}
	return files
}

func TestMigrateAppliesOnlyPendingMigrations(t *testing.T) {
	pool := testdb.Connect(t, testdb.CreateEmpty(t))
	files := fstest.MapFS{"1_create.up.sql": {Data: []byte(`CREATE TABLE counter AS SELECT 1 AS value`)}}
	require.NoError(t, database.Migrate(t.Context(), pool, files))
	files["2_increment.up.sql"] = &fstest.MapFile{Data: []byte(`UPDATE counter SET value = value + 1`)}

	require.NoError(t, database.Migrate(t.Context(), pool, files))
	require.NoError(t, database.Migrate(t.Context(), pool, files))

	require.Equal(t, 2, queryValue[int](t, pool, `SELECT value FROM counter`))
}

func TestMigrateKeepsDataOfVersion3(t *testing.T) {
	pool := testdb.Connect(t, testdb.CreateEmpty(t))
	require.NoError(t, database.Migrate(t.Context(), pool, selectMigrations(t, 3)))
	userID := insertUser(t, pool)
	_, err := pool.Exec(t.Context(), `INSERT INTO sessions VALUES ('hash', $1, now() + interval '1 day')`, userID)
	require.NoError(t, err)
	const sessionSQL = `SELECT (users, sessions)::text FROM users JOIN sessions ON user_id = id`
	expectedSession := queryValue[string](t, pool, sessionSQL)

	require.NoError(t, database.Migrate(t.Context(), pool, migrations.Files))

	require.Equal(t, expectedSession, queryValue[string](t, pool, sessionSQL))
	require.Zero(t, queryValue[int](t, pool, `SELECT count(*) FROM deleted_account_tokens`))
}

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	pool := testdb.Connect(t, testdb.CreateEmpty(t))

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return database.Migrate(t.Context(), pool, migrations.Files) })
	}

	require.NoError(t, group.Wait())
}

func TestDownMigrationsDropEveryApplicationTable(t *testing.T) {
	pool := testdb.Open(t)
	names, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, name := range slices.Backward(names) {
		sql, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		_, err = pool.Exec(t.Context(), string(sql))
		require.NoError(t, err)
	}

	require.Equal(t, []string{"schema_migrations"}, queryValue[[]string](t, pool,
		`SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`))
}

func TestConnectErrorOmitsPassword(t *testing.T) {
	_, err := database.Connect(t.Context(), database.Config{URL: "postgres://laydown:se%cret@localhost/laydown"})

	require.EqualError(t, err, "DATABASE_URL is not a valid PostgreSQL connection string")
}

func TestConcurrentWritersAllocateDistinctRevisions(t *testing.T) {
	pool := testdb.Open(t)
	userID := insertUser(t, pool)

	var group errgroup.Group
	for range 20 {
		group.Go(func() error {
			return database.WithUserLock(t.Context(), pool, userID, func(tx *database.UserTx) error {
				tx.NextRevision()
				return nil
			})
		})
	}

	require.NoError(t, group.Wait())
	require.Equal(t, 20, queryValue[int](t, pool, `SELECT revision FROM users`))
}

func TestWriteAuthenticatedBeforeDeletionReportsDeletion(t *testing.T) {
	pool := testdb.Open(t)
	userID := insertUser(t, pool)
	_, err := pool.Exec(t.Context(), `DELETE FROM users`)
	require.NoError(t, err)

	err = database.WithUserLock(t.Context(), pool, userID, func(*database.UserTx) error { return nil })

	require.True(t, apierror.HasCode(err, api.ErrorCodeAccountDeleted), "got %v", err)
}

func TestFailedWriteRollsBack(t *testing.T) {
	pool := testdb.Open(t)
	expectedErr := errors.New("write failed")

	err := database.WithUserLock(t.Context(), pool, insertUser(t, pool), func(tx *database.UserTx) error {
		_, err := tx.Exec(t.Context(), `UPDATE users SET plan_credits_used = 1`)
		require.NoError(t, err)
		return expectedErr
	})

	require.ErrorIs(t, err, expectedErr)
	require.Zero(t, queryValue[int](t, pool, `SELECT plan_credits_used FROM users`))
}
