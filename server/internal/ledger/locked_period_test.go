package ledger_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/internal/timesheet"
)

const lockedDate = "2027-01-11"

// settleLockedDays accepts what is pending and voids what has no counterpart, until no day through lockedDate has either.
func settleLockedDays(t *rapid.T, workplace testkit.Workplace) {
	for remainingSteps := 2 * len(workplace.Employee.ListJanuaryRecords()); ; remainingSteps-- {
		change, isFound := findSettlingChange(workplace.Employee)
		if !isFound {
			return
		}
		require.Positive(t, remainingSteps)
		workplace.PostDirectChanges(change).RequireStatus(http.StatusCreated)
	}
}

func findSettlingChange(user *testkit.User) (change api.Change, isFound bool) {
	var shifts []timesheet.Shift
	for _, day := range user.LoadDays() {
		shifts = append(shifts, day.Shifts...)
	}
	for _, record := range user.ListJanuaryRecords() {
		if record.WorkDate.String() > lockedDate || !testkit.ToPairingRecord(record).IsCounted() {
			continue
		}
		if record.IsLongShift || record.ServerStatus == api.ServerStatusFlagged {
			return api.Change{Kind: api.ChangeKindAccept, RecordID: &record.ID}, true
		}
		if slices.ContainsFunc(shifts, func(shift timesheet.Shift) bool {
			return shift.GetDuration() == 0 && shift.GetStart().Equal(record.ScannedAt)
		}) {
			return api.Change{Kind: api.ChangeKindVoid, RecordID: &record.ID}, true
		}
	}
	return api.Change{}, false
}

func changeDrawnSettings(t *rapid.T, workplace testkit.Workplace) {
	workplace.UpdateSettings(func(settings *api.OrganisationSettings) {
		settings.MaxShiftHours = rapid.SampledFrom([]int{1, 8, 13, 24}).Draw(t, "maxShiftHours")
		settings.WeeklyOvertimeMinutes = rapid.SampledFrom([]int{60, 2400}).Draw(t, "weeklyOvertimeMinutes")
		settings.WeekStart = rapid.SampledFrom([]api.Weekday{api.WeekdaySunday, api.WeekdayMonday}).Draw(t, "weekStart")
	})
}

func TestAnyPeriodCanBeLockedAndThenKeepsItsTotals(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Clock.Set(uploadTime)
	rapid.Check(t, func(t *rapid.T) {
		workplace.Organisation = workplace.CreateOrganisation()
		admin, user := workplace.CreateAdmin(workplace.Organisation), workplace.CreateUser(workplace.Organisation)
		workplace.Admin, workplace.Employee = admin, user
		sites := createSitesAcrossTheDateLine(workplace)
		arrivals := rapid.Permutation(drawScanTimes(t)).Draw(t, "arrivals")
		earlyCount := rapid.IntRange(1, len(arrivals)-1).Draw(t, "earlyCount")
		for _, scannedAt := range arrivals[:earlyCount] {
			uploadAndChange(t, admin, user, sites, scannedAt)
		}
		settleLockedDays(t, workplace)
		workplace.LockThrough(lockedDate).RequireStatus(http.StatusOK)
		expected := user.GetTimesheet("from=2027-01-01&to=" + lockedDate)

		for _, scannedAt := range arrivals[earlyCount:] {
			changeDrawnSettings(t, workplace)
			uploadAndChange(t, admin, user, sites, scannedAt)
		}

		require.Equal(t, expected, user.GetTimesheet("from=2027-01-01&to="+lockedDate))
	})
}
