package rosterfile

import (
	"archive/zip"
	"bytes"

	"github.com/xuri/excelize/v2"

	"shiftmark/server/api"
)

// maxExpandedBytes admits a workbook of MaxRowCount rows and about 30 columns.
const maxExpandedBytes = 40 << 20

// parseWorkbook reads the one visible worksheet that has a header.
func parseWorkbook(content []byte) ([]api.RosterRow, *Error) {
	if err := checkExpandedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxExpandedBytes})
	if workbook != nil {
		defer workbook.Close()
	}
	if err != nil {
		return nil, newError(api.FileProblemKindUnreadable)
	}

	var rows []api.RosterRow
	closestErr := newError(api.FileProblemKindNoHeader)
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
			continue
		}
		sheetRows, err := worksheet{workbook: workbook, name: sheetName}.parse()
		switch {
		case err == nil && rows != nil:
			return nil, newError(api.FileProblemKindSeveralSheets)
		case err == nil:
			rows = sheetRows
		case err.indicatesOtherContent():
			closestErr = selectSpecificError(closestErr, err)
		default:
			return nil, err
		}
	}
	if rows == nil {
		return nil, closestErr
	}
	return rows, nil
}

// checkExpandedSize applies excelize's limit in advance, because its error cannot be told from that of a corrupt file.
func checkExpandedSize(content []byte) *Error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newError(api.FileProblemKindUnreadable)
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return newError(api.FileProblemKindTooLarge)
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// indicatesOtherContent reports whether the worksheet holds no roster, as opposed to a roster with a defect.
func (e *Error) indicatesOtherContent() bool {
	kind := e.Problem.Kind
	return kind == api.FileProblemKindNoHeader || kind == api.FileProblemKindMissingColumn || kind == api.FileProblemKindNoRows
}

type worksheet struct {
	workbook *excelize.File
	name     string
}

func (w worksheet) parse() ([]api.RosterRow, *Error) {
	sheet := table{rows: w.iterateRows}
	header, err := sheet.findHeader()
	if err != nil {
		return nil, err
	}
	return sheet.readRows(header)
}

// iterateRows yields the cells as displayed, so the number 42 with the format 0000 is 0042.
func (w worksheet) iterateRows(yield func(sourceRow, *Error) bool) {
	rows, err := w.workbook.Rows(w.name)
	if err != nil {
		yield(sourceRow{}, newError(api.FileProblemKindUnreadable))
		return
	}
	defer rows.Close()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns()
		if err != nil {
			yield(sourceRow{}, newRowError(api.FileProblemKindUnreadable, number))
			return
		}
		if !yield(sourceRow{number: number, cells: cells}, nil) {
			return
		}
	}
	if rows.Error() != nil {
		yield(sourceRow{}, newError(api.FileProblemKindUnreadable))
	}
}
