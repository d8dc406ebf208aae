package photorequest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/pagination"
	"awning/internal/platform"
)

// ListRequests returns one page of the requests that the caller can read, newest first. isOpenOnly keeps those
// that the caller's location still has to answer.
func (s *Service) ListRequests(ctx context.Context, principal access.Principal, isOpenOnly bool, params pagination.Params) (api.PhotoRequestPage, error) {
	db := s.DB.WithContext(ctx)
	query := restrictToReadable(db, principal)
	if isOpenOnly {
		query = db.Where("id IN (?)", selectOwnResponses(db, principal, "request_id").Where(isOpenSQL))
	}
	requests, nextCursor, err := pagination.FindNewestFirst(query, params, "created_at", "id",
		func(request PhotoRequest) pagination.Key {
			return pagination.Key{Time: request.CreatedAt, ID: request.ID}
		})
	if err != nil || len(requests) == 0 {
		return api.PhotoRequestPage{Items: []api.PhotoRequest{}}, err
	}
	items, err := presentForCaller(db, principal, requests)
	return api.PhotoRequestPage{Items: items, NextCursor: nextCursor}, err
}

// GetRequest returns a request that the caller reviews or answers.
func (s *Service) GetRequest(ctx context.Context, principal access.Principal, requestID uuid.UUID) (api.PhotoRequest, error) {
	db := s.DB.WithContext(ctx)
	request, err := findRequest(db, principal, requestID)
	if err != nil {
		return api.PhotoRequest{}, err
	}
	return database.UnwrapSingle(presentForCaller(db, principal, []PhotoRequest{request}))
}

// GetBoard returns every location's response, in the same number of queries for any number of locations.
// It returns 403 forbidden unless the caller is a reviewer.
func (s *Service) GetBoard(ctx context.Context, principal access.Principal, requestID uuid.UUID) (api.PhotoBoard, error) {
	db := s.DB.WithContext(ctx)
	if _, err := findReviewedRequest(db, principal, requestID); err != nil {
		return api.PhotoBoard{}, err
	}
	var responses []Response
	if err := selectBoardResponses(db, principal.OrgID).Find(&responses, "request_id = ?", requestID).Error; err != nil {
		return api.PhotoBoard{}, err
	}
	items, err := presentResponses(db, responses)
	return api.PhotoBoard{Items: items}, err
}

// selectBoardResponses omits the open responses of deleted locations, which nobody can answer.
func selectBoardResponses(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Model(&Response{}).
		Where("NOT ("+isOpenSQL+" AND location_id IN (SELECT id FROM locations WHERE org_id = ? AND deleted_at IS NOT NULL))", orgID)
}

// countOpen counts the requests that the caller's location has to answer. It omits those whose directive is
// unacknowledged, because the broadcasts counter includes them.
func (s *Service) countOpen(ctx context.Context, principal access.Principal) (int, error) {
	db := s.DB.WithContext(ctx)
	return platform.CountUpToBadgeLimit(db, selectOwnResponses(db, principal, "1").Where(isOpenSQL+" AND NOT is_pending"))
}
