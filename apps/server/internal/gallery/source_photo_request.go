package gallery

import (
	"time"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/platform"
)

// photoRequestSource is the answers to photo requests. An admin reads all of them, a sender those to their own
// requests, and a recipient those of their location. An answer has no workspace.
type photoRequestSource struct{}

func (photoRequestSource) listItems(db *gorm.DB, principal access.Principal, query pageQuery) ([]item, error) {
	if query.WorkspaceID != nil {
		return nil, nil
	}
	answers := selectReadableAnswers(db, principal, func(answers *gorm.DB) *gorm.DB {
		// The extra row is the answer at the cursor, which may have no photo left.
		answers = query.restrictToDates(answers).Limit(query.RowLimit + 1)
		if query.LocationID != nil {
			answers = answers.Where("location_id = ?", query.LocationID)
		}
		if query.Channel != nil {
			answers = answers.Where("(location_id IN (SELECT id FROM locations WHERE org_id = ? AND channel = ?)) IS TRUE", principal.OrgID, query.Channel)
		}
		if query.After != nil {
			answers = answers.Where("(created_at, id) <= (?, ?)", query.After.Time, query.After.ID)
		}
		return answers
	})
	page := selectAnswerPhotos(db, answers)
	if after := query.After; after != nil {
		page = page.Where("id <> ? OR position > ?", after.ID, after.Position)
	}
	var items []item
	err := page.Order("created_at DESC, id DESC, position").Limit(query.RowLimit).Scan(&items).Error
	return items, err
}

func (photoRequestSource) listLatestImages(db *gorm.DB, principal access.Principal) ([]item, error) {
	answers := selectReadableAnswers(db, principal, func(answers *gorm.DB) *gorm.DB {
		return db.Table("locations").Select("latest.*").Where("locations.org_id = ?", principal.OrgID).
			Joins("CROSS JOIN LATERAL (?) latest", answers.Where("location_id = locations.id").Limit(1))
	})
	var items []item
	err := selectAnswerPhotos(db, answers).Where("position = 0").Scan(&items).Error
	return items, err
}

func (photoRequestSource) countUnseen(db *gorm.DB, principal access.Principal, seenAt time.Time) (int, error) {
	answers := selectReadableAnswers(db, principal, func(answers *gorm.DB) *gorm.DB {
		return answers.Where("created_at > ? AND member_id <> ?", seenAt, principal.MemberID).Limit(platform.MaxBadgeCount)
	})
	return platform.CountUpToBadgeLimit(db, selectAnswerPhotos(db, answers))
}

// selectReadableAnswers applies restrict to each index range that the caller can read, newest first, and joins the results.
func selectReadableAnswers(db *gorm.DB, principal access.Principal, restrict func(answers *gorm.DB) *gorm.DB) *gorm.DB {
	selectRange := func(condition string, values ...any) *gorm.DB {
		return restrict(db.Table("photo_response_entries entries").Select("id, request_id, location_id, member_id, note, created_at").
			Where("kind = 'photos'").Where(condition, values...).Order("created_at DESC, id DESC"))
	}
	if principal.HasRole(api.RoleAdmin) {
		return selectRange("org_id = ?", principal.OrgID)
	}
	return db.Raw("(?) UNION (?)",
		selectRange("requester_id = ?", database.HideFromPlanner(principal.MemberID, "uuid")),
		selectRange(`location_id = (SELECT location_id FROM members WHERE id = ?) AND (
			SELECT true FROM photo_requests JOIN broadcast_receipts receipts USING (broadcast_id)
			WHERE photo_requests.id = entries.request_id AND receipts.member_id = ?)`, principal.MemberID, principal.MemberID))
}

func selectAnswerPhotos(db, answers *gorm.DB) *gorm.DB {
	return db.Table("(?) answers", answers).
		Select(`'photo_request' AS source, id AS source_id, position, attachment_id, member_id AS sender_id, created_at,
			nullif(note, '') AS caption, location_id, request_id AS photo_request_id`).
		Joins(`CROSS JOIN LATERAL (
			SELECT position, attachment_id FROM attachment_links WHERE record_id = answers.id AND audience_kind = 'photo_response'
			ORDER BY position
		) photos`)
}
