package ledger

import (
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

// ToShift converts a row of shifts.
func ToShift(row model.Shift) timesheet.Shift {
	shift := timesheet.Shift{WorkDate: row.WorkDate, IsPending: row.IsPending, IsSuperseded: row.IsSuperseded}
	if row.SiteID != nil {
		shift.SiteID = *row.SiteID
	}
	if row.EntryAt != nil {
		shift.EntryAt = timezone.ApplyOffset(*row.EntryAt, *row.EntryOffsetSec)
	}
	if row.ExitAt != nil {
		shift.ExitAt = timezone.ApplyOffset(*row.ExitAt, *row.ExitOffsetSec)
	}
	return shift
}

func toShiftRow(orgID, userID string, shift timesheet.Shift) model.Shift {
	row := model.Shift{
		OrgID: orgID, UserID: userID, WorkDate: shift.WorkDate, StartedAt: shift.GetStart(),
		IsPending: shift.IsPending, IsSuperseded: shift.IsSuperseded,
	}
	if shift.SiteID != "" {
		row.SiteID = &shift.SiteID
	}
	if !shift.EntryAt.IsZero() {
		row.EntryAt, row.EntryOffsetSec = &shift.EntryAt, new(timezone.GetOffset(shift.EntryAt))
	}
	if !shift.ExitAt.IsZero() {
		row.ExitAt, row.ExitOffsetSec = &shift.ExitAt, new(timezone.GetOffset(shift.ExitAt))
	}
	return row
}

func toPairingRecord(row model.Record) timesheet.Record {
	record := timesheet.Record{
		ScannedAt: row.GetLocalTime(), ServerStatus: row.ServerStatus, IsVoided: row.VoidedAt != nil,
		LongShiftApproved: row.LongShiftApproved,
	}
	if row.SiteID != nil {
		record.SiteID = *row.SiteID
	}
	if fixedType := row.GetFixedType(); fixedType != nil {
		record.FixedType = *fixedType
	}
	return record
}

// IsCounted reports whether the record takes part in pairing.
func IsCounted(row model.Record) bool {
	return toPairingRecord(row).IsCounted()
}
