package photorequest

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/audience"
)

const (
	audienceRequest  audience.Kind = "photo_request"
	audienceResponse audience.Kind = "photo_response"
)

// reviewersSQL lists the sender and the admins of each request.
const reviewersSQL = `
	SELECT id AS request_id, sender_id AS member_id FROM photo_requests
	UNION ALL
	SELECT photo_requests.id, members.id FROM photo_requests JOIN members USING (org_id) WHERE role = 'admin' AND active`

// respondentsSQL lists the directive's recipients who now work at the location of each response.
const respondentsSQL = `
	SELECT responses.id AS response_id, responses.request_id, responses.status, members.id AS member_id, receipts.is_pending
	FROM photo_request_responses responses
	JOIN photo_requests requests ON requests.id = responses.request_id
	JOIN members ON members.location_id = responses.location_id
	JOIN broadcast_receipts receipts ON receipts.broadcast_id = requests.broadcast_id AND receipts.member_id = members.id`

const requestReadersSQL = `
	SELECT request_id AS audience_id, member_id FROM (` + reviewersSQL + `) reviewers
	UNION ALL SELECT request_id, member_id FROM (` + respondentsSQL + `) respondents`

const responseReadersSQL = `
	SELECT id AS audience_id, member_id FROM photo_request_responses JOIN (` + reviewersSQL + `) reviewers USING (request_id)
	UNION ALL SELECT response_id, member_id FROM (` + respondentsSQL + `) respondents`

// isOpenSQL repeats the predicate of a partial index, which PostgreSQL matches only against literals.
const isOpenSQL = "status IN ('unread', 'read', 'retake_requested')"

func selectRespondents(db *gorm.DB) *gorm.DB { return db.Table("(" + respondentsSQL + ") respondents") }

// selectOwnResponses selects column of the responses that the caller can answer.
func selectOwnResponses(db *gorm.DB, principal access.Principal, column string) *gorm.DB {
	return selectRespondents(db).Select(column).Where("member_id = ?", principal.MemberID)
}

func isReviewer(principal access.Principal, request PhotoRequest) bool {
	return principal.MemberID == request.SenderID || principal.HasRole(api.RoleAdmin)
}

func restrictToReadable(db *gorm.DB, principal access.Principal) *gorm.DB {
	query := db.Where("org_id = ?", principal.OrgID)
	if principal.HasRole(api.RoleAdmin) {
		return query
	}
	return query.Where("sender_id = ? OR EXISTS (?)", principal.MemberID,
		selectOwnResponses(db, principal, "1").Where("request_id = photo_requests.id"))
}

func findRequest(db *gorm.DB, principal access.Principal, requestID uuid.UUID) (PhotoRequest, error) {
	var request PhotoRequest
	err := restrictToReadable(db, principal).Take(&request, "id = ?", requestID).Error
	return request, err
}

// findReviewedRequest is findRequest, but returns 403 forbidden for a respondent.
func findReviewedRequest(db *gorm.DB, principal access.Principal, requestID uuid.UUID) (PhotoRequest, error) {
	request, err := findRequest(db, principal, requestID)
	if err == nil && !isReviewer(principal, request) {
		return PhotoRequest{}, apperror.Forbidden("the caller is neither an admin nor the sender of photo request %s", requestID)
	}
	return request, err
}

// accessedResponse is a response with what the caller may do to it.
type accessedResponse struct {
	Response
	request      PhotoRequest
	isReviewer   bool
	isRespondent bool
}

// findResponse returns 404 not_found unless the caller is a reviewer or a respondent of the response.
func findResponse(db *gorm.DB, principal access.Principal, responseID uuid.UUID) (accessedResponse, error) {
	var response accessedResponse
	if err := db.Take(&response.Response, "org_id = ? AND id = ?", principal.OrgID, responseID).Error; err != nil {
		return accessedResponse{}, err
	}
	if err := db.Take(&response.request, "id = ?", response.RequestID).Error; err != nil {
		return accessedResponse{}, err
	}
	response.isReviewer = isReviewer(principal, response.request)
	err := db.Raw("SELECT EXISTS (?)", selectOwnResponses(db, principal, "1").Where("response_id = ?", responseID)).Scan(&response.isRespondent).Error
	if err == nil && !response.isReviewer && !response.isRespondent {
		return accessedResponse{}, apperror.NotFound("response")
	}
	return response, err
}

func getRequestAudience(requestID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceRequest, ID: requestID}
}

func getResponseAudience(responseID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceResponse, ID: responseID}
}

func getReferenceRecord(requestID uuid.UUID) attachment.Record {
	return attachment.Record{ID: requestID, Audience: getRequestAudience(requestID)}
}

func getEntryRecord(entry Entry) attachment.Record {
	return attachment.Record{ID: entry.ID, Audience: getResponseAudience(entry.ResponseID)}
}
