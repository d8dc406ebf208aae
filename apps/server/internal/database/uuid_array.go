package database

import (
	"bytes"
	"database/sql/driver"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray binds a slice as one uuid[] parameter, for `id = ANY(?)`. GORM expands a plain slice into one
// parameter for each element, which prepares a new statement for each length.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// DeduplicateIDs returns ids sorted and without repeats. The result is never nil.
func DeduplicateIDs(ids []uuid.UUID) []uuid.UUID {
	sorted := append([]uuid.UUID{}, ids...)
	slices.SortFunc(sorted, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return slices.Compact(sorted)
}
