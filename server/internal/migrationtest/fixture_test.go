package migrationtest

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/app"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/config"
	"snaglens/server/internal/database/databasetest"
	"snaglens/server/migrations"
)

// fixtureSchemaVersion is the last migration that had run when the fixture was dumped.
const fixtureSchemaVersion = 7

var (
	fixtureDirectory = filepath.Join("testdata", fmt.Sprintf("schema-%d", fixtureSchemaVersion))
	fixtureDumpedAt  = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)
)

// signInToFixture starts a server on the fixture, which applies every later migration, and returns
// the owner of the fixture's organisation.
func signInToFixture(t *testing.T) *apptest.Client {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t, func(options *app.Options) { restoreFixture(t, options.Config) })
	server.Clock.Advance(fixtureDumpedAt.Add(time.Hour).Sub(server.Clock.Now()))
	return server.SignIn("maya.patel@example.com")
}

func restoreFixture(t *testing.T, settings config.Config) {
	t.Helper()
	db := databasetest.Open(t, settings.DatabaseURL)
	pool, err := db.DB()
	require.NoError(t, err)
	require.NoError(t, db.Exec(`DROP SCHEMA public CASCADE; CREATE SCHEMA public`).Error)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), fixtureSchemaVersion)
	require.NoError(t, err)

	statements, err := os.ReadFile(filepath.Join(fixtureDirectory, "data.sql"))
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	require.NoError(t, os.CopyFS(settings.MediaDir, os.DirFS(filepath.Join(fixtureDirectory, "media"))))

	tables, err := db.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, db.Table(table).Count(&rowCount).Error)
		require.Positive(t, rowCount, "the fixture has no row in table %s", table)
	}
}
