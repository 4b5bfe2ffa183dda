package organisation

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
	"snaglens/server/internal/userinput"
)

// invitationMailLifetime is the rate limit window, and the time after which delivery is abandoned.
const invitationMailLifetime = 24 * time.Hour

var (
	mailLimitPerInviter    = ratelimit.Window{MaxCount: 300, Duration: invitationMailLifetime}
	mailLimitPerInvitation = ratelimit.Window{MaxCount: 5, Duration: invitationMailLifetime}

	errAlreadyMember = apierror.New(http.StatusConflict, api.ErrorCodeAlreadyMember, "This person is already a member or has been invited.")
)

// Invite creates an invitation and queues its mail. Only an owner may.
func (s *Service) Invite(ctx context.Context, orgID, userID uuid.UUID, invitation api.MemberInvitation) (api.Member, error) {
	return s.issueInvitation(ctx, orgID, userID, func(tx *database.OrgTx) (model.Membership, error) {
		email, err := userinput.ParseEmail(invitation.Email)
		if err != nil {
			return model.Membership{}, err
		}
		var existingCount int64
		err = tx.Model(&model.Membership{}).Where("email = ? AND org_id = ? AND NOT deleted", email, orgID).Count(&existingCount).Error
		if err != nil {
			return model.Membership{}, err
		}
		if existingCount > 0 {
			return model.Membership{}, errAlreadyMember
		}
		return model.Membership{
			ID:        newMembershipID(),
			OrgID:     orgID,
			Email:     email,
			Role:      invitation.Role,
			Status:    api.MembershipStatusInvited,
			CreatedAt: tx.Now,
		}, nil
	})
}

// ResendInvitation queues the mail of a pending invitation again. Only an owner may.
func (s *Service) ResendInvitation(ctx context.Context, orgID, userID, membershipID uuid.UUID) (api.Member, error) {
	return s.issueInvitation(ctx, orgID, userID, func(tx *database.OrgTx) (model.Membership, error) {
		membership, err := findMembership(tx, membershipID)
		if err == nil && membership.Status != api.MembershipStatusInvited {
			err = errAlreadyMember
		}
		return membership, err
	})
}

// AcceptInvitation activates an invitation addressed to the user. Repeating it changes nothing.
func (s *Service) AcceptInvitation(ctx context.Context, userID, membershipID uuid.UUID) (api.Membership, error) {
	var accepted api.Membership
	err := s.writer.Transact(ctx, func(tx *database.Tx) error {
		user, err := tx.LockUser(userID)
		if err != nil {
			return err
		}
		err = selectUserMemberships(tx.DB, user).Where("m.id = ?", membershipID).Take(&accepted).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errMembershipNotFound
		}
		if err != nil || accepted.Status == api.MembershipStatusActive {
			return err
		}
		orgTx, membership, err := lockMembership(tx, accepted.OrgID, membershipID)
		if err != nil {
			return err
		}
		membership.UserID = &user.ID
		membership.DisplayName = &user.DisplayName
		membership.Status = api.MembershipStatusActive
		accepted.Role, accepted.Status = membership.Role, membership.Status
		return saveMembership(orgTx, &membership)
	})
	return accepted, err
}

// issueInvitation saves the invitation that prepare returns, with a pending mail row in the same
// transaction, and then enqueues the delivery.
func (s *Service) issueInvitation(ctx context.Context, orgID, userID uuid.UUID, prepare func(*database.OrgTx) (model.Membership, error)) (api.Member, error) {
	var membership model.Membership
	mailID := uuid.New()
	err := s.writeAsOwner(ctx, orgID, userID, func(tx *database.OrgTx) (err error) {
		if membership, err = prepare(tx); err != nil {
			return err
		}
		if err := checkMailLimits(tx, userID, membership.ID); err != nil {
			return err
		}
		membership.InvitedAt = &tx.Now
		if err := saveMembership(tx, &membership); err != nil {
			return err
		}
		return tx.Create(&model.InvitationMail{ID: mailID, MembershipID: membership.ID, InvitedBy: userID, CreatedAt: tx.Now}).Error
	})
	if err != nil {
		return api.Member{}, err
	}
	s.queue.Enqueue(ctx, TaskSendInvitation, mailID.String())
	return ToAPIMember(membership), nil
}

func checkMailLimits(tx *database.OrgTx, inviterID, membershipID uuid.UUID) error {
	inviterMails := tx.Model(&model.InvitationMail{}).Where("invited_by = ?", inviterID)
	if err := mailLimitPerInviter.Check(inviterMails, tx.Now, "You have sent too many invitations today. Try again tomorrow."); err != nil {
		return err
	}
	invitationMails := tx.Model(&model.InvitationMail{}).Where("membership_id = ?", membershipID)
	return mailLimitPerInvitation.Check(invitationMails, tx.Now, "This invitation has been sent too many times today. Try again tomorrow.")
}
