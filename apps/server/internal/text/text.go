// Package text normalizes what users type.
package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"awning/internal/apperror"
)

// CleanName collapses the whitespace of a single-line value. A blank value is 400 invalid_input on field.
func CleanName(field, value string) (string, error) {
	name := strings.Join(strings.Fields(value), " ")
	if name == "" {
		return "", apperror.InvalidField(field, "must not be blank")
	}
	return name, nil
}

// Truncate returns the first maxLength code points of value, followed by an ellipsis when it was longer.
func Truncate(value string, maxLength int) string {
	codePoints := []rune(value)
	if len(codePoints) <= maxLength {
		return value
	}
	return string(codePoints[:maxLength]) + "…"
}

var combiningDiacritics = &unicode.RangeTable{R16: []unicode.Range16{{Lo: 0x0300, Hi: 0x036f, Stride: 1}}}

// NormalizeForSearch joins values and removes case, accents and width variants. Search columns and queries both use it.
func NormalizeForSearch(values ...string) string {
	decomposed := norm.NFKD.String(strings.Join(values, " "))
	unaccented := strings.Map(func(codePoint rune) rune {
		if unicode.Is(combiningDiacritics, codePoint) {
			return -1
		}
		return codePoint
	}, decomposed)
	return strings.TrimSpace(norm.NFC.String(cases.Fold().String(unaccented)))
}
