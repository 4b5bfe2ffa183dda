// Package certificate issues the PDF of each sign-off, once, and mails it.
package certificate

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/internal/database"
	"snaglens/server/internal/jobs"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/media"
	"snaglens/server/internal/model"
)

// Task types. The payload of TaskIssue is "<organisation id>/<sign-off id>".
const (
	TaskIssue   = "certificate:issue"
	TaskRequeue = "certificate:requeue"
)

// mailLifetime is how long a mail that the SMTP server refuses is retried.
const mailLifetime = 3 * 24 * time.Hour

// Dependencies are what a Service needs.
type Dependencies struct {
	DB     *gorm.DB
	Writer *database.Writer
	Media  *media.Service
	Queue  *jobs.Queue
	Mailer mail.Sender
	Now    func() time.Time
}

// Service issues certificates.
type Service struct {
	dependencies Dependencies
}

// NewService returns a Service that enqueues TaskIssue.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies}
}

// Request enqueues the certificate of a committed sign-off.
func (s *Service) Request(ctx context.Context, orgID, signOffID uuid.UUID) {
	s.dependencies.Queue.Enqueue(ctx, TaskIssue, orgID.String()+"/"+signOffID.String())
}

// Issue stores the certificate that payload names, unless it exists, and sends its pending mails.
func (s *Service) Issue(ctx context.Context, payload string) error {
	orgID, signOffID, _ := strings.Cut(payload, "/")
	var signOff model.SignOff
	err := s.dependencies.DB.WithContext(ctx).Take(&signOff, "id = ? AND org_id = ?", signOffID, orgID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err == nil && signOff.CertificateBlobKey == nil {
		err = s.storeCertificate(ctx, &signOff)
	}
	if err != nil {
		return fmt.Errorf("store certificate of sign-off %s: %w", signOffID, err)
	}
	return s.sendPendingMails(ctx, signOff)
}

// RequeuePending deletes the mails older than mailLifetime, and enqueues each sign-off that lacks
// its certificate or has a pending mail, in case its task was lost or ran out of retries.
func (s *Service) RequeuePending(ctx context.Context) error {
	db := s.dependencies.DB.WithContext(ctx)
	if err := db.Delete(&model.CertificateMail{}, "created_at <= ?", s.dependencies.Now().Add(-mailLifetime)).Error; err != nil {
		return fmt.Errorf("purge certificate mails: %w", err)
	}
	var pending []struct{ OrgID, SignOffID uuid.UUID }
	err := db.Raw(`
		SELECT org_id, id AS sign_off_id FROM sign_offs WHERE certificate_blob_key IS NULL
		UNION SELECT org_id, sign_off_id FROM certificate_mails`).Scan(&pending).Error
	if err != nil {
		return fmt.Errorf("list pending certificates: %w", err)
	}
	for _, row := range pending {
		s.Request(ctx, row.OrgID, row.SignOffID)
	}
	return nil
}
