package httpapi_test

import (
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/testkit"
)

func TestUnknownRouteAndMethodUseTheErrorShape(t *testing.T) {
	client := testkit.StartServer(t).NewClient("")

	client.Get("/unknown").RequireError(api.ErrorCodeNotFound)
	client.Get("/sites/").RequireError(api.ErrorCodeNotFound)
	client.Delete("/healthz").RequireError(api.ErrorCodeMethodNotAllowed)
}

func TestEveryResponseHasTheServerTimeAndARequestID(t *testing.T) {
	_, admin := startWithAdmin(t)

	for _, path := range []string{"/healthz", "/sites", "/sites?limit=0", "/unknown"} {
		header := admin.Get(path).Header
		assert.Equal(t, strconv.FormatInt(testkit.StartTime.UnixMilli(), 10), header.Get("X-Server-Time"), path)
		assert.NotEmpty(t, header.Get("X-Request-Id"), path)
	}
}

func TestOnlyPublicOperationsAcceptARequestWithoutAToken(t *testing.T) {
	client := testkit.StartServer(t).NewClient("")
	document, err := api.LoadDocument()
	require.NoError(t, err)
	parameterPattern := regexp.MustCompile(`\{\w+\}`)

	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			status := client.SendJSON(method, parameterPattern.ReplaceAllString(path, "x"), nil).Status
			assert.Equal(t, operation.Extensions["x-access"] != "public", status == http.StatusUnauthorized, operation.OperationID)
		}
	}
}

func TestAccessLogHasTheRequestIDAndNoSubmittedValue(t *testing.T) {
	server, admin := startWithAdmin(t)
	admin.Get("/sites?cursor=private-query")
	postEditedSite(admin, `41`, `141.008235`)
	admin.OpenSocket()

	requestID := postEditedSite(admin, `41`, `41.008235`).RequireStatus(http.StatusCreated).Header.Get("X-Request-Id")

	testkit.WaitUntil(t, func() bool { return strings.Count(server.ReadLog(), `"msg":"request"`) == 4 })
	require.Contains(t, server.ReadLog(), `"requestId":"`+requestID+`","method":"POST","route":"/sites","status":201`)
	for _, secret := range []string{admin.Token, "private-query", "41.008235"} {
		require.NotContains(t, server.ReadLog(), secret)
	}
}

func TestUnexpectedErrorIsLoggedAndHiddenFromTheClient(t *testing.T) {
	server, admin := startWithAdmin(t)
	server.Exec("ALTER TABLE sites ADD CONSTRAINT always_violated CHECK (false)")

	actual := postEditedSite(admin, `41`, `41.008235`).RequireError(api.ErrorCodeInternal)

	require.NotContains(t, actual.Message, "always_violated")
	testkit.WaitUntil(t, func() bool { return strings.Contains(server.ReadLog(), "always_violated") })
	require.NotContains(t, server.ReadLog(), "41.008235")
}

func TestCORSAdmitsOnlyConfiguredOrigins(t *testing.T) {
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.CORSOrigins = []string{"http://localhost:8081"} })
	client := server.NewClient("")

	client.Header = http.Header{"Origin": {"http://localhost:8081"}, "Access-Control-Request-Method": {http.MethodPatch}}
	preflight := client.SendJSON(http.MethodOptions, "/people/abcdefghijkl", nil).RequireStatus(http.StatusNoContent)
	require.Equal(t, "http://localhost:8081", preflight.Header.Get("Access-Control-Allow-Origin"))
	require.Contains(t, client.Get("/healthz").Header.Get("Access-Control-Expose-Headers"), "X-Server-Time")

	client.Header = http.Header{"Origin": {"https://other.example"}}
	require.Empty(t, client.Get("/healthz").Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSDoesNotRefuseTheSocketOfAPhone(t *testing.T) {
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.CORSOrigins = []string{"http://localhost:8081"} })
	user := server.CreateUser(server.CreateOrganisation())
	// React Native sends the socket's own address as its origin.
	user.Header = http.Header{"Origin": {server.URL}}

	_, response := user.DialSocket()

	response.RequireStatus(http.StatusSwitchingProtocols)
}
