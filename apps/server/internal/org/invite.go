package org

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
	"awning/internal/pagination"
)

const (
	inviteLifetime = 7 * day
	// inviteRetention is how long after its expiry a code is still reported as expired or used, instead of unknown.
	inviteRetention = 30 * day
)

// ListInvites returns one page of the caller's organization, newest first.
func (s *Service) ListInvites(ctx context.Context, principal access.Principal, params pagination.Params) (api.InvitePage, error) {
	invites, nextCursor, err := pagination.FindNewestFirst(s.DB.WithContext(ctx).Where("org_id = ?", principal.OrgID), params, "created_at", "id",
		func(invite Invite) pagination.Key { return pagination.Key{Time: invite.CreatedAt, ID: invite.ID} })
	page := api.InvitePage{Items: make([]api.Invite, len(invites)), NextCursor: nextCursor}
	for index, invite := range invites {
		page.Items[index] = presentInvite(invite)
	}
	return page, err
}

// CreateInvite returns a new code for the caller's organization.
func (s *Service) CreateInvite(ctx context.Context, principal access.Principal, input api.InviteInput) (api.Invite, error) {
	now := s.Clock.Now()
	invite := Invite{
		ID:           uuid.New(),
		Code:         generateInviteCode(),
		OrgID:        principal.OrgID,
		Role:         input.Role,
		MaxUses:      1,
		TeamIDs:      getIDs(input.TeamIDs),
		LocationID:   input.LocationID,
		WorkspaceIDs: getIDs(input.WorkspaceIDs),
		CreatedBy:    principal.MemberID,
		CreatedAt:    now,
		ExpiresAt:    now.Add(inviteLifetime),
	}
	if input.MaxUses != nil {
		invite.MaxUses = *input.MaxUses
	}
	err := s.transactWithOrgLock(ctx, invite.OrgID, func(tx *event.Tx) error {
		if err := s.checkInvite(tx.DB, invite); err != nil {
			return err
		}
		return tx.Create(&invite).Error
	})
	return presentInvite(invite), err
}

func (s *Service) checkInvite(db *gorm.DB, invite Invite) error {
	if invite.MaxUses > 1 && invite.Role != api.RoleMember {
		return apperror.InvalidField("maxUses", "must be 1 unless role is member")
	}
	if invite.LocationID != nil {
		if err := checkAssignableLocation(db, invite.OrgID, *invite.LocationID); err != nil {
			return err
		}
	}
	if err := CheckTeams(db, invite.OrgID, invite.TeamIDs); err != nil {
		return err
	}
	return s.workspaces.CheckWorkspaces(db, invite.OrgID, invite.WorkspaceIDs)
}

// RevokeInvite deletes an invite of the caller's organization. Those who joined with it stay.
func (s *Service) RevokeInvite(ctx context.Context, principal access.Principal, inviteID uuid.UUID) error {
	return s.transactWithOrgLock(ctx, principal.OrgID, func(tx *event.Tx) error {
		result := tx.Delete(&Invite{}, "org_id = ? AND id = ?", principal.OrgID, inviteID)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.NotFound("invite")
		}
		return result.Error
	})
}

func (s *Service) deleteOldInvites(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&InviteFailure{}, "created_at <= ?", now.Add(-time.Hour)).Error; err != nil {
		return err
	}
	return db.Delete(&Invite{}, "expires_at <= ?", now.Add(-inviteRetention)).Error
}

func presentInvite(invite Invite) api.Invite {
	return api.Invite{
		ID:           invite.ID,
		Code:         invite.Code,
		Role:         invite.Role,
		MaxUses:      invite.MaxUses,
		UseCount:     invite.UseCount,
		UsedBy:       invite.UsedBy,
		TeamIDs:      invite.TeamIDs,
		LocationID:   invite.LocationID,
		WorkspaceIDs: invite.WorkspaceIDs,
		CreatedBy:    invite.CreatedBy,
		CreatedAt:    invite.CreatedAt,
		ExpiresAt:    invite.ExpiresAt,
	}
}
