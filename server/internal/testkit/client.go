package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

// Client calls one instance with one token. Its request methods may be used from any goroutine.
type Client struct {
	Token     string
	SessionID string
	// Header is added to every request.
	Header http.Header
	server *Server
}

// Response is a response whose body has been read. Status is 0 if the request failed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no token if that is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	return c.Send(method, path, "application/json", bytes.NewReader(encodedBody))
}

// Send sends body unchanged. It fails the test if a JSON response does not match openapi.yaml.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	response := &Response{t: c.server.t}
	assert.NoError(c.server.t, c.exchange(method, path, contentType, body, response), "%s %s", method, path)
	return response
}

func (c *Client) exchange(method, path, contentType string, body io.Reader, response *Response) error {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, body)
	if err != nil {
		return err
	}
	if c.Header != nil {
		request.Header = c.Header.Clone()
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.server.httpServer.Client().Do(request)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()
	response.Status, response.Header = httpResponse.StatusCode, httpResponse.Header
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return err
	}
	return validateResponse(request, response)
}

// RequireStatus stops the test unless the response has this status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError stops the test unless the response is an error with this code and its status.
func (r *Response) RequireError(expected api.ErrorCode) api.ErrorDetail {
	r.t.Helper()
	actual := Decode[api.ErrorBody](r, apperror.GetStatus(expected)).Error
	require.Equal(r.t, expected, actual.Code, actual.Message)
	return actual
}

// RequireInvalidField stops the test unless the response is an invalid_request error that names this field.
func (r *Response) RequireInvalidField(expected string) {
	r.t.Helper()
	actual := r.RequireError(api.ErrorCodeInvalidRequest)
	require.Equal(r.t, &expected, actual.Field, actual.Message)
}

// Decode returns the JSON body. It stops the test unless the response has expectedStatus.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadDocumentRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
