package model

import (
	"time"

	"github.com/google/uuid"
)

// Record holds the columns that every synced record has. An id is unique only within its
// organisation, so every query and join must also match org_id.
type Record struct {
	ID    uuid.UUID `gorm:"primaryKey"`
	OrgID uuid.UUID `gorm:"primaryKey"`
	// Deleted is also set on every descendant of a deleted record.
	Deleted bool
	// PurgeAt is the time at which a deleted record's content is erased. It is nil afterwards.
	PurgeAt         *time.Time
	ServerChangedAt time.Time
}

// GetRecord gives generic code access to the embedded Record.
func (r *Record) GetRecord() *Record { return r }

// AppliedOp marks an op id as applied, so that a replay changes nothing.
type AppliedOp struct {
	ID        uuid.UUID `gorm:"primaryKey"`
	OrgID     uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	AppliedAt time.Time
}
