package timesheet_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftmark/server/api"
	"shiftmark/server/internal/timesheet"
)

const generatedDayCount = 35

var (
	generatedSiteIDs = []string{"north", "south", "west"}
	generatedPeriod  = timesheet.Selection{From: firstMonday, To: firstMonday.AddDate(0, 0, generatedDayCount)}
	reportTime       = firstMonday.AddDate(1, 0, 0)
)

// checkProperty runs property with a fixed seed, unless -rapid.seed names one.
func checkProperty(t *testing.T, property func(*rapid.T)) {
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, flag.Set("rapid.seed", "1"))
	}
	rapid.Check(t, property)
}

func drawShifts(t *rapid.T) []timesheet.Shift {
	var shifts []timesheet.Shift
	for dayIndex := range generatedDayCount {
		date := firstMonday.AddDate(0, 0, dayIndex)
		for shiftIndex := range rapid.IntRange(0, 3).Draw(t, "shiftCount") {
			entryAt := date.Add(time.Duration(shiftIndex) * 8 * time.Hour)
			shifts = append(shifts, timesheet.Shift{
				WorkDate:  date,
				SiteID:    rapid.SampledFrom(generatedSiteIDs).Draw(t, "siteID"),
				EntryAt:   entryAt,
				ExitAt:    entryAt.Add(7*time.Hour - time.Duration(rapid.IntRange(0, 6*3600).Draw(t, "seconds"))*time.Second),
				IsPending: rapid.IntRange(0, 5).Draw(t, "status") == 5,
			})
		}
	}
	return shifts
}

func drawSettings(t *rapid.T) timesheet.OvertimeSettings {
	return timesheet.OvertimeSettings{
		WeekStart:     time.Weekday(rapid.IntRange(0, 6).Draw(t, "weekStart")),
		WeeklyMinutes: rapid.SampledFrom([]int{600, 1200, 2400}).Draw(t, "weeklyMinutes"),
		DailyMinutes:  rapid.SampledFrom([]int{0, 300, 480}).Draw(t, "dailyMinutes"),
	}
}

func drawPolicy(t *rapid.T) timesheet.OvertimePolicy {
	policy := timesheet.OvertimePolicy{Current: drawSettings(t)}
	through := firstMonday
	for range rapid.IntRange(0, 4).Draw(t, "lockCount") {
		through = through.AddDate(0, 0, rapid.IntRange(1, 8).Draw(t, "lockedDayCount"))
		policy.LockedPeriods = append(policy.LockedPeriods, timesheet.LockedPeriod{Through: through, Settings: drawSettings(t)})
	}
	return policy
}

func TestDayFiguresDoNotDependOnTheRange(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		shifts, policy := drawShifts(t), drawPolicy(t)
		for _, expected := range timesheet.ComputePayrollDays(shifts, policy, generatedPeriod, reportTime) {
			lookbackDate := policy.GetLookbackDate(expected.Date)
			loaded := slices.DeleteFunc(slices.Clone(shifts), func(shift timesheet.Shift) bool {
				return shift.WorkDate.Before(lookbackDate)
			})
			selection := timesheet.Selection{From: expected.Date, To: generatedPeriod.To}

			actual := timesheet.ComputePayrollDays(loaded, policy, selection, reportTime)

			whole := timesheet.ComputePayrollDays(shifts, policy, selection, reportTime)
			require.Equal(t, expected, actual[0])
			require.Equal(t, timesheet.SumDays(whole...), timesheet.SumDays(actual...))
		}
	})
}

func TestLockedDaysIgnoreLaterSettings(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		shifts, policy := drawShifts(t), drawPolicy(t)
		selection := timesheet.Selection{From: firstMonday, To: firstMonday.AddDate(0, 0, 33)}
		expected := timesheet.SumDays(timesheet.ComputePayrollDays(shifts, policy, selection, reportTime)...)

		policy.LockedPeriods = append(policy.LockedPeriods, timesheet.LockedPeriod{Through: selection.To, Settings: policy.Current})
		policy.Current = drawSettings(t)

		require.Equal(t, expected, timesheet.SumDays(timesheet.ComputePayrollDays(shifts, policy, selection, reportTime)...))
	})
}

func TestSitesAddUpToTheWhole(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		shifts, policy := drawShifts(t), drawPolicy(t)
		expected := timesheet.SumDays(timesheet.ComputePayrollDays(shifts, policy, generatedPeriod, reportTime)...)

		var actual api.TimeTotals
		for _, siteID := range generatedSiteIDs {
			selection := timesheet.Selection{From: generatedPeriod.From, To: generatedPeriod.To, SiteID: siteID}
			for _, day := range timesheet.ComputePayrollDays(shifts, policy, selection, reportTime) {
				day.AddTo(&actual)
			}
		}

		// A day can be a problem at several sites.
		expected.ProblemDayCount, actual.ProblemDayCount = 0, 0
		require.Equal(t, expected, actual)
	})
}

func TestOvertimeFallsOnTheSiteOfTheLatestShift(t *testing.T) {
	shifts := []timesheet.Shift{
		{WorkDate: firstMonday, SiteID: "north", EntryAt: firstMonday.Add(6 * time.Hour), ExitAt: firstMonday.Add(12 * time.Hour)},
		{WorkDate: firstMonday, SiteID: "south", EntryAt: firstMonday.Add(13 * time.Hour), ExitAt: firstMonday.Add(17 * time.Hour)},
	}
	policy := timesheet.OvertimePolicy{Current: timesheet.OvertimeSettings{WeeklyMinutes: 2400, DailyMinutes: 480}}
	selection := timesheet.Selection{From: firstMonday, To: firstMonday, SiteID: "south"}

	days := timesheet.ComputePayrollDays(shifts, policy, selection, reportTime)

	assert.Equal(t, api.TimeTotals{WorkedMinutes: 240, RegularMinutes: 120, OvertimeMinutes: 120}, timesheet.SumDays(days...))
}
