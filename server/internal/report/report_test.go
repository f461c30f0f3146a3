package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const january = "from=2027-01-01&to=2027-01-31"

var monday = testkit.GetJanuaryTime(11, 8)

func getTotals(w testkit.Workplace, query string) api.TimeTotals {
	return testkit.Decode[api.TimeTotals](w.Admin.Get("/timesheet-totals?"+query), http.StatusOK)
}

func TestTimesheetListsTheDaysWithTheirShifts(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, 9*time.Hour, 5)

	days := w.Employee.GetTimesheet("from=2027-01-15&to=2027-01-16").Days

	assert.Equal(t, []api.TimesheetDay{{
		Date: api.Date{Time: testkit.GetJanuaryTime(15, 0)}, RegularMinutes: 240, OvertimeMinutes: 300,
		Summary: api.DaySummary{WorkedMinutes: 540, Shifts: []api.Shift{
			{EntryAt: new(testkit.GetJanuaryTime(15, 8)), ExitAt: new(testkit.GetJanuaryTime(15, 17))},
		}},
	}}, days)
}

func TestTimesheetOfAPersonWithoutShiftsIsEmpty(t *testing.T) {
	w := testkit.StartWorkplace(t)

	assert.Equal(t, api.Timesheet{Person: w.Employee.ToReference(), Days: []api.TimesheetDay{}}, w.Employee.GetTimesheet(january))
}

func TestPendingTimeDoesNotCountTowardOvertime(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Employee.WorkShift(w.Site, monday, 10*time.Hour, testkit.WeakenLocation)
	w.WorkDays(monday.AddDate(0, 0, 1), 10*time.Hour, 4)

	expected := api.TimeTotals{WorkedMinutes: 2400, RegularMinutes: 2400, PendingMinutes: 600, ProblemDayCount: 1}
	assert.Equal(t, expected, w.Employee.GetTimesheet(january).Totals)
}

func TestSiteShowsOnlyItsShiftsButCountsOthersTowardOvertime(t *testing.T) {
	w := testkit.StartWorkplace(t)
	otherSite := w.CreateSite(w.Organisation)
	w.WorkDays(monday, 9*time.Hour, 4)
	w.Employee.WorkShift(otherSite, monday.AddDate(0, 0, 4), 9*time.Hour)

	actual := w.Employee.GetTimesheet(january + "&siteId=" + otherSite.ID).Totals

	assert.Equal(t, api.TimeTotals{WorkedMinutes: 540, RegularMinutes: 240, OvertimeMinutes: 300}, actual)
}

func TestDeletedSiteKeepsItsTime(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, time.Hour, 1)

	w.Admin.Delete("/sites/" + w.Site.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 60, getTotals(w, january+"&siteId="+w.Site.ID).WorkedMinutes)
}

func TestTotalsSumTheOrganisationOnly(t *testing.T) {
	w := testkit.StartWorkplace(t)
	otherOrganisation := w.CreateOrganisation()
	w.CreateUser(otherOrganisation).WorkShift(w.CreateSite(otherOrganisation), monday, time.Hour)
	w.Admin.WorkShift(w.Site, monday, 2*time.Hour)
	w.WorkDays(monday, 9*time.Hour, 5)

	assert.Equal(t, api.TimeTotals{WorkedMinutes: 2820, RegularMinutes: 2520, OvertimeMinutes: 300}, getTotals(w, january))
}

func TestTotalsCountEveryoneOnceAcrossBatches(t *testing.T) {
	w := testkit.StartWorkplace(t)
	const personCount = 25
	for range personCount {
		w.CreateNamedUser("Same Name").WorkShift(w.Site, monday, time.Hour)
	}

	// A year's range has batches of ten people.
	assert.Equal(t, personCount*60, getTotals(w, "from=2027-01-01&to=2027-12-31").WorkedMinutes)
}

func TestEmployeeCannotReadAnotherTimesheet(t *testing.T) {
	w := testkit.StartWorkplace(t)

	w.Employee.Get("/timesheets/" + w.Admin.ID + "?" + january).RequireError(api.ErrorCodeForbidden)
}

func TestIDsOfAnotherOrganisationAreNotFound(t *testing.T) {
	w := testkit.StartWorkplace(t)
	otherAdmin := w.CreateAdmin(w.CreateOrganisation())

	otherAdmin.Get("/timesheets/" + w.Employee.ID + "?" + january).RequireError(api.ErrorCodeNotFound)
	otherAdmin.Get("/timesheets?" + january + "&siteId=" + w.Site.ID).RequireError(api.ErrorCodeNotFound)
}

func TestReversedOrOverlongRangeIsInvalid(t *testing.T) {
	w := testkit.StartWorkplace(t)

	for _, path := range []string{"/timesheets", "/timesheet-totals", "/timesheets/" + w.Employee.ID} {
		w.Admin.Get(path + "?from=2027-01-02&to=2027-01-01").RequireInvalidField("to")
		w.Admin.Get(path + "?from=2027-01-01&to=2028-01-02").RequireInvalidField("to")
	}
}

func TestDayFiguresDoNotDependOnTheRangeAfterTheWeekStartChanged(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(testkit.GetJanuaryTime(4, 8), 10*time.Hour, 13)
	w.LockThrough("2027-01-11").RequireStatus(http.StatusOK)
	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.WeekStart = api.WeekdayThursday })

	days := w.Employee.GetTimesheet(january).Days

	require.Len(t, days, 13)
	for _, expected := range days {
		date := expected.Date.String()
		assert.Equal(t, []api.TimesheetDay{expected}, w.Employee.GetTimesheet("from="+date+"&to="+date).Days)
	}
}
