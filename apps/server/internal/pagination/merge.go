package pagination

import (
	"bytes"
	"cmp"
)

// CompareNewestFirst orders keys as FindNewestFirst does, for merging the rows of several queries.
func CompareNewestFirst(a, b Key) int {
	return cmp.Or(b.Time.Compare(a.Time), bytes.Compare(b.ID[:], a.ID[:]))
}

// DecodeOptionalCursor is DecodeCursor for a parameter that is nil on the first page.
func DecodeOptionalCursor[RowKey any](cursor *string) (*RowKey, error) {
	if cursor == nil {
		return nil, nil
	}
	key, err := DecodeCursor[RowKey](*cursor)
	return &key, err
}

// CutPage returns the first limit of the ordered rows, and the next cursor when more rows follow.
func CutPage[Row, RowKey any](rows []Row, limit int, getKey func(Row) RowKey) ([]Row, *string, error) {
	if len(rows) <= limit {
		return rows, nil, nil
	}
	nextCursor, err := EncodeCursor(getKey(rows[limit-1]))
	return rows[:limit], &nextCursor, err
}
