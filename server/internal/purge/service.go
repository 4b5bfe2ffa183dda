// Package purge erases what is no longer needed: the content of deleted records, old op ids and
// unreferenced blobs.
package purge

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// TaskPurgeRecords is the periodic task that runs Service.PurgeExpired.
const TaskPurgeRecords = "records:purge"

const (
	// appliedOpRetention must exceed the time that a device stays offline after losing a response.
	appliedOpRetention = 90 * 24 * time.Hour
	// unreferencedBlobRetention gives a device time to push the record of a file that it has
	// uploaded, and a backup time to copy the files that its database dump refers to.
	unreferencedBlobRetention = 30 * 24 * time.Hour
	// maxRowsPerStatement bounds the time for which a statement holds row locks.
	maxRowsPerStatement = 5000
)

// contentErasures maps each table to the assignments that leave only a tombstone and its parent id.
var contentErasures = map[string]string{
	"projects":         "name = '', site_ref = NULL",
	"galleries":        "name = ''",
	"photos":           "blob_key = NULL, lat = NULL, lng = NULL",
	"pins":             "x = 0, y = 0",
	"pin_tasks":        "title = NULL, room = NULL, trade = NULL, trade_key = NULL, assignee_user_id = NULL, due_date = NULL",
	"pin_events":       "client_name = NULL, trade = NULL, excerpt = NULL",
	"pin_notes":        "text = '', client_name = NULL",
	"attachments":      "file_name = '', blob_key = NULL",
	"strokes":          "points = '[]'",
	"share_links":      "label = '', trade = NULL, trade_key = NULL",
	"gallery_comments": "text = '', client_name = ''",
}

// BlobDeleter removes a blob's row and then its files.
type BlobDeleter interface {
	Delete(ctx context.Context, key string) error
}

// Service runs the purge.
type Service struct {
	db    *gorm.DB
	blobs BlobDeleter
	now   func() time.Time
}

// NewService returns a Service that deletes blobs through blobs.
func NewService(db *gorm.DB, blobs BlobDeleter, now func() time.Time) *Service {
	return &Service{db: db, blobs: blobs, now: now}
}

// PurgeExpired runs every purge step, even if one fails. It is idempotent.
func (s *Service) PurgeExpired(ctx context.Context) error {
	return errors.Join(s.eraseDeletedContent(ctx), s.deleteAppliedOps(ctx), s.deleteUnreferencedBlobs(ctx))
}

// eraseDeletedContent needs no organisation lock: a deleted row is never written again, and devices
// see no change.
func (s *Service) eraseDeletedContent(ctx context.Context) error {
	for table, assignments := range contentErasures {
		statement := fmt.Sprintf(`
			UPDATE %[1]s SET %[2]s, purge_at = NULL
			WHERE (id, org_id) IN (SELECT id, org_id FROM %[1]s WHERE purge_at <= ? LIMIT ?)`, table, assignments)
		for hasMore := true; hasMore; {
			result := s.db.WithContext(ctx).Exec(statement, s.now(), maxRowsPerStatement)
			if result.Error != nil {
				return fmt.Errorf("erase deleted content of %s: %w", table, result.Error)
			}
			hasMore = result.RowsAffected == maxRowsPerStatement
		}
	}
	return nil
}

func (s *Service) deleteAppliedOps(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec(`DELETE FROM applied_ops WHERE applied_at <= ?`, s.now().Add(-appliedOpRetention)).Error
	if err != nil {
		return fmt.Errorf("delete applied ops: %w", err)
	}
	return nil
}

// deleteUnreferencedBlobs counts a deleted record as a reference until its content is erased. If a
// push references a blob after the query, the foreign key makes that blob's deletion fail.
func (s *Service) deleteUnreferencedBlobs(ctx context.Context) error {
	var keys []string
	err := s.db.WithContext(ctx).Raw(`
		SELECT key FROM blobs
		WHERE COALESCE(released_at, created_at) <= ?
			AND NOT EXISTS (SELECT FROM photos WHERE blob_key = blobs.key)
			AND NOT EXISTS (SELECT FROM attachments WHERE blob_key = blobs.key)
			AND NOT EXISTS (SELECT FROM sign_offs WHERE snapshot_blob_key = blobs.key)
			AND NOT EXISTS (SELECT FROM sign_offs WHERE certificate_blob_key = blobs.key)
			AND NOT EXISTS (SELECT FROM organisations WHERE logo_blob_key = blobs.key)`,
		s.now().Add(-unreferencedBlobRetention)).Scan(&keys).Error
	if err != nil {
		return fmt.Errorf("list unreferenced blobs: %w", err)
	}
	var errs []error
	for _, key := range keys {
		errs = append(errs, s.blobs.Delete(ctx, key))
	}
	return errors.Join(errs...)
}
