package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/record"
)

type recordHandlers struct {
	records *record.Service
}

func newRecordHandlers(deps Dependencies) recordHandlers {
	return recordHandlers{records: record.NewService(deps.DB, deps.Clock, deps.Events, deps.Config.Database.PoolSize)}
}

func (h recordHandlers) UploadRecord(ctx context.Context, request UploadRecordRequestObject) (UploadRecordResponseObject, error) {
	result, err := h.records.Upload(ctx, auth.GetPrincipal(ctx).SessionID, *request.Body)
	return UploadRecord200JSONResponse(result), err
}

func (h recordHandlers) ListRecords(ctx context.Context, request ListRecordsRequestObject) (ListRecordsResponseObject, error) {
	result, err := h.records.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListRecords200JSONResponse(result), err
}

func (h recordHandlers) GetRecord(ctx context.Context, request GetRecordRequestObject) (GetRecordResponseObject, error) {
	result, err := h.records.Get(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetRecord200JSONResponse(result), err
}

func (h recordHandlers) ListReviews(ctx context.Context, request ListReviewsRequestObject) (ListReviewsResponseObject, error) {
	result, err := h.records.ListReviews(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListReviews200JSONResponse(result), err
}

func (h recordHandlers) ReviewRecord(ctx context.Context, request ReviewRecordRequestObject) (ReviewRecordResponseObject, error) {
	result, err := h.records.Review(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return ReviewRecord200JSONResponse(result), err
}
