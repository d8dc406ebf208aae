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
	page := query.restrictToDates(selectBroadcastMedia(db, principal))
	if after := query.After; after != nil {
		page = page.Where("(created_at, id) <= (?, ?)", after.Time, after.ID).Where("id <> ? OR position > ?", after.ID, after.Position)
	}
	var items []item
	err := page.Limit(query.RowLimit).Scan(&items).Error
	return items, err
}

func (broadcastSource) listLatestImages(*gorm.DB, access.Principal) ([]item, error) { return nil, nil }

func (broadcastSource) countUnseen(db *gorm.DB, principal access.Principal, seenAt time.Time) (int, error) {
	return platform.CountUpToBadgeLimit(db, selectBroadcastMedia(db, principal).Where("created_at > ? AND sender_id <> ?", seenAt, principal.MemberID))
}

// selectBroadcastMedia selects items in page order. Retraction deletes a broadcast's links, and so its items.
func selectBroadcastMedia(db *gorm.DB, principal access.Principal) *gorm.DB {
	return broadcast.RestrictToReadable(db.Table("broadcasts"), principal).
		Select("'broadcast' AS source, id AS source_id, position, attachment_id, sender_id, created_at, title AS caption").
		Joins(`CROSS JOIN LATERAL (
			SELECT position, attachment_id FROM attachment_links JOIN attachments ON attachments.id = attachment_id
			WHERE record_id = broadcasts.id AND audience_kind = 'broadcast' AND kind IN ('image', 'video')
			ORDER BY position
		) media`).
		Order("created_at DESC, id DESC, position")
}
