package overview

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/site"
	"shiftmark/server/internal/timezone"
)

const maxSortedShiftCount = 300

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
	if params.SiteID != nil {
		if err := site.CheckOwnership(db, principal.OrgID, *params.SiteID); err != nil {
			return api.PresencePage{}, err
		}
	}
	query, err := joinUsers(db, principal.OrgID, params.SiteID, s.clock.Now())
	if err != nil {
		return api.PresencePage{}, err
	}
	query = query.
		Select("users.sort_name, user_id, users.full_name, users.employee_no, sites.name AS site_name, entry_at, entry_offset_sec").
		Joins("LEFT JOIN sites ON sites.id = shifts.site_id").
		Where("users.org_id = ?", principal.OrgID)
	if after != nil {
		query = query.Where("(users.sort_name, users.id) > (?, ?)", after.SortName, after.UserID)
	}

	limit := paging.GetLimit(params.Limit)
	var rows []presenceRow
	err = query.Order("users.sort_name, users.id").Limit(limit + 1).Scan(&rows).Error
	rows, nextCursor := paging.Cut(rows, limit, func(row presenceRow) presenceKey { return row.Key })
	return api.PresencePage{Items: paging.MapRows(rows, toPresence), NextCursor: nextCursor}, err
}

// joinUsers chooses the join order, because the number of open shifts changes faster than PostgreSQL's statistics.
// Few shifts are cheapest to read and sort. With many, reading users in name order soon fills a page.
func joinUsers(db *gorm.DB, orgID string, siteID *string, now time.Time) (*gorm.DB, error) {
	keepPresent := func(shifts *gorm.DB) *gorm.DB {
		if siteID != nil {
			shifts = shifts.Where("site_id = ?", *siteID)
		}
		return selectOpenShifts(shifts.Where("org_id = ?", orgID), now)
	}
	var shiftCount int64
	err := db.Table("(?) AS shifts", keepPresent(db.Table("shifts")).Select("1").Limit(maxSortedShiftCount+1)).Count(&shiftCount).Error
	if err != nil || shiftCount <= maxSortedShiftCount {
		return db.Table("(?) AS shifts JOIN users ON users.id = shifts.user_id", keepPresent(db.Table("shifts"))), err
	}
	// OFFSET 0 leaves only the primary key to find a user's shifts by. Each lookup in shifts_unsettled would read the whole day.
	ownShifts := db.Table("(SELECT * FROM shifts WHERE user_id = users.id AND work_date >= ? OFFSET 0) AS shifts", getEarliestOpenDate(now))
	return db.Table("users CROSS JOIN LATERAL (?) AS shifts", keepPresent(ownShifts).Limit(1)), nil
}

func toPresence(row presenceRow) api.Presence {
	return api.Presence{
		Person:    api.PersonReference{ID: row.Key.UserID, FullName: row.FullName, EmployeeNo: row.EmployeeNo},
		SiteName:  row.SiteName,
		EnteredAt: timezone.ApplyOffset(row.EntryAt, row.EntryOffsetSec),
	}
}
