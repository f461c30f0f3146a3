package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/testkit"
)

func TestSocketReceivesAnEventPublishedOnAnotherInstance(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	socket := server.StartInstance().NewClient(user.Token).OpenSocket()

	require.NoError(t, event.PublishToUsers(server.DB, api.EventTypeApproved, user.ID))

	require.Equal(t, api.EventTypeApproved, socket.ReadEvent())
}

func TestSocketHandshakeSelectsTheVersionAndNeverEchoesTheToken(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())

	_, response := user.DialSocket()

	response.RequireStatus(http.StatusSwitchingProtocols)
	require.Equal(t, []string{"shiftmark.v1"}, response.Header.Values("Sec-WebSocket-Protocol"))
	require.NotEmpty(t, response.Header.Get("X-Server-Time"))
}

func TestEventsRouteRefusesAPlainRequest(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())

	user.Get("/events").RequireInvalidField("Sec-WebSocket-Protocol")
}
