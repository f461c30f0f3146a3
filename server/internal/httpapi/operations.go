package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
)

// operation is what the middleware needs to know of one OpenAPI operation.
type operation struct {
	id                string
	access            auth.Access
	isMultipart       bool
	route             *routers.Route
	validationOptions *openapi3filter.Options
}

type routeKey struct {
	method  string
	pattern string
}

// operationIndex finds an operation from the route that Gin has matched, so that a request is routed only once.
type operationIndex map[routeKey]*operation

func indexOperations() (operationIndex, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	ginPatternReplacer := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			// authoriseRequest checks the token, so the validator gets a copy without security requirements.
			unsecuredDefinition := *definition
			unsecuredDefinition.Security = openapi3.NewSecurityRequirements()
			access, _ := definition.Extensions["x-access"].(string)
			isMultipart := definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: &unsecuredDefinition}
			index[routeKey{method, ginPatternReplacer.Replace(path)}] = &operation{
				id:                definition.OperationID,
				access:            auth.Access(access),
				isMultipart:       isMultipart,
				route:             route,
				validationOptions: newValidationOptions(isMultipart),
			}
		}
	}
	return index, nil
}

// find returns nil if no route matched.
func (i operationIndex) find(c *gin.Context) *operation {
	return i[routeKey{c.Request.Method, c.FullPath()}]
}
