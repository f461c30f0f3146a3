package httpapi

type organisationHandlers struct{}

func newOrganisationHandlers(_ Dependencies) organisationHandlers {
	return organisationHandlers{}
}
