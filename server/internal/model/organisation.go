package model

import (
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
)

// Organisation is the tenant that owns every synced row.
type Organisation struct {
	ID          uuid.UUID
	Name        string
	LogoBlobKey *string
	CreatedAt   time.Time
}

// Membership is a synced row. An invitation has no UserID or DisplayName; an active membership
// carries a copy of its user's Email and DisplayName, so that a pull needs no join.
type Membership struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	UserID          *uuid.UUID
	Email           string
	DisplayName     *string
	Role            api.Role
	Status          api.MembershipStatus
	InvitedAt       *time.Time
	CreatedAt       time.Time
	Deleted         bool
	ServerChangedAt time.Time
}

// InvitationMail is a requested invitation mail. It is pending while SentAt is nil.
type InvitationMail struct {
	ID           uuid.UUID
	MembershipID uuid.UUID
	InvitedBy    uuid.UUID
	CreatedAt    time.Time
	SentAt       *time.Time
}
