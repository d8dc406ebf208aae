package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/platform"
)

const audienceWorkspace audience.Kind = "workspace"

const (
	eventWorkspaceUpdated event.Type = "workspace.updated"
	eventTopicUpdated     event.Type = "topic.updated"
	eventTopicRead        event.Type = "topic.read"
	eventMessageNew       event.Type = "message.new"
	eventMessageUpdated   event.Type = "message.updated"
	eventMessageDeleted   event.Type = "message.deleted"
)

// Service holds the rules of chat.
type Service struct {
	*platform.Platform
	attachments *attachment.Service
	sendLimiter *sendLimiter
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service) *Service {
	s := &Service{Platform: platform, attachments: attachments, sendLimiter: newSendLimiter(platform.Config.MessageRateLimit)}
	s.Audiences.Register(audienceWorkspace, "SELECT workspace_id AS audience_id, member_id FROM workspace_members")

	resolveMessages := event.ResolveRows(PresentMessages, func(message api.Message) uuid.UUID { return message.ID })
	event.RegisterResolver(s.Events, eventMessageNew, resolveMessages)
	event.RegisterResolver(s.Events, eventMessageUpdated, resolveMessages)
	event.RegisterResolver(s.Events, eventMessageDeleted, resolveMessages)
	event.RegisterResolver(s.Events, eventWorkspaceUpdated, event.ResolveRows(presentWorkspaces, func(workspace api.Workspace) uuid.UUID { return workspace.ID }))
	event.RegisterResolver(s.Events, eventTopicUpdated, event.ResolveRows(presentTopics, func(topic api.Topic) uuid.UUID { return topic.ID }))
	event.RegisterResolver(s.Events, eventTopicRead, event.ResolveToID)

	s.Sockets.RegisterFrameHandler("message.send", s.handleSendFrame)
	s.BadgeCounters["workspaces"] = s.countUnread
	return s
}

// RestrictToReadable limits a query to the rows of the caller's organization whose workspaceColumn names one
// of the caller's workspaces.
func RestrictToReadable(db *gorm.DB, principal access.Principal, workspaceColumn string) *gorm.DB {
	return db.Where(workspaceColumn+" IN (SELECT workspace_id FROM workspace_members WHERE member_id = ? AND org_id = ?)",
		principal.MemberID, principal.OrgID)
}

func getWorkspaceAudience(workspaceID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceWorkspace, ID: workspaceID}
}
