package organisation

import (
	"errors"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

// resolveLogo returns the key to store, or nil when blobKey is null.
func resolveLogo(tx *database.OrgTx, blobKey nullable.Nullable[api.BlobKey]) (*string, error) {
	if blobKey.IsNull() {
		return nil, nil
	}
	var blob model.Blob
	err := tx.Take(&blob, "key = ? AND org_id = ?", blobKey.MustGet(), tx.OrgID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.InvalidRequest("logoBlobKey must name a file uploaded to this organisation.")
	}
	if err != nil {
		return nil, err
	}
	return &blob.Key, blob.ValidateImage()
}

// releaseBlobs restarts the retention period of the blobs that condition selects. Without it, the
// purge would delete an old blob as soon as its last reference is gone.
func releaseBlobs(tx *database.OrgTx, condition string, value any) error {
	return tx.Model(&model.Blob{}).Where(condition, value).Update("released_at", tx.Now).Error
}
