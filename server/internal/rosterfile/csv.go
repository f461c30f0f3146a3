package rosterfile

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"shiftmark/server/api"
)

const (
	delimiters = ",;\t|"
	// maxLineBytes bounds the memory of one row: encoding/csv needs about 40 bytes for each cell, empty ones included.
	maxLineBytes = 64 << 10
)

var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// parseText reads the file with the first delimiter that yields a header.
func parseText(content []byte) ([]api.RosterRow, *Error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, newError(api.FileProblemKindEncoding)
	}
	text := lineEndings.Replace(string(decoded))
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, newError(api.FileProblemKindUnreadable)
		}
	}

	closestErr := newError(api.FileProblemKindNoHeader)
	for _, delimiter := range delimiters {
		candidate := table{rows: delimitedText{text: text, delimiter: delimiter}.iterateRows, isDelimited: true}
		header, err := candidate.findHeader()
		if err == nil {
			return candidate.readRows(header)
		}
		// A wrong delimiter makes quoted cells unreadable, so any other error is more likely the real one.
		if closestErr.Problem.Kind == api.FileProblemKindUnreadable {
			closestErr = selectSpecificError(err, closestErr)
		} else {
			closestErr = selectSpecificError(closestErr, err)
		}
	}
	return nil, closestErr
}

type delimitedText struct {
	text      string
	delimiter rune
}

func (d delimitedText) iterateRows(yield func(sourceRow, *Error) bool) {
	reader := d.newReader(d.text)
	// Hand-written files contain bare quotes, as in ="0042" or Robert "Bob" King.
	reader.LazyQuotes = true
	// A row with line breaks in its cells is still one row of a spreadsheet.
	continuationLineCount := 0
	for {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return
		}
		if err != nil {
			yield(sourceRow{}, newError(api.FileProblemKindUnreadable))
			return
		}
		lineNumber, _ := reader.FieldPos(0)
		row := sourceRow{number: lineNumber - continuationLineCount, cells: cells}

		source := strings.Trim(d.text[startOffset:reader.InputOffset()], "\n")
		if lineBreakCount := strings.Count(source, "\n"); lineBreakCount > 0 {
			// With LazyQuotes, a quote that is never closed would silently consume the rows after it.
			if _, err := d.newReader(source).Read(); err != nil {
				yield(sourceRow{}, newRowError(api.FileProblemKindUnreadable, row.number))
				return
			}
			continuationLineCount += lineBreakCount
		}
		if !yield(row, nil) {
			return
		}
	}
}

func (d delimitedText) newReader(text string) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = d.delimiter
	reader.FieldsPerRecord = -1
	// With a tab as the delimiter, TrimLeadingSpace would drop empty cells.
	reader.TrimLeadingSpace = d.delimiter != '\t'
	return reader
}
