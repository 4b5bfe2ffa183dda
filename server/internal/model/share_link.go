package model

import (
	"time"

	"github.com/google/uuid"
)

// ShareLink covers one gallery, or the whole project when GalleryID is nil. Deleting either sets
// Revoked.
type ShareLink struct {
	Record
	ProjectID uuid.UUID
	GalleryID *uuid.UUID
	Token     string
	Label     string
	Trade     *string
	// TradeKey is FoldTrade(Trade). The link shows the pins whose PinTask.TradeKey equals it.
	TradeKey        *string
	AllowDownload   bool
	AllowFixReports bool
	AllowSignOff    bool
	Revoked         bool
	ExpiresAt       *time.Time
	LastViewedAt    *time.Time
	CommentCount    int
	CreatedBy       uuid.UUID
	CreatedAt       time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt       time.Time `gorm:"autoUpdateTime:false"`
}

// GalleryComment is a comment through a link that is not about one pin.
type GalleryComment struct {
	Record
	ShareLinkID uuid.UUID
	ClientName  string
	Text        string
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
}
