package gallery

import (
	"time"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/platform"
)

// messageSource is the image and video messages of the caller's workspaces. Its queries read one index range for each
// of those workspaces, so their cost does not depend on the messages that the caller cannot read.
type messageSource struct{}

// isMediaMessage repeats the predicate of the partial indexes, which PostgreSQL matches only against literals.
const isMediaMessage = "kind IN ('image', 'video') AND deleted_at IS NULL"

const locationSampleRowCount = 8

func (messageSource) listItems(db *gorm.DB, principal access.Principal, query pageQuery) ([]item, error) {
	media := query.restrictToDates(selectWorkspaceMedia(db)).Order("created_at DESC, id DESC").Limit(query.RowLimit)
	if query.LocationID != nil {
		media = media.Where("location_id = ?", query.LocationID)
	}
	if query.Channel != nil {
		// IS TRUE keeps the subquery a hashed filter. As a join, it would discard the index order.
		media = media.Where("(location_id IN (SELECT id FROM locations WHERE org_id = ? AND channel = ?)) IS TRUE", principal.OrgID, query.Channel)
	}
	if query.After != nil {
		media = media.Where("(created_at, id) < (?, ?)", query.After.Time, query.After.ID)
	}
	page := selectForEachWorkspace(db, principal, media).Order("media.created_at DESC, media.id DESC").Limit(query.RowLimit)
	if query.WorkspaceID != nil {
		page = page.Where("membership.workspace_id = ?", query.WorkspaceID)
	}
	return loadMessageItems(db, page)
}

// listLatestImages looks for a readable image among the newest few of each location. Only when there is none does it
// read the location's range in each of the caller's workspaces.
func (messageSource) listLatestImages(db *gorm.DB, principal access.Principal) ([]item, error) {
	selectNewestImages := func(rowCount int) *gorm.DB {
		return db.Table("messages").Select("workspace_id, created_at, id").
			Where(isMediaMessage + " AND kind = 'image' AND location_id = locations.id").Order("created_at DESC, id DESC").Limit(rowCount)
	}
	return loadMessageItems(db, db.Raw(`
		WITH readable AS MATERIALIZED (@workspaces)
		SELECT coalesce(
			(SELECT id FROM (@sample) sample WHERE (workspace_id IN (TABLE readable)) IS TRUE ORDER BY created_at DESC, id DESC LIMIT 1),
			(SELECT id FROM readable CROSS JOIN LATERAL (@newest) newest ORDER BY created_at DESC, id DESC LIMIT 1)
		) AS id
		FROM locations WHERE org_id = @orgID`,
		map[string]any{
			"workspaces": selectMemberships(db, principal).Select("membership.workspace_id"),
			"sample":     selectNewestImages(locationSampleRowCount),
			"newest":     selectNewestImages(1).Where("workspace_id = readable.workspace_id"),
			"orgID":      principal.OrgID,
		}))
}

func (messageSource) countUnseen(db *gorm.DB, principal access.Principal, seenAt time.Time) (int, error) {
	media := selectWorkspaceMedia(db).Where("created_at > ? AND sender_id <> ?", seenAt, principal.MemberID).
		Order("created_at DESC").Limit(platform.MaxBadgeCount)
	return platform.CountUpToBadgeLimit(db, selectForEachWorkspace(db, principal, media))
}

// selectWorkspaceMedia starts a subquery for selectForEachWorkspace.
func selectWorkspaceMedia(db *gorm.DB) *gorm.DB {
	return db.Table("messages").Select("created_at, id").Where(isMediaMessage + " AND workspace_id = membership.workspace_id")
}

// selectForEachWorkspace concatenates the rows of media for each of the caller's workspaces.
func selectForEachWorkspace(db *gorm.DB, principal access.Principal, media *gorm.DB) *gorm.DB {
	return selectMemberships(db, principal).Select("media.*").Joins("CROSS JOIN LATERAL (?) media", media)
}

// selectMemberships leaves out direct conversations, which have memberships and no row in workspaces.
func selectMemberships(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Table("workspace_members membership").Joins("JOIN workspaces ON workspaces.id = membership.workspace_id").
		Where("membership.member_id = ? AND membership.org_id = ?", principal.MemberID, principal.OrgID)
}

// loadMessageItems loads the messages named by the id column of selection.
func loadMessageItems(db, selection *gorm.DB) ([]item, error) {
	var items []item
	err := db.Raw(`
		SELECT 'message' AS source, id AS source_id, attachment_id, sender_id, created_at, body AS caption,
			location_id, workspace_id, topic_id, sequence
		FROM messages WHERE id = ANY(ARRAY(SELECT id FROM (?) selection))`, selection).Scan(&items).Error
	return items, err
}
