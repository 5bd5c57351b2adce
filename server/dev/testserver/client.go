package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

// Client sends requests and fails its test on a transport error.
type Client struct {
	BaseURL string
	// Token and User are set by SignIn.
	Token string
	User  api.User

	t testing.TB
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client without a session.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{BaseURL: baseURL, t: t}
}

// WithBaseURL returns a client with the same session for another instance.
func (c *Client) WithBaseURL(baseURL string) *Client {
	other := *c
	other.BaseURL = baseURL
	return &other
}

// WithTest returns a client with the same session that reports failures to a subtest.
func (c *Client) WithTest(t testing.TB) *Client {
	other := *c
	other.t = t
	return &other
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.SendRequest(c.NewRequest(method, path, nil))
	}
	data, err := json.Marshal(body)
	require.NoError(c.t, err)
	request := c.NewRequest(method, path, bytes.NewReader(data))
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(request)
}

// NewRequest returns a request that carries the client's token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body)
	require.NoError(c.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// SendRequest sends request and reads the whole response.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireError fails the test unless the response is the expected error.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	body := DecodeBody[api.APIError](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// DecodeBody returns the JSON body of a response that must have expectedStatus.
func DecodeBody[T any](r Response, expectedStatus int) T {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body T
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}
