package form

import (
	"encoding/json"
	"strings"

	"github.com/google/uuid"

	"awning/internal/api"
)

// An answer is a decoded api.FormValue. Its Go type follows from the type of its field:
//
//	text, choice, date  string
//	number              float64
//	money               int64
//	date_range          api.FormDateRange
//	photo               []uuid.UUID
//	line_items          []api.FormLineItem
type answers map[string]any

// decodeAnswer returns a nil answer for an absent, blank or empty value.
func decodeAnswer(fieldType api.FormFieldType, value api.FormValue) (answer any, err error) {
	if value == nil {
		return nil, nil
	}
	switch fieldType {
	case api.FormFieldTypeNumber:
		return decodeJSON[float64](value)
	case api.FormFieldTypeMoney:
		return decodeJSON[int64](value)
	case api.FormFieldTypeDateRange:
		return decodeJSON[api.FormDateRange](value)
	case api.FormFieldTypePhoto:
		return decodeList[uuid.UUID](value)
	case api.FormFieldTypeLineItems:
		return decodeList[api.FormLineItem](value)
	default:
		typedText, err := decodeJSON[string](value)
		if trimmedText := strings.TrimSpace(typedText); trimmedText != "" {
			return trimmedText, nil
		}
		return nil, err
	}
}

func decodeJSON[Value any](encoded api.FormValue) (Value, error) {
	var value Value
	err := json.Unmarshal(encoded, &value)
	return value, err
}

func decodeList[Item any](encoded api.FormValue) (any, error) {
	items, err := decodeJSON[[]Item](encoded)
	if len(items) == 0 {
		return nil, err
	}
	return items, err
}

func (a answers) encode() (api.FormValues, error) {
	encoded, err := json.Marshal(a)
	if err != nil {
		return nil, err
	}
	return decodeJSON[api.FormValues](encoded)
}

// getTotal returns the sum of all line items, or nil without any.
func (a answers) getTotal() *int64 {
	var allItems []api.FormLineItem
	for _, answer := range a {
		if items, isLineItems := answer.([]api.FormLineItem); isLineItems {
			allItems = append(allItems, items...)
		}
	}
	if len(allItems) == 0 {
		return nil
	}
	return new(sumLineItems(allItems))
}

func (a answers) hasAmounts() bool {
	for _, answer := range a {
		switch answer.(type) {
		case int64, []api.FormLineItem:
			return true
		}
	}
	return false
}

func sumLineItems(items []api.FormLineItem) (total int64) {
	for _, item := range items {
		total += item.Amount
	}
	return total
}
