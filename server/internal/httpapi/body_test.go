package httpapi_test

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

const multipartType = "multipart/form-data; boundary=b"

// partialRequest is a request whose body has not been sent in full.
type partialRequest struct {
	t          *testing.T
	connection *net.TCPConn
	responses  *bufio.Reader
}

// startPartialPost sends bodyPrefix as the start of a longer body.
func startPartialPost(t *testing.T, client *apptest.Client, path string, header http.Header, bodyPrefix string) partialRequest {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(client.Server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	var headerLines strings.Builder
	require.NoError(t, header.Write(&headerLines))
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n%s\r\n%s",
		path, client.Token, len(bodyPrefix)+100, &headerLines, bodyPrefix)
	require.NoError(t, err)
	return partialRequest{t, connection.(*net.TCPConn), bufio.NewReader(connection)}
}

// interrupt closes only the sending side of the connection, so that the response still arrives.
func (r partialRequest) interrupt() {
	require.NoError(r.t, r.connection.CloseWrite())
}

func (r partialRequest) readStatus() int {
	response, err := http.ReadResponse(r.responses, nil)
	require.NoError(r.t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// A device rejects its changes on a 4xx, and sends them again on a 5xx.
func TestInterruptedBodyIsNotReportedAsInvalid(t *testing.T) {
	client := apptest.NewServer(t).SignIn("olivia@example.com")
	orgIDPart := "--b\r\nContent-Disposition: form-data; name=orgId\r\n\r\n" + client.OrgID.String()
	filePart := "\r\n--b\r\nContent-Disposition: form-data; name=file\r\n\r\ncontent"

	for name, request := range map[string]struct{ path, contentType, bodyPrefix string }{
		"push":          {"/sync/ops", "application/json", `{"orgId":`},
		"upload fields": {"/media", multipartType, orgIDPart},
		"upload file":   {"/media", multipartType, orgIDPart + filePart},
	} {
		post := startPartialPost(t, client, request.path, http.Header{"Content-Type": {request.contentType}}, request.bodyPrefix)

		post.interrupt()

		assert.Equal(t, http.StatusServiceUnavailable, post.readStatus(), name)
	}
}
