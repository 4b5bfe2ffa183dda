package httpapi_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/app"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/database"
	"snaglens/server/internal/ratelimit"
)

func sendRawJSON(client *apptest.Client, method, path, body string) apptest.Response {
	return client.Send(method, path, http.Header{"Content-Type": {"application/json"}}, strings.NewReader(body))
}

func TestHealthNeedsNoDatabase(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, database.Close(server.DB))

	health := apptest.Decode[api.Health](t, server.NewAnonymousClient().Get("/healthz"), http.StatusOK)

	assert.Equal(t, api.Health{Service: "snaglens", ServerTime: server.Clock.Now()}, health)
}

func TestReadinessNeedsNoRedis(t *testing.T) {
	server := apptest.NewServer(t)

	server.RedisProxy.Disconnect()

	apptest.RequireStatus(t, server.NewAnonymousClient().Get("/readyz"), http.StatusOK)
}

func TestReadinessNamesUnusableDependency(t *testing.T) {
	for dependency, disable := range map[string]func(*apptest.Server) error{
		"PostgreSQL":      func(server *apptest.Server) error { return database.Close(server.DB) },
		"media directory": func(server *apptest.Server) error { return os.RemoveAll(server.Config.MediaDir) },
	} {
		server := apptest.NewServer(t)
		require.NoError(t, disable(server))

		response := server.NewAnonymousClient().Get("/readyz")

		assert.Contains(t, apptest.RequireError(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable), dependency)
	}
}

func TestUnknownRouteHasErrorBody(t *testing.T) {
	response := apptest.NewServer(t).NewAnonymousClient().Get("/unknown")

	apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInvalidRequestNamesField(t *testing.T) {
	client := apptest.NewServer(t).SignIn("mia@example.com")
	membersPath := client.GetOrgPath() + "/members"

	for _, request := range []struct{ method, path, body, expectedField string }{
		{http.MethodPost, membersPath, `{"email":"a@example.com","role":"admin"}`, "role"},
		{http.MethodPost, membersPath, `{"role":"member"}`, "email"},
		{http.MethodPost, membersPath, `{"email":7,"role":"member"}`, "email"},
		{http.MethodPost, membersPath, `{"email":`, "body"},
		{http.MethodPost, membersPath, `null`, "body"},
		{http.MethodPost, membersPath, ``, "body"},
		{http.MethodPost, "/sync/ops", `{"orgId":"7","ops":[]}`, "orgId"},
		{http.MethodGet, "/organisations/7/members", ``, "orgId"},
		{http.MethodGet, "/sync", ``, "orgId"},
		{http.MethodGet, "/sync?limit=0&orgId=" + client.OrgID.String(), ``, "limit"},
	} {
		response := sendRawJSON(client, request.method, request.path, request.body)

		assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), request.expectedField, request)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	client := apptest.NewServer(t).NewAnonymousClient()

	response := sendRawJSON(client, http.MethodPost, "/auth/request", strings.Repeat(" ", 512<<10+1))

	apptest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestRequestRateIsLimitedUntilBucketRefills(t *testing.T) {
	server := apptest.NewServer(t, func(options *app.Options) { options.RequestRate = ratelimit.Rate{PerSecond: 1, Burst: 1} })
	client := server.NewAnonymousClient()
	client.Get("/healthz")

	limited := client.Get("/healthz")
	server.Clock.Advance(time.Second)

	apptest.RequireError(t, limited, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "1", limited.Header.Get("Retry-After"))
	apptest.RequireStatus(t, client.Get("/healthz"), http.StatusOK)
}

func TestOnlyListedOriginPassesPreflight(t *testing.T) {
	const listedOrigin = "https://app.example.com"
	client := apptest.NewServer(t, func(options *app.Options) { options.Config.CORSOrigins = []string{listedOrigin} }).NewAnonymousClient()

	for origin, expected := range map[string]string{listedOrigin: listedOrigin, "https://other.example.com": ""} {
		response := client.Send(http.MethodOptions, "/me", http.Header{"Origin": {origin}, "Access-Control-Request-Method": {"PATCH"}}, nil)

		assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestOnlyTextIsCompressed(t *testing.T) {
	client := apptest.NewServer(t).SignIn("mia@example.com")
	pdfKey := client.UploadFile([]byte("%PDF-1.7\n" + strings.Repeat("0", 10_000)))

	for path, expectedEncoding := range map[string]string{"/auth/link?token=a": "gzip", "/media/" + pdfKey: ""} {
		response := client.Send(http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil)

		apptest.RequireStatus(t, response, http.StatusOK)
		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"), path)
	}
}

func TestLogHoldsRequestIDAndPatternButNoCredential(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")

	client.Get("/auth/link?token=secretLinkToken")
	requestID := client.Get("/s/secretShareToken").Header.Get("X-Request-Id")
	server.Stop()

	assert.Contains(t, server.Log.String(), "requestId="+requestID+" method=GET route=/s/:token")
	for _, credential := range []string{"secretLinkToken", "secretShareToken", client.Token, "mia@example.com"} {
		assert.NotContains(t, server.Log.String(), credential)
	}
}

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")
	require.NoError(t, server.DB.Exec("DROP TABLE memberships CASCADE").Error)

	message := apptest.RequireError(t, client.Get("/me"), http.StatusInternalServerError, api.ErrorCodeInternal)
	server.Stop()

	assert.NotContains(t, message, "memberships")
	assert.Contains(t, server.Log.String(), "memberships")
}
