package record

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/paging"
)

// Approval names who decided on a record, when and why.
type Approval struct {
	AdminID   string
	DecidedAt time.Time
	Note      *string
}

func (a Approval) toColumns() map[string]any {
	return map[string]any{"reviewed_by": a.AdminID, "reviewed_at": a.DecidedAt, "note": a.Note}
}

// Review accepts or rejects a record, or the long shift that it ends.
func (s *Service) Review(ctx context.Context, admin auth.Principal, id string, request api.ReviewRequest) (api.Record, error) {
	var after detailedRecord
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		before, err := lockReviewableRecord(tx, admin, id, request)
		if err != nil {
			return err
		}
		decide, action := Accept, api.AuditActionRecordAccepted
		if request.Decision == api.DecisionReject {
			decide, action = rejectRecord, api.AuditActionRecordRejected
		}
		if err := decide(tx, before, Approval{AdminID: admin.UserID, DecidedAt: s.clock.Now(), Note: request.Note}); err != nil {
			return err
		}
		if err := ledger.Rederive(tx, before.UserID, before.ScannedAt); err != nil {
			return err
		}
		if after, err = findRecord(tx, admin, id); err != nil {
			return err
		}
		entry := audit.NewEntry(admin, action)
		entry.SubjectID, entry.Note = before.UserID, request.Note
		return AuditAndPublish(tx, entry, []model.Record{before}, []model.Record{after.Record})
	})
	return after.toAPI(), err
}

func lockReviewableRecord(tx *gorm.DB, admin auth.Principal, id string, request api.ReviewRequest) (model.Record, error) {
	row, err := findRecord(tx, admin, id)
	if err != nil {
		return model.Record{}, err
	}
	if err := LockTimeForAdmin(tx, admin, row.UserID); err != nil {
		return model.Record{}, err
	}
	// Another administrator may have decided while this one waited for the lock.
	condition := AwaitingReviewCondition
	if request.Decision == api.DecisionAccept && isSet(request.IsOverruling) {
		condition = "(" + condition + ") OR (records.voided_at IS NULL AND records.server_status = 'rejected')"
	}
	var rows []model.Record
	if err := tx.Where("id = ? AND ("+condition+")", id).Find(&rows).Error; err != nil {
		return model.Record{}, err
	}
	if len(rows) == 0 {
		return model.Record{}, apperror.New(api.ErrorCodeAlreadyDecided, "record %s awaits no decision", id)
	}
	return rows[0], nil
}

// LockTimeForAdmin is ledger.LockUser for a decision by admin. It refuses their own time while another administrator
// could decide.
func LockTimeForAdmin(tx *gorm.DB, admin auth.Principal, userID string) error {
	if userID == admin.UserID {
		hasOtherAdmin, err := organisation.HasOtherAdmin(tx, admin.OrgID, userID)
		if err != nil {
			return err
		}
		if hasOtherAdmin {
			return apperror.New(api.ErrorCodeOwnTime, "another administrator must decide on the caller's own time")
		}
	}
	return ledger.LockUser(tx, userID)
}

// Accept marks row as accepted, and approves its shift's length if that is what held it. The caller re-derives.
func Accept(tx *gorm.DB, row model.Record, approval Approval) error {
	if hasReason(row, api.RecordReasonInvalidSignature) {
		return apperror.New(api.ErrorCodeInvalidSignature, "record %s has no valid signature", row.ID)
	}
	columns := approval.toColumns()
	columns["server_status"] = api.ServerStatusAccepted
	if row.IsLongShift || hasReason(row, api.RecordReasonLongShift) {
		columns["long_shift_approved"] = true
	}
	return updateRecord(tx, row.ID, columns)
}

// Void takes row out of the pairing. The caller re-derives.
func Void(tx *gorm.DB, row model.Record, approval Approval) error {
	columns := approval.toColumns()
	columns["voided_at"] = approval.DecidedAt
	return updateRecord(tx, row.ID, columns)
}

// FixType makes pairing keep row as recordType. The caller re-derives.
func FixType(tx *gorm.DB, row model.Record, recordType api.RecordType) error {
	return updateRecord(tx, row.ID, map[string]any{"fixed_type": recordType})
}

func rejectRecord(tx *gorm.DB, row model.Record, approval Approval) error {
	columns := approval.toColumns()
	columns["server_status"] = api.ServerStatusRejected
	if row.ServerStatus == api.ServerStatusAccepted {
		columns["reason"] = api.RecordReasonLongShift
	}
	return updateRecord(tx, row.ID, columns)
}

// AuditAndPublish appends entry to the audit log with the records before and after, and tells the person and the
// administrators to reload.
func AuditAndPublish(tx *gorm.DB, entry audit.Entry, before, after []model.Record) error {
	entry.RecordIDs = paging.MapRows(after, func(row model.Record) string { return row.ID })
	entry.Before = map[string]any{"records": paging.MapRows(before, toAuditedRecord)}
	entry.After = map[string]any{"records": paging.MapRows(after, toAuditedRecord)}
	if err := audit.Append(tx, entry); err != nil {
		return err
	}
	if err := event.PublishToUsers(tx, api.EventTypeOwnTimeChanged, entry.SubjectID); err != nil {
		return err
	}
	return event.PublishToAdmins(tx, entry.OrgID, api.EventTypeTimeChanged)
}

func toAuditedRecord(row model.Record) api.AuditedRecord {
	return api.AuditedRecord{
		ID: row.ID, Type: row.Type, ScannedAt: row.GetLocalTime(), ServerStatus: row.ServerStatus,
		IsManual: row.IsManual, IsVoided: row.VoidedAt != nil, IsLongShift: row.IsLongShift,
	}
}

func updateRecord(tx *gorm.DB, id string, columns map[string]any) error {
	return tx.Model(&model.Record{}).Where("id = ?", id).Updates(columns).Error
}

func hasReason(row model.Record, reason api.RecordReason) bool {
	return row.Reason != nil && *row.Reason == reason
}
