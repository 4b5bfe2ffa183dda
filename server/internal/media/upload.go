package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

// MaxUploadBytes is the largest file that Upload accepts.
const MaxUploadBytes = 25 << 20

// incompleteFileRetention is how long an interrupted upload can resume. Later it starts again.
const incompleteFileRetention = 7 * 24 * time.Hour

var errFileTooLarge = apierror.TooLarge("File too large (max 25 MB)")

// Upload is a whole file, or one part of a file if Part is set.
type Upload struct {
	OrgID   uuid.UUID
	UserID  uuid.UUID
	Part    *Part
	Content io.Reader
}

// Part locates an Upload's content in a larger file.
type Part struct {
	UploadID  uuid.UUID
	Offset    int64
	TotalSize int64
}

// UploadResult has a BlobKey once the file is complete, and until then the offset to continue from.
type UploadResult struct {
	BlobKey       string
	ReceivedBytes int64
}

// Upload stores a member's file or part.
func (s *Service) Upload(ctx context.Context, upload Upload) (UploadResult, error) {
	role, err := database.FindRole(ctx, s.db, upload.OrgID, upload.UserID)
	if err != nil {
		return UploadResult{}, err
	}
	if err := policy.Authorise(policy.Request{Role: role, Action: policy.EditContent}); err != nil {
		return UploadResult{}, err
	}
	if upload.Part != nil {
		return s.uploadPart(ctx, upload)
	}
	blob, err := s.Save(ctx, upload.OrgID, newUploadReader(upload.Content, MaxUploadBytes, errFileTooLarge))
	return UploadResult{BlobKey: blob.Key}, err
}

func (s *Service) uploadPart(ctx context.Context, upload Upload) (UploadResult, error) {
	part := upload.Part
	if part.TotalSize > MaxUploadBytes {
		return UploadResult{}, errFileTooLarge
	}
	if part.Offset < 0 || part.Offset > part.TotalSize {
		return UploadResult{}, apierror.InvalidRequest("offset must be between 0 and totalSize.")
	}
	if blob, err := s.findUploadedBlob(ctx, upload.OrgID, &part.UploadID); !errors.Is(err, ErrBlobNotFound) {
		return UploadResult{BlobKey: blob.Key}, err
	}

	path := s.storage.getPartPath(fmt.Sprintf("%s_%s_%d", upload.UserID, part.UploadID, part.TotalSize))
	content := newUploadReader(upload.Content, part.TotalSize-part.Offset, apierror.InvalidRequest("file extends past totalSize."))
	receivedBytes, err := s.storage.writePart(path, part.Offset, content)
	if err != nil {
		return UploadResult{}, wrapStorageError(err)
	}
	if receivedBytes < part.TotalSize {
		return UploadResult{ReceivedBytes: receivedBytes}, nil
	}
	return s.completeUpload(ctx, upload, path)
}

// completeUpload copies the assembled parts rather than renaming them, because a delayed request
// may still hold the file open for writing.
func (s *Service) completeUpload(ctx context.Context, upload Upload, path string) (UploadResult, error) {
	file, err := os.Open(path)
	if err != nil {
		return UploadResult{}, err
	}
	defer file.Close()

	// A concurrent request may have completed the upload and another begun a new file at path.
	if size, err := file.Seek(0, io.SeekEnd); err != nil || size < upload.Part.TotalSize {
		return UploadResult{ReceivedBytes: size}, err
	}
	blob, err := s.save(ctx, upload.OrgID, &upload.Part.UploadID, io.NewSectionReader(file, 0, upload.Part.TotalSize))
	if err != nil {
		return UploadResult{}, err
	}
	return UploadResult{BlobKey: blob.Key}, removeIfPresent(path)
}

func (s *Service) findUploadedBlob(ctx context.Context, orgID uuid.UUID, uploadID *uuid.UUID) (model.Blob, error) {
	return s.findBlob(ctx, "upload_id = ? AND org_id = ?", uploadID, orgID)
}

// PurgeIncompleteFiles deletes abandoned parts and the temporary files that a crash left.
func (s *Service) PurgeIncompleteFiles(context.Context) error {
	return s.storage.removeIncompleteFiles(s.now().Add(-incompleteFileRetention))
}
