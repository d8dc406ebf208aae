package apitest

import (
	"github.com/google/uuid"

	"awning/internal/api"
)

// CreateWorkspace creates a workspace of the caller, who must be a manager or admin, and members.
func (c *Client) CreateWorkspace(name string, members ...*Client) api.Workspace {
	memberIDs := []uuid.UUID{}
	for _, member := range members {
		memberIDs = append(memberIDs, member.MemberID)
	}
	return Decode[api.Workspace](c.Post("/workspaces", Object{"name": name, "memberIds": memberIDs}))
}

// GetWorkspacePath returns the path of a workspace.
func GetWorkspacePath(workspaceID uuid.UUID) string { return "/workspaces/" + workspaceID.String() }

// AddToWorkspace adds member to a workspace that the caller manages.
func (c *Client) AddToWorkspace(workspaceID uuid.UUID, member *Client) Response {
	return c.Post(GetWorkspacePath(workspaceID)+"/members", Object{"memberIds": []uuid.UUID{member.MemberID}})
}

// RemoveFromWorkspace removes member from a workspace that the caller manages.
func (c *Client) RemoveFromWorkspace(workspaceID uuid.UUID, member *Client) Response {
	return c.Delete(GetWorkspacePath(workspaceID) + "/members/" + member.MemberID.String())
}

// CreateTopic creates a topic in a workspace of the caller.
func (c *Client) CreateTopic(workspaceID uuid.UUID, title string) api.Topic {
	return Decode[api.Topic](c.Post(GetWorkspacePath(workspaceID)+"/topics", Object{"title": title}))
}

// CreateSharedTopic creates "Window displays" in a new workspace "Stores" of the admin, the manager and the member.
func (o *Org) CreateSharedTopic() api.Topic {
	return o.Manager.CreateTopic(o.Manager.CreateWorkspace("Stores", o.Admin, o.Member).ID, "Window displays")
}

// GetMessagesPath returns the path of a topic's messages.
func GetMessagesPath(topicID uuid.UUID) string { return "/topics/" + topicID.String() + "/messages" }

// NewTextInput returns the body of a text message with a new clientId.
func NewTextInput(body string) api.MessageInput {
	return api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindText, Body: &body}
}

// SendMessage sends input over HTTP.
func (c *Client) SendMessage(topicID uuid.UUID, input api.MessageInput) api.Message {
	c.server.t.Helper()
	return Decode[api.Message](c.Post(GetMessagesPath(topicID), input))
}

// SendText sends a text message.
func (c *Client) SendText(topicID uuid.UUID, body string) api.Message {
	return c.SendMessage(topicID, NewTextInput(body))
}

// SendPhoto uploads a photo and sends it. locationID may be nil.
func (c *Client) SendPhoto(topicID uuid.UUID, locationID *uuid.UUID) api.Message {
	return c.SendMessage(topicID, api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindImage, AttachmentID: new(c.UploadPhoto().ID), LocationID: locationID})
}

// ListMessages returns the latest page of a topic.
func (c *Client) ListMessages(topicID uuid.UUID) []api.Message {
	return Decode[api.MessagePage](c.Get(GetMessagesPath(topicID))).Items
}
