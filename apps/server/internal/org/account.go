package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/auth"
	"awning/internal/event"
)

// deletedAccountName replaces the display name of a deleted account in every organization that it belonged to.
const deletedAccountName = "Former member"

// DeleteAccount ends the caller's membership and erases their name and e-mail address. It returns 409 last_admin.
// Each organization needs its own transaction, so the user goes last: after a failure they can repeat the request.
func (s *Service) DeleteAccount(ctx context.Context, principal access.Principal) error {
	if principal.IsMember() {
		if err := s.LeaveOrg(ctx, principal); err != nil {
			return err
		}
	}
	if err := s.eraseDisplayNames(ctx, principal.UserID); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := auth.DeleteUser(tx, principal.UserID); err != nil {
			return err
		}
		// DeleteUser has waited for a concurrent addMember, which must not leave a member without a user.
		var activeCount int64
		if err := tx.Model(&Member{}).Where("user_id = ? AND active", principal.UserID).Count(&activeCount).Error; err != nil || activeCount == 0 {
			return err
		}
		return errAlreadyMember
	})
}

func (s *Service) eraseDisplayNames(ctx context.Context, userID uuid.UUID) error {
	var formerMembers []Member
	if err := s.DB.WithContext(ctx).Find(&formerMembers, "user_id = ? AND NOT active", userID).Error; err != nil {
		return err
	}
	for _, member := range formerMembers {
		err := s.Events.Transact(ctx, member.OrgID, func(tx *event.Tx) error {
			return changeMembersBySQL(tx, member.OrgID, "UPDATE members SET display_name = ? WHERE id = ? AND NOT active RETURNING id", deletedAccountName, member.ID)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
