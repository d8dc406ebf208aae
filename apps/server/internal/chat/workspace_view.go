package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/database"
)

type workspaceSummary struct {
	MemberCount   int
	LastMessageID uuid.UUID
}

func presentWorkspaces(db *gorm.DB, workspaces []Workspace) ([]api.Workspace, error) {
	var workspaceIDs database.UUIDArray
	for _, workspace := range workspaces {
		workspaceIDs = append(workspaceIDs, workspace.ID)
	}
	var summaries []workspaceSummary
	err := db.Raw(`
		SELECT (SELECT count(*) FROM workspace_members WHERE workspace_id = w.id) AS member_count,
			(SELECT last_message_id FROM topics WHERE workspace_id = w.id AND last_message_id IS NOT NULL
				ORDER BY last_message_at DESC LIMIT 1) AS last_message_id
		FROM unnest(?::uuid[]) WITH ORDINALITY AS w (id, position) ORDER BY position`, workspaceIDs).Scan(&summaries).Error
	if err != nil {
		return nil, err
	}
	var lastMessageIDs []uuid.UUID
	for _, summary := range summaries {
		lastMessageIDs = append(lastMessageIDs, summary.LastMessageID)
	}
	lastMessages, err := loadMessages(db, lastMessageIDs)
	if err != nil {
		return nil, err
	}

	items := make([]api.Workspace, len(workspaces))
	for index, workspace := range workspaces {
		items[index] = api.Workspace{
			ID:          workspace.ID,
			Name:        workspace.Name,
			CreatedBy:   workspace.CreatedBy,
			CreatedAt:   workspace.CreatedAt,
			MemberCount: summaries[index].MemberCount,
			LastMessage: lastMessages[summaries[index].LastMessageID],
			Version:     workspace.Version,
		}
	}
	return items, nil
}
