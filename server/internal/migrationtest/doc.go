// Package migrationtest checks that the migrations keep a stored database and its media readable.
// It has only tests.
package migrationtest
