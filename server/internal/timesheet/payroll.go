package timesheet

import (
	"slices"
	"time"

	"shiftmark/server/api"
)

// Selection is the part of a user's time that a report covers.
type Selection struct {
	From time.Time
	// To is inclusive.
	To time.Time
	// SiteID, unless empty, selects the shifts that began at that site.
	SiteID string
}

// ComputePayrollDays returns the selected days of one user. shifts holds the shifts of all sites from
// policy.GetLookbackDate(selection.From) on, sorted by work date and time.
func ComputePayrollDays(shifts []Shift, policy OvertimePolicy, selection Selection, now time.Time) []PayrollDay {
	days := slices.DeleteFunc(ComputeOvertime(SummariseDays(shifts, now), policy), func(day PayrollDay) bool {
		return day.Date.Before(selection.From) || day.Date.After(selection.To)
	})
	if selection.SiteID == "" {
		return days
	}
	var siteDays []PayrollDay
	for _, day := range days {
		if siteDay, hasShifts := day.selectSite(selection.SiteID, now); hasShifts {
			siteDays = append(siteDays, siteDay)
		}
	}
	return siteDays
}

// selectSite returns the share of the day that began at siteID. A shift's share is the amount by which it raises the
// day's rounded running total, so the shares add up exactly, and overtime falls on the latest shifts.
func (d PayrollDay) selectSite(siteID string, now time.Time) (share PayrollDay, hasShifts bool) {
	var siteShifts []Shift
	var workedMinutes, pendingMinutes, regularMinutes int
	var before Day
	for index, shift := range d.Shifts {
		after := summariseDay(d.Shifts[:index+1], now)
		if shift.SiteID == siteID {
			siteShifts = append(siteShifts, shift)
			workedMinutes += after.WorkedMinutes - before.WorkedMinutes
			pendingMinutes += after.PendingMinutes - before.PendingMinutes
			regularMinutes += min(after.WorkedMinutes, d.RegularMinutes) - min(before.WorkedMinutes, d.RegularMinutes)
		}
		before = after
	}
	if len(siteShifts) == 0 {
		return PayrollDay{}, false
	}
	day := summariseDay(siteShifts, now)
	day.WorkedMinutes, day.PendingMinutes = workedMinutes, pendingMinutes
	return PayrollDay{Day: day, RegularMinutes: regularMinutes, OvertimeMinutes: workedMinutes - regularMinutes, IsLocked: d.IsLocked}, true
}

// HasPendingShift reports whether a shift awaits an administrator's decision.
func (d Day) HasPendingShift() bool {
	return slices.ContainsFunc(d.Shifts, func(shift Shift) bool { return shift.IsPending })
}

// AddTo adds the day to totals.
func (d PayrollDay) AddTo(totals *api.TimeTotals) {
	totals.WorkedMinutes += d.WorkedMinutes
	totals.RegularMinutes += d.RegularMinutes
	totals.OvertimeMinutes += d.OvertimeMinutes
	totals.PendingMinutes += d.PendingMinutes
	if d.MissingEntry || d.MissingExit || d.HasPendingShift() {
		totals.ProblemDayCount++
	}
}

// SumDays returns the totals of days.
func SumDays(days ...PayrollDay) api.TimeTotals {
	var totals api.TimeTotals
	for _, day := range days {
		day.AddTo(&totals)
	}
	return totals
}
