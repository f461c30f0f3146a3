package timesheet

import (
	"slices"
	"time"

	"shiftmark/server/api"
)

// fixedExitLimit is how far back a record that a correction fixed as an exit reaches for its entry.
const fixedExitLimit = 24 * time.Hour

// Record is the part of a record that pairing reads.
type Record struct {
	// ScannedAt is in the site's UTC offset.
	ScannedAt         time.Time
	SiteID            string
	ServerStatus      api.ServerStatus
	IsVoided          bool
	FixedType         api.RecordType
	LongShiftApproved bool
}

// IsCounted reports whether the record takes part in pairing.
func (r Record) IsCounted() bool {
	return r.ServerStatus != api.ServerStatusRejected && !r.IsVoided
}

// Derivation is what pairing derives for one record. It is the zero value for a record that is not counted.
type Derivation struct {
	Type     api.RecordType
	WorkDate time.Time
	// IsLongShift is set on the exit of a shift that is pending for its length.
	IsLongShift bool
}

// PairRecords pairs one user's records, given in any order. It returns the shifts sorted by work date and time, and one
// derivation for each record in input order.
func PairRecords(records []Record, maxShiftHours int) ([]Shift, []Derivation) {
	var shifts []Shift
	derivations := make([]Derivation, len(records))
	for _, index := range sortCountedIndexes(records) {
		record := records[index]
		isFlagged := record.ServerStatus == api.ServerStatusFlagged

		if len(shifts) > 0 && shifts[len(shifts)-1].ExitAt.IsZero() {
			unclosed := &shifts[len(shifts)-1]
			if isExitOf(*unclosed, record) {
				unclosed.ExitAt = record.ScannedAt
				isLongShift := unclosed.GetDuration() > time.Duration(maxShiftHours)*time.Hour && !record.LongShiftApproved
				unclosed.IsPending = unclosed.IsPending || isFlagged || isLongShift
				derivations[index] = Derivation{Type: api.RecordTypeExit, WorkDate: unclosed.WorkDate, IsLongShift: isLongShift}
				continue
			}
			unclosed.IsSuperseded = true
		}

		shift := Shift{WorkDate: GetLocalDate(record.ScannedAt), SiteID: record.SiteID, IsPending: isFlagged}
		recordType := api.RecordTypeEntry
		if record.FixedType == api.RecordTypeExit {
			shift.ExitAt, recordType = record.ScannedAt, api.RecordTypeExit
		} else {
			shift.EntryAt = record.ScannedAt
		}
		shifts = append(shifts, shift)
		derivations[index] = Derivation{Type: recordType, WorkDate: shift.WorkDate}
	}
	// Time order and date order differ when consecutive shifts are in different time zones.
	slices.SortStableFunc(shifts, func(a, b Shift) int { return a.WorkDate.Compare(b.WorkDate) })
	return shifts, derivations
}

func isExitOf(unclosed Shift, record Record) bool {
	switch record.FixedType {
	case api.RecordTypeEntry:
		return false
	case api.RecordTypeExit:
		return record.ScannedAt.Sub(unclosed.EntryAt) <= fixedExitLimit
	default:
		return unclosed.IsOpen(record.ScannedAt)
	}
}

func sortCountedIndexes(records []Record) []int {
	indexes := make([]int, 0, len(records))
	for index, record := range records {
		if record.IsCounted() {
			indexes = append(indexes, index)
		}
	}
	slices.SortStableFunc(indexes, func(a, b int) int { return records[a].ScannedAt.Compare(records[b].ScannedAt) })
	return indexes
}
