package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/roster"
	"shiftmark/server/internal/rosterfile"
)

const rosterFileField = "file"

type rosterHandlers struct {
	roster *roster.Service
}

func newRosterHandlers(deps Dependencies) rosterHandlers {
	return rosterHandlers{roster: roster.NewService(deps.DB)}
}

func (h rosterHandlers) ListRoster(ctx context.Context, request ListRosterRequestObject) (ListRosterResponseObject, error) {
	result, err := h.roster.ListUnregistered(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListRoster200JSONResponse(result), err
}

func (h rosterHandlers) PreviewRoster(ctx context.Context, request PreviewRosterRequestObject) (PreviewRosterResponseObject, error) {
	content, err := readRosterFile(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.roster.Preview(ctx, auth.GetPrincipal(ctx), content)
	return PreviewRoster200JSONResponse(result), err
}

func (h rosterHandlers) ImportRoster(ctx context.Context, request ImportRosterRequestObject) (ImportRosterResponseObject, error) {
	content, err := readRosterFile(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.roster.Import(ctx, auth.GetPrincipal(ctx), content)
	return ImportRoster200JSONResponse(result), err
}

func (h rosterHandlers) DeleteRosterEntry(
	ctx context.Context,
	request DeleteRosterEntryRequestObject,
) (DeleteRosterEntryResponseObject, error) {
	return DeleteRosterEntry204Response{}, h.roster.DeleteEntry(ctx, auth.GetPrincipal(ctx), request.ID)
}

func readRosterFile(form *multipart.Reader) ([]byte, error) {
	content, err := readFormPart(form, rosterFileField, rosterfile.MaxFileBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err != nil && !isTooLarge {
		return nil, apperror.NewInvalid(rosterFileField, "must be a complete part of a multipart/form-data body")
	}
	return content, err
}

func readFormPart(form *multipart.Reader, name string, maxBytes int64) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == name {
			return io.ReadAll(http.MaxBytesReader(nil, part, maxBytes))
		}
	}
}
