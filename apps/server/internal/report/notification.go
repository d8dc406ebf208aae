package report

import (
	"context"

	"awning/internal/event"
	"awning/internal/push"
)

// composeNotification keeps the reported content off the lock screen.
func (s *Service) composeNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	notification := push.Notification{
		Title:          "A message was reported",
		Body:           "Review it, then remove it or dismiss the report.",
		Data:           map[string]string{"screen": "Reports", "reportId": e.EntityID.String()},
		IsOutsideBadge: true,
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT member_id FROM reports JOIN (`+reviewersSQL+`) reviewers ON audience_id = reports.id
		WHERE reports.id = ? AND resolution IS NULL AND member_id <> reporter_id`, e.EntityID).Scan(&notification.RecipientIDs).Error
	return notification, err
}
