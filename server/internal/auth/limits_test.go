package auth_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/app"
	"snaglens/server/internal/apptest"
)

func requestCodes(server *apptest.Server, requestCount int) {
	for range requestCount {
		server.RequestSignIn(email)
	}
}

func requestCodeThroughProxy(server *apptest.Server, clientIP string) apptest.Response {
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {clientIP}}
	return server.NewAnonymousClient().Send(http.MethodPost, "/auth/request", header, strings.NewReader(`{"email":"`+email+`"}`))
}

func allowOneRequestPerNetwork(options *app.Options) {
	options.SignInLimits.PerNetwork.MaxCount = 1
}

func TestSixthRequestIsLimitedUntilWindowEnds(t *testing.T) {
	server := apptest.NewServer(t)
	requestCodes(server, 5)
	server.Clock.Advance(5 * time.Minute)

	response := requestCode(server, email)

	apptest.RequireError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestAddressIsLimitedToTwentyRequestsADay(t *testing.T) {
	server := apptest.NewServer(t)
	for range 4 {
		requestCodes(server, 5)
		server.Clock.Advance(time.Hour)
	}

	server.RunTask("auth:purge")

	apptest.RequireError(t, requestCode(server, email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAddressLimitHoldsAcrossConcurrentProcesses(t *testing.T) {
	server := apptest.NewServer(t)
	servers := []*apptest.Server{server, server.StartPeer()}

	statusCounts := apptest.CountConcurrentStatuses(12, func(index int) apptest.Response { return requestCode(servers[index%2], email) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, statusCounts)
}

func TestFailedMailsDoNotCountTowardsLimit(t *testing.T) {
	server := apptest.NewServer(t)
	server.Mail.SetFailure(errors.New("SMTP refused"))
	for range 5 {
		requestCode(server, email)
	}

	server.Mail.SetFailure(nil)

	apptest.RequireStatus(t, requestCode(server, email), http.StatusNoContent)
}

func TestNetworkLimitCoversEveryAddress(t *testing.T) {
	server := apptest.NewServer(t, allowOneRequestPerNetwork)

	server.RequestSignIn("other@example.com")

	apptest.RequireError(t, requestCode(server, email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	server := apptest.NewServer(t, allowOneRequestPerNetwork)

	requestCodeThroughProxy(server, "192.0.2.1")

	apptest.RequireStatus(t, requestCodeThroughProxy(server, "192.0.2.2"), http.StatusTooManyRequests)
}

func TestTrustedProxySeparatesClients(t *testing.T) {
	server := apptest.NewServer(t, allowOneRequestPerNetwork, func(options *app.Options) {
		options.Config.TrustedProxies = []string{"127.0.0.1"}
	})

	requestCodeThroughProxy(server, "192.0.2.1")

	apptest.RequireStatus(t, requestCodeThroughProxy(server, "192.0.2.2"), http.StatusNoContent)
}
