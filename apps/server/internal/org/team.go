package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/text"
)

// CheckTeams returns 400 invalid_input unless each of teamIDs is a team of orgID that is not deleted.
func CheckTeams(db *gorm.DB, orgID uuid.UUID, teamIDs []uuid.UUID) error {
	return CheckIDsExist(restrictToLive(db.Model(&Team{}), orgID), "teamIds", teamIDs, "is not a team of this organization")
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
	err = s.transactWithOrgLock(ctx, team.OrgID, func(tx *event.Tx) error {
		if err := tx.Create(&team).Error; err != nil {
			return convertDuplicateName(err)
		}
		tx.Emit(eventTeamUpdated, team.ID, audience.ForOrg(team.OrgID))
		return addTeamMembers(tx, team, getIDs(input.MemberIDs))
	})
	return presentTeam(team), err
}

// UpdateTeam returns 409 duplicate_name when another team has the name.
func (s *Service) UpdateTeam(ctx context.Context, principal access.Principal, teamID uuid.UUID, changes api.TeamChanges) (api.Team, error) {
	return s.changeTeam(ctx, principal.OrgID, teamID, func(tx *event.Tx, team *Team) error {
		if err := applyName(&team.Name, changes.Name); err != nil {
			return err
		}
		if err := removeTeamMembers(tx, *team, getIDs(changes.RemoveMemberIDs)); err != nil {
			return err
		}
		return addTeamMembers(tx, *team, getIDs(changes.AddMemberIDs))
	})
}

// DeleteTeam empties a team and frees its name.
func (s *Service) DeleteTeam(ctx context.Context, principal access.Principal, teamID uuid.UUID) (api.Team, error) {
	return s.changeTeam(ctx, principal.OrgID, teamID, func(tx *event.Tx, team *Team) error {
		team.DeletedAt = new(s.Clock.Now())
		return changeMembersBySQL(tx, team.OrgID, "DELETE FROM team_members WHERE team_id = ? RETURNING member_id", team.ID)
	})
}

// changeTeam stores what change does to a team that is not deleted.
func (s *Service) changeTeam(ctx context.Context, orgID, teamID uuid.UUID, change func(tx *event.Tx, team *Team) error) (api.Team, error) {
	team, err := changeLiveRow(ctx, s, orgID, teamID, eventTeamUpdated, change)
	return presentTeam(team), err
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
