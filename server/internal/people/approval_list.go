package people

import (
	"context"
	"fmt"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
)

// Each subquery is an index lookup that runs only for the rows of the page.
const approvalColumns = `
	users.*,
	(
		SELECT other.full_name
		FROM devices AS own_device
		JOIN devices AS other_device ON other_device.installation_id = own_device.installation_id AND other_device.revoked_at IS NULL
		JOIN users AS other ON other.id = other_device.user_id
		WHERE own_device.user_id = users.id AND own_device.revoked_at IS NULL
			AND other.org_id = users.org_id AND other.id <> users.id AND other.status IN ('pending', 'active')
		LIMIT 1
	) AS shares_phone_with,
	(
		SELECT other.full_name FROM users AS other
		WHERE other.org_id = users.org_id AND other.employee_no = users.employee_no AND other.id <> users.id
			AND other.status IN ('pending', 'active', 'disabled')
		LIMIT 1
	) AS shares_employee_no_with,
	(
		SELECT entry.employee_no FROM roster_entries AS entry WHERE entry.org_id = users.org_id AND entry.email = users.email
	) AS roster_employee_no,
	(
		SELECT true FROM roster_entries AS entry WHERE entry.org_id = users.org_id AND entry.employee_no = users.employee_no LIMIT 1
	) AS is_employee_no_on_roster`

type approvalRow struct {
	model.User
	SharesPhoneWith      *string
	SharesEmployeeNoWith *string
	// RosterEmployeeNo is that of the roster entry with the user's e-mail address.
	RosterEmployeeNo     *string
	IsEmployeeNoOnRoster bool
}

type registrationKey struct {
	CreatedAt time.Time
	ID        string
}

// ListApprovals returns one page of pending registrations, oldest first, with what an administrator should check.
func (s *Service) ListApprovals(ctx context.Context, principal auth.Principal, params api.ListApprovalsParams) (api.ApprovalPage, error) {
	after, err := paging.DecodeCursor[registrationKey](params.Cursor)
	if err != nil {
		return api.ApprovalPage{}, err
	}
	db := s.db.WithContext(ctx)
	var hasRoster bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM roster_entries WHERE org_id = ?)", principal.OrgID).Scan(&hasRoster).Error; err != nil {
		return api.ApprovalPage{}, fmt.Errorf("look for a roster: %w", err)
	}

	query := db.Table("users").Select(approvalColumns).Where("org_id = ? AND status = 'pending'", principal.OrgID)
	if after != nil {
		query = query.Where("(created_at, id) > (?, ?)", after.CreatedAt, after.ID)
	}
	limit := paging.GetLimit(params.Limit)
	var rows []approvalRow
	if err := query.Order("created_at, id").Limit(limit + 1).Scan(&rows).Error; err != nil {
		return api.ApprovalPage{}, fmt.Errorf("list approvals: %w", err)
	}
	rows, nextCursor := paging.Cut(rows, limit, func(row approvalRow) registrationKey { return registrationKey{row.CreatedAt, row.ID} })
	items := paging.MapRows(rows, func(row approvalRow) api.Approval {
		return api.Approval{
			Person: convertPerson(row.User), RosterMatch: getRosterMatch(row, hasRoster),
			SharesPhoneWith: row.SharesPhoneWith, SharesEmployeeNoWith: row.SharesEmployeeNoWith,
		}
	})
	return api.ApprovalPage{Items: items, NextCursor: nextCursor}, nil
}

func getRosterMatch(row approvalRow, hasRoster bool) api.RosterMatch {
	switch {
	case !hasRoster:
		return api.RosterMatchNoRoster
	case row.RosterEmployeeNo != nil && *row.RosterEmployeeNo == row.EmployeeNo:
		return api.RosterMatchFull
	case row.RosterEmployeeNo != nil || row.IsEmployeeNoOnRoster:
		return api.RosterMatchPartial
	default:
		return api.RosterMatchNone
	}
}
