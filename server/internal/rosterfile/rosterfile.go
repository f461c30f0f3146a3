// Package rosterfile reads the names, e-mail addresses and employee numbers of a CSV or XLSX file and validates each row.
package rosterfile

import (
	"bytes"
	"fmt"
	"iter"
	"slices"
	"strings"
	"unicode/utf8"

	"shiftmark/server/api"
)

const (
	// MaxFileBytes is the size limit of a file.
	MaxFileBytes = 5 << 20
	// MaxRowCount is the limit of rows below the header, empty rows aside.
	MaxRowCount = 20_000
	// maxCellCount bounds the work on a file that consists of empty cells. It admits 200 columns at MaxRowCount.
	maxCellCount = 4_000_000
	// maxHeaderPosition is how many non-empty rows are searched for the header.
	maxHeaderPosition = 50
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an XLS file and a password-protected workbook.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Error reports a problem that concerns the whole file.
type Error struct {
	Problem api.FileProblem
}

func (e *Error) Error() string {
	message := "file is refused as " + string(e.Problem.Kind)
	if e.Problem.RowNumber != nil {
		message += fmt.Sprintf(", row %d", *e.Problem.RowNumber)
	}
	if e.Problem.Column != nil {
		message += ", column " + string(*e.Problem.Column)
	}
	return message
}

// sourceRow is a row of a file, numbered as a spreadsheet program numbers it.
type sourceRow struct {
	number int
	cells  []string
}

// table is a worksheet, or a text file split at one delimiter. rows can be iterated more than once.
type table struct {
	rows iter.Seq2[sourceRow, *Error]
	// isDelimited is set when an unquoted delimiter inside a value can shift the cells after it.
	isDelimited bool
}

// Parse returns the rows below the header. A row with a problem has the outcome invalid; the others have no outcome yet.
func Parse(content []byte) ([]api.RosterRow, *Error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return parseWorkbook(content)
	case bytes.HasPrefix(content, oleSignature):
		return nil, newError(api.FileProblemKindUnreadable)
	default:
		return parseText(content)
	}
}

// iterateFilledRows cleans the cells and omits empty rows.
func (t table) iterateFilledRows(yield func(sourceRow, *Error) bool) {
	cellCount, byteCount := 0, 0
	for row, err := range t.rows {
		for _, cell := range row.cells {
			cellCount, byteCount = cellCount+1, byteCount+len(cell)
		}
		// A small workbook expands too when many cells refer to one long string.
		if err == nil && (cellCount > maxCellCount || byteCount > maxExpandedBytes) {
			err = newError(api.FileProblemKindTooLarge)
		}
		if err == nil && slices.ContainsFunc(row.cells, isMisencoded) {
			err = newRowError(api.FileProblemKindEncoding, row.number)
		}
		if err != nil {
			yield(sourceRow{}, err)
			return
		}
		for index, cell := range row.cells {
			row.cells[index] = cleanCell(cell)
		}
		if hasValue(row.cells) && !yield(row, nil) {
			return
		}
	}
}

// findHeader returns the first row that names all three columns.
func (t table) findHeader() (header, *Error) {
	closestErr, position := newError(api.FileProblemKindNoHeader), 0
	for row, err := range t.iterateFilledRows {
		if err != nil {
			return header{}, selectSpecificError(closestErr, err)
		}
		candidate, err := parseHeader(row)
		if err == nil {
			return candidate, nil
		}
		closestErr = selectSpecificError(closestErr, err)
		if position++; position == maxHeaderPosition {
			break
		}
	}
	return header{}, closestErr
}

func (t table) readRows(header header) ([]api.RosterRow, *Error) {
	var rows []api.RosterRow
	for row, err := range t.iterateFilledRows {
		if err != nil {
			return nil, err
		}
		// A printed list repeats its header on every page.
		if row.number <= header.number || slices.Equal(row.cells, header.cells) {
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, newError(api.FileProblemKindTooManyRows)
		}
		hasExtraCells := t.isDelimited && hasValue(row.cells[min(len(header.cells), len(row.cells)):])
		rows = append(rows, validateRow(header.extractRow(row), hasExtraCells))
	}
	if len(rows) == 0 {
		return nil, newError(api.FileProblemKindNoRows)
	}
	markDuplicates(rows)
	return rows, nil
}

// isMisencoded detects invalid UTF-8, the replacement character of an earlier failed conversion, and the NUL bytes of
// UTF-16 without a byte-order mark.
func isMisencoded(cell string) bool {
	return strings.ContainsRune(cell, utf8.RuneError) || strings.ContainsRune(cell, 0)
}

func hasValue(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

// selectSpecificError returns the first error that says more than that no header was found.
func selectSpecificError(first, second *Error) *Error {
	if first.Problem.Kind == api.FileProblemKindNoHeader {
		return second
	}
	return first
}

func newError(kind api.FileProblemKind) *Error {
	return &Error{Problem: api.FileProblem{Kind: kind}}
}

func newRowError(kind api.FileProblemKind, rowNumber int) *Error {
	return &Error{Problem: api.FileProblem{Kind: kind, RowNumber: &rowNumber}}
}
