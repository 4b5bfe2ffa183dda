package apptest

import (
	"strings"
	"sync"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
