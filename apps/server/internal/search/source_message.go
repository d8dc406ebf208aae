package search

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/chat"
	"awning/internal/database"
)

// findMessages searches message text and the names of the files that messages carry.
func findMessages(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	var workspaceIDs []uuid.UUID
	err := db.Model(&chat.WorkspaceMember{}).Where("member_id = ? AND org_id = ?", principal.MemberID, principal.OrgID).
		Pluck("workspace_id", &workspaceIDs).Error
	if err != nil || len(workspaceIDs) == 0 {
		return nil, err
	}
	scan := messageScan{db: database.WithCustomPlan(db), query: query, orgID: principal.OrgID, workspaceIDs: workspaceIDs}
	messageIDs, err := scan.findMessageIDs()
	if err != nil || len(messageIDs) == 0 {
		return nil, err
	}
	var results []result
	err = db.Raw(`
		SELECT id, CASE kind WHEN 'file' THEN 'file' ELSE 'message' END AS type, 'message' AS source, id AS source_id,
			sender_id AS author_id, created_at, coalesce(body, '') AS body, topic_id, sequence, attachment_id,
			(SELECT title FROM topics WHERE id = topic_id) AS topic_title
		FROM messages WHERE id = ANY(?)`, database.UUIDArray(messageIDs)).Scan(&results).Error
	return results, err
}
