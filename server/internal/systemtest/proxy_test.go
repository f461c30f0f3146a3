package systemtest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/httpapi"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// countClientAddresses sends a failing registration with each header value, and returns the number of addresses that
// the failures were counted against.
func countClientAddresses(t *testing.T, trustedProxies []string, headerName string, values ...string) int {
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.TrustedProxies = trustedProxies })
	for _, value := range values {
		client := server.NewClient("")
		client.Header = http.Header{headerName: {value}}
		client.Post("/auth/register", server.NewRegistration(model.Organisation{Code: "000000"})).RequireError(api.ErrorCodeInvalidOrgCode)
	}
	return server.CountRows("attempt_counters")
}

func TestForwardingHeadersAreIgnoredByDefault(t *testing.T) {
	for _, headerName := range []string{"X-Forwarded-For", "X-Real-Ip"} {
		assert.Equal(t, 1, countClientAddresses(t, nil, headerName, "192.0.2.1", "192.0.2.2"), headerName)
	}
}

func TestForwardedForIsIgnoredFromAnUnlistedProxy(t *testing.T) {
	assert.Equal(t, 1, countClientAddresses(t, []string{"198.51.100.0/24"}, "X-Forwarded-For", "192.0.2.1", "192.0.2.2"))
}

func TestTrustedProxyNamesTheClient(t *testing.T) {
	assert.Equal(t, 2, countClientAddresses(t, []string{"127.0.0.0/8"}, "X-Forwarded-For", "192.0.2.1", "192.0.2.2"))
}

func TestClientCannotPrependAnAddressBehindATrustedProxy(t *testing.T) {
	values := []string{"192.0.2.1", "203.0.113.7, 192.0.2.1", "invalid, 192.0.2.1"}

	assert.Equal(t, 1, countClientAddresses(t, []string{"127.0.0.1"}, "X-Forwarded-For", values...))
}

func TestInvalidTrustedProxyIsNamed(t *testing.T) {
	_, err := httpapi.NewRouter(httpapi.Dependencies{Config: config.Config{TrustedProxies: []string{"proxy.example.com"}}})

	assert.ErrorContains(t, err, "TRUSTED_PROXIES")
}
