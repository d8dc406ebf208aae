package search

import (
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/broadcast"
)

// findBroadcasts searches the titles and bodies of the broadcasts that the caller sent or received.
func findBroadcasts(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	return query.findPage(broadcast.RestrictToReadable(db.Table("broadcasts"), principal).
		Select("id, 'broadcast' AS type, 'broadcast' AS source, id AS source_id, sender_id AS author_id, created_at, title, body"))
}
