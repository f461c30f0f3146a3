package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const validSiteBody = `{"name":"Depot","lat":41,"lng":29,"radiusM":100,"rotationSec":30,"timeZone":"UTC"}`

func startWithAdmin(t *testing.T) (*testkit.Server, *testkit.User) {
	server := testkit.StartServer(t)
	return server, server.CreateAdmin(server.CreateOrganisation())
}

func postEditedSite(admin *testkit.User, original, replacement string) *testkit.Response {
	body := strings.Replace(validSiteBody, original, replacement, 1)
	return admin.Send(http.MethodPost, "/sites", "application/json", strings.NewReader(body))
}

func TestInvalidBodyNamesTheField(t *testing.T) {
	_, admin := startWithAdmin(t)
	cases := []struct{ original, replacement, expectedField string }{
		{`"name":"Depot",`, ``, "name"},
		{`"Depot"`, `null`, "name"},
		{`Depot`, `De\u0000pot`, "name"},
		{`Depot`, "De\xffpot", "name"},
		{`Depot`, strings.Repeat("a", 101), "name"},
		{`41`, `"41"`, "lat"},
		{`41`, `1e999`, "lat"},
		{`100`, `49`, "radiusM"},
		{`100`, `100.5`, "radiusM"},
		{`100`, `99999999999999999999999`, "radiusM"},
		{`}`, ``, "body"},
		{validSiteBody, `[]`, "body"},
		{validSiteBody, `null`, "body"},
		{validSiteBody, ``, "body"},
		{validSiteBody, strings.Repeat("[", 60_000), "body"},
	}
	for _, testCase := range cases {
		actual := postEditedSite(admin, testCase.original, testCase.replacement).RequireError(api.ErrorCodeInvalidRequest)
		assert.Equal(t, testCase.expectedField, *actual.Field, "%.40s: %s", testCase.replacement, actual.Message)
	}
}

func TestInvalidNestedValueNamesItsPath(t *testing.T) {
	_, admin := startWithAdmin(t)

	response := admin.Post("/approvals", api.ApprovalDecision{Decision: api.DecisionAccept, UserIds: []string{admin.ID, "x"}})

	response.RequireInvalidField("userIds.1")
}

func TestInvalidParameterNamesTheField(t *testing.T) {
	_, admin := startWithAdmin(t)
	expectedFieldByPath := map[string]string{
		"/sites/UPPERCASE123":                    "id",
		"/sites/abc%00def":                       "id",
		"/sites/abc%FFdef":                       "id",
		"/sites?limit=501":                       "limit",
		"/sites?limit=many":                      "limit",
		"/sites?limit=99999999999999999999":      "limit",
		"/sites?limit=1&limit=9999":              "limit",
		"/sites?cursor=unknown":                  "cursor",
		"/sites?cursor=%zz":                      "query",
		"/people?search=a%00":                    "search",
		"/people?search=a%FF":                    "search",
		"/records?to=2027-01-01":                 "from",
		"/records?from=2027-02-30&to=2027-03-01": "from",
	}
	for path, expectedField := range expectedFieldByPath {
		assert.Equal(t, expectedField, *admin.Get(path).RequireError(api.ErrorCodeInvalidRequest).Field, path)
	}
}

func TestPropertyInAnotherCaseCannotReplaceAValidatedOne(t *testing.T) {
	_, admin := startWithAdmin(t)

	actual := testkit.Decode[api.Site](postEditedSite(admin, `}`, `,"LAT":500}`), http.StatusCreated)

	require.EqualValues(t, 41, actual.Lat)
}

func TestTextThatOnlyResemblesAnInvalidCharacterIsAccepted(t *testing.T) {
	_, admin := startWithAdmin(t)

	actual := testkit.Decode[api.Site](postEditedSite(admin, `Depot`, `\\u0000 \ufffd`), http.StatusCreated)

	require.Equal(t, `\u0000 `+"\ufffd", actual.Name)
}

func TestBodyOfAnotherContentTypeIsRefused(t *testing.T) {
	_, admin := startWithAdmin(t)

	admin.Send(http.MethodPost, "/sites", "text/plain", strings.NewReader(validSiteBody)).RequireInvalidField("body")
	admin.Send(http.MethodPost, "/roster/preview", "application/json", strings.NewReader("{}")).RequireInvalidField("body")
}

func TestOversizedBodyIsRefusedWithOrWithoutContentLength(t *testing.T) {
	_, admin := startWithAdmin(t)
	body := validSiteBody + strings.Repeat(" ", 64<<10)

	for _, reader := range []io.Reader{strings.NewReader(body), io.MultiReader(strings.NewReader(body))} {
		admin.Send(http.MethodPost, "/sites", "application/json", reader).RequireError(api.ErrorCodePayloadTooLarge)
	}
}
