package event

import (
	"gorm.io/gorm"

	"shiftmark/server/api"
)

// PublishAccountChange sends eventType to each of userIDs, tells the organisation's administrators, and then closes
// those users' sockets.
func PublishAccountChange(tx *gorm.DB, orgID string, eventType api.EventType, userIDs ...string) error {
	if err := PublishToUsers(tx, eventType, userIDs...); err != nil {
		return err
	}
	if err := PublishToAdmins(tx, orgID, api.EventTypePeopleChanged); err != nil {
		return err
	}
	return Disconnect(tx, userIDs...)
}
