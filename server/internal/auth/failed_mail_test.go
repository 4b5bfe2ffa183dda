package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"snaglens/server/api"
	"snaglens/server/internal/app"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/mail"
)

type senderFunc func() error

func (send senderFunc) Send(context.Context, mail.Message) error { return send() }

// Otherwise an SMTP outage would allow unlimited guesses, 5 for each request.
func TestFailedMailCountsTowardsLimitIfItsCodeWasGuessedAt(t *testing.T) {
	var server *apptest.Server
	server = apptest.NewServer(t, func(options *app.Options) {
		options.SignInLimits.PerAddress.MaxCount = 1
		options.Mailer = senderFunc(func() error {
			server.NewAnonymousClient().Post("/auth/verify", api.SignInVerification{Email: new(email), Code: new("wrong!")})
			return errors.New("SMTP timed out")
		})
	})
	apptest.RequireStatus(t, requestCode(server, email), http.StatusBadGateway)

	apptest.RequireError(t, requestCode(server, email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
