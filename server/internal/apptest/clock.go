package apptest

import (
	"sync"
	"time"
)

// Clock starts at the real time, truncated to a second, and moves only when a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

func newClock() *Clock {
	return &Clock{now: time.Now().UTC().Truncate(time.Second)}
}

// Now returns the server's current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
