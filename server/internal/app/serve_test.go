package app_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/testkit"
)

// startServing runs Serve and returns a function that begins the shutdown and one that waits for its end.
func startServing(t *testing.T, server *testkit.Server, handler http.Handler) (beginShutdown func(), waitForExit func() error) {
	ctx, cancel := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return server.Serve(ctx, handler) })
	t.Cleanup(func() { _ = group.Wait() })
	return cancel, group.Wait
}

func waitForAddress(t *testing.T, server *testkit.Server, listenerName string) string {
	pattern := regexp.MustCompile(`"listener":"` + listenerName + `","address":"([^"]+)"`)
	testkit.WaitUntil(t, func() bool { return pattern.MatchString(server.ReadLog()) })
	return pattern.FindStringSubmatch(server.ReadLog())[1]
}

func fetchText(url string) (string, error) {
	response, err := http.Get(url)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return string(body), err
}

func TestShutdownRefusesConnectionsAndFinishesRequestsInProgress(t *testing.T) {
	server := testkit.StartServer(t)
	hasStarted, mayFinish := make(chan bool), make(chan bool)
	beginShutdown, waitForExit := startServing(t, server, http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		close(hasStarted)
		<-mayFinish
		if server.DB.WithContext(request.Context()).Exec("SELECT 1").Error == nil {
			_, _ = io.WriteString(w, "finished")
		}
	}))
	address := waitForAddress(t, server, "api")
	var body string
	var request errgroup.Group
	request.Go(func() (err error) {
		body, err = fetchText("http://" + address)
		return err
	})
	<-hasStarted

	beginShutdown()
	testkit.WaitUntil(t, func() bool {
		connection, err := net.Dial("tcp", address)
		return err != nil || connection.Close() != nil
	})
	close(mayFinish)

	require.NoError(t, request.Wait())
	require.Equal(t, "finished", body)
	require.NoError(t, waitForExit())
}

func TestShutdownClosesSockets(t *testing.T) {
	server := testkit.StartServer(t)
	socket := server.CreateUser(server.CreateOrganisation()).OpenSocket()
	beginShutdown, waitForExit := startServing(t, server, server.Router)

	beginShutdown()

	socket.RequireClosed()
	require.NoError(t, waitForExit())
}

func TestServeFailsWhenItsAddressIsInUse(t *testing.T) {
	server := testkit.StartServer(t)
	server.Config.ListenAddress = strings.TrimPrefix(server.URL, "http://")

	require.ErrorContains(t, server.Serve(t.Context(), server.Router), "open api listener")
}

func TestServeSendsQueuedMail(t *testing.T) {
	mailServer := testkit.StartMailServer(t)
	server := testkit.StartServer(t, mailServer.Configure)
	require.NoError(t, server.Outbox.Enqueue(server.DB, mail.Message{To: "ada@example.com"}))

	startServing(t, server, server.Router)

	testkit.WaitUntil(t, func() bool { return len(mailServer.ListReceived()) == 1 })
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.MetricsAddress = "127.0.0.1:0" })
	user := server.CreateUser(server.CreateOrganisation())
	user.Get("/sites").RequireStatus(http.StatusOK)
	user.OpenSocket()
	startServing(t, server, server.Router)

	actual, err := fetchText("http://" + waitForAddress(t, server, "metrics") + "/metrics")

	require.NoError(t, err)
	require.Contains(t, actual, `shiftmark_http_request_duration_seconds_count{operation="listSites",status="200"} 1`)
	require.Contains(t, actual, "shiftmark_open_sockets 1")
	require.Regexp(t, `shiftmark_sql_statements_total [1-9]`, actual)
	user.Get("/metrics").RequireError(api.ErrorCodeNotFound)
}

func TestDatabaseOutageAnswers503UntilItEnds(t *testing.T) {
	server := testkit.StartServer(t)
	user := server.CreateUser(server.CreateOrganisation())

	server.SetDatabaseAvailable(false)
	for _, path := range []string{"/sites", "/sites", "/readyz"} {
		response := user.Get(path)
		require.Equal(t, new(5), response.RequireError(api.ErrorCodeUnavailable).RetryAfterSec)
		require.Equal(t, "5", response.Header.Get("Retry-After"))
	}
	user.Get("/healthz").RequireStatus(http.StatusNoContent)

	server.SetDatabaseAvailable(true)
	user.Get("/readyz").RequireStatus(http.StatusNoContent)
	user.Get("/sites").RequireStatus(http.StatusOK)
}
