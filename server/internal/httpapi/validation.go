package httpapi

import (
	"bytes"
	"errors"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/rosterfile"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxMultipartBodyBytes is the limit of an uploaded file plus room for the multipart framing.
	maxMultipartBodyBytes = rosterfile.MaxFileBytes + 64<<10
	invalidTextMessage    = "must be valid UTF-8 without NUL characters"
)

// newValidationOptions leaves multipart bodies to their handler, which streams them; the validator would buffer them.
func newValidationOptions(isMultipart bool) *openapi3filter.Options {
	return &openapi3filter.Options{
		ExcludeRequestBody:  isMultipart,
		KeepValidatedValue:  true,
		SkipSettingDefaults: true,
	}
}

// validateRequest checks the parameters and the body against the operation's schemas. It also refuses text that
// PostgreSQL cannot store, so that no feature has to.
func validateRequest(c *gin.Context, operation *operation) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: make(map[string]string, len(c.Params)),
		Route:      operation.route,
		Options:    operation.validationOptions,
	}
	if err := readParameters(c, input); err != nil {
		return err
	}
	body, err := readBody(c, operation)
	if err != nil {
		return err
	}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		return convertValidationError(err)
	}
	return validateBodyText(c.Request, body)
}

func readParameters(c *gin.Context, input *openapi3filter.RequestValidationInput) error {
	for _, parameter := range c.Params {
		if !isStorableText(parameter.Value) {
			return apperror.NewInvalid(parameter.Key, invalidTextMessage)
		}
		input.PathParams[parameter.Key] = parameter.Value
	}
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return apperror.NewInvalid("query", "is not a URL-encoded query string")
	}
	for name, values := range query {
		if len(values) > 1 {
			return apperror.NewInvalid(name, "must be given once")
		}
		if !isStorableText(values[0]) {
			return apperror.NewInvalid(name, invalidTextMessage)
		}
	}
	input.QueryParams = query
	return nil
}

// readBody limits the size of the request body. It returns a JSON body, and leaves it readable for the validator.
func readBody(c *gin.Context, operation *operation) ([]byte, error) {
	maxBytes := int64(maxJSONBodyBytes)
	if operation.isMultipart {
		maxBytes = maxMultipartBodyBytes
	}
	if c.Request.ContentLength > maxBytes {
		return nil, &http.MaxBytesError{Limit: maxBytes}
	}
	if operation.route.Operation.RequestBody == nil {
		return nil, nil
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	if operation.isMultipart {
		return nil, nil
	}
	body, err := io.ReadAll(c.Request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		// The connection failed or timed out, so the request itself may be valid and must stay retryable.
		return nil, apperror.NewUnavailable("the request body was not received completely")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// validateBodyText refuses NUL and invalid UTF-8. The JSON decoder has replaced invalid bytes with U+FFFD, which
// locates their field.
func validateBodyText(request *http.Request, body []byte) error {
	validatedBody, ok := request.Body.(interface{ ValidatedValue() any })
	if !ok {
		return nil
	}
	if !utf8.Valid(body) {
		path, _ := findCharacter(validatedBody.ValidatedValue(), utf8.RuneError)
		return apperror.NewInvalid(formatFieldPath(path), invalidTextMessage)
	}
	// JSON can contain NUL only as this escape, so most bodies need no traversal.
	if bytes.Contains(body, []byte(`\u0000`)) {
		if path, isFound := findCharacter(validatedBody.ValidatedValue(), 0); isFound {
			return apperror.NewInvalid(formatFieldPath(path), invalidTextMessage)
		}
	}
	return nil
}

// findCharacter returns the path of the first string in the decoded JSON value that contains character.
func findCharacter(value any, character rune) (path []string, isFound bool) {
	switch typedValue := value.(type) {
	case string:
		return nil, strings.ContainsRune(typedValue, character)
	case []any:
		for index, element := range typedValue {
			if path, isFound := findCharacter(element, character); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(typedValue)) {
			if path, isFound := findCharacter(typedValue[key], character); isFound {
				return append([]string{key}, path...), true
			}
		}
	}
	return nil, false
}

func formatFieldPath(path []string) string {
	if len(path) == 0 {
		return "body"
	}
	return strings.Join(path, ".")
}

// convertValidationError names the field and the violated rule. It omits the validator's full text, which quotes
// the submitted value.
func convertValidationError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	field, message := "body", "must be a JSON document with Content-Type application/json"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, message = formatFieldPath(schemaError.JSONPointer()), "is invalid: "+schemaError.Reason
	} else if requestError.Parameter != nil {
		message = "is missing or malformed"
	}
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return apperror.NewInvalid(field, message)
}
