package timesheet

import (
	"time"

	"shiftmark/server/api"
)

// Day sums the shifts of one work date.
type Day struct {
	Date           time.Time
	WorkedMinutes  int
	PendingMinutes int
	OpenEntry      bool
	MissingExit    bool
	MissingEntry   bool
	Shifts         []Shift
}

// SummariseDays groups one user's shifts into days. shifts must be sorted by work date, and the days share its array.
func SummariseDays(shifts []Shift, now time.Time) []Day {
	days := make([]Day, 0, len(shifts))
	for start := 0; start < len(shifts); {
		end := start + 1
		for end < len(shifts) && shifts[end].WorkDate.Equal(shifts[start].WorkDate) {
			end++
		}
		days = append(days, summariseDay(shifts[start:end], now))
		start = end
	}
	return days
}

func summariseDay(shifts []Shift, now time.Time) Day {
	day := Day{Date: shifts[0].WorkDate, Shifts: shifts}
	var worked, pending time.Duration
	for _, shift := range shifts {
		switch {
		case shift.EntryAt.IsZero():
			day.MissingEntry = true
		case shift.IsOpen(now):
			day.OpenEntry = true
		case shift.ExitAt.IsZero():
			day.MissingExit = true
		case shift.IsPending:
			pending += shift.GetDuration()
		default:
			worked += shift.GetDuration()
		}
	}
	day.WorkedMinutes, day.PendingMinutes = RoundToMinutes(worked), RoundToMinutes(pending)
	return day
}

// RoundToMinutes rounds duration to the nearest minute, halves up.
func RoundToMinutes(duration time.Duration) int {
	return int(duration.Round(time.Minute) / time.Minute)
}

// ToSummary converts the day to its API form.
func (d Day) ToSummary() api.DaySummary {
	shifts := make([]api.Shift, len(d.Shifts))
	for index, shift := range d.Shifts {
		shifts[index] = api.Shift{EntryAt: omitZero(shift.EntryAt), ExitAt: omitZero(shift.ExitAt), IsPending: shift.IsPending}
	}
	return api.DaySummary{
		WorkedMinutes:  d.WorkedMinutes,
		PendingMinutes: d.PendingMinutes,
		OpenEntry:      d.OpenEntry,
		MissingExit:    d.MissingExit,
		MissingEntry:   d.MissingEntry,
		Shifts:         shifts,
	}
}

func omitZero(instant time.Time) *time.Time {
	if instant.IsZero() {
		return nil
	}
	return &instant
}
