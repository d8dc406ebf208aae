package preference

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/idempotency"
)

// SetBlock closes the caller's conversation with memberID, or reopens it unless that member blocks the caller.
func (s *Service) SetBlock(ctx context.Context, principal access.Principal, memberID uuid.UUID, input api.BlockInput) (api.Preferences, error) {
	_, err := idempotency.TransactWithoutTrialCheck(ctx, s.Events, principal, "setBlock", input.ClientID, func(tx *event.Tx) error {
		err := updatePreferences(tx, principal, func(preferences *Preferences) {
			preferences.BlockedMemberIDs = setIncluded(preferences.BlockedMemberIDs, memberID, input.IsBlocked)
		})
		if err != nil {
			return err
		}
		_, err = s.chat.UpsertConversation(tx, principal, memberID)
		return err
	})
	if err != nil {
		return api.Preferences{}, err
	}
	return s.GetPreferences(ctx, principal)
}
