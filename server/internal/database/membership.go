package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// FindRole returns the role of userID in orgID, or apierror.ErrNotMember. It takes no lock, so it
// authorises reads; writes use Writer.WriteAsMember.
func FindRole(ctx context.Context, db *gorm.DB, orgID, userID uuid.UUID) (api.Role, error) {
	var role api.Role
	err := db.WithContext(ctx).
		Raw(`SELECT role FROM memberships WHERE user_id = ? AND org_id = ? AND NOT deleted`, userID, orgID).
		Row().Scan(&role)
	if errors.Is(err, sql.ErrNoRows) {
		return "", apierror.ErrNotMember
	}
	if err != nil {
		return "", fmt.Errorf("read role: %w", err)
	}
	return role, nil
}
