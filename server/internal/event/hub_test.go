package event_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// markerEvent is published last. Events are ordered, so a socket that has read it has read all that it will get.
const markerEvent = api.EventTypeAccountChanged

func readEventsUntilMarker(t *testing.T, server *testkit.Server, user *testkit.User, socket *testkit.Socket) []api.EventType {
	require.NoError(t, event.PublishToUsers(server.DB, markerEvent, user.ID))
	var eventTypes []api.EventType
	for eventType := socket.ReadEvent(); eventType != markerEvent; eventType = socket.ReadEvent() {
		eventTypes = append(eventTypes, eventType)
	}
	return eventTypes
}

func TestEventsReachOnlyTheirAudience(t *testing.T) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	applicant := server.CreateUser(organisation, func(user *model.User) { user.Status = api.UserStatusPending })
	expectedByUser := map[*testkit.User][]api.EventType{
		server.CreateAdmin(organisation):                {api.EventTypePeopleChanged, api.EventTypeSitesChanged},
		server.CreateUser(organisation):                 {api.EventTypeSitesChanged},
		applicant:                                       {api.EventTypeApproved},
		server.CreateAdmin(server.CreateOrganisation()): nil,
	}
	sockets := map[*testkit.User]*testkit.Socket{}
	for user := range expectedByUser {
		sockets[user] = user.OpenSocket()
	}

	require.NoError(t, event.PublishToAdmins(server.DB, organisation.ID, api.EventTypePeopleChanged))
	require.NoError(t, event.PublishToOrganisation(server.DB, organisation.ID, api.EventTypeSitesChanged))
	require.NoError(t, event.PublishToUsers(server.DB, api.EventTypeApproved, applicant.ID))

	for user, expected := range expectedByUser {
		require.Equal(t, expected, readEventsUntilMarker(t, server, user, sockets[user]))
	}
}

func TestEventOfARolledBackTransactionIsNotDelivered(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	socket := user.OpenSocket()

	require.EqualError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(event.PublishToUsers(tx, api.EventTypeApproved, user.ID), errors.New("roll back"))
	}), "roll back")

	require.Empty(t, readEventsUntilMarker(t, server, user, socket))
}

func TestTimeChangesAreCoalescedAndReachAnotherInstance(t *testing.T) {
	const reportCount = 1000
	server := testkit.StartServer(t)
	admin := server.CreateAdmin(server.CreateOrganisation())
	socket := server.StartInstance().NewClient(admin.Token).OpenSocket()

	for range reportCount {
		server.Events.ReportTimeChange(admin.OrgID)
	}

	require.Equal(t, api.EventTypeTimeChanged, socket.ReadEvent())
	require.Less(t, len(readEventsUntilMarker(t, server, admin, socket)), reportCount/100)
}

func TestHubClosesSocketsDuringAnOutageAndThenRecovers(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())
	socket := user.OpenSocket()

	server.SetDatabaseAvailable(false)
	socket.RequireClosed()
	server.SetDatabaseAvailable(true)

	testkit.WaitUntil(t, func() bool {
		socket, _ = user.DialSocket()
		return socket != nil
	})
	require.NoError(t, event.PublishToUsers(server.DB, api.EventTypeApproved, user.ID))
	require.Equal(t, api.EventTypeApproved, socket.ReadEvent())
}
