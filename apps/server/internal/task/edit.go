package task

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/chat"
	"awning/internal/clock"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/org"
	"awning/internal/text"
)

// CreateTask assigns a task to an active member, once for each clientId. It returns 400 assignee_inactive and
// 409 attachment_missing.
func (s *Service) CreateTask(ctx context.Context, principal access.Principal, input api.TaskInput) (api.Task, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "createTask", input.ClientID, func(tx *event.Tx) error {
		now := s.Clock.Now()
		task := Task{ID: input.ClientID, OrgID: principal.OrgID, CreatorID: principal.MemberID, Status: api.TaskStatusOpen, StatusChangedAt: now, CreatedAt: now}
		fields := api.TaskChanges{Title: &input.Title, Description: input.Description, AttachmentIDs: input.AttachmentIDs}
		if input.DueAt != nil {
			fields.DueAt = nullable.NewNullableWithValue(*input.DueAt)
		}
		if err := s.setFields(tx.DB, principal, &task, fields); err != nil {
			return err
		}
		if err := setAssignee(tx.DB, &task, input.AssigneeID); err != nil {
			return err
		}
		if err := setSource(tx.DB, principal, &task, input.SourceMessageID); err != nil {
			return err
		}
		activity := Activity{ID: task.ID, AuthorID: task.CreatorID, Kind: api.TaskActivityKindCreated, AssigneeID: &task.AssigneeID, CreatedAt: now}
		advanceVersion(&task, activity)
		if err := tx.Create(&task).Error; err != nil {
			return err
		}
		return appendActivity(tx, task, activity)
	})
	if err != nil {
		return api.Task{}, err
	}
	return s.GetTask(ctx, principal, input.ClientID)
}

// UpdateTask edits or reassigns a task, once for each clientId. It returns 403 forbidden unless the caller is the
// creator, 400 assignee_inactive, and 409 task_cancelled or attachment_missing.
func (s *Service) UpdateTask(ctx context.Context, principal access.Principal, taskID uuid.UUID, changes api.TaskChanges) (api.Task, error) {
	err := s.changeTask(ctx, principal, taskID, "updateTask", changes.ClientID, func(tx *event.Tx, task *Task, activity *Activity) error {
		if task.CreatorID != principal.MemberID {
			return apperror.Forbidden("only the creator can edit task %s", taskID)
		}
		activity.Kind = api.TaskActivityKindEdited
		if changes.AssigneeID != nil && *changes.AssigneeID != task.AssigneeID {
			activity.Kind, activity.AssigneeID = api.TaskActivityKindReassigned, changes.AssigneeID
			if task.AssigneeID != task.CreatorID {
				tx.EmitAccessChanged(task.ID, task.AssigneeID)
			}
			if err := setAssignee(tx.DB, task, *changes.AssigneeID); err != nil {
				return err
			}
		}
		return s.setFields(tx.DB, principal, task, changes)
	})
	if err != nil {
		return api.Task{}, err
	}
	return s.GetTask(ctx, principal, taskID)
}

// setFields applies the title, description, due time and attachments that changes holds.
func (s *Service) setFields(db *gorm.DB, principal access.Principal, task *Task, changes api.TaskChanges) (err error) {
	if changes.Title != nil {
		if task.Title, err = text.CleanName("title", *changes.Title); err != nil {
			return err
		}
		task.SearchText = text.NormalizeForSearch(task.Title)
	}
	if changes.Description != nil {
		task.Description = strings.TrimSpace(*changes.Description)
	}
	if changes.DueAt.IsNull() {
		task.DueAt = nil
	} else if changes.DueAt.IsSpecified() {
		if err := setDueTime(task, changes.DueAt.MustGet()); err != nil {
			return err
		}
	}
	if changes.AttachmentIDs != nil {
		return s.attachments.ReplaceLinks(db, principal, getAttachmentRecord(*task), *changes.AttachmentIDs)
	}
	return nil
}

func setDueTime(task *Task, dueAt time.Time) error {
	if err := clock.CheckYear("dueAt", dueAt); err != nil {
		return err
	}
	if task.DueAt == nil || !task.DueAt.Equal(dueAt) {
		task.DueAt, task.IsOverdueNotified = &dueAt, false
	}
	return nil
}

func setAssignee(db *gorm.DB, task *Task, assigneeID uuid.UUID) error {
	err := org.CheckActiveMembers(db, task.OrgID, "assigneeId", assigneeID)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		refusal.Code = "assignee_inactive"
	}
	task.AssigneeID, task.AssigneeUnseenVersion = assigneeID, 0
	return err
}

func setSource(db *gorm.DB, principal access.Principal, task *Task, messageID *uuid.UUID) error {
	if messageID == nil {
		return nil
	}
	message, err := chat.FindMessage(db, principal, *messageID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.InvalidField("sourceMessageId", "is not a message that the caller can read")
	}
	task.SourceMessageID, task.SourceTopicID, task.SourceSequence = &message.ID, &message.TopicID, &message.Sequence
	return err
}
