package correction_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// startWithForgottenEntry records Monday 17:00 and a full Tuesday.
func startWithForgottenEntry(t *testing.T) testkit.Workplace {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 17))
	workplace.Scan(getJanuaryTime(12, 8))
	workplace.Scan(getJanuaryTime(12, 17))
	return workplace
}

func listCorrections(user *testkit.User, query string) api.CorrectionPage {
	return testkit.Decode[api.CorrectionPage](user.Get("/corrections"+query), http.StatusOK)
}

func TestRequestChangesNoTime(t *testing.T) {
	workplace := startWithForgottenEntry(t)
	expected := workplace.Employee.ListJanuaryRecords()

	requestMondayEntry(workplace)

	assert.Equal(t, expected, workplace.Employee.ListJanuaryRecords())
}

func TestPreviewShowsTheChangedDaysBeforeAndAfter(t *testing.T) {
	workplace := startWithForgottenEntry(t)
	body := api.CorrectionPreviewRequest{Changes: []api.Change{workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00")}}

	days := testkit.Decode[api.CorrectionPreview](
		workplace.Admin.Post("/correction-previews?userId="+workplace.Employee.ID, body),
		http.StatusOK,
	).Days

	require.Len(t, days, 2)
	assert.Equal(t, []int{900, 540}, []int{days[0].Before.PendingMinutes, days[0].After.WorkedMinutes})
	assert.Equal(t, []int{0, 540}, []int{days[1].Before.WorkedMinutes, days[1].After.WorkedMinutes})
}

func TestApprovedEntryRepairsTheFollowingDays(t *testing.T) {
	workplace := startWithForgottenEntry(t)

	postDecision(workplace.Admin, requestMondayEntry(workplace), approval).RequireStatus(http.StatusOK)

	assert.Equal(t, []int{540, 540}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestDeclinedRequestKeepsItsNoteAndChangesNothing(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	postDecision(
		workplace.Admin,
		requestMondayEntry(workplace),
		api.CorrectionDecision{Decision: api.DecisionReject, Note: new("On leave")},
	)

	actual := listCorrections(workplace.Employee, "").Items[0]
	assert.Equal(t, api.CorrectionStatusDeclined, actual.Status)
	assert.Equal(t, new("On leave"), actual.Note)
	assert.Empty(t, workplace.Employee.ListJanuaryRecords())
}

func TestDecisionReachesTheEmployeesSocket(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	socket := workplace.Employee.OpenSocket()

	postDecision(workplace.Admin, requestMondayEntry(workplace), approval)

	socket.RequireEvent(api.EventTypeOwnTimeChanged)
	socket.RequireEvent(api.EventTypeCorrectionDecided)
}

func TestFailedApprovalLeavesTheRequestOpen(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	first, second := requestMondayEntry(workplace), requestMondayEntry(workplace)
	postDecision(workplace.Admin, first, approval).RequireStatus(http.StatusOK)

	postDecision(workplace.Admin, second, approval).RequireError(api.ErrorCodeTimeConflict)

	assert.Equal(t, []api.Correction{second}, listCorrections(workplace.Admin, "?status=open").Items)
}

func TestWithdrawnRequestCannotBeApproved(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)
	workplace.Employee.Delete("/corrections/" + request.ID).RequireStatus(http.StatusOK)

	postDecision(workplace.Admin, request, approval).RequireError(api.ErrorCodeAlreadyDecided)
}

func TestAdministratorCannotWithdrawAnotherPersonsRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.Admin.Delete("/corrections/" + requestMondayEntry(workplace).ID).RequireError(api.ErrorCodeForbidden)
}

func TestRetriedDirectChangeIsAppliedOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := testkit.NewCorrectionRequest(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))

	for range 2 {
		workplace.Admin.Post("/people/"+workplace.Employee.ID+"/corrections", request).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, workplace.Employee.ListJanuaryRecords(), 1)
}

func TestSameIDWithOtherChangesIsAConflict(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := testkit.NewCorrectionRequest(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T09:00"))
	request.ID = requestMondayEntry(workplace).ID

	workplace.Employee.Post("/corrections", request).RequireError(api.ErrorCodeRecordConflict)
}

func TestDirectChangeWithTheIDOfAnOpenRequestIsAConflict(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := testkit.NewCorrectionRequest(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))
	workplace.Employee.Post("/corrections", request).RequireStatus(http.StatusCreated)

	workplace.Admin.Post("/people/"+workplace.Employee.ID+"/corrections", request).RequireError(api.ErrorCodeRecordConflict)
}

func TestOpenRequestsAreLimited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for range 50 {
		requestMondayEntry(workplace)
	}

	workplace.Employee.Post("/corrections", testkit.NewCorrectionRequest(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))).
		RequireError(api.ErrorCodeLimitReached)
}

func TestEmployeeSeesNoColleaguesRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)
	colleague := workplace.CreateUser(workplace.Organisation)

	assert.Empty(t, listCorrections(colleague, "").Items)
	colleague.Get("/corrections/" + request.ID).RequireError(api.ErrorCodeNotFound)
}

func TestCorrectionListIsPaged(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expected := []api.Correction{requestMondayEntry(workplace), requestMondayEntry(workplace)}

	firstPage := listCorrections(workplace.Admin, "?limit=1")
	secondPage := listCorrections(workplace.Admin, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expected, append(firstPage.Items, secondPage.Items...))
}

func TestOwnTimeIsRefusedWhileThereIsAnotherAdministrator(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.CreateAdmin(workplace.Organisation)
	workplace.Employee = workplace.Admin

	postDecision(workplace.Admin, requestMondayEntry(workplace), approval).RequireError(api.ErrorCodeOwnTime)
	workplace.PostDirectChanges(workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00")).RequireError(api.ErrorCodeOwnTime)
}
