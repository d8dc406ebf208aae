package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/text"
)

// CheckTeams returns 400 invalid_input unless each of teamIDs is a team of orgID that is not deleted.
func CheckTeams(db *gorm.DB, orgID uuid.UUID, teamIDs []uuid.UUID) error {
	return checkIDsExist(db.Model(&Team{}).Where("org_id = ? AND deleted_at IS NULL", orgID), "teamIds", teamIDs, "is not a team of this organization")
}

// ListTeams returns one page of the caller's organization.
func (s *Service) ListTeams(ctx context.Context, principal access.Principal, params pagination.Params) (api.TeamPage, error) {
	db := s.DB.WithContext(ctx)
	teams, nextCursor, err := pagination.FindByID(db.Where("org_id = ?", principal.OrgID), params, func(team Team) uuid.UUID { return team.ID })
	if err != nil {
		return api.TeamPage{}, err
	}
	items, err := presentTeams(db, teams)
	return api.TeamPage{Items: items, NextCursor: nextCursor}, err
}

// CreateTeam returns 409 duplicate_name when a team has the name.
func (s *Service) CreateTeam(ctx context.Context, principal access.Principal, input api.TeamInput) (api.Team, error) {
	name, err := text.CleanName("name", input.Name)
	if err != nil {
		return api.Team{}, err
	}
	team := Team{ID: uuid.New(), OrgID: principal.OrgID, Name: name, Version: 1}
	err = s.Events.Transact(ctx, team.OrgID, func(tx *event.Tx) error {
		tx.Emit(eventTeamUpdated, team.ID, audience.ForOrg(team.OrgID))
		return convertDuplicateName(tx.Create(&team).Error)
	})
	return presentTeam(team), err
}

func convertDuplicateName(err error) error {
	if apperror.IsUniqueViolation(err) {
		return apperror.Conflict("duplicate_name", "name is already in use")
	}
	return err
}

func replaceTeams(tx *event.Tx, member Member, teamIDs []uuid.UUID) error {
	if err := CheckTeams(tx.DB, member.OrgID, teamIDs); err != nil {
		return err
	}
	if err := tx.Delete(&TeamMember{}, "member_id = ?", member.ID).Error; err != nil {
		return err
	}
	return tx.Exec("INSERT INTO team_members (member_id, org_id, team_id) SELECT ?, ?, unnest(?::uuid[])",
		member.ID, member.OrgID, database.UUIDArray(database.DeduplicateIDs(teamIDs))).Error
}

func presentTeam(team Team) api.Team {
	return api.Team{ID: team.ID, Name: team.Name, DeletedAt: team.DeletedAt, Version: team.Version}
}

func presentTeams(_ *gorm.DB, teams []Team) ([]api.Team, error) {
	items := make([]api.Team, len(teams))
	for index, team := range teams {
		items[index] = presentTeam(team)
	}
	return items, nil
}
