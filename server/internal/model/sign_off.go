package model

import (
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
)

// SignOff covers one gallery, or the whole project when GalleryID is nil. It is never deleted.
type SignOff struct {
	Record
	ProjectID uuid.UUID
	GalleryID *uuid.UUID
	// ScopeName is the gallery's or project's name when the sign-off was received.
	ScopeName     string
	SignerName    string
	SignerCompany *string
	SignerEmail   *string
	// Signature is a list of strokes, each a list of [x, y] fractions of the pad.
	Signature        [][][]float64 `gorm:"serializer:json"`
	Declaration      string
	ResolvedCount    int
	OutstandingCount int
	Method           api.SignOffMethod
	// CreatedBy is set for a sign-off in person, and ShareLinkID for one through a link.
	CreatedBy   *uuid.UUID
	ShareLinkID *uuid.UUID
	// SnapshotBlobKey names a blob that holds an api.SignOffSnapshot as JSON.
	SnapshotBlobKey string
	// SnapshotSHA256 and CertificateBlobKey are nil until the certificate is stored.
	SnapshotSHA256     *string `gorm:"column:snapshot_sha256"`
	CertificateBlobKey *string
	// CreatedAt is the time of the signature.
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
	ReceivedAt time.Time
}
