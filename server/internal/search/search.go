// Package search normalises text for sorting and substring search, independently of the database's locale.
package search

import (
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"shiftmark/server/internal/database"
)

// baseLetters covers the lowercase letters that Unicode does not decompose into a base letter and a mark, and the
// typographic apostrophe that phone keyboards insert.
var baseLetters = strings.NewReplacer(
	"ı", "i", "ł", "l", "ø", "o", "đ", "d", "ð", "d", "ħ", "h", "þ", "th", "æ", "ae", "œ", "oe", "’", "'",
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// Fold returns text in lower case, without diacritics and with single spaces. It is the value of sort_name columns.
func Fold(text string) string {
	withoutMarks := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(baseLetters.Replace(cases.Fold().String(withoutMarks))), " ")
}

// MatchPerson returns a GORM scope that keeps the rows of table, which is users or roster_entries or an alias of
// either, whose name, e-mail address or employee number contains term. A blank term keeps every row.
func MatchPerson(table, term string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if strings.TrimSpace(term) == "" {
			return query
		}
		// The expression is that of the index users_search. Only sort_name is stored folded, hence the second pattern.
		text := fmt.Sprintf("(%[1]s.sort_name || ' ' || coalesce(%[1]s.email, '') || ' ' || lower(%[1]s.employee_no))", table)
		condition := query.Session(&gorm.Session{NewDB: true}).Where(text+" LIKE ?", BuildPattern(Fold(term)))
		if Fold(term) != strings.ToLower(strings.TrimSpace(term)) {
			condition = condition.Or(text+" LIKE lower(?)", BuildPattern(term))
		}
		// A rare term is found fastest in that index, and a common one by reading in name order.
		return database.PlanForArguments(query).Where(condition)
	}
}

// BuildPattern returns the LIKE pattern that matches any text containing term, with no wildcard inside term.
func BuildPattern(term string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(term)) + "%"
}
