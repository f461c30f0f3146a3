package rosterfile

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"shiftmark/server/api"
	"shiftmark/server/internal/textinput"
)

// The limits of the API's Name, Email and EmployeeNo, in characters.
const (
	maxNameLength       = 100
	maxEmailLength      = 254
	maxEmployeeNoLength = 32
)

var (
	// invisibleCharacters arrive with text that is pasted from a web page or a mail.
	invisibleCharacters = strings.NewReplacer("\u200B", "", "\u200E", "", "\u200F", "", "\uFEFF", "", "\u00AD", "")
	// errorValuePattern matches the result of a failed formula, such as #N/A, #REF! or #NAME?.
	errorValuePattern = regexp.MustCompile(`^#(N/[AD]|NV|YOK|[¡¿]?[\p{Lu}/0]+[!?])$`)
	// scientificNotationPattern matches a long number whose last digits a spreadsheet program has dropped.
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
	wholeFloatPattern         = regexp.MustCompile(`^([1-9]\d*)\.0$`)
)

// cleanCell normalises Unicode and white space, and unwraps the string constant ="0042".
func cleanCell(cell string) string {
	cell = strings.TrimSpace(cell)
	if len(cell) >= len(`=""`) && strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) {
		cell = strings.ReplaceAll(cell[len(`="`):len(cell)-1], `""`, `"`)
	}
	return strings.Join(strings.Fields(norm.NFC.String(invisibleCharacters.Replace(cell))), " ")
}

// cleanEmployeeNo removes the apostrophe with which people keep leading zeros, and the .0 that a program appends when
// it exports whole numbers as floating-point numbers.
func cleanEmployeeNo(text string) string {
	return wholeFloatPattern.ReplaceAllString(strings.TrimLeft(text, "' "), "$1")
}

func validateRow(row api.RosterRow, hasExtraCells bool) api.RosterRow {
	switch {
	case hasExtraCells:
		markInvalid(&row, api.RosterRowProblemExtraCells)
	case row.FullName == "":
		markInvalid(&row, api.RosterRowProblemMissingName)
	case !isValidText(row.FullName, maxNameLength):
		markInvalid(&row, api.RosterRowProblemInvalidName)
	case row.Email == "":
		markInvalid(&row, api.RosterRowProblemMissingEmail)
	case !isValidEmail(row.Email):
		markInvalid(&row, api.RosterRowProblemInvalidEmail)
	case row.EmployeeNo == "":
		markInvalid(&row, api.RosterRowProblemMissingEmployeeNo)
	case !isValidText(row.EmployeeNo, maxEmployeeNoLength) || scientificNotationPattern.MatchString(row.EmployeeNo):
		markInvalid(&row, api.RosterRowProblemInvalidEmployeeNo)
	}
	// An invalid value is returned to the client, and can be of any length.
	row.FullName = truncateText(row.FullName, maxNameLength)
	row.Email = truncateText(row.Email, maxEmailLength)
	row.EmployeeNo = truncateText(row.EmployeeNo, maxEmployeeNoLength)
	return row
}

func isValidText(text string, maxLength int) bool {
	return utf8.RuneCountInString(text) <= maxLength && !strings.ContainsFunc(text, unicode.IsControl) &&
		!errorValuePattern.MatchString(text)
}

func isValidEmail(email string) bool {
	_, err := textinput.ParseEmail("email", email)
	_, domain, _ := strings.Cut(email, "@")
	return err == nil && strings.Contains(domain, ".") && isValidText(email, maxEmailLength)
}

func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength]) + "…"
}

// markDuplicates invalidates the valid rows that share an e-mail address or an employee number. Of identical rows the
// first stays valid. Rows that contradict each other are all invalid, because the file does not say which is right.
func markDuplicates(rows []api.RosterRow) {
	firstIndexesByEmail, firstIndexesByEmployeeNo := map[string]int{}, map[string]int{}
	markConflict := func(firstIndexes map[string]int, value string, index int, problem api.RosterRowProblem) {
		firstIndex, isRepeated := firstIndexes[value]
		if !isRepeated {
			firstIndexes[value] = index
			return
		}
		first, row := &rows[firstIndex], &rows[index]
		markDuplicate(row, problem, first.RowNumber)
		if row.FullName != first.FullName || row.Email != first.Email || row.EmployeeNo != first.EmployeeNo {
			markDuplicate(first, problem, row.RowNumber)
		}
	}
	for index, row := range rows {
		if row.Problem == nil {
			markConflict(firstIndexesByEmail, row.Email, index, api.RosterRowProblemDuplicateEmail)
			markConflict(firstIndexesByEmployeeNo, row.EmployeeNo, index, api.RosterRowProblemDuplicateEmployeeNo)
		}
	}
}

func markDuplicate(row *api.RosterRow, problem api.RosterRowProblem, conflictingRowNumber int) {
	if row.Problem == nil {
		markInvalid(row, problem)
		row.ConflictingRowNumber = &conflictingRowNumber
	}
}

func markInvalid(row *api.RosterRow, problem api.RosterRowProblem) {
	row.Outcome, row.Problem = api.RosterOutcomeInvalid, &problem
}
