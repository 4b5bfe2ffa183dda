package ratelimit

import "sync"

// Slots limits the operations in progress per key, in this process only.
type Slots struct {
	maxCount int

	mutex       sync.Mutex
	countsByKey map[string]int
}

// NewSlots returns Slots that allow each key maxCount operations at once.
func NewSlots(maxCount int) *Slots {
	return &Slots{maxCount: maxCount, countsByKey: map[string]int{}}
}

// TryAcquire takes a slot of key and reports whether one was free. The caller then calls Release.
func (s *Slots) TryAcquire(key string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.countsByKey[key] == s.maxCount {
		return false
	}
	s.countsByKey[key]++
	return true
}

// Release frees a slot of key.
func (s *Slots) Release(key string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.countsByKey[key]--; s.countsByKey[key] == 0 {
		delete(s.countsByKey, key)
	}
}
