// Package changefeed tells connected devices that an organisation has changed, so that they pull
// at once. A notification carries no content and may be lost: devices also poll.
package changefeed

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"snaglens/server/internal/apierror"
)

const maxSubscriptionsPerSession = 16

// change is addressed to the organisation's members or, if UserID is set, to that user only.
type change struct {
	OrgID  uuid.UUID `json:"orgId"`
	UserID uuid.UUID `json:"userId"`
}

// subscription holds the ids of the organisations that one WebSocket has yet to be told about.
type subscription = setQueue[uuid.UUID]

// Hub delivers changes to this process's subscribers directly, and to other processes through
// Redis. The two paths are independent, so a Redis outage does not delay local delivery.
type Hub struct {
	db        *gorm.DB
	redis     *redis.Client
	logger    *slog.Logger
	processID uuid.UUID

	changesToDeliver *setQueue[change]
	changesToPublish *setQueue[change]
	stopped          chan struct{}

	mutex                  sync.Mutex
	subscriptionsBySession map[uuid.UUID][]*subscription
}

// NewHub returns a Hub that delivers nothing until Run is called.
func NewHub(db *gorm.DB, redisClient *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		db:                     db,
		redis:                  redisClient,
		logger:                 logger,
		processID:              uuid.New(),
		changesToDeliver:       newSetQueue[change](),
		changesToPublish:       newSetQueue[change](),
		stopped:                make(chan struct{}),
		subscriptionsBySession: map[uuid.UUID][]*subscription{},
	}
}

// NotifyChange notifies the active members of orgID. It does not block.
func (h *Hub) NotifyChange(orgID uuid.UUID) {
	h.NotifyUser(orgID, uuid.Nil)
}

// NotifyUser notifies one user, who need not be a member, such as one who was just removed.
func (h *Hub) NotifyUser(orgID, userID uuid.UUID) {
	h.changesToDeliver.add(change{OrgID: orgID, UserID: userID})
	h.changesToPublish.add(change{OrgID: orgID, UserID: userID})
}

// Run delivers changes until ctx is cancelled, and then closes every WebSocket.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	var group sync.WaitGroup
	group.Go(func() { h.consumeChanges(ctx, h.changesToDeliver, h.deliverChange) })
	group.Go(func() { h.consumeChanges(ctx, h.changesToPublish, h.publishChange) })
	group.Go(func() { h.receivePublishedChanges(ctx) })
	group.Wait()
}

func (h *Hub) consumeChanges(ctx context.Context, queue *setQueue[change], handle func(context.Context, change) error) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-queue.ready:
		}
		for _, pending := range queue.takeAll() {
			if err := handle(ctx, pending); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "change notification dropped", "orgId", pending.OrgID, "error", err)
			}
		}
	}
}

// deliverChange reads the recipients at delivery time, so that a removed member or an ended session
// receives nothing on a WebSocket that is still open.
func (h *Hub) deliverChange(ctx context.Context, pending change) error {
	if !h.hasSubscriptions() {
		return nil
	}
	sessions := h.db.WithContext(ctx).Table("sessions")
	if pending.UserID == uuid.Nil {
		sessions = sessions.Where("user_id IN (SELECT user_id FROM memberships WHERE org_id = ? AND NOT deleted)", pending.OrgID)
	} else {
		sessions = sessions.Where("user_id = ?", pending.UserID)
	}
	var sessionIDs []uuid.UUID
	if err := sessions.Pluck("id", &sessionIDs).Error; err != nil {
		return err
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sessionID := range sessionIDs {
		for _, recipient := range h.subscriptionsBySession[sessionID] {
			recipient.add(pending.OrgID)
		}
	}
	return nil
}

func (h *Hub) hasSubscriptions() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.subscriptionsBySession) > 0
}

func (h *Hub) subscribe(sessionID uuid.UUID) (*subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscriptionsBySession[sessionID]) >= maxSubscriptionsPerSession {
		return nil, apierror.RateLimited("This session has too many open connections.", time.Minute)
	}
	added := newSetQueue[uuid.UUID]()
	h.subscriptionsBySession[sessionID] = append(h.subscriptionsBySession[sessionID], added)
	return added, nil
}

func (h *Hub) unsubscribe(sessionID uuid.UUID, removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.subscriptionsBySession[sessionID], func(other *subscription) bool { return other == removed })
	if len(remaining) == 0 {
		delete(h.subscriptionsBySession, sessionID)
		return
	}
	h.subscriptionsBySession[sessionID] = remaining
}
