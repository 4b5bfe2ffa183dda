package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/maintnotifications"
)

// newRedisClient returns a client that connects on first use.
func newRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parse error can quote the URL, password included, so it is not wrapped.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/0")
	}
	// Otherwise go-redis ignores context deadlines, and an unresponsive Redis stalls requests.
	options.ContextTimeoutEnabled = true
	// Only Redis Enterprise supports these notifications. Other servers reject the handshake.
	options.MaintNotificationsConfig = &maintnotifications.Config{Mode: maintnotifications.ModeDisabled}
	return redis.NewClient(options), nil
}

// redisLogger adapts slog to the process-wide logger of go-redis.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
