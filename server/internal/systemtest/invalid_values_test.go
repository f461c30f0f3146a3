package systemtest_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// field is a parameter, or a property or first element at any depth of a JSON body.
type field struct {
	path        []string
	schema      *openapi3.Schema
	isParameter bool
	isRequired  bool
}

// literal is JSON text that need not be valid UTF-8. The empty literal stands for an absent value.
type literal string

const absent literal = ""

var impossibleTimesByFormat = map[string][]string{
	"date": {"2027-02-30", "2027-13-01", "2027-00-00", "0000-01-01", "99999-01-01", "2027-1-1", "2027-01-01T00:00:00Z"},
	"date-time": {
		"2027-02-30T08:00:00Z", "2027-01-13T24:00:00Z", "2027-01-13T23:59:60Z", "2027-01-13T08:00:00+99:99",
		"2027-01-13T08:00:00+23:59", "2027-01-13T08:00:00", "2027-01-13t08:00:00z",
		"2027-01-13T08:00:00z", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z",
	},
}

// unusualTextsByName holds values that a schema admits, and that the feature may accept or refuse.
var unusualTextsByName = map[string][]string{
	"localTime": {"2027-02-30T08:00", "2027-01-08T25:61", "2000-01-01T00:00", "2999-12-31T23:59"},
	"timeZone":  {"Local", "../../etc/localtime", "Europe", "Pacific/Kiritimati"},
	"email":     {`"a"@example.com`, "a,b@example.com", strings.Repeat("İ", 240) + "@example.com"},
	"publicKey": {strings.Repeat("A", 87) + "="},
	"signature": {strings.Repeat("/", 86) + "=="},
	"cursor":    listForgedCursors(),
}

func (f field) getName() string {
	return strings.Join(f.path, ".")
}

func listFields(operation operation) []field {
	var fields []field
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		fields = append(fields, field{
			path: []string{parameter.Name}, schema: parameter.Schema.Value, isParameter: true,
			isRequired: parameter.Required && parameter.In == openapi3.ParameterInQuery,
		})
	}
	if schema := operation.getBodySchema(); schema != nil {
		fields = append(fields, listNestedFields(schema, nil)...)
	}
	return fields
}

func listNestedFields(schema *openapi3.Schema, path []string) []field {
	children := schema.Properties
	if schema.Items != nil {
		children = openapi3.Schemas{"0": schema.Items}
	}
	var fields []field
	for _, key := range slices.Sorted(maps.Keys(children)) {
		child := field{path: append(slices.Clone(path), key), schema: children[key].Value}
		child.isRequired = slices.Contains(schema.Required, key)
		fields = append(append(fields, child), listNestedFields(child.schema, child.path)...)
	}
	return fields
}

// listInvalidValues returns values that the server must refuse.
func (f field) listInvalidValues() []literal {
	values := []literal{`"a\u0000b"`, "\"a\xffb\""}
	if f.isRequired {
		values = append(values, absent)
	}
	if !f.isParameter {
		values = append(values, `null`, `[[null]]`)
		if !f.schema.Type.Is(openapi3.TypeBoolean) {
			values = append(values, `true`)
		}
	}
	switch {
	case f.schema.Type.Is(openapi3.TypeString):
		return append(values, f.listInvalidTexts()...)
	case f.schema.Type.Is(openapi3.TypeInteger):
		values = append(values, formatNumber(*f.schema.Min+0.5))
		fallthrough
	case f.schema.Type.Is(openapi3.TypeNumber):
		return append(values, formatNumber(*f.schema.Min-1), formatNumber(*f.schema.Max+1), `1e999`, `-1e999`,
			`9223372036854775808`, literal(strings.Repeat("9", 400)), `"NaN"`)
	case f.schema.Type.Is(openapi3.TypeArray):
		return append(values, `[]`, `{}`)
	default:
		return append(values, `1`)
	}
}

func (f field) listInvalidTexts() []literal {
	texts := append([]string{strings.Repeat("a", 3000)}, impossibleTimesByFormat[f.schema.Format]...)
	if f.schema.MaxLength != nil {
		texts = append(texts, strings.Repeat("a", int(*f.schema.MaxLength)+1))
	}
	if f.schema.Pattern != "" || f.schema.Enum != nil {
		texts = append(texts, " ")
	}
	if f.schema.MinLength > 0 {
		texts = append(texts, "")
	}
	return quoteTexts(texts)
}

// listExtremeValues returns values that the schema admits, at its limits.
func (f field) listExtremeValues() []literal {
	texts := unusualTextsByName[f.path[len(f.path)-1]]
	switch {
	case f.schema.Min != nil:
		return []literal{formatNumber(*f.schema.Min), formatNumber(*f.schema.Max), formatNumber(*f.schema.Max) + ".0e0"}
	case f.schema.Format == "date":
		texts = []string{"1900-01-01", "2999-12-31"}
	case f.schema.Format == "date-time":
		texts = []string{"1970-01-01T00:00:00+18:00", "2199-12-31T23:59:59.999999999-18:00"}
	case f.schema.MaxLength != nil && texts == nil:
		// U+FDFA expands to 18 characters under Unicode normalisation.
		longestText := strings.Repeat("\ufdfa", int(*f.schema.MaxLength))
		return append(quoteTexts([]string{longestText, "\u2003\u00a0", `'"%_\ ?@x $1;--`}), `"unpaired \ud800"`)
	}
	return quoteTexts(texts)
}

// listForgedCursors returns cursors with extreme values under the property names of every list's sort key.
func listForgedCursors() []string {
	const template = `{"ScannedAt":%[1]q,"CreatedAt":%[1]q,"WorkDate":%[1]q,"ID":%[2]q,"UserID":%[2]q,"CorrectionID":%[2]q,` +
		`"Kind":"%[3]s","Name":"%[3]s","SortName":"%[3]s","Person":{"SortName":"%[3]s"},"HasProblems":true}`
	const maxUUID = "ffffffff-ffff-ffff-ffff-ffffffffffff"
	keys := []string{
		`null`, `{}`, `[]`, `"text"`, `1e999`, `9223372036854775807`, `-9223372036854775808`,
		fmt.Sprintf(template, "0000-01-01T00:00:00+23:59", maxUUID, `\ud800`),
		fmt.Sprintf(template, "9999-12-31T23:59:59.999999999-23:59", maxUUID, "\xff"),
		fmt.Sprintf(template, "2027-01-13T08:00:00Z", maxUUID, `\\\u0000`),
		fmt.Sprintf(template, "2027-01-13T08:00:00Z", "' OR true --", "%"),
	}
	cursors := make([]string, len(keys))
	for index, key := range keys {
		cursors[index] = base64.RawURLEncoding.EncodeToString([]byte(key))
	}
	return cursors
}

func formatNumber(value float64) literal {
	return literal(strconv.FormatFloat(value, 'f', -1, 64))
}

func quoteTexts(texts []string) []literal {
	values := make([]literal, len(texts))
	for index, text := range texts {
		encodedText, _ := json.Marshal(text) // Encoding a string cannot fail.
		values[index] = literal(encodedText)
	}
	return values
}

// formatParameter returns the literal as the value of a URL parameter: a string loses its quotes and escapes.
func (l literal) formatParameter() string {
	if strings.Contains(string(l), "\xff") {
		return strings.Trim(string(l), `"`) // The JSON decoder would replace the invalid byte.
	}
	var text string
	if json.Unmarshal([]byte(l), &text) != nil {
		return string(l)
	}
	return text
}
