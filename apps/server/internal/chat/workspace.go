package chat

import (
	"context"
	"slices"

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
	return listWorkspacePage(db, RestrictToReadable(db, principal, "id"), params)
}

// ListOrgWorkspaces returns one page of every workspace of the caller's organization, without any message.
func (s *Service) ListOrgWorkspaces(ctx context.Context, principal access.Principal, params pagination.Params) (api.WorkspacePage, error) {
	db := s.DB.WithContext(ctx)
	page, err := listWorkspacePage(db, db.Where("org_id = ?", principal.OrgID), params)
	for index := range page.Items {
		page.Items[index].LastMessage = nil
	}
	return page, err
}

func listWorkspacePage(db, query *gorm.DB, params pagination.Params) (api.WorkspacePage, error) {
	workspaces, nextCursor, err := pagination.FindByID(query, params, func(workspace Workspace) uuid.UUID { return workspace.ID })
	if err != nil {
		return api.WorkspacePage{}, err
	}
	items, err := presentWorkspaces(db, workspaces)
	return api.WorkspacePage{Items: items, NextCursor: nextCursor}, err
}

// GetWorkspace returns a workspace with its member IDs. An admin who does not belong to it gets no message.
func (s *Service) GetWorkspace(ctx context.Context, principal access.Principal, workspaceID uuid.UUID) (api.Workspace, error) {
	db := s.DB.WithContext(ctx)
	workspace, err := findListedWorkspace(db, principal, workspaceID)
	if err != nil {
		return api.Workspace{}, err
	}
	items, err := presentWorkspaces(db, []Workspace{workspace})
	if err != nil {
		return api.Workspace{}, err
	}
	memberIDs := []uuid.UUID{}
	err = db.Model(&WorkspaceMember{}).Where("workspace_id = ?", workspaceID).Order("member_id").Pluck("member_id", &memberIDs).Error
	items[0].MemberIDs = &memberIDs
	if !slices.Contains(memberIDs, principal.MemberID) {
		items[0].LastMessage = nil
	}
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

// RenameWorkspace is allowed to managers who belong to the workspace and to every admin.
func (s *Service) RenameWorkspace(ctx context.Context, principal access.Principal, workspaceID uuid.UUID, typedName string) (api.Workspace, error) {
	name, err := text.CleanName("name", typedName)
	if err != nil {
		return api.Workspace{}, err
	}
	err = s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		workspace, err := findListedWorkspace(tx.DB, principal, workspaceID)
		if err != nil {
			return err
		}
		if err := tx.Model(&workspace).Update("name", name).Error; err != nil {
			return err
		}
		return markWorkspaceUpdated(tx, workspaceID)
	})
	if err != nil {
		return api.Workspace{}, err
	}
	return s.GetWorkspace(ctx, principal, workspaceID)
}

func markWorkspaceUpdated(tx *event.Tx, workspaceID uuid.UUID) error {
	tx.Emit(eventWorkspaceUpdated, workspaceID, getWorkspaceAudience(workspaceID))
	return tx.Exec("UPDATE workspaces SET version = version + 1 WHERE id = ?", workspaceID).Error
}

// findListedWorkspace returns a workspace whose name and members the caller can see: any for an admin,
// otherwise one that they belong to. It grants no access to topics or messages.
func findListedWorkspace(db *gorm.DB, principal access.Principal, workspaceID uuid.UUID) (Workspace, error) {
	if !principal.HasRole(api.RoleAdmin) {
		return findWorkspace(db, principal, workspaceID)
	}
	var workspace Workspace
	err := db.Take(&workspace, "org_id = ? AND id = ?", principal.OrgID, workspaceID).Error
	return workspace, err
}

func findWorkspace(db *gorm.DB, principal access.Principal, workspaceID uuid.UUID) (Workspace, error) {
	var workspace Workspace
	err := RestrictToReadable(db, principal, "id").Take(&workspace, "id = ?", workspaceID).Error
	return workspace, err
}
