package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/report"
)

type reportHandlers struct {
	reports *report.Service
}

func newReportHandlers(deps Dependencies) reportHandlers {
	return reportHandlers{reports: report.NewService(deps.DB, deps.Clock, deps.Config.Database.PoolSize)}
}

func (h reportHandlers) ListTimesheets(ctx context.Context, request ListTimesheetsRequestObject) (ListTimesheetsResponseObject, error) {
	result, err := h.reports.ListTimesheets(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListTimesheets200JSONResponse(result), err
}

func (h reportHandlers) GetTimesheetTotals(
	ctx context.Context,
	request GetTimesheetTotalsRequestObject,
) (GetTimesheetTotalsResponseObject, error) {
	result, err := h.reports.GetTotals(ctx, auth.GetPrincipal(ctx), request.Params)
	return GetTimesheetTotals200JSONResponse(result), err
}

func (h reportHandlers) GetTimesheet(ctx context.Context, request GetTimesheetRequestObject) (GetTimesheetResponseObject, error) {
	result, err := h.reports.GetTimesheet(ctx, auth.GetPrincipal(ctx), request.ID, request.Params)
	return GetTimesheet200JSONResponse(result), err
}
