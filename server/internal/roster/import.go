package roster

import (
	"context"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/rosterfile"
	"shiftmark/server/internal/search"
)

// Preview returns the result that Import would have, and saves nothing.
func (s *Service) Preview(ctx context.Context, principal auth.Principal, content []byte) (api.RosterResult, error) {
	rows, err := parseFile(content)
	if err != nil {
		return api.RosterResult{}, err
	}
	return classifyRows(s.db.WithContext(ctx), principal.OrgID, rows)
}

// Import saves the valid rows of a file. It matches entries by e-mail address, and deletes none.
func (s *Service) Import(ctx context.Context, principal auth.Principal, content []byte) (api.RosterResult, error) {
	var result api.RosterResult
	rows, err := parseFile(content)
	if err != nil {
		return result, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Concurrent imports run in sequence, so that each reports what it changed.
		if _, err := organisation.Lock(tx, principal.OrgID); err != nil {
			return err
		}
		if result, err = classifyRows(tx, principal.OrgID, rows); err != nil || result.AddedCount+result.UpdatedCount == 0 {
			return err
		}
		if err := saveChangedRows(tx, principal.OrgID, result.Rows); err != nil {
			return err
		}
		entry := audit.NewEntry(principal, api.AuditActionRosterImported)
		entry.After = map[string]int{"addedCount": result.AddedCount, "updatedCount": result.UpdatedCount}
		return auditAndPublish(tx, entry)
	})
	return result, err
}

func parseFile(content []byte) ([]api.RosterRow, error) {
	rows, fileErr := rosterfile.Parse(content)
	if fileErr != nil {
		refusal := apperror.New(api.ErrorCodeInvalidFile, "%s", fileErr).WithField("file")
		refusal.Detail.FileProblem = &fileErr.Problem
		return nil, refusal
	}
	return rows, nil
}

// classifyRows sets the outcome of each valid row by comparing it with the stored entry.
func classifyRows(db *gorm.DB, orgID string, rows []api.RosterRow) (api.RosterResult, error) {
	emails := make(database.Array[string], len(rows))
	for index, row := range rows {
		emails[index] = row.Email
	}
	var entries []model.RosterEntry
	err := db.Select("email, full_name, employee_no").
		Where("org_id = ? AND email IN (SELECT unnest(?::text[]))", orgID, emails).Find(&entries).Error
	if err != nil {
		return api.RosterResult{}, err
	}
	entriesByEmail := make(map[string]model.RosterEntry, len(entries))
	for _, entry := range entries {
		entriesByEmail[entry.Email] = entry
	}

	result := api.RosterResult{Rows: rows}
	for index := range rows {
		row := &rows[index]
		switch entry, isStored := entriesByEmail[row.Email]; {
		case row.Outcome == api.RosterOutcomeInvalid:
			result.InvalidCount++
		case !isStored:
			row.Outcome = api.RosterOutcomeAdded
			result.AddedCount++
		case entry.FullName != row.FullName || entry.EmployeeNo != row.EmployeeNo:
			row.Outcome = api.RosterOutcomeUpdated
			result.UpdatedCount++
		default:
			row.Outcome = api.RosterOutcomeUnchanged
			result.UnchangedCount++
		}
	}
	return result, nil
}

func saveChangedRows(tx *gorm.DB, orgID string, rows []api.RosterRow) error {
	var ids, fullNames, sortNames, emails, employeeNos database.Array[string]
	for _, row := range rows {
		if row.Outcome == api.RosterOutcomeAdded || row.Outcome == api.RosterOutcomeUpdated {
			ids = append(ids, identifier.NewID())
			fullNames = append(fullNames, row.FullName)
			sortNames = append(sortNames, search.Fold(row.FullName))
			emails = append(emails, row.Email)
			employeeNos = append(employeeNos, row.EmployeeNo)
		}
	}
	return tx.Exec(`
		INSERT INTO roster_entries (org_id, id, full_name, sort_name, email, employee_no)
		SELECT ?, * FROM unnest(?::text[], ?::text[], ?::text[], ?::text[], ?::text[])
		ON CONFLICT (org_id, email) DO UPDATE
		SET full_name = excluded.full_name, sort_name = excluded.sort_name, employee_no = excluded.employee_no`,
		orgID, ids, fullNames, sortNames, emails, employeeNos).Error
}
