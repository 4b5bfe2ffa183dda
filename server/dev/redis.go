package main

import (
	"context"
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"
)

const expiryInterval = 100 * time.Millisecond

// startRedis starts an in-process Redis and returns its URL and a function that stops it.
func startRedis() (string, func(), error) {
	server, err := miniredis.Run()
	if err != nil {
		return "", nil, fmt.Errorf("start miniredis: %w", err)
	}
	ctx, cancel := context.WithCancel(context.Background())
	go expireKeys(ctx, server)
	return "redis://" + server.Addr(), func() { cancel(); server.Close() }, nil
}

// expireKeys advances miniredis's clock, without which asynq's uniqueness locks never expire.
func expireKeys(ctx context.Context, server *miniredis.Miniredis) {
	for ticks := time.Tick(expiryInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			server.FastForward(expiryInterval)
		}
	}
}
