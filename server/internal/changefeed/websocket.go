package changefeed

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

const (
	subprotocol = "snaglens"
	// pingInterval is below the 60 s idle timeout of common proxies.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	// Clients send only control frames.
	maxMessageBytes = 128
)

// GetOfferedToken returns the JWT that request offers as a subprotocol, or an empty string.
func GetOfferedToken(request *http.Request) string {
	for _, offered := range websocket.Subprotocols(request) {
		if offered != subprotocol {
			return offered
		}
	}
	return ""
}

// ServeWebSocket upgrades request and sends the changes that concern sessionID until the client
// disconnects or the Hub stops. It returns an error only if there was no upgrade.
func (h *Hub) ServeWebSocket(response http.ResponseWriter, request *http.Request, sessionID uuid.UUID) error {
	// Subscribing first means that no change after the handshake is missed.
	changes, err := h.subscribe(sessionID)
	if err != nil {
		return err
	}
	defer h.unsubscribe(sessionID, changes)

	upgrader := websocket.Upgrader{
		Subprotocols: []string{subprotocol},
		// The credential is an explicit token and not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// The caller writes the returned error in the API's format.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	connection, err := upgrader.Upgrade(response, request, nil)
	if err != nil {
		return apierror.InvalidRequest("This route needs a WebSocket handshake.").WithCause(err)
	}
	defer connection.Close()
	h.sendChanges(connection, changes)
	return nil
}

func (h *Hub) sendChanges(connection *websocket.Conn, changes *subscription) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilError(connection)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for err := error(nil); err == nil; {
		select {
		case <-changes.ready:
			err = writeNotifications(connection, changes.takeAll())
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-disconnected:
			return
		case <-h.stopped:
			closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
			return
		}
	}
}

func writeNotifications(connection *websocket.Conn, orgIDs []uuid.UUID) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, orgID := range orgIDs {
		if err := connection.WriteJSON(api.ChangeNotification{OrgID: orgID}); err != nil {
			return err
		}
	}
	return nil
}

// readUntilError processes pongs and close frames, which gorilla/websocket handles only in a read.
func readUntilError(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}
