package people_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var asPending = testkit.WithStatus(api.UserStatusPending)

func decideApprovals(admin *testkit.Client, decision api.Decision, userIDs ...string) []string {
	response := admin.Post("/approvals", api.ApprovalDecision{UserIds: userIDs, Decision: decision})
	return testkit.Decode[api.ApprovalResult](response, http.StatusOK).DecidedIds
}

func TestApprovalAdmitsTheApplicantOnTheirNextRequest(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)
	applicant.Get("/sites").RequireError(api.ErrorCodeAccountInactive)

	decideApprovals(workplace.Admin.Client, api.DecisionAccept, applicant.ID)

	applicant.Get("/sites").RequireStatus(http.StatusOK)
}

func TestApprovalReachesTheApplicantsSocketOnAnotherInstance(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)
	socket := workplace.StartInstance().NewClient(applicant.Token).OpenSocket()

	decideApprovals(workplace.Admin.Client, api.DecisionAccept, applicant.ID)

	assert.Equal(t, api.EventTypeApproved, socket.ReadEvent())
}

func TestRejectionBlocksTheApplicant(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)
	socket := applicant.OpenSocket()

	decideApprovals(workplace.Admin.Client, api.DecisionReject, applicant.ID)

	assert.Equal(t, api.EventTypeAccountChanged, socket.ReadEvent())
	socket.RequireClosed()
	assert.Equal(t, api.UserStatusRejected, applicant.GetMe().Status)
}

func TestOnlyApprovalIsMailedInTheApplicantsLanguage(t *testing.T) {
	server := testkit.StartServer(t, testkit.EnableMail)
	organisation := server.CreateOrganisation()
	admin := server.CreateAdmin(organisation)
	approved := server.CreateUser(organisation, asPending, func(user *model.User) { user.Language = api.LanguageEs })

	decideApprovals(admin.Client, api.DecisionAccept, approved.ID)
	decideApprovals(admin.Client, api.DecisionReject, server.CreateUser(organisation, asPending).ID)

	messages := server.ListMail()
	require.Len(t, messages, 1)
	assert.Equal(t, *approved.Email, messages[0].Recipient)
	assert.Equal(t, "Tu cuenta de Shiftmark está aprobada", messages[0].Subject)
}

func TestApprovalIsAudited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)

	decideApprovals(workplace.Admin.Client, api.DecisionAccept, applicant.ID)

	entry := workplace.Admin.ListAuditEntries()[0]
	assert.Equal(t, api.AuditEntry{
		ID: entry.ID, Action: api.AuditActionRegistrationApproved, CreatedAt: testkit.StartTime,
		ActorName: &workplace.Admin.FullName, Subject: new(applicant.ToReference()),
		Before: &map[string]any{"status": "pending"}, After: &map[string]any{"status": "active"},
	}, entry)
}

func TestDecisionSkipsPeopleWhoAreNotPendingInTheOrganisation(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)
	foreignApplicant := workplace.CreateUser(workplace.CreateOrganisation(), asPending)

	actual := decideApprovals(
		workplace.Admin.Client,
		api.DecisionReject,
		applicant.ID,
		applicant.ID,
		workplace.Employee.ID,
		foreignApplicant.ID,
	)

	assert.Equal(t, []string{applicant.ID}, actual)
	assert.Equal(t, api.UserStatusPending, foreignApplicant.GetMe().Status)
}

func TestConcurrentDecisionsDecideARegistrationOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	applicant := workplace.CreateUser(workplace.Organisation, asPending)
	admins := []*testkit.User{workplace.Admin, workplace.StartInstance().CreateAdmin(workplace.Organisation)}
	decisions := []api.Decision{api.DecisionAccept, api.DecisionReject}

	actual := testkit.CountOutcomes(6, func(index int) *testkit.Response {
		return admins[index%2].Post("/approvals", api.ApprovalDecision{UserIds: []string{applicant.ID}, Decision: decisions[index%2]})
	})

	assert.Equal(t, map[string]int{"ok": 6}, actual)
	assert.Len(t, workplace.Admin.ListAuditEntries(), 1)
}

func TestApprovingManyTakesAsManyStatementsAsApprovingOne(t *testing.T) {
	server := testkit.StartServer(t, testkit.EnableMail)
	organisation := server.CreateOrganisation()
	admin := server.CreateAdmin(organisation)
	countStatements := func(applicantCount int) int64 {
		userIDs := make([]string, applicantCount)
		for index := range userIDs {
			userIDs[index] = server.CreateUser(organisation, asPending).ID
		}
		initialCount := server.Pool.GetStatementCount()
		require.Len(t, decideApprovals(admin.Client, api.DecisionAccept, userIDs...), applicantCount)
		return server.Pool.GetStatementCount() - initialCount
	}

	assert.Equal(t, countStatements(1), countStatements(20))
}
