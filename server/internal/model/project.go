package model

import (
	"time"

	"github.com/google/uuid"
)

type Project struct {
	Record
	Name       string
	SiteRef    *string
	Archived   bool
	ArchivedAt *time.Time
	// LastSnagNumber is the highest Pin.SnagNumber ever assigned in the project.
	LastSnagNumber int
	CreatedBy      uuid.UUID
	UpdatedAt      time.Time `gorm:"autoUpdateTime:false"`
}

type Gallery struct {
	Record
	ProjectID uuid.UUID
	Name      string
	// CoverPhotoID may name a photo that has since been moved or deleted.
	CoverPhotoID *uuid.UUID
	CreatedBy    uuid.UUID
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

type Photo struct {
	Record
	ProjectID uuid.UUID
	GalleryID uuid.UUID
	BlobKey   string
	Width     int
	Height    int
	TakenAt   time.Time
	Lat       *float64
	Lng       *float64
	// LastPinNumber is the highest Pin.Number ever assigned on the photo.
	LastPinNumber int
	CreatedBy     uuid.UUID
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

type Stroke struct {
	Record
	PhotoID      uuid.UUID
	AuthorUserID uuid.UUID
	Colour       string
	// Width is in thousandths of the image's long edge.
	Width int
	// Points are [x, y] pairs in fractions of the image size.
	Points    [][]float64 `gorm:"serializer:json"`
	CreatedAt time.Time   `gorm:"autoCreateTime:false"`
}
