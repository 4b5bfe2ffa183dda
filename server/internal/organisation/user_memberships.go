package organisation

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

// ListUserMemberships returns the user's memberships and pending invitations, oldest first.
func ListUserMemberships(db *gorm.DB, user model.User) ([]api.Membership, error) {
	memberships := []api.Membership{}
	err := selectUserMemberships(db, user).Order("m.created_at, m.id").Find(&memberships).Error
	return memberships, err
}

// CopyDisplayName writes the display name of user, whose row tx has locked, to their memberships.
func CopyDisplayName(tx *database.Tx, user model.User) error {
	return forEachMembership(tx, user.ID, func(orgTx *database.OrgTx, membership model.Membership) error {
		membership.DisplayName = &user.DisplayName
		return saveMembership(orgTx, &membership)
	})
}

// RemoveUser ends every membership of a user whose row tx has locked, and deletes the organisations
// that have no other member. It fails if another one would be left without an owner.
func RemoveUser(tx *database.Tx, userID uuid.UUID) error {
	return forEachMembership(tx, userID, func(orgTx *database.OrgTx, membership model.Membership) error {
		organisation := model.Organisation{ID: orgTx.OrgID}
		if err := orgTx.Take(&organisation).Error; err != nil {
			return err
		}
		var otherMemberCount int64
		if err := selectOtherMembers(orgTx, membership).Count(&otherMemberCount).Error; err != nil {
			return err
		}
		if otherMemberCount == 0 {
			if err := releaseBlobs(orgTx, "org_id = ?", organisation.ID); err != nil {
				return err
			}
			return orgTx.Delete(&organisation).Error
		}
		err := checkOwnerRemains(orgTx, membership)
		if errors.Is(err, errLastOwner) {
			message := fmt.Sprintf("You are the only owner of %s. Make someone else an owner first.", organisation.Name)
			return apierror.New(http.StatusConflict, api.ErrorCodeLastOwner, message)
		}
		if err != nil {
			return err
		}
		return deleteMembership(orgTx, membership)
	})
}

func selectUserMemberships(db *gorm.DB, user model.User) *gorm.DB {
	return db.Table("memberships m").
		Select("m.id, m.org_id, o.name AS org_name, o.logo_blob_key AS org_logo_blob_key, m.role, m.status").
		Joins("JOIN organisations o ON o.id = m.org_id").
		Where("m.email = ? AND NOT m.deleted", user.Email)
}

// forEachMembership visits the user's active memberships, each under its organisation's lock.
func forEachMembership(tx *database.Tx, userID uuid.UUID, visit func(*database.OrgTx, model.Membership) error) error {
	var candidates []model.Membership
	if err := tx.Order("org_id").Find(&candidates, "user_id = ? AND NOT deleted", userID).Error; err != nil {
		return err
	}
	for _, candidate := range candidates {
		orgTx, membership, err := lockMembership(tx, candidate.OrgID, candidate.ID)
		if errors.Is(err, errMembershipNotFound) {
			// An owner removed the user while this transaction waited for the lock.
			continue
		}
		if err != nil {
			return err
		}
		if err := visit(orgTx, membership); err != nil {
			return err
		}
	}
	return nil
}

// lockMembership locks orgID and reads the membership as it is inside that lock.
func lockMembership(tx *database.Tx, orgID, membershipID uuid.UUID) (*database.OrgTx, model.Membership, error) {
	orgTx, err := tx.LockOrganisation(orgID)
	if errors.Is(err, database.ErrOrganisationNotFound) {
		err = errMembershipNotFound
	}
	if err != nil {
		return nil, model.Membership{}, err
	}
	membership, err := findMembership(orgTx, membershipID)
	return orgTx, membership, err
}
