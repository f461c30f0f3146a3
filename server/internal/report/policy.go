package report

import (
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/timesheet"
)

var weekdays = map[api.Weekday]time.Weekday{
	api.WeekdaySunday:    time.Sunday,
	api.WeekdayMonday:    time.Monday,
	api.WeekdayTuesday:   time.Tuesday,
	api.WeekdayWednesday: time.Wednesday,
	api.WeekdayThursday:  time.Thursday,
	api.WeekdayFriday:    time.Friday,
	api.WeekdaySaturday:  time.Saturday,
}

func loadOvertimePolicy(tx *gorm.DB, orgID string) (timesheet.OvertimePolicy, error) {
	var rows []struct {
		// ThroughDate is nil for the current settings.
		ThroughDate   *time.Time
		WeekStart     api.Weekday
		WeeklyMinutes int
		DailyMinutes  int
	}
	err := tx.Raw(`
		SELECT through_date, week_start, weekly_overtime_minutes AS weekly_minutes, coalesce(daily_overtime_minutes, 0) AS daily_minutes
		FROM period_locks WHERE org_id = ?
		UNION ALL
		SELECT NULL, week_start, weekly_overtime_minutes, coalesce(daily_overtime_minutes, 0) FROM organisations WHERE id = ?
		ORDER BY through_date`, orgID, orgID).Scan(&rows).Error

	var policy timesheet.OvertimePolicy
	for _, row := range rows {
		settings := timesheet.OvertimeSettings{
			WeekStart:     weekdays[row.WeekStart],
			WeeklyMinutes: row.WeeklyMinutes,
			DailyMinutes:  row.DailyMinutes,
		}
		if row.ThroughDate == nil {
			policy.Current = settings
		} else {
			policy.LockedPeriods = append(policy.LockedPeriods, timesheet.LockedPeriod{Through: *row.ThroughDate, Settings: settings})
		}
	}
	return policy, err
}
