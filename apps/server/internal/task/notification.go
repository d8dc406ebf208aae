package task

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/push"
	"awning/internal/text"
)

const maxCommentPreviewLength = 140

// composeActivityNotification announces an assignment, a comment or a completion to the participant who has not seen it.
func (s *Service) composeActivityNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var activity Activity
	if err := db.Take(&activity, "org_id = ? AND id = ?", e.OrgID, e.EntityID).Error; err != nil {
		return push.Notification{}, err
	}
	var task Task
	if err := db.Take(&task, "id = ?", activity.TaskID).Error; err != nil {
		return push.Notification{}, err
	}
	var author org.Member
	if err := db.Take(&author, "id = ?", activity.AuthorID).Error; err != nil {
		return push.Notification{}, err
	}
	body, isAnnounced := describeActivity(task, activity, author.DisplayName)
	if !isAnnounced {
		return push.Notification{}, nil
	}
	recipientIDs := slices.DeleteFunc(task.listUnseenBy(activity.Version), func(memberID uuid.UUID) bool { return memberID == author.ID })
	return buildNotification(task, body, recipientIDs...), nil
}

// describeActivity announces nothing that a later change has undone.
func describeActivity(task Task, activity Activity, authorName string) (body string, isAnnounced bool) {
	switch activity.Kind {
	case api.TaskActivityKindCreated, api.TaskActivityKindReassigned:
		return authorName + " assigned you a task", task.isActive() && task.AssigneeID == *activity.AssigneeID
	case api.TaskActivityKindStatus:
		return authorName + " marked this task as done", *activity.Status == api.TaskStatusDone && task.Status == api.TaskStatusDone
	case api.TaskActivityKindComment:
		if activity.Body != nil {
			return authorName + ": " + text.Truncate(*activity.Body, maxCommentPreviewLength), true
		}
		if task.ProofID != nil && *task.ProofID == *activity.AttachmentID {
			return authorName + " added photo proof", true
		}
		return authorName + " added an attachment", true
	default:
		return "", false
	}
}

func buildNotification(task Task, body string, recipientIDs ...uuid.UUID) push.Notification {
	return push.Notification{
		RecipientIDs: recipientIDs,
		Title:        task.Title,
		Body:         body,
		Data:         map[string]string{"screen": "TaskDetail", "taskId": task.ID.String()},
	}
}
