package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/pagination"
)

// CheckActiveMembers returns 400 invalid_input on field unless each of memberIDs is an active member of orgID.
func CheckActiveMembers(db *gorm.DB, orgID uuid.UUID, field string, memberIDs ...uuid.UUID) error {
	return CheckIDsExist(db.Model(&Member{}).Where("org_id = ? AND active", orgID), field, memberIDs, "is not an active member")
}

// ListMembers returns one page of the caller's organization.
func (s *Service) ListMembers(ctx context.Context, principal access.Principal, includeInactive bool, params pagination.Params) (api.MemberPage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("org_id = ? AND (active OR ?)", principal.OrgID, includeInactive)
	members, nextCursor, err := pagination.FindByID(query, params, func(member Member) uuid.UUID { return member.ID })
	if err != nil {
		return api.MemberPage{}, err
	}
	items, err := presentMembers(db, members)
	return api.MemberPage{Items: items, NextCursor: nextCursor}, err
}

func getMember(db *gorm.DB, orgID, memberID uuid.UUID) (api.Member, error) {
	var member Member
	if err := db.Take(&member, "org_id = ? AND id = ?", orgID, memberID).Error; err != nil {
		return api.Member{}, err
	}
	return database.UnwrapSingle(presentMembers(db, []Member{member}))
}

func presentMembers(db *gorm.DB, members []Member) ([]api.Member, error) {
	var memberIDs database.UUIDArray
	for _, member := range members {
		memberIDs = append(memberIDs, member.ID)
	}
	var teamMembers []TeamMember
	if err := db.Where("member_id = ANY(?)", memberIDs).Find(&teamMembers).Error; err != nil {
		return nil, err
	}
	teamIDsByMember := map[uuid.UUID][]uuid.UUID{}
	for _, teamMember := range teamMembers {
		teamIDsByMember[teamMember.MemberID] = append(teamIDsByMember[teamMember.MemberID], teamMember.TeamID)
	}

	items := make([]api.Member, len(members))
	for index, member := range members {
		items[index] = api.Member{
			ID:          member.ID,
			OrgID:       member.OrgID,
			UserID:      member.UserID,
			DisplayName: member.DisplayName,
			Role:        member.Role,
			TeamIDs:     database.DeduplicateIDs(teamIDsByMember[member.ID]),
			LocationID:  member.LocationID,
			Active:      member.Active,
			Version:     member.Version,
		}
	}
	return items, nil
}
