package spreadsheet_test

import (
	"bytes"
	"encoding/csv"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"shiftmark/server/internal/spreadsheet"
)

const sheetName = "Report"

var (
	oneColumn    = []spreadsheet.Column{{Title: "Value"}}
	commaDialect = spreadsheet.CSVDialect{Delimiter: ',', DecimalSeparator: '.'}
)

func writeCSV(t *testing.T, columns []spreadsheet.Column, dialect spreadsheet.CSVDialect, cells ...spreadsheet.Cell) string {
	var output strings.Builder
	writer, err := spreadsheet.NewCSVWriter(&output, columns, dialect)
	require.NoError(t, err)
	require.NoError(t, writer.WriteRow(cells))
	require.NoError(t, writer.Flush())
	return output.String()
}

func formatCSVField(t *testing.T, cell spreadsheet.Cell) string {
	rows, err := csv.NewReader(strings.NewReader(writeCSV(t, oneColumn, commaDialect, cell))).ReadAll()
	require.NoError(t, err)
	return rows[1][0]
}

// writeWorkbook returns a workbook with cell at A2.
func writeWorkbook(t *testing.T, cell spreadsheet.Cell) *excelize.File {
	var output bytes.Buffer
	writer, err := spreadsheet.NewXLSXWriter(&output, oneColumn, sheetName)
	require.NoError(t, err)
	require.NoError(t, writer.WriteRow([]spreadsheet.Cell{cell}))
	require.NoError(t, writer.Flush())
	require.NoError(t, writer.Close())
	workbook, err := excelize.OpenReader(&output)
	require.NoError(t, err)
	return workbook
}

func readCell(t *testing.T, workbook *excelize.File, options excelize.Options) string {
	value, err := workbook.GetCellValue(sheetName, "A2", options)
	require.NoError(t, err)
	return value
}

func TestCSVStartsWithAByteOrderMarkAndUsesTheDialect(t *testing.T) {
	columns := []spreadsheet.Column{{Title: "Ad"}, {Title: "Saat"}}
	dialect := spreadsheet.CSVDialect{Delimiter: ';', DecimalSeparator: ','}

	actual := writeCSV(t, columns, dialect, spreadsheet.NewText("ışğñü"), spreadsheet.NewHours(90))

	assert.Equal(t, "\uFEFFAd;Saat\r\nışğñü;1,50\r\n", actual)
}

func TestCSVWritesRepeatedChangedAndEmptyCells(t *testing.T) {
	var output strings.Builder
	writer, err := spreadsheet.NewCSVWriter(&output, []spreadsheet.Column{{Title: "A"}, {Title: "B"}}, commaDialect)
	require.NoError(t, err)

	for _, cell := range []spreadsheet.Cell{{}, spreadsheet.NewInteger(0), spreadsheet.NewHours(0), {}} {
		require.NoError(t, writer.WriteRow([]spreadsheet.Cell{spreadsheet.NewText("x"), cell}))
	}
	require.NoError(t, writer.Flush())

	assert.Equal(t, "\uFEFFA,B\r\nx,\r\nx,0\r\nx,0.00\r\nx,\r\n", output.String())
}

func TestCSVRoundsHoursToTwoDecimals(t *testing.T) {
	for minutes, expected := range map[int]string{0: "0.00", 1: "0.02", 20: "0.33", 59: "0.98", 60: "1.00", 2705: "45.08"} {
		assert.Equal(t, expected, formatCSVField(t, spreadsheet.NewHours(minutes)))
	}
}

func TestCSVEscapesTextThatStartsLikeAFormula(t *testing.T) {
	for _, text := range []string{"=1+1", "+Ana", "-Ana", "@Ana", "\t=1+1"} {
		assert.Equal(t, "'"+text, formatCSVField(t, spreadsheet.NewText(text)))
	}
}

func TestCSVQuotesAnIdentifierThatExcelWouldConvert(t *testing.T) {
	for _, text := range []string{"0042", "1E5", "3-4", "1.10", "12:30", "123456789012", "MAR1", "TRUE", "-7", "=A1"} {
		assert.Equal(t, `="`+text+`"`, formatCSVField(t, spreadsheet.NewIdentifier(text)))
	}
}

func TestCSVKeepsQuotesInsideTheStringConstant(t *testing.T) {
	assert.Equal(t, `="0""&A1&"""`, formatCSVField(t, spreadsheet.NewIdentifier(`0"&A1&"`)))
}

func TestCSVLeavesAStableIdentifierBare(t *testing.T) {
	for _, text := range []string{"42", "E-1001", "EMP007"} {
		assert.Equal(t, text, formatCSVField(t, spreadsheet.NewIdentifier(text)))
	}
}

func TestXLSXStoresTextAndIdentifiersAsStrings(t *testing.T) {
	for expected, cell := range map[string]spreadsheet.Cell{
		"0042":  spreadsheet.NewIdentifier("0042"),
		"1E5":   spreadsheet.NewIdentifier("1E5"),
		"=1+1":  spreadsheet.NewText("=1+1"),
		"ışğñü": spreadsheet.NewText("ışğñü"),
	} {
		workbook := writeWorkbook(t, cell)
		cellType, err := workbook.GetCellType(sheetName, "A2")
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
		assert.Equal(t, expected, readCell(t, workbook, excelize.Options{}))
	}
}

func TestXLSXStoresHoursUnrounded(t *testing.T) {
	workbook := writeWorkbook(t, spreadsheet.NewHours(20))

	assert.Equal(t, "0.33", readCell(t, workbook, excelize.Options{}))
	assert.Equal(t, "0.333333333333333", readCell(t, workbook, excelize.Options{RawCellValue: true}))
}

func TestXLSXStoresTheWallClockTimeAsANumber(t *testing.T) {
	instant := time.Date(2026, time.October, 5, 18, 0, 0, 900_000_000, time.FixedZone("", 3*3600))
	workbook := writeWorkbook(t, spreadsheet.NewDateTime(instant))

	assert.Equal(t, "2026-10-05 18:00:00", readCell(t, workbook, excelize.Options{}))
	assert.Equal(t, "46300.75", readCell(t, workbook, excelize.Options{RawCellValue: true}))
}

func TestXLSXFreezesTheHeader(t *testing.T) {
	panes, err := writeWorkbook(t, spreadsheet.NewInteger(1)).GetPanes(sheetName)

	require.NoError(t, err)
	assert.True(t, panes.Freeze)
	assert.Equal(t, 1, panes.YSplit)
}

func TestXLSXRefusesARowPastTheEndOfTheWorksheet(t *testing.T) {
	writer, err := spreadsheet.NewXLSXWriter(io.Discard, oneColumn, sheetName)
	require.NoError(t, err)
	defer writer.Close()

	rowCount := 1
	for ; err == nil; rowCount++ {
		err = writer.WriteRow(nil)
	}

	require.ErrorIs(t, err, spreadsheet.ErrTooManyRows)
	assert.Equal(t, excelize.TotalRows+1, rowCount)
}
