package org

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/text"
)

// UpdateMember changes the role, teams or location of an active member. It returns 409 last_admin.
func (s *Service) UpdateMember(ctx context.Context, principal access.Principal, memberID uuid.UUID, changes api.MemberChanges) (api.Member, error) {
	return s.changeMember(ctx, principal.OrgID, memberID, func(tx *event.Tx, member *Member) error {
		if changes.Role != nil && *changes.Role != member.Role {
			if err := releaseAdminRole(tx, *member); err != nil {
				return err
			}
			member.Role = *changes.Role
			tx.EmitAccessChanged(member.OrgID, member.ID)
		}
		previousLocationID := member.LocationID
		if changes.LocationID.IsNull() {
			member.LocationID = nil
		} else if changes.LocationID.IsSpecified() {
			member.LocationID = new(changes.LocationID.MustGet())
			if err := checkAssignableLocation(tx.DB, member.OrgID, *member.LocationID); err != nil {
				return err
			}
		}
		// The location decides which answers to photo requests the member reads.
		if !reflect.DeepEqual(member.LocationID, previousLocationID) {
			tx.EmitAccessChanged(member.OrgID, member.ID)
		}
		if changes.TeamIDs == nil {
			return nil
		}
		if err := CheckTeams(tx.DB, member.OrgID, *changes.TeamIDs); err != nil {
			return err
		}
		return replaceTeams(tx, *member, *changes.TeamIDs)
	})
}

// UpdateProfile changes the caller's display name.
func (s *Service) UpdateProfile(ctx context.Context, principal access.Principal, typedDisplayName string) (api.Member, error) {
	return s.changeMember(ctx, principal.OrgID, principal.MemberID, func(_ *event.Tx, member *Member) (err error) {
		member.DisplayName, err = text.CleanName("displayName", typedDisplayName)
		return err
	})
}

// changeMember stores what change does to an active member.
func (s *Service) changeMember(ctx context.Context, orgID, memberID uuid.UUID, change func(tx *event.Tx, member *Member) error) (item api.Member, err error) {
	err = s.transactWithOrgLock(ctx, orgID, func(tx *event.Tx) error {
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
		tx.Emit(eventMemberUpdated, member.ID, audience.ForOrg(orgID))
		item, err = getMember(tx.DB, orgID, memberID)
		return err
	})
	return item, err
}

// changeMembersBySQL runs a statement that returns member IDs, and publishes a new version of each of those members.
func changeMembersBySQL(tx *event.Tx, orgID uuid.UUID, statement string, values ...any) error {
	var memberIDs []uuid.UUID
	if err := tx.Raw(statement, values...).Scan(&memberIDs).Error; err != nil {
		return err
	}
	return markMembersUpdated(tx, orgID, memberIDs)
}

func markMembersUpdated(tx *event.Tx, orgID uuid.UUID, memberIDs []uuid.UUID) error {
	if len(memberIDs) == 0 {
		return nil
	}
	for _, memberID := range memberIDs {
		tx.Emit(eventMemberUpdated, memberID, audience.ForOrg(orgID))
	}
	return tx.Exec("UPDATE members SET version = version + 1 WHERE id = ANY(?)", database.UUIDArray(memberIDs)).Error
}

// releaseAdminRole precedes a demotion or removal, under the organization's lock. It returns 409 last_admin, or
// revokes the admin's invites, whose codes would otherwise let them back in.
func releaseAdminRole(tx *event.Tx, member Member) error {
	if member.Role != api.RoleAdmin {
		return nil
	}
	var adminCount int64
	if err := tx.Model(&Member{}).Where("org_id = ? AND active AND role = ?", member.OrgID, api.RoleAdmin).Count(&adminCount).Error; err != nil {
		return err
	}
	if adminCount == 1 {
		return apperror.Conflict("last_admin", "member %s is the last admin", member.ID)
	}
	return tx.Delete(&Invite{}, "org_id = ? AND created_by = ?", member.OrgID, member.ID).Error
}
