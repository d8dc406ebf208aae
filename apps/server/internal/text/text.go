// Package text normalizes what users type.
package text

import (
	"strings"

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
