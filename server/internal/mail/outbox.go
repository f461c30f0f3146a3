// Package mail queues messages in the database and sends them over SMTP, so that no request waits for a mail server.
package mail

import (
	"context"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/model"
)

// maxAttemptCount ends the retries after about a day.
const maxAttemptCount = 30

// claimQuery schedules the retry before the attempt: after 1 minute, then doubling up to 1 hour. The delay exceeds
// deliveryTimeout, so no other instance sends the message meanwhile, and a crash loses nothing.
const claimQuery = `
	UPDATE outbox_messages
	SET attempt_count = attempt_count + 1,
		next_attempt_at = CAST(@now AS timestamptz) + least(power(2, attempt_count), 60) * interval '1 minute'
	WHERE id = (
		SELECT id FROM outbox_messages WHERE next_attempt_at <= @now
		ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
	)
	RETURNING *`

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Outbox holds the messages that have not been sent yet.
type Outbox struct {
	db     *gorm.DB
	clock  clock.Clock
	logger *slog.Logger
	smtp   config.SMTP
}

// NewOutbox returns an outbox that sends through the server in smtp.
func NewOutbox(db *gorm.DB, timeSource clock.Clock, logger *slog.Logger, smtp config.SMTP) *Outbox {
	return &Outbox{db: db, clock: timeSource, logger: logger, smtp: smtp}
}

// IsEnabled reports whether a mail server is configured.
func (o *Outbox) IsEnabled() bool {
	return o.smtp.IsEnabled()
}

// Enqueue stores messages in tx with one statement. Without a mail server it discards them.
func (o *Outbox) Enqueue(tx *gorm.DB, messages ...Message) error {
	if !o.IsEnabled() || len(messages) == 0 {
		return nil
	}
	now := o.clock.Now()
	rows := make([]model.OutboxMessage, len(messages))
	for index, message := range messages {
		rows[index] = model.OutboxMessage{
			Recipient: message.To, Subject: message.Subject, Body: message.Body, CreatedAt: now, NextAttemptAt: now,
		}
	}
	return tx.Create(&rows).Error
}

// SendDueMessages makes one attempt for each message that is due.
func (o *Outbox) SendDueMessages(ctx context.Context) error {
	for {
		var row model.OutboxMessage
		result := o.db.WithContext(ctx).Raw(claimQuery, map[string]any{"now": o.clock.Now()}).Scan(&row)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := o.attemptDelivery(ctx, row); err != nil {
			return err
		}
	}
}

// attemptDelivery deletes the row once it is sent or abandoned, because its body can hold a one-time code.
func (o *Outbox) attemptDelivery(ctx context.Context, row model.OutboxMessage) error {
	message := Message{To: row.Recipient, Subject: row.Subject, Body: row.Body}
	if err := deliverMessage(ctx, o.smtp, message, o.clock.Now()); err != nil {
		willRetry := row.AttemptCount < maxAttemptCount
		o.logger.Warn("mail delivery failed", "messageId", row.ID, "attempt", row.AttemptCount, "willRetry", willRetry, "error", err)
		if willRetry {
			return nil
		}
	}
	// A shutdown must not cancel the deletion, or the message would be sent twice.
	if err := o.db.WithContext(context.WithoutCancel(ctx)).Delete(&row).Error; err != nil {
		return fmt.Errorf("delete outbox message %d: %w", row.ID, err)
	}
	return nil
}
