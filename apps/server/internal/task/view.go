package task

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
)

const firstVersion = 1

func presentTasks(db *gorm.DB, tasks []Task) ([]api.Task, error) {
	records := make([]attachment.Record, len(tasks))
	for index, task := range tasks {
		records[index] = getAttachmentRecord(task)
	}
	attachments, err := attachment.LoadByRecord(db, records)
	if err != nil {
		return nil, err
	}
	proofIDs := database.CollectIDs(tasks, func(task Task) *uuid.UUID { return task.ProofID })
	proofs, err := attachment.LoadByID(db, proofIDs)
	if err != nil {
		return nil, err
	}

	items := make([]api.Task, len(tasks))
	for index, task := range tasks {
		items[index] = api.Task{
			ID:              task.ID,
			Title:           task.Title,
			Description:     task.Description,
			CreatorID:       task.CreatorID,
			AssigneeID:      task.AssigneeID,
			DueAt:           task.DueAt,
			Status:          task.Status,
			StatusChangedAt: task.StatusChangedAt,
			SourceMessageID: task.SourceMessageID,
			SourceTopicID:   task.SourceTopicID,
			SourceSequence:  task.SourceSequence,
			Attachments:     attachments[task.ID],
			UnseenBy:        task.listUnseenBy(firstVersion),
			CreatedAt:       task.CreatedAt,
			UpdatedAt:       task.UpdatedAt,
			Version:         task.Version,
		}
		if task.ProofID != nil {
			items[index].Proof = proofs[*task.ProofID]
		}
	}
	return items, nil
}

func presentActivities(db *gorm.DB, activities []Activity) ([]api.TaskActivity, error) {
	attachmentIDs := database.CollectIDs(activities, func(activity Activity) *uuid.UUID { return activity.AttachmentID })
	attachments, err := attachment.LoadByID(db, attachmentIDs)
	if err != nil {
		return nil, err
	}

	items := make([]api.TaskActivity, len(activities))
	for index, activity := range activities {
		items[index] = api.TaskActivity{
			ID:         activity.ID,
			TaskID:     activity.TaskID,
			AuthorID:   activity.AuthorID,
			Kind:       activity.Kind,
			Status:     activity.Status,
			AssigneeID: activity.AssigneeID,
			Body:       activity.Body,
			CreatedAt:  activity.CreatedAt,
			Version:    activity.Version,
		}
		if activity.AttachmentID != nil {
			items[index].Attachment = attachments[*activity.AttachmentID]
		}
	}
	return items, nil
}
