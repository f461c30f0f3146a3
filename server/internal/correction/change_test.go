package correction_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func moveToBerlin(site *model.Site) {
	site.TimeZone = "Europe/Berlin"
}

func TestDayWithNoRecordsGetsManualEntryAndExit(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	applyChanges(
		workplace,
		workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"),
		workplace.NewAddition(api.RecordTypeExit, "2027-01-11T16:30"),
	)

	records := workplace.Employee.ListJanuaryRecords()
	assert.Equal(t, []bool{true, true}, []bool{records[0].IsManual, records[1].IsManual})
	assert.Equal(t, []int{510}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestChangingATimeVoidsTheOriginal(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	entry := workplace.Scan(getJanuaryTime(11, 9))
	workplace.Scan(getJanuaryTime(11, 17))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindChangeTime, RecordID: &entry.ID, LocalTime: new("2027-01-11T08:00")})

	records := workplace.Employee.ListJanuaryRecords()
	assert.Equal(t, []bool{true, true}, []bool{records[0].IsManual, records[1].IsVoided})
	assert.Equal(t, []int{540}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestChangingATimeKeepsTheTypeThatAnEarlierChangeFixed(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	scan := workplace.Scan(getJanuaryTime(11, 17))

	applyChanges(workplace,
		workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"),
		api.Change{Kind: api.ChangeKindChangeType, RecordID: &scan.ID, Type: new(api.RecordTypeExit)},
		api.Change{Kind: api.ChangeKindChangeTime, RecordID: &scan.ID, LocalTime: new("2027-01-11T16:00")})

	assert.Equal(t, []int{480}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestChangeIsAuditedWithTheRecordsBeforeAndAfter(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	entry := workplace.Scan(getJanuaryTime(11, 9))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindChangeTime, RecordID: &entry.ID, LocalTime: new("2027-01-11T08:00")})

	entries := testkit.Decode[api.AuditPage](workplace.Employee.Get("/audit?recordId="+entry.ID), http.StatusOK).Items
	require.Len(t, entries, 1)
	assert.Len(t, (*entries[0].Before)["records"], 1)
	assert.Len(t, (*entries[0].After)["records"], 2)
}

func TestVoidingAStrayRecordRepairsItsDay(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))
	stray := workplace.Scan(getJanuaryTime(11, 9))
	workplace.Scan(getJanuaryTime(11, 17))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindVoid, RecordID: &stray.ID})

	assert.Equal(t, []int{540}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestDoubleShiftIsPaidOnceItsExitIsFixed(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 6))
	exit := workplace.Scan(getJanuaryTime(11, 22).Add(30 * time.Minute))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindChangeType, RecordID: &exit.ID, Type: new(api.RecordTypeExit)})

	assert.Equal(t, []int{990}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestLongShiftThatOnlyResultsFromRepairingStaysPending(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	entry := workplace.Scan(getJanuaryTime(11, 8))
	workplace.Scan(getJanuaryTime(11, 17))
	workplace.Scan(getJanuaryTime(12, 8))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindVoid, RecordID: &entry.ID})

	assert.Equal(t, 900, workplace.Employee.LoadDays()[0].PendingMinutes)
}

func TestAcceptCountsARejectedRecord(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	rejected := workplace.Scan(getJanuaryTime(11, 8), func(upload *api.RecordUpload) { upload.Lat = 0 })
	workplace.Scan(getJanuaryTime(11, 17))

	applyChanges(workplace, api.Change{Kind: api.ChangeKindAccept, RecordID: &rejected.ID})

	assert.Equal(t, []int{540}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestChangeOfALockedDayIsRefused(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Exec("UPDATE organisations SET locked_through = '2027-01-11'")

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00")).RequireError(api.ErrorCodePeriodLocked)
}

func TestRepeatedHourNeedsAnOccurrence(t *testing.T) {
	workplace := testkit.StartWorkplace(t, moveToBerlin)

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2026-10-25T02:30")).RequireError(api.ErrorCodeAmbiguousTime)
}

func TestOccurrenceChoosesTheOffsetOfARepeatedHour(t *testing.T) {
	workplace := testkit.StartWorkplace(t, moveToBerlin)
	expectedTimes := map[api.Occurrence]string{
		api.OccurrenceFirst:  "2026-10-25T02:30:00+02:00",
		api.OccurrenceSecond: "2026-10-25T02:30:00+01:00",
	}
	for occurrence, expected := range expectedTimes {
		change := workplace.NewAddition(api.RecordTypeEntry, "2026-10-25T02:30")
		change.Occurrence = &occurrence

		assert.Equal(t, expected, requestCorrection(workplace, change).Changes[0].ScannedAt.Format(time.RFC3339))
	}
}

func TestSkippedHourIsRefused(t *testing.T) {
	workplace := testkit.StartWorkplace(t, moveToBerlin)

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2026-03-29T02:30")).RequireError(api.ErrorCodeNonexistentTime)
}

func TestFutureTimeIsRefused(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2027-01-13T08:01")).RequireError(api.ErrorCodeFutureTime)
}

func TestInvalidChangeNamesItsField(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	own := workplace.Scan(getJanuaryTime(12, 8))
	colleagues := workplace.Admin.Scan(workplace.Site, getJanuaryTime(12, 9))
	foreignSite := workplace.CreateSite(workplace.CreateOrganisation())
	entryType, localTime := new(api.RecordTypeEntry), new("2027-01-11T08:00")
	testCases := []struct {
		change        api.Change
		expectedField string
	}{
		{api.Change{Kind: api.ChangeKindAdd, Type: entryType, LocalTime: localTime}, "siteId"},
		{api.Change{Kind: api.ChangeKindAdd, SiteID: &foreignSite.ID, Type: entryType, LocalTime: localTime}, "siteId"},
		{api.Change{Kind: api.ChangeKindAdd, SiteID: &workplace.Site.ID, LocalTime: localTime}, "type"},
		{workplace.NewAddition(api.RecordTypeEntry, "2026-02-30T08:00"), "localTime"},
		{api.Change{Kind: api.ChangeKindChangeTime, RecordID: &own.ID}, "localTime"},
		{api.Change{Kind: api.ChangeKindChangeType, RecordID: &own.ID}, "type"},
		{api.Change{Kind: api.ChangeKindVoid}, "recordId"},
		{api.Change{Kind: api.ChangeKindVoid, RecordID: new(uuid.NewString())}, "recordId"},
		{api.Change{Kind: api.ChangeKindVoid, RecordID: &colleagues.ID}, "recordId"},
	}
	for index, testCase := range testCases {
		actual := workplace.PostDirectChanges(testCase.change).RequireError(api.ErrorCodeInvalidChange)

		assert.Equal(t, new("changes.0."+testCase.expectedField), actual.Field, "case %d", index)
	}
}
