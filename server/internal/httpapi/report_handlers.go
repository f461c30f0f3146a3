package httpapi

type reportHandlers struct{}

func newReportHandlers(_ Dependencies) reportHandlers {
	return reportHandlers{}
}
