// Package model declares one GORM struct per table. The migrations define the schema and document the columns.
// A date column is a time.Time at midnight UTC.
package model

import (
	"time"

	"shiftmark/server/api"
)

// Organisation is a row of organisations.
type Organisation struct {
	ID                    string
	Name                  string
	Code                  string
	QRSecret              []byte
	WeekStart             api.Weekday `gorm:"default:monday"`
	MaxShiftHours         int         `gorm:"default:13"`
	WeeklyOvertimeMinutes int         `gorm:"default:2400"`
	DailyOvertimeMinutes  *int
	RetentionMonths       int `gorm:"default:48"`
	LockedThrough         *time.Time
	CreatedAt             time.Time
}

// User is a row of users.
type User struct {
	ID                  string
	OrgID               string
	FullName            string
	SortName            string
	Email               *string
	EmployeeNo          string
	PasswordHash        *string
	Role                api.Role
	Status              api.UserStatus
	Language            api.Language `gorm:"default:en"`
	RecordVersion       int64
	CreatedAt           time.Time
	DeletionRequestedAt *time.Time
	DeletedAt           *time.Time
	PurgedAt            *time.Time
}

// ToReference returns the fields by which the API names a person.
func (u User) ToReference() api.PersonReference {
	return api.PersonReference{ID: u.ID, FullName: u.FullName, EmployeeNo: u.EmployeeNo}
}

// Device is a row of devices.
type Device struct {
	ID             string
	UserID         string
	PublicKey      []byte
	InstallationID string
	Platform       api.Platform
	RegisteredAt   time.Time
	RevokedAt      *time.Time
}

// Session is a row of sessions.
type Session struct {
	ID        string
	UserID    string
	DeviceID  *string
	PushToken *string
	CreatedAt time.Time
	ExpiresAt time.Time
}

// OneTimeCode is a row of one_time_codes.
type OneTimeCode struct {
	ID        string
	UserID    string
	Purpose   string
	CodeHash  []byte
	CreatedAt time.Time
	ExpiresAt time.Time
	UsedAt    *time.Time
}

// RosterEntry is a row of roster_entries.
type RosterEntry struct {
	ID         string
	OrgID      string
	FullName   string
	SortName   string
	Email      string
	EmployeeNo string
}
