package broadcast

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/internal/event"
)

// RetractBroadcast erases the content and the media of a broadcast. A repeat changes nothing.
// It returns 403 forbidden unless the caller is the sender.
func (s *Service) RetractBroadcast(ctx context.Context, principal access.Principal, broadcastID uuid.UUID) (api.Broadcast, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		broadcast, stats, err := lockBroadcast(tx, principal, broadcastID)
		if err != nil {
			return err
		}
		if err := checkSender(principal, broadcast); err != nil || broadcast.RetractedAt != nil {
			return err
		}
		if err := principal.CheckWritable(); err != nil {
			return err
		}
		if broadcast.PhotoRequestID != nil {
			if err := s.PhotoRequestHooks.Delete(tx, principal, *broadcast.PhotoRequestID); err != nil {
				return err
			}
		}
		if err := s.eraseContent(tx, broadcast); err != nil {
			return err
		}
		return cancelPendingReceipts(tx, broadcast, stats)
	})
	if err != nil {
		return api.Broadcast{}, err
	}
	return s.GetBroadcast(ctx, principal, broadcastID)
}

func (s *Service) eraseContent(tx *event.Tx, broadcast Broadcast) error {
	broadcast.Title, broadcast.Body, broadcast.SearchText = "", "", ""
	broadcast.PhotoRequestID = nil
	broadcast.RetractedAt = new(s.Clock.Now())
	broadcast.Version++
	if err := tx.Select("*").Updates(&broadcast).Error; err != nil {
		return err
	}
	tx.Emit(eventBroadcastRetracted, broadcast.ID, getAudience(broadcast.ID))
	return attachment.Unlink(tx.DB, getAttachmentRecord(broadcast.ID))
}

func cancelPendingReceipts(tx *event.Tx, broadcast Broadcast, stats Stats) error {
	if err := tx.Model(&Receipt{}).Where("broadcast_id = ? AND is_pending", broadcast.ID).Update("is_pending", false).Error; err != nil {
		return err
	}
	stats.PendingCount = 0
	tx.Emit(eventBroadcastStats, broadcast.ID, audience.ForMember(broadcast.SenderID))
	return updateStats(tx, &stats)
}
