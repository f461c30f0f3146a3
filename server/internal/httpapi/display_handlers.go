package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/display"
)

type displayHandlers struct {
	displays *display.Service
}

func newDisplayHandlers(deps Dependencies) displayHandlers {
	return displayHandlers{displays: display.NewService(deps.DB, deps.Clock, deps.Auth)}
}

func (h displayHandlers) StartDisplay(ctx context.Context, request StartDisplayRequestObject) (StartDisplayResponseObject, error) {
	session, err := h.displays.Start(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return StartDisplay201JSONResponse(session), err
}

func (h displayHandlers) ListDisplays(ctx context.Context, request ListDisplaysRequestObject) (ListDisplaysResponseObject, error) {
	page, err := h.displays.List(ctx, auth.GetPrincipal(ctx), request.ID, request.Params)
	return ListDisplays200JSONResponse(page), err
}

func (h displayHandlers) RevokeDisplay(ctx context.Context, request RevokeDisplayRequestObject) (RevokeDisplayResponseObject, error) {
	return RevokeDisplay204Response{}, h.displays.Revoke(ctx, auth.GetPrincipal(ctx), request.ID)
}

func (h displayHandlers) GetDisplayCodes(ctx context.Context, request GetDisplayCodesRequestObject) (GetDisplayCodesResponseObject, error) {
	codes, err := h.displays.GetCodes(ctx, auth.GetPrincipal(ctx), request.Params.FromWindow)
	return GetDisplayCodes200JSONResponse(codes), err
}
