package task

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/pagination"
)

// AddComment appends a comment to the timeline, once for each clientId. A photo becomes the task's proof.
// It returns 409 task_cancelled or attachment_missing.
func (s *Service) AddComment(ctx context.Context, principal access.Principal, taskID uuid.UUID, input api.TaskCommentInput) (api.TaskActivity, error) {
	err := s.changeTask(ctx, principal, taskID, "addTaskComment", input.ClientID, func(tx *event.Tx, task *Task, comment *Activity) error {
		comment.Kind, comment.AttachmentID = api.TaskActivityKindComment, input.AttachmentID
		if input.Body != nil && strings.TrimSpace(*input.Body) != "" {
			comment.Body = input.Body
		}
		if comment.AttachmentID != nil {
			return s.linkCommentAttachment(tx.DB, principal, task, *comment)
		}
		if comment.Body == nil {
			return apperror.InvalidField("body", "must not be blank in a comment without an attachment")
		}
		return nil
	})
	if err != nil {
		return api.TaskActivity{}, err
	}

	// The author gets the ack of a stored comment even after the task was reassigned.
	db := s.DB.WithContext(ctx)
	var comment Activity
	if err := db.Take(&comment, "id = ? AND author_id = ?", input.ClientID, principal.MemberID).Error; err != nil {
		return api.TaskActivity{}, err
	}
	return database.UnwrapSingle(presentActivities(db, []Activity{comment}))
}

func (s *Service) linkCommentAttachment(db *gorm.DB, principal access.Principal, task *Task, comment Activity) error {
	record := attachment.Record{ID: comment.ID, Audience: getTaskAudience(task.ID)}
	attachments, err := s.attachments.Link(db, principal, record, []uuid.UUID{*comment.AttachmentID})
	if err == nil && attachments[0].Kind == api.AttachmentKindImage {
		task.ProofID = comment.AttachmentID
	}
	return err
}

// ListActivity returns one page of a task's timeline, newest first.
func (s *Service) ListActivity(ctx context.Context, principal access.Principal, taskID uuid.UUID, params pagination.Params) (api.TaskActivityPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := findTask(db, principal, taskID); err != nil {
		return api.TaskActivityPage{}, err
	}
	activities, nextCursor, err := pagination.Find(db.Where("task_id = ?", taskID).Order("version DESC"), params,
		func(query *gorm.DB, version int64) *gorm.DB { return query.Where("version < ?", version) },
		func(activity Activity) int64 { return activity.Version })
	if err != nil {
		return api.TaskActivityPage{}, err
	}
	items, err := presentActivities(db, activities)
	return api.TaskActivityPage{Items: items, NextCursor: nextCursor}, err
}
