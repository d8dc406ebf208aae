package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// GetPhotoRequestPath returns the path of a photo request.
func GetPhotoRequestPath(requestID uuid.UUID) string { return "/photo-requests/" + requestID.String() }

// GetPhotoResponsePath returns the path under which a response takes answers and reviews.
func GetPhotoResponsePath(responseID uuid.UUID) string {
	return "/photo-responses/" + responseID.String()
}

// NewPhotoRequestInput is NewDirectiveInput with a photo request for all locations.
func NewPhotoRequestInput(title string, teams ...api.Team) api.BroadcastInput {
	input := NewDirectiveInput(title, teams...)
	input.PhotoRequest = &api.PhotoRequestInput{
		Scope: api.PhotoRequestScopeAll, Channels: []api.Channel{}, LocationIDs: []uuid.UUID{}, DueAt: time.Date(2030, time.January, 1, 0, 0, 0, 0, time.UTC),
	}
	return input
}

// AssignLocation makes members work at location.
func (o *Org) AssignLocation(location api.Location, members ...*Client) {
	for _, member := range members {
		o.Admin.Patch("/members/"+member.MemberID.String(), Object{"locationId": location.ID}).RequireStatus(http.StatusOK)
	}
}

// SendPhotoRequest sends input as the caller, and returns its photo request.
func (c *Client) SendPhotoRequest(input api.BroadcastInput) api.PhotoRequest {
	return c.GetPhotoRequest(*c.SendBroadcast(input).PhotoRequestID)
}

// GetPhotoRequest reads a request with the caller's response or progress.
func (c *Client) GetPhotoRequest(requestID uuid.UUID) api.PhotoRequest {
	return Decode[api.PhotoRequest](c.Get(GetPhotoRequestPath(requestID)))
}

// NewPhotoAnswerInput uploads photoCount photos, and returns a first attempt with them.
func (c *Client) NewPhotoAnswerInput(photoCount int) api.PhotoAnswerInput {
	input := api.PhotoAnswerInput{ClientID: uuid.New(), Attempt: 1}
	for range photoCount {
		input.AttachmentIDs = append(input.AttachmentIDs, c.UploadPhoto().ID)
	}
	return input
}

// AnswerPhotoRequest answers for the caller's location.
func (c *Client) AnswerPhotoRequest(requestID uuid.UUID, input api.PhotoAnswerInput) api.PhotoRequestResponse {
	return Decode[api.PhotoRequestResponse](c.Post(GetPhotoResponsePath(c.GetPhotoRequest(requestID).Response.ID)+"/answers", input))
}
