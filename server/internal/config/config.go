// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Config holds every setting. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	SMTPURL     string `env:"SMTP_URL,notEmpty"`
	MailFrom    string `env:"MAIL_FROM,notEmpty"`
	SecretKey   string `env:"SECRET_KEY,notEmpty"`
	// PublicURL is the origin used in links, without a trailing slash.
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	HTTPAddr       string   `env:"HTTP_ADDR" envDefault:":8080"`
	MediaDir       string   `env:"MEDIA_DIR,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
}

// Load parses environment and returns an error that names every missing variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	trimEach(config.TrustedProxies)
	trimEach(config.CORSOrigins)
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	if utf8.RuneCountInString(c.SecretKey) < minSecretKeyLength {
		errs = append(errs, fmt.Errorf("SECRET_KEY must have at least %d characters", minSecretKeyLength))
	}
	if !isOrigin(c.PublicURL) {
		errs = append(errs, fmt.Errorf("PUBLIC_URL %q must be an origin such as https://snaglens.example.com", c.PublicURL))
	}
	for _, origin := range c.CORSOrigins {
		if !isOrigin(origin) {
			errs = append(errs, fmt.Errorf("CORS_ORIGINS entry %q must be an origin such as https://app.example.com", origin))
		}
	}
	return errors.Join(errs...)
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" {
		return false
	}
	return value == "https://"+parsed.Host || value == "http://"+parsed.Host
}

func trimEach(values []string) {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
}
