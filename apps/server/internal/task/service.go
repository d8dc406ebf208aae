// Package task assigns and tracks tasks. Only the participants of a task, its creator and its assignee, can read it.
package task

import (
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/platform"
	"awning/internal/push"
)

const audienceTask audience.Kind = "task"

const (
	eventTaskUpdated  event.Type = "task.updated"
	eventTaskActivity event.Type = "task.activity"
	// eventTaskOverdue has no resolver: it only causes a notification.
	eventTaskOverdue event.Type = "task.overdue"
)

// OverdueJobName is the job that notifies assignees of tasks past their due time.
const OverdueJobName = "notify-overdue-tasks"

var errTaskReassigned = apperror.New(http.StatusNotFound, "task_reassigned", "the task was reassigned to another member")

// Service holds the rules of tasks.
type Service struct {
	*platform.Platform
	attachments *attachment.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, attachments: attachments}
	s.Audiences.Register(audienceTask,
		"SELECT id AS audience_id, creator_id AS member_id FROM tasks UNION ALL SELECT id, assignee_id FROM tasks")

	event.RegisterResolver(s.Events, eventTaskUpdated, event.ResolveRows(presentTasks, func(task api.Task) uuid.UUID { return task.ID }))
	event.RegisterResolver(s.Events, eventTaskActivity, event.ResolveRows(presentActivities, func(activity api.TaskActivity) uuid.UUID { return activity.ID }))

	notifications.RegisterComposer(eventTaskActivity, s.composeActivityNotification)
	notifications.RegisterComposer(eventTaskOverdue, s.composeOverdueNotification)
	s.Jobs.Register(job.Job{Name: OverdueJobName, Interval: time.Minute, Run: s.emitOverdueEvents})
	s.RegisterRemovalHook(s.recordAssigneeRemoval)
	s.BadgeCounters["tasks"] = s.countUnseen
	return s
}

// RestrictToReadable limits a query on the tasks table to those that the caller created or is assigned.
func RestrictToReadable(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Where("org_id = ? AND (creator_id = ? OR assignee_id = ?)", principal.OrgID, principal.MemberID, principal.MemberID)
}

// findTask returns a task of the caller. A former assignee gets 404 task_reassigned, so that the app can say
// why a queued write failed.
func findTask(db *gorm.DB, principal access.Principal, taskID uuid.UUID) (Task, error) {
	var task Task
	err := RestrictToReadable(db, principal).Take(&task, "id = ?", taskID).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return task, err
	}
	err = db.Take(&Activity{}, "org_id = ? AND task_id = ? AND assignee_id = ?", principal.OrgID, taskID, principal.MemberID).Error
	if err != nil {
		return Task{}, err
	}
	return Task{}, errTaskReassigned
}

func getTaskAudience(taskID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceTask, ID: taskID}
}

func getAttachmentRecord(task Task) attachment.Record {
	return attachment.Record{ID: task.ID, Audience: getTaskAudience(task.ID)}
}
