// Package apptest runs the whole server in a test, on its own PostgreSQL database, with a settable
// clock, captured mail and an in-process Redis.
package apptest

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/app"
	"snaglens/server/internal/config"
	"snaglens/server/internal/database/databasetest"
	"snaglens/server/internal/jobs"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Server is a running server. The embedded App gives DB, Writer, Jobs and Services.
type Server struct {
	*app.App
	URL    string
	Config config.Config
	Clock  *Clock
	Mail   *Mailbox
	Redis  *miniredis.Miniredis
	// RedisProxy carries the server's connections to Redis.
	RedisProxy *Proxy
	Log        *LogBuffer

	t          testing.TB
	options    app.Options
	httpClient *http.Client
	stop       func()
}

// NewServer starts a server that stops when the test ends. Each function in configure may change
// its options. The server's log is printed if the test fails.
func NewServer(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	listener := listenOnLoopback(t)
	server := &Server{Clock: newClock(), Mail: &Mailbox{t: t}, Redis: miniredis.RunT(t), Log: &LogBuffer{}, t: t}
	server.RedisProxy = NewProxy(t, server.Redis.Addr())
	t.Cleanup(func() {
		if t.Failed() {
			_, _ = io.WriteString(t.Output(), server.Log.String())
		}
	})
	options, err := app.NewOptions(config.Config{
		DatabaseURL: databasetest.CreateURL(t),
		RedisURL:    "redis://" + server.RedisProxy.Address,
		SMTPURL:     "smtp://localhost",
		MailFrom:    "Snaglens <no-reply@example.com>",
		SecretKey:   "a-secret-key-that-only-the-tests-use",
		PublicURL:   "http://" + listener.Addr().String(),
		MediaDir:    t.TempDir(),
	}, slog.New(slog.NewTextHandler(server.Log, nil)))
	require.NoError(t, err)
	options.Mailer = server.Mail
	options.Now = server.Clock.Now
	options.Jobs = jobs.Options{PollInterval: 50 * time.Millisecond}
	for _, change := range configure {
		change(&options)
	}
	server.options, server.Config = options, options.Config
	server.start(listener)
	return server
}

// StartPeer starts a second server on the same database, Redis, media directory, clock and mailbox.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	peer := *s
	peer.start(listenOnLoopback(s.t))
	return &peer
}

// Stop shuts the server down gracefully and waits for it.
func (s *Server) Stop() {
	s.stop()
}

// RunTask runs a periodic task and requires it to succeed. No periodic task runs by itself.
func (s *Server) RunTask(taskType string) {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunTask(s.t.Context(), taskType, ""))
}

// WaitUntil polls condition, and fails the test with description if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (s *Server) start(listener net.Listener) {
	s.t.Helper()
	application, err := app.New(s.t.Context(), s.options)
	require.NoError(s.t, err)
	s.App = application
	s.URL = "http://" + listener.Addr().String()
	s.httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}, Timeout: 2 * waitTimeout}

	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(s.t, application.Serve(ctx, listener))
	}()
	s.stop = func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		<-stopped
	}
	s.t.Cleanup(application.Close)
	s.t.Cleanup(s.stop)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
