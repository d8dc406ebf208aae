package photorequest

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/broadcast"
	"awning/internal/database"
)

// presentRequests returns the payloads that all readers share.
func presentRequests(db *gorm.DB, requests []PhotoRequest) ([]api.PhotoRequest, error) {
	var broadcastIDs database.UUIDArray
	var records []attachment.Record
	for _, request := range requests {
		broadcastIDs = append(broadcastIDs, request.BroadcastID)
		records = append(records, getReferenceRecord(request.ID))
	}
	var directives []broadcast.Broadcast
	if err := db.Select("id", "title", "body").Find(&directives, "id = ANY(?)", broadcastIDs).Error; err != nil {
		return nil, err
	}
	directivesByID := map[uuid.UUID]broadcast.Broadcast{}
	for _, directive := range directives {
		directivesByID[directive.ID] = directive
	}
	attachments, err := attachment.LoadByRecord(db, records)

	items := make([]api.PhotoRequest, len(requests))
	for index, request := range requests {
		items[index] = api.PhotoRequest{
			ID:             request.ID,
			BroadcastID:    request.BroadcastID,
			SenderID:       request.SenderID,
			Title:          directivesByID[request.BroadcastID].Title,
			Body:           directivesByID[request.BroadcastID].Body,
			Attachments:    attachments[request.ID],
			DueAt:          request.DueAt,
			CreatedAt:      request.CreatedAt,
			NextReminderAt: request.NextReminderAt,
			Version:        request.Version,
		}
	}
	return items, err
}

// presentForCaller adds the response of the caller's location, and the progress of each request that they review.
func presentForCaller(db *gorm.DB, principal access.Principal, requests []PhotoRequest) ([]api.PhotoRequest, error) {
	var requestIDs, reviewedIDs database.UUIDArray
	for _, request := range requests {
		requestIDs = append(requestIDs, request.ID)
		if isReviewer(principal, request) {
			reviewedIDs = append(reviewedIDs, request.ID)
		}
	}
	progressByRequest, err := loadProgress(db, principal.OrgID, reviewedIDs)
	if err != nil {
		return nil, err
	}
	responsesByRequest, err := loadOwnResponses(db, principal, requestIDs)
	if err != nil {
		return nil, err
	}
	items, err := presentRequests(db, requests)
	for index, item := range items {
		items[index].Progress, items[index].Response = progressByRequest[item.ID], responsesByRequest[item.ID]
	}
	return items, err
}

func loadProgress(db *gorm.DB, orgID uuid.UUID, requestIDs database.UUIDArray) (map[uuid.UUID]*api.PhotoRequestProgress, error) {
	progressByRequest := map[uuid.UUID]*api.PhotoRequestProgress{}
	if len(requestIDs) == 0 {
		return progressByRequest, nil
	}
	var rows []struct {
		RequestID uuid.UUID
		api.PhotoRequestProgress
	}
	err := selectBoardResponses(db, orgID).Where("request_id = ANY(?)", requestIDs).Group("request_id").
		Select(`request_id, count(*) AS location_count,
			count(*) FILTER (WHERE status = 'submitted') AS submitted_count,
			count(*) FILTER (WHERE status = 'approved') AS approved_count`).Scan(&rows).Error
	for _, requestID := range requestIDs {
		progressByRequest[requestID] = &api.PhotoRequestProgress{}
	}
	for _, row := range rows {
		progressByRequest[row.RequestID] = &row.PhotoRequestProgress
	}
	return progressByRequest, err
}

func loadOwnResponses(db *gorm.DB, principal access.Principal, requestIDs database.UUIDArray) (map[uuid.UUID]*api.PhotoRequestResponse, error) {
	var responses []Response
	ownIDs := selectOwnResponses(db, principal, "response_id").Where("request_id = ANY(?)", database.HideFromPlanner(requestIDs, "uuid[]"))
	if err := db.Find(&responses, "id IN (?)", ownIDs).Error; err != nil {
		return nil, err
	}
	items, err := presentResponses(db, responses)
	responsesByRequest := map[uuid.UUID]*api.PhotoRequestResponse{}
	for _, item := range items {
		responsesByRequest[item.PhotoRequestID] = &item
	}
	return responsesByRequest, err
}

func presentResponses(db *gorm.DB, responses []Response) ([]api.PhotoRequestResponse, error) {
	var responseIDs database.UUIDArray
	for _, response := range responses {
		responseIDs = append(responseIDs, response.ID)
	}
	entriesByResponse, err := loadEntries(db, responseIDs)
	items := make([]api.PhotoRequestResponse, len(responses))
	for index, response := range responses {
		items[index] = api.PhotoRequestResponse{
			ID:             response.ID,
			PhotoRequestID: response.RequestID,
			LocationID:     response.LocationID,
			Status:         response.Status,
			Attempt:        response.Attempt,
			Entries:        append([]api.PhotoResponseEntry{}, entriesByResponse[response.ID]...),
			Version:        response.Version,
		}
	}
	return items, err
}

func loadEntries(db *gorm.DB, responseIDs database.UUIDArray) (map[uuid.UUID][]api.PhotoResponseEntry, error) {
	var entries []Entry
	if err := db.Order("response_version").Find(&entries, "response_id = ANY(?)", responseIDs).Error; err != nil {
		return nil, err
	}
	var records []attachment.Record
	for _, entry := range entries {
		records = append(records, getEntryRecord(entry))
	}
	attachments, err := attachment.LoadByRecord(db, records)
	entriesByResponse := map[uuid.UUID][]api.PhotoResponseEntry{}
	for _, entry := range entries {
		entriesByResponse[entry.ResponseID] = append(entriesByResponse[entry.ResponseID], api.PhotoResponseEntry{
			ID:          entry.ID,
			Kind:        entry.Kind,
			Attempt:     entry.Attempt,
			MemberID:    entry.MemberID,
			Note:        entry.Note,
			Attachments: attachments[entry.ID],
			TakenAt:     entry.TakenAt,
			CreatedAt:   entry.CreatedAt,
		})
	}
	return entriesByResponse, err
}
