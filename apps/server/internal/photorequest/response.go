package photorequest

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
	return database.UnwrapSingle(presentResponses(db, []Response{response.Response}))
}
