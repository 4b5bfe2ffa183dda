package model

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// MaxImagePixelCount bounds the memory of one decode. It admits a 48-megapixel phone photo.
const MaxImagePixelCount = 50_000_000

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
	// IsImage is true for a still JPEG, PNG or WebP within MaxImagePixelCount.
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
	message := fmt.Sprintf("This file (%s) can't be used as a photo. Use a still JPEG, PNG or WebP image.", b.MimeType)
	if b.GetPixelCount() > MaxImagePixelCount {
		message = fmt.Sprintf("This image is %d × %d pixels. The limit is %d megapixels.", b.Width, b.Height, MaxImagePixelCount/1_000_000)
	}
	return apierror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia, message)
}
