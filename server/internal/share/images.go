package share

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

const (
	// ImageURLLifetime is the longest time for which an image URL is valid.
	ImageURLLifetime = 15 * time.Minute
	// imageExpiryStep keeps URLs equal between page loads, so that the browser's cache serves them.
	imageExpiryStep = 5 * time.Minute
	// signatureByteCount is 128 bits. Signatures do not compress, and a page holds two per photo.
	signatureByteCount = 16
)

var (
	errImageURLInvalid = apierror.Forbidden("This image address has expired. Open the link again.")
	errImageNotShown   = apierror.NotFound("This photo is no longer on this link.")
)

func computeImageExpiry(now time.Time) int64 {
	return now.Truncate(imageExpiryStep).Add(ImageURLLifetime).Unix()
}

func (s *Service) buildImage(link Link, imageID uuid.UUID, expiry int64) api.LinkImage {
	buildURL := func(size api.RenditionSize) string {
		return fmt.Sprintf("%s/images/%s?size=%s&expires=%d&signature=%s",
			link.GetBasePath(), imageID, size, expiry, s.signImage(link, imageID, size, expiry))
	}
	return api.LinkImage{
		ID:           imageID,
		ThumbnailURL: buildURL(api.RenditionSizeThumbnail),
		DisplayURL:   buildURL(api.RenditionSizeDisplay),
	}
}

func (s *Service) signImage(link Link, imageID uuid.UUID, size api.RenditionSize, expiry int64) string {
	signature := s.imageKey.Sign(fmt.Sprintf("%s/%s/%s/%d", link.Token, imageID, size, expiry))
	return base64.RawURLEncoding.EncodeToString(signature[:signatureByteCount])
}

// OpenImage returns a rendition of the photo or fix photo with imageID, if the URL's parameters are
// signed and current and the link still reaches the image. The caller closes it.
func (s *Service) OpenImage(ctx context.Context, link Link, imageID uuid.UUID, parameters api.GetLinkImageParams) (*os.File, error) {
	expectedSignature := s.signImage(link, imageID, parameters.Size, parameters.Expires)
	if !hmac.Equal([]byte(parameters.Signature), []byte(expectedSignature)) || s.now().Unix() >= parameters.Expires {
		return nil, errImageURLInvalid
	}
	blobKey, err := findImageBlobKey(s.db.WithContext(ctx), link, imageID)
	if err != nil {
		return nil, err
	}
	return s.media.OpenRendition(ctx, link.OrgID, blobKey, parameters.Size)
}

func findImageBlobKey(db *gorm.DB, link Link, imageID uuid.UUID) (string, error) {
	for _, query := range []*gorm.DB{
		link.selectPhotos(db).Select("photos.blob_key").Where("photos.id = ?", imageID),
		link.selectFixPhotos(db).Select("attachments.blob_key").Where("attachments.id = ?", imageID),
	} {
		var blobKeys []string
		if err := query.Scan(&blobKeys).Error; err != nil {
			return "", fmt.Errorf("find image %s of link %s: %w", imageID, link.ID, err)
		}
		if len(blobKeys) > 0 {
			return blobKeys[0], nil
		}
	}
	return "", errImageNotShown
}

// OpenLogo returns a rendition of the organisation's logo. The caller closes it.
func (s *Service) OpenLogo(ctx context.Context, link Link) (*os.File, error) {
	if link.LogoBlobKey == nil {
		return nil, apierror.NotFound("This organisation has no logo.")
	}
	return s.media.OpenRendition(ctx, link.OrgID, *link.LogoBlobKey, api.RenditionSizeThumbnail)
}
