package correction_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// postAmendment answers request with an entry at localTime.
func postAmendment(workplace testkit.Workplace, request api.Correction, localTime string) *testkit.Response {
	return workplace.Admin.Post("/people/"+workplace.Employee.ID+"/corrections", api.DirectCorrection{
		ID: uuid.NewString(), ReplacesID: &request.ID, Reason: "Seen at nine",
		Changes: []api.Change{workplace.NewAddition(api.RecordTypeEntry, localTime)},
	})
}

func TestAmendmentAppliesOnlyTheAdministratorsChanges(t *testing.T) {
	workplace := startWithForgottenEntry(t)

	postAmendment(workplace, requestMondayEntry(workplace), "2027-01-11T09:00").RequireStatus(http.StatusCreated)

	assert.Equal(t, []int{480, 540}, listWorkedMinutes(workplace.Employee.LoadDays()))
}

func TestAmendedRequestIsApprovedAndKeepsWhatWasAsked(t *testing.T) {
	workplace := startWithForgottenEntry(t)
	request := requestMondayEntry(workplace)

	actual := testkit.Decode[api.Correction](postAmendment(workplace, request, "2027-01-11T09:00"), http.StatusCreated)

	assert.Equal(t, []api.Correction{actual}, listCorrections(workplace.Employee, "").Items)
	assert.Equal(t, api.CorrectionStatusApproved, actual.Status)
	assert.Equal(t, getJanuaryTime(11, 9), actual.Changes[0].ScannedAt)
	assert.Equal(t, &request.Changes, actual.RequestedChanges)
	assert.Equal(t, "Forgot to scan", actual.Reason)
	assert.Equal(t, new("Seen at nine"), actual.Note)
}

func TestRetriedAmendmentIsAppliedOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)

	for range 2 {
		postAmendment(workplace, request, "2027-01-11T09:00").RequireStatus(http.StatusCreated)
	}

	assert.Len(t, workplace.Employee.ListJanuaryRecords(), 1)
}

func TestDecidedRequestCannotBeAmended(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)
	postDecision(workplace.Admin, request, approval).RequireStatus(http.StatusOK)

	postAmendment(workplace, request, "2027-01-11T08:00").RequireError(api.ErrorCodeAlreadyDecided)
}

func TestFailedAmendmentLeavesTheRequestOpen(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)

	postAmendment(workplace, request, "2027-01-20T09:00").RequireError(api.ErrorCodeFutureTime)

	assert.Equal(t, []api.Correction{request}, listCorrections(workplace.Admin, "").Items)
}

func TestAmendmentCannotNameAnotherPersonsRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := requestMondayEntry(workplace)
	workplace.Employee = workplace.CreateUser(workplace.Organisation)

	postAmendment(workplace, request, "2027-01-11T09:00").RequireError(api.ErrorCodeNotFound)
}
