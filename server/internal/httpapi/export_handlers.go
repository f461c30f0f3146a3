package httpapi

import (
	"context"
	"mime"
	"net/http"
	"strconv"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/export"
	"shiftmark/server/internal/report"
)

type exportHandlers struct {
	exports *export.Service
}

// exportResponse replaces the generated responses, which cannot set a file name or a charset.
type exportResponse struct {
	file *export.File
}

func newExportHandlers(deps Dependencies) exportHandlers {
	return exportHandlers{exports: export.NewService(report.NewService(deps.DB, deps.Clock, deps.Config.Database.PoolSize))}
}

func (h exportHandlers) ExportReport(ctx context.Context, request ExportReportRequestObject) (ExportReportResponseObject, error) {
	file, err := h.exports.CreateFile(ctx, auth.GetPrincipal(ctx), request.Params)
	return exportResponse{file: file}, err
}

func (r exportResponse) VisitExportReportResponse(writer http.ResponseWriter) error {
	defer r.file.Close()
	header := writer.Header()
	header.Set("Content-Type", r.file.ContentType)
	header.Set("Content-Length", strconv.FormatInt(r.file.Size, 10))
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.file.Name}))
	_, err := r.file.WriteTo(writer)
	return err
}
