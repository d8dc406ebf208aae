package task

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
)

var errTaskCancelled = apperror.Conflict("task_cancelled", "the task is cancelled")

// changeTask runs change on the locked task, once for each clientID. change modifies the task and fills in the
// timeline entry that describes it, and both are stored. A cancelled task is 409 task_cancelled.
func (s *Service) changeTask(ctx context.Context, principal access.Principal, taskID uuid.UUID, operation string, clientID uuid.UUID,
	change func(tx *event.Tx, task *Task, activity *Activity) error,
) error {
	_, err := idempotency.Transact(ctx, s.Events, principal, operation, clientID, func(tx *event.Tx) error {
		task, err := findTask(lockRows(tx.DB), principal, taskID)
		if err != nil {
			return err
		}
		if task.Status == api.TaskStatusCancelled {
			return errTaskCancelled
		}
		activity := Activity{ID: clientID, AuthorID: principal.MemberID, CreatedAt: s.Clock.Now()}
		if err := change(tx, &task, &activity); err != nil {
			return err
		}
		return storeChange(tx, task, activity)
	})
	return err
}

// recordAssigneeRemoval makes each active task of a removed member unseen for its creator, who has to reassign it.
func (s *Service) recordAssigneeRemoval(tx *event.Tx, orgID, memberID uuid.UUID) error {
	var tasks []Task
	err := lockRows(tx.DB).Where(activeCondition).Order("id").Find(&tasks, "org_id = ? AND assignee_id = ?", orgID, memberID).Error
	if err != nil {
		return err
	}
	for _, task := range tasks {
		activity := Activity{ID: uuid.New(), AuthorID: memberID, Kind: api.TaskActivityKindAssigneeRemoved, CreatedAt: s.Clock.Now()}
		if err := storeChange(tx, task, activity); err != nil {
			return err
		}
	}
	return nil
}

func storeChange(tx *event.Tx, task Task, activity Activity) error {
	advanceVersion(&task, activity)
	if err := tx.Select("*").Updates(&task).Error; err != nil {
		return err
	}
	return appendActivity(tx, task, activity)
}

// lockRows returns a reusable session whose queries lock the rows that they select.
func lockRows(db *gorm.DB) *gorm.DB { return db.Clauses(database.ForUpdate).Session(&gorm.Session{}) }

// advanceVersion makes task unseen for the participant who is not the author of activity.
func advanceVersion(task *Task, activity Activity) {
	task.Version++
	task.UpdatedAt = activity.CreatedAt
	if activity.AuthorID != task.CreatorID {
		task.CreatorUnseenVersion = task.Version
	}
	if activity.AuthorID != task.AssigneeID {
		task.AssigneeUnseenVersion = task.Version
	}
}

func appendActivity(tx *event.Tx, task Task, activity Activity) error {
	activity.OrgID, activity.TaskID, activity.Version = task.OrgID, task.ID, task.Version
	tx.Emit(eventTaskActivity, activity.ID, getTaskAudience(task.ID))
	tx.Emit(eventTaskUpdated, task.ID, getTaskAudience(task.ID))
	return tx.Create(&activity).Error
}
