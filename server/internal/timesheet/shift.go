// Package timesheet turns records into shifts, days and overtime. It is pure: it reads no clock and no database.
// A date is a time.Time at midnight UTC.
package timesheet

import "time"

// OpenEntryLimit is how long an entry waits for its exit.
const OpenEntryLimit = 16 * time.Hour

// Shift is an entry and its exit, each in its site's UTC offset. A missing one is the zero time.
type Shift struct {
	WorkDate time.Time
	// SiteID is the site of the first record.
	SiteID    string
	EntryAt   time.Time
	ExitAt    time.Time
	IsPending bool
	// IsSuperseded is set when a later shift began while this one had no exit.
	IsSuperseded bool
}

// GetStart returns the time of the shift's first record.
func (s Shift) GetStart() time.Time {
	if s.EntryAt.IsZero() {
		return s.ExitAt
	}
	return s.EntryAt
}

// GetDuration returns the elapsed time, or 0 when a record is missing.
func (s Shift) GetDuration() time.Duration {
	if s.EntryAt.IsZero() || s.ExitAt.IsZero() {
		return 0
	}
	return s.ExitAt.Sub(s.EntryAt)
}

// IsOpen reports whether a scan at now would be this shift's exit.
func (s Shift) IsOpen(now time.Time) bool {
	return s.ExitAt.IsZero() && !s.IsSuperseded && now.Sub(s.EntryAt) <= OpenEntryLimit
}

// Equal reports whether both shifts have the same instants, site and state.
func (s Shift) Equal(other Shift) bool {
	return s.WorkDate.Equal(other.WorkDate) && s.SiteID == other.SiteID && s.EntryAt.Equal(other.EntryAt) &&
		s.ExitAt.Equal(other.ExitAt) && s.IsPending == other.IsPending && s.IsSuperseded == other.IsSuperseded
}

// GetLocalDate returns the date of instant in its own location.
func GetLocalDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
