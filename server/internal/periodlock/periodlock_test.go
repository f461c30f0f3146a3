package periodlock_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
)

const january = "from=2027-01-01&to=2027-01-31"

var monday = testkit.GetJanuaryTime(4, 8)

func getLockedThrough(admin *testkit.User) string {
	lock := testkit.Decode[api.PeriodLock](admin.Get("/period-lock"), http.StatusOK)
	if lock.LockedThrough == nil {
		return ""
	}
	return lock.LockedThrough.String()
}

func listOvertimeMinutes(w testkit.Workplace) []int {
	return paging.MapRows(w.Employee.GetTimesheet(january).Days, func(day api.TimesheetDay) int { return day.OvertimeMinutes })
}

func setDailyThreshold(w testkit.Workplace, minutes int) {
	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = &minutes })
}

// startAfterWork returns a workplace whose employee worked nine hours on each of 4 to 7 January, some days ago.
func startAfterWork(t *testing.T) testkit.Workplace {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, 9*time.Hour, 4)
	w.Clock.Set(testkit.StartTime)
	return w
}

func TestLockMarksTheDaysThroughTheDate(t *testing.T) {
	w := startAfterWork(t)

	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	actual := paging.MapRows(w.Employee.GetTimesheet(january).Days, func(day api.TimesheetDay) bool { return day.IsLocked })
	assert.Equal(t, []bool{true, true, false, false}, actual)
	assert.Equal(t, "2027-01-05", getLockedThrough(w.Admin))
}

func TestLockLeavesOtherOrganisationsOpen(t *testing.T) {
	w := testkit.StartWorkplace(t)
	otherAdmin := w.CreateAdmin(w.CreateOrganisation())

	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	assert.Empty(t, getLockedThrough(otherAdmin))
}

func TestDateMustHaveEndedAtEverySite(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.CreateSite(w.Organisation, func(site *model.Site) { site.TimeZone = "Pacific/Honolulu" })
	midnightInHonolulu := testkit.GetJanuaryTime(13, 10)

	w.Clock.Set(midnightInHonolulu.Add(-time.Second))
	w.LockThrough("2027-01-12").RequireError(api.ErrorCodePeriodNotEnded)

	w.Clock.Set(midnightInHonolulu)
	w.LockThrough("2027-01-12").RequireStatus(http.StatusOK)
}

func TestTodayCannotBeLockedWithoutSites(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Admin.Delete("/sites/" + w.Site.ID).RequireStatus(http.StatusNoContent)

	w.LockThrough("2027-01-13").RequireError(api.ErrorCodePeriodNotEnded)
}

func TestLockedDateCannotBeLockedAgain(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	w.LockThrough("2027-01-05").RequireError(api.ErrorCodeInvalidState)
}

func TestLockedTotalsIgnoreEverySetting(t *testing.T) {
	w := startAfterWork(t)
	w.LockThrough("2027-01-07").RequireStatus(http.StatusOK)
	expected := w.Employee.GetTimesheet(january)

	w.UpdateSettings(func(settings *api.OrganisationSettings) {
		settings.WeekStart, settings.MaxShiftHours = api.WeekdayWednesday, 8
		settings.WeeklyOvertimeMinutes, settings.DailyOvertimeMinutes = 600, new(240)
	})

	assert.Equal(t, expected, w.Employee.GetTimesheet(january))
}

func TestReopenedDaysFollowTheCurrentSettingsAndEarlierDaysKeepTheirs(t *testing.T) {
	for from, expected := range map[string][]int{
		"2027-01-04": {30, 30, 30, 30},
		"2027-01-05": {10, 30, 30, 30},
		"2027-01-06": {10, 10, 30, 30},
		"2027-01-07": {10, 10, 20, 30},
	} {
		t.Run(from, func(t *testing.T) {
			w := startAfterWork(t)
			setDailyThreshold(w, 530)
			w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)
			setDailyThreshold(w, 520)
			w.LockThrough("2027-01-07").RequireStatus(http.StatusOK)
			setDailyThreshold(w, 510)

			w.ReopenFrom(from).RequireStatus(http.StatusOK)

			assert.Equal(t, expected, listOvertimeMinutes(w))
		})
	}
}

func TestReopenedDaysFollowTheCurrentMaxShiftHours(t *testing.T) {
	w := startAfterWork(t)
	w.LockThrough("2027-01-07").RequireStatus(http.StatusOK)
	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.MaxShiftHours = 8 })

	w.ReopenFrom("2027-01-07").RequireStatus(http.StatusOK)

	assert.Equal(t, 540, w.Employee.GetTimesheet(january).Totals.PendingMinutes)
}

func TestReopeningFromTheEarliestDateRemovesTheLock(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	w.ReopenFrom("2000-01-01").RequireStatus(http.StatusOK)

	assert.Empty(t, getLockedThrough(w.Admin))
}

func TestOpenDateCannotBeReopened(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	w.ReopenFrom("2027-01-06").RequireError(api.ErrorCodeInvalidState)
}

func TestReopeningNeedsANote(t *testing.T) {
	w := testkit.StartWorkplace(t)

	w.Admin.Post("/period-lock/reopen", map[string]string{"from": "2027-01-05", "note": " "}).RequireInvalidField("note")
}

func TestLockAndReopeningAreAudited(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)
	w.ReopenFrom("2027-01-03").RequireStatus(http.StatusOK)

	entries := testkit.Decode[api.AuditPage](w.Admin.Get("/audit"), http.StatusOK).Items

	require.Len(t, entries, 2)
	assert.Equal(t, api.AuditActionPeriodLocked, entries[1].Action)
	assert.Equal(t, &map[string]any{"lockedThrough": "2027-01-05"}, entries[0].Before)
	assert.Equal(t, &map[string]any{"lockedThrough": "2027-01-02"}, entries[0].After)
	assert.NotEmpty(t, entries[0].Note)
}

func TestLockIsAnnouncedToEmployees(t *testing.T) {
	w := testkit.StartWorkplace(t)
	socket := w.Employee.OpenSocket()

	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	socket.RequireEvent(api.EventTypeOrganisationChanged)
}

func TestScanThatRacesALockEitherBlocksItOrIsRejected(t *testing.T) {
	w := testkit.StartWorkplace(t)
	for range 10 {
		organisation := w.CreateOrganisation()
		w.Admin = w.CreateAdmin(organisation)
		upload := w.Admin.NewScan(w.CreateSite(organisation), testkit.GetJanuaryTime(12, 8))
		var lockResponse *testkit.Response
		var group sync.WaitGroup

		group.Go(func() { lockResponse = w.LockThrough("2027-01-12") })
		record := w.Admin.Upload(upload)
		group.Wait()

		if record.ServerStatus == api.ServerStatusRejected {
			lockResponse.RequireStatus(http.StatusOK)
		} else {
			lockResponse.RequireError(api.ErrorCodeLockBlocked)
		}
	}
}
