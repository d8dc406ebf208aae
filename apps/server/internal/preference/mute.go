package preference

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/chat"
	"awning/internal/event"
	"awning/internal/idempotency"
)

// SetMute mutes or unmutes a workspace or a topic that the caller can read.
func (s *Service) SetMute(ctx context.Context, principal access.Principal, recordID uuid.UUID, input api.MuteInput) (api.Preferences, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "setMute", input.ClientID, func(tx *event.Tx) error {
		records := tx.Table("(SELECT id, workspace_id FROM topics UNION ALL SELECT id, id FROM workspaces) records")
		if err := chat.RestrictToReadable(records, principal, "workspace_id").Select("id").Where("id = ?", recordID).Row().Scan(&recordID); err != nil {
			return err
		}
		return updatePreferences(tx, principal, func(preferences *Preferences) {
			preferences.MutedIDs = setIncluded(preferences.MutedIDs, recordID, input.IsMuted)
		})
	})
	if err != nil {
		return api.Preferences{}, err
	}
	return s.GetPreferences(ctx, principal)
}
