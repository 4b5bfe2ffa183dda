package recordsync

import "time"

// capCreationTime returns a device's timestamp for a new record, capped at the server's time.
func (b *batch) capCreationTime(deviceTime time.Time) time.Time {
	return pickEarlier(normaliseTime(deviceTime), b.tx.Now)
}

// advanceUpdatedAt decides a conflict: it returns errSuperseded unless editedAt is later than
// *stored, and otherwise stores it. The stored value is capped, so that a device whose clock is
// ahead cannot block later edits. Call it after every other check of the op.
func (b *batch) advanceUpdatedAt(stored *time.Time, editedAt time.Time) error {
	editedAt = normaliseTime(editedAt)
	if !editedAt.After(*stored) {
		return errSuperseded
	}
	limit := stored.Add(time.Millisecond)
	if b.tx.Now.After(limit) {
		limit = b.tx.Now
	}
	*stored = pickEarlier(editedAt, limit)
	return nil
}

func pickEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}
