package database_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/database"
	"snaglens/server/internal/database/databasetest"
	"snaglens/server/internal/model"
	"snaglens/server/internal/organisation"
)

// writerFixture is a Writer on a database with one organisation and its owner.
type writerFixture struct {
	*database.Writer
	db             *gorm.DB
	now            time.Time
	orgID, userID  uuid.UUID
	notifiedOrgIDs []uuid.UUID
}

func (f *writerFixture) NotifyChange(orgID uuid.UUID) {
	f.notifiedOrgIDs = append(f.notifiedOrgIDs, orgID)
}

func newWriterFixture(t *testing.T) *writerFixture {
	t.Helper()
	fixture := &writerFixture{db: databasetest.New(t), now: time.Date(2030, 1, 2, 3, 4, 5, 0, time.UTC), userID: uuid.New()}
	fixture.Writer = database.NewWriter(fixture.db, func() time.Time { return fixture.now }, fixture)
	owner := model.User{ID: fixture.userID, Email: "olivia@example.com", DisplayName: "Olivia"}
	require.NoError(t, fixture.db.Create(&owner).Error)
	require.NoError(t, fixture.Transact(t.Context(), func(tx *database.Tx) error {
		created, err := organisation.CreateWithOwner(tx, "Builders", owner, fixture.now)
		fixture.orgID = created.ID
		return err
	}))
	fixture.notifiedOrgIDs = nil
	return fixture
}

func (f *writerFixture) takeCursor(t *testing.T) (cursor string) {
	t.Helper()
	require.NoError(t, f.Write(t.Context(), f.orgID, func(tx *database.OrgTx) error {
		cursor = database.FormatChangeCursor(tx.NextChangedAt())
		return nil
	}))
	return cursor
}

// readRoleAfterWaiting starts WriteAsMember while another transaction holds the lock and executes
// statement, and returns what WriteAsMember sees once that transaction commits.
func (f *writerFixture) readRoleAfterWaiting(t *testing.T, statement string) (api.Role, error) {
	t.Helper()
	var observedRole api.Role
	result := make(chan error, 1)
	require.NoError(t, f.Write(t.Context(), f.orgID, func(tx *database.OrgTx) error {
		go func() {
			result <- f.WriteAsMember(t.Context(), f.orgID, f.userID, func(_ *database.OrgTx, role api.Role) error {
				observedRole = role
				return nil
			})
		}()
		apptest.WaitUntil(t, "the second transaction waits for the lock", func() bool {
			var waitingCount int64
			require.NoError(t, f.db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error)
			return waitingCount > 0
		})
		return tx.Exec(statement).Error
	}))
	err := <-result
	return observedRole, err
}

func TestChangedAtFollowsClock(t *testing.T) {
	fixture := newWriterFixture(t)

	fixture.now = fixture.now.Add(time.Second)

	assert.Equal(t, "2030-01-02T03:04:06.000000Z", fixture.takeCursor(t))
}

func TestChangedAtIncreasesWhenClockGoesBack(t *testing.T) {
	fixture := newWriterFixture(t)

	fixture.now = fixture.now.Add(-time.Hour)

	assert.Equal(t, "2030-01-02T03:04:05.000001Z", fixture.takeCursor(t))
	assert.Equal(t, "2030-01-02T03:04:05.000002Z", fixture.takeCursor(t))
}

func TestOnlyCommittedChangeNotifies(t *testing.T) {
	fixture := newWriterFixture(t)
	errRollback := errors.New("roll back")

	require.NoError(t, fixture.Write(t.Context(), fixture.orgID, func(*database.OrgTx) error { return nil }))
	require.ErrorIs(t, fixture.Write(t.Context(), fixture.orgID, func(tx *database.OrgTx) error {
		tx.NextChangedAt()
		return errRollback
	}), errRollback)
	fixture.takeCursor(t)

	assert.Equal(t, []uuid.UUID{fixture.orgID}, fixture.notifiedOrgIDs)
}

func TestWaitingWriterSeesDemotion(t *testing.T) {
	role, err := newWriterFixture(t).readRoleAfterWaiting(t, "UPDATE memberships SET role = 'viewer'")

	require.NoError(t, err)
	assert.Equal(t, api.RoleViewer, role)
}

func TestWaitingWriterSeesRemoval(t *testing.T) {
	_, err := newWriterFixture(t).readRoleAfterWaiting(t, "UPDATE memberships SET deleted = true")

	assert.ErrorIs(t, err, apierror.ErrNotMember)
}

func TestTimestampsAreReadInUTC(t *testing.T) {
	var timestamp time.Time

	require.NoError(t, databasetest.New(t).Raw("SELECT now()").Row().Scan(&timestamp))

	assert.Same(t, time.UTC, timestamp.Location())
}
