package httpapi

import (
	"context"

	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
)

type auditHandlers struct {
	auditLog *audit.Service
}

func newAuditHandlers(deps Dependencies) auditHandlers {
	return auditHandlers{auditLog: audit.NewService(deps.DB)}
}

func (h auditHandlers) ListAuditEntries(
	ctx context.Context,
	request ListAuditEntriesRequestObject,
) (ListAuditEntriesResponseObject, error) {
	page, err := h.auditLog.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListAuditEntries200JSONResponse(page), err
}
