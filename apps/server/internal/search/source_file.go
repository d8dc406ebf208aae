package search

import (
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/broadcast"
	"awning/internal/task"
)

// findAttachedFiles searches the names of the files on tasks, their comments and broadcasts.
// Each file is one result, whose source is one of the readable records that link it.
func findAttachedFiles(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	readableTask := task.RestrictToReadable(db.Table("tasks"), principal).Select("1").Where("id = audience_id")
	readableBroadcast := broadcast.RestrictToReadable(db.Table("broadcasts"), principal).Select("1").Where("id = audience_id")
	return query.findPage(db.Table("attachments").
		Select("id, 'file' AS type, source, source_id, uploader_id AS author_id, created_at, id AS attachment_id").
		Joins(`CROSS JOIN LATERAL (
			SELECT audience_kind AS source, audience_id AS source_id FROM attachment_links
			WHERE attachment_id = attachments.id
				AND CASE audience_kind WHEN 'task' THEN (?) WHEN 'broadcast' THEN (?) END IS NOT NULL
			LIMIT 1
		) link`, readableTask, readableBroadcast).
		Where("org_id = ? AND kind = 'file' AND completed_at IS NOT NULL", principal.OrgID))
}
