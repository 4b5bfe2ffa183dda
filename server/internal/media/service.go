// Package media stores uploaded files and derives JPEG renditions from the images among them.
package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"syscall"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/jobs"
	"snaglens/server/internal/model"
)

// Task types.
const (
	TaskBuildRenditions      = "media:build-renditions"
	TaskPurgeIncompleteFiles = "media:purge-incomplete-files"
)

var (
	// ErrBlobNotFound also answers a request for a blob of another organisation.
	ErrBlobNotFound = apierror.NotFound("This file is not available.")

	errStorageFull = apierror.New(http.StatusInsufficientStorage, api.ErrorCodeStorageFull, "The server has run out of storage space.")
)

// Service stores and reads blobs.
type Service struct {
	db      *gorm.DB
	storage *Storage
	queue   *jobs.Queue
	now     func() time.Time
	// decodedBytes bounds the images being decoded at once, and so memory and CPU use.
	decodedBytes    *semaphore.Weighted
	renditionBuilds singleflight.Group
}

// NewService returns a Service that enqueues TaskBuildRenditions on queue.
func NewService(db *gorm.DB, storage *Storage, queue *jobs.Queue, now func() time.Time) *Service {
	return &Service{
		db:           db,
		storage:      storage,
		queue:        queue,
		now:          now,
		decodedBytes: semaphore.NewWeighted(model.MaxDecodedImageBytes),
	}
}

// Save stores content as a new blob. It applies no size limit; Upload does.
func (s *Service) Save(ctx context.Context, orgID uuid.UUID, content io.Reader) (model.Blob, error) {
	return s.save(ctx, orgID, nil, content)
}

// save writes the file before the row, so every key that a caller learns has a complete file.
func (s *Service) save(ctx context.Context, orgID uuid.UUID, uploadID *uuid.UUID, content io.Reader) (model.Blob, error) {
	blob := model.Blob{Key: rand.Text(), OrgID: orgID, UploadID: uploadID, CreatedAt: s.now()}
	path := s.storage.getBlobPath(blob.Key)
	var err error
	if blob.SizeBytes, err = s.storage.writeFile(path, content); err != nil {
		return model.Blob{}, wrapStorageError(err)
	}
	if err := inspectFile(path, &blob); err != nil {
		return model.Blob{}, errors.Join(err, s.storage.removeBlob(blob.Key))
	}

	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&blob)
	if result.Error != nil {
		// The file stays: the row may have been committed before the connection failed.
		return model.Blob{}, fmt.Errorf("insert blob: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		// A concurrent request completed the same upload first.
		if err := s.storage.removeBlob(blob.Key); err != nil {
			return model.Blob{}, err
		}
		return s.findUploadedBlob(ctx, orgID, uploadID)
	}
	if blob.IsImage {
		s.queue.EnqueueWithLowPriority(ctx, TaskBuildRenditions, blob.Key)
	}
	return blob, nil
}

// Find returns the blob of orgID with key, or ErrBlobNotFound.
func (s *Service) Find(ctx context.Context, orgID uuid.UUID, key string) (model.Blob, error) {
	return s.findBlob(ctx, "key = ? AND org_id = ?", key, orgID)
}

// FindForMember returns the blob with key if userID is a member of its organisation.
func (s *Service) FindForMember(ctx context.Context, userID uuid.UUID, key string) (model.Blob, error) {
	blob, err := s.findBlob(ctx, "key = ?", key)
	if err != nil {
		return model.Blob{}, err
	}
	_, err = database.FindRole(ctx, s.db, blob.OrgID, userID)
	if errors.Is(err, apierror.ErrNotMember) {
		return model.Blob{}, ErrBlobNotFound
	}
	return blob, err
}

// Open returns the stored file, EXIF included. The caller closes it.
func (s *Service) Open(ctx context.Context, orgID uuid.UUID, key string) (*os.File, error) {
	blob, err := s.Find(ctx, orgID, key)
	if err != nil {
		return nil, err
	}
	return s.OpenBlob(blob)
}

// OpenBlob is Open for a blob that the caller has already found.
func (s *Service) OpenBlob(blob model.Blob) (*os.File, error) {
	return os.Open(s.storage.getBlobPath(blob.Key))
}

// Delete removes a blob's row and then its files. Only the purge jobs call it.
func (s *Service) Delete(ctx context.Context, key string) error {
	if err := s.db.WithContext(ctx).Delete(&model.Blob{Key: key}).Error; err != nil {
		return fmt.Errorf("delete blob: %w", err)
	}
	return s.storage.removeBlob(key)
}

func (s *Service) findBlob(ctx context.Context, condition string, values ...any) (model.Blob, error) {
	var blob model.Blob
	err := s.db.WithContext(ctx).Where(condition, values...).Take(&blob).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return blob, ErrBlobNotFound
	}
	return blob, err
}

func wrapStorageError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return errStorageFull.WithCause(err)
	}
	return fmt.Errorf("write media file: %w", err)
}
