package ledger_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// startWithShift records one shift from 06:00 on 11 January.
func startWithShift(t *testing.T, hourCount int) testkit.Workplace {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(testkit.GetJanuaryTime(11, 6))
	workplace.Scan(testkit.GetJanuaryTime(11, 6+hourCount))
	return workplace
}

func setMaxShiftHours(workplace testkit.Workplace, hourCount int) {
	settings := api.OrganisationSettings{
		WeekStart: api.WeekdayMonday, MaxShiftHours: hourCount, WeeklyOvertimeMinutes: 2400, RetentionMonths: 48,
	}
	workplace.Admin.Put("/organisation", api.OrganisationInput{Name: "Northwind", Settings: settings}).RequireStatus(http.StatusOK)
}

func TestLowerMaxShiftHoursMakesAShiftPending(t *testing.T) {
	workplace := startWithShift(t, 12)

	setMaxShiftHours(workplace, 10)

	assert.Equal(t, 720, workplace.Employee.LoadDays()[0].PendingMinutes)
}

func TestHigherMaxShiftHoursPaysAPendingShift(t *testing.T) {
	workplace := startWithShift(t, 14)

	setMaxShiftHours(workplace, 15)

	assert.Equal(t, 840, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestLowerMaxShiftHoursLeavesALockedDayAlone(t *testing.T) {
	workplace := startWithShift(t, 12)
	workplace.Scan(testkit.GetJanuaryTime(12, 6))
	workplace.Scan(testkit.GetJanuaryTime(12, 18))
	workplace.Exec("UPDATE organisations SET locked_through = '2027-01-11'")

	setMaxShiftHours(workplace, 10)

	days := workplace.Employee.LoadDays()
	assert.Equal(t, []int{720, 0}, []int{days[0].WorkedMinutes, days[1].WorkedMinutes})
}
