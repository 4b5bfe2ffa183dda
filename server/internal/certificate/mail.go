package certificate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snaglens/server/internal/database"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/pdf"
)

// The signer's address is unverified, so the mails that one member can cause are limited.
const (
	maxSignerMailCount = 300
	signerMailWindow   = 24 * time.Hour
)

// FormatFileName returns the file name of the certificate of signOff.
func FormatFileName(signOff model.SignOff) string {
	return filename.Sanitise(fmt.Sprintf("%s - Sign-off certificate %s.pdf", signOff.ScopeName, signOff.CreatedAt.Format(time.DateOnly)))
}

// insertMails addresses the certificate to the signer, and to the member who took the sign-off or
// created its link unless that member has left the organisation. It leaves the signer out if that
// member's earlier sign-offs in signerMailWindow have maxSignerMailCount signers' addresses.
func insertMails(tx *database.OrgTx, signOff model.SignOff) error {
	return tx.Exec(`
		INSERT INTO certificate_mails (sign_off_id, org_id, recipient, created_at)
		SELECT DISTINCT s.id, s.org_id, recipient, ?::timestamptz
		FROM sign_offs s
		LEFT JOIN share_links l ON l.id = s.share_link_id AND l.org_id = s.org_id
		LEFT JOIN memberships m ON m.user_id = COALESCE(s.created_by, l.created_by) AND m.org_id = s.org_id AND NOT m.deleted
		CROSS JOIN LATERAL (
			SELECT count(*) AS mail_count FROM sign_offs other
			LEFT JOIN share_links other_link ON other_link.id = other.share_link_id AND other_link.org_id = other.org_id
			WHERE other.signer_email IS NOT NULL AND other.received_at > ? AND (other.received_at, other.id) < (s.received_at, s.id)
				AND COALESCE(other.created_by, other_link.created_by) = COALESCE(s.created_by, l.created_by)
		) earlier
		CROSS JOIN unnest(ARRAY[CASE WHEN earlier.mail_count < ? THEN s.signer_email END, m.email]) AS recipient
		WHERE s.id = ? AND s.org_id = ? AND recipient IS NOT NULL`,
		tx.Now, signOff.ReceivedAt.Add(-signerMailWindow), maxSignerMailCount, signOff.ID, signOff.OrgID).Error
}

// sendPendingMails tries every recipient, even if one fails.
func (s *Service) sendPendingMails(ctx context.Context, signOff model.SignOff) error {
	db := s.dependencies.DB.WithContext(ctx)
	var pendingMails []model.CertificateMail
	err := db.Find(&pendingMails, "sign_off_id = ? AND org_id = ?", signOff.ID, signOff.OrgID).Error
	if err != nil || len(pendingMails) == 0 {
		return err
	}
	var organisation model.Organisation
	if err := db.Take(&organisation, "id = ?", signOff.OrgID).Error; err != nil {
		return err
	}
	content, err := s.readBlob(ctx, signOff.OrgID, *signOff.CertificateBlobKey)
	if err != nil {
		return err
	}
	var errs []error
	for _, pendingMail := range pendingMails {
		errs = append(errs, s.sendMail(ctx, pendingMail, buildMessage(pendingMail.Recipient, organisation.Name, signOff, content)))
	}
	return errors.Join(errs...)
}

// sendMail keeps the row of pendingMail locked during delivery, so concurrent workers send it once.
func (s *Service) sendMail(ctx context.Context, pendingMail model.CertificateMail, message mail.Message) error {
	return s.dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lock := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).Find(&pendingMail)
		if lock.Error != nil || lock.RowsAffected == 0 {
			return lock.Error
		}
		if err := s.dependencies.Mailer.Send(ctx, message); err != nil {
			return err
		}
		return tx.Delete(&pendingMail).Error
	})
}

func buildMessage(recipient, organisationName string, signOff model.SignOff, content []byte) mail.Message {
	return mail.Message{
		To:      recipient,
		Subject: "Sign-off certificate for " + signOff.ScopeName,
		Heading: signOff.ScopeName + " is signed off",
		Paragraphs: []string{
			fmt.Sprintf("%s signed off %s for %s on %s.", signOff.SignerName, signOff.ScopeName, organisationName, signOff.CreatedAt.Format("2 January 2006")),
			fmt.Sprintf("Outcome: %s. The certificate is attached.", pdf.FormatOutcome(signOff)),
		},
		Footer:      pdf.Disclaimer,
		Attachments: []mail.Attachment{{FileName: FormatFileName(signOff), ContentType: "application/pdf", Content: content}},
	}
}
