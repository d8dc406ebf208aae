package clock

import (
	"fmt"
	"time"

	"awning/internal/apperror"
)

// The bounds keep every stored time encodable as RFC 3339.
const (
	minYear = 2000
	maxYear = 2999
)

// CheckYear returns 400 invalid_input on field unless value, a time from a client, is within the bounds.
// A past time is valid: a queued write can arrive late.
func CheckYear(field string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return apperror.InvalidField(field, fmt.Sprintf("must be between the years %d and %d", minYear, maxYear))
	}
	return nil
}
