package org

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
)

const (
	inviteLifetime   = 7 * 24 * time.Hour
	inviteCodeLength = 8
	// inviteAlphabet has 32 characters and omits the look-alikes 0, O, 1 and I.
	inviteAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
)

// CreateInvite returns a single-use code for the caller's organization.
func (s *Service) CreateInvite(ctx context.Context, principal access.Principal, input api.InviteInput) (api.Invite, error) {
	invite := Invite{Code: generateInviteCode(), OrgID: principal.OrgID, Role: input.Role, ExpiresAt: s.Clock.Now().Add(inviteLifetime)}
	err := s.DB.WithContext(ctx).Create(&invite).Error
	return api.Invite{Code: invite.Code, Role: invite.Role, ExpiresAt: invite.ExpiresAt}, err
}

// AcceptInvite makes the caller a member. It returns 404 invite_unknown, 403 trial_expired, and 409
// invite_expired, invite_used or already_member.
func (s *Service) AcceptInvite(ctx context.Context, principal access.Principal, input api.InviteAcceptance) (api.Member, error) {
	db := s.DB.WithContext(ctx)
	var invite Invite
	err := db.Take(&invite, "code = ?", normalizeInviteCode(input.Code)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Member{}, apperror.New(http.StatusNotFound, "invite_unknown", "code matches no invite")
	}
	if err != nil {
		return api.Member{}, err
	}

	var memberID uuid.UUID
	err = s.Events.Transact(ctx, invite.OrgID, func(tx *event.Tx) error {
		if err := tx.Clauses(database.ForUpdate).Take(&invite).Error; err != nil {
			return err
		}
		if err := s.checkInviteUsable(tx.DB, invite); err != nil {
			return err
		}
		if memberID, err = s.addMember(tx, invite.OrgID, principal.UserID, input.DisplayName, invite.Role); err != nil {
			return err
		}
		return tx.Model(&invite).Update("used_by", memberID).Error
	})
	if err != nil {
		return api.Member{}, err
	}
	return getMember(db, invite.OrgID, memberID)
}

func (s *Service) checkInviteUsable(db *gorm.DB, invite Invite) error {
	org, err := s.getOrg(db, invite.OrgID)
	switch {
	case err != nil:
		return err
	case invite.UsedBy != nil:
		return apperror.Conflict("invite_used", "the invite has been used")
	case !s.Clock.Now().Before(invite.ExpiresAt):
		return apperror.Conflict("invite_expired", "the invite expired at %s", invite.ExpiresAt.Format(time.RFC3339))
	case org.Status == api.OrgStatusExpired:
		return access.ErrTrialExpired
	}
	return nil
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	_, _ = rand.Read(code) // crypto/rand.Read never returns an error.
	for index, randomByte := range code {
		code[index] = inviteAlphabet[int(randomByte)%len(inviteAlphabet)]
	}
	return string(code)
}

// normalizeInviteCode accepts lower case, spaces and dashes.
func normalizeInviteCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, typedCode)
}
