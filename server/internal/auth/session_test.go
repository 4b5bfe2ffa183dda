package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
)

const day = 24 * time.Hour

func requireSignedOut(t *testing.T, client *apptest.Client) {
	t.Helper()
	apptest.RequireError(t, client.Get("/me"), http.StatusUnauthorized, api.ErrorCodeUnauthorised)
}

func refreshToken(t *testing.T, client *apptest.Client) string {
	t.Helper()
	return apptest.Decode[api.SessionToken](t, client.Post("/auth/refresh", nil), http.StatusOK).Token
}

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)

	server.Clock.Advance(30 * day)

	requireSignedOut(t, client)
}

func TestRefreshedSessionOutlivesFirstExpiry(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)
	server.Clock.Advance(29 * day)

	client.Token = refreshToken(t, client)
	server.Clock.Advance(29 * day)
	server.RunTask("auth:purge")

	apptest.RequireStatus(t, client.Get("/me"), http.StatusOK)
}

func TestPreviousTokenWorksAfterRefresh(t *testing.T) {
	client := apptest.NewServer(t).SignIn(email)

	refreshToken(t, client)

	apptest.RequireStatus(t, client.Get("/me"), http.StatusOK)
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	apptest.RequireStatus(t, phone.Post("/auth/sign-out", nil), http.StatusNoContent)

	requireSignedOut(t, phone)
	apptest.RequireStatus(t, tablet.Get("/me"), http.StatusOK)
}

func TestTokenWithoutServerSignatureIsRefused(t *testing.T) {
	client := apptest.NewServer(t).SignIn(email)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS256: []byte("another key"),
	} {
		client.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		requireSignedOut(t, client)
	}
}

func TestDatabaseFailureDoesNotSignUserOut(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn(email)

	require.NoError(t, server.DB.Exec("DROP TABLE sessions").Error)

	apptest.RequireError(t, client.Get("/me"), http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	server := apptest.NewServer(t)
	server.SignIn("earlier@example.com")
	server.Clock.Advance(30 * day)
	current := server.SignIn(email)

	server.RunTask("auth:purge")

	var sessionUserIDs, codeEmails []string
	require.NoError(t, server.DB.Model(&model.Session{}).Pluck("user_id", &sessionUserIDs).Error)
	require.NoError(t, server.DB.Model(&model.SignInCode{}).Pluck("email", &codeEmails).Error)
	assert.Equal(t, []string{current.User.ID.String()}, sessionUserIDs)
	assert.Equal(t, []string{email}, codeEmails)
}
