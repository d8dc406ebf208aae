package chat

import (
	"context"
	"strconv"

	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/push"
)

var attachmentDescriptions = map[api.MessageKind]string{
	api.MessageKindImage: "a photo",
	api.MessageKindVideo: "a video",
	api.MessageKindVoice: "a voice message",
	api.MessageKindFile:  "a file",
}

// RegisterNotifications makes each new message a notification. Call it during setup only.
func (s *Service) RegisterNotifications(notifications *push.Service) {
	notifications.RegisterComposer(eventMessageNew, s.composeMessageNotification)
}

// composeMessageNotification addresses the current members of the workspace who have not read the message.
func (s *Service) composeMessageNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var message struct {
		Message
		SenderName, TopicTitle, WorkspaceName string
	}
	result := db.Raw(`
		SELECT messages.*, members.display_name AS sender_name, topics.title AS topic_title, workspaces.name AS workspace_name
		FROM messages
		JOIN members ON members.id = messages.sender_id
		JOIN topics ON topics.id = messages.topic_id
		JOIN workspaces ON workspaces.id = messages.workspace_id
		WHERE messages.org_id = ? AND messages.id = ? AND messages.deleted_at IS NULL`, e.OrgID, e.EntityID).Scan(&message)
	if result.Error != nil || result.RowsAffected == 0 {
		return push.Notification{}, result.Error
	}

	notification := push.Notification{
		Title: message.TopicTitle + " · " + message.WorkspaceName,
		Body:  describeMessage(message.Message, message.SenderName),
		Data:  map[string]string{"screen": "Chat", "topicId": message.TopicID.String(), "sequence": strconv.FormatInt(message.Sequence, 10)},
	}
	err := db.Raw(`
		SELECT member_id FROM workspace_members
		WHERE workspace_id = ? AND member_id <> ?
			AND NOT EXISTS (SELECT 1 FROM read_markers WHERE member_id = workspace_members.member_id AND topic_id = ? AND sequence >= ?)`,
		message.WorkspaceID, message.SenderID, message.TopicID, message.Sequence).Scan(&notification.RecipientIDs).Error
	return notification, err
}

func describeMessage(message Message, senderName string) string {
	description := senderName
	if attachmentDescription, ok := attachmentDescriptions[message.Kind]; ok {
		description += " sent " + attachmentDescription
	}
	if message.Body != nil {
		description += ": " + *message.Body
	}
	return description
}
