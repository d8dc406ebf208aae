package apitest

import (
	"github.com/google/uuid"

	"awning/internal/api"
)

// GetBroadcastPath returns the path of a broadcast.
func GetBroadcastPath(broadcastID uuid.UUID) string { return "/broadcasts/" + broadcastID.String() }

// NewAnnouncementInput returns the body of an announcement with a new clientId, to teams or, without any, to everyone.
func NewAnnouncementInput(title string, teams ...api.Team) api.BroadcastInput {
	input := api.BroadcastInput{ClientID: uuid.New(), Title: title, Audience: api.BroadcastAudienceAll}
	for _, team := range teams {
		input.Audience, input.TeamIDs = api.BroadcastAudienceTeams, append(input.TeamIDs, team.ID)
	}
	return input
}

// NewDirectiveInput is NewAnnouncementInput for a directive.
func NewDirectiveInput(title string, teams ...api.Team) api.BroadcastInput {
	input := NewAnnouncementInput(title, teams...)
	input.IsDirective = true
	return input
}

// SendBroadcast sends input as the caller, who must be a manager or admin.
func (c *Client) SendBroadcast(input api.BroadcastInput) api.Broadcast {
	c.server.t.Helper()
	return Decode[api.Broadcast](c.Post("/broadcasts", input))
}

// GetBroadcast reads a broadcast with the caller's receipt or stats.
func (c *Client) GetBroadcast(broadcastID uuid.UUID) api.Broadcast {
	return Decode[api.Broadcast](c.Get(GetBroadcastPath(broadcastID)))
}

// RetractBroadcast retracts one of the caller's broadcasts.
func (c *Client) RetractBroadcast(broadcastID uuid.UUID) api.Broadcast {
	return Decode[api.Broadcast](c.Delete(GetBroadcastPath(broadcastID)))
}

// MarkBroadcastRead records that the caller opened a broadcast.
func (c *Client) MarkBroadcastRead(broadcastID uuid.UUID) api.BroadcastReceipt {
	return Decode[api.BroadcastReceipt](c.Put(GetBroadcastPath(broadcastID)+"/read", nil))
}

// AcknowledgeBroadcast acknowledges a directive with a new clientId.
func (c *Client) AcknowledgeBroadcast(broadcastID uuid.UUID) api.BroadcastReceipt {
	return Decode[api.BroadcastReceipt](c.Post(GetBroadcastPath(broadcastID)+"/acknowledge", Object{"clientId": uuid.New()}))
}
