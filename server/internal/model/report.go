package model

import (
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
)

// Report is the state of one report job. The task queue only triggers its worker.
type Report struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	RequestedBy uuid.UUID
	Request     api.ReportRequest `gorm:"serializer:json"`
	FileName    string
	Status      api.ReportStatus
	Progress    float64
	// AttemptCount identifies the worker that may update a running report.
	AttemptCount int
	HeartbeatAt  time.Time
	BlobKey      *string
	CreatedAt    time.Time
}

// CertificateMail is a certificate that has yet to be mailed to Recipient.
type CertificateMail struct {
	SignOffID uuid.UUID `gorm:"primaryKey"`
	OrgID     uuid.UUID `gorm:"primaryKey"`
	Recipient string    `gorm:"primaryKey"`
	CreatedAt time.Time
}
