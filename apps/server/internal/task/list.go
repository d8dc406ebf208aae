package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/chat"
	"awning/internal/database"
	"awning/internal/pagination"
)

type participantColumns struct{ memberID, unseenVersion string }

var columnsByRole = map[api.TaskRole]participantColumns{
	api.TaskRoleAssignee: {"assignee_id", "assignee_unseen_version"},
	api.TaskRoleCreator:  {"creator_id", "creator_unseen_version"},
}

// GetTask returns a task of the caller.
func (s *Service) GetTask(ctx context.Context, principal access.Principal, taskID uuid.UUID) (api.Task, error) {
	db := s.DB.WithContext(ctx)
	task, err := findTask(db, principal, taskID)
	if err != nil {
		return api.Task{}, err
	}
	return database.UnwrapSingle(presentTasks(db, []Task{task}))
}

// ListTasks returns one page of the tasks in which the caller has role.
func (s *Service) ListTasks(ctx context.Context, principal access.Principal, role api.TaskRole, filter api.TaskFilter, params pagination.Params) (api.TaskPage, error) {
	db := s.DB.WithContext(ctx)
	tasks, nextCursor, err := findTaskPage(db, principal, role, filter, params)
	if err != nil {
		return api.TaskPage{}, err
	}
	items, err := presentTasks(db, tasks)
	return api.TaskPage{Items: items, NextCursor: nextCursor}, err
}

func findTaskPage(db *gorm.DB, principal access.Principal, role api.TaskRole, filter api.TaskFilter, params pagination.Params) ([]Task, *string, error) {
	switch filter {
	case api.TaskFilterActive:
		return findByDueTime(restrictToRole(db, principal, role).Where(activeCondition), params)
	case api.TaskFilterUnseen:
		return pagination.FindNewestFirst(restrictToUnseen(db, principal, role), params, "updated_at", "id",
			func(task Task) pagination.Key { return pagination.Key{Time: task.UpdatedAt, ID: task.ID} })
	default:
		return pagination.FindNewestFirst(restrictToRole(db, principal, role).Where("status = ?", filter), params, "status_changed_at", "id",
			func(task Task) pagination.Key { return pagination.Key{Time: task.StatusChangedAt, ID: task.ID} })
	}
}

type dueTimeKey struct {
	DueAt     *time.Time `json:"dueAt"`
	CreatedAt time.Time  `json:"createdAt"`
	ID        uuid.UUID  `json:"id"`
}

func findByDueTime(query *gorm.DB, params pagination.Params) ([]Task, *string, error) {
	const order = "coalesce(due_at, 'infinity'), created_at, id"
	return pagination.Find(query.Order(order), params,
		func(query *gorm.DB, key dueTimeKey) *gorm.DB {
			return query.Where("("+order+") > (coalesce(CAST(? AS timestamptz), 'infinity'), ?, ?)", key.DueAt, key.CreatedAt, key.ID)
		},
		func(task Task) dueTimeKey {
			return dueTimeKey{DueAt: task.DueAt, CreatedAt: task.CreatedAt, ID: task.ID}
		})
}

// ListTopicTasks returns one page of the caller's tasks that were made from messages of a topic, newest first.
func (s *Service) ListTopicTasks(ctx context.Context, principal access.Principal, topicID uuid.UUID, params pagination.Params) (api.TaskPage, error) {
	db := s.DB.WithContext(ctx)
	if err := chat.RestrictToReadable(db, principal, "workspace_id").Take(&chat.Topic{}, "id = ?", topicID).Error; err != nil {
		return api.TaskPage{}, err
	}
	tasks, nextCursor, err := pagination.FindNewestFirst(RestrictToReadable(db, principal).Where("source_topic_id = ?", topicID), params, "created_at", "id",
		func(task Task) pagination.Key { return pagination.Key{Time: task.CreatedAt, ID: task.ID} })
	if err != nil {
		return api.TaskPage{}, err
	}
	items, err := presentTasks(db, tasks)
	return api.TaskPage{Items: items, NextCursor: nextCursor}, err
}

func restrictToRole(db *gorm.DB, principal access.Principal, role api.TaskRole) *gorm.DB {
	return db.Where("org_id = ? AND "+columnsByRole[role].memberID+" = ?", principal.OrgID, principal.MemberID)
}

func restrictToUnseen(db *gorm.DB, principal access.Principal, role api.TaskRole) *gorm.DB {
	return restrictToRole(db, principal, role).Where(columnsByRole[role].unseenVersion + " > 0")
}
