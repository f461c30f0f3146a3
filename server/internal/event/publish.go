// Package event carries live events to the sockets of every instance, through PostgreSQL's LISTEN and NOTIFY.
// An event published in a transaction is delivered when that commits, in the order of publication.
package event

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
)

const channelName = "shiftmark_events"

// notification is the payload of one NOTIFY. It addresses UserID if that is set, and otherwise OrgID.
type notification struct {
	UserID       string        `json:"userId,omitempty"`
	OrgID        string        `json:"orgId,omitempty"`
	IsAdminOnly  bool          `json:"isAdminOnly,omitempty"`
	Type         api.EventType `json:"type,omitempty"`
	IsDisconnect bool          `json:"isDisconnect,omitempty"`
}

// PublishToUsers sends an event to each of userIDs.
func PublishToUsers(tx *gorm.DB, eventType api.EventType, userIDs ...string) error {
	return notifyUsers(tx, notification{Type: eventType}, userIDs)
}

// PublishToAdmins sends an event to the administrators of an organisation.
func PublishToAdmins(tx *gorm.DB, orgID string, eventType api.EventType) error {
	return sendNotifications(tx, notification{OrgID: orgID, IsAdminOnly: true, Type: eventType})
}

// PublishToOrganisation sends an event to the active users of an organisation.
func PublishToOrganisation(tx *gorm.DB, orgID string, eventType api.EventType) error {
	return sendNotifications(tx, notification{OrgID: orgID, Type: eventType})
}

// Disconnect closes every socket of userIDs after the events published before it. A socket is authorised only when
// it opens, so every change of role, status, device or session needs this; a phone that still has access reconnects.
func Disconnect(tx *gorm.DB, userIDs ...string) error {
	return notifyUsers(tx, notification{IsDisconnect: true}, userIDs)
}

func notifyUsers(tx *gorm.DB, template notification, userIDs []string) error {
	notifications := make([]notification, len(userIDs))
	for index, userID := range userIDs {
		template.UserID = userID
		notifications[index] = template
	}
	return sendNotifications(tx, notifications...)
}

func sendNotifications(tx *gorm.DB, notifications ...notification) error {
	if len(notifications) == 0 {
		return nil
	}
	payloads, err := json.Marshal(notifications)
	if err != nil {
		return fmt.Errorf("encode notifications: %w", err)
	}
	err = tx.Exec("SELECT pg_notify(?, payload::text) FROM json_array_elements(?::json) AS payload",
		channelName, string(payloads)).Error
	if err != nil {
		return fmt.Errorf("send notifications: %w", err)
	}
	return nil
}
