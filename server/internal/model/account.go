// Package model holds the GORM structs of the tables that the migrations define.
package model

import (
	"time"

	"github.com/google/uuid"
)

// FormerMemberName is the display name of a deleted account.
const FormerMemberName = "Former member"

// User is an account. A deleted account has DeletedAt, an empty Email and FormerMemberName.
type User struct {
	ID                   uuid.UUID
	Email                string
	DisplayName          string
	ReceivesActivityMail bool
	CreatedAt            time.Time
	DeletedAt            *time.Time
}

// Session is the row that a JWT names. Deleting it invalidates the JWT.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is one mailed code and link token, both stored as keyed hashes.
type SignInCode struct {
	ID                 uuid.UUID
	Email              string
	CodeHash           []byte
	TokenHash          []byte
	ClientNetwork      string
	FailedAttemptCount int
	IsConsumed         bool
	CreatedAt          time.Time
	ExpiresAt          time.Time
}
