package org

import (
	"context"
	"crypto/rand"
	"net/http"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"awning/internal/apperror"
	"awning/internal/database"
)

const (
	inviteCodeLength = 8
	// inviteAlphabet has 32 characters and omits the look-alikes 0, O, 1 and I.
	inviteAlphabet          = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	maxHourlyInviteFailures = 10
)

var errInviteUnknown = apperror.New(http.StatusNotFound, "invite_unknown", "code matches no invite")

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	_, _ = rand.Read(code) // crypto/rand.Read never returns an error.
	for index, randomByte := range code {
		code[index] = inviteAlphabet[int(randomByte)%len(inviteAlphabet)]
	}
	return string(code)
}

// normalizeInviteCode accepts lower case, spaces, dashes and full-width input.
func normalizeInviteCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, width.Narrow.String(typedCode))
}

// findInviteByCode returns 404 invite_unknown, and 429 rate_limited once userID has entered too many unknown codes.
func (s *Service) findInviteByCode(ctx context.Context, userID uuid.UUID, typedCode string) (Invite, error) {
	now := s.Clock.Now()
	var invite Invite
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes concurrent attempts count one at a time.
		if err := database.LockName(tx, "invite-code:"+userID.String()); err != nil {
			return err
		}
		var failureCount int64
		if err := tx.Model(&InviteFailure{}).Where("user_id = ? AND created_at > ?", userID, now.Add(-time.Hour)).Count(&failureCount).Error; err != nil {
			return err
		}
		if failureCount >= maxHourlyInviteFailures {
			return apperror.RateLimited("a user can enter %d unknown invite codes an hour", maxHourlyInviteFailures)
		}
		// A failure must commit, so it leaves invite zero instead of returning an error.
		if err := tx.Find(&invite, "code = ?", normalizeInviteCode(typedCode)).Error; err != nil || invite.ID != uuid.Nil {
			return err
		}
		return tx.Create(&InviteFailure{UserID: userID, CreatedAt: now}).Error
	})
	if err == nil && invite.ID == uuid.Nil {
		return Invite{}, errInviteUnknown
	}
	return invite, err
}
