package app

import (
	"log/slog"
	"time"

	"snaglens/server/internal/auth"
	"snaglens/server/internal/config"
	"snaglens/server/internal/jobs"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/ratelimit"
)

// Options are the inputs of an App. An entry point starts from NewOptions and replaces what it needs.
type Options struct {
	Config       config.Config
	Logger       *slog.Logger
	Mailer       mail.Sender
	Now          func() time.Time
	SignInLimits auth.Limits
	RequestRate  ratelimit.Rate
	Jobs         jobs.Options
}

// NewOptions returns the production options for settings.
func NewOptions(settings config.Config, logger *slog.Logger) (Options, error) {
	mailer, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return Options{}, err
	}
	return Options{
		Config:       settings,
		Logger:       logger,
		Mailer:       mailer,
		Now:          func() time.Time { return time.Now().UTC() },
		SignInLimits: auth.DefaultLimits(),
		// The burst lets 200 phones behind one site IP each load a grid of 60 thumbnails at once.
		RequestRate: ratelimit.Rate{PerSecond: 1000, Burst: 12000},
		Jobs:        jobs.Options{PollInterval: 250 * time.Millisecond, IsSchedulingEnabled: true},
	}, nil
}
