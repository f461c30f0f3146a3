package systemtest_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const formContentType = "multipart/form-data; boundary=boundary"

// object is a JSON object.
type object = map[string]any

// request is the input of one operation.
type request struct {
	// parameters holds the path parameter id and the query parameters.
	parameters map[string]string
	body       any
	form       string
}

type operation struct {
	*openapi3.Operation
	method, path string
}

type operationIndex map[string]operation

func loadOperations(t testing.TB) operationIndex {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	operations := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[definition.OperationID] = operation{Operation: definition, method: method, path: path}
		}
	}
	return operations
}

// findOperation takes an operationId with an optional /variant.
func (i operationIndex) findOperation(requestName string) operation {
	operationID, _, _ := strings.Cut(requestName, "/")
	return i[operationID]
}

// getBodySchema returns nil unless the operation takes a JSON body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

func (o operation) sendRequest(client *testkit.Client, input request) *testkit.Response {
	if o.OperationID == "streamEvents" {
		_, response := client.DialSocket()
		return response
	}
	query := url.Values{}
	for name, value := range input.parameters {
		if name != "id" {
			query.Set(name, value)
		}
	}
	target := strings.Replace(o.path, "{id}", url.PathEscape(input.parameters["id"]), 1) + "?" + query.Encode()
	if input.form != "" {
		return client.Send(o.method, target, formContentType, strings.NewReader(input.form))
	}
	return client.SendJSON(o.method, target, input.body)
}

// formatForm returns a multipart body with one part for each pair of a name and its content.
func formatForm(parts ...[2]string) string {
	var form strings.Builder
	for _, part := range parts {
		form.WriteString("--boundary\r\nContent-Disposition: form-data; name=\"" + part[0] + "\"\r\n\r\n" + part[1] + "\r\n")
	}
	return form.String() + "--boundary--\r\n"
}

func isSuccess(response *testkit.Response) bool {
	return response.Status == http.StatusSwitchingProtocols || response.Status/100 == 2
}

// convertToTree returns value as maps, slices and scalars.
func convertToTree(t testing.TB, value any) any {
	encodedValue, err := json.Marshal(value)
	require.NoError(t, err)
	decoder := json.NewDecoder(bytes.NewReader(encodedValue))
	decoder.UseNumber()
	var tree any
	require.NoError(t, decoder.Decode(&tree))
	return tree
}
