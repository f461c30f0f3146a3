package mail

import (
	"bytes"
	"context"
	"crypto/tls"
	"fmt"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/smtp"
	"strings"
	"time"

	"github.com/google/uuid"

	"shiftmark/server/internal/config"
)

const deliveryTimeout = 20 * time.Second

// deliverMessage sends message over a connection of its own. smtp.SendMail is not used because it has no timeout.
func deliverMessage(ctx context.Context, cfg config.SMTP, message Message, now time.Time) error {
	sender, err := netmail.ParseAddress(cfg.From)
	if err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	recipient, err := netmail.ParseAddress(message.To)
	if err != nil {
		return fmt.Errorf("parse recipient: %w", err)
	}
	content, err := encodeMessage(sender, recipient, message, now)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	connection, err := (&net.Dialer{}).DialContext(ctx, "tcp", cfg.Address)
	if err != nil {
		return err
	}
	// net/smtp takes no context; closing the connection interrupts whichever command is waiting.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := startSession(connection, cfg)
	if err != nil {
		return err
	}
	if err := transmitContent(client, sender.Address, recipient.Address, content); err != nil {
		return err
	}
	_ = client.Quit() // The server has accepted the message, so a failed QUIT must not cause a second delivery.
	return nil
}

func startSession(connection net.Conn, cfg config.SMTP) (*smtp.Client, error) {
	host, _, err := net.SplitHostPort(cfg.Address)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_ADDRESS: %w", err)
	}
	tlsConfig := &tls.Config{ServerName: host}
	if cfg.ImplicitTLS {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, fmt.Errorf("read SMTP greeting: %w", err)
	}
	if isOffered, _ := client.Extension("STARTTLS"); isOffered {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("SMTP STARTTLS: %w", err)
		}
	}
	if cfg.Username != "" {
		// PlainAuth refuses to send credentials without TLS, except to localhost.
		if err := client.Auth(smtp.PlainAuth("", cfg.Username, cfg.Password, host)); err != nil {
			return nil, fmt.Errorf("SMTP AUTH: %w", err)
		}
	}
	return client, nil
}

func transmitContent(client *smtp.Client, sender, recipient string, content []byte) error {
	if err := client.Mail(sender); err != nil {
		return fmt.Errorf("SMTP MAIL: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("SMTP RCPT: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("SMTP DATA: %w", err)
	}
	if _, err := writer.Write(content); err != nil {
		return fmt.Errorf("write message: %w", err)
	}
	return writer.Close()
}

// encodeMessage builds the MIME text. Q-encoding turns line breaks in the subject into text, so it cannot add a header.
func encodeMessage(sender, recipient *netmail.Address, message Message, now time.Time) ([]byte, error) {
	senderDomain := sender.Address[strings.LastIndex(sender.Address, "@")+1:]
	headers := []string{
		"From: " + sender.String(),
		"To: " + recipient.String(),
		"Subject: " + mime.QEncoding.Encode("utf-8", message.Subject),
		"Date: " + now.Format(time.RFC1123Z),
		"Message-ID: <" + uuid.NewString() + "@" + senderDomain + ">",
		"MIME-Version: 1.0",
		"Content-Type: text/plain; charset=utf-8",
		"Content-Transfer-Encoding: quoted-printable",
	}
	content := bytes.NewBufferString(strings.Join(headers, "\r\n") + "\r\n\r\n")
	bodyWriter := quotedprintable.NewWriter(content)
	if _, err := bodyWriter.Write([]byte(message.Body)); err != nil {
		return nil, fmt.Errorf("encode body: %w", err)
	}
	if err := bodyWriter.Close(); err != nil {
		return nil, fmt.Errorf("encode body: %w", err)
	}
	return content.Bytes(), nil
}
