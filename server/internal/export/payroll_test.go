package export_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func requestCorrection(w testkit.Workplace, change api.Change) (correctionID string) {
	request := testkit.NewCorrectionRequest(change)
	w.Employee.Post("/corrections", request).RequireStatus(http.StatusCreated)
	return request.ID
}

func approveCorrection(admin *testkit.User, correctionID string) *testkit.Response {
	return admin.Post("/corrections/"+correctionID+"/decision", api.CorrectionDecision{Decision: api.DecisionAccept})
}

// startWithForgottenEntry returns a week of 08:00 to 17:00 without Monday's entry.
func startWithForgottenEntry(t *testing.T) testkit.Workplace {
	w := testkit.StartWorkplace(t)
	w.Scan(testkit.GetJanuaryTime(11, 17))
	w.WorkDays(testkit.GetJanuaryTime(12, 8), 9*time.Hour, 4)
	w.Clock.Set(testkit.GetJanuaryTime(18, 8))
	return w
}

func TestForgottenEntryLeavesTheNightsPending(t *testing.T) {
	w := startWithForgottenEntry(t)

	assertEverywhere(t, w, january, minutes{pending: 3600})
}

func TestOneCorrectionRepairsTheWeek(t *testing.T) {
	w := startWithForgottenEntry(t)

	approveCorrection(w.Admin, requestCorrection(w, w.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))).RequireStatus(http.StatusOK)

	assertEverywhere(t, w, january, minutes{regular: 2400, overtime: 300})
}

func TestNightShiftBelongsToTheMonthOfItsEntry(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(time.Date(2026, time.November, 30, 22, 0, 0, 0, time.UTC), 8*time.Hour, 1)

	assertEverywhere(t, w, "from=2026-11-01&to=2026-11-30", minutes{regular: 480})
	assertEverywhere(t, w, "from=2026-12-01&to=2026-12-31", minutes{})
}

func TestDaylightSavingChangesTheLengthOfANightShift(t *testing.T) {
	for _, testCase := range []struct {
		date, entryAt, exitAt string
		expected              int
	}{
		{"2026-10-24", "2026-10-24T22:00:00+02:00", "2026-10-25T06:00:00+01:00", 540},
		{"2027-03-27", "2027-03-27T22:00:00+01:00", "2027-03-28T06:00:00+02:00", 420},
	} {
		t.Run(testCase.date, func(t *testing.T) {
			w := testkit.StartWorkplace(t, func(site *model.Site) { site.TimeZone = "Europe/Berlin" })
			for _, text := range []string{testCase.entryAt, testCase.exitAt} {
				instant, err := time.Parse(time.RFC3339, text)
				assert.NoError(t, err)
				w.Scan(instant.UTC())
			}

			assertEverywhere(t, w, "from="+testCase.date+"&to="+testCase.date, minutes{regular: testCase.expected})
		})
	}
}

func TestDecimalHoursComeFromTheTotalMinutes(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, 20*time.Minute, 3)

	assertEverywhere(t, w, january, minutes{regular: 60})
	for _, format := range formats {
		assert.Equal(t, "1.00", downloadRows(t, w.Employee, "totals", format, january)[0]["Worked hours"])
	}
}

func TestOvertimeOfAWeekThatTwoMonthsShare(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(time.Date(2026, time.December, 28, 8, 0, 0, 0, time.UTC), 9*time.Hour, 5)

	assertEverywhere(t, w, "from=2026-12-01&to=2026-12-31", minutes{regular: 2160})
	assertEverywhere(t, w, january, minutes{regular: 240, overtime: 300})
}

func TestDailyOvertimeIsNotCountedTwice(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = new(480) })
	w.WorkDays(monday, 11*time.Hour, 4)

	assertEverywhere(t, w, january, minutes{regular: 1920, overtime: 720})
}

func TestWeekStartDecidesWhetherSundayAndMondayShareAWeek(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.WeeklyOvertimeMinutes = 600 })
	w.WorkDays(testkit.GetJanuaryTime(10, 8), 8*time.Hour, 2)
	assertEverywhere(t, w, january, minutes{regular: 960})

	w.UpdateSettings(func(settings *api.OrganisationSettings) { settings.WeekStart = api.WeekdaySunday })

	assertEverywhere(t, w, january, minutes{regular: 600, overtime: 360})
}

func TestQueuedShiftOfALockedDayCountsOnlyAfterReopening(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, 4*time.Hour, 1)
	w.Clock.Set(testkit.GetJanuaryTime(12, 8))
	w.LockThrough("2027-01-11").RequireStatus(http.StatusOK)

	var records []api.Record
	for _, hour := range []int{14, 17} {
		record := w.Employee.Upload(w.Employee.NewScan(w.Site, testkit.GetJanuaryTime(11, hour)))
		assert.Equal(t, api.ServerStatusRejected, record.ServerStatus)
		records = append(records, record)
	}
	assertEverywhere(t, w, january, minutes{regular: 240})

	w.ReopenFrom("2027-01-11").RequireStatus(http.StatusOK)
	for _, record := range records {
		w.Admin.PostReview(record.ID, api.DecisionAccept).RequireStatus(http.StatusOK)
	}
	assertEverywhere(t, w, january, minutes{regular: 420})
}

func TestTwoSimultaneousApprovalsApplyOnce(t *testing.T) {
	w := startWithForgottenEntry(t)
	correctionID := requestCorrection(w, w.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))
	admins := []*testkit.User{w.Admin, w.CreateAdmin(w.Organisation)}

	actual := testkit.CountOutcomes(2, func(index int) *testkit.Response { return approveCorrection(admins[index], correctionID) })

	assert.Equal(t, map[string]int{"ok": 1, "already_decided": 1}, actual)
	assertEverywhere(t, w, january, minutes{regular: 2400, overtime: 300})
}

func TestCorrectedDoubleShiftCountsInFull(t *testing.T) {
	w := testkit.StartWorkplace(t)
	entry := w.Scan(testkit.GetJanuaryTime(11, 6))
	exit := w.Scan(entry.ScannedAt.Add(990 * time.Minute))
	assertEverywhere(t, w, january, minutes{})

	change := api.Change{Kind: api.ChangeKindChangeType, RecordID: &exit.ID, Type: new(api.RecordTypeExit)}
	approveCorrection(w.Admin, requestCorrection(w, change)).RequireStatus(http.StatusOK)

	assertEverywhere(t, w, january, minutes{regular: 990})
}
