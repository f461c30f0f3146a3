// Package roster keeps the list of people whom an organisation expects to register.
package roster

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/search"
)

// Service imports, lists and deletes roster entries.
type Service struct {
	db *gorm.DB
}

type entryKey struct {
	SortName string
	ID       string
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListUnregistered returns a page of the entries whose e-mail address no user of the organisation has.
func (s *Service) ListUnregistered(ctx context.Context, principal auth.Principal, params api.ListRosterParams) (api.RosterPage, error) {
	after, err := paging.DecodeCursor[entryKey](params.Cursor)
	if err != nil {
		return api.RosterPage{}, err
	}
	// With OFFSET 0, PostgreSQL reads entries in name order until the page is full, instead of joining both whole tables.
	query := s.db.WithContext(ctx).Where("org_id = ?", principal.OrgID).
		Where("NOT EXISTS (SELECT FROM users WHERE users.org_id = roster_entries.org_id AND users.email = roster_entries.email OFFSET 0)")
	if params.Search != nil {
		query = query.Scopes(search.MatchPerson("roster_entries", *params.Search))
	}
	if after != nil {
		query = query.Where("(sort_name, id) > (?, ?)", after.SortName, after.ID)
	}

	limit := paging.GetLimit(params.Limit)
	var entries []model.RosterEntry
	err = query.Order("sort_name, id").Limit(limit + 1).Find(&entries).Error
	entries, nextCursor := paging.Cut(entries, limit, func(entry model.RosterEntry) entryKey {
		return entryKey{SortName: entry.SortName, ID: entry.ID}
	})
	items := paging.MapRows(entries, func(entry model.RosterEntry) api.RosterEntry {
		return api.RosterEntry{ID: entry.ID, FullName: entry.FullName, Email: entry.Email, EmployeeNo: entry.EmployeeNo}
	})
	return api.RosterPage{Items: items, NextCursor: nextCursor}, err
}

// DeleteEntry removes one entry.
func (s *Service) DeleteEntry(ctx context.Context, principal auth.Principal, entryID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var deleted []model.RosterEntry
		err := tx.Clauses(clause.Returning{}).Where("org_id = ? AND id = ?", principal.OrgID, entryID).Delete(&deleted).Error
		if err != nil {
			return err
		}
		if len(deleted) == 0 {
			return apperror.NewNotFound("roster entry")
		}
		entry := audit.NewEntry(principal, api.AuditActionRosterEntryDeleted)
		entry.Before = map[string]string{"employeeNo": deleted[0].EmployeeNo}
		return auditAndPublish(tx, entry)
	})
}

func auditAndPublish(tx *gorm.DB, entry audit.Entry) error {
	if err := audit.Append(tx, entry); err != nil {
		return err
	}
	return event.PublishToAdmins(tx, entry.OrgID, api.EventTypePeopleChanged)
}
