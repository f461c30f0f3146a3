package ledger

import "time"

// The SQL conditions that mirror the pairing function, for every package that reads records or shifts.
const (
	// CountedCondition is IsCounted as a condition on records.
	CountedCondition = "server_status <> 'rejected' AND voided_at IS NULL"

	// UnsettledCondition selects the shifts that are pending or lack a record. It matches the index shifts_unsettled.
	UnsettledCondition = "(is_pending OR entry_at IS NULL OR exit_at IS NULL)"

	// OpenCondition is timesheet.Shift.IsOpen as a condition on shifts. The parameter earliestOpenEntry is the current
	// time minus timesheet.OpenEntryLimit.
	OpenCondition = "(exit_at IS NULL AND NOT is_superseded AND entry_at >= @earliestOpenEntry)"
)

// GetScanTimeBounds returns an interval that contains every record with a work date from fromDate through toDate, for
// the index records_by_user. A UTC offset is under a day, and a shift is at most a day long.
func GetScanTimeBounds(fromDate, toDate time.Time) (earliest, latest time.Time) {
	return fromDate.AddDate(0, 0, -1), toDate.AddDate(0, 0, 3)
}
