package database

import "github.com/google/uuid"

// CollectIDs returns the IDs that rows refer to, for loading them in one query. It skips a nil reference.
func CollectIDs[Row any](rows []Row, getID func(Row) *uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, row := range rows {
		if id := getID(row); id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

// UnwrapSingle takes the results of a batch function that was given one row, and returns its one item.
func UnwrapSingle[Item any](items []Item, err error) (Item, error) {
	if err != nil {
		var zero Item
		return zero, err
	}
	return items[0], nil
}
