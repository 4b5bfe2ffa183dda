package database

import (
	"time"

	"snaglens/server/api"
)

const changeCursorLayout = "2006-01-02T15:04:05.000000Z"

// FormatChangeCursor formats a serverChangedAt value with a fixed width, so that string order
// equals time order.
func FormatChangeCursor(changedAt time.Time) api.ChangeCursor {
	return changedAt.UTC().Format(changeCursorLayout)
}

// ParseChangeCursor accepts a formatted cursor or any other RFC 3339 timestamp.
func ParseChangeCursor(cursor api.ChangeCursor) (time.Time, error) {
	changedAt, err := time.Parse(time.RFC3339Nano, cursor)
	return changedAt.UTC(), err
}
