package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
)

// pushTombstones stores catches that queue no weather job, since a job would read rows too.
func pushTombstones(client *testserver.Client, catchCount int) {
	for range catchCount / 500 {
		changes := testserver.NewCatchChanges(500)
		for _, change := range changes {
			change.Catch.DeletedAt = &baseTime
		}
		client.PushChanges(changes...)
	}
}

func TestSyncReadsLinearRowCountWithStaleStatistics(t *testing.T) {
	const catchCount = 4000
	server := testserver.Start(t)
	pushTombstones(server.CreateFreeUser(), 500)
	server.ExecSQL(`ALTER TABLE catches SET (autovacuum_enabled = false); ANALYZE catches`)
	importer := server.CreateFreeUser()

	pushTombstones(importer, catchCount)
	importer.PullAll()

	// A backend reports its statistics at the latest when it exits.
	server.Stop()
	server.Pool.Reset()
	var readRowCount int
	testserver.WaitUntil(t, "the pull's statistics are reported", func() bool {
		row := server.Pool.QueryRow(t.Context(), `SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_user_tables WHERE relname = 'catches'`)
		require.NoError(t, row.Scan(&readRowCount))
		return readRowCount >= catchCount
	})
	require.Less(t, readRowCount, 2*catchCount)
}
