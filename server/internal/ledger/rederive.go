package ledger

import (
	"reflect"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
)

// shiftInsertBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
const shiftInsertBatchSize = 1000

// derivationScope is what Rederive needs to know before it reads a user's records.
type derivationScope struct {
	Settings
	OrgID string
	// Start is the start of a shift that no change precedes, or else the time of the user's first record, so pairing
	// can begin there with no earlier state.
	Start time.Time
}

// Rederive pairs the user's records again after changes to records scanned at or after changedFrom. It returns a
// period_locked or time_conflict error, and writes nothing, if a locked day would change or two records share an instant.
// The caller must hold LockUser.
func Rederive(tx *gorm.DB, userID string, changedFrom time.Time) error {
	scope, err := loadScope(tx, userID, changedFrom)
	if err != nil {
		return err
	}
	var rows []model.Record
	err = tx.Where("user_id = ? AND scanned_at >= ?", userID, scope.Start).Order("scanned_at, received_at").Find(&rows).Error
	if err != nil {
		return err
	}
	if err := checkDistinctInstants(rows); err != nil {
		return err
	}

	impliedTypes := listImpliedTypes(rows, scope.Start)
	records := make([]timesheet.Record, len(rows))
	for index, row := range rows {
		row.ImpliedType = impliedTypes[index]
		records[index] = toPairingRecord(row)
		// A locked day had no pending time, and a lower maxShiftHours must not give it any.
		records[index].LongShiftApproved = row.LongShiftApproved || scope.IsLocked(row.WorkDate)
	}
	shifts, derivations := timesheet.PairRecords(records, scope.MaxShiftHours)
	if err := saveShifts(tx, userID, scope, shifts); err != nil {
		return err
	}
	return saveDerivations(tx, rows, derivations, impliedTypes)
}

// LoadShifts returns the user's shifts from a work date on, sorted as timesheet.SummariseDays needs them.
func LoadShifts(db *gorm.DB, userID string, fromDate time.Time) ([]timesheet.Shift, error) {
	var rows []model.Shift
	err := db.Where("user_id = ? AND work_date >= ?", userID, fromDate).Order("work_date, started_at").Find(&rows).Error
	shifts := make([]timesheet.Shift, len(rows))
	for index, row := range rows {
		shifts[index] = ToShift(row)
	}
	return shifts, err
}

func loadScope(tx *gorm.DB, userID string, changedFrom time.Time) (derivationScope, error) {
	var scope derivationScope
	err := tx.Raw(`
		SELECT users.org_id, organisations.max_shift_hours, organisations.locked_through, coalesce((
			SELECT started_at FROM shifts
			WHERE user_id = users.id AND work_date <= $3 AND started_at < $2
			ORDER BY work_date DESC, started_at DESC LIMIT 1
		), (SELECT min(scanned_at) FROM records WHERE user_id = users.id), $2) AS start
		FROM users JOIN organisations ON organisations.id = users.org_id
		WHERE users.id = $1`, userID, changedFrom, timesheet.GetLocalDate(changedFrom.UTC()).AddDate(0, 0, 1)).Take(&scope).Error
	return scope, err
}

func checkDistinctInstants(sortedRows []model.Record) error {
	var previous time.Time
	for _, row := range sortedRows {
		if !IsCounted(row) {
			continue
		}
		if row.ScannedAt.Equal(previous) {
			return apperror.New(api.ErrorCodeTimeConflict, "the person already has a record at %s", previous.Format(time.RFC3339))
		}
		previous = row.ScannedAt
	}
	return nil
}

func saveShifts(tx *gorm.DB, userID string, scope derivationScope, shifts []timesheet.Shift) error {
	// No UTC offset moves a date by more than a day.
	fromDate := timesheet.GetLocalDate(scope.Start).AddDate(0, 0, -1)
	stored, err := LoadShifts(tx, userID, fromDate)
	if err != nil {
		return err
	}

	var removedStarts database.Array[time.Time]
	for _, shift := range subtractShifts(stored, shifts) {
		if shift.GetStart().Before(scope.Start) {
			continue
		}
		if scope.IsLocked(shift.WorkDate) {
			return newPeriodLockedError(shift)
		}
		removedStarts = append(removedStarts, shift.GetStart())
	}
	var addedRows []model.Shift
	for _, shift := range subtractShifts(shifts, stored) {
		if scope.IsLocked(shift.WorkDate) {
			return newPeriodLockedError(shift)
		}
		addedRows = append(addedRows, toShiftRow(scope.OrgID, userID, shift))
	}

	if len(removedStarts) > 0 {
		err := tx.Exec("DELETE FROM shifts WHERE user_id = ? AND work_date >= ? AND started_at = ANY(?::timestamptz[])",
			userID, fromDate, removedStarts).Error
		if err != nil {
			return err
		}
	}
	if len(addedRows) == 0 {
		return nil
	}
	return tx.CreateInBatches(addedRows, shiftInsertBatchSize).Error
}

// subtractShifts returns the shifts that have no equal in others.
func subtractShifts(shifts, others []timesheet.Shift) []timesheet.Shift {
	othersByStart := make(map[int64]timesheet.Shift, len(others))
	for _, other := range others {
		othersByStart[other.GetStart().UnixMilli()] = other
	}
	var difference []timesheet.Shift
	for _, shift := range shifts {
		if !shift.Equal(othersByStart[shift.GetStart().UnixMilli()]) {
			difference = append(difference, shift)
		}
	}
	return difference
}

func saveDerivations(tx *gorm.DB, rows []model.Record, derivations []timesheet.Derivation, impliedTypes []*api.RecordType) error {
	var ids, types database.Array[string]
	var workDates database.Array[time.Time]
	var longShiftFlags database.Array[bool]
	var changedImpliedTypes database.Array[*string]
	for index, row := range rows {
		derivation := derivations[index]
		if !IsCounted(row) {
			// It stays in the list of the day that it was last seen on.
			derivation = timesheet.Derivation{Type: row.Type, WorkDate: row.WorkDate}
		}
		if derivation.Type == row.Type && derivation.WorkDate.Equal(row.WorkDate) && derivation.IsLongShift == row.IsLongShift &&
			reflect.DeepEqual(impliedTypes[index], row.ImpliedType) {
			continue
		}
		ids, types = append(ids, row.ID), append(types, string(derivation.Type))
		workDates, longShiftFlags = append(workDates, derivation.WorkDate), append(longShiftFlags, derivation.IsLongShift)
		changedImpliedTypes = append(changedImpliedTypes, (*string)(impliedTypes[index]))
	}
	if len(ids) == 0 {
		return nil
	}
	return tx.Exec(`
		UPDATE records
		SET type = derived.type, work_date = derived.work_date, is_long_shift = derived.is_long_shift, implied_type = derived.implied_type
		FROM unnest(?::uuid[], ?::text[], ?::date[], ?::boolean[], ?::text[]) AS derived (id, type, work_date, is_long_shift, implied_type)
		WHERE records.id = derived.id`, ids, types, workDates, longShiftFlags, changedImpliedTypes).Error
}

func newPeriodLockedError(shift timesheet.Shift) error {
	return apperror.New(api.ErrorCodePeriodLocked, "the change affects %s, which is locked", shift.WorkDate.Format(time.DateOnly))
}
