package httpapi

type peopleHandlers struct{}

func newPeopleHandlers(_ Dependencies) peopleHandlers {
	return peopleHandlers{}
}
