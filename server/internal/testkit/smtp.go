package testkit

import (
	"crypto/tls"
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/config"
)

const (
	smtpUsername = "shiftmark"
	smtpPassword = "smtp password"
)

// MailServer is an SMTP server on loopback that requires authentication and keeps what it receives.
type MailServer struct {
	// IsRefusing makes the server answer every recipient with a temporary failure.
	IsRefusing atomic.Bool

	address       string
	isImplicitTLS bool
	mutex         sync.Mutex
	received      []ReceivedMail
}

// ReceivedMail is one accepted SMTP transaction.
type ReceivedMail struct {
	Recipients []string
	Content    []byte
}

// StartMailServer returns a server without TLS that listens until the test ends.
func StartMailServer(t testing.TB) *MailServer {
	t.Helper()
	return StartTLSMailServer(t, nil, false)
}

// StartTLSMailServer is StartMailServer with tlsConfig, by STARTTLS unless isImplicitTLS. It refuses authentication,
// and so all mail, on an unencrypted connection.
func StartTLSMailServer(t testing.TB, tlsConfig *tls.Config, isImplicitTLS bool) *MailServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if isImplicitTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	mailServer := &MailServer{address: listener.Addr().String(), isImplicitTLS: isImplicitTLS}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: mailServer}, nil
	}))
	smtpServer.TLSConfig, smtpServer.AllowInsecureAuth = tlsConfig, tlsConfig == nil
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return mailServer
}

// Configure is an option of StartServer that sends mail to this server.
func (m *MailServer) Configure(cfg *config.Config) {
	EnableMail(cfg)
	cfg.SMTP.Address, cfg.SMTP.Username, cfg.SMTP.Password = m.address, smtpUsername, smtpPassword
	cfg.SMTP.ImplicitTLS = m.isImplicitTLS
}

// ListReceived returns the accepted mail, oldest first.
func (m *MailServer) ListReceived() []ReceivedMail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.received)
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server          *MailServer
	isAuthenticated bool
	recipients      []string
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == smtpUsername && password == smtpPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.received = append(s.server.received, ReceivedMail{Recipients: s.recipients, Content: content})
	return nil
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (*smtpSession) Logout() error { return nil }
