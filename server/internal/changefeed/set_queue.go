package changefeed

import (
	"maps"
	"slices"
	"sync"
)

// setQueue is a queue that merges equal pending values, so a producer never blocks and a slow
// consumer receives one value for a burst.
type setQueue[T comparable] struct {
	// ready receives a signal when takeAll may have values to return.
	ready chan struct{}

	mutex   sync.Mutex
	pending map[T]struct{}
}

func newSetQueue[T comparable]() *setQueue[T] {
	return &setQueue[T]{ready: make(chan struct{}, 1), pending: map[T]struct{}{}}
}

func (q *setQueue[T]) add(value T) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.pending[value] = struct{}{}
	select {
	case q.ready <- struct{}{}:
	default:
	}
}

func (q *setQueue[T]) takeAll() []T {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	values := slices.Collect(maps.Keys(q.pending))
	clear(q.pending)
	return values
}
