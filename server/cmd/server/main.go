// Command server runs the Snaglens API, the client pages and the background worker.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"snaglens/server/internal/app"
	"snaglens/server/internal/config"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	options, err := app.NewOptions(settings, logger)
	if err != nil {
		return err
	}
	return app.Run(ctx, options)
}
