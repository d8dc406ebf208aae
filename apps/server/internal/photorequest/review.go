package photorequest

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
	"awning/internal/org"
)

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
