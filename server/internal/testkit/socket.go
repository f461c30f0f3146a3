package testkit

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
)

// Socket is a connection to the stream of live events.
type Socket struct {
	Connection *websocket.Conn
	t          testing.TB
}

// DialSocket attempts the WebSocket handshake. The socket is nil unless the response's status is 101.
func (c *Client) DialSocket() (*Socket, *Response) {
	t := c.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"shiftmark.v1", "bearer." + c.Token}}
	connection, handshake, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(c.server.URL, "http")+"/events", c.Header)
	require.NotNil(t, handshake, "handshake failed: %v", err)
	defer handshake.Body.Close()
	body, err := io.ReadAll(handshake.Body)
	require.NoError(t, err)
	response := &Response{Status: handshake.StatusCode, Header: handshake.Header, Body: body, t: t}
	if connection == nil {
		return nil, response
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}, response
}

// OpenSocket returns a socket that receives every event published from now on.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket, response := c.DialSocket()
	response.RequireStatus(http.StatusSwitchingProtocols)
	return socket
}

// ReadEvent returns the type of the next event.
func (s *Socket) ReadEvent() api.EventType {
	s.t.Helper()
	eventType, err := s.readNextEvent()
	require.NoError(s.t, err)
	return eventType
}

// RequireEvent reads events until one has the expected type.
func (s *Socket) RequireEvent(expected api.EventType) {
	s.t.Helper()
	for s.ReadEvent() != expected {
		continue
	}
}

// RequireClosed reads events until the server closes the socket.
func (s *Socket) RequireClosed() {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.readNextEvent()
	}
	require.True(s.t, websocket.IsCloseError(err, websocket.CloseGoingAway), "expected a close frame, actual error: %v", err)
}

func (s *Socket) readNextEvent() (api.EventType, error) {
	if err := s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return "", err
	}
	var event api.Event
	err := s.Connection.ReadJSON(&event)
	return event.Type, err
}
