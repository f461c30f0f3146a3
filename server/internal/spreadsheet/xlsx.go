package spreadsheet

import (
	"errors"
	"io"
	"strconv"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
)

const columnPadding = 2

// ErrTooManyRows reports that the table has more rows than a worksheet holds.
var ErrTooManyRows = errors.New("a worksheet holds at most " + strconv.Itoa(excelize.TotalRows) + " rows")

var numberFormats = map[cellKind]string{
	kindText:       "@",
	kindIdentifier: "@",
	kindHours:      "0.00",
	kindDate:       "yyyy-mm-dd",
	kindDateTime:   "yyyy-mm-dd hh:mm:ss",
}

type xlsxWriter struct {
	output   io.Writer
	workbook *excelize.File
	stream   *excelize.StreamWriter
	styleIDs [kindCount]int
	rowCount int
}

// NewXLSXWriter starts a workbook with one worksheet and a frozen header row. Nothing reaches output before Flush.
func NewXLSXWriter(output io.Writer, columns []Column, sheetName string) (Writer, error) {
	writer := &xlsxWriter{output: output, workbook: excelize.NewFile()}
	if err := writer.startSheet(columns, sheetName); err != nil {
		return nil, errors.Join(err, writer.Close())
	}
	return writer, nil
}

func (w *xlsxWriter) WriteRow(cells []Cell) error {
	values := make([]any, len(cells))
	for index, cell := range cells {
		if cell.kind != kindEmpty {
			values[index] = excelize.Cell{StyleID: w.styleIDs[cell.kind], Value: getCellValue(cell)}
		}
	}
	return w.appendRow(values)
}

func (w *xlsxWriter) Flush() error {
	if err := w.stream.Flush(); err != nil {
		return err
	}
	return w.workbook.Write(w.output)
}

func (w *xlsxWriter) Close() error {
	return w.workbook.Close()
}

func (w *xlsxWriter) startSheet(columns []Column, sheetName string) (err error) {
	if err := w.workbook.SetSheetName(w.workbook.GetSheetName(0), sheetName); err != nil {
		return err
	}
	for kind, format := range numberFormats {
		if w.styleIDs[kind], err = w.workbook.NewStyle(&excelize.Style{CustomNumFmt: &format}); err != nil {
			return err
		}
	}
	if w.stream, err = w.workbook.NewStreamWriter(sheetName); err != nil {
		return err
	}
	if err := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return w.writeHeader(columns)
}

func (w *xlsxWriter) writeHeader(columns []Column) error {
	styleID, err := w.workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	titles := make([]any, len(columns))
	for index, column := range columns {
		width := max(column.MinWidth, utf8.RuneCountInString(column.Title)) + columnPadding
		if err := w.stream.SetColWidth(index+1, index+1, float64(width)); err != nil {
			return err
		}
		titles[index] = excelize.Cell{StyleID: styleID, Value: column.Title}
	}
	return w.appendRow(titles)
}

func (w *xlsxWriter) appendRow(values []any) error {
	if w.rowCount == excelize.TotalRows {
		return ErrTooManyRows
	}
	w.rowCount++
	return w.stream.SetRow("A"+strconv.Itoa(w.rowCount), values)
}

func getCellValue(cell Cell) any {
	switch cell.kind {
	case kindInteger:
		return cell.number
	case kindHours:
		// The value is not rounded, so that the sum of a column equals the hours of the total minutes.
		return float64(cell.number) / minutesPerHour
	case kindDate, kindDateTime:
		return cell.instant
	default:
		return cell.text
	}
}
