package database

import (
	"bytes"
	"database/sql/driver"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// UUIDArray binds a slice as one uuid[] parameter, for `id = ANY(?)`. GORM expands a plain slice into one
// parameter for each element, which prepares a new statement for each length.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer, which keeps GORM from expanding ids. pgx encodes them through pgtype.ArrayGetter.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// Dimensions implements pgtype.ArrayGetter.
func (ids UUIDArray) Dimensions() []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(len(ids)), LowerBound: 1}}
}

// Index implements pgtype.ArrayGetter.
func (ids UUIDArray) Index(index int) any { return ids[index] }

// IndexType implements pgtype.ArrayGetter.
func (UUIDArray) IndexType() any { return uuid.UUID{} }

// BuildIDFilter returns a condition that is true when column is one of ids, and that uses a hash table instead of an
// index. When other conditions select the rows, `= ANY(?)` can compare each of them with every ID.
func BuildIDFilter(column string, ids UUIDArray) clause.Expression {
	return gorm.Expr("("+column+" IN (SELECT unnest(?::uuid[]))) IS TRUE", ids)
}

// DeduplicateIDs returns ids sorted and without repeats. The result is never nil.
func DeduplicateIDs(ids []uuid.UUID) []uuid.UUID {
	sorted := append([]uuid.UUID{}, ids...)
	slices.SortFunc(sorted, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return slices.Compact(sorted)
}
