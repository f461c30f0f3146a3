package correction

import (
	"maps"
	"slices"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/timesheet"
)

// compareDays returns, oldest first, the days whose shifts differ between before and after.
func compareDays(before, after []timesheet.Shift, now time.Time) []api.DayChange {
	daysBefore, daysAfter := indexDays(before, now), indexDays(after, now)
	dates := slices.AppendSeq(slices.Collect(maps.Keys(daysBefore)), maps.Keys(daysAfter))
	slices.SortFunc(dates, time.Time.Compare)

	changes := []api.DayChange{}
	for _, date := range slices.CompactFunc(dates, time.Time.Equal) {
		dayBefore, dayAfter := daysBefore[date], daysAfter[date]
		if !slices.EqualFunc(dayBefore.Shifts, dayAfter.Shifts, timesheet.Shift.Equal) {
			changes = append(changes, api.DayChange{Date: api.Date{Time: date}, Before: dayBefore.ToSummary(), After: dayAfter.ToSummary()})
		}
	}
	return changes
}

func indexDays(shifts []timesheet.Shift, now time.Time) map[time.Time]timesheet.Day {
	daysByDate := map[time.Time]timesheet.Day{}
	for _, day := range timesheet.SummariseDays(shifts, now) {
		daysByDate[day.Date] = day
	}
	return daysByDate
}
