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

// CheckActiveMembers returns 400 invalid_input on field unless each of memberIDs is an active member of orgID.
func CheckActiveMembers(db *gorm.DB, orgID uuid.UUID, field string, memberIDs ...uuid.UUID) error {
	return checkIDsExist(db.Model(&Member{}).Where("org_id = ? AND active", orgID), field, memberIDs, "is not an active member")
}

func checkIDsExist(query *gorm.DB, field string, ids []uuid.UUID, reason string) error {
	distinctIDs := database.DeduplicateIDs(ids)
	var rowCount int64
	if err := query.Where("id = ANY(?)", database.UUIDArray(distinctIDs)).Count(&rowCount).Error; err != nil {
		return err
	}
	if int(rowCount) != len(distinctIDs) {
		return apperror.InvalidField(field, reason)
	}
	return nil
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

// UpdateMember changes the role, teams or location of an active member. It returns 409 last_admin.
func (s *Service) UpdateMember(ctx context.Context, principal access.Principal, memberID uuid.UUID, changes api.MemberChanges) (api.Member, error) {
	err := s.changeMember(ctx, principal.OrgID, memberID, func(tx *event.Tx, member *Member) error {
		if changes.Role != nil {
			member.Role = *changes.Role
		}
		if changes.LocationID.IsNull() {
			member.LocationID = nil
		} else if changes.LocationID.IsSpecified() {
			member.LocationID = new(changes.LocationID.MustGet())
			if err := CheckLocation(tx.DB, member.OrgID, *member.LocationID); err != nil {
				return err
			}
		}
		if changes.TeamIDs != nil {
			return replaceTeams(tx, *member, *changes.TeamIDs)
		}
		return nil
	})
	if err != nil {
		return api.Member{}, err
	}
	return getMember(s.DB.WithContext(ctx), principal.OrgID, memberID)
}

// RemoveMember ends a member's access and closes their sockets. It returns 409 last_admin.
func (s *Service) RemoveMember(ctx context.Context, principal access.Principal, memberID uuid.UUID) error {
	return s.changeMember(ctx, principal.OrgID, memberID, func(tx *event.Tx, member *Member) error {
		member.Active = false
		tx.EmitAccessChanged(member.OrgID, member.ID)
		if err := tx.Model(member).Update("active", false).Error; err != nil {
			return err
		}
		if err := replaceTeams(tx, *member, nil); err != nil {
			return err
		}
		return s.RunRemovalHooks(tx, member.OrgID, member.ID)
	})
}

// changeMember stores what change does to an active member, unless no admin would remain.
func (s *Service) changeMember(ctx context.Context, orgID, memberID uuid.UUID, change func(tx *event.Tx, member *Member) error) error {
	return s.Events.Transact(ctx, orgID, func(tx *event.Tx) error {
		// Lock the organization so that two concurrent changes cannot each remove the other admin.
		if err := tx.Clauses(database.ForUpdate).Take(&Org{}, "id = ?", orgID).Error; err != nil {
			return err
		}
		var member Member
		if err := tx.Take(&member, "org_id = ? AND id = ? AND active", orgID, memberID).Error; err != nil {
			return err
		}
		if err := change(tx, &member); err != nil {
			return err
		}
		member.Version++
		if err := tx.Select("*").Updates(&member).Error; err != nil {
			return err
		}
		var adminCount int64
		if err := tx.Model(&Member{}).Where("org_id = ? AND active AND role = ?", orgID, api.RoleAdmin).Count(&adminCount).Error; err != nil {
			return err
		}
		if adminCount == 0 {
			return apperror.Conflict("last_admin", "member %s is the last admin", memberID)
		}
		tx.Emit(eventMemberUpdated, member.ID, audience.ForOrg(orgID))
		return nil
	})
}

// addMember creates the membership, or reactivates a former one with its history.
func (s *Service) addMember(tx *event.Tx, orgID, userID uuid.UUID, typedDisplayName string, role api.Role) (memberID uuid.UUID, err error) {
	displayName, err := text.CleanName("displayName", typedDisplayName)
	if err != nil {
		return uuid.Nil, err
	}
	var memberIDs []uuid.UUID
	err = tx.Raw(`
		INSERT INTO members (id, org_id, user_id, display_name, role, active, version) VALUES (?, ?, ?, ?, ?, true, 1)
		ON CONFLICT (org_id, user_id) DO UPDATE
		SET display_name = excluded.display_name, role = excluded.role, active = true, version = members.version + 1
		WHERE NOT members.active
		RETURNING id`, uuid.New(), orgID, userID, displayName, role).Scan(&memberIDs).Error
	if apperror.IsUniqueViolation(err) || (err == nil && len(memberIDs) == 0) {
		return uuid.Nil, apperror.Conflict("already_member", "the caller already has an active membership")
	}
	if err != nil {
		return uuid.Nil, err
	}
	tx.Emit(eventMemberUpdated, memberIDs[0], audience.ForOrg(orgID))
	return memberIDs[0], s.RunJoinHooks(tx, orgID, memberIDs[0])
}

func getMember(db *gorm.DB, orgID, memberID uuid.UUID) (api.Member, error) {
	var member Member
	if err := db.Take(&member, "org_id = ? AND id = ?", orgID, memberID).Error; err != nil {
		return api.Member{}, err
	}
	items, err := presentMembers(db, []Member{member})
	if err != nil {
		return api.Member{}, err
	}
	return items[0], nil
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
