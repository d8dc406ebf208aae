package form

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
)

// SetSubmissionStatus approves, rejects or withdraws a submission. It returns 403 forbidden unless the submitter
// withdraws or another reader decides, 400 invalid_input for a rejection without a note, and 409 submission_closed
// after any other change. The repeat of a change succeeds.
func (s *Service) SetSubmissionStatus(ctx context.Context, principal access.Principal, submissionID uuid.UUID, input api.SubmissionStatusInput) (api.Submission, error) {
	status := api.SubmissionStatus(input.Status)
	isWithdrawal := status == api.SubmissionStatusWithdrawn
	note := trimNote(input.ReviewNote)

	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		// The row lock makes a concurrent change wait, and then read the status that won.
		submission, err := findSubmission(tx.Clauses(database.ForUpdate), principal, submissionID)
		switch {
		case err != nil:
			return err
		case isWithdrawal != (submission.SubmitterID == principal.MemberID):
			return apperror.Forbidden("only the submitter can withdraw submission %s, and only another approver can decide it", submissionID)
		case status == api.SubmissionStatusRejected && note == nil:
			return fieldErrors{"reviewNote": codeRequired}.toError()
		case submission.Status == status && (isWithdrawal || *submission.ReviewerID == principal.MemberID):
			return nil
		case submission.Status != api.SubmissionStatusSubmitted:
			return newClosedError(submission)
		}
		if err := principal.CheckWritable(); err != nil {
			return err
		}

		submission.Status, submission.ClosedAt = status, new(s.Clock.Now())
		submission.Version++
		tx.Emit(eventSubmissionUpdated, submissionID, getSubmissionAudience(submissionID))
		if !isWithdrawal {
			submission.ReviewerID, submission.ReviewNote, submission.HasUnseenDecision = &principal.MemberID, note, true
			tx.Emit(eventSubmissionDecided, submissionID, getSubmissionAudience(submissionID))
		}
		return tx.Select("status", "closed_at", "reviewer_id", "review_note", "has_unseen_decision", "version").Updates(&submission).Error
	})
	if err != nil {
		return api.Submission{}, err
	}
	return s.GetSubmission(ctx, principal, submissionID)
}

// MarkSubmissionSeen clears an unseen decision when the caller is the submitter.
func (s *Service) MarkSubmissionSeen(ctx context.Context, principal access.Principal, submissionID uuid.UUID) (api.Submission, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		result := tx.Exec(`
			UPDATE form_submissions SET has_unseen_decision = false, version = version + 1
			WHERE org_id = ? AND id = ? AND submitter_id = ? AND has_unseen_decision`, principal.OrgID, submissionID, principal.MemberID)
		if result.RowsAffected > 0 {
			tx.Emit(eventSubmissionUpdated, submissionID, getSubmissionAudience(submissionID))
		}
		return result.Error
	})
	if err != nil {
		return api.Submission{}, err
	}
	return s.GetSubmission(ctx, principal, submissionID)
}

// trimNote returns nil for an absent or blank note.
func trimNote(note *string) *string {
	if note == nil || strings.TrimSpace(*note) == "" {
		return nil
	}
	return new(strings.TrimSpace(*note))
}

func newClosedError(submission Submission) error {
	err := apperror.Conflict("submission_closed", "submission %s is already %s", submission.ID, submission.Status)
	err.Fields = map[string]string{"status": string(submission.Status)}
	if submission.ReviewerID != nil {
		err.Fields["reviewerId"] = submission.ReviewerID.String()
	}
	return err
}
