package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/snaglens",
		"REDIS_URL":    "redis://localhost",
		"SMTP_URL":     "smtp://localhost",
		"MAIL_FROM":    "no-reply@example.com",
		"SECRET_KEY":   "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":   "https://example.com/",
		"MEDIA_DIR":    "media",
	}
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{"SECRET_KEY": ""})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"SECRET_KEY":   "too short",
		"PUBLIC_URL":   "https://example.com/snaglens",
		"CORS_ORIGINS": "*",
	} {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestValuesAreNormalised(t *testing.T) {
	environment := buildEnvironment()
	environment["CORS_ORIGINS"] = "https://a.example.com, https://b.example.com"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, "https://example.com", settings.PublicURL)
	assert.Equal(t, []string{"https://a.example.com", "https://b.example.com"}, settings.CORSOrigins)
}
