package recordsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestAPageOmitsAChangeCommittedDuringThePull(t *testing.T) {
	owner := newOwner(t)
	db := owner.Server.DB
	earlierProject := owner.CreateProject()
	// The lock suspends the pull after its first statement, which reads the role.
	blocker := db.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec(`LOCK TABLE strokes`).Error)
	pages := make(chan apptest.Page, 1)
	go func() {
		defer close(pages)
		pages <- owner.PullAll()
	}()
	apptest.WaitUntil(t, "the pull waits for the lock", func() bool {
		var isWaiting bool
		require.NoError(t, db.Raw(`
			SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`).Scan(&isWaiting).Error)
		return isWaiting
	})

	owner.CreateProject()
	require.NoError(t, blocker.Rollback().Error)

	assert.Equal(t, []api.Project{earlierProject}, (<-pages).Projects)
}
