package app_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
)

func readStatus(t *testing.T, reader *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	const body = `{"email":"mia@example.com"}`
	server := apptest.NewServer(t)
	address := strings.TrimPrefix(server.URL, "http://")
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	responses := bufio.NewReader(connection)
	// The server answers Expect with 100 when the handler starts to read the body.
	fmt.Fprintf(connection, "POST /auth/request HTTP/1.1\r\nHost: %s\r\nContent-Type: application/json\r\n"+
		"Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", address, len(body))
	require.Equal(t, http.StatusContinue, readStatus(t, responses))

	go server.Stop()
	apptest.WaitUntil(t, "the server refuses new connections", func() bool {
		probe, err := net.Dial("tcp", address)
		if err == nil {
			_ = probe.Close()
		}
		return err != nil
	})
	fmt.Fprint(connection, body)

	assert.Equal(t, http.StatusNoContent, readStatus(t, responses))
}
