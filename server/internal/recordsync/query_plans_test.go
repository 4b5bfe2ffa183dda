package recordsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
)

func TestPushReadsFewRowsPerOpWhileStatisticsAreStale(t *testing.T) {
	const opCount, noteCount = 8 * usualPhotoCount, 4 * usualPhotoCount
	owner := newOwner(t)
	db := owner.Server.DB
	createWork(owner)
	require.NoError(t, db.Exec(`VACUUM ANALYZE`).Error)

	newWorkspace(owner.Server, "builder@example.com", usualPhotoCount)

	// A connection reports its counters at the latest when it closes.
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxIdleConns(0)
	apptest.WaitUntil(t, "PostgreSQL has counted every note", func() bool {
		var insertedCount int
		require.NoError(t, db.Raw(`SELECT n_tup_ins FROM pg_stat_user_tables WHERE relname = 'pin_notes'`).Scan(&insertedCount).Error)
		return insertedCount > noteCount
	})
	var readCount int
	require.NoError(t, db.Raw(`
		SELECT (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes) + (SELECT sum(seq_tup_read) FROM pg_stat_user_tables)`).Scan(&readCount).Error)
	assert.Less(t, readCount, 5*opCount)
}
