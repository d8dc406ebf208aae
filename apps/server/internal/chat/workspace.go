package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/pagination"
	"awning/internal/text"
)

// ListWorkspaces returns one page of the workspaces that the caller belongs to.
func (s *Service) ListWorkspaces(ctx context.Context, principal access.Principal, params pagination.Params) (api.WorkspacePage, error) {
	db := s.DB.WithContext(ctx)
	workspaces, nextCursor, err := pagination.FindByID(RestrictToReadable(db, principal, "id"), params, func(workspace Workspace) uuid.UUID { return workspace.ID })
	if err != nil {
		return api.WorkspacePage{}, err
	}
	items, err := presentWorkspaces(db, workspaces)
	return api.WorkspacePage{Items: items, NextCursor: nextCursor}, err
}

// GetWorkspace returns one of the caller's workspaces with its member IDs.
func (s *Service) GetWorkspace(ctx context.Context, principal access.Principal, workspaceID uuid.UUID) (api.Workspace, error) {
	db := s.DB.WithContext(ctx)
	workspace, err := findWorkspace(db, principal, workspaceID)
	if err != nil {
		return api.Workspace{}, err
	}
	items, err := presentWorkspaces(db, []Workspace{workspace})
	if err != nil {
		return api.Workspace{}, err
	}
	items[0].MemberIDs = &[]uuid.UUID{}
	err = db.Model(&WorkspaceMember{}).Where("workspace_id = ?", workspaceID).Order("member_id").Pluck("member_id", items[0].MemberIDs).Error
	return items[0], err
}

// CreateWorkspace creates a workspace of the caller and input.MemberIDs.
func (s *Service) CreateWorkspace(ctx context.Context, principal access.Principal, input api.WorkspaceInput) (api.Workspace, error) {
	name, err := text.CleanName("name", input.Name)
	if err != nil {
		return api.Workspace{}, err
	}
	workspace := Workspace{ID: uuid.New(), OrgID: principal.OrgID, Name: name, CreatedBy: principal.MemberID, CreatedAt: s.Clock.Now(), Version: 1}
	memberIDs := database.DeduplicateIDs(append(input.MemberIDs, principal.MemberID))
	err = s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if err := org.CheckActiveMembers(tx.DB, principal.OrgID, "memberIds", memberIDs...); err != nil {
			return err
		}
		if err := tx.Create(&workspace).Error; err != nil {
			return err
		}
		tx.Emit(eventWorkspaceUpdated, workspace.ID, getWorkspaceAudience(workspace.ID))
		return tx.Exec("INSERT INTO workspace_members (workspace_id, org_id, member_id) SELECT ?, ?, unnest(?::uuid[])",
			workspace.ID, workspace.OrgID, database.UUIDArray(memberIDs)).Error
	})
	if err != nil {
		return api.Workspace{}, err
	}
	return s.GetWorkspace(ctx, principal, workspace.ID)
}

func findWorkspace(db *gorm.DB, principal access.Principal, workspaceID uuid.UUID) (Workspace, error) {
	var workspace Workspace
	err := RestrictToReadable(db, principal, "id").Take(&workspace, "id = ?", workspaceID).Error
	return workspace, err
}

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
