package organisation

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

var (
	errMembershipNotFound = apierror.NotFound("This member or invitation no longer exists.")
	errLastOwner          = apierror.New(http.StatusConflict, api.ErrorCodeLastOwner, "An organisation needs an owner. Make someone else an owner first.")
)

// ListMembers returns the members and pending invitations, oldest first.
func (s *Service) ListMembers(ctx context.Context, orgID, userID uuid.UUID) ([]api.Member, error) {
	if _, err := database.FindRole(ctx, s.db, orgID, userID); err != nil {
		return nil, err
	}
	var memberships []model.Membership
	if err := s.db.WithContext(ctx).Order("created_at, id").Find(&memberships, "org_id = ? AND NOT deleted", orgID).Error; err != nil {
		return nil, err
	}
	members := make([]api.Member, len(memberships))
	for index, membership := range memberships {
		members[index] = ToAPIMember(membership)
	}
	return members, nil
}

// ChangeRole sets the role of a member or an invitation. Only an owner may.
func (s *Service) ChangeRole(ctx context.Context, orgID, userID, membershipID uuid.UUID, role api.Role) (api.Member, error) {
	var membership model.Membership
	err := s.writeAsOwner(ctx, orgID, userID, func(tx *database.OrgTx) (err error) {
		if membership, err = findMembership(tx, membershipID); err != nil {
			return err
		}
		if role != api.RoleOwner {
			if err := checkOwnerRemains(tx, membership); err != nil {
				return err
			}
		}
		membership.Role = role
		return saveMembership(tx, &membership)
	})
	return ToAPIMember(membership), err
}

// RemoveMember lets an owner remove a member or cancel an invitation, and lets anyone leave or
// decline their own.
func (s *Service) RemoveMember(ctx context.Context, orgID, userID, membershipID uuid.UUID) error {
	var membership model.Membership
	err := s.writer.Write(ctx, orgID, func(tx *database.OrgTx) (err error) {
		if err := authoriseRemoval(ctx, tx, userID, membershipID); err != nil {
			return err
		}
		if membership, err = findMembership(tx, membershipID); err != nil {
			return err
		}
		if err := checkOwnerRemains(tx, membership); err != nil {
			return err
		}
		return deleteMembership(tx, membership)
	})
	if errors.Is(err, database.ErrOrganisationNotFound) {
		return apierror.ErrNotMember
	}
	if err == nil && membership.UserID != nil {
		s.notifier.NotifyUser(orgID, *membership.UserID)
	}
	return err
}

// ToAPIMember returns the response form of a membership that is not deleted.
func ToAPIMember(membership model.Membership) api.Member {
	return api.Member{
		ID:              membership.ID,
		UserID:          membership.UserID,
		DisplayName:     membership.DisplayName,
		Email:           membership.Email,
		Role:            membership.Role,
		Status:          membership.Status,
		InvitedAt:       membership.InvitedAt,
		ServerChangedAt: database.FormatChangeCursor(membership.ServerChangedAt),
	}
}

func authoriseRemoval(ctx context.Context, tx *database.OrgTx, userID, membershipID uuid.UUID) error {
	var ownCount int64
	err := tx.Model(&model.Membership{}).
		Where("id = ? AND org_id = ? AND NOT deleted AND email = (SELECT email FROM users WHERE id = ?)", membershipID, tx.OrgID, userID).
		Count(&ownCount).Error
	if err != nil || ownCount > 0 {
		return err
	}
	role, err := database.FindRole(ctx, tx.DB, tx.OrgID, userID)
	if err != nil {
		return err
	}
	return authoriseManagement(role)
}

// checkOwnerRemains returns errLastOwner if membership is the only active owner. The organisation
// lock keeps two owners from both passing the check.
func checkOwnerRemains(tx *database.OrgTx, membership model.Membership) error {
	if membership.Role != api.RoleOwner || membership.Status != api.MembershipStatusActive {
		return nil
	}
	var otherOwnerCount int64
	if err := selectOtherMembers(tx, membership).Where("role = ?", api.RoleOwner).Count(&otherOwnerCount).Error; err != nil {
		return err
	}
	if otherOwnerCount == 0 {
		return errLastOwner
	}
	return nil
}

func selectOtherMembers(tx *database.OrgTx, membership model.Membership) *gorm.DB {
	return tx.Model(&model.Membership{}).
		Where("org_id = ? AND id <> ? AND status = ? AND NOT deleted", tx.OrgID, membership.ID, api.MembershipStatusActive)
}

func findMembership(tx *database.OrgTx, membershipID uuid.UUID) (model.Membership, error) {
	var membership model.Membership
	err := tx.Take(&membership, "id = ? AND org_id = ? AND NOT deleted", membershipID, tx.OrgID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return membership, errMembershipNotFound
	}
	return membership, err
}

func saveMembership(tx *database.OrgTx, membership *model.Membership) error {
	membership.ServerChangedAt = tx.NextChangedAt()
	return tx.Save(membership).Error
}

// deleteMembership leaves a tombstone that holds no personal data.
func deleteMembership(tx *database.OrgTx, membership model.Membership) error {
	membership.Deleted = true
	membership.Email = ""
	membership.DisplayName = nil
	return saveMembership(tx, &membership)
}

// newMembershipID returns a time-ordered id, which breaks ties of created_at in creation order.
func newMembershipID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
