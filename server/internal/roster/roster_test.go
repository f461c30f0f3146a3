package roster_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/rosterfile"
	"shiftmark/server/internal/testkit"
)

const (
	headerLine = "Name,Email,Employee number\n"
	twoPeople  = headerLine + "Zoe Adams,zoe@example.com,0042\nÇağla Işık,cagla@example.com,7\n"
)

type fixture struct {
	*testkit.Server
	t            testing.TB
	organisation model.Organisation
	admin        *testkit.User
}

func startFixture(t testing.TB) fixture {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	return fixture{Server: server, t: t, organisation: organisation, admin: server.CreateAdmin(organisation)}
}

func (f fixture) addOrganisation() fixture {
	f.organisation = f.CreateOrganisation()
	f.admin = f.CreateAdmin(f.organisation)
	return f
}

func (f fixture) sendForm(path, fieldName, content string) *testkit.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "roster.csv")
	assert.NoError(f.t, err)
	_, err = part.Write([]byte(content))
	assert.NoError(f.t, err)
	assert.NoError(f.t, form.Close())
	return f.admin.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

func (f fixture) sendImport(content string) *testkit.Response {
	return f.sendForm("/roster/import", "file", content)
}

func (f fixture) importFile(content string) api.RosterResult {
	return testkit.Decode[api.RosterResult](f.sendImport(content), http.StatusOK)
}

func (f fixture) listEntries(query string) api.RosterPage {
	return testkit.Decode[api.RosterPage](f.admin.Get("/roster"+query), http.StatusOK)
}

func (f fixture) listNames(query string) []string {
	return paging.MapRows(f.listEntries(query).Items, func(entry api.RosterEntry) string { return entry.FullName })
}

func TestPreviewGivesTheResultOfTheImportAndSavesNothing(t *testing.T) {
	f := startFixture(t)

	preview := testkit.Decode[api.RosterResult](f.sendForm("/roster/preview", "file", twoPeople), http.StatusOK)

	assert.Empty(t, f.listNames(""))
	assert.Equal(t, preview, f.importFile(twoPeople))
}

func TestImportReportsTheOutcomeOfEachRow(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)

	actual := f.importFile(headerLine + "Zoe Adams,ZOE@example.com,0042\nÇağla Kaya,cagla@example.com,7\nBen,ben@example.com,8\nEve,,9\n")

	assert.Equal(t, api.RosterResult{AddedCount: 1, UpdatedCount: 1, UnchangedCount: 1, InvalidCount: 1, Rows: []api.RosterRow{
		{RowNumber: 2, FullName: "Zoe Adams", Email: "zoe@example.com", EmployeeNo: "0042", Outcome: "unchanged"},
		{RowNumber: 3, FullName: "Çağla Kaya", Email: "cagla@example.com", EmployeeNo: "7", Outcome: "updated"},
		{RowNumber: 4, FullName: "Ben", Email: "ben@example.com", EmployeeNo: "8", Outcome: "added"},
		{RowNumber: 5, FullName: "Eve", EmployeeNo: "9", Outcome: "invalid", Problem: new(api.RosterRowProblemMissingEmail)},
	}}, actual)
	assert.Equal(t, []string{"Ben", "Çağla Kaya", "Zoe Adams"}, f.listNames(""))
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)
	expected := f.listEntries("")

	assert.Equal(t, 2, f.importFile(twoPeople).UnchangedCount)

	assert.Equal(t, expected, f.listEntries(""))
	assert.Len(t, f.admin.ListAuditEntries(), 1)
}

func TestConcurrentImportsAddEachEntryOnce(t *testing.T) {
	f := startFixture(t)
	responses := make([]*testkit.Response, 3)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = f.sendImport(twoPeople) })
	}
	group.Wait()

	addedCount := 0
	for _, response := range responses {
		addedCount += testkit.Decode[api.RosterResult](response, http.StatusOK).AddedCount
	}
	assert.Equal(t, 2, addedCount)
}

func TestImportApprovesNobody(t *testing.T) {
	f := startFixture(t)
	applicant := f.CreateUser(f.organisation, func(user *model.User) {
		user.Email, user.EmployeeNo, user.Status = new("zoe@example.com"), "0042", api.UserStatusPending
	})

	f.importFile(twoPeople)

	assert.Equal(t, api.UserStatusPending, testkit.Decode[api.Me](applicant.Get("/me"), http.StatusOK).Status)
}

func TestImportIsAuditedAndAnnounced(t *testing.T) {
	f := startFixture(t)
	socket := f.admin.OpenSocket()

	f.importFile(twoPeople)

	socket.RequireEvent(api.EventTypePeopleChanged)
	assert.Equal(t, &map[string]any{"addedCount": 2.0, "updatedCount": 0.0}, f.admin.ListAuditEntries()[0].After)
}

func TestStatementCountDoesNotGrowWithTheFile(t *testing.T) {
	f := startFixture(t)
	var content strings.Builder
	for index := range rosterfile.MaxRowCount {
		fmt.Fprintf(&content, "Person %d,p%d@example.com,%d\n", index, index, index)
	}
	countBefore := f.Pool.GetStatementCount()

	assert.Equal(t, rosterfile.MaxRowCount, f.importFile(headerLine+content.String()).AddedCount)

	assert.Less(t, f.Pool.GetStatementCount()-countBefore, int64(12))
}

func TestInvalidFileNamesTheRowAndTheCause(t *testing.T) {
	f := startFixture(t)

	actual := f.sendImport(twoPeople + "Mu\xF1oz,m@example.com,9\n").RequireError(api.ErrorCodeInvalidFile)

	assert.Equal(t, &api.FileProblem{Kind: api.FileProblemKindEncoding, RowNumber: new(4)}, actual.FileProblem)
	assert.Empty(t, f.listNames(""))
}

func TestFileSizeLimitIsExact(t *testing.T) {
	f := startFixture(t)
	content := twoPeople + strings.Repeat("\n", rosterfile.MaxFileBytes-len(twoPeople))

	f.sendImport(content).RequireStatus(http.StatusOK)
	f.sendImport(content + "\n").RequireError(api.ErrorCodePayloadTooLarge)
}

func TestFormWithoutTheFileIsInvalid(t *testing.T) {
	startFixture(t).sendForm("/roster/import", "upload", twoPeople).RequireInvalidField("file")
}

func TestListOmitsPeopleWhoRegisteredInTheOrganisation(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)

	f.CreateUser(f.organisation, func(user *model.User) { user.Email = new("zoe@example.com") })
	f.CreateUser(f.CreateOrganisation(), func(user *model.User) { user.Email = new("cagla@example.com") })

	assert.Equal(t, []string{"Çağla Işık"}, f.listNames(""))
}

func TestListIsPagedByName(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)

	firstPage := f.listEntries("?limit=1")

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, "Çağla Işık", firstPage.Items[0].FullName)
	assert.Equal(t, []string{"Zoe Adams"}, f.listNames("?cursor="+*firstPage.NextCursor))
}

func TestSearchIgnoresAccents(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)

	assert.Equal(t, []string{"Çağla Işık"}, f.listNames("?search=ISIK"))
}

func TestDeletionRemovesTheEntryAndIsAudited(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)

	f.admin.Delete("/roster/entries/" + f.listEntries("").Items[1].ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Çağla Işık"}, f.listNames(""))
	assert.Equal(t, &map[string]any{"employeeNo": "0042"}, f.admin.ListAuditEntries()[0].Before)
}

func TestOrganisationsHaveSeparateRosters(t *testing.T) {
	f := startFixture(t)
	f.importFile(twoPeople)
	other := f.addOrganisation()

	assert.Empty(t, other.listNames(""))
	assert.Equal(t, 2, other.importFile(twoPeople).AddedCount)
	other.admin.Delete("/roster/entries/" + f.listEntries("").Items[0].ID).RequireError(api.ErrorCodeNotFound)
}
