package model

import "time"

// OutboxMessage is a row of outbox_messages.
type OutboxMessage struct {
	ID            int64
	Recipient     string
	Subject       string
	Body          string
	AttemptCount  int
	CreatedAt     time.Time
	NextAttemptAt time.Time
}
