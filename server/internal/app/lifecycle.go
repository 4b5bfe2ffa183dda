package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"snaglens/server/internal/database"
	"snaglens/server/internal/httpapi"
	"snaglens/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows a whole 25 MB upload at about 30 KB/s.
	readTimeout     = 15 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// App is one server process: its HTTP handler, job worker and change feed.
type App struct {
	DB       *gorm.DB
	Writer   *database.Writer
	Jobs     *jobs.Queue
	Services httpapi.Services

	redis   *redis.Client
	handler http.Handler
}

// Run builds an App, serves HTTP_ADDR until ctx is cancelled, and shuts down.
func Run(ctx context.Context, options Options) error {
	redis.SetLogger(redisLogger{options.Logger})
	application, err := New(ctx, options)
	if err != nil {
		return err
	}
	defer application.Close()
	listener, err := net.Listen("tcp", options.Config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	options.Logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

// New connects to PostgreSQL, migrates it and wires the services. Redis need not be reachable.
func New(ctx context.Context, options Options) (*App, error) {
	redisClient, err := newRedisClient(options.Config.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(options.Config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	application := &App{DB: db, redis: redisClient}
	if err := application.initialise(ctx, options); err != nil {
		application.Close()
		return nil, err
	}
	return application, nil
}

func (a *App) initialise(ctx context.Context, options Options) (err error) {
	if err := os.MkdirAll(options.Config.MediaDir, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	a.Jobs = jobs.NewQueue(a.redis, options.Jobs, options.Logger)
	if err := a.wireServices(options); err != nil {
		return err
	}
	a.handler, err = httpapi.NewHandler(a.Services, httpapi.Options{
		TrustedProxies: options.Config.TrustedProxies,
		CORSOrigins:    options.Config.CORSOrigins,
		RequestRate:    options.RequestRate,
		Now:            options.Now,
		Logger:         options.Logger,
	})
	return err
}

// Serve handles requests and jobs until ctx is cancelled. It then stops accepting connections and
// lets requests and jobs in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Jobs.Start(); err != nil {
		return err
	}
	defer a.Jobs.Stop()

	// The change feed outlives ctx, so that requests that finish during shutdown still notify.
	feedCtx, stopFeed := context.WithCancel(context.WithoutCancel(ctx))
	var feed sync.WaitGroup
	feed.Go(func() { a.Services.Changes.Run(feedCtx) })
	defer feed.Wait()
	defer stopFeed()

	server := &http.Server{Handler: a.handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if server.Shutdown(shutdownCtx) != nil {
		// Devices retry the requests that outlast shutdownTimeout, so ending them is not a failure.
		return server.Close()
	}
	return nil
}

// Close releases the PostgreSQL and Redis connections. Call it after Serve has returned.
func (a *App) Close() {
	_ = a.redis.Close()
	_ = database.Close(a.DB)
}
