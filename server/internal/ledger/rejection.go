package ledger

import (
	"slices"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
)

// reviewReasons are the reasons of a record that is counted until an administrator rejects it.
var reviewReasons = []api.RecordReason{
	api.RecordReasonMockedLocation, api.RecordReasonClockRollback, api.RecordReasonSharedDevice, api.RecordReasonLowAccuracy,
	api.RecordReasonLongShift,
}

// listImpliedTypes returns, for each of sortedRows, the type that it keeps because an administrator rejected the record
// before it, or nil. Without this, a rejection would turn every later entry into an exit and every exit into an entry.
//
// The types are derived and not stored by the rejection, so they also apply to a record that arrives after it, and they
// end when it is overruled. The record at start depends only on earlier records, which have not changed.
func listImpliedTypes(sortedRows []model.Record, start time.Time) []*api.RecordType {
	impliedTypes := make([]*api.RecordType, len(sortedRows))
	var lastCounted, rejected *model.Record
	for index, row := range sortedRows {
		if !IsCounted(row) {
			if isRejectedInReview(row) {
				rejected = &row
			}
			continue
		}
		if row.ScannedAt.Equal(start) {
			impliedTypes[index] = row.ImpliedType
		} else if rejected != nil {
			impliedTypes[index] = getImpliedType(lastCounted, *rejected, row)
		}
		lastCounted, rejected = &row, nil
	}
	return impliedTypes
}

func isRejectedInReview(row model.Record) bool {
	return row.ServerStatus == api.ServerStatusRejected && row.Reason != nil && slices.Contains(reviewReasons, *row.Reason)
}

// getImpliedType returns the type of next, the first counted record after rejected. previous is the last counted one
// before it, or nil. rejected has the type and work date that it had when it was rejected.
func getImpliedType(previous *model.Record, rejected, next model.Record) *api.RecordType {
	switch {
	case rejected.Type == api.RecordTypeEntry && next.ScannedAt.Sub(rejected.ScannedAt) <= timesheet.OpenEntryLimit:
		return new(api.RecordTypeExit)
	// A record of another date begins a shift that the rejected exit never closed, such as a correction's manual entry.
	case rejected.Type == api.RecordTypeExit && previous != nil && timesheet.GetLocalDate(previous.GetLocalTime()).Equal(rejected.WorkDate):
		return new(api.RecordTypeEntry)
	default:
		return nil
	}
}
