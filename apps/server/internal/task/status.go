package task

import (
	"context"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
)

// activeCondition is written with literals, because PostgreSQL matches it against partial indexes.
const activeCondition = "status IN ('open', 'in_progress')"

type transition struct{ from, to api.TaskStatus }

// transitions lists every status change that exists, and who may make it.
var transitions = map[transition]struct{ isCreatorOnly bool }{
	{api.TaskStatusOpen, api.TaskStatusInProgress}:      {},
	{api.TaskStatusInProgress, api.TaskStatusDone}:      {},
	{api.TaskStatusDone, api.TaskStatusOpen}:            {},
	{api.TaskStatusOpen, api.TaskStatusCancelled}:       {isCreatorOnly: true},
	{api.TaskStatusInProgress, api.TaskStatusCancelled}: {isCreatorOnly: true},
	{api.TaskStatusDone, api.TaskStatusCancelled}:       {isCreatorOnly: true},
}

// ChangeStatus applies one of transitions, once for each clientId. It returns 403 forbidden, and
// 409 status_unchanged, invalid_transition or task_cancelled.
func (s *Service) ChangeStatus(ctx context.Context, principal access.Principal, taskID uuid.UUID, input api.TaskStatusInput) (api.Task, error) {
	err := s.changeTask(ctx, principal, taskID, "changeTaskStatus", input.ClientID, func(_ *event.Tx, task *Task, activity *Activity) error {
		if task.Status == input.Status {
			return apperror.Conflict("status_unchanged", "status is already %s", task.Status)
		}
		rule, exists := transitions[transition{task.Status, input.Status}]
		if !exists {
			return apperror.Conflict("invalid_transition", "status cannot change from %s to %s", task.Status, input.Status)
		}
		if rule.isCreatorOnly && task.CreatorID != principal.MemberID {
			return apperror.Forbidden("only the creator can change the status of task %s to %s", taskID, input.Status)
		}
		task.Status, task.StatusChangedAt = input.Status, activity.CreatedAt
		activity.Kind, activity.Status = api.TaskActivityKindStatus, &input.Status
		return nil
	})
	if err != nil {
		return api.Task{}, err
	}
	return s.GetTask(ctx, principal, taskID)
}

func (task Task) isActive() bool {
	return task.Status == api.TaskStatusOpen || task.Status == api.TaskStatusInProgress
}
