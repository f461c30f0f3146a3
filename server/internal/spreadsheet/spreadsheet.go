// Package spreadsheet writes a table of typed cells as CSV or XLSX, so that spreadsheet programs show each value
// unchanged and evaluate no user text.
package spreadsheet

import "time"

const minutesPerHour = 60

// Writer writes the rows below the header.
type Writer interface {
	WriteRow(cells []Cell) error
	// Flush completes the file. No row can follow.
	Flush() error
	// Close releases temporary resources, whether or not the file is complete.
	Close() error
}

// Column describes the header of one column.
type Column struct {
	Title string
	// MinWidth is the width of the longest usual value, in characters.
	MinWidth int
}

type cellKind int

const (
	kindEmpty cellKind = iota
	kindText
	kindIdentifier
	kindInteger
	kindHours
	kindDate
	kindDateTime
	kindCount
)

// Cell is a typed value. The zero value is an empty cell.
type Cell struct {
	kind    cellKind
	text    string
	number  int
	instant time.Time
}

// NewText returns a cell that is never evaluated as a formula.
func NewText(text string) Cell {
	if text == "" {
		return Cell{}
	}
	return Cell{kind: kindText, text: text}
}

// NewIdentifier returns a text cell that is also never converted to a number or a date, such as 0042 or 3-4.
func NewIdentifier(text string) Cell {
	return Cell{kind: kindIdentifier, text: text}
}

// NewInteger returns a numeric cell.
func NewInteger(number int) Cell {
	return Cell{kind: kindInteger, number: number}
}

// NewHours returns a numeric cell that shows minutes, which must not be negative, as hours with two decimals.
func NewHours(minutes int) Cell {
	return Cell{kind: kindHours, number: minutes}
}

// NewDate returns a date cell.
func NewDate(date time.Time) Cell {
	return Cell{kind: kindDate, instant: date}
}

// NewDateTime returns a cell with the wall-clock time of instant in its own location, to the second.
func NewDateTime(instant time.Time) Cell {
	return Cell{kind: kindDateTime, instant: instant.Truncate(time.Second)}
}
