// Package jobs runs background work through asynq. Redis may lose a task at any time, so work that
// must happen is a PostgreSQL row that a periodic task enqueues again, and every handler is
// idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 4
	maxRetryCount   = 3
	enqueueTimeout  = time.Second
	shutdownTimeout = 10 * time.Second
	// uniqueDuration is how long an unfinished task suppresses an identical one.
	uniqueDuration = 45 * time.Second
)

const (
	defaultQueueName     = "default"
	lowPriorityQueueName = "low"
)

// Cron specifications for Schedule, in UTC.
const (
	EveryMinute      = "* * * * *"
	EveryFiveMinutes = "*/5 * * * *"
	EveryHour        = "17 * * * *"
)

// Options are the settings of a Queue.
type Options struct {
	// PollInterval is how often an idle worker checks for tasks.
	PollInterval time.Duration
	// IsSchedulingEnabled makes periodic tasks run by the wall clock. Otherwise only RunTask runs them.
	IsSchedulingEnabled bool
}

// Queue enqueues tasks and, once started, processes them. Register tasks before Start.
type Queue struct {
	options   Options
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	mux       *asynq.ServeMux
	cronSpecs map[string]string
	logger    *slog.Logger
}

// NewQueue returns a Queue that enqueues at once and processes after Start.
func NewQueue(redisClient *redis.Client, options Options, logger *slog.Logger) *Queue {
	return &Queue{
		options: options,
		client:  asynq.NewClientFromRedisClient(redisClient),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{defaultQueueName: 2, lowPriorityQueueName: 1},
			StrictPriority:    true,
			TaskCheckInterval: options.PollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{logger},
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "task failed", "taskType", task.Type(), "error", err)
			}),
		}),
		scheduler: asynq.NewScheduler(redisConnector{*redisClient.Options()}, &asynq.SchedulerOpts{Logger: asynqLogger{logger}}),
		mux:       asynq.NewServeMux(),
		cronSpecs: map[string]string{},
		logger:    logger,
	}
}

// Handle registers the handler of taskType. An error from it causes up to three retries.
func (q *Queue) Handle(taskType string, handle func(ctx context.Context, payload string) error) {
	q.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handle(ctx, string(task.Payload()))
	})
}

// Schedule registers a periodic task. With several processes it may run more than once a period.
func (q *Queue) Schedule(taskType, cronSpec string, run func(ctx context.Context) error) {
	if q.options.IsSchedulingEnabled {
		q.cronSpecs[taskType] = cronSpec
	}
	q.Handle(taskType, func(ctx context.Context, _ string) error { return run(ctx) })
}

// Enqueue submits a task unless an identical one is pending. A failure is logged and not returned,
// so that a Redis outage fails no request.
func (q *Queue) Enqueue(ctx context.Context, taskType, payload string) {
	q.enqueue(ctx, defaultQueueName, taskType, payload)
}

// EnqueueWithLowPriority is Enqueue for bulk work. The task starts only when no other is waiting.
func (q *Queue) EnqueueWithLowPriority(ctx context.Context, taskType, payload string) {
	q.enqueue(ctx, lowPriorityQueueName, taskType, payload)
}

func (q *Queue) enqueue(ctx context.Context, queueName, taskType, payload string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, []byte(payload), asynq.Queue(queueName), asynq.MaxRetry(maxRetryCount), asynq.Unique(uniqueDuration))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		q.logger.WarnContext(ctx, "enqueue failed", "taskType", taskType, "error", err)
	}
}

// RunTask calls the handler of taskType in the calling goroutine, without Redis.
func (q *Queue) RunTask(ctx context.Context, taskType, payload string) error {
	return q.mux.ProcessTask(ctx, asynq.NewTask(taskType, []byte(payload)))
}

// Start starts the worker and the scheduler. It succeeds while Redis is down.
func (q *Queue) Start() error {
	for taskType, cronSpec := range q.cronSpecs {
		task := asynq.NewTask(taskType, nil, asynq.MaxRetry(0), asynq.Unique(uniqueDuration))
		if _, err := q.scheduler.Register(cronSpec, task); err != nil {
			return fmt.Errorf("schedule task %s: %w", taskType, err)
		}
	}
	if err := q.server.Start(q.mux); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	return q.scheduler.Start()
}

// Stop waits for running tasks and requeues those that exceed the shutdown timeout.
func (q *Queue) Stop() {
	q.scheduler.Shutdown()
	q.server.Shutdown()
}

// redisConnector gives the scheduler a client of its own. asynq.Scheduler closes its client at
// shutdown, and logs an error if that client is shared.
type redisConnector struct{ options redis.Options }

func (c redisConnector) MakeRedisClient() any { return redis.NewClient(&c.options) }
