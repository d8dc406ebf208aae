// Package pagination implements the keyset cursors of list routes.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/apperror"
)

const defaultLimit = 50

// Params are the query parameters of a list route.
type Params struct {
	Cursor *string
	Limit  *int
}

// Key is the position of a row in a list. Time is zero in a list ordered by ID.
type Key struct {
	Time time.Time `json:"time,omitzero"`
	ID   uuid.UUID `json:"id"`
}

// GetLimit returns the requested page size or the default.
func GetLimit(limit *int) int {
	if limit == nil {
		return defaultLimit
	}
	return *limit
}

// FindByID loads one page of query in ascending ID order, and returns its rows and the next cursor.
func FindByID[Row any](query *gorm.DB, params Params, getID func(Row) uuid.UUID) ([]Row, *string, error) {
	return Find(query.Order("id"), params,
		func(query *gorm.DB, key Key) *gorm.DB { return query.Where("id > ?", key.ID) },
		func(row Row) Key { return Key{ID: getID(row)} })
}

// FindNewestFirst loads one page of query in descending order of timeColumn and idColumn.
func FindNewestFirst[Row any](query *gorm.DB, params Params, timeColumn, idColumn string, getKey func(Row) Key) ([]Row, *string, error) {
	return Find(query.Order(timeColumn+" DESC, "+idColumn+" DESC"), params,
		func(query *gorm.DB, key Key) *gorm.DB {
			return query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", key.Time, key.ID)
		}, getKey)
}

// Find loads one page of an ordered query. startAfter restricts the query to the rows that follow a key.
func Find[Row, RowKey any](query *gorm.DB, params Params, startAfter func(*gorm.DB, RowKey) *gorm.DB, getKey func(Row) RowKey) ([]Row, *string, error) {
	if params.Cursor != nil {
		key, err := DecodeCursor[RowKey](*params.Cursor)
		if err != nil {
			return nil, nil, err
		}
		query = startAfter(query, key)
	}
	limit := GetLimit(params.Limit)
	var rows []Row
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	return CutPage(rows, limit, getKey)
}

// EncodeCursor returns key as an opaque cursor.
func EncodeCursor(key any) (string, error) {
	encoded, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor reverses EncodeCursor. A malformed cursor is 400 invalid_input.
func DecodeCursor[RowKey any](cursor string) (RowKey, error) {
	var key RowKey
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, apperror.InvalidField("cursor", "is not a nextCursor of this list")
	}
	return key, nil
}
