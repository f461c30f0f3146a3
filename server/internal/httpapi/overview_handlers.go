package httpapi

type overviewHandlers struct{}

func newOverviewHandlers(_ Dependencies) overviewHandlers {
	return overviewHandlers{}
}
