package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/text"
)

const maxQuoteLength = 140

// PresentMessages converts messages that the caller may read, with one query for all their attachments and
// one for all their quotes.
func PresentMessages(db *gorm.DB, messages []Message) ([]api.Message, error) {
	attachmentIDs := database.CollectIDs(messages, func(message Message) *uuid.UUID { return message.AttachmentID })
	attachments, err := attachment.LoadByID(db, attachmentIDs)
	if err != nil {
		return nil, err
	}
	quotedIDs := database.CollectIDs(messages, func(message Message) *uuid.UUID { return message.ReplyTo })
	quotes, err := loadQuotes(db, quotedIDs)
	if err != nil {
		return nil, err
	}

	items := make([]api.Message, len(messages))
	for index, message := range messages {
		items[index] = api.Message{
			ID:                  message.ID,
			ClientID:            message.ID,
			WorkspaceID:         message.WorkspaceID,
			TopicID:             message.TopicID,
			Sequence:            message.Sequence,
			SenderID:            message.SenderID,
			Kind:                message.Kind,
			Body:                message.Body,
			AttachmentID:        message.AttachmentID,
			LocationID:          message.LocationID,
			ReplyTo:             message.ReplyTo,
			Mentions:            message.Mentions,
			Reactions:           message.Reactions,
			DeletedAt:           message.DeletedAt,
			DeletedAttachmentID: message.DeletedAttachmentID,
			CreatedAt:           message.CreatedAt,
			Version:             message.Version,
		}
		if message.AttachmentID != nil {
			items[index].Attachment = attachments[*message.AttachmentID]
		}
		if message.ReplyTo != nil {
			items[index].Quote = quotes[*message.ReplyTo]
		}
	}
	return items, nil
}

func presentMessage(db *gorm.DB, message Message) (api.Message, error) {
	return database.UnwrapSingle(PresentMessages(db, []Message{message}))
}

func loadMessages(db *gorm.DB, messageIDs []uuid.UUID) (map[uuid.UUID]*api.Message, error) {
	messages, err := findMessagesByID(db, messageIDs)
	if err != nil {
		return nil, err
	}
	items, err := PresentMessages(db, messages)
	itemsByID := make(map[uuid.UUID]*api.Message, len(items))
	for _, item := range items {
		itemsByID[item.ID] = &item
	}
	return itemsByID, err
}

func loadQuotes(db *gorm.DB, messageIDs []uuid.UUID) (map[uuid.UUID]*api.MessageQuote, error) {
	messages, err := findMessagesByID(db, messageIDs)
	quotes := make(map[uuid.UUID]*api.MessageQuote, len(messages))
	for _, message := range messages {
		quote := &api.MessageQuote{ID: message.ID, Sequence: message.Sequence, SenderID: message.SenderID, Kind: message.Kind, Deleted: message.DeletedAt != nil}
		if message.Body != nil {
			quote.Excerpt = new(text.Truncate(*message.Body, maxQuoteLength))
		}
		quotes[message.ID] = quote
	}
	return quotes, err
}

func findMessagesByID(db *gorm.DB, messageIDs []uuid.UUID) ([]Message, error) {
	if len(messageIDs) == 0 {
		return nil, nil
	}
	var messages []Message
	err := db.Omit("search_text").Find(&messages, "id = ANY(?)", database.UUIDArray(messageIDs)).Error
	return messages, err
}
