package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/overview"
)

type overviewHandlers struct {
	overview *overview.Service
}

func newOverviewHandlers(deps Dependencies) overviewHandlers {
	return overviewHandlers{overview: overview.NewService(deps.DB, deps.Clock)}
}

func (h overviewHandlers) GetOverview(ctx context.Context, _ GetOverviewRequestObject) (GetOverviewResponseObject, error) {
	result, err := h.overview.Get(ctx, auth.GetPrincipal(ctx))
	return GetOverview200JSONResponse(result), err
}

func (h overviewHandlers) ListPresence(ctx context.Context, request ListPresenceRequestObject) (ListPresenceResponseObject, error) {
	result, err := h.overview.ListPresence(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListPresence200JSONResponse(result), err
}
