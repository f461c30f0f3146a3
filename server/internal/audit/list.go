package audit

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
)

// timeActions are the actions about a person's time. An employee sees no others.
var timeActions = []api.AuditAction{
	api.AuditActionRecordAccepted,
	api.AuditActionRecordRejected,
	api.AuditActionCorrectionApproved,
	api.AuditActionCorrectionDeclined,
	api.AuditActionCorrectionApplied,
}

// Service reads the audit log.
type Service struct {
	db *gorm.DB
}

type entryRow struct {
	ID                int64
	Action            api.AuditAction
	Before            *map[string]any `gorm:"serializer:json"`
	After             *map[string]any `gorm:"serializer:json"`
	Note              *string
	CreatedAt         time.Time
	ActorName         *string
	SubjectID         *string
	SubjectName       string
	SubjectEmployeeNo string
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// List returns a page of the entries that principal may read, newest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListAuditEntriesParams) (api.AuditPage, error) {
	afterID, err := paging.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return api.AuditPage{}, err
	}
	db := s.db.WithContext(ctx)
	if err := checkFilters(db, principal, params); err != nil {
		return api.AuditPage{}, err
	}
	query := selectEntries(db, principal, params)
	if afterID != nil {
		query = query.Where("entries.id < ?", *afterID)
	}
	limit := paging.GetLimit(params.Limit)
	var rows []entryRow
	if err := query.Order("entries.id DESC").Limit(limit + 1).Find(&rows).Error; err != nil {
		return api.AuditPage{}, err
	}
	rows, nextCursor := paging.Cut(rows, limit, func(row entryRow) int64 { return row.ID })
	return api.AuditPage{Items: paging.MapRows(rows, convertEntry), NextCursor: nextCursor}, nil
}

// checkFilters refuses a userId or recordId that principal cannot access.
func checkFilters(db *gorm.DB, principal auth.Principal, params api.ListAuditEntriesParams) error {
	if params.UserID != nil {
		if _, err := auth.FindAccessibleUser(db, principal, *params.UserID); err != nil {
			return err
		}
	}
	if params.RecordID == nil {
		return nil
	}
	query := db.Select("id").Where("org_id = ? AND id = ?", principal.OrgID, *params.RecordID)
	if !principal.IsAdmin() {
		query = query.Where("user_id = ?", principal.UserID)
	}
	return apperror.ConvertNotFound(query.Take(&model.Record{}).Error, "record")
}

func selectEntries(db *gorm.DB, principal auth.Principal, params api.ListAuditEntriesParams) *gorm.DB {
	query := db.Table("audit_entries AS entries").
		Select(`entries.id, entries.action, entries.before, entries.after, entries.note, entries.created_at,
			actors.full_name AS actor_name, entries.subject_id, subjects.full_name AS subject_name,
			subjects.employee_no AS subject_employee_no`).
		Joins("LEFT JOIN users AS actors ON actors.id = entries.actor_id").
		Joins("LEFT JOIN users AS subjects ON subjects.id = entries.subject_id").
		Where("entries.org_id = ?", principal.OrgID)
	if !principal.IsAdmin() {
		query = query.Where("entries.subject_id = ? AND entries.action IN ?", principal.UserID, timeActions)
	}
	if params.UserID != nil {
		query = query.Where("entries.subject_id = ?", *params.UserID)
	}
	if params.RecordID != nil {
		query = query.Where("entries.record_ids @> ARRAY[?::uuid]", *params.RecordID)
	}
	return query
}

func convertEntry(row entryRow) api.AuditEntry {
	entry := api.AuditEntry{
		ID: row.ID, Action: row.Action, ActorName: row.ActorName, CreatedAt: row.CreatedAt,
		Before: row.Before, After: row.After, Note: row.Note,
	}
	if row.SubjectID != nil {
		entry.Subject = &api.PersonReference{ID: *row.SubjectID, FullName: row.SubjectName, EmployeeNo: row.SubjectEmployeeNo}
	}
	return entry
}
