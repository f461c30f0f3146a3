package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/site"
)

type siteHandlers struct {
	sites *site.Service
}

func newSiteHandlers(deps Dependencies) siteHandlers {
	return siteHandlers{sites: site.NewService(deps.DB, deps.Clock)}
}

func (h siteHandlers) ListSites(ctx context.Context, request ListSitesRequestObject) (ListSitesResponseObject, error) {
	page, err := h.sites.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListSites200JSONResponse(page), err
}

func (h siteHandlers) GetSite(ctx context.Context, request GetSiteRequestObject) (GetSiteResponseObject, error) {
	result, err := h.sites.Get(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetSite200JSONResponse(result), err
}

func (h siteHandlers) CreateSite(ctx context.Context, request CreateSiteRequestObject) (CreateSiteResponseObject, error) {
	created, err := h.sites.Create(ctx, auth.GetPrincipal(ctx), *request.Body)
	return CreateSite201JSONResponse(created), err
}

func (h siteHandlers) UpdateSite(ctx context.Context, request UpdateSiteRequestObject) (UpdateSiteResponseObject, error) {
	updated, err := h.sites.Update(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return UpdateSite200JSONResponse(updated), err
}

func (h siteHandlers) DeleteSite(ctx context.Context, request DeleteSiteRequestObject) (DeleteSiteResponseObject, error) {
	return DeleteSite204Response{}, h.sites.Delete(ctx, auth.GetPrincipal(ctx), request.ID)
}
