package ledger

import (
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
)

// Tail is the end of a user's time as of Version.
type Tail struct {
	Settings
	Version int64
	// LastRecord is the latest record that meets TailCondition, with its time, site, status and type, or nil.
	LastRecord *model.Record
}

// TailCondition selects the records that can decide the type of the next one: those that are counted, and those that
// an administrator rejected.
const TailCondition = "voided_at IS NULL AND (server_status <> 'rejected' OR reviewed_at IS NOT NULL)"

const insertRecordSQL = `
	INSERT INTO records (id, org_id, user_id, site_id, scanned_at, utc_offset_sec, received_at, claimed_device_id,
		claimed_site_id, claimed_type, qr_window, qr_mac, lat, lng, accuracy_m, is_mocked, is_clock_rollback, signature,
		server_status, reason, distance_m, radius_m, type, work_date, is_long_shift)
	SELECT $2, org_id, id, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24, $25
	FROM guard`

const guardSQL = `
	WITH guard AS (
		UPDATE users SET record_version = record_version + 1 WHERE id = $3 AND record_version = $1 RETURNING org_id, id
	)`

const upsertShiftSQL = `, shift AS (
		INSERT INTO shifts (org_id, user_id, work_date, started_at, site_id, entry_at, entry_offset_sec, exit_at,
			exit_offset_sec, is_pending, is_superseded)
		SELECT org_id, id, $24, $26, $27, $26, $28, $29, $30, $31, false FROM guard
		ON CONFLICT (user_id, work_date, started_at) DO UPDATE
		SET exit_at = excluded.exit_at, exit_offset_sec = excluded.exit_offset_sec, is_pending = excluded.is_pending
	)`

// Append stores an uploaded record in one statement and fills in its derived columns. It returns false, and stores
// nothing, if the user's time has changed since tail was read or if the record does more than open or close the last shift.
func Append(db *gorm.DB, row *model.Record, tail Tail) (bool, error) {
	statement, shiftArguments := guardSQL+insertRecordSQL, []any(nil)
	if IsCounted(*row) {
		shift, derivation, isAppendable := pairWithTail(*row, tail)
		if !isAppendable {
			return false, nil
		}
		row.Type, row.WorkDate, row.IsLongShift = derivation.Type, derivation.WorkDate, derivation.IsLongShift
		shiftRow := toShiftRow(row.OrgID, row.UserID, shift)
		statement = guardSQL + upsertShiftSQL + insertRecordSQL
		shiftArguments = []any{
			shiftRow.StartedAt, shiftRow.SiteID, shiftRow.EntryOffsetSec, shiftRow.ExitAt, shiftRow.ExitOffsetSec, shiftRow.IsPending,
		}
	}
	rowCount, err := database.Exec(db, statement, append([]any{
		tail.Version, row.ID, row.UserID, row.SiteID, row.ScannedAt, row.UTCOffsetSec, row.ReceivedAt, row.ClaimedDeviceID,
		row.ClaimedSiteID, row.ClaimedType, row.QRWindow, row.QRMac, row.Lat, row.Lng, row.AccuracyM, row.IsMocked,
		row.IsClockRollback, row.Signature, row.ServerStatus, row.Reason, row.DistanceM, row.RadiusM, row.Type, row.WorkDate,
		row.IsLongShift,
	}, shiftArguments...)...)
	return rowCount == 1, err
}

func pairWithTail(row model.Record, tail Tail) (shift timesheet.Shift, derivation timesheet.Derivation, isAppendable bool) {
	records := []timesheet.Record{toPairingRecord(row)}
	if last := tail.LastRecord; last != nil {
		if !row.ScannedAt.After(last.ScannedAt) || !IsCounted(*last) {
			return shift, derivation, false
		}
		if last.Type == api.RecordTypeEntry {
			records = append(records, toPairingRecord(*last))
		}
	}
	shifts, derivations := timesheet.PairRecords(records, tail.MaxShiftHours)
	return shifts[0], derivations[0], len(shifts) == 1 && !tail.IsLocked(shifts[0].WorkDate)
}
