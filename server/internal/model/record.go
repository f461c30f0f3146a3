package model

import (
	"cmp"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/timezone"
)

// Record is a row of records.
type Record struct {
	ID           string
	OrgID        string
	UserID       string
	SiteID       *string
	ScannedAt    time.Time
	UTCOffsetSec int
	ReceivedAt   time.Time
	IsManual     bool

	ClaimedDeviceID *string
	ClaimedSiteID   *string
	ClaimedType     *api.RecordType
	QRWindow        *int64
	QRMac           *string
	Lat             *float64
	Lng             *float64
	AccuracyM       *float64
	IsMocked        bool
	IsClockRollback bool
	Signature       []byte

	ServerStatus      api.ServerStatus
	Reason            *api.RecordReason
	DistanceM         *float64
	RadiusM           *int
	FixedType         *api.RecordType
	LongShiftApproved bool
	VoidedAt          *time.Time
	ReviewedAt        *time.Time
	ReviewedBy        *string
	Note              *string

	Type        api.RecordType
	WorkDate    time.Time
	IsLongShift bool
	ImpliedType *api.RecordType
}

// GetFixedType returns the type that pairing must keep, or nil. A correction outranks the effect of a rejection.
func (r Record) GetFixedType() *api.RecordType {
	return cmp.Or(r.FixedType, r.ImpliedType)
}

// GetLocalTime returns ScannedAt in the site's UTC offset.
func (r Record) GetLocalTime() time.Time {
	return timezone.ApplyOffset(r.ScannedAt, r.UTCOffsetSec)
}

// Shift is a row of shifts.
type Shift struct {
	OrgID          string
	UserID         string    `gorm:"primaryKey"`
	WorkDate       time.Time `gorm:"primaryKey"`
	StartedAt      time.Time `gorm:"primaryKey"`
	SiteID         *string
	EntryAt        *time.Time
	EntryOffsetSec *int
	ExitAt         *time.Time
	ExitOffsetSec  *int
	IsPending      bool
	IsSuperseded   bool
}

// Correction is a row of corrections.
type Correction struct {
	ID               string
	OrgID            string
	UserID           string
	Status           api.CorrectionStatus
	WorkDate         time.Time
	Changes          []api.ChangeSummary `gorm:"serializer:json"`
	RequestedChanges []api.ChangeSummary `gorm:"serializer:json"`
	Reason           string
	IsDirect         bool
	CreatedAt        time.Time
	DecidedAt        *time.Time
	DecidedBy        *string
	Note             *string
}

// PeriodLock is a row of period_locks.
type PeriodLock struct {
	OrgID                 string    `gorm:"primaryKey"`
	ThroughDate           time.Time `gorm:"primaryKey"`
	WeekStart             api.Weekday
	WeeklyOvertimeMinutes int
	DailyOvertimeMinutes  *int
}
