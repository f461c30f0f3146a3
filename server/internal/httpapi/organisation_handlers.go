package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/organisation"
)

type organisationHandlers struct {
	organisations *organisation.Service
}

func newOrganisationHandlers(deps Dependencies) organisationHandlers {
	return organisationHandlers{organisations: organisation.NewService(deps.DB)}
}

func (h organisationHandlers) GetOrganisation(ctx context.Context, _ GetOrganisationRequestObject) (GetOrganisationResponseObject, error) {
	result, err := h.organisations.Get(ctx, auth.GetPrincipal(ctx))
	return GetOrganisation200JSONResponse(result), err
}

func (h organisationHandlers) UpdateOrganisation(
	ctx context.Context,
	request UpdateOrganisationRequestObject,
) (UpdateOrganisationResponseObject, error) {
	result, err := h.organisations.Update(ctx, auth.GetPrincipal(ctx), *request.Body)
	return UpdateOrganisation200JSONResponse(result), err
}

func (h organisationHandlers) ReplaceOrganisationCode(
	ctx context.Context,
	_ ReplaceOrganisationCodeRequestObject,
) (ReplaceOrganisationCodeResponseObject, error) {
	result, err := h.organisations.ReplaceCode(ctx, auth.GetPrincipal(ctx))
	return ReplaceOrganisationCode200JSONResponse(result), err
}
