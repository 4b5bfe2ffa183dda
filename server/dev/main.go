// Command dev runs the server with local stand-ins: a mail inbox, an in-process Redis, and a
// database that it creates if it is missing.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"snaglens/server/internal/app"
	"snaglens/server/internal/config"
)

func main() {
	isTemporary := flag.Bool("temporary-database", false, "create a new database beside DATABASE_URL and drop it at exit")
	hasProductionLimits := flag.Bool("production-limits", false, "keep the production rate limits")
	isVerbose := flag.Bool("verbose", false, "log every request")
	flag.Parse()

	level := slog.LevelWarn
	if *isVerbose {
		level = slog.LevelInfo
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
	if err := runServer(*isTemporary, *hasProductionLimits, logger); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(isTemporary, hasProductionLimits bool, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment := readEnvironment()

	databaseURL, releaseDatabase, err := prepareDatabase(ctx, environment["DATABASE_URL"], isTemporary)
	if err != nil {
		return err
	}
	defer releaseDatabase()
	environment["DATABASE_URL"] = databaseURL

	if environment["REDIS_URL"] == "" {
		redisURL, stopRedis, err := startRedis()
		if err != nil {
			return err
		}
		defer stopRedis()
		environment["REDIS_URL"] = redisURL
	}
	if environment["SMTP_URL"] == "" {
		smtpURL, stopInbox, err := startInbox(environment["INBOX_ADDR"])
		if err != nil {
			return err
		}
		defer stopInbox()
		environment["SMTP_URL"] = smtpURL
	}

	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	options, err := app.NewOptions(settings, logger)
	if err != nil {
		return err
	}
	if !hasProductionLimits {
		raiseLimits(&options)
	}
	return app.Run(ctx, options)
}
