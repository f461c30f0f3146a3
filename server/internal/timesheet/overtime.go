package timesheet

import "time"

const daysPerWeek = 7

// OvertimeSettings are the thresholds that apply to a day.
type OvertimeSettings struct {
	WeekStart     time.Weekday
	WeeklyMinutes int
	// DailyMinutes is 0 when there is no daily threshold.
	DailyMinutes int
}

// LockedPeriod holds the settings of the days after the previous period, through the date Through.
type LockedPeriod struct {
	Through  time.Time
	Settings OvertimeSettings
}

// OvertimePolicy assigns settings to every date.
type OvertimePolicy struct {
	// LockedPeriods is sorted by date.
	LockedPeriods []LockedPeriod
	Current       OvertimeSettings
}

// PayrollDay is a day whose worked minutes are divided into regular time and overtime.
type PayrollDay struct {
	Day
	RegularMinutes  int
	OvertimeMinutes int
	IsLocked        bool
}

// ComputeOvertime divides the worked minutes of one user's days, which are sorted by date. The daily threshold applies
// first, then the weekly one to the regular minutes so far. The results are valid from a date on when days is complete
// from GetLookbackDate of that date.
func ComputeOvertime(days []Day, policy OvertimePolicy) []PayrollDay {
	payrollDays := make([]PayrollDay, len(days))
	for index, day := range days {
		settings, isLocked := policy.getSettings(day.Date)
		regularMinutes := day.WorkedMinutes
		if settings.DailyMinutes > 0 {
			regularMinutes = min(regularMinutes, settings.DailyMinutes)
		}
		remainingMinutes := settings.WeeklyMinutes - sumRegularMinutes(payrollDays[:index], settings.getFirstDateOfWeek(day.Date))
		regularMinutes = max(0, min(regularMinutes, remainingMinutes))
		payrollDays[index] = PayrollDay{
			Day:             day,
			RegularMinutes:  regularMinutes,
			OvertimeMinutes: day.WorkedMinutes - regularMinutes,
			IsLocked:        isLocked,
		}
	}
	return payrollDays
}

// GetLookbackDate returns the earliest date whose minutes can change the overtime of from or a later date. That is the
// start of from's week, unless WeekStart changed after a lock: weeks then overlap, and each depends on the one before.
func (p OvertimePolicy) GetLookbackDate(from time.Time) time.Time {
	lookbackDate := from
	for date := from.AddDate(0, 0, daysPerWeek-1); !date.Before(lookbackDate); date = date.AddDate(0, 0, -1) {
		settings, _ := p.getSettings(date)
		if firstDate := settings.getFirstDateOfWeek(date); firstDate.Before(lookbackDate) {
			lookbackDate = firstDate
		}
	}
	return lookbackDate
}

func (p OvertimePolicy) getSettings(date time.Time) (settings OvertimeSettings, isLocked bool) {
	settings = p.Current
	for index := len(p.LockedPeriods) - 1; index >= 0 && !date.After(p.LockedPeriods[index].Through); index-- {
		settings, isLocked = p.LockedPeriods[index].Settings, true
	}
	return settings, isLocked
}

func (s OvertimeSettings) getFirstDateOfWeek(date time.Time) time.Time {
	elapsedDays := (date.Weekday() - s.WeekStart + daysPerWeek) % daysPerWeek
	return date.AddDate(0, 0, -int(elapsedDays))
}

func sumRegularMinutes(days []PayrollDay, from time.Time) int {
	minutes := 0
	for index := len(days) - 1; index >= 0 && !days[index].Date.Before(from); index-- {
		minutes += days[index].RegularMinutes
	}
	return minutes
}
