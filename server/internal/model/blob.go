package model

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// Limits of an image that has renditions.
const (
	// MaxImagePixelCount admits a 48-megapixel phone photo.
	MaxImagePixelCount = 50_000_000
	// MaxDecodedImageBytes bounds the memory of one decode, and of all that a process runs at once.
	MaxDecodedImageBytes = 200_000_000
	// maxImageEdgeLength bounds the resampling filter's tables, which grow with the edge.
	maxImageEdgeLength = 65_535
)

// Blob describes an immutable stored file.
type Blob struct {
	Key      string `gorm:"primaryKey"`
	OrgID    uuid.UUID
	UploadID *uuid.UUID
	// MimeType comes from the file's bytes, never from the client.
	MimeType  string
	SizeBytes int64
	// Width and Height are as stored, before EXIF orientation, or 0 if the format is not supported.
	Width  int
	Height int
	// DecodedSizeBytes estimates the memory that the decoder needs for an image.
	DecodedSizeBytes int64
	// IsImage is true for a still JPEG, PNG or WebP that exceeds no limit.
	IsImage   bool
	CreatedAt time.Time
}

// GetPixelCount returns Width times Height.
func (b Blob) GetPixelCount() int64 {
	return int64(b.Width) * int64(b.Height)
}

// ValidateImage returns an *apierror.Error that names the cause if the blob has no renditions.
func (b Blob) ValidateImage() error {
	if b.IsImage {
		return nil
	}
	message := cmp.Or(b.DescribeExceededLimit(), fmt.Sprintf("This file (%s) can't be used as a photo. Use a still JPEG, PNG or WebP image.", b.MimeType))
	return apierror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia, message)
}

// DescribeExceededLimit returns a message for the user, or an empty string if no limit is exceeded.
func (b Blob) DescribeExceededLimit() string {
	switch {
	case b.GetPixelCount() > MaxImagePixelCount:
		return fmt.Sprintf("This image is %d × %d pixels. The limit is %d megapixels.", b.Width, b.Height, MaxImagePixelCount/1_000_000)
	case max(b.Width, b.Height) > maxImageEdgeLength:
		return fmt.Sprintf("This image is %d × %d pixels. The longest side can be %d pixels.", b.Width, b.Height, maxImageEdgeLength)
	case b.DecodedSizeBytes > MaxDecodedImageBytes:
		return fmt.Sprintf("This image is %d × %d pixels, which is too large for its format. Use a smaller copy.", b.Width, b.Height)
	default:
		return ""
	}
}
