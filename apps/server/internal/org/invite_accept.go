package org

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
)

// PreviewInvite returns what AcceptInvite would join, or the error that it would return.
func (s *Service) PreviewInvite(ctx context.Context, principal access.Principal, typedCode string) (api.InvitePreview, error) {
	invite, err := s.findInviteByCode(ctx, principal.UserID, typedCode)
	if err != nil {
		return api.InvitePreview{}, err
	}
	db := s.DB.WithContext(ctx)
	if err := s.checkInviteUsable(db, invite, principal); err != nil {
		return api.InvitePreview{}, err
	}
	org, err := s.getOrg(db, invite.OrgID)
	return api.InvitePreview{OrgName: org.Name, Role: invite.Role}, err
}

// AcceptInvite makes the caller a member. It returns 404 invite_unknown, 403 trial_expired, 429 rate_limited, and
// 409 invite_expired, invite_used, invite_outdated or already_member.
func (s *Service) AcceptInvite(ctx context.Context, principal access.Principal, input api.InviteAcceptance) (item api.Member, err error) {
	invite, err := s.findInviteByCode(ctx, principal.UserID, input.Code)
	if err != nil {
		return api.Member{}, err
	}
	err = s.transactWithOrgLock(ctx, invite.OrgID, func(tx *event.Tx) error {
		// Read it again, because a use or a revocation may have committed before the lock.
		if err := tx.Take(&invite).Error; err != nil {
			return err
		}
		if err := s.checkInviteUsable(tx.DB, invite, principal); err != nil {
			return err
		}
		memberID, err := s.addInvitedMember(tx, invite, principal.UserID, input.DisplayName)
		if err != nil {
			return err
		}
		if item, err = getMember(tx.DB, invite.OrgID, memberID); err != nil {
			return err
		}
		return tx.Model(&invite).Updates(Invite{UseCount: invite.UseCount + 1, UsedBy: &memberID}).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Member{}, errInviteUnknown
	}
	return item, err
}

func (s *Service) checkInviteUsable(db *gorm.DB, invite Invite, principal access.Principal) error {
	org, err := s.getOrg(db, invite.OrgID)
	if err != nil {
		return err
	}
	var formerMember Member
	if err := db.Find(&formerMember, "org_id = ? AND user_id = ?", invite.OrgID, principal.UserID).Error; err != nil {
		return err
	}
	switch {
	// This precedes invite_used, so that a client that lost the response to its own acceptance learns that it joined.
	case principal.IsMember():
		return errAlreadyMember
	case invite.UseCount >= invite.MaxUses:
		return apperror.Conflict("invite_used", "the invite has reached its %d uses", invite.MaxUses)
	case !s.Clock.Now().Before(invite.ExpiresAt):
		return apperror.Conflict("invite_expired", "the invite expired at %s", invite.ExpiresAt.Format(time.RFC3339))
	case formerMember.EndedAt != nil && invite.CreatedAt.Before(*formerMember.EndedAt):
		return apperror.Conflict("invite_outdated", "the invite was created before the caller's membership ended")
	case org.Status == api.OrgStatusExpired:
		return access.ErrTrialExpired
	}
	return nil
}

// addInvitedMember skips the teams and the location that were deleted after the invite was created.
func (s *Service) addInvitedMember(tx *event.Tx, invite Invite, userID uuid.UUID, typedDisplayName string) (memberID uuid.UUID, err error) {
	member := Member{OrgID: invite.OrgID, UserID: userID, DisplayName: typedDisplayName, Role: invite.Role}
	var location Location
	if err := restrictToLive(tx.DB, invite.OrgID).Find(&location, "id = ?", invite.LocationID).Error; err != nil {
		return uuid.Nil, err
	}
	if location.ID != uuid.Nil {
		member.LocationID = &location.ID
	}
	if member, err = s.addMember(tx, member); err != nil {
		return uuid.Nil, err
	}
	if err := replaceTeams(tx, member, invite.TeamIDs); err != nil {
		return uuid.Nil, err
	}
	return member.ID, s.workspaces.JoinWorkspaces(tx, member.OrgID, member.ID, invite.WorkspaceIDs)
}
