package photorequest

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/clock"
	"awning/internal/event"
	"awning/internal/idempotency"
)

// AnswerRequest stores photos or a decline, once for each clientId. It returns 403 forbidden unless the caller is a
// recipient at the response's location, 403 trial_expired and 409 attachment_missing.
func (s *Service) AnswerRequest(ctx context.Context, principal access.Principal, responseID uuid.UUID, input api.PhotoAnswerInput) (api.PhotoRequestResponse, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "answerPhotoRequest", input.ClientID, func(tx *event.Tx) error {
		response, err := lockResponse(tx, principal, responseID)
		if err != nil {
			return err
		}
		if !response.isRespondent {
			return apperror.Forbidden("the caller is not a recipient at the location of response %s", responseID)
		}
		entry := s.buildEntry(principal, response, api.PhotoEntryKindDecline, input.Note)
		entry.ID, entry.Attempt = input.ClientID, min(input.Attempt, response.Attempt)
		if len(input.AttachmentIDs) > 0 {
			entry.Kind, entry.TakenAt = api.PhotoEntryKindPhotos, getStorableTime(input.TakenAt)
		}
		photos, err := s.attachments.Link(tx.DB, principal, getEntryRecord(entry), input.AttachmentIDs)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(photos, func(photo api.Attachment) bool { return photo.Kind != api.AttachmentKindImage }) {
			return apperror.InvalidField("attachmentIds", "must all be images")
		}
		response.Status = getStatusAfterAnswer(response.Response, entry)
		return appendEntry(tx, response.Response, entry)
	})
	if err != nil {
		return api.PhotoRequestResponse{}, err
	}
	return s.getResponse(ctx, principal, responseID)
}

// getStorableTime drops a time that is out of bounds, because a wrong phone clock must not cause photos to be refused.
func getStorableTime(takenAt *time.Time) *time.Time {
	if takenAt == nil || clock.CheckYear("takenAt", *takenAt) != nil {
		return nil
	}
	return takenAt
}

// getStatusAfterAnswer keeps an answer that waited in an outbox from reverting a review or a colleague's photos.
func getStatusAfterAnswer(response Response, answer Entry) api.PhotoResponseStatus {
	switch {
	case answer.Attempt < response.Attempt, response.Status == api.PhotoResponseStatusApproved:
		return response.Status
	case answer.Kind == api.PhotoEntryKindPhotos, response.Status == api.PhotoResponseStatusSubmitted:
		return api.PhotoResponseStatusSubmitted
	default:
		return api.PhotoResponseStatusDeclined
	}
}
