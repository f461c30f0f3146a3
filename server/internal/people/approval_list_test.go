package people_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/search"
	"shiftmark/server/internal/testkit"
)

func listApprovals(workplace testkit.Workplace, query string) api.ApprovalPage {
	return testkit.Decode[api.ApprovalPage](workplace.Admin.Get("/approvals"+query), http.StatusOK)
}

// registerApplicant registers one applicant and returns their row of the list.
func registerApplicant(workplace testkit.Workplace, edits ...func(*api.RegisterRequest)) api.Approval {
	workplace.Clock.Advance(time.Minute)
	workplace.Register(workplace.NewRegistration(workplace.Organisation, edits...)).RequireStatus(http.StatusCreated)
	items := listApprovals(workplace, "").Items
	return items[len(items)-1]
}

func TestApprovalsArePagedOldestFirst(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.CreateUser(workplace.CreateOrganisation(), asPending)
	expected := []api.Approval{registerApplicant(workplace), registerApplicant(workplace), registerApplicant(workplace)}

	firstPage := listApprovals(workplace, "?limit=2")
	secondPage := listApprovals(workplace, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected[:2], firstPage.Items)
	assert.Equal(t, api.ApprovalPage{Items: expected[2:]}, secondPage)
}

func TestApprovalWarnsOfASharedPhone(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	approval := registerApplicant(workplace, func(request *api.RegisterRequest) {
		request.Device.InstallationID = workplace.Employee.Device.InstallationID
	})

	assert.Equal(t, &workplace.Employee.FullName, approval.SharesPhoneWith)
}

func TestApprovalWarnsOfARepeatedEmployeeNumber(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	approval := registerApplicant(workplace, func(request *api.RegisterRequest) { request.EmployeeNo = workplace.Employee.EmployeeNo })

	assert.Equal(t, &workplace.Employee.FullName, approval.SharesEmployeeNoWith)
}

func TestApprovalNamesNobodyWhoIsRejectedOrInAnotherOrganisation(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for _, other := range []*testkit.User{
		workplace.CreateUser(workplace.CreateOrganisation()),
		workplace.CreateUser(workplace.Organisation, testkit.WithStatus(api.UserStatusRejected)),
	} {
		approval := registerApplicant(workplace, func(request *api.RegisterRequest) {
			request.EmployeeNo, request.Device.InstallationID = other.EmployeeNo, other.Device.InstallationID
		})

		assert.Nil(t, approval.SharesPhoneWith)
		assert.Nil(t, approval.SharesEmployeeNoWith)
	}
}

func insertRosterEntry(server *testkit.Server, orgID, fullName, email, employeeNo string) {
	server.Insert(&model.RosterEntry{
		ID: identifier.NewID(), OrgID: orgID, FullName: fullName, SortName: search.Fold(fullName), Email: email, EmployeeNo: employeeNo,
	})
}

func TestApprovalReportsThatTheOrganisationHasNoRoster(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	insertRosterEntry(workplace.Server, workplace.CreateOrganisation().ID, "Ada", "ada@example.com", "1")

	assert.Equal(t, api.RosterMatchNoRoster, registerApplicant(workplace).RosterMatch)
}

func TestApprovalComparesAddressAndNumberWithTheRoster(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for email, employeeNo := range map[string]string{"ada@example.com": "0001", "ben@example.com": "0002", "can@example.com": "0003"} {
		insertRosterEntry(workplace.Server, workplace.Organisation.ID, "Listed", email, employeeNo)
	}
	for _, testCase := range []struct {
		email, employeeNo string
		expected          api.RosterMatch
	}{
		{"ada@example.com", "0001", api.RosterMatchFull},
		{"ben@example.com", "2", api.RosterMatchPartial},
		{"can@example.com", "0002", api.RosterMatchPartial},
		{"dan@example.com", "0003", api.RosterMatchPartial},
		{"eva@example.com", "0005", api.RosterMatchNone},
	} {
		approval := registerApplicant(workplace, func(request *api.RegisterRequest) {
			request.Email, request.EmployeeNo = testCase.email, testCase.employeeNo
		})

		assert.Equal(t, testCase.expected, approval.RosterMatch, testCase.email)
	}
}
