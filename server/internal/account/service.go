// Package account reads, changes and deletes a user's own account.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/organisation"
	"snaglens/server/internal/userinput"
)

// Service implements the /me routes.
type Service struct {
	db     *gorm.DB
	writer *database.Writer
	now    func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, writer *database.Writer, now func() time.Time) *Service {
	return &Service{db: db, writer: writer, now: now}
}

// GetMe returns the user with their memberships and the invitations addressed to them.
func (s *Service) GetMe(ctx context.Context, userID uuid.UUID) (api.Me, error) {
	db := s.db.WithContext(ctx)
	user := model.User{ID: userID}
	if err := db.Take(&user).Error; err != nil {
		return api.Me{}, fmt.Errorf("find user %s: %w", userID, err)
	}
	memberships, err := organisation.ListUserMemberships(db, user)
	return api.Me{User: ToAPIUser(user), Memberships: memberships}, err
}

// Update changes the fields that update holds. A new display name reaches every membership.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (api.User, error) {
	var user model.User
	err := s.writer.Transact(ctx, func(tx *database.Tx) (err error) {
		if user, err = tx.LockUser(userID); err != nil {
			return err
		}
		if update.ReceivesActivityMail != nil {
			user.ReceivesActivityMail = *update.ReceivesActivityMail
		}
		if update.DisplayName != nil {
			if user.DisplayName, err = userinput.ParseName("displayName", *update.DisplayName); err != nil {
				return err
			}
			if err := organisation.CopyDisplayName(tx, user); err != nil {
				return err
			}
		}
		return tx.Select("display_name", "receives_activity_mail").Updates(&user).Error
	})
	return ToAPIUser(user), err
}

// Delete ends the user's memberships and sessions and anonymises their row.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return s.writer.Transact(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockUser(userID); err != nil {
			return err
		}
		if err := organisation.RemoveUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&model.Session{}, "user_id = ?", userID).Error; err != nil {
			return err
		}
		anonymised := model.User{ID: userID, DisplayName: model.FormerMemberName, DeletedAt: new(s.now())}
		return tx.Select("email", "display_name", "receives_activity_mail", "deleted_at").Updates(&anonymised).Error
	})
}
