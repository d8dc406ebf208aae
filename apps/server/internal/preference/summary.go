package preference

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/platform"
	"awning/internal/push"
)

// SummaryJobName is the job that queues one notification in place of those that quiet hours held.
const SummaryJobName = "queue-quiet-hours-summaries"

const eventQuietHoursEnded event.Type = "quiet_hours.ended"

func (s *Service) queueDueSummaries(ctx context.Context) error {
	now := s.Clock.Now()
	var orgIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Preferences{}).Where("summary_due_at <= ?", now).Distinct().Pluck("org_id", &orgIDs).Error; err != nil {
		return err
	}
	for _, orgID := range orgIDs {
		err := s.Events.Transact(ctx, orgID, func(tx *event.Tx) error {
			var memberIDs []uuid.UUID
			err := tx.Raw("UPDATE preferences SET summary_due_at = NULL WHERE org_id = ? AND summary_due_at <= ? RETURNING id", orgID, now).Scan(&memberIDs).Error
			for _, memberID := range memberIDs {
				tx.Emit(eventQuietHoursEnded, memberID, audience.ForMember(memberID))
			}
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// composeSummary addresses nobody when the member has caught up in the meantime.
func (s *Service) composeSummary(ctx context.Context, e event.Event) (push.Notification, error) {
	var principal access.Principal
	result := s.DB.WithContext(ctx).Raw("SELECT id AS member_id, org_id, user_id, role FROM members WHERE id = ? AND active", e.EntityID).Scan(&principal)
	if result.Error != nil || result.RowsAffected == 0 {
		return push.Notification{}, result.Error
	}
	itemCount, err := s.notifications.CountIconBadge(ctx, principal)
	if err != nil || itemCount == 0 {
		return push.Notification{}, err
	}
	return push.Notification{
		RecipientIDs: []uuid.UUID{principal.MemberID},
		Title:        "While you were off",
		Body:         describeItemCount(itemCount),
		Data:         map[string]string{"screen": "Home"},
	}, nil
}

func describeItemCount(itemCount int) string {
	switch {
	case itemCount == 1:
		return "1 update is waiting for you."
	case itemCount >= platform.MaxBadgeCount:
		return "99+ updates are waiting for you."
	default:
		return fmt.Sprintf("%d updates are waiting for you.", itemCount)
	}
}
