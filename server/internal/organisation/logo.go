package organisation

import (
	"github.com/oapi-codegen/nullable"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
)

// resolveLogo returns the key to store, or nil when blobKey is null.
func resolveLogo(tx *database.OrgTx, blobKey nullable.Nullable[api.BlobKey]) (*string, error) {
	if blobKey.IsNull() {
		return nil, nil
	}
	key := blobKey.MustGet()
	var blobCount int64
	if err := tx.Table("blobs").Where("key = ? AND org_id = ?", key, tx.OrgID).Count(&blobCount).Error; err != nil {
		return nil, err
	}
	if blobCount == 0 {
		return nil, apierror.InvalidRequest("logoBlobKey must be an image uploaded to this organisation.")
	}
	return &key, nil
}
