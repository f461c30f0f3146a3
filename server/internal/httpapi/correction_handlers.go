package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/correction"
)

type correctionHandlers struct {
	corrections *correction.Service
}

func newCorrectionHandlers(deps Dependencies) correctionHandlers {
	return correctionHandlers{corrections: correction.NewService(deps.DB, deps.Clock)}
}

func (h correctionHandlers) ListCorrections(
	ctx context.Context,
	request ListCorrectionsRequestObject,
) (ListCorrectionsResponseObject, error) {
	result, err := h.corrections.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListCorrections200JSONResponse(result), err
}

func (h correctionHandlers) GetCorrection(ctx context.Context, request GetCorrectionRequestObject) (GetCorrectionResponseObject, error) {
	result, err := h.corrections.Get(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetCorrection200JSONResponse(result), err
}

func (h correctionHandlers) PreviewCorrection(
	ctx context.Context,
	request PreviewCorrectionRequestObject,
) (PreviewCorrectionResponseObject, error) {
	result, err := h.corrections.Preview(ctx, auth.GetPrincipal(ctx), request.Params.UserID, request.Body.Changes)
	return PreviewCorrection200JSONResponse(result), err
}

func (h correctionHandlers) RequestCorrection(
	ctx context.Context,
	request RequestCorrectionRequestObject,
) (RequestCorrectionResponseObject, error) {
	result, err := h.corrections.Request(ctx, auth.GetPrincipal(ctx), *request.Body)
	return RequestCorrection201JSONResponse(result), err
}

func (h correctionHandlers) ApplyCorrection(
	ctx context.Context,
	request ApplyCorrectionRequestObject,
) (ApplyCorrectionResponseObject, error) {
	result, err := h.corrections.Apply(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return ApplyCorrection201JSONResponse(result), err
}

func (h correctionHandlers) DecideCorrection(
	ctx context.Context,
	request DecideCorrectionRequestObject,
) (DecideCorrectionResponseObject, error) {
	result, err := h.corrections.Decide(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return DecideCorrection200JSONResponse(result), err
}

func (h correctionHandlers) WithdrawCorrection(
	ctx context.Context,
	request WithdrawCorrectionRequestObject,
) (WithdrawCorrectionResponseObject, error) {
	result, err := h.corrections.Withdraw(ctx, auth.GetPrincipal(ctx), request.ID)
	return WithdrawCorrection200JSONResponse(result), err
}
