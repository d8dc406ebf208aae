package photorequest

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/internal/broadcast"
	"awning/internal/clock"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/org"
)

var errNoLocationReached = apperror.New(http.StatusBadRequest, "no_location_reached", "no recipient works at a location in photoRequest.scope")

// createRequest runs the same number of queries for any number of locations.
func (s *Service) createRequest(tx *event.Tx, principal access.Principal, directive broadcast.Broadcast, input api.BroadcastInput) error {
	if !directive.IsDirective {
		return apperror.InvalidField("photoRequest", "requires isDirective")
	}
	if err := clock.CheckYear("photoRequest.dueAt", input.PhotoRequest.DueAt); err != nil {
		return err
	}
	request := PhotoRequest{
		ID:          *directive.PhotoRequestID,
		OrgID:       directive.OrgID,
		BroadcastID: directive.ID,
		SenderID:    directive.SenderID,
		DueAt:       input.PhotoRequest.DueAt,
		CreatedAt:   directive.CreatedAt,
		Version:     1,
	}
	if err := tx.Create(&request).Error; err != nil {
		return err
	}
	if err := createResponses(tx.DB, request, *input.PhotoRequest); err != nil {
		return err
	}
	tx.Emit(eventRequestUpdated, request.ID, getRequestAudience(request.ID))
	// These links give the reference to an admin who is not a recipient.
	_, err := s.attachments.Link(tx.DB, principal, getReferenceRecord(request.ID), input.AttachmentIDs)
	return err
}

func createResponses(db *gorm.DB, request PhotoRequest, input api.PhotoRequestInput) error {
	locations := db.Model(&org.Location{}).Select("id").Where("org_id = ? AND deleted_at IS NULL", request.OrgID).
		Where("id IN (SELECT location_id FROM broadcast_receipts JOIN members ON members.id = member_id WHERE broadcast_id = ?)", request.BroadcastID)
	switch input.Scope {
	case api.PhotoRequestScopeChannels:
		locations = locations.Where("channel IN ?", input.Channels)
	case api.PhotoRequestScopeChosen:
		locations = locations.Where("id = ANY(?)", database.UUIDArray(input.LocationIDs))
	case api.PhotoRequestScopeAll:
	}
	result := db.Exec(`
		INSERT INTO photo_request_responses (id, org_id, request_id, location_id, status, attempt, version)
		SELECT gen_random_uuid(), ?, ?, locations.id, 'unread', 1, 1 FROM (?) locations`, request.OrgID, request.ID, locations)
	if result.Error == nil && result.RowsAffected == 0 {
		return errNoLocationReached
	}
	return result.Error
}

// markRead moves the response of the caller's location from unread to read.
func markRead(tx *event.Tx, principal access.Principal, requestID uuid.UUID) error {
	var responseIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE photo_request_responses SET status = 'read', version = version + 1
		WHERE request_id = ? AND location_id = (SELECT location_id FROM members WHERE id = ?) AND status = 'unread'
		RETURNING id`, requestID, principal.MemberID).Scan(&responseIDs).Error
	for _, responseID := range responseIDs {
		tx.Emit(eventResponseUpdated, responseID, getResponseAudience(responseID))
	}
	return err
}

// deleteRequest deletes a request with its responses, and unlinks all their attachments.
func deleteRequest(tx *event.Tx, principal access.Principal, requestID uuid.UUID) error {
	// The locks wait for answers in progress, whose links the next statement has to see.
	var responseIDs []uuid.UUID
	if err := tx.Model(&Response{}).Clauses(database.ForUpdate).Where("request_id = ?", requestID).Pluck("id", &responseIDs).Error; err != nil {
		return err
	}
	err := tx.Delete(&attachment.Link{}, "audience_kind = ? AND record_id IN (SELECT id FROM photo_response_entries WHERE response_id = ANY(?))",
		audienceResponse, database.UUIDArray(responseIDs)).Error
	if err != nil {
		return err
	}
	if err := attachment.Unlink(tx.DB, getReferenceRecord(requestID)); err != nil {
		return err
	}
	// The request's own audience ends with its row. The event carries only the ID.
	tx.Emit(eventRequestDeleted, requestID, audience.ForOrg(principal.OrgID))
	return tx.Delete(&PhotoRequest{}, "id = ?", requestID).Error
}
