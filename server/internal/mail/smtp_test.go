package mail

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestOnlyLoopbackHostIsUnencrypted(t *testing.T) {
	for smtpURL, expected := range map[string][2]string{
		"smtp://localhost":             {"localhost:25", "NoTLS"},
		"smtp://127.0.0.1:1025":        {"127.0.0.1:1025", "NoTLS"},
		"smtp://mail.example.com":      {"mail.example.com:587", "TLSMandatory"},
		"smtp://mail.example.com:2525": {"mail.example.com:2525", "TLSMandatory"},
		"smtps://a:b@mail.example.com": {"mail.example.com:465", "TLSMandatory"},
	} {
		parsed, err := url.Parse(smtpURL)
		require.NoError(t, err)

		client, err := gomail.NewClient(parsed.Hostname(), buildClientOptions(parsed)...)

		require.NoError(t, err)
		assert.Equal(t, expected, [2]string{client.ServerAddr(), client.TLSPolicy()}, smtpURL)
	}
}

func TestMalformedURLErrorOmitsPassword(t *testing.T) {
	_, err := NewSMTPSender("smtp://user:pass word@mail.example.com", "no-reply@example.com")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "pass word")
}
