package task

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/push"
)

const awaitingNoticeCondition = activeCondition + " AND NOT is_overdue_notified AND due_at < ?"

// emitOverdueEvents emits one event for each due time that has passed, however many instances run it.
func (s *Service) emitOverdueEvents(ctx context.Context) error {
	now := s.Clock.Now()
	var orgIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Task{}).Where(awaitingNoticeCondition, now).Distinct().Pluck("org_id", &orgIDs).Error
	for _, orgID := range orgIDs {
		err = errors.Join(err, s.Events.Transact(ctx, orgID, func(tx *event.Tx) error {
			var taskIDs []uuid.UUID
			err := tx.Raw(`
				UPDATE tasks SET is_overdue_notified = true
				WHERE id IN (SELECT id FROM tasks WHERE org_id = ? AND `+awaitingNoticeCondition+` FOR NO KEY UPDATE SKIP LOCKED)
				RETURNING id`, orgID, now).Scan(&taskIDs).Error
			for _, taskID := range taskIDs {
				tx.Emit(eventTaskOverdue, taskID, getTaskAudience(taskID))
			}
			return err
		}))
	}
	return err
}

// composeOverdueNotification reminds the assignee, unless the task is no longer overdue or the organization is read-only.
func (s *Service) composeOverdueNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var task Task
	if err := db.Take(&task, "org_id = ? AND id = ?", e.OrgID, e.EntityID).Error; err != nil {
		return push.Notification{}, err
	}
	var organization org.Org
	if err := db.Take(&organization, "id = ?", e.OrgID).Error; err != nil {
		return push.Notification{}, err
	}
	isOverdue := task.isActive() && task.DueAt != nil && task.DueAt.Before(now)
	if !isOverdue || access.GetOrgStatus(organization.Status, organization.TrialEndsAt, now) == api.OrgStatusExpired {
		return push.Notification{}, nil
	}
	notification := buildNotification(task, "This task is overdue", task.AssigneeID)
	notification.IsOutsideBadge = true
	return notification, nil
}
