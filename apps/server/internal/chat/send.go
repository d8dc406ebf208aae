package chat

import (
	"context"
	"database/sql"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/org"
	"awning/internal/text"
)

const operationSendMessage = "sendMessage"

var errTopicArchived = apperror.Conflict("topic_archived", "the topic is archived")

// SendMessage appends a message to a topic, once for each clientId. It returns 403 trial_expired,
// 409 topic_archived, conversation_closed, attachment_missing or write_cancelled, and 429 rate_limited.
func (s *Service) SendMessage(ctx context.Context, principal access.Principal, topicID uuid.UUID, input api.MessageInput) (api.Message, error) {
	if err := s.sendLimiter.checkLimit(principal.MemberID, s.Clock.Now()); err != nil {
		return api.Message{}, err
	}
	message := Message{
		ID:           input.ClientID,
		OrgID:        principal.OrgID,
		TopicID:      topicID,
		SenderID:     principal.MemberID,
		Kind:         input.Kind,
		AttachmentID: input.AttachmentID,
		LocationID:   input.LocationID,
		ReplyTo:      input.ReplyTo,
		Version:      1,
	}
	if input.Body != nil && strings.TrimSpace(*input.Body) != "" {
		message.Body = input.Body
		message.Mentions = filterMentions(input.Mentions, *input.Body)
		message.SearchText = text.NormalizeForSearch(*input.Body)
	}

	isRepeat, err := idempotency.Transact(ctx, s.Events, principal, operationSendMessage, input.ClientID, func(tx *event.Tx) error {
		if err := s.assignSequence(tx.DB, principal, &message); err != nil {
			return err
		}
		if err := checkMessage(tx.DB, message); err != nil {
			return err
		}
		if err := s.linkAttachment(tx.DB, principal, &message); err != nil {
			return err
		}
		tx.Emit(eventMessageNew, message.ID, getWorkspaceAudience(message.WorkspaceID))
		return tx.Create(&message).Error
	})
	db := s.DB.WithContext(ctx)
	if err == nil && isRepeat {
		message, err = findRepeatedMessage(db, principal, input.ClientID)
	}
	if err != nil {
		return api.Message{}, err
	}
	return presentMessage(db, message)
}

// findRepeatedMessage ignores workspace access, so that the sender gets the ack of a stored message even after leaving.
func findRepeatedMessage(db *gorm.DB, principal access.Principal, clientID uuid.UUID) (Message, error) {
	var message Message
	err := db.Take(&message, "id = ? AND sender_id = ?", clientID, principal.MemberID).Error
	return message, err
}

// assignSequence locks the topic row until commit, so that sequence order equals commit order.
func (s *Service) assignSequence(db *gorm.DB, principal access.Principal, message *Message) error {
	var isArchived bool
	err := db.Raw(`
		UPDATE topics
		SET last_sequence = last_sequence + 1, last_message_id = ?, last_message_at = greatest(last_message_at, ?)
		WHERE id = ? AND org_id = ?
			AND EXISTS (SELECT 1 FROM workspace_members WHERE workspace_id = topics.workspace_id AND member_id = ?)
		RETURNING workspace_id, last_sequence, last_message_at, archived`,
		message.ID, s.Clock.Now(), message.TopicID, principal.OrgID, principal.MemberID,
	).Row().Scan(&message.WorkspaceID, &message.Sequence, &message.CreatedAt, &isArchived)
	if errors.Is(err, sql.ErrNoRows) {
		return apperror.NotFound("topic")
	}
	if err == nil && isArchived {
		return getArchivedError(*message)
	}
	return err
}

func checkMessage(db *gorm.DB, message Message) error {
	isText := message.Kind == api.MessageKindText
	if isText && message.Body == nil {
		return apperror.InvalidField("body", "must not be blank in a text message")
	}
	if isText != (message.AttachmentID == nil) {
		return apperror.InvalidField("attachmentId", "is required for every kind except text, which takes none")
	}
	if message.ReplyTo != nil {
		err := db.Select("id").Take(&Message{}, "id = ? AND topic_id = ?", message.ReplyTo, message.TopicID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.InvalidField("replyTo", "is not a message of this topic")
		}
		if err != nil {
			return err
		}
	}
	if message.LocationID != nil {
		return org.CheckLocation(db, message.OrgID, *message.LocationID)
	}
	return nil
}

// linkAttachment also takes the message's kind from the attachment, because the bytes decide what it is.
func (s *Service) linkAttachment(db *gorm.DB, principal access.Principal, message *Message) error {
	if message.AttachmentID == nil {
		return nil
	}
	attachments, err := s.attachments.Link(db, principal, getAttachmentRecord(*message), []uuid.UUID{*message.AttachmentID})
	if err != nil {
		return err
	}
	if message.Kind != api.MessageKindFile {
		message.Kind = api.MessageKind(attachments[0].Kind)
	}
	if message.Kind == api.MessageKindFile {
		message.SearchText = text.NormalizeForSearch(message.SearchText, attachments[0].FileName)
	}
	return nil
}
