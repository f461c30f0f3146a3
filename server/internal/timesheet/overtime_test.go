package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/internal/timesheet"
)

var (
	firstMonday = time.Date(2026, time.October, 5, 0, 0, 0, 0, time.UTC)
	fortyHours  = timesheet.OvertimeSettings{WeekStart: time.Monday, WeeklyMinutes: 2400}
)

// computeOvertimeMinutes returns the overtime of consecutive days that begin on firstMonday.
func computeOvertimeMinutes(policy timesheet.OvertimePolicy, workedMinutes ...int) []int {
	days := make([]timesheet.Day, len(workedMinutes))
	for index, minutes := range workedMinutes {
		days[index] = timesheet.Day{Date: firstMonday.AddDate(0, 0, index), WorkedMinutes: minutes}
	}
	var overtimeMinutes []int
	for _, day := range timesheet.ComputeOvertime(days, policy) {
		overtimeMinutes = append(overtimeMinutes, day.OvertimeMinutes)
	}
	return overtimeMinutes
}

func TestWeeklyOvertimeFallsOnTheDayThatPassesTheThreshold(t *testing.T) {
	actual := computeOvertimeMinutes(timesheet.OvertimePolicy{Current: fortyHours}, 540, 540, 540, 540, 540, 60)

	assert.Equal(t, []int{0, 0, 0, 0, 300, 60}, actual)
}

func TestDailyOvertimeDoesNotCountTowardTheWeeklyThreshold(t *testing.T) {
	settings := timesheet.OvertimeSettings{WeekStart: time.Monday, WeeklyMinutes: 2400, DailyMinutes: 480}

	actual := computeOvertimeMinutes(timesheet.OvertimePolicy{Current: settings}, 660, 660, 660, 660, 480, 30)

	assert.Equal(t, []int{180, 180, 180, 180, 0, 30}, actual)
}

func TestWeeklyCountRestartsAtWeekStart(t *testing.T) {
	settings := timesheet.OvertimeSettings{WeekStart: time.Wednesday, WeeklyMinutes: 600}

	actual := computeOvertimeMinutes(timesheet.OvertimePolicy{Current: settings}, 480, 480, 480, 480)

	assert.Equal(t, []int{0, 360, 0, 360}, actual)
}

func TestEachLockedPeriodUsesItsOwnSettings(t *testing.T) {
	withDailyThreshold := func(minutes int) timesheet.OvertimeSettings {
		return timesheet.OvertimeSettings{WeekStart: time.Monday, WeeklyMinutes: 2400, DailyMinutes: minutes}
	}
	policy := timesheet.OvertimePolicy{
		LockedPeriods: []timesheet.LockedPeriod{
			{Through: firstMonday, Settings: withDailyThreshold(470)},
			{Through: firstMonday.AddDate(0, 0, 2), Settings: withDailyThreshold(460)},
		},
		Current: withDailyThreshold(450),
	}

	assert.Equal(t, []int{10, 20, 20, 30}, computeOvertimeMinutes(policy, 480, 480, 480, 480))
}

func TestThresholdLoweredBelowTheLockedMinutesLeavesOnlyOvertime(t *testing.T) {
	policy := timesheet.OvertimePolicy{
		LockedPeriods: []timesheet.LockedPeriod{{Through: firstMonday.AddDate(0, 0, 1), Settings: fortyHours}},
		Current:       timesheet.OvertimeSettings{WeekStart: time.Monday, WeeklyMinutes: 600},
	}

	assert.Equal(t, []int{0, 0, 480}, computeOvertimeMinutes(policy, 480, 480, 480))
}

func TestLookbackDateIsTheStartOfTheWeek(t *testing.T) {
	actual := timesheet.OvertimePolicy{Current: fortyHours}.GetLookbackDate(firstMonday.AddDate(0, 0, 6))

	assert.Equal(t, firstMonday, actual)
}
