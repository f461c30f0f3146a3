package correction

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/record"
	"shiftmark/server/internal/timesheet"
)

// editor changes one person's time on behalf of one administrator.
type editor struct {
	orgID    string
	userID   string
	approval record.Approval
}

// outcome describes what a list of changes did.
type outcome struct {
	summaries []api.ChangeSummary
	// days are the days that changed, and workDate is the first of them.
	days          []api.DayChange
	workDate      time.Time
	recordsBefore []model.Record
	recordsAfter  []model.Record
}

var errSimulationEnded = errors.New("roll back the simulated changes")

// simulateChanges applies changes and rolls them back, so a preview cannot differ from the approval that follows it.
func (e editor) simulateChanges(db *gorm.DB, changes []api.Change) (result outcome, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := ledger.LockUser(tx, e.userID); err != nil {
			return err
		}
		if result, err = e.applyChanges(tx, changes); err != nil {
			return err
		}
		return errSimulationEnded
	})
	if errors.Is(err, errSimulationEnded) {
		return result, nil
	}
	return result, err
}

// applyAudited applies changes and appends them to the audit log as action.
func (e editor) applyAudited(tx *gorm.DB, changes []api.Change, action api.AuditAction) (outcome, error) {
	result, err := e.applyChanges(tx, changes)
	if err != nil {
		return result, err
	}
	entry := audit.Entry{OrgID: e.orgID, ActorID: e.approval.AdminID, SubjectID: e.userID, Action: action, Note: e.approval.Note}
	return result, record.AuditAndPublish(tx, entry, result.recordsBefore, result.recordsAfter)
}

// applyChanges writes changes in order and re-derives the person's time. The caller must hold ledger.LockUser.
func (e editor) applyChanges(tx *gorm.DB, changes []api.Change) (outcome, error) {
	var result outcome
	var touchedIDs, assignedIDs []string
	changedFrom := e.approval.DecidedAt
	for index, change := range changes {
		edit, err := e.applyChange(tx, change)
		if err != nil {
			return result, prefixField(err, index)
		}
		result.summaries = append(result.summaries, edit.summary)
		if original := edit.original; original != nil && !slices.Contains(touchedIDs, original.ID) {
			result.recordsBefore, touchedIDs = append(result.recordsBefore, *original), append(touchedIDs, original.ID)
			changedFrom = getEarlier(changedFrom, original.ScannedAt)
		}
		if edit.assignedID != "" {
			assignedIDs = append(assignedIDs, edit.assignedID)
		}
		changedFrom = getEarlier(changedFrom, edit.summary.ScannedAt)
	}

	days, err := e.rederiveDays(tx, changedFrom, assignedIDs)
	if err != nil {
		return result, err
	}
	result.days, result.workDate = days, timesheet.GetLocalDate(result.summaries[0].ScannedAt)
	if len(days) > 0 {
		result.workDate = days[0].Date.Time
	}
	result.recordsAfter, err = loadRecords(tx, e.userID, slices.Concat(touchedIDs, assignedIDs))
	return result, err
}

// rederiveDays updates the person's shifts and returns the days that changed.
func (e editor) rederiveDays(tx *gorm.DB, changedFrom time.Time, assignedIDs []string) ([]api.DayChange, error) {
	// A changed record can be the exit of the previous day's shift, in an offset up to a day from UTC.
	fromDate := timesheet.GetLocalDate(changedFrom.UTC()).AddDate(0, 0, -2)
	before, err := ledger.LoadShifts(tx, e.userID, fromDate)
	if err != nil {
		return nil, err
	}
	if err := ledger.Rederive(tx, e.userID, changedFrom); err != nil {
		return nil, err
	}
	if err := e.approveLongShifts(tx, changedFrom, assignedIDs); err != nil {
		return nil, err
	}
	after, err := ledger.LoadShifts(tx, e.userID, fromDate)
	return compareDays(before, after, e.approval.DecidedAt), err
}

// approveLongShifts approves the length of each long shift whose entry or exit the correction set, since the
// administrator sees that length in the preview. A long shift that merely results from re-pairing stays pending.
func (e editor) approveLongShifts(tx *gorm.DB, changedFrom time.Time, assignedIDs []string) error {
	result := tx.Exec(`
		UPDATE records AS exits SET long_shift_approved = true
		FROM records AS assigned
		JOIN shifts ON shifts.user_id = assigned.user_id AND shifts.work_date = assigned.work_date
			AND assigned.scanned_at IN (shifts.entry_at, shifts.exit_at)
		WHERE assigned.id IN ? AND exits.user_id = shifts.user_id AND exits.scanned_at = shifts.exit_at AND exits.is_long_shift`, assignedIDs)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return ledger.Rederive(tx, e.userID, changedFrom)
}

func loadRecords(tx *gorm.DB, userID string, ids []string) ([]model.Record, error) {
	var rows []model.Record
	err := tx.Where("user_id = ? AND id IN ?", userID, ids).Order("scanned_at, received_at").Find(&rows).Error
	return rows, err
}

// prefixField turns the field of an error about one change into its path in the request.
func prefixField(err error, changeIndex int) error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Detail.Field != nil {
		return refusal.WithField(fmt.Sprintf("changes.%d.%s", changeIndex, *refusal.Detail.Field))
	}
	return err
}

func getEarlier(a, b time.Time) time.Time {
	if b.Before(a) {
		return b
	}
	return a
}
