package changefeed_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/changefeed"
)

const readTimeout = 30 * time.Second

// dialFeed returns the handshake's status, and the connection if that is 101.
func dialFeed(t *testing.T, client *apptest.Client) (*websocket.Conn, int) {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"snaglens", client.Token}}
	connection, response, err := dialer.Dial(strings.Replace(client.Server.URL, "http", "ws", 1)+"/sync/changes", http.Header{"Accept-Encoding": {"gzip"}})
	require.NotNil(t, response, "dial: %v", err)
	defer response.Body.Close()
	if err == nil {
		t.Cleanup(func() { _ = connection.Close() })
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	}
	return connection, response.StatusCode
}

func connectFeed(t *testing.T, client *apptest.Client) *websocket.Conn {
	t.Helper()
	connection, status := dialFeed(t, client)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	return connection
}

// readUntil returns the organisation ids that arrive before expectedOrgID.
func readUntil(t *testing.T, connection *websocket.Conn, expectedOrgID uuid.UUID) []uuid.UUID {
	t.Helper()
	var earlierOrgIDs []uuid.UUID
	for {
		var notification api.ChangeNotification
		require.NoError(t, connection.ReadJSON(&notification))
		if notification.OrgID == expectedOrgID {
			return earlierOrgIDs
		}
		earlierOrgIDs = append(earlierOrgIDs, notification.OrgID)
	}
}

// createOrganisation is a change that no earlier notification can be mistaken for.
func createOrganisation(t *testing.T, client *apptest.Client) uuid.UUID {
	t.Helper()
	return apptest.Decode[api.Organisation](t, client.Post("/organisations", api.OrganisationCreate{Name: "New"}), http.StatusCreated).ID
}

// drainFeed consumes the notifications that are pending for client.
func drainFeed(t *testing.T, connection *websocket.Conn, client *apptest.Client) []uuid.UUID {
	t.Helper()
	// Notifications of one batch arrive in any order, so only the second marker is certainly last.
	orgIDs := readUntil(t, connection, createOrganisation(t, client))
	return append(orgIDs, readUntil(t, connection, createOrganisation(t, client))...)
}

func waitForRedisSubscribers(t *testing.T, server *apptest.Server, expectedCount int) {
	t.Helper()
	apptest.WaitUntil(t, "every process has subscribed", func() bool {
		return server.Redis.PubSubNumSub(changefeed.RedisChannel)[changefeed.RedisChannel] == expectedCount
	})
}

func TestHandshakeDoesNotEchoToken(t *testing.T) {
	connection := connectFeed(t, apptest.NewServer(t).SignIn("mia@example.com"))

	assert.Equal(t, "snaglens", connection.Subprotocol())
}

func TestHandshakeRefusesEndedSession(t *testing.T) {
	client := apptest.NewServer(t).SignIn("mia@example.com")
	client.Post("/auth/sign-out", nil)

	_, status := dialFeed(t, client)

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	client := apptest.NewServer(t).SignIn("mia@example.com")

	response := client.Send(http.MethodGet, "/sync/changes", http.Header{"Sec-Websocket-Protocol": {"snaglens, " + client.Token}}, nil)

	apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestConnectionsPerSessionAreLimited(t *testing.T) {
	client := apptest.NewServer(t).SignIn("mia@example.com")
	for range 16 {
		connectFeed(t, client)
	}

	_, status := dialFeed(t, client)

	assert.Equal(t, http.StatusTooManyRequests, status)
}

func TestMemberIsNotifiedOfTeamChange(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.SignIn("olivia@example.com")
	viewer := server.AddMember(owner, "vic@example.com", api.RoleViewer)
	connection := connectFeed(t, viewer)
	drainFeed(t, connection, viewer)

	owner.Invite("ivan@example.com", api.RoleMember)

	assert.Equal(t, []uuid.UUID{owner.OrgID}, drainFeed(t, connection, viewer))
}

func TestInviteeIsNotNotified(t *testing.T) {
	server := apptest.NewServer(t)
	owner, invitee := server.SignIn("olivia@example.com"), server.SignIn("ivan@example.com")
	connection := connectFeed(t, invitee)

	owner.Invite("ivan@example.com", api.RoleMember)

	assert.NotContains(t, drainFeed(t, connection, invitee), owner.OrgID)
}

func TestRemovedMemberIsNotifiedOnlyOfRemoval(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.SignIn("olivia@example.com")
	member := server.AddMember(owner, "mia@example.com", api.RoleMember)
	connection := connectFeed(t, member)
	drainFeed(t, connection, member)

	owner.Delete(member.GetMembershipPath())
	require.Contains(t, drainFeed(t, connection, member), owner.OrgID)
	owner.Invite("ivan@example.com", api.RoleMember)

	assert.Empty(t, drainFeed(t, connection, member))
}

func TestChangeReachesAnotherProcess(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")
	connection := connectFeed(t, client.WithServer(server.StartPeer()))
	waitForRedisSubscribers(t, server, 2)

	readUntil(t, connection, createOrganisation(t, client))
}

func TestChangeIsDeliveredLocallyWithoutRedis(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")
	connection := connectFeed(t, client)

	server.RedisProxy.Disconnect()

	readUntil(t, connection, createOrganisation(t, client))
}

func TestProcessStartedDuringRedisOutageSubscribesAfterwards(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")
	server.RedisProxy.Disconnect()
	connection := connectFeed(t, client.WithServer(server.StartPeer()))

	server.RedisProxy.Reconnect()
	waitForRedisSubscribers(t, server, 2)

	readUntil(t, connection, createOrganisation(t, client))
}

func TestShutdownClosesConnection(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("mia@example.com")
	connection := connectFeed(t, client)
	drainFeed(t, connection, client)

	server.Stop()

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "error: %v", err)
}
