// Package spreadsheet writes CSV that spreadsheet programs open correctly and never evaluate.
package spreadsheet

import (
	"bufio"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaPrefixes start a formula. Some East Asian locales also accept the full-width forms.
const formulaPrefixes = "=+-@＝＋－＠"

// Dialect is the punctuation that the reader's spreadsheet program expects.
type Dialect struct {
	cellSeparator    string
	decimalSeparator string
}

// GetDialect returns semicolon-separated cells for a locale with a decimal comma, and RFC 4180 for any other.
func GetDialect(hasDecimalComma bool) Dialect {
	if hasDecimalComma {
		return Dialect{cellSeparator: ";", decimalSeparator: ","}
	}
	return Dialect{cellSeparator: ",", decimalSeparator: "."}
}

// Cell is one value of a row. The zero Cell is empty.
type Cell struct {
	content  string
	isNumber bool
}

// Text returns a cell that is shown as typed. A value that could start a formula gets a leading apostrophe.
func Text(value string) Cell {
	visible := strings.TrimLeftFunc(value, func(codePoint rune) bool { return unicode.IsSpace(codePoint) || !unicode.IsGraphic(codePoint) })
	if strings.IndexAny(visible, formulaPrefixes) == 0 {
		value = "'" + value
	}
	return Cell{content: value}
}

// Number returns a numeric cell.
func Number(value float64) Cell { return Decimal(strconv.FormatFloat(value, 'f', -1, 64)) }

// Decimal returns a numeric cell from digits with an optional decimal point, which must not be user input.
func Decimal(digits string) Cell { return Cell{content: digits, isNumber: true} }

// Timestamp returns value in UTC, in a format that spreadsheets recognize in every locale.
func Timestamp(value time.Time) Cell { return Cell{content: value.UTC().Format(time.DateTime)} }

// Writer writes rows. Call Flush after the last one.
type Writer struct {
	output  *bufio.Writer
	dialect Dialect
}

// NewWriter returns a writer of one file.
func NewWriter(output io.Writer, dialect Dialect) *Writer {
	writer := &Writer{output: bufio.NewWriter(output), dialect: dialect}
	_, _ = writer.output.WriteString(byteOrderMark) // The empty buffer has room, so this cannot fail.
	return writer
}

// WriteRow appends one row. Unlike encoding/csv it quotes all text, because a program that splits on both
// separators would start a new cell, and so a formula, at the other one.
func (w *Writer) WriteRow(cells ...Cell) error {
	encodedCells := make([]string, len(cells))
	for index, cell := range cells {
		if cell.isNumber {
			encodedCells[index] = strings.Replace(cell.content, ".", w.dialect.decimalSeparator, 1)
		} else if cell.content != "" {
			encodedCells[index] = `"` + strings.ReplaceAll(cell.content, `"`, `""`) + `"`
		}
	}
	_, err := w.output.WriteString(strings.Join(encodedCells, w.dialect.cellSeparator) + "\r\n")
	return err
}

// Flush writes what is buffered.
func (w *Writer) Flush() error { return w.output.Flush() }
