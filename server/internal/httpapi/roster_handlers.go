package httpapi

type rosterHandlers struct{}

func newRosterHandlers(_ Dependencies) rosterHandlers {
	return rosterHandlers{}
}
