package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/org"
)

// RegisterMembershipHooks makes workspaces follow the organization: an invite adds a member to them, and the end of
// the membership takes the member out.
func (s *Service) RegisterMembershipHooks(orgs *org.Service) {
	orgs.SetWorkspaces(inviteWorkspaces{})
	s.RegisterRemovalHook(leaveAllWorkspaces)
	s.RegisterRemovalHook(refreshMemberConversations)
	s.RegisterJoinHook(refreshMemberConversations)
}

// inviteWorkspaces implements org.Workspaces.
type inviteWorkspaces struct{}

func (inviteWorkspaces) CheckWorkspaces(db *gorm.DB, orgID uuid.UUID, workspaceIDs []uuid.UUID) error {
	return org.CheckIDsExist(db.Model(&Workspace{}).Where("org_id = ?", orgID), "workspaceIds", workspaceIDs, "is not a workspace of this organization")
}

func (inviteWorkspaces) JoinWorkspaces(tx *event.Tx, orgID, memberID uuid.UUID, workspaceIDs []uuid.UUID) error {
	for _, workspaceID := range database.DeduplicateIDs(workspaceIDs) {
		if err := AddWorkspaceMembers(tx, orgID, workspaceID, memberID); err != nil {
			return err
		}
	}
	return nil
}

func leaveAllWorkspaces(tx *event.Tx, orgID, memberID uuid.UUID) error {
	var workspaceIDs []uuid.UUID
	if err := tx.Model(&WorkspaceMember{}).Where("member_id = ?", memberID).Order("workspace_id").Pluck("workspace_id", &workspaceIDs).Error; err != nil {
		return err
	}
	for _, workspaceID := range workspaceIDs {
		if err := RemoveWorkspaceMembers(tx, orgID, workspaceID, memberID); err != nil {
			return err
		}
	}
	return nil
}
