package systemtest_test

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// buildPermittedRequest returns the valid request of an operation, and a client that may send it.
func (f *fixture) buildPermittedRequest(operation operation) (*testkit.Client, request) {
	switch operation.OperationID {
	case "getDisplayCodes":
		return f.NewClient(f.displayToken), f.buildRequest(operation.OperationID, f.Employee)
	case "uploadRecord":
		return f.Employee.Client, f.buildRequest(operation.OperationID, f.Employee)
	default:
		return f.Admin.Client, f.buildRequest(operation.OperationID, f.Admin)
	}
}

// replaceValue returns a copy of input in which target has value.
func replaceValue(t testing.TB, input request, target field, value literal) request {
	if target.isParameter {
		input.parameters = maps.Clone(input.parameters)
		input.parameters[target.getName()] = value.formatParameter()
		if value == absent {
			delete(input.parameters, target.getName())
		}
		return input
	}
	input.body = replaceInTree(convertToTree(t, input.body), target.path, value)
	return input
}

func replaceInTree(tree any, path []string, value literal) any {
	if len(path) == 0 {
		return json.RawMessage(value)
	}
	if elements, isArray := tree.([]any); isArray {
		elements[0] = replaceInTree(elements[0], path[1:], value)
		return elements
	}
	properties := tree.(object)
	properties[path[0]] = replaceInTree(properties[path[0]], path[1:], value)
	if len(path) == 1 && value == absent {
		delete(properties, path[0])
	}
	return properties
}

// formatWithShadowKeys encodes tree with two invalid extra members for each key: the same key before it, and the key
// in upper case after it. The validator reads neither; encoding/json would read both.
func formatWithShadowKeys(t testing.TB, tree any) string {
	var members []string
	switch value := tree.(type) {
	case object:
		for key, child := range value {
			childText := formatWithShadowKeys(t, child)
			members = append(members, fmt.Sprintf(`%q:[[null]],%[1]q:%s,%q:[[null]]`, key, childText, strings.ToUpper(key)))
		}
		return "{" + strings.Join(members, ",") + "}"
	case []any:
		for _, child := range value {
			members = append(members, formatWithShadowKeys(t, child))
		}
		return "[" + strings.Join(members, ",") + "]"
	default:
		encodedValue, err := json.Marshal(value)
		require.NoError(t, err)
		return string(encodedValue)
	}
}

// findRefusedField returns "" unless the response is a 4xx that names a field.
func findRefusedField(response *testkit.Response) string {
	var body api.ErrorBody
	if response.Status/100 != 4 || json.Unmarshal(response.Body, &body) != nil || body.Error.Field == nil {
		return ""
	}
	return *body.Error.Field
}

func describeCase(operation operation, target field, value literal, response *testkit.Response) string {
	return fmt.Sprintf("%s with %s = %.50q: %d %.200s", operation.OperationID, target.getName(), value, response.Status, response.Body)
}

func TestInvalidValueIsRefusedByNameAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t, testkit.StartServer(t))
	snapshotQuery := buildSnapshotQuery(t, f.Server)
	fieldCount, caseCount := 0, 0

	for _, operation := range loadOperations(t) {
		client, input := f.buildPermittedRequest(operation)
		before := f.readSnapshot(snapshotQuery)
		for _, target := range listFields(operation) {
			fieldCount++
			for _, value := range target.listInvalidValues() {
				caseCount++
				response := operation.sendRequest(client, replaceValue(t, input, target, value))

				// The error for a wrong array may name its element.
				actual := strings.TrimSuffix(findRefusedField(response), ".0")
				assert.Equal(t, strings.TrimSuffix(target.getName(), ".0"), actual, describeCase(operation, target, value, response))
			}
		}
		assert.Equal(t, before, f.readSnapshot(snapshotQuery), operation.OperationID)
	}
	t.Logf("%d fields, %d cases", fieldCount, caseCount)
}

func TestExtremeValueIsAcceptedOrRefusedByName(t *testing.T) {
	t.Parallel()
	server := testkit.StartServer(t)
	f, caseCount := createFixture(t, server), 0

	for _, operation := range loadOperations(t) {
		for _, target := range listFields(operation) {
			for _, value := range target.listExtremeValues() {
				caseCount++
				client, input := f.buildPermittedRequest(operation)

				response := operation.sendRequest(client, replaceValue(t, input, target, value))

				description := describeCase(operation, target, value, response)
				assert.Less(t, response.Status, http.StatusInternalServerError, description)
				assert.NotEqual(t, http.StatusUnauthorized, response.Status, description)
				if response.Status == http.StatusBadRequest {
					assert.Contains(t, []string{target.getName(), "to"}, findRefusedField(response), description)
				}
				if isSuccess(response) && operation.method != http.MethodGet {
					f = createFixture(t, server)
				}
			}
		}
	}
	t.Logf("%d cases", caseCount)
}

func TestRepeatedOrRecasedKeyDoesNotReachAHandler(t *testing.T) {
	t.Parallel()
	server, caseCount := testkit.StartServer(t), 0

	for _, operation := range loadOperations(t) {
		if operation.getBodySchema() == nil {
			continue
		}
		caseCount++
		client, input := createFixture(t, server).buildPermittedRequest(operation)
		input.body = json.RawMessage(formatWithShadowKeys(t, convertToTree(t, input.body)))

		assert.Equal(t, successOutcome, describeOutcome(operation.sendRequest(client, input)), operation.OperationID)
	}
	t.Logf("%d cases", caseCount)
}

func TestReversedOrOverlongRangeIsRefusedByEveryOperation(t *testing.T) {
	f, caseCount := createFixture(t, testkit.StartServer(t)), 0

	for _, operation := range loadOperations(t) {
		if !slices.ContainsFunc(listFields(operation), func(candidate field) bool { return candidate.getName() == "to" }) {
			continue
		}
		client, input := f.buildPermittedRequest(operation)
		for _, lastDate := range []string{"2026-12-31", "2028-01-02"} {
			caseCount++
			input.parameters["to"] = lastDate

			assert.Equal(t, "to", findRefusedField(operation.sendRequest(client, input)), operation.OperationID)
		}
	}
	require.NotZero(t, caseCount)
	t.Logf("%d cases", caseCount)
}

func TestMultipartLimitCountsEveryPartWithOrWithoutContentLength(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	form := formatForm([2]string{"padding", strings.Repeat("a", 5<<20+64<<10)}, [2]string{"file", rosterCSV})

	for _, reader := range []io.Reader{strings.NewReader(form), io.MultiReader(strings.NewReader(form))} {
		workplace.Admin.Send(http.MethodPost, "/roster/import", formContentType, reader).RequireError(api.ErrorCodePayloadTooLarge)
	}
}

func TestTruncatedMultipartBodyImportsNothing(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	form := strings.TrimSuffix(formatForm([2]string{"file", rosterCSV}), "\r\n--boundary--\r\n")

	workplace.Admin.Send(http.MethodPost, "/roster/import", formContentType, strings.NewReader(form)).RequireInvalidField("file")

	assert.Zero(t, workplace.CountRows("roster_entries"))
}
