package chat

import (
	"context"
	"encoding/json"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
)

// Handler serves the workspace, topic and message routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListWorkspaces(ctx context.Context, request api.ListWorkspacesRequestObject) (api.ListWorkspacesResponseObject, error) {
	page, err := h.Service.ListWorkspaces(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListWorkspaces200JSONResponse(page), err
}

func (h Handler) CreateWorkspace(ctx context.Context, request api.CreateWorkspaceRequestObject) (api.CreateWorkspaceResponseObject, error) {
	workspace, err := h.Service.CreateWorkspace(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateWorkspace201JSONResponse(workspace), err
}

func (h Handler) GetWorkspace(ctx context.Context, request api.GetWorkspaceRequestObject) (api.GetWorkspaceResponseObject, error) {
	workspace, err := h.Service.GetWorkspace(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetWorkspace200JSONResponse(workspace), err
}

func (h Handler) ListOrgWorkspaces(ctx context.Context, request api.ListOrgWorkspacesRequestObject) (api.ListOrgWorkspacesResponseObject, error) {
	page, err := h.Service.ListOrgWorkspaces(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListOrgWorkspaces200JSONResponse(page), err
}

func (h Handler) RenameWorkspace(ctx context.Context, request api.RenameWorkspaceRequestObject) (api.RenameWorkspaceResponseObject, error) {
	workspace, err := h.Service.RenameWorkspace(ctx, access.GetPrincipal(ctx), request.ID, request.Body.Name)
	return api.RenameWorkspace200JSONResponse(workspace), err
}

func (h Handler) AddWorkspaceMembers(ctx context.Context, request api.AddWorkspaceMembersRequestObject) (api.AddWorkspaceMembersResponseObject, error) {
	workspace, err := h.Service.AddMembers(ctx, access.GetPrincipal(ctx), request.ID, request.Body.MemberIDs)
	return api.AddWorkspaceMembers200JSONResponse(workspace), err
}

func (h Handler) RemoveWorkspaceMember(ctx context.Context, request api.RemoveWorkspaceMemberRequestObject) (api.RemoveWorkspaceMemberResponseObject, error) {
	return api.RemoveWorkspaceMember204Response{}, h.Service.RemoveMember(ctx, access.GetPrincipal(ctx), request.ID, request.MemberID)
}

func (h Handler) LeaveWorkspace(ctx context.Context, request api.LeaveWorkspaceRequestObject) (api.LeaveWorkspaceResponseObject, error) {
	return api.LeaveWorkspace204Response{}, h.Service.LeaveWorkspace(ctx, access.GetPrincipal(ctx), request.ID)
}

func (h Handler) ListTopics(ctx context.Context, request api.ListTopicsRequestObject) (api.ListTopicsResponseObject, error) {
	page, err := h.Service.ListTopics(ctx, access.GetPrincipal(ctx), request.ID, request.Params.Archived != nil && *request.Params.Archived,
		pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListTopics200JSONResponse(page), err
}

func (h Handler) CreateTopic(ctx context.Context, request api.CreateTopicRequestObject) (api.CreateTopicResponseObject, error) {
	topic, err := h.Service.CreateTopic(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.CreateTopic201JSONResponse(topic), err
}

func (h Handler) GetTopic(ctx context.Context, request api.GetTopicRequestObject) (api.GetTopicResponseObject, error) {
	topic, err := h.Service.GetTopic(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetTopic200JSONResponse(topic), err
}

func (h Handler) UpdateTopic(ctx context.Context, request api.UpdateTopicRequestObject) (api.UpdateTopicResponseObject, error) {
	topic, err := h.Service.UpdateTopic(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateTopic200JSONResponse(topic), err
}

func (h Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Service.ListMessages(ctx, access.GetPrincipal(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h Handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Service.SendMessage(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.SendMessage201JSONResponse(message), err
}

func (h Handler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	message, err := h.Service.DeleteMessage(ctx, access.GetPrincipal(ctx), request.ID)
	return api.DeleteMessage200JSONResponse(message), err
}

func (h Handler) MarkTopicRead(ctx context.Context, request api.MarkTopicReadRequestObject) (api.MarkTopicReadResponseObject, error) {
	unread, err := h.Service.MarkTopicRead(ctx, access.GetPrincipal(ctx), request.ID, request.Body.Sequence)
	return api.MarkTopicRead200JSONResponse(unread), err
}

func (h Handler) ListUnread(ctx context.Context, _ api.ListUnreadRequestObject) (api.ListUnreadResponseObject, error) {
	list, err := h.Service.ListUnread(ctx, access.GetPrincipal(ctx))
	return api.ListUnread200JSONResponse(list), err
}

func (h Handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	page, err := h.Service.ListConversations(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListConversations200JSONResponse(page), err
}

func (h Handler) OpenConversation(ctx context.Context, request api.OpenConversationRequestObject) (api.OpenConversationResponseObject, error) {
	topic, err := h.Service.OpenConversation(ctx, access.GetPrincipal(ctx), request.Body.MemberID)
	return api.OpenConversation200JSONResponse(topic), err
}

func (h Handler) SetReaction(ctx context.Context, request api.SetReactionRequestObject) (api.SetReactionResponseObject, error) {
	message, err := h.Service.SetReaction(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.SetReaction200JSONResponse(message), err
}

func (s *Service) handleSendFrame(ctx context.Context, principal access.Principal, data json.RawMessage) (api.FrameAck, error) {
	var frame api.MessageSendFrame
	if err := s.Contract.DecodeSchema("MessageSendFrame", data, &frame); err != nil {
		return api.FrameAck{}, err
	}
	message, err := s.SendMessage(ctx, principal, frame.TopicID, api.MessageInput{
		ClientID:     frame.ClientID,
		Kind:         frame.Kind,
		Body:         frame.Body,
		AttachmentID: frame.AttachmentID,
		LocationID:   frame.LocationID,
		ReplyTo:      frame.ReplyTo,
		Mentions:     frame.Mentions,
	})
	return api.FrameAck{ClientID: frame.ClientID, ID: message.ID, Message: message}, err
}
