package org

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/auth"
	"awning/internal/event"
	"awning/internal/text"
)

var errAlreadyMember = apperror.Conflict("already_member", "the caller already has an active membership")

// addMember creates the membership, or reactivates a former one with its history, and returns it with its ID.
func (s *Service) addMember(tx *event.Tx, member Member) (_ Member, err error) {
	if member.DisplayName, err = text.CleanName("displayName", member.DisplayName); err != nil {
		return Member{}, err
	}
	if err := auth.LockUser(tx.DB, member.UserID); err != nil {
		return Member{}, err
	}
	var memberIDs []uuid.UUID
	err = tx.Raw(`
		INSERT INTO members (id, org_id, user_id, display_name, role, location_id, active, version) VALUES (?, ?, ?, ?, ?, ?, true, 1)
		ON CONFLICT (org_id, user_id) DO UPDATE
		SET display_name = excluded.display_name, role = excluded.role, location_id = excluded.location_id,
			active = true, version = members.version + 1
		WHERE NOT members.active
		RETURNING id`, uuid.New(), member.OrgID, member.UserID, member.DisplayName, member.Role, member.LocationID).Scan(&memberIDs).Error
	if apperror.IsUniqueViolation(err) || (err == nil && len(memberIDs) == 0) {
		return Member{}, errAlreadyMember
	}
	if err != nil {
		return Member{}, err
	}
	member.ID = memberIDs[0]
	tx.Emit(eventMemberUpdated, member.ID, audience.ForOrg(member.OrgID))
	return member, s.RunJoinHooks(tx, member.OrgID, member.ID)
}

// RemoveMember ends a member's access and closes their sockets. It returns 409 last_admin.
func (s *Service) RemoveMember(ctx context.Context, principal access.Principal, memberID uuid.UUID) error {
	_, err := s.changeMember(ctx, principal.OrgID, memberID, func(tx *event.Tx, member *Member) error {
		if err := releaseAdminRole(tx, *member); err != nil {
			return err
		}
		member.Active, member.EndedAt, member.LocationID = false, new(s.Clock.Now()), nil
		// The hooks read the row before changeMember stores it.
		if err := tx.Model(member).Update("active", false).Error; err != nil {
			return err
		}
		if err := replaceTeams(tx, *member, nil); err != nil {
			return err
		}
		tx.EmitAccessChanged(member.OrgID, member.ID)
		return s.RunRemovalHooks(tx, member.OrgID, member.ID)
	})
	return err
}

// LeaveOrg ends the caller's membership. It returns 409 last_admin.
func (s *Service) LeaveOrg(ctx context.Context, principal access.Principal) error {
	return s.RemoveMember(ctx, principal, principal.MemberID)
}
