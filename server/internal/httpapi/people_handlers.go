package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/people"
)

type peopleHandlers struct {
	people *people.Service
}

func newPeopleHandlers(deps Dependencies) peopleHandlers {
	codes := onetimecode.NewStore(deps.DB, deps.Clock, deps.Config.TokenSecret)
	return peopleHandlers{people: people.NewService(deps.DB, codes, deps.Outbox)}
}

func (h peopleHandlers) ListApprovals(ctx context.Context, request ListApprovalsRequestObject) (ListApprovalsResponseObject, error) {
	page, err := h.people.ListApprovals(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListApprovals200JSONResponse(page), err
}

func (h peopleHandlers) DecideApprovals(ctx context.Context, request DecideApprovalsRequestObject) (DecideApprovalsResponseObject, error) {
	result, err := h.people.DecideApprovals(ctx, auth.GetPrincipal(ctx), *request.Body)
	return DecideApprovals200JSONResponse(result), err
}

func (h peopleHandlers) ListPeople(ctx context.Context, request ListPeopleRequestObject) (ListPeopleResponseObject, error) {
	page, err := h.people.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListPeople200JSONResponse(page), err
}

func (h peopleHandlers) GetPerson(ctx context.Context, request GetPersonRequestObject) (GetPersonResponseObject, error) {
	detail, err := h.people.Get(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetPerson200JSONResponse(detail), err
}

func (h peopleHandlers) UpdatePerson(ctx context.Context, request UpdatePersonRequestObject) (UpdatePersonResponseObject, error) {
	detail, err := h.people.Update(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return UpdatePerson200JSONResponse(detail), err
}

func (h peopleHandlers) IssueTransferCode(
	ctx context.Context,
	request IssueTransferCodeRequestObject,
) (IssueTransferCodeResponseObject, error) {
	code, err := h.people.IssueCode(ctx, auth.GetPrincipal(ctx), request.ID, people.TransferCode)
	return IssueTransferCode201JSONResponse(code), err
}

func (h peopleHandlers) IssueResetCode(ctx context.Context, request IssueResetCodeRequestObject) (IssueResetCodeResponseObject, error) {
	code, err := h.people.IssueCode(ctx, auth.GetPrincipal(ctx), request.ID, people.ResetCode)
	return IssueResetCode201JSONResponse(code), err
}

func (h peopleHandlers) DecideDeletion(ctx context.Context, request DecideDeletionRequestObject) (DecideDeletionResponseObject, error) {
	detail, err := h.people.DecideDeletion(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return DecideDeletion200JSONResponse(detail), err
}
