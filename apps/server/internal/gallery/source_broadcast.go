package gallery

import (
	"time"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/broadcast"
	"awning/internal/platform"
)

// broadcastSource is the images and videos of the broadcasts that the caller sent or received.
// A broadcast has no location and no workspace.
type broadcastSource struct{}

func (broadcastSource) listItems(db *gorm.DB, principal access.Principal, query pageQuery) ([]item, error) {
	if query.LocationID != nil || query.Channel != nil || query.WorkspaceID != nil {
		return nil, nil
	}
	page := query.restrictToDates(selectForEachBroadcast(db, principal, selectBroadcastMedia(db).Order("position"))).
		Order("created_at DESC, id DESC, position")
	if after := query.After; after != nil {
		page = page.Where("(created_at, id) <= (?, ?)", after.Time, after.ID).Where("id <> ? OR position > ?", after.ID, after.Position)
	}
	var items []item
	err := page.Limit(query.RowLimit).Scan(&items).Error
	return items, err
}

func (broadcastSource) listLatestImages(*gorm.DB, access.Principal) ([]item, error) { return nil, nil }

func (broadcastSource) countUnseen(db *gorm.DB, principal access.Principal, seenAt time.Time) (int, error) {
	// Without an order, PostgreSQL can start from the links and skip the broadcasts that have none.
	media := selectForEachBroadcast(db, principal, selectBroadcastMedia(db))
	return platform.CountUpToBadgeLimit(db, media.Where("created_at > ? AND sender_id <> ?", seenAt, principal.MemberID))
}

// selectBroadcastMedia starts a subquery for selectForEachBroadcast. Retraction deletes a broadcast's links, and so its items.
func selectBroadcastMedia(db *gorm.DB) *gorm.DB {
	return db.Table("attachment_links links").Select("position, attachment_id").Joins("JOIN attachments ON attachments.id = attachment_id").
		Where("links.org_id = broadcasts.org_id AND record_id = broadcasts.id AND audience_kind = 'broadcast' AND kind IN ('image', 'video')")
}

// selectForEachBroadcast selects the rows of media as items, for each broadcast that the caller can read.
func selectForEachBroadcast(db *gorm.DB, principal access.Principal, media *gorm.DB) *gorm.DB {
	return broadcast.RestrictToReadable(db.Table("broadcasts"), principal).
		Select("'broadcast' AS source, id AS source_id, position, attachment_id, sender_id, created_at, title AS caption").
		Joins("CROSS JOIN LATERAL (?) media", media)
}
