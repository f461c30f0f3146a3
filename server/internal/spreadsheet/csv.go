package spreadsheet

import (
	"bufio"
	"encoding/csv"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8 instead of the system's code page.
	byteOrderMark   = "\uFEFF"
	formulaPrefixes = "=+-@\t\r"
	csvBufferBytes  = 64 << 10
)

var (
	// Excel shows a number of 12 or more digits in scientific notation.
	stableIdentifierPattern = regexp.MustCompile(`^([1-9]\d{0,10}$|\pL)`)
	// Excel converts these words, in English, Spanish, German or Turkish, to a date (MAR1) or a boolean.
	convertedWordPattern = regexp.MustCompile(`(?i)^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic|` +
		`mär|mrz|mai|okt|dez|oca|şub|n[iİ]s|haz|tem|ağu|eyl|ek[iİ]|kas|ara|true|fals|verdadero|wahr|doğru|yanlış)`)
)

// CSVDialect holds the separators that a spreadsheet program expects in a locale.
type CSVDialect struct {
	Delimiter        rune
	DecimalSeparator byte
}

type csvWriter struct {
	writer           *csv.Writer
	decimalSeparator byte
	// fields holds the formatted cells of previousCells. Most cells of a report repeat the one above.
	fields        []string
	previousCells []Cell
}

// NewCSVWriter starts a UTF-8 file with a header row.
func NewCSVWriter(output io.Writer, columns []Column, dialect CSVDialect) (Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	writer := csv.NewWriter(bufio.NewWriterSize(output, csvBufferBytes))
	writer.Comma, writer.UseCRLF = dialect.Delimiter, true
	titles := make([]string, len(columns))
	for index, column := range columns {
		titles[index] = column.Title
	}
	return &csvWriter{
		writer:           writer,
		decimalSeparator: dialect.DecimalSeparator,
		fields:           make([]string, len(columns)),
		previousCells:    make([]Cell, len(columns)),
	}, writer.Write(titles)
}

func (w *csvWriter) WriteRow(cells []Cell) error {
	for index, cell := range cells {
		if cell != w.previousCells[index] {
			w.fields[index], w.previousCells[index] = w.formatCell(cell), cell
		}
	}
	return w.writer.Write(w.fields)
}

func (w *csvWriter) Flush() error {
	w.writer.Flush()
	return w.writer.Error()
}

func (*csvWriter) Close() error {
	return nil
}

func (w *csvWriter) formatCell(cell Cell) string {
	switch cell.kind {
	case kindText:
		return escapeFormula(cell.text)
	case kindIdentifier:
		return quoteIdentifier(cell.text)
	case kindInteger:
		return strconv.Itoa(cell.number)
	case kindHours:
		return w.formatHours(cell.number)
	case kindDate:
		return cell.instant.Format(time.DateOnly)
	case kindDateTime:
		return cell.instant.Format(time.DateTime)
	default:
		return ""
	}
}

func (w *csvWriter) formatHours(minutes int) string {
	hundredths := (minutes*100 + minutesPerHour/2) / minutesPerHour
	digits := strconv.AppendInt(make([]byte, 0, 16), int64(hundredths/100), 10)
	return string(append(digits, w.decimalSeparator, '0'+byte(hundredths/10%10), '0'+byte(hundredths%10)))
}

func escapeFormula(text string) string {
	if strings.IndexByte(formulaPrefixes, text[0]) >= 0 {
		return "'" + text
	}
	return text
}

// quoteIdentifier writes text that Excel would convert as the string constant ="text". CSV quotes do not prevent the
// conversion. Other text stays bare, for payroll programs that read the file directly.
func quoteIdentifier(text string) string {
	if stableIdentifierPattern.MatchString(text) && !convertedWordPattern.MatchString(text) {
		return text
	}
	return `="` + strings.ReplaceAll(text, `"`, `""`) + `"`
}
