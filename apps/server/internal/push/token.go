package push

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/auth"
	"awning/internal/database"
)

// RegisterToken makes input the only token of the caller's login session. It takes the token from any other
// session, so a phone that signed out while offline stops receiving the previous user's notifications.
func (s *Service) RegisterToken(ctx context.Context, principal access.Principal, input api.PushTokenInput) error {
	token := Token{Token: input.Token, OrgID: principal.OrgID, MemberID: principal.MemberID, SessionID: principal.SessionID, Platform: input.Platform, ChannelID: input.ChannelID}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders this after a concurrent registration or sign-out of the same session.
		if err := tx.Clauses(database.ForUpdate).Take(&auth.LoginSession{ID: principal.SessionID}).Error; err != nil {
			return err
		}
		if err := tx.Delete(&Token{}, "session_id = ?", principal.SessionID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
	})
	if err != nil || s.sender == nil {
		return err
	}
	return s.sender.Register(ctx, principal.MemberID, input.Token, string(input.Platform))
}

// UnregisterToken deletes the token of the caller's login session, if it has one.
func (s *Service) UnregisterToken(ctx context.Context, principal access.Principal) error {
	return s.DB.WithContext(ctx).Delete(&Token{}, "session_id = ?", principal.SessionID).Error
}
