package main

import (
	"cmp"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"snaglens/server/internal/app"
)

const raisedLimit = 1_000_000

// readEnvironment returns the process environment with a development default for each unset variable.
func readEnvironment() map[string]string {
	environment := env.ToMap(os.Environ())
	for name, defaultValue := range map[string]string{
		"DATABASE_URL": "postgres://localhost/snaglens_dev",
		"HTTP_ADDR":    "127.0.0.1:8080",
		"INBOX_ADDR":   "127.0.0.1:8025",
		"MEDIA_DIR":    ".data/media",
		"MAIL_FROM":    "Snaglens <no-reply@snaglens.test>",
		"SECRET_KEY":   "a-development-secret-key-that-is-public",
		"CORS_ORIGINS": "http://localhost:8081,http://127.0.0.1:8081",
	} {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	if _, port, err := net.SplitHostPort(environment["HTTP_ADDR"]); err == nil {
		environment["PUBLIC_URL"] = cmp.Or(environment["PUBLIC_URL"], "http://localhost:"+port)
	}
	return environment
}

// raiseLimits lets demo accounts, browser tests and benchmarks sign in repeatedly from one address.
func raiseLimits(options *app.Options) {
	options.SignInLimits.PerAddress.MaxCount = raisedLimit
	options.SignInLimits.PerAddressDaily.MaxCount = raisedLimit
	options.SignInLimits.PerNetwork.MaxCount = raisedLimit
	options.RequestRate.PerSecond = raisedLimit
	options.RequestRate.Burst = raisedLimit
}
