package form

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/push"
	"awning/internal/text"
)

const maxNoteExcerptLength = 140

// composeApprovalRequest notifies the approvers of a submission that still awaits a decision.
func (s *Service) composeApprovalRequest(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var submission Submission
	if result := db.Find(&submission, "id = ? AND status = ?", e.EntityID, api.SubmissionStatusSubmitted); result.RowsAffected == 0 {
		return push.Notification{}, result.Error
	}
	notification, err := buildNotification(db, submission, submission.SubmitterID, "is waiting for your approval")
	if err != nil {
		return push.Notification{}, err
	}
	err = db.Raw("SELECT member_id FROM ("+submissionReadersSQL+") readers WHERE audience_id = ? AND member_id <> ?",
		submission.ID, submission.SubmitterID).Scan(&notification.RecipientIDs).Error
	return notification, err
}

// composeDecision notifies a submitter who has not seen the decision.
func (s *Service) composeDecision(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var submission Submission
	if result := db.Find(&submission, "id = ? AND has_unseen_decision", e.EntityID); result.RowsAffected == 0 {
		return push.Notification{}, result.Error
	}
	action := fmt.Sprintf("%s your request", submission.Status)
	if submission.ReviewNote != nil {
		action += ": " + text.Truncate(*submission.ReviewNote, maxNoteExcerptLength)
	}
	notification, err := buildNotification(db, submission, *submission.ReviewerID, action)
	notification.RecipientIDs = []uuid.UUID{submission.SubmitterID}
	return notification, err
}

// buildNotification returns a notification without recipients, whose body is the actor's name followed by action.
func buildNotification(db *gorm.DB, submission Submission, actorID uuid.UUID, action string) (push.Notification, error) {
	var actor org.Member
	if err := db.Take(&actor, "id = ?", actorID).Error; err != nil {
		return push.Notification{}, err
	}
	definition, err := findDefinition(db, submission.OrgID, versionKey{submission.TemplateID, submission.TemplateVersion})
	return push.Notification{
		Title: definition.Name,
		Body:  actor.DisplayName + " " + action,
		Data:  map[string]string{"screen": "SubmissionDetail", "submissionId": submission.ID.String()},
	}, err
}
