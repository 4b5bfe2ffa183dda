package changefeed

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

const (
	// RedisChannel carries changes between server processes.
	RedisChannel   = "snaglens:changes"
	publishTimeout = time.Second
)

type publishedChange struct {
	change
	ProcessID uuid.UUID `json:"processId"`
}

func (h *Hub) publishChange(ctx context.Context, pending change) error {
	payload, err := json.Marshal(publishedChange{change: pending, ProcessID: h.processID})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return h.redis.Publish(ctx, RedisChannel, payload).Err()
}

// receivePublishedChanges relies on go-redis to reconnect and resubscribe after an outage.
func (h *Hub) receivePublishedChanges(ctx context.Context) {
	pubSub := h.redis.Subscribe(ctx, RedisChannel)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })
	for message := range pubSub.Channel() {
		var published publishedChange
		if err := json.Unmarshal([]byte(message.Payload), &published); err != nil {
			h.logger.WarnContext(ctx, "malformed change notification", "error", err)
			continue
		}
		if published.ProcessID != h.processID {
			h.changesToDeliver.add(published.change)
		}
	}
}
