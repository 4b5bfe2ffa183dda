package jobs_test

import (
	"context"
	"log/slog"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
	"snaglens/server/internal/jobs"
)

func newQueue(t *testing.T) *jobs.Queue {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { _ = client.Close() })
	queue := jobs.NewQueue(client, jobs.Options{PollInterval: 20 * time.Millisecond, IsSchedulingEnabled: true}, slog.New(slog.DiscardHandler))
	t.Cleanup(queue.Stop)
	return queue
}

func TestPeriodicTaskRunsOnSchedule(t *testing.T) {
	queue := newQueue(t)
	var hasRun atomic.Bool
	queue.Schedule("periodic", "@every 1s", func(context.Context) error {
		hasRun.Store(true)
		return nil
	})

	require.NoError(t, queue.Start())

	apptest.WaitUntil(t, "the periodic task has run", hasRun.Load)
}

func TestIdenticalPendingTasksRunOnce(t *testing.T) {
	queue := newQueue(t)
	payloads := make(chan string, 3)
	queue.Handle("record", func(_ context.Context, payload string) error {
		payloads <- payload
		return nil
	})
	for _, payload := range []string{"first", "first", "last"} {
		queue.Enqueue(t.Context(), "record", payload)
	}

	require.NoError(t, queue.Start())
	apptest.WaitUntil(t, "two tasks have run", func() bool { return len(payloads) >= 2 })
	queue.Stop()

	require.Len(t, payloads, 2)
	assert.ElementsMatch(t, []string{"first", "last"}, []string{<-payloads, <-payloads})
}

func TestTaskDoesNotWaitForEarlierLowPriorityTasks(t *testing.T) {
	queue := newQueue(t)
	var hasRun atomic.Bool
	queue.Handle("urgent", func(context.Context, string) error {
		hasRun.Store(true)
		return nil
	})
	queue.Handle("bulk", func(context.Context, string) error {
		<-t.Context().Done()
		return nil
	})
	for index := range 20 {
		queue.EnqueueWithLowPriority(t.Context(), "bulk", strconv.Itoa(index))
	}
	queue.Enqueue(t.Context(), "urgent", "")

	require.NoError(t, queue.Start())

	apptest.WaitUntil(t, "the urgent task has run", hasRun.Load)
}
