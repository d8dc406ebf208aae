package broadcast

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/push"
)

const reminderInterval = time.Hour

// RemindRecipients notifies those who are pending. It returns 403 forbidden unless the caller is the sender,
// 409 broadcast_retracted or nobody_pending, and 429 reminder_too_soon within an hour of the last reminder.
func (s *Service) RemindRecipients(ctx context.Context, principal access.Principal, broadcastID uuid.UUID) (api.BroadcastStats, error) {
	var stats Stats
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) (err error) {
		var broadcast Broadcast
		if broadcast, stats, err = lockBroadcast(tx, principal, broadcastID); err != nil {
			return err
		}
		if err := checkSender(principal, broadcast); err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := checkReminderAllowed(broadcast, stats, now); err != nil {
			return err
		}
		stats.NextReminderAt = new(now.Add(reminderInterval))
		tx.Emit(eventBroadcastReminder, broadcastID, getAudience(broadcastID))
		tx.Emit(eventBroadcastStats, broadcastID, audience.ForMember(broadcast.SenderID))
		return updateStats(tx, &stats)
	})
	return presentStats(stats), err
}

func checkReminderAllowed(broadcast Broadcast, stats Stats, now time.Time) error {
	switch {
	case broadcast.RetractedAt != nil:
		return apperror.Conflict("broadcast_retracted", "broadcast %s is retracted", broadcast.ID)
	case stats.PendingCount == 0:
		return apperror.Conflict("nobody_pending", "broadcast %s has no pending recipient", broadcast.ID)
	case stats.NextReminderAt != nil && now.Before(*stats.NextReminderAt):
		return apperror.New(http.StatusTooManyRequests, "reminder_too_soon", "the next reminder is allowed at %s", stats.NextReminderAt.Format(time.RFC3339))
	default:
		return nil
	}
}

// composeNotification addresses a reminder to the pending recipients, and a new broadcast to those of them who
// have not opened it. A retracted broadcast has neither.
func (s *Service) composeNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var broadcast Broadcast
	if err := db.Take(&broadcast, "org_id = ? AND id = ?", e.OrgID, e.EntityID).Error; err != nil {
		return push.Notification{}, err
	}
	var sender org.Member
	if err := db.Take(&sender, "id = ?", broadcast.SenderID).Error; err != nil {
		return push.Notification{}, err
	}
	notification := push.Notification{
		Title: getNotificationLabel(e.Type, broadcast) + " from " + sender.DisplayName,
		Body:  broadcast.Title,
		Data:  map[string]string{"screen": "BroadcastDetail", "broadcastId": broadcast.ID.String()},
	}
	receipts := db.Model(&Receipt{}).Where("broadcast_id = ? AND is_pending", broadcast.ID)
	if e.Type == eventBroadcastNew {
		receipts = receipts.Where("read_at IS NULL")
	}
	err := receipts.Pluck("member_id", &notification.RecipientIDs).Error
	return notification, err
}

func getNotificationLabel(eventType event.Type, broadcast Broadcast) string {
	switch {
	case eventType == eventBroadcastReminder:
		return "Reminder"
	case broadcast.IsDirective:
		return "Directive"
	default:
		return "Announcement"
	}
}
