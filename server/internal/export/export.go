// Package export writes reports as CSV or XLSX files in the caller's language.
package export

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/report"
	"shiftmark/server/internal/spreadsheet"
)

var contentTypes = map[api.ExportFormat]string{
	api.ExportFormatCsv:  "text/csv; charset=utf-8",
	api.ExportFormatXlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

var reportWriters = map[api.ExportReportKind]func(*report.Snapshot, document) error{
	api.ExportReportKindTotals:  writeTotals,
	api.ExportReportKindDays:    writeDays,
	api.ExportReportKindRecords: writeRecords,
}

// Service creates export files.
type Service struct {
	reports *report.Service
}

// File is a complete export in a temporary file. Close deletes it.
type File struct {
	Name        string
	ContentType string
	Size        int64
	content     *os.File
}

// NewService returns a Service.
func NewService(reports *report.Service) *Service {
	return &Service{reports: reports}
}

// CreateFile writes the whole report to disk before any of it is sent. A slow download therefore holds no database
// connection, a failure is an ordinary error response, and the client learns the size.
func (s *Service) CreateFile(ctx context.Context, principal auth.Principal, params api.ExportReportParams) (*File, error) {
	content, err := os.CreateTemp("", "shiftmark-export-")
	if err != nil {
		return nil, fmt.Errorf("create the export's temporary file: %w", err)
	}
	file := &File{
		Name:        fmt.Sprintf("shiftmark-%s-%s-%s.%s", params.Report, params.From, params.To, params.Format),
		ContentType: contentTypes[params.Format],
		content:     content,
	}
	if err = s.writeReport(ctx, principal, params, content); err == nil {
		file.Size, err = content.Seek(0, io.SeekCurrent)
	}
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (s *Service) writeReport(ctx context.Context, principal auth.Principal, params api.ExportReportParams, output io.Writer) error {
	query := report.Query{From: params.From, To: params.To, SiteID: params.SiteID, UserID: params.UserID}
	err := s.reports.ReadInBulk(ctx, principal, query, func(snapshot *report.Snapshot) error {
		caller, err := auth.FindAccessibleUser(snapshot.DB, principal, principal.UserID)
		if err != nil {
			return err
		}
		return reportWriters[params.Report](snapshot, document{output: output, format: params.Format, language: caller.Language})
	})
	if errors.Is(err, spreadsheet.ErrTooManyRows) {
		return apperror.New(api.ErrorCodeLimitReached, "%s; use a shorter range or the format csv", err)
	}
	return err
}

// WriteTo copies the file to output.
func (f *File) WriteTo(output io.Writer) (int64, error) {
	return io.Copy(output, io.NewSectionReader(f.content, 0, f.Size))
}

// Close deletes the temporary file.
func (f *File) Close() error {
	return errors.Join(f.content.Close(), os.Remove(f.content.Name()))
}
