package httpapi

type siteHandlers struct{}

func newSiteHandlers(_ Dependencies) siteHandlers {
	return siteHandlers{}
}
