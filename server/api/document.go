// Package api holds the OpenAPI document and the models generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config models.codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentSource []byte

// LoadDocument parses openapi.yaml once. Callers share the result and must not modify it.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(documentSource)
})
