package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

func TestRejectingAFlaggedEntryFlipsNothingLater(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation)
	workplace.Scan(getJanuaryTime(11, 17))
	workplace.Scan(getJanuaryTime(12, 8))
	workplace.Scan(getJanuaryTime(12, 17))

	review(workplace, flagged, rejection)

	days := workplace.Employee.LoadDays()
	assert.True(t, days[0].MissingEntry)
	assert.Equal(t, 540, days[1].WorkedMinutes)
}

func TestScanAfterARejectedEntryIsStillItsExit(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	review(workplace, workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation), rejection)

	actual := workplace.Scan(getJanuaryTime(11, 17))

	assert.Equal(t, api.RecordTypeExit, actual.Type)
	assert.Equal(t, new(api.RecordTypeExit), actual.FixedType)
}

func TestScanMoreThan16HoursAfterARejectedEntryIsAnEntry(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	review(workplace, workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation), rejection)

	assert.Equal(t, api.RecordTypeEntry, workplace.Scan(getJanuaryTime(12, 1)).Type)
}

func TestScanAfterARejectedExitDoesNotPayTheBreak(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))
	review(workplace, workplace.Scan(getJanuaryTime(11, 12), testkit.WeakenLocation), rejection)

	workplace.Employee.WorkShift(workplace.Site, getJanuaryTime(11, 13), 4*time.Hour)

	actual := workplace.Employee.LoadDays()[0]
	assert.Equal(t, 240, actual.WorkedMinutes)
	assert.True(t, actual.MissingExit)
}

func TestScanAfterARejectedLongShiftIsAnEntry(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 6))
	review(workplace, workplace.Scan(getJanuaryTime(11, 20)), rejection)

	assert.Equal(t, api.RecordTypeEntry, workplace.Scan(getJanuaryTime(11, 21)).Type)
}

func TestOverrulingARejectionFreesTheNextRecordsType(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(getJanuaryTime(11, 17), testkit.WeakenLocation)
	workplace.Employee.WorkShift(workplace.Site, getJanuaryTime(12, 8), 9*time.Hour)
	review(workplace, flagged, rejection)
	review(workplace, flagged, api.ReviewRequest{Decision: api.DecisionAccept, IsOverruling: new(true)})

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00")).RequireStatus(http.StatusCreated)

	assert.Equal(t, 540, workplace.Employee.LoadDays()[1].WorkedMinutes)
}

func TestManualEntryReplacesARejectedEntry(t *testing.T) {
	for localTime, expectedMinutes := range map[string]int{"2027-01-11T07:30": 570, "2027-01-11T08:30": 510} {
		workplace := testkit.StartWorkplace(t)
		review(workplace, workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation), rejection)
		workplace.Scan(getJanuaryTime(11, 17))

		workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, localTime)).RequireStatus(http.StatusCreated)

		assert.Equal(t, expectedMinutes, workplace.Employee.LoadDays()[0].WorkedMinutes)
	}
}

func TestManualEntryReplacesAMorningScanThatWasRejectedAsANightsExit(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 17))
	morningScan := workplace.Scan(getJanuaryTime(12, 8))
	workplace.Scan(getJanuaryTime(12, 17))
	review(workplace, morningScan, rejection)

	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2027-01-12T07:30")).RequireStatus(http.StatusCreated)

	assert.Equal(t, 570, workplace.Employee.LoadDays()[1].WorkedMinutes)
}
