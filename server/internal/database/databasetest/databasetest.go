// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snaglens/server/internal/database"
	"snaglens/server/migrations"
)

const defaultServerURL = "postgres://localhost/postgres"

// New returns a connection to a new database. The database is dropped if the test passes.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	return Open(t, CreateURL(t))
}

// Open connects to databaseURL for the duration of the test.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateURL clones the migrated template on the server at TEST_DATABASE_URL and returns the URL of
// the clone.
func CreateURL(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.MigratePool(ctx, pool)
}
