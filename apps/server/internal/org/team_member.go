package org

import (
	"github.com/google/uuid"

	"awning/internal/database"
	"awning/internal/event"
)

func addTeamMembers(tx *event.Tx, team Team, memberIDs []uuid.UUID) error {
	if err := CheckActiveMembers(tx.DB, team.OrgID, "memberIds", memberIDs...); err != nil {
		return err
	}
	return changeMembersBySQL(tx, team.OrgID,
		"INSERT INTO team_members (team_id, org_id, member_id) SELECT ?, ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING RETURNING member_id",
		team.ID, team.OrgID, database.UUIDArray(memberIDs))
}

func removeTeamMembers(tx *event.Tx, team Team, memberIDs []uuid.UUID) error {
	return changeMembersBySQL(tx, team.OrgID,
		"DELETE FROM team_members WHERE team_id = ? AND member_id = ANY(?) RETURNING member_id", team.ID, database.UUIDArray(memberIDs))
}

// replaceTeams makes member belong to exactly those of teamIDs that are not deleted.
func replaceTeams(tx *event.Tx, member Member, teamIDs []uuid.UUID) error {
	if err := tx.Delete(&TeamMember{}, "member_id = ?", member.ID).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO team_members (member_id, org_id, team_id)
		SELECT ?, org_id, id FROM teams WHERE org_id = ? AND id = ANY(?) AND deleted_at IS NULL`,
		member.ID, member.OrgID, database.UUIDArray(teamIDs)).Error
}
