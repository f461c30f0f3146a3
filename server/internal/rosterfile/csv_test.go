package rosterfile_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"shiftmark/server/api"
	"shiftmark/server/internal/rosterfile"
)

const (
	headerLine = "Name,Email,Employee number\n"
	cleanFile  = headerLine + "Ayşe Işık,ayse@example.com,0042\nJosé Muñoz,jose@example.com,E-7\n"
)

var cleanValues = [][3]string{{"Ayşe Işık", "ayse@example.com", "0042"}, {"José Muñoz", "jose@example.com", "E-7"}}

func parseRows(t *testing.T, content string) []api.RosterRow {
	t.Helper()
	rows, err := rosterfile.Parse([]byte(content))
	require.Nil(t, err)
	return rows
}

func parseValidValues(t *testing.T, content string) [][3]string {
	t.Helper()
	var values [][3]string
	for _, row := range parseRows(t, content) {
		require.Nil(t, row.Problem, "row %d", row.RowNumber)
		values = append(values, [3]string{row.FullName, row.Email, row.EmployeeNo})
	}
	return values
}

func parseProblem(t *testing.T, content string) api.FileProblem {
	t.Helper()
	_, err := rosterfile.Parse([]byte(content))
	require.NotNil(t, err)
	return err.Problem
}

func buildFile(rowCount int) string {
	var content strings.Builder
	content.WriteString(headerLine)
	for index := range rowCount {
		fmt.Fprintf(&content, "Person %d,p%d@example.com,%d\n", index, index, index)
	}
	return content.String()
}

func TestVariantsOfAFileGiveTheSameValues(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanFile, ",", "\t"))
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":              cleanFile,
		"semicolons":         strings.ReplaceAll(cleanFile, ",", ";"),
		"separator line":     "sep=;\n" + strings.ReplaceAll(cleanFile, ",", ";"),
		"UTF-16 with tabs":   utf16File,
		"byte-order mark":    "\uFEFF" + strings.Replace(cleanFile, "Name", `"Name"`, 1),
		"CRLF":               strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanFile, "\n", "\r"),
		"upper-case header":  strings.Replace(cleanFile, headerLine, "NAME,E-MAIL,EMPLOYEE_NO\n", 1),
		"title":              "Staff list, October\nName\n\n" + cleanFile,
		"empty rows":         strings.ReplaceAll(cleanFile, "\n", "\n\n,,\n , ,\n"),
		"blank columns":      "," + strings.ReplaceAll(strings.ReplaceAll(cleanFile, ",", ",,"), "\n", ",\n,"),
		"padded cells":       strings.ReplaceAll(cleanFile, ",", "\u00A0, "),
		"repeated header":    strings.Replace(cleanFile, "José", headerLine+"José", 1),
		"string constant":    strings.Replace(cleanFile, "0042", `="0042"`, 1),
		"quoted constant":    strings.Replace(cleanFile, "0042", `"=""0042"""`, 1),
		"apostrophe":         strings.Replace(cleanFile, "0042", "'0042", 1),
		"upper-case address": strings.Replace(cleanFile, "ayse@example.com", "Ayse@EXAMPLE.com", 1),
		"decomposed accents": strings.Replace(cleanFile, "é", "e\u0301", 1),
		"other column order": "Team,Employee number,Email,Name\nA,0042,ayse@example.com,Ayşe Işık\n,E-7,jose@example.com,José Muñoz",
		"quoted semicolons":  "\"Name\";\"Email\";\"ID\"\n\"Ayşe Işık\";\"ayse@example.com\";\"0042\"\nJosé Muñoz;jose@example.com;E-7",
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, cleanValues, parseValidValues(t, content)) })
	}
}

func TestHeadersOfEveryLanguageAreRecognised(t *testing.T) {
	for _, header := range []string{
		"Full name;Work e-mail;Employee #",
		"Nombre completo;Correo electrónico;N.º de empleado",
		"Name;E-Mail-Adresse;Personal-Nr.",
		"ADI SOYADI;E-POSTA;SİCİL NO",
	} {
		assert.Equal(t, cleanValues[:1], parseValidValues(t, header+"\nAyşe Işık;ayse@example.com;0042"), header)
	}
}

func TestNamePartsAreJoined(t *testing.T) {
	for _, content := range []string{
		"Last name,First name,Email,ID\nIşık,Ayşe",
		"Nombre,Apellidos,Correo,Matrícula\nAyşe,Işık",
		"Nombre,Primer apellido,Segundo apellido,Correo,Matrícula\nAyşe,Işık,",
		"Name,Vorname,E-Mail,Personalnummer\nIşık,Ayşe",
		"Ad,Soyad,E-posta,Sicil no\nAyşe,Işık",
	} {
		assert.Equal(t, cleanValues[:1], parseValidValues(t, content+",ayse@example.com,0042"), content)
	}
}

func TestSpecificTitlesWinOverGeneralOnes(t *testing.T) {
	content := "ID,Name,Email,Work email,Employee number\n1,Ayşe Işık,home@example.com,ayse@example.com,0042"

	assert.Equal(t, cleanValues[:1], parseValidValues(t, content))
}

func TestWholeNumberExportedAsAFloatLosesItsDecimalPoint(t *testing.T) {
	rows := parseRows(t, headerLine+"Ana,a@example.com,1042.0\nBen,b@example.com,7.10\n")

	assert.Equal(t, []string{"1042", "7.10"}, []string{rows[0].EmployeeNo, rows[1].EmployeeNo})
}

func TestRowsAreNumberedAsInASpreadsheet(t *testing.T) {
	rows := parseRows(t, "Staff\n\nName,Email,ID,Note\nAna,a@example.com,1,\"two\n\nlines\"\n\nBen,b@example.com,2\n")

	assert.Equal(t, []int{4, 6}, []int{rows[0].RowNumber, rows[1].RowNumber})
}

func TestFileProblemsNameTheirCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected api.FileProblem
	}{
		"empty":       {"", api.FileProblem{Kind: "no_header"}},
		"no header":   {"Ana,a@example.com,1\n", api.FileProblem{Kind: "no_header"}},
		"only header": {headerLine, api.FileProblem{Kind: "no_rows"}},
		"XLS":         {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", api.FileProblem{Kind: "unreadable"}},
		"Latin-1":     {cleanFile + "Mu\xF1oz,m@example.com,9\n", api.FileProblem{Kind: "encoding", RowNumber: new(4)}},
		"NUL":         {"N\x00a\x00m\x00e\x00", api.FileProblem{Kind: "encoding", RowNumber: new(1)}},
		"unclosed quote": {
			headerLine + "\"Ana,a@example.com,1\nBen,b@example.com,2\n", api.FileProblem{Kind: "unreadable", RowNumber: new(2)},
		},
		"missing column": {
			"Staff\n\"Name\";\"Email\"\n\"Ana\";\"a@example.com\"\n",
			api.FileProblem{Kind: "missing_column", RowNumber: new(2), Column: new(api.RosterColumnEmployeeNo)},
		},
		"repeated column": {
			"Name,Email,E-mail,ID\n", api.FileProblem{Kind: "duplicate_column", RowNumber: new(1), Column: new(api.RosterColumnEmail)},
		},
		"too many rows":  {buildFile(rosterfile.MaxRowCount + 1), api.FileProblem{Kind: "too_many_rows"}},
		"too many cells": {strings.Repeat(strings.Repeat(",", 9999)+"\n", 401), api.FileProblem{Kind: "too_large"}},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, testCase.expected, parseProblem(t, testCase.content)) })
	}
}

func TestFileAtTheRowLimitIsRead(t *testing.T) {
	assert.Len(t, parseRows(t, buildFile(rosterfile.MaxRowCount)), rosterfile.MaxRowCount)
}

func TestRowProblemsNameTheirCause(t *testing.T) {
	for line, expected := range map[string]api.RosterRowProblem{
		",a@example.com,1":                            "missing_name",
		"#N/A,a@example.com,1":                        "invalid_name",
		strings.Repeat("ş", 101) + ",a@example.com,1": "invalid_name",
		"Ana,,1":                            "missing_email",
		"Ana,a@example,1":                   "invalid_email",
		"Ana,a@example.com b@example.com,1": "invalid_email",
		"Ana,a@example.com":                 "missing_employee_no",
		"Ana,a@example.com,1.23457E+11":     "invalid_employee_no",
		"Ruiz, Ana,a@example.com,1":         "extra_cells",
	} {
		row := parseRows(t, headerLine+line)[0]
		assert.Equal(t, api.RosterOutcomeInvalid, row.Outcome, line)
		assert.Equal(t, &expected, row.Problem, line)
	}
}

func TestRepeatOfAnIdenticalRowIsInvalidAndTheFirstStays(t *testing.T) {
	rows := parseRows(t, headerLine+"Ana,a@example.com,1\nAna,A@example.com,1\n")

	assert.Nil(t, rows[0].Problem)
	assert.Equal(t, new(api.RosterRowProblemDuplicateEmail), rows[1].Problem)
}

func TestContradictingRowsAreBothInvalidAndNameEachOther(t *testing.T) {
	for line, expected := range map[string]api.RosterRowProblem{
		"Ben,a@example.com,2": "duplicate_email",
		"Ben,b@example.com,1": "duplicate_employee_no",
	} {
		rows := parseRows(t, headerLine+"Ana,a@example.com,1\n"+line)
		for index, row := range rows {
			assert.Equal(t, &expected, row.Problem)
			assert.Equal(t, &rows[1-index].RowNumber, row.ConflictingRowNumber)
		}
	}
}
