package httpapi

type exportHandlers struct{}

func newExportHandlers(_ Dependencies) exportHandlers {
	return exportHandlers{}
}
