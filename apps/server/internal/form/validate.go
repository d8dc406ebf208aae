package form

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/attachment"
)

const (
	maxTextLength        = 4000
	maxDescriptionLength = 200
	maxLineItemCount     = 100
	// maxNumber keeps the total of every line item of a form exact as a JavaScript number.
	maxNumber = 999_999_999_999
)

// validateValues returns the answers of the filled fields, and an error for each rule that values break.
// testdata/validation_cases.json keeps these rules equal to the app's.
func validateValues(fields []api.FormField, values api.FormValues) (answers, fieldErrors) {
	decoded, errs := answers{}, fieldErrors{}
	for key := range values {
		if !slices.ContainsFunc(fields, func(field api.FormField) bool { return field.Key == key }) {
			errs[key] = codeUnknownField
		}
	}
	photoCount := 0
	for _, field := range fields {
		answer, err := decodeAnswer(field.Type, values[field.Key])
		if err != nil {
			errs[field.Key] = codeInvalid
			continue
		}
		switch answer := answer.(type) {
		case nil:
			if field.Required {
				errs[field.Key] = codeRequired
			}
			continue
		case string:
			errs.add(field.Key, checkString(field, answer))
		case float64:
			errs.add(field.Key, checkNumber(answer))
		case int64:
			errs.add(field.Key, checkNumber(answer))
		case api.FormDateRange:
			errs.add(field.Key, checkDateRange(answer))
		case []uuid.UUID:
			if photoCount += len(answer); photoCount > attachment.MaxPerRecord {
				errs[field.Key] = codeTooMany
			}
		case []api.FormLineItem:
			checkLineItems(errs, field.Key, answer)
		}
		decoded[field.Key] = answer
	}
	return decoded, errs
}

// Each check returns an error code, or an empty string for a valid value.

func checkString(field api.FormField, value string) string {
	switch {
	case field.Type == api.FormFieldTypeDate:
		return checkDate(value)
	case field.Type == api.FormFieldTypeChoice && !slices.Contains(field.Options, value):
		return codeUnknownOption
	default:
		return checkText(value, maxTextLength)
	}
}

func checkText(value string, maxLength int) string {
	switch {
	case strings.TrimSpace(value) == "":
		return codeRequired
	case utf8.RuneCountInString(value) > maxLength:
		return codeTooLong
	default:
		return ""
	}
}

func checkNumber[Number int64 | float64](value Number) string {
	switch {
	case value < 0:
		return codeNegative
	case value > maxNumber:
		return codeTooLarge
	default:
		return ""
	}
}

func checkDate(value string) string {
	if value == "" {
		return codeRequired
	}
	if _, err := time.Parse(time.DateOnly, value); err != nil {
		return codeInvalid
	}
	return ""
}

func checkDateRange(value api.FormDateRange) string {
	code := cmp.Or(checkDate(value.Start), checkDate(value.End))
	if code == "" && value.End < value.Start {
		return codeEndBeforeStart
	}
	return code
}

func checkLineItems(errs fieldErrors, key string, items []api.FormLineItem) {
	if len(items) > maxLineItemCount {
		errs[key] = codeTooMany
		return
	}
	for index, item := range items {
		errs.add(fmt.Sprintf("%s.%d.description", key, index), checkText(item.Description, maxDescriptionLength))
		errs.add(fmt.Sprintf("%s.%d.amount", key, index), checkNumber(item.Amount))
	}
}
