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
// Those who muted the topic or the workspace are left out, unless the message mentions them.
func (s *Service) composeMessageNotification(ctx context.Context, e event.Event) (push.Notification, error) {
	db := s.DB.WithContext(ctx)
	var message struct {
		Message
		SenderName, TopicTitle, WorkspaceName string
	}
	result := db.Raw(`
		SELECT messages.*, members.display_name AS sender_name, topics.title AS topic_title, coalesce(workspaces.name, '') AS workspace_name
		FROM messages
		JOIN members ON members.id = messages.sender_id
		JOIN topics ON topics.id = messages.topic_id
		LEFT JOIN workspaces ON workspaces.id = messages.workspace_id
		WHERE messages.org_id = ? AND messages.id = ? AND messages.deleted_at IS NULL`, e.OrgID, e.EntityID).Scan(&message)
	if result.Error != nil || result.RowsAffected == 0 {
		return push.Notification{}, result.Error
	}

	notification := push.Notification{
		Title: message.TopicTitle + " · " + message.WorkspaceName,
		Body:  describeMessage(message.Message, message.SenderName),
		Data:  map[string]string{"screen": "Chat", "topicId": message.TopicID.String(), "sequence": strconv.FormatInt(message.Sequence, 10)},
	}
	if message.isDirect() {
		notification.Title, notification.Body = message.SenderName, describeDirectMessage(message.Message)
	}
	err := db.Raw(`
		SELECT member_id FROM workspace_members
		WHERE workspace_id = ? AND member_id <> ?
			AND NOT EXISTS (SELECT 1 FROM read_markers WHERE member_id = workspace_members.member_id AND topic_id = ? AND sequence >= ?)
			AND (member_id = ANY(?) OR NOT EXISTS (
				SELECT 1 FROM preferences
				WHERE id = workspace_members.member_id AND (muted_ids @> to_jsonb(?::uuid) OR muted_ids @> to_jsonb(workspace_id))))`,
		message.WorkspaceID, message.SenderID, message.TopicID, message.Sequence, message.listMentionedIDs(), message.TopicID).Scan(&notification.RecipientIDs).Error
	return notification, err
}

func describeDirectMessage(message Message) string {
	if message.Body != nil {
		return *message.Body
	}
	return "Sent " + attachmentDescriptions[message.Kind]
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
