package audit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
)

type fixture struct {
	*testkit.Server
	t                          *testing.T
	admin, employee, colleague *testkit.User
}

func newFixture(t *testing.T) fixture {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	return fixture{server, t, server.CreateAdmin(organisation), server.CreateUser(organisation), server.CreateUser(organisation)}
}

func (f fixture) appendEntry(subject *testkit.User, action api.AuditAction, recordIDs ...string) {
	require.NoError(f.t, audit.Append(f.DB, audit.Entry{OrgID: subject.OrgID, SubjectID: subject.ID, Action: action, RecordIDs: recordIDs}))
}

func (f fixture) insertRecord(user *testkit.User) string {
	record := model.Record{
		ID: uuid.NewString(), OrgID: user.OrgID, UserID: user.ID, ScannedAt: testkit.StartTime, ReceivedAt: testkit.StartTime,
		IsManual: true, ServerStatus: api.ServerStatusAccepted, Type: api.RecordTypeEntry, WorkDate: testkit.StartTime,
	}
	f.Insert(&record)
	return record.ID
}

func listEntries(user *testkit.User, query string) api.AuditPage {
	return testkit.Decode[api.AuditPage](user.Get("/audit"+query), http.StatusOK)
}

func listEntryIDs(user *testkit.User, query string) []int64 {
	return paging.MapRows(listEntries(user, query).Items, func(entry api.AuditEntry) int64 { return entry.ID })
}

func TestEntryKeepsActorSubjectValuesAndNote(t *testing.T) {
	f := newFixture(t)
	before, after, note := map[string]any{"role": "employee"}, map[string]any{"role": "admin"}, "Şef'in onayı; \"?\""

	require.NoError(t, audit.Append(f.DB, audit.Entry{
		OrgID: f.admin.OrgID, ActorID: f.admin.ID, SubjectID: f.employee.ID, Action: api.AuditActionPersonUpdated,
		Before: before, After: after, Note: &note,
	}))

	expected := api.AuditEntry{
		ID: 1, Action: api.AuditActionPersonUpdated, ActorName: &f.admin.FullName, Subject: new(f.employee.ToReference()),
		Before: &before, After: &after, Note: &note, CreatedAt: testkit.StartTime,
	}
	require.Equal(t, []api.AuditEntry{expected}, listEntries(f.admin, "").Items)
}

func TestOperatorEntryOmitsEveryOptionalValue(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, audit.Append(f.DB, audit.Entry{OrgID: f.admin.OrgID, Action: api.AuditActionOrganisationCreated, Note: new("")}))

	expected := api.AuditEntry{ID: 1, Action: api.AuditActionOrganisationCreated, CreatedAt: testkit.StartTime}
	require.Equal(t, []api.AuditEntry{expected}, listEntries(f.admin, "").Items)
}

func TestManyEntriesTakeOneStatement(t *testing.T) {
	f := newFixture(t)
	entries := make([]audit.Entry, 500)
	for index := range entries {
		entries[index] = audit.Entry{OrgID: f.admin.OrgID, Action: api.AuditActionRegistrationApproved}
	}
	initialCount := f.Pool.GetStatementCount()

	require.NoError(t, audit.Append(f.DB, entries...))

	require.EqualValues(t, 1, f.Pool.GetStatementCount()-initialCount)
	require.Len(t, listEntryIDs(f.admin, "?limit=500"), 500)
}

func TestLogIsAppendOnly(t *testing.T) {
	f := newFixture(t)
	f.appendEntry(f.employee, api.AuditActionPersonUpdated)

	for _, statement := range []string{"UPDATE audit_entries SET note = 'x'", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		require.ErrorContains(t, f.DB.Exec(statement).Error, "append-only")
	}
}

func TestListIsPagedNewestFirstWithinTheOrganisation(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.appendEntry(f.employee, api.AuditActionPersonUpdated)
	}
	f.appendEntry(f.CreateUser(f.CreateOrganisation()), api.AuditActionPersonUpdated)

	require.Equal(t, []int64{3, 2}, listEntryIDs(f.admin, "?limit=2"))
	require.Equal(t, []int64{1}, listEntryIDs(f.admin, "?limit=2&cursor="+*listEntries(f.admin, "?limit=2").NextCursor))
}

func TestAdminFiltersByPersonOrRecord(t *testing.T) {
	f := newFixture(t)
	recordID := f.insertRecord(f.employee)
	f.appendEntry(f.employee, api.AuditActionCorrectionApplied, uuid.NewString(), recordID)
	f.appendEntry(f.employee, api.AuditActionPersonUpdated)
	f.appendEntry(f.colleague, api.AuditActionPersonUpdated)

	require.Equal(t, []int64{2, 1}, listEntryIDs(f.admin, "?userId="+f.employee.ID))
	require.Equal(t, []int64{1}, listEntryIDs(f.admin, "?recordId="+recordID))
}

func TestEmployeeSeesOnlyEntriesAboutTheirOwnTime(t *testing.T) {
	f := newFixture(t)
	f.appendEntry(f.employee, api.AuditActionRecordAccepted)
	f.appendEntry(f.employee, api.AuditActionPersonUpdated)
	f.appendEntry(f.colleague, api.AuditActionRecordAccepted)

	require.Equal(t, []int64{1}, listEntryIDs(f.employee, ""))
}

func TestEmployeeCannotFilterByAColleague(t *testing.T) {
	f := newFixture(t)

	f.employee.Get("/audit?userId=" + f.colleague.ID).RequireError(api.ErrorCodeForbidden)
	f.employee.Get("/audit?recordId=" + f.insertRecord(f.colleague)).RequireError(api.ErrorCodeNotFound)
}

func TestFilterOfAnotherOrganisationIsNotFound(t *testing.T) {
	f := newFixture(t)
	foreignUser := f.CreateUser(f.CreateOrganisation())

	f.admin.Get("/audit?userId=" + foreignUser.ID).RequireError(api.ErrorCodeNotFound)
	f.admin.Get("/audit?recordId=" + f.insertRecord(foreignUser)).RequireError(api.ErrorCodeNotFound)
}
