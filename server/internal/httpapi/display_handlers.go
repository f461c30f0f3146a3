package httpapi

type displayHandlers struct{}

func newDisplayHandlers(_ Dependencies) displayHandlers {
	return displayHandlers{}
}
