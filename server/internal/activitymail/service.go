// Package activitymail mails a link's creator about activity on the link, and a member about the
// snags assigned to them, in one mail per burst. It derives the events from the synced records, so
// the code that writes those needs no hook.
package activitymail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"snaglens/server/internal/mail"
)

// TaskSendMails is the type of the periodic task that calls SendDueMails.
const TaskSendMails = "activity:mail"

const (
	// quietPeriod is the time with no new event after which a burst counts as finished.
	quietPeriod = 3 * time.Minute
	// maxDelay bounds the wait during a burst that does not finish.
	maxDelay = 30 * time.Minute
	// retention is the age at which a notification is deleted, whether or not it was sent.
	retention = 24 * time.Hour
	// runTimeout keeps runs from accumulating while the SMTP server is unresponsive.
	runTimeout = 55 * time.Second
)

// Service collects and mails notifications.
type Service struct {
	db     *gorm.DB
	mailer mail.Sender
	now    func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, mailer mail.Sender, now func() time.Time) *Service {
	return &Service{db: db, mailer: mailer, now: now}
}

// SendDueMails collects new events and sends each batch that is due. A batch that fails stays
// pending and does not stop the others. Concurrent calls send each notification once.
func (s *Service) SendDueMails(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	now := s.now()
	if err := s.db.WithContext(ctx).Exec(`DELETE FROM notifications WHERE occurred_at <= ?`, now.Add(-retention)).Error; err != nil {
		return fmt.Errorf("purge notifications: %w", err)
	}
	return errors.Join(s.collectNotifications(ctx, now), s.sendDueBatches(ctx, now))
}
