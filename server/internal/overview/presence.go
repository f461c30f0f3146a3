package overview

import (
	"context"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/site"
	"shiftmark/server/internal/timezone"
)

type presenceKey struct {
	SortName string
	UserID   string
}

type presenceRow struct {
	Key            presenceKey `gorm:"embedded"`
	FullName       string
	EmployeeNo     string
	SiteName       *string
	EntryAt        time.Time
	EntryOffsetSec int
}

// ListPresence returns a page of the people with an open entry, by name. It includes an entry that is under review and
// a person who has been disabled since, because the list is used in an evacuation.
func (s *Service) ListPresence(ctx context.Context, principal auth.Principal, params api.ListPresenceParams) (api.PresencePage, error) {
	after, err := paging.DecodeCursor[presenceKey](params.Cursor)
	if err != nil {
		return api.PresencePage{}, err
	}
	db := s.db.WithContext(ctx)
	query := selectOpenShifts(db, principal.OrgID, s.clock.Now()).
		Select("users.sort_name, user_id, users.full_name, users.employee_no, sites.name AS site_name, entry_at, entry_offset_sec").
		Joins("JOIN users ON users.org_id = shifts.org_id AND users.id = shifts.user_id").
		Joins("LEFT JOIN sites ON sites.id = shifts.site_id")
	if params.SiteID != nil {
		if err := site.CheckOwnership(db, principal.OrgID, *params.SiteID); err != nil {
			return api.PresencePage{}, err
		}
		query = query.Where("shifts.site_id = ?", *params.SiteID)
	}
	if after != nil {
		query = query.Where("(users.sort_name, users.id) > (?, ?)", after.SortName, after.UserID)
	}

	limit := paging.GetLimit(params.Limit)
	var rows []presenceRow
	err = query.Order("users.sort_name, users.id").Limit(limit + 1).Scan(&rows).Error
	rows, nextCursor := paging.Cut(rows, limit, func(row presenceRow) presenceKey { return row.Key })
	return api.PresencePage{Items: paging.MapRows(rows, toPresence), NextCursor: nextCursor}, err
}

func toPresence(row presenceRow) api.Presence {
	return api.Presence{
		Person:    api.PersonReference{ID: row.Key.UserID, FullName: row.FullName, EmployeeNo: row.EmployeeNo},
		SiteName:  row.SiteName,
		EnteredAt: timezone.ApplyOffset(row.EntryAt, row.EntryOffsetSec),
	}
}
