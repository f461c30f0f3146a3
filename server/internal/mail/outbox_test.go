package mail_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"shiftmark/server/internal/config"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var codeMessage = mail.Message{To: "ada@example.com", Subject: "Şifre kodu", Body: "Kodunuz: K7M2Q9XA\r\n.\r\nışğñü\r\n"}

func startWithMessages(t *testing.T, messages ...mail.Message) (*testkit.Server, *testkit.MailServer) {
	mailServer := testkit.StartMailServer(t)
	server := testkit.StartServer(t, mailServer.Configure)
	require.NoError(t, server.Outbox.Enqueue(server.DB, messages...))
	return server, mailServer
}

func countQueued(t *testing.T, server *testkit.Server) int {
	var count int64
	require.NoError(t, server.DB.Model(&model.OutboxMessage{}).Count(&count).Error)
	return int(count)
}

func parseOnlyMessage(t *testing.T, mailServer *testkit.MailServer) (mail.Message, netmail.Header) {
	received := mailServer.ListReceived()
	require.Len(t, received, 1)
	require.Len(t, received[0].Recipients, 1)
	parsed, err := netmail.ReadMessage(bytes.NewReader(received[0].Content))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	return mail.Message{To: received[0].Recipients[0], Subject: subject, Body: string(body)}, parsed.Header
}

func TestMessageArrivesIntactAndIsDeleted(t *testing.T) {
	server, mailServer := startWithMessages(t, codeMessage)

	server.RunJob("send_mail")

	actual, _ := parseOnlyMessage(t, mailServer)
	require.Equal(t, codeMessage, actual)
	require.Zero(t, countQueued(t, server))
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	server, mailServer := startWithMessages(t, mail.Message{To: "ada@example.com", Subject: "Hello\r\nBcc: eve@example.com"})

	server.RunJob("send_mail")

	_, header := parseOnlyMessage(t, mailServer)
	require.Empty(t, header.Get("Bcc"))
}

func TestInvalidRecipientDoesNotBlockLaterMessages(t *testing.T) {
	server, mailServer := startWithMessages(t, mail.Message{To: "ada@example.com\r\nBcc: eve@example.com"}, codeMessage)

	server.RunJob("send_mail")

	actual, _ := parseOnlyMessage(t, mailServer)
	require.Equal(t, codeMessage, actual)
}

func TestRefusedMessageIsRetriedAfterItsDelay(t *testing.T) {
	server, mailServer := startWithMessages(t, codeMessage)
	mailServer.IsRefusing.Store(true)
	server.RunJob("send_mail")
	mailServer.IsRefusing.Store(false)

	server.Clock.Advance(59 * time.Second)
	server.RunJob("send_mail")
	require.Empty(t, mailServer.ListReceived())

	server.Clock.Advance(time.Second)
	server.RunJob("send_mail")
	require.Len(t, mailServer.ListReceived(), 1)
}

func TestMessageIsDeletedAfterThirtyAttemptsAndNeverLogged(t *testing.T) {
	server, mailServer := startWithMessages(t, codeMessage)
	mailServer.IsRefusing.Store(true)

	for range 30 {
		require.Equal(t, 1, countQueued(t, server))
		server.RunJob("send_mail")
		server.Clock.Advance(time.Hour)
	}

	require.Zero(t, countQueued(t, server))
	require.Contains(t, server.ReadLog(), `"willRetry":false`)
	require.NotContains(t, server.ReadLog(), "K7M2Q9XA")
}

func TestConcurrentInstancesSendEachMessageOnce(t *testing.T) {
	messages := make([]mail.Message, 30)
	for index := range messages {
		messages[index] = mail.Message{To: fmt.Sprintf("person%d@example.com", index)}
	}
	server, mailServer := startWithMessages(t, messages...)

	var senders errgroup.Group
	for _, instance := range []*testkit.Server{server, server.StartInstance()} {
		senders.Go(func() error { return instance.Outbox.SendDueMessages(t.Context()) })
	}

	require.NoError(t, senders.Wait())
	require.Len(t, mailServer.ListReceived(), len(messages))
	require.Zero(t, countQueued(t, server))
}

func TestCancellationInterruptsASilentServerAndKeepsTheMessage(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	server := testkit.StartServer(t, testkit.EnableMail, func(cfg *config.Config) { cfg.SMTP.Address = listener.Addr().String() })
	require.NoError(t, server.Outbox.Enqueue(server.DB, codeMessage))
	ctx, cancel := context.WithCancel(t.Context())
	var sender errgroup.Group
	sender.Go(func() error { return server.Outbox.SendDueMessages(ctx) })
	connection, err := listener.Accept()
	require.NoError(t, err)
	defer connection.Close()

	cancel()

	require.ErrorIs(t, sender.Wait(), context.Canceled)
	require.Equal(t, 1, countQueued(t, server))
}

func TestMessageOfARolledBackTransactionIsNotQueued(t *testing.T) {
	server, _ := startWithMessages(t)

	require.EqualError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(server.Outbox.Enqueue(tx, codeMessage), errors.New("roll back"))
	}), "roll back")

	require.Zero(t, countQueued(t, server))
}

func TestNothingIsQueuedWithoutAMailServer(t *testing.T) {
	server := testkit.StartServer(t)

	require.NoError(t, server.Outbox.Enqueue(server.DB, codeMessage))

	require.Zero(t, countQueued(t, server))
}
