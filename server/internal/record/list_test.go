package record_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const januaryPath = "/records?from=2027-01-01&to=2027-01-31"

func listRecords(user *testkit.User, path string) api.RecordPage {
	return testkit.Decode[api.RecordPage](user.Get(path), http.StatusOK)
}

func TestNightShiftIsListedUnderTheDateOfItsEntry(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expected := []api.Record{workplace.Scan(getJanuaryTime(11, 22)), workplace.Scan(getJanuaryTime(12, 6))}

	assert.Equal(t, expected, listRecords(workplace.Employee, "/records?from=2027-01-11&to=2027-01-11").Items)
	assert.Empty(t, listRecords(workplace.Employee, "/records?from=2027-01-12&to=2027-01-12").Items)
}

func TestRecordListIsPaged(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))
	exit := workplace.Scan(getJanuaryTime(11, 17))
	firstPage := listRecords(workplace.Employee, januaryPath+"&limit=1")

	secondPage := listRecords(workplace.Employee, januaryPath+"&limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, api.RecordPage{Items: []api.Record{exit}}, secondPage)
}

func TestAdministratorListsAnEmployeesRecords(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	entry := workplace.Scan(scanTime)

	assert.Equal(t, []api.Record{entry}, listRecords(workplace.Admin, januaryPath+"&userId="+workplace.Employee.ID).Items)
}

func TestEmployeeCannotListAColleaguesRecords(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.Employee.Get(januaryPath + "&userId=" + workplace.Admin.ID).RequireError(api.ErrorCodeForbidden)
}

func TestEmployeeCannotReadAColleaguesRecord(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	entry := workplace.Scan(scanTime)

	workplace.CreateUser(workplace.Organisation).Get("/records/" + entry.ID).RequireError(api.ErrorCodeNotFound)
}

func TestReversedRangeIsRefused(t *testing.T) {
	testkit.StartWorkplace(t).Employee.Get("/records?from=2027-01-02&to=2027-01-01").RequireInvalidField("to")
}

func TestRangeOver366DaysIsRefused(t *testing.T) {
	testkit.StartWorkplace(t).Employee.Get("/records?from=2027-01-01&to=2028-01-02").RequireInvalidField("to")
}
