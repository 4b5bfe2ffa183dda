package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const unknownDatabaseCode = "3D000"

// prepareDatabase returns the URL of a database that exists, and a function to call at exit.
func prepareDatabase(ctx context.Context, databaseURL string, isTemporary bool) (string, func(), error) {
	target, err := url.Parse(databaseURL)
	if err != nil || target.Scheme == "" {
		return "", nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	if isTemporary {
		target.Path = "/snaglens_temporary_" + strings.ToLower(rand.Text())
	}
	if err := createDatabaseIfMissing(ctx, *target); err != nil {
		reason := strings.Join(strings.Fields(err.Error()), " ")
		return "", nil, fmt.Errorf("cannot use PostgreSQL at %s: start it, or set DATABASE_URL (%s)", target.Redacted(), reason)
	}
	release := func() {
		if !isTemporary {
			return
		}
		if err := runDatabaseStatement(context.WithoutCancel(ctx), *target, "DROP DATABASE %s WITH (FORCE)"); err != nil {
			fmt.Fprintln(os.Stderr, "drop temporary database:", err)
		}
	}
	return target.String(), release, nil
}

func createDatabaseIfMissing(ctx context.Context, target url.URL) error {
	connection, err := pgx.Connect(ctx, target.String())
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == unknownDatabaseCode {
		return runDatabaseStatement(ctx, target, "CREATE DATABASE %s")
	}
	return err
}

// runDatabaseStatement fills the name of the target database into statementFormat, and executes it
// from the maintenance database of the same server.
func runDatabaseStatement(ctx context.Context, target url.URL, statementFormat string) error {
	name := pgx.Identifier{strings.TrimPrefix(target.Path, "/")}
	target.Path = "/postgres"
	connection, err := pgx.Connect(ctx, target.String())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, name.Sanitize()))
	return err
}
