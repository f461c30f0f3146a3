package export

import (
	"io"

	"shiftmark/server/api"
	"shiftmark/server/internal/spreadsheet"
)

// The widths of columns whose values are longer than their titles, in characters.
const (
	nameWidth     = 28
	dateWidth     = 10
	dateTimeWidth = 19
	wordWidth     = 12
)

// document is the destination of a report.
type document struct {
	output   io.Writer
	format   api.ExportFormat
	language api.Language
}

type column[Row any] struct {
	title    phrase
	minWidth int
	getCell  func(*Row) spreadsheet.Cell
}

// writeTable writes the header, then each row that produceRows passes to writeRow.
func writeTable[Row any](
	target document,
	sheetName phrase,
	columns []column[Row],
	produceRows func(writeRow func(*Row) error) error,
) error {
	header := make([]spreadsheet.Column, len(columns))
	for index, column := range columns {
		header[index] = spreadsheet.Column{Title: column.title.translate(target.language), MinWidth: column.minWidth}
	}
	writer, err := target.newWriter(header, sheetName)
	if err != nil {
		return err
	}
	defer writer.Close()

	cells := make([]spreadsheet.Cell, len(columns))
	err = produceRows(func(row *Row) error {
		for index := range columns {
			cells[index] = columns[index].getCell(row)
		}
		return writer.WriteRow(cells)
	})
	if err != nil {
		return err
	}
	return writer.Flush()
}

func (d document) newWriter(header []spreadsheet.Column, sheetName phrase) (spreadsheet.Writer, error) {
	if d.format == api.ExportFormatXlsx {
		return spreadsheet.NewXLSXWriter(d.output, header, sheetName.translate(d.language))
	}
	if d.language == api.LanguageEn {
		return spreadsheet.NewCSVWriter(d.output, header, spreadsheet.CSVDialect{Delimiter: ',', DecimalSeparator: '.'})
	}
	// In Spain, Germany and Turkey, Excel does not split a line at commas, and reads 7.10 as a date or as text.
	return spreadsheet.NewCSVWriter(d.output, header, spreadsheet.CSVDialect{Delimiter: ';', DecimalSeparator: ','})
}

func (d document) formatPhrase(text phrase) spreadsheet.Cell {
	return spreadsheet.NewText(text.translate(d.language))
}

func (d document) formatBoolean(value bool) spreadsheet.Cell {
	if value {
		return d.formatPhrase(wordYes)
	}
	return d.formatPhrase(wordNo)
}
