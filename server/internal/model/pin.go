package model

import (
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
)

type Pin struct {
	Record
	ProjectID uuid.UUID
	PhotoID   uuid.UUID
	// Number is unique within the photo.
	Number int
	// SnagNumber is unique within the project. FormatSnagReference gives its display form.
	SnagNumber int
	X          float64
	Y          float64
	Status     api.PinStatus
	ResolvedBy *uuid.UUID
	ResolvedAt *time.Time
	CreatedBy  uuid.UUID
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
}

// PinTask holds a pin's details and has the pin's id. Every pin has one.
type PinTask struct {
	Record
	Title *string
	Room  *string
	Trade *string
	// TradeKey is FoldTrade(Trade).
	TradeKey       *string
	AssigneeUserID *uuid.UUID
	// DueDate is midnight UTC of the day.
	DueDate   *time.Time `gorm:"type:date"`
	Priority  api.Priority
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// PinEvent is one entry of a pin's history, which is ordered by ServerChangedAt. The actor is
// ActorUserID, or ClientName with ShareLinkID.
type PinEvent struct {
	Record
	PinID          uuid.UUID
	Type           api.PinEventType
	ActorUserID    *uuid.UUID
	ClientName     *string
	ShareLinkID    *uuid.UUID
	AssigneeUserID *uuid.UUID
	Trade          *string
	// Excerpt is BuildExcerpt of the event's note.
	Excerpt   *string
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}

type PinNote struct {
	Record
	PinID        uuid.UUID
	Text         string
	Source       api.NoteSource
	AuthorUserID *uuid.UUID
	ClientName   *string
	ShareLinkID  *uuid.UUID
	IsShared     bool
	ReportsFix   bool
	RejectsFix   bool
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`
}

type Attachment struct {
	Record
	PinID     uuid.UUID
	FileName  string
	MimeType  string
	SizeBytes int64
	BlobKey   string
	Purpose   api.AttachmentPurpose
	// CreatedBy is nil on a fix photo, which has ShareLinkID and the fix report's NoteID.
	CreatedBy   *uuid.UUID
	ShareLinkID *uuid.UUID
	NoteID      *uuid.UUID
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
}
