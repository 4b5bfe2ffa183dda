package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"snaglens/server/internal/apierror"
)

// Window allows MaxCount rows in any period of Duration. It counts PostgreSQL rows, so it holds
// across server processes.
type Window struct {
	MaxCount int
	Duration time.Duration
}

// Check returns a 429 with message if rows, a query on a table with a created_at column, already
// fills the window that ends at now. The caller's lock must serialise the check and its insert.
func (w Window) Check(rows *gorm.DB, now time.Time, message string) error {
	var limitingTimes []time.Time
	err := rows.Where("created_at > ?", now.Add(-w.Duration)).
		Order("created_at DESC").Offset(w.MaxCount-1).Limit(1).
		Pluck("created_at", &limitingTimes).Error
	if err != nil {
		return fmt.Errorf("count rows in rate limit window: %w", err)
	}
	if len(limitingTimes) == 0 {
		return nil
	}
	return apierror.RateLimited(message, limitingTimes[0].Add(w.Duration).Sub(now))
}
