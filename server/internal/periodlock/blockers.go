package periodlock

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/timesheet"
)

const selectShiftBlockers = `
	SELECT work_date, user_id,
		CASE
			WHEN entry_at IS NULL THEN 'missing_entry'
			WHEN exit_at IS NOT NULL THEN 'pending_time'
			WHEN ` + ledger.OpenCondition + ` THEN 'open_entry'
			ELSE 'missing_exit'
		END AS kind,
		'' AS correction_id
	FROM shifts
	WHERE org_id = @orgID AND work_date BETWEEN @afterDate AND @through AND ` + ledger.UnsettledCondition

const selectRequestBlockers = `
	SELECT work_date, user_id, 'open_request' AS kind, id::text AS correction_id
	FROM corrections
	WHERE org_id = @orgID AND status = 'open' AND work_date BETWEEN @afterDate AND @through`

// Shifts of one person and day that block for the same reason are one blocker.
const keepPage = `
	WHERE (work_date, user_id, kind, correction_id) > (@afterDate, @afterUserID, @afterKind, @afterCorrectionID)
	GROUP BY work_date, user_id, kind, correction_id
	ORDER BY work_date, user_id, kind, correction_id
	LIMIT @limit`

// Each source is cut to a page before the two are merged, so that neither is read to its end.
const selectBlockers = `
	SELECT blockers.*, users.full_name, users.employee_no
	FROM (
		(SELECT * FROM (` + selectShiftBlockers + `) AS shifts ` + keepPage + `)
		UNION ALL
		(SELECT * FROM (` + selectRequestBlockers + `) AS requests ` + keepPage + `)
	) AS blockers
	JOIN users ON users.id = blockers.user_id
	ORDER BY work_date, user_id, kind, correction_id
	LIMIT @limit`

// blockerKey is a position in the list. Its zero value precedes every blocker.
type blockerKey struct {
	WorkDate     time.Time
	UserID       string
	Kind         api.LockBlockerKind
	CorrectionID string
}

type blockerRow struct {
	Key        blockerKey `gorm:"embedded"`
	FullName   string
	EmployeeNo string
}

// ListBlockers returns a page of what prevents a lock through params.Through.
func (s *Service) ListBlockers(
	ctx context.Context,
	principal auth.Principal,
	params api.ListLockBlockersParams,
) (api.LockBlockerPage, error) {
	return findBlockers(s.db.WithContext(ctx), principal.OrgID, params, s.clock.Now())
}

func checkNoBlockers(tx *gorm.DB, orgID string, through, now time.Time) error {
	page, err := findBlockers(tx, orgID, api.ListLockBlockersParams{Through: api.Date{Time: through}}, now)
	if err != nil || len(page.Items) == 0 {
		return err
	}
	refusal := apperror.New(api.ErrorCodeLockBlocked, "the days have pending time, an open or missing record, or an open request")
	refusal.Detail.Blockers = &page
	return refusal
}

func findBlockers(db *gorm.DB, orgID string, params api.ListLockBlockersParams, now time.Time) (api.LockBlockerPage, error) {
	after, err := paging.DecodeCursor[blockerKey](params.Cursor)
	if err != nil {
		return api.LockBlockerPage{}, err
	}
	if after == nil {
		after = &blockerKey{}
	}
	limit := paging.GetLimit(params.Limit)
	var rows []blockerRow
	err = database.PlanForArguments(db).Raw(selectBlockers, map[string]any{
		"orgID": orgID, "through": params.Through.Time, "earliestOpenEntry": now.Add(-timesheet.OpenEntryLimit), "limit": limit + 1,
		"afterDate": after.WorkDate, "afterUserID": after.UserID, "afterKind": after.Kind, "afterCorrectionID": after.CorrectionID,
	}).Scan(&rows).Error
	rows, nextCursor := paging.Cut(rows, limit, func(row blockerRow) blockerKey { return row.Key })
	return api.LockBlockerPage{Items: paging.MapRows(rows, toBlocker), NextCursor: nextCursor}, err
}

func toBlocker(row blockerRow) api.LockBlocker {
	blocker := api.LockBlocker{
		Kind:   row.Key.Kind,
		Date:   api.Date{Time: row.Key.WorkDate},
		Person: api.PersonReference{ID: row.Key.UserID, FullName: row.FullName, EmployeeNo: row.EmployeeNo},
	}
	if row.Key.CorrectionID != "" {
		blocker.CorrectionID = &row.Key.CorrectionID
	}
	return blocker
}
