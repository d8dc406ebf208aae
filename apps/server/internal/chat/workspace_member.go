package chat

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/org"
)

// AddMembers is allowed to managers who belong to the workspace and to every admin.
// It returns 400 invalid_input unless each of memberIDs is an active member.
func (s *Service) AddMembers(ctx context.Context, principal access.Principal, workspaceID uuid.UUID, memberIDs []uuid.UUID) (api.Workspace, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if _, err := findListedWorkspace(tx.DB, principal, workspaceID); err != nil {
			return err
		}
		if err := org.CheckActiveMembers(tx.DB, principal.OrgID, "memberIds", memberIDs...); err != nil {
			return err
		}
		return AddWorkspaceMembers(tx, principal.OrgID, workspaceID, memberIDs...)
	})
	if err != nil {
		return api.Workspace{}, err
	}
	return s.GetWorkspace(ctx, principal, workspaceID)
}

// RemoveMember is allowed to managers who belong to the workspace and to every admin. A repeat changes nothing.
func (s *Service) RemoveMember(ctx context.Context, principal access.Principal, workspaceID, memberID uuid.UUID) error {
	return s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if _, err := findListedWorkspace(tx.DB, principal, workspaceID); err != nil {
			return err
		}
		return RemoveWorkspaceMembers(tx, principal.OrgID, workspaceID, memberID)
	})
}

// LeaveWorkspace removes the caller. A workspace without members stays listed for admins.
func (s *Service) LeaveWorkspace(ctx context.Context, principal access.Principal, workspaceID uuid.UUID) error {
	return s.RemoveMember(ctx, principal, workspaceID, principal.MemberID)
}

// AddWorkspaceMembers adds those of memberIDs who do not belong to the workspace yet, and starts their read
// markers at each topic's latest message. It performs no access check, and does nothing for a workspace outside orgID.
func AddWorkspaceMembers(tx *event.Tx, orgID, workspaceID uuid.UUID, memberIDs ...uuid.UUID) error {
	if err := lockWorkspace(tx, orgID, workspaceID); err != nil {
		return err
	}
	var addedIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO workspace_members (workspace_id, org_id, member_id)
		SELECT id, org_id, unnest(?::uuid[]) FROM workspaces WHERE org_id = ? AND id = ?
		ON CONFLICT DO NOTHING RETURNING member_id`, database.UUIDArray(memberIDs), orgID, workspaceID).Scan(&addedIDs).Error
	if err != nil || len(addedIDs) == 0 {
		return err
	}
	err = tx.Exec(`
		INSERT INTO read_markers (member_id, topic_id, org_id, sequence)
		SELECT unnest(?::uuid[]), id, org_id, last_sequence FROM topics WHERE workspace_id = ? AND last_sequence > 0
		ON CONFLICT (member_id, topic_id) DO UPDATE SET sequence = greatest(read_markers.sequence, excluded.sequence)`,
		database.UUIDArray(addedIDs), workspaceID).Error
	if err != nil {
		return err
	}
	tx.EmitAccessChanged(workspaceID, addedIDs...)
	return markWorkspaceUpdated(tx, workspaceID)
}

// RemoveWorkspaceMembers removes those of memberIDs who belong to the workspace. It performs no access check.
func RemoveWorkspaceMembers(tx *event.Tx, orgID, workspaceID uuid.UUID, memberIDs ...uuid.UUID) error {
	if err := lockWorkspace(tx, orgID, workspaceID); err != nil {
		return err
	}
	var removedIDs []uuid.UUID
	err := tx.Raw("DELETE FROM workspace_members WHERE org_id = ? AND workspace_id = ? AND member_id = ANY(?) RETURNING member_id",
		orgID, workspaceID, database.UUIDArray(memberIDs)).Scan(&removedIDs).Error
	if err != nil || len(removedIDs) == 0 {
		return err
	}
	tx.EmitAccessChanged(workspaceID, removedIDs...)
	return markWorkspaceUpdated(tx, workspaceID)
}

// lockWorkspace orders concurrent membership changes, which would otherwise lock member rows in different orders.
func lockWorkspace(tx *event.Tx, orgID, workspaceID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Find(&[]Workspace{}, "org_id = ? AND id = ?", orgID, workspaceID).Error
}
