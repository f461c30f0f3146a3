package rosterfile_test

import (
	"archive/zip"
	"bytes"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"shiftmark/server/api"
)

var cleanSheet = [][]any{
	{"Name", "Email", "Employee number"},
	{"Ayşe Işık", "ayse@example.com", "0042"},
	{"José Muñoz", "jose@example.com", "E-7"},
}

// buildWorkbook returns a workbook whose worksheets are named Sheet1, Sheet2 and so on.
func buildWorkbook(t testing.TB, sheets ...[][]any) *excelize.File {
	workbook := excelize.NewFile()
	for sheetIndex, rows := range sheets {
		sheetName := "Sheet" + strconv.Itoa(sheetIndex+1)
		_, err := workbook.NewSheet(sheetName)
		require.NoError(t, err)
		for rowIndex, row := range rows {
			require.NoError(t, workbook.SetSheetRow(sheetName, "A"+strconv.Itoa(rowIndex+1), &row))
		}
	}
	return workbook
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) string {
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func TestWorkbookGivesTheSameValuesAsCSV(t *testing.T) {
	assert.Equal(t, cleanValues, parseValidValues(t, encodeWorkbook(t, buildWorkbook(t, cleanSheet))))
}

func TestWorkbookRowsKeepTheirNumbers(t *testing.T) {
	rows := parseRows(t, encodeWorkbook(t, buildWorkbook(t, [][]any{{"Staff"}, {}, cleanSheet[0], {}, cleanSheet[1]})))

	assert.Equal(t, 5, rows[0].RowNumber)
}

func TestNumberFormatSuppliesLeadingZeros(t *testing.T) {
	workbook := buildWorkbook(t, [][]any{cleanSheet[0], {"Ayşe Işık", "ayse@example.com", 42}})
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("0000")})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", "C2", "C2", styleID))

	assert.Equal(t, cleanValues[:1], parseValidValues(t, encodeWorkbook(t, workbook)))
}

func TestWorksheetsWithoutARosterAreSkipped(t *testing.T) {
	workbook := buildWorkbook(t, [][]any{{"Instructions"}}, cleanSheet[:1], cleanSheet)

	assert.Equal(t, cleanValues, parseValidValues(t, encodeWorkbook(t, workbook)))
}

func TestHiddenWorksheetIsSkipped(t *testing.T) {
	workbook := buildWorkbook(t, cleanSheet, cleanSheet[:2])
	require.NoError(t, workbook.SetSheetVisible("Sheet2", false))

	assert.Equal(t, cleanValues, parseValidValues(t, encodeWorkbook(t, workbook)))
}

func TestTwoRosterWorksheetsAreAmbiguous(t *testing.T) {
	actual := parseProblem(t, encodeWorkbook(t, buildWorkbook(t, cleanSheet, cleanSheet)))

	assert.Equal(t, api.FileProblemKindSeveralSheets, actual.Kind)
}

func TestTruncatedWorkbookIsUnreadable(t *testing.T) {
	content := encodeWorkbook(t, buildWorkbook(t, cleanSheet))

	assert.Equal(t, api.FileProblemKindUnreadable, parseProblem(t, content[:len(content)/2]).Kind)
}

func TestWorkbookThatExpandsHugelyIsRefused(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	part, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = part.Write(make([]byte, 41<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	assert.Equal(t, api.FileProblemKindTooLarge, parseProblem(t, content.String()).Kind)
}
