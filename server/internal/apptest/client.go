package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
)

// Client sends requests to a Server. The account fields are empty for an anonymous client.
type Client struct {
	Server *Server
	Token  string
	User   api.User
	// OrgID and MembershipID are those of the organisation that the client works in.
	OrgID        uuid.UUID
	MembershipID uuid.UUID
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewAnonymousClient returns a client with no token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// WithServer returns the same session pointed at server, such as a peer.
func (c *Client) WithServer(server *Server) *Client {
	moved := *c
	moved.Server = server
	return &moved
}

// Get sends a GET.
func (c *Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, nil, nil)
}

// Delete sends a DELETE.
func (c *Client) Delete(path string) Response {
	return c.Send(http.MethodDelete, path, nil, nil)
}

// Post sends body as JSON. A nil body sends none.
func (c *Client) Post(path string, body any) Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON with any method. A nil body sends none.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// Send sends any request, with the client's token unless header has its own Authorization.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) Response {
	t := c.Server.t
	request, err := http.NewRequest(method, c.Server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, header)
	response, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// RequireStatus fails the test, showing the body, unless response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}

// RequireError requires an API error with expectedStatus and expectedCode, and returns its message.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode api.ErrorCode) string {
	t.Helper()
	body := Decode[api.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code, "message: %s", body.Message)
	return body.Message
}
