package people_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

func decideDeletion(admin, person *testkit.User, decision api.Decision) *testkit.Response {
	return admin.Post("/people/"+person.ID+"/deletion", api.DeletionDecision{Decision: decision})
}

func TestDeletionKeepsOnlyTheNameAndNumberOfThePerson(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	employee := workplace.Employee

	actual := workplace.Admin.DeleteAccount(employee)

	assert.Equal(t, api.PersonDetail{Devices: []api.Device{}, Person: api.Person{
		ID: employee.ID, FullName: employee.FullName, EmployeeNo: employee.EmployeeNo, Role: api.RoleEmployee,
		Status: api.UserStatusDeleted, CreatedAt: testkit.StartTime,
	}}, actual)
}

func TestDeletionEndsAccessAtOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	socket := workplace.Employee.OpenSocket()

	workplace.Admin.DeleteAccount(workplace.Employee)

	socket.RequireClosed()
	workplace.Employee.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
	workplace.Login(*workplace.Employee.Email, testkit.Password).RequireError(api.ErrorCodeInvalidCredentials)
}

func TestDeletionErasesThePersonalDataOfOnePerson(t *testing.T) {
	server := testkit.StartServer(t, testkit.EnableMail)
	organisation := server.CreateOrganisation()
	admin, site := server.CreateAdmin(organisation), server.CreateSite(organisation)
	deleted, kept := server.CreateUser(organisation, asPending), server.CreateUser(organisation, asPending)
	for _, user := range []*testkit.User{deleted, kept} {
		decideApprovals(admin.Client, api.DecisionAccept, user.ID)
		admin.IssueCode("transfer", user.ID)
		user.Scan(site, testkit.StartTime)
		insertRosterEntry(server, organisation.ID, "Listed", *user.Email, "listed "+user.ID)
	}

	admin.DeleteAccount(deleted)

	for _, source := range []string{
		"users WHERE id = @id AND password_hash IS NOT NULL",
		"users WHERE email = @email",
		"devices WHERE user_id = @id",
		"sessions WHERE user_id = @id",
		"one_time_codes WHERE user_id = @id",
		"roster_entries WHERE email = @email",
		"outbox_messages WHERE recipient = @email",
		"records WHERE user_id = @id AND num_nonnulls(lat, lng, signature, claimed_device_id) > 0",
	} {
		assert.Zero(t, server.CountRows(source, map[string]any{"id": deleted.ID, "email": deleted.Email}), source)
		assert.Equal(t, 1, server.CountRows(source, map[string]any{"id": kept.ID, "email": kept.Email}), source)
	}
	assert.Zero(t, server.CountRows("audit_entries WHERE strpos(audit_entries::text, ?) > 0", deleted.Email))
}

func TestDeletionErasesARosterEntryByNumberOnlyIfTheNameMatches(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	employee := workplace.Employee
	insertRosterEntry(workplace.Server, employee.OrgID, strings.ToUpper(employee.FullName), "private@example.com", employee.EmployeeNo)
	insertRosterEntry(workplace.Server, employee.OrgID, "Someone Else", "else@example.com", employee.EmployeeNo)

	workplace.Admin.DeleteAccount(employee)

	assert.Zero(t, workplace.CountRows("roster_entries WHERE email = 'private@example.com'"))
	assert.Equal(t, 1, workplace.CountRows("roster_entries"))
}

func TestDeletionKeepsTheTimes(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(testkit.GetJanuaryTime(13, 8))
	workplace.Scan(testkit.GetJanuaryTime(13, 17))
	expected := workplace.Employee.ListJanuaryRecords()

	workplace.Admin.DeleteAccount(workplace.Employee)

	response := workplace.Admin.Get("/records?from=2027-01-01&to=2027-01-31&userId=" + workplace.Employee.ID)
	assert.Equal(t, expected, testkit.Decode[api.RecordPage](response, http.StatusOK).Items)
	assert.Equal(t, 540, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestCorrectionRequestCanBeApprovedAfterDeletion(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := testkit.NewCorrectionRequest(
		workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"), workplace.NewAddition(api.RecordTypeExit, "2027-01-11T17:00"))
	workplace.Employee.Post("/corrections", request).RequireStatus(http.StatusCreated)
	workplace.Admin.DeleteAccount(workplace.Employee)

	approval := api.CorrectionDecision{Decision: api.DecisionAccept}
	workplace.Admin.Post("/corrections/"+request.ID+"/decision", approval).RequireStatus(http.StatusOK)

	assert.Equal(t, 540, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestAddressOfADeletedPersonCanRegisterAgain(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Admin.DeleteAccount(workplace.Employee)
	request := workplace.NewRegistration(workplace.Organisation)
	request.Email = *workplace.Employee.Email

	workplace.Register(request).RequireStatus(http.StatusCreated)
}

func TestDeletionIsAudited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.Admin.DeleteAccount(workplace.Employee)

	entry := workplace.Admin.ListAuditEntries()[0]
	assert.Equal(t, api.AuditActionDeletionCompleted, entry.Action)
	assert.Equal(t, &map[string]any{"status": "deleted"}, entry.After)
}

func TestDecliningKeepsTheAccountAndClosesTheRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expected := workplace.Employee.GetMe()
	workplace.Employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)

	decideDeletion(workplace.Admin, workplace.Employee, api.DecisionReject).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, workplace.Employee.GetMe())
	assert.Equal(t, api.AuditActionDeletionDeclined, workplace.Admin.ListAuditEntries()[0].Action)
}

func TestDeletionOfAnActivePersonNeedsTheirRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	decideDeletion(workplace.Admin, workplace.Employee, api.DecisionAccept).RequireError(api.ErrorCodeAlreadyDecided)
}

func TestDisabledOrRejectedPersonIsDeletedWithoutARequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for _, status := range []api.UserStatus{api.UserStatusDisabled, api.UserStatusRejected} {
		person := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(status))

		actual := testkit.Decode[api.PersonDetail](decideDeletion(workplace.Admin, person, api.DecisionAccept), http.StatusOK)

		assert.Equal(t, api.UserStatusDeleted, actual.Person.Status)
	}
}

func TestDecliningNeedsARequestOfADisabledPerson(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	person := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(api.UserStatusDisabled))

	decideDeletion(workplace.Admin, person, api.DecisionReject).RequireError(api.ErrorCodeAlreadyDecided)
}

func TestConcurrentAnswersDecideADeletionRequestOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	admins := []*testkit.User{workplace.Admin, workplace.StartInstance().CreateAdmin(workplace.Organisation)}
	decisions := []api.Decision{api.DecisionAccept, api.DecisionReject}

	actual := testkit.CountOutcomes(2, func(index int) *testkit.Response {
		return decideDeletion(admins[index], workplace.Employee, decisions[index])
	})

	assert.Equal(t, map[string]int{"ok": 1, "already_decided": 1}, actual)
}

func TestAdministratorWhoHasBecomeTheLastCannotBeDeleted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherAdmin := workplace.CreateAdmin(workplace.Organisation)
	workplace.Admin.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	updatePerson(workplace.Admin, otherAdmin, demotion).RequireStatus(http.StatusOK)

	decideDeletion(workplace.Admin, workplace.Admin, api.DecisionAccept).RequireError(api.ErrorCodeLastAdmin)
}
