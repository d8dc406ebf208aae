package form

import (
	"maps"
	"net/http"
	"slices"
	"strings"

	"awning/internal/apperror"
)

// The app has its own wording for each code, and computes the same ones before it submits.
const (
	codeRequired       = "required"
	codeInvalid        = "invalid"
	codeNegative       = "negative"
	codeTooLarge       = "too_large"
	codeTooLong        = "too_long"
	codeTooMany        = "too_many"
	codeEndBeforeStart = "end_before_start"
	codeUnknownOption  = "unknown_option"
	codeUnknownField   = "unknown_field"
)

// fieldErrors maps the path of each invalid input to its code.
type fieldErrors map[string]string

// add records code unless it is empty.
func (e fieldErrors) add(path, code string) {
	if code != "" {
		e[path] = code
	}
}

// toError returns 400 invalid_input, or nil without errors.
func (e fieldErrors) toError() error {
	if len(e) == 0 {
		return nil
	}
	err := apperror.New(http.StatusBadRequest, "invalid_input", "invalid fields: %s", strings.Join(slices.Sorted(maps.Keys(e)), ", "))
	err.Fields = e
	return err
}
