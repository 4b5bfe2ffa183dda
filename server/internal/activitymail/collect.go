package activitymail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// collectSQL inserts the notifications of one range of changes and advances the cursor, atomically.
// No row in the range can still be uncommitted, because its end is a committed counter value.
const collectSQL = `
	WITH events (source_id, user_id, type, pin_id, share_link_id, actor_name, excerpt, occurred_at) AS (
		SELECT e.id, e.assignee_user_id, e.type, e.pin_id, NULL::uuid, actor.display_name, NULL, e.server_changed_at
		FROM pin_events e JOIN users actor ON actor.id = e.actor_user_id
		WHERE e.org_id = @orgID AND e.server_changed_at > @start AND e.server_changed_at <= @end AND NOT e.deleted
			AND e.type = 'assigned' AND e.assignee_user_id <> e.actor_user_id
		UNION ALL
		SELECT e.id, link.created_by, e.type, e.pin_id, link.id, e.client_name, e.excerpt, e.server_changed_at
		FROM pin_events e JOIN share_links link ON link.id = e.share_link_id AND link.org_id = e.org_id
		WHERE e.org_id = @orgID AND e.server_changed_at > @start AND e.server_changed_at <= @end AND NOT e.deleted
			AND e.type IN ('commented', 'fixReported')
		UNION ALL
		SELECT c.id, link.created_by, 'commented', NULL, link.id, c.client_name, c.text, c.server_changed_at
		FROM gallery_comments c JOIN share_links link ON link.id = c.share_link_id AND link.org_id = c.org_id
		WHERE c.org_id = @orgID AND c.server_changed_at > @start AND c.server_changed_at <= @end AND NOT c.deleted
		UNION ALL
		SELECT s.id, link.created_by, 'signedOff', NULL, link.id, s.signer_name, s.scope_name, s.received_at
		FROM sign_offs s JOIN share_links link ON link.id = s.share_link_id AND link.org_id = s.org_id
		WHERE s.org_id = @orgID AND s.server_changed_at > @start AND s.server_changed_at <= @end
	), inserted AS (
		INSERT INTO notifications (source_id, user_id, type, pin_id, share_link_id, actor_name, excerpt, occurred_at, org_id)
		SELECT events.*, @orgID FROM events WHERE occurred_at > @oldest
		ON CONFLICT DO NOTHING
	)
	INSERT INTO notification_cursors (org_id, collected_through) VALUES (@orgID, @end)
	ON CONFLICT (org_id) DO UPDATE SET collected_through = excluded.collected_through`

type changeRange struct {
	OrgID   uuid.UUID
	StartAt time.Time
	EndAt   time.Time
}

func (s *Service) collectNotifications(ctx context.Context, now time.Time) error {
	db := s.db.WithContext(ctx)
	var ranges []changeRange
	err := db.Raw(`
		SELECT o.id AS org_id, coalesce(c.collected_through, 'epoch') AS start_at, o.last_changed_at AS end_at
		FROM organisations o LEFT JOIN notification_cursors c ON c.org_id = o.id
		WHERE o.last_changed_at > coalesce(c.collected_through, 'epoch')`).Find(&ranges).Error
	if err != nil {
		return fmt.Errorf("list changed organisations: %w", err)
	}
	var errs []error
	for _, changes := range ranges {
		arguments := map[string]any{"orgID": changes.OrgID, "start": changes.StartAt, "end": changes.EndAt, "oldest": now.Add(-retention)}
		if err := db.Exec(collectSQL, arguments).Error; err != nil {
			errs = append(errs, fmt.Errorf("collect notifications of organisation %s: %w", changes.OrgID, err))
		}
	}
	return errors.Join(errs...)
}
