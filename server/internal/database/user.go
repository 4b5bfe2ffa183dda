package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
)

// LockForUpdate locks the selected rows without blocking inserts of rows that reference them.
var LockForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser locks and returns an account. A transaction that adds or rewrites the user's memberships
// calls it before it locks any organisation, so it cannot interleave with a rename or a deletion.
func (tx *Tx) LockUser(userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(LockForUpdate).Take(&user, "id = ? AND deleted_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, apierror.ErrUnauthorised
	}
	return user, err
}
