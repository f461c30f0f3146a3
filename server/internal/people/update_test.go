package people_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

var (
	disabling = api.PersonUpdate{Status: new(api.AssignableStatusDisabled)}
	enabling  = api.PersonUpdate{Status: new(api.AssignableStatusActive)}
	promotion = api.PersonUpdate{Role: new(api.RoleAdmin)}
	demotion  = api.PersonUpdate{Role: new(api.RoleEmployee)}
)

func updatePerson(admin, person *testkit.User, update api.PersonUpdate) *testkit.Response {
	return admin.Patch("/people/"+person.ID, update)
}

func TestRenamedPersonIsFoundByTheNewName(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	updatePerson(workplace.Admin, workplace.Employee, api.PersonUpdate{FullName: new(" Ayşe Öztürk ")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ayşe Öztürk"}, listNames(workplace.Admin, url.Values{"search": {"ayse oz"}}))
}

func TestUpdateAuditsOnlyWhatChanged(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	update := api.PersonUpdate{FullName: &workplace.Employee.FullName, EmployeeNo: new("0042"), Note: new("New badge")}

	updatePerson(workplace.Admin, workplace.Employee, update).RequireStatus(http.StatusOK)

	entry := workplace.Admin.ListAuditEntries()[0]
	assert.Equal(t, api.AuditActionPersonUpdated, entry.Action)
	assert.Equal(t, &map[string]any{"employeeNo": workplace.Employee.EmployeeNo}, entry.Before)
	assert.Equal(t, &map[string]any{"employeeNo": "0042"}, entry.After)
	assert.Equal(t, update.Note, entry.Note)
}

func TestUpdateThatChangesNothingIsNotAudited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	updatePerson(workplace.Admin, workplace.Employee, enabling).RequireStatus(http.StatusOK)

	assert.Empty(t, workplace.Admin.ListAuditEntries())
}

func TestDisablingAppliesAtOnceOnEveryInstance(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	employee := workplace.StartInstance().NewClient(workplace.Employee.Token)
	socket := employee.OpenSocket()

	updatePerson(workplace.Admin, workplace.Employee, disabling).RequireStatus(http.StatusOK)

	socket.RequireClosed()
	employee.Get("/sites").RequireError(api.ErrorCodeAccountInactive)
}

func TestScanOfADisabledPersonIsStoredAsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	updatePerson(workplace.Admin, workplace.Employee, disabling).RequireStatus(http.StatusOK)

	assert.Equal(t, new(api.RecordReasonAccountInactive), workplace.Scan(testkit.StartTime).Reason)
}

func TestDisabledOrRejectedPersonCanBeEnabled(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for _, status := range []api.UserStatus{api.UserStatusDisabled, api.UserStatusRejected} {
		person := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(status))

		updatePerson(workplace.Admin, person, enabling).RequireStatus(http.StatusOK)

		person.Get("/sites").RequireStatus(http.StatusOK)
	}
}

func TestPromotionAppliesToTheNextRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	updatePerson(workplace.Admin, workplace.Employee, promotion).RequireStatus(http.StatusOK)

	workplace.Employee.Get("/people").RequireStatus(http.StatusOK)
}

func TestDemotionAppliesAtOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherAdmin := workplace.CreateAdmin(workplace.Organisation)
	socket := otherAdmin.OpenSocket()

	updatePerson(workplace.Admin, otherAdmin, demotion).RequireStatus(http.StatusOK)

	socket.RequireClosed()
	otherAdmin.Get("/people").RequireError(api.ErrorCodeForbidden)
}

func TestUpdateRefusesAnInvalidTransition(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for status, update := range map[api.UserStatus]api.PersonUpdate{
		api.UserStatusPending:  enabling,
		api.UserStatusRejected: disabling,
		api.UserStatusDisabled: promotion,
		api.UserStatusDeleted:  {FullName: new("Another name")},
	} {
		person := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(status))

		updatePerson(workplace.Admin, person, update).RequireError(api.ErrorCodeInvalidState)
	}
}

func TestLastActiveAdministratorCannotBeDemotedOrDisabled(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.CreateAdmin(workplace.Organisation, testkit.WithStatus(api.UserStatusDisabled))
	workplace.CreateAdmin(workplace.CreateOrganisation())

	updatePerson(workplace.Admin, workplace.Admin, demotion).RequireError(api.ErrorCodeLastAdmin)
	updatePerson(workplace.Admin, workplace.Admin, disabling).RequireError(api.ErrorCodeLastAdmin)
}

func TestLastActiveAdministratorCanBeRenamed(t *testing.T) {
	admin := testkit.StartWorkplace(t).Admin

	updatePerson(admin, admin, api.PersonUpdate{FullName: new("Ada Acar")}).RequireStatus(http.StatusOK)
}

func TestOneAdministratorRemainsWhenAllLeaveAtOnce(t *testing.T) {
	server := testkit.StartServer(t)
	instances := []*testkit.Server{server, server.StartInstance()}
	for range 5 {
		organisation := server.CreateOrganisation()
		admins := make([]*testkit.User, 3)
		for index := range admins {
			admins[index] = instances[index%2].CreateAdmin(organisation)
		}
		admins[2].Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
		requests := []func() *testkit.Response{
			func() *testkit.Response { return updatePerson(admins[0], admins[0], demotion) },
			func() *testkit.Response { return updatePerson(admins[1], admins[1], disabling) },
			func() *testkit.Response { return decideDeletion(admins[2], admins[2], api.DecisionAccept) },
		}

		actual := testkit.CountOutcomes(len(requests), func(index int) *testkit.Response { return requests[index]() })

		assert.Equal(t, map[string]int{"ok": 2, "last_admin": 1}, actual)
	}
}
