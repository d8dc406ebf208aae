package photorequest

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/clock"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/org"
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

// ReviewResponse approves submitted photos, or reopens any answered response. It returns 403 forbidden unless the
// caller is a reviewer, and 409 response_changed, response_not_reviewable or location_deleted.
func (s *Service) ReviewResponse(ctx context.Context, principal access.Principal, responseID uuid.UUID, input api.PhotoReviewInput) (api.PhotoRequestResponse, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		response, err := lockResponse(tx, principal, responseID)
		if err != nil {
			return err
		}
		if err := checkReviewAllowed(response, input); err != nil {
			return err
		}
		entry := s.buildEntry(principal, response, api.PhotoEntryKindApproval, input.Note)
		if input.IsApproved {
			response.Status = api.PhotoResponseStatusApproved
		} else {
			if err := checkLocationExists(tx.DB, response.LocationID); err != nil {
				return err
			}
			entry.Kind, response.Status = api.PhotoEntryKindRetake, api.PhotoResponseStatusRetakeRequested
			response.Attempt++
			tx.Emit(eventRetakeRequested, entry.ID, getResponseAudience(responseID))
		}
		return appendEntry(tx, response.Response, entry)
	})
	if err != nil {
		return api.PhotoRequestResponse{}, err
	}
	return s.getResponse(ctx, principal, responseID)
}

var answeredStatuses = []api.PhotoResponseStatus{api.PhotoResponseStatusSubmitted, api.PhotoResponseStatusDeclined, api.PhotoResponseStatusApproved}

func checkReviewAllowed(response accessedResponse, input api.PhotoReviewInput) error {
	switch {
	case !response.isReviewer:
		return apperror.Forbidden("the caller is neither an admin nor the sender of photo request %s", response.RequestID)
	case input.ResponseVersion != response.Version:
		return apperror.Conflict("response_changed", "responseVersion %d does not match stored version %d", input.ResponseVersion, response.Version)
	case !slices.Contains(answeredStatuses, response.Status), input.IsApproved && response.Status != api.PhotoResponseStatusSubmitted:
		return apperror.Conflict("response_not_reviewable", "status %s does not allow a review with isApproved %t", response.Status, input.IsApproved)
	default:
		return nil
	}
}

// checkLocationExists precedes a retake request. Nobody can answer for a deleted location, so reopening its response
// would only remove its photos from the board.
func checkLocationExists(db *gorm.DB, locationID uuid.UUID) error {
	var location org.Location
	if err := db.Take(&location, "id = ?", locationID).Error; err != nil || location.DeletedAt == nil {
		return err
	}
	return apperror.Conflict("location_deleted", "location %s is deleted", locationID)
}

func lockResponse(tx *event.Tx, principal access.Principal, responseID uuid.UUID) (accessedResponse, error) {
	if err := tx.Clauses(database.ForUpdate).Take(&Response{}, "org_id = ? AND id = ?", principal.OrgID, responseID).Error; err != nil {
		return accessedResponse{}, err
	}
	return findResponse(tx.DB, principal, responseID)
}

func (s *Service) buildEntry(principal access.Principal, response accessedResponse, kind api.PhotoEntryKind, note string) Entry {
	return Entry{
		ID:          uuid.New(),
		OrgID:       response.OrgID,
		ResponseID:  response.ID,
		RequestID:   response.RequestID,
		RequesterID: response.request.SenderID,
		LocationID:  response.LocationID,
		MemberID:    principal.MemberID,
		Kind:        kind,
		Attempt:     response.Attempt,
		Note:        strings.TrimSpace(note),
		CreatedAt:   s.Clock.Now(),
	}
}

// appendEntry stores entry, and response as its next version.
func appendEntry(tx *event.Tx, response Response, entry Entry) error {
	if entry.Note == "" && (entry.Kind == api.PhotoEntryKindDecline || entry.Kind == api.PhotoEntryKindRetake) {
		return apperror.InvalidField("note", "must not be blank")
	}
	response.Version++
	entry.ResponseVersion = response.Version
	if err := tx.Create(&entry).Error; err != nil {
		return err
	}
	tx.Emit(eventResponseUpdated, response.ID, getResponseAudience(response.ID))
	return tx.Select("status", "attempt", "version").Updates(&response).Error
}

func (s *Service) getResponse(ctx context.Context, principal access.Principal, responseID uuid.UUID) (api.PhotoRequestResponse, error) {
	db := s.DB.WithContext(ctx)
	response, err := findResponse(db, principal, responseID)
	if err != nil {
		return api.PhotoRequestResponse{}, err
	}
	items, err := presentResponses(db, []Response{response.Response})
	if err != nil {
		return api.PhotoRequestResponse{}, err
	}
	return items[0], nil
}
