// The setting makes the roots of x509.SetFallbackRoots replace the system's, on every operating system.
//
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/config"
	"shiftmark/server/internal/testkit"
)

// loadTrustedTLSConfig trusts and returns the certificate of httptest, which is valid for 127.0.0.1 but not localhost.
var loadTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	httpServer := httptest.NewTLSServer(nil)
	defer httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: httpServer.TLS.Certificates}
})

var isImplicitTLSByMode = map[string]bool{"STARTTLS": false, "implicit TLS": true}

func sendOverTLS(t *testing.T, host string, isImplicitTLS bool) (*testkit.Server, *testkit.MailServer) {
	mailServer := testkit.StartTLSMailServer(t, loadTrustedTLSConfig(), isImplicitTLS)
	server := testkit.StartServer(t, mailServer.Configure, func(cfg *config.Config) {
		cfg.SMTP.Address = strings.Replace(cfg.SMTP.Address, "127.0.0.1", host, 1)
	})
	require.NoError(t, server.Outbox.Enqueue(server.DB, codeMessage))
	server.RunJob("send_mail")
	return server, mailServer
}

func TestMessageArrivesOverTLS(t *testing.T) {
	for mode, isImplicitTLS := range isImplicitTLSByMode {
		t.Run(mode, func(t *testing.T) {
			_, mailServer := sendOverTLS(t, "127.0.0.1", isImplicitTLS)

			actual, _ := parseOnlyMessage(t, mailServer)
			require.Equal(t, codeMessage, actual)
		})
	}
}

func TestCertificateOfAnotherHostKeepsTheMessageQueued(t *testing.T) {
	for mode, isImplicitTLS := range isImplicitTLSByMode {
		t.Run(mode, func(t *testing.T) {
			server, mailServer := sendOverTLS(t, "localhost", isImplicitTLS)

			require.Empty(t, mailServer.ListReceived())
			require.Equal(t, 1, countQueued(t, server))
			require.Contains(t, server.ReadLog(), "failed to verify certificate")
		})
	}
}
