package activitymail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// batch identifies the pending notifications that share one mail.
type batch struct {
	UserID       uuid.UUID
	OrgID        uuid.UUID
	IsAssignment bool
}

// claimSQL marks a batch as sent and returns the part of it that is still worth sending: the
// recipient is still a member who receives this mail, the snag or link still exists, and an
// assignment still holds.
const claimSQL = `
	WITH claimed AS (
		UPDATE notifications SET is_sent = true
		WHERE user_id = @UserID AND org_id = @OrgID AND (type = 'assigned') = @IsAssignment AND NOT is_sent
		RETURNING *
	)
	SELECT n.type, n.pin_id, n.actor_name, n.excerpt, recipient.email, o.name AS org_name,
		project.name AS project_name, link.label AS link_label, pin.snag_number, task.title, task.room, task.due_date
	FROM claimed n
	JOIN users recipient ON recipient.id = n.user_id AND recipient.receives_activity_mail
	JOIN memberships m ON m.user_id = n.user_id AND m.org_id = n.org_id AND NOT m.deleted
	JOIN organisations o ON o.id = n.org_id
	LEFT JOIN pins pin ON pin.id = n.pin_id AND pin.org_id = n.org_id
	LEFT JOIN pin_tasks task ON task.id = n.pin_id AND task.org_id = n.org_id
	LEFT JOIN share_links link ON link.id = n.share_link_id AND link.org_id = n.org_id
	JOIN projects project ON project.id = coalesce(pin.project_id, link.project_id) AND project.org_id = n.org_id
	WHERE pin.deleted IS NOT TRUE AND link.deleted IS NOT TRUE
		AND (n.type <> 'assigned' OR task.assignee_user_id = n.user_id)
	ORDER BY n.occurred_at`

func (s *Service) sendDueBatches(ctx context.Context, now time.Time) error {
	var batches []batch
	err := s.db.WithContext(ctx).Raw(`
		SELECT user_id, org_id, type = 'assigned' AS is_assignment
		FROM notifications WHERE NOT is_sent
		GROUP BY user_id, org_id, is_assignment
		HAVING max(occurred_at) <= ? OR min(occurred_at) <= ?`, now.Add(-quietPeriod), now.Add(-maxDelay)).Find(&batches).Error
	if err != nil {
		return fmt.Errorf("list due batches: %w", err)
	}
	var errs []error
	for _, due := range batches {
		if err := s.sendBatch(ctx, due); err != nil {
			errs = append(errs, fmt.Errorf("send activity mail to user %s: %w", due.UserID, err))
		}
	}
	return errors.Join(errs...)
}

// sendBatch commits the claim only after delivery, so a failed mail is retried by the next run.
func (s *Service) sendBatch(ctx context.Context, due batch) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var notifications []notification
		if err := tx.Raw(claimSQL, due).Find(&notifications).Error; err != nil || len(notifications) == 0 {
			return err
		}
		if due.IsAssignment {
			return s.mailer.Send(ctx, buildAssignmentMessage(notifications))
		}
		return s.mailer.Send(ctx, buildLinkActivityMessage(notifications))
	})
}
