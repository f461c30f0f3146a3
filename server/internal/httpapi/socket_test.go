package httpapi_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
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

func TestSocketDeliversEarlierEventsBeforeADisconnectClosesIt(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	socket := user.OpenSocket()

	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(event.PublishToUsers(tx, api.EventTypeAccountChanged, user.ID), event.Disconnect(tx, user.ID))
	}))

	require.Equal(t, api.EventTypeAccountChanged, socket.ReadEvent())
	socket.RequireClosed()
}

func TestEndingASessionClosesItsSocketOnEveryInstance(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	localSocket, remoteSocket := user.OpenSocket(), server.StartInstance().NewClient(user.Token).OpenSocket()

	require.NoError(t, auth.EndOtherSessions(server.DB, user.ID, ""))

	localSocket.RequireClosed()
	remoteSocket.RequireClosed()
	_, response := user.DialSocket()
	response.RequireError(api.ErrorCodeUnauthenticated)
}

func TestClosingASocketReleasesItsSubscription(t *testing.T) {
	server := testkit.StartServer(t)
	socket := server.CreateUser(server.CreateOrganisation()).OpenSocket()
	require.Equal(t, 1, server.Events.CountSubscriptions())

	require.NoError(t, socket.Connection.Close())

	testkit.WaitUntil(t, func() bool { return server.Events.CountSubscriptions() == 0 })
}

func TestFailedHandshakeReleasesItsSubscription(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	user.Header = http.Header{"Connection": {"Upgrade"}, "Upgrade": {"websocket"}, "Sec-Websocket-Protocol": {"shiftmark.v1"}}

	user.Get("/events").RequireInvalidField("Upgrade")

	require.Zero(t, server.Events.CountSubscriptions())
}
