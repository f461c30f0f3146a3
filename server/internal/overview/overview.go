// Package overview reports who is at work now and what awaits an administrator.
package overview

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/record"
	"shiftmark/server/internal/timesheet"
)

const selectAttentionCounts = `
	SELECT
		(SELECT count(*) FROM users WHERE org_id = @orgID AND status = 'active') AS active_count,
		(SELECT count(*) FROM users WHERE org_id = @orgID AND status = 'pending') AS approval_count,
		(SELECT count(*) FROM users WHERE org_id = @orgID AND deletion_requested_at IS NOT NULL) AS deletion_request_count,
		(SELECT count(*) FROM corrections WHERE org_id = @orgID AND status = 'open') AS correction_count,
		(SELECT count(*) FROM records WHERE org_id = @orgID AND ` + record.AwaitingReviewCondition + `) AS review_count`

const selectSites = `
	SELECT sites.id, sites.name, count(displays.id) AS display_count, min(displays.last_contact_at) AS last_contact_at
	FROM sites
	LEFT JOIN displays ON displays.site_id = sites.id AND displays.revoked_at IS NULL
	WHERE sites.org_id = ? AND sites.deleted_at IS NULL
	GROUP BY sites.id
	ORDER BY sites.sort_name, sites.id`

// Service reads the overview and the presence list.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// Get returns the counts of the organisation and of each site.
func (s *Service) Get(ctx context.Context, principal auth.Principal) (api.Overview, error) {
	db := s.db.WithContext(ctx)
	result := api.Overview{Sites: []api.SiteOverview{}}
	err := db.Raw(selectAttentionCounts, map[string]any{"orgID": principal.OrgID}).Row().
		Scan(&result.ActiveCount, &result.ApprovalCount, &result.DeletionRequestCount, &result.CorrectionCount, &result.ReviewCount)
	if err != nil {
		return result, err
	}
	if err := db.Raw(selectSites, principal.OrgID).Scan(&result.Sites).Error; err != nil {
		return result, err
	}

	var siteCounts []struct {
		SiteID      string
		AtWorkCount int
	}
	err = selectOpenShifts(db.Table("shifts").Where("org_id = ?", principal.OrgID), s.clock.Now()).
		Select("site_id, count(*) AS at_work_count").Group("site_id").Scan(&siteCounts).Error
	countsBySite := map[string]int{}
	for _, siteCount := range siteCounts {
		// The total includes people who entered at a site that has since been deleted.
		result.AtWorkCount += siteCount.AtWorkCount
		countsBySite[siteCount.SiteID] = siteCount.AtWorkCount
	}
	for index, site := range result.Sites {
		result.Sites[index].AtWorkCount = countsBySite[site.ID]
	}
	return result, err
}

// selectOpenShifts keeps the shifts for which Shift.IsOpen(now) holds. A person has at most one.
func selectOpenShifts(shifts *gorm.DB, now time.Time) *gorm.DB {
	return shifts.Where("work_date >= ?", getEarliestOpenDate(now)).
		Where(ledger.OpenCondition, sql.Named("earliestOpenEntry", now.Add(-timesheet.OpenEntryLimit)))
}

// getEarliestOpenDate bounds the index range in which open shifts lie. A local date can be a day behind UTC.
func getEarliestOpenDate(now time.Time) time.Time {
	return timesheet.GetLocalDate(now.Add(-timesheet.OpenEntryLimit).UTC()).AddDate(0, 0, -1)
}
