package systemtest_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const successOutcome = "ok"

var outcomesByErrorCode = map[api.ErrorCode]string{
	api.ErrorCodeUnauthenticated: "401",
	api.ErrorCodeForbidden:       "403",
	api.ErrorCodeNotFound:        "404",
	api.ErrorCodeAccountInactive: "inactive",
	api.ErrorCodeDeviceRevoked:   "revoked",
	api.ErrorCodeDeviceUnbound:   "unbound",
	api.ErrorCodeInvalidChange:   "change",
	api.ErrorCodeInvalidState:    "state",
}

var storedIDPattern = regexp.MustCompile(`^\{"id":"([^"]+)"`)

type matrixRow struct {
	requestName string
	outcomes    []string
}

func readAccessMatrix(t testing.TB) (callerNames []string, rows []matrixRow) {
	content, err := os.ReadFile("testdata/access_matrix.txt")
	require.NoError(t, err)
	for line := range strings.Lines(string(content)) {
		if cells := strings.Fields(line); len(cells) > 0 && cells[0] != "#" {
			rows = append(rows, matrixRow{requestName: cells[0], outcomes: cells[1:]})
		}
	}
	return rows[0].outcomes, rows[1:]
}

func (f *fixture) createCallers() map[string]*testkit.User {
	replaceClient := func(user testkit.User, client *testkit.Client) *testkit.User {
		user.Client = client
		return &user
	}
	revoked := f.CreateAdmin(f.Organisation)
	f.Exec("UPDATE devices SET revoked_at = registered_at WHERE id = ?", revoked.Device.ID)
	unbound := f.CreateUser(f.Organisation)
	return map[string]*testkit.User{
		"noToken":      replaceClient(*f.Employee, f.NewClient("")),
		"pending":      f.CreateAdmin(f.Organisation, testkit.WithStatus(api.UserStatusPending)),
		"rejected":     f.CreateAdmin(f.Organisation, testkit.WithStatus(api.UserStatusRejected)),
		"disabled":     f.CreateAdmin(f.Organisation, testkit.WithStatus(api.UserStatusDisabled)),
		"revoked":      revoked,
		"display":      replaceClient(*f.Employee, f.NewClient(f.displayToken)),
		"unbound":      replaceClient(*unbound, f.SignIn(unbound, nil)),
		"foreignAdmin": f.CreateAdmin(f.CreateOrganisation()),
		"colleague":    f.CreateUser(f.Organisation),
		"employee":     f.Employee,
		"admin":        f.Admin,
	}
}

func describeOutcome(response *testkit.Response) string {
	if isSuccess(response) {
		return successOutcome
	}
	var body api.ErrorBody
	if json.Unmarshal(response.Body, &body) == nil && outcomesByErrorCode[body.Error.Code] != "" {
		return outcomesByErrorCode[body.Error.Code]
	}
	return fmt.Sprintf("%d %s", response.Status, response.Body)
}

// selectEmployeeRows returns the rows of snapshot that name the employee.
func (f *fixture) selectEmployeeRows(snapshot []string) []string {
	return slices.DeleteFunc(slices.Clone(snapshot), func(row string) bool { return !strings.Contains(row, f.Employee.ID) })
}

// findLeaks returns those of privateTexts, and of the ids of rows, that occur in the response's body.
func findLeaks(response *testkit.Response, rows []string, privateTexts ...string) []string {
	for _, row := range rows {
		if match := storedIDPattern.FindStringSubmatch(row); match != nil {
			privateTexts = append(privateTexts, match[1])
		}
	}
	return slices.DeleteFunc(privateTexts, func(text string) bool { return !strings.Contains(string(response.Body), text) })
}

func TestAccessMatrixHasARowForEveryOperation(t *testing.T) {
	callerNames, rows := readAccessMatrix(t)
	var actual []string
	for _, row := range rows {
		require.Len(t, row.outcomes, len(callerNames), row.requestName)
		if !strings.Contains(row.requestName, "/") {
			actual = append(actual, row.requestName)
		}
	}

	require.ElementsMatch(t, slices.Collect(maps.Keys(loadOperations(t))), actual)
}

func TestEachCallerGetsTheOutcomeOfTheAccessMatrix(t *testing.T) {
	t.Parallel()
	server, operations := testkit.StartServer(t), loadOperations(t)
	snapshotQuery := buildSnapshotQuery(t, server)
	callerNames, rows := readAccessMatrix(t)

	for _, row := range rows {
		f, operation := createFixture(t, server), operations.findOperation(row.requestName)
		callers := f.createCallers()
		for index, callerName := range callerNames {
			cell := row.requestName + " by " + callerName
			input := f.buildRequest(row.requestName, callers[callerName])
			before := f.readSnapshot(snapshotQuery)

			response := operation.sendRequest(callers[callerName].Client, input)

			assert.Equal(t, row.outcomes[index], describeOutcome(response), cell)
			switch {
			case !isSuccess(response):
				assert.Equal(t, before, f.readSnapshot(snapshotQuery), cell)
			case callerName == "foreignAdmin":
				assert.Equal(t, before, f.readSnapshot(snapshotQuery), cell)
				assert.Empty(t, findLeaks(response, before, confidentialText, f.Organisation.Code), cell)
			case callerName == "colleague":
				assert.Equal(t, f.selectEmployeeRows(before), f.selectEmployeeRows(f.readSnapshot(snapshotQuery)), cell)
				assert.Empty(t, findLeaks(response, f.selectEmployeeRows(before), f.Employee.FullName), cell)
			case callerName == "admin" && row.requestName != "listRecords":
				// An empty list would hide a leak. listRecords has the administrator's own records, and they have none.
				assert.NotContains(t, string(response.Body), `"items":[]`, cell)
			}
		}
	}
	t.Logf("%d operations, %d requests, %d cells", len(operations), len(rows), len(rows)*len(callerNames))
}

func TestFiguresOfAnotherOrganisationAreZero(t *testing.T) {
	f := createFixture(t, testkit.StartServer(t))
	foreignAdmin := f.CreateAdmin(f.CreateOrganisation())

	assert.Zero(t, testkit.Decode[api.TimeTotals](foreignAdmin.Get("/timesheet-totals?"+january), http.StatusOK))
	assert.Zero(t, testkit.Decode[api.PeriodLock](foreignAdmin.Get("/period-lock"), http.StatusOK))
	assert.Equal(t, api.Overview{ActiveCount: 1, Sites: []api.SiteOverview{}},
		testkit.Decode[api.Overview](foreignAdmin.Get("/overview"), http.StatusOK))
}
