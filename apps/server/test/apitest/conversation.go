package apitest

import (
	"github.com/google/uuid"

	"awning/internal/api"
)

// OpenConversation returns the caller's direct conversation with other.
func (c *Client) OpenConversation(other *Client) api.Topic {
	return Decode[api.Topic](c.Post("/conversations", Object{"memberId": other.MemberID}))
}

// SendMention sends a text message that mentions other.
func (c *Client) SendMention(topicID uuid.UUID, other *Client) api.Message {
	input := NewTextInput("@Colleague please check")
	input.Mentions = []api.Mention{{MemberID: other.MemberID, Text: "@Colleague"}}
	return c.SendMessage(topicID, input)
}

// NewReactionRequest returns a request that adds or removes a like.
func NewReactionRequest(messageID uuid.UUID, isActive bool) Request {
	input := api.ReactionInput{ClientID: uuid.New(), Kind: api.ReactionKindLike, IsActive: isActive}
	return Request{Method: "PUT", Path: "/messages/" + messageID.String() + "/reactions", Body: input}
}

// NewMuteRequest returns a request that mutes or unmutes a workspace or a topic.
func NewMuteRequest(recordID uuid.UUID, isMuted bool) Request {
	return Request{Method: "PUT", Path: "/preferences/mutes/" + recordID.String(), Body: api.MuteInput{ClientID: uuid.New(), IsMuted: isMuted}}
}

// NewBlockRequest returns a request that blocks or unblocks other.
func NewBlockRequest(other *Client, isBlocked bool) Request {
	return Request{Method: "PUT", Path: "/preferences/blocks/" + other.MemberID.String(), Body: api.BlockInput{ClientID: uuid.New(), IsBlocked: isBlocked}}
}

// NewQuietHoursRequest returns a request that sets quiet hours, or clears them when hours is nil.
func NewQuietHoursRequest(hours *api.QuietHours) Request {
	return Request{Method: "PUT", Path: "/preferences/quiet-hours", Body: api.QuietHoursInput{ClientID: uuid.New(), QuietHours: hours}}
}

// NewReportRequest returns a request that reports a message as harassment.
func NewReportRequest(messageID uuid.UUID) Request {
	input := api.ReportInput{ClientID: uuid.New(), Reason: api.ReportReasonHarassment}
	return Request{Method: "POST", Path: "/messages/" + messageID.String() + "/reports", Body: input}
}

// ReportMessage reports a message and returns the ID of the report.
func (c *Client) ReportMessage(messageID uuid.UUID) uuid.UUID {
	return Decode[api.ReportReference](c.Send(NewReportRequest(messageID))).ID
}

// NewResolutionRequest returns a request that closes a report.
func NewResolutionRequest(reportID uuid.UUID, resolution api.ReportResolution) Request {
	return Request{Method: "PUT", Path: "/reports/" + reportID.String() + "/resolution", Body: Object{"resolution": resolution}}
}
