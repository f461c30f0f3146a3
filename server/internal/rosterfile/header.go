package rosterfile

import (
	"slices"
	"strings"
	"unicode"

	"shiftmark/server/api"
	"shiftmark/server/internal/search"
)

type titleKind int

const (
	titleFullName titleKind = iota
	// titleName is the full name, or the part that a neighbouring first-name or last-name column lacks.
	titleName
	titleFirstName
	titleLastName
	titleSecondLastName
	titleEmployee
	titleWorkEmail
	titleEmail
	titleEmployeeNo
	titleID
)

// titleSynonyms lists column titles in English, Spanish, German and Turkish. Case, accents and punctuation are ignored.
var titleSynonyms = map[titleKind][]string{
	titleFullName: {
		"full name", "employee name", "staff name", "name surname", "name and surname",
		"nombre completo", "nombre y apellidos", "nombre y apellido", "apellidos y nombre", "nombre del empleado",
		"vollständiger Name", "Vor- und Nachname", "Name, Vorname", "Mitarbeitername",
		"ad soyad", "adı soyadı", "ad ve soyad", "isim soyisim", "tam ad", "personel adı", "çalışan adı",
	},
	titleName:      {"name", "nombre", "nombres", "ad", "adı", "isim"},
	titleFirstName: {"first name", "given name", "forename", "nombre de pila", "Vorname"},
	titleLastName: {
		"last name", "surname", "family name", "apellido", "apellidos", "primer apellido", "apellido 1", "apellido paterno",
		"Nachname", "Familienname", "soyad", "soyadı", "soyisim",
	},
	titleSecondLastName: {"segundo apellido", "apellido 2", "apellido materno"},
	titleEmployee:       {"employee", "empleado", "trabajador", "Mitarbeiter", "personel", "çalışan"},
	titleWorkEmail: {
		"work e-mail", "work e-mail address", "e-mail (work)", "business e-mail", "company e-mail",
		"correo de trabajo", "correo corporativo",
		"dienstliche E-Mail", "geschäftliche E-Mail", "E-Mail (geschäftlich)", "iş e-postası", "kurumsal e-posta",
	},
	titleEmail: {
		"e-mail", "e-mail address", "mail", "employee e-mail", "correo", "correo electrónico", "dirección de correo",
		"dirección de correo electrónico", "E-Mail-Adresse", "Mailadresse", "e-posta", "e-posta adresi", "e-mail adresi", "mail adresi",
	},
	titleEmployeeNo: {
		"employee number", "employee no", "employee nr", "employee num", "employee #", "employee id", "employee code", "emp no", "emp id",
		"staff number", "staff no", "staff id", "personnel number", "personnel no", "payroll number", "payroll no", "payroll id",
		"número de empleado", "número empleado", "núm. de empleado", "núm. empleado", "n.º de empleado", "n.º empleado", "n° de empleado",
		"n° empleado", "código de empleado", "id de empleado", "id empleado", "matrícula", "legajo",
		"Personalnummer", "Personalnr", "Pers.-Nr.", "Mitarbeiternummer", "Mitarbeiternr", "Mitarbeiter-ID",
		"sicil", "sicil no", "sicil numarası", "personel no", "personel numarası", "personel kodu", "çalışan no", "çalışan numarası",
	},
	titleID: {"id", "number", "número", "Nummer", "numara"},
}

// layouts lists, for each column, the combinations of titles that can supply it. The first one present is used.
var layouts = []struct {
	column       api.RosterColumn
	combinations [][]titleKind
}{
	{api.RosterColumnFullName, [][]titleKind{
		{titleFullName},
		{titleFirstName, titleLastName, titleSecondLastName},
		{titleFirstName, titleLastName},
		{titleName, titleLastName, titleSecondLastName},
		{titleName, titleLastName},
		{titleFirstName, titleName},
		{titleName},
		{titleEmployee},
	}},
	{api.RosterColumnEmail, [][]titleKind{{titleWorkEmail}, {titleEmail}}},
	{api.RosterColumnEmployeeNo, [][]titleKind{{titleEmployeeNo}, {titleID}}},
}

var kindsByTitle = indexTitles()

// header is the header row, with the indexes of the cells that make up each column.
type header struct {
	sourceRow
	cellIndexes map[api.RosterColumn][]int
}

func parseHeader(row sourceRow) (header, *Error) {
	indexesByKind := map[titleKind][]int{}
	for index, cell := range row.cells {
		if kind, isKnown := kindsByTitle[normaliseTitle(cell)]; isKnown {
			indexesByKind[kind] = append(indexesByKind[kind], index)
		}
	}
	// A single known word can be the title of the list.
	if len(indexesByKind) < 2 {
		return header{}, newError(api.FileProblemKindNoHeader)
	}

	result := header{sourceRow: row, cellIndexes: map[api.RosterColumn][]int{}}
	for _, layout := range layouts {
		combinationIndex := slices.IndexFunc(layout.combinations, func(kinds []titleKind) bool {
			return !slices.ContainsFunc(kinds, func(kind titleKind) bool { return indexesByKind[kind] == nil })
		})
		if combinationIndex < 0 {
			return header{}, newColumnError(api.FileProblemKindMissingColumn, row.number, layout.column)
		}
		for _, kind := range layout.combinations[combinationIndex] {
			if len(indexesByKind[kind]) > 1 {
				return header{}, newColumnError(api.FileProblemKindDuplicateColumn, row.number, layout.column)
			}
			result.cellIndexes[layout.column] = append(result.cellIndexes[layout.column], indexesByKind[kind][0])
		}
	}
	return result, nil
}

func (h header) extractRow(row sourceRow) api.RosterRow {
	getValue := func(column api.RosterColumn) string {
		var parts []string
		for _, index := range h.cellIndexes[column] {
			if index < len(row.cells) && row.cells[index] != "" {
				parts = append(parts, row.cells[index])
			}
		}
		return strings.Join(parts, " ")
	}
	return api.RosterRow{
		RowNumber:  row.number,
		FullName:   getValue(api.RosterColumnFullName),
		Email:      strings.ToLower(getValue(api.RosterColumnEmail)),
		EmployeeNo: cleanEmployeeNo(getValue(api.RosterColumnEmployeeNo)),
	}
}

func indexTitles() map[string]titleKind {
	kinds := map[string]titleKind{}
	for kind, titles := range titleSynonyms {
		for _, title := range titles {
			kinds[normaliseTitle(title)] = kind
		}
	}
	return kinds
}

// normaliseTitle keeps the number sign, which distinguishes "Employee #" from "Employee".
func normaliseTitle(title string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) || character == '#' {
			return character
		}
		return -1
	}, search.Fold(title))
}

func newColumnError(kind api.FileProblemKind, rowNumber int, column api.RosterColumn) *Error {
	return &Error{Problem: api.FileProblem{Kind: kind, RowNumber: &rowNumber, Column: &column}}
}
