package organisation

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
)

// Task types. The payload of TaskSendInvitation is the id of a model.InvitationMail.
const (
	TaskSendInvitation     = "invitation:send"
	TaskRequeueInvitations = "invitation:requeue"
)

var roleDescriptions = map[api.Role]string{
	api.RoleOwner:  "As an owner you can record snags, share them and manage the team.",
	api.RoleMember: "As a member you can record snags, resolve them and share them.",
	api.RoleViewer: "As a viewer you can see every project and add notes.",
}

type pendingInvitation struct {
	Email       string
	Role        api.Role
	OrgName     string
	InviterName string
}

// SendInvitationMail delivers one pending mail, unless its invitation has been accepted or
// cancelled. The row stays locked during delivery, so concurrent workers send it once.
func (s *Service) SendInvitationMail(ctx context.Context, mailID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var invitation pendingInvitation
		err := tx.Raw(`
			SELECT m.email, m.role, o.name AS org_name, u.display_name AS inviter_name
			FROM invitation_mails i
			JOIN memberships m ON m.id = i.membership_id
			JOIN organisations o ON o.id = m.org_id
			JOIN users u ON u.id = i.invited_by
			WHERE i.id = ? AND i.sent_at IS NULL AND m.status = 'invited' AND NOT m.deleted
			FOR UPDATE OF i SKIP LOCKED`, mailID).Take(&invitation).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find invitation mail %s: %w", mailID, err)
		}
		if err := s.mailer.Send(ctx, buildInvitationMessage(invitation)); err != nil {
			return err
		}
		return tx.Model(&model.InvitationMail{}).Where("id = ?", mailID).Update("sent_at", s.now()).Error
	})
}

// RequeueInvitationMails deletes the mail rows that have outlived invitationMailLifetime and
// enqueues the pending ones again, in case their task was lost or ran out of retries.
func (s *Service) RequeueInvitationMails(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&model.InvitationMail{}, "created_at <= ?", s.now().Add(-invitationMailLifetime)).Error; err != nil {
		return fmt.Errorf("purge invitation mails: %w", err)
	}
	var mailIDs []string
	if err := db.Model(&model.InvitationMail{}).Where("sent_at IS NULL").Pluck("id", &mailIDs).Error; err != nil {
		return fmt.Errorf("list pending invitation mails: %w", err)
	}
	for _, mailID := range mailIDs {
		s.queue.Enqueue(ctx, TaskSendInvitation, mailID)
	}
	return nil
}

func buildInvitationMessage(invitation pendingInvitation) mail.Message {
	return mail.Message{
		To:      invitation.Email,
		Subject: fmt.Sprintf("%s invited you to %s on Snaglens", invitation.InviterName, invitation.OrgName),
		Heading: "Join " + invitation.OrgName,
		Paragraphs: []string{
			fmt.Sprintf("%s has invited you to their team on Snaglens, the app for snagging on site. %s", invitation.InviterName, roleDescriptions[invitation.Role]),
			fmt.Sprintf("Open Snaglens on your phone, sign in as %s and tap Join. You don't need a password.", invitation.Email),
		},
		Footer: "If you weren't expecting this invitation, you can ignore this e-mail.",
	}
}
