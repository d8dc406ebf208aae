package chat

import (
	"context"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/pagination"
)

// FindMessage returns a message of one of the caller's workspaces.
func FindMessage(db *gorm.DB, principal access.Principal, messageID uuid.UUID) (Message, error) {
	var message Message
	err := RestrictToReadable(db, principal, "workspace_id").Take(&message, "id = ?", messageID).Error
	return message, err
}

// ListMessages returns one page of a topic in ascending sequence.
func (s *Service) ListMessages(ctx context.Context, principal access.Principal, topicID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	anchors := slices.DeleteFunc([]*int64{params.Before, params.After, params.Around}, func(anchor *int64) bool { return anchor == nil })
	if len(anchors) > 1 {
		return api.MessagePage{}, apperror.InvalidField("before", "pass at most one of before, after and around")
	}
	db := s.DB.WithContext(ctx)
	var page api.MessagePage
	err := RestrictToReadable(db.Table("topics"), principal, "workspace_id").
		Select("last_sequence, coalesce((SELECT sequence FROM read_markers WHERE member_id = ? AND topic_id = topics.id), 0) AS last_read_sequence", principal.MemberID).
		Where("id = ?", topicID).Row().Scan(&page.LastSequence, &page.LastReadSequence)
	if err != nil {
		return api.MessagePage{}, err
	}

	first, last := getPageRange(params, page.LastSequence)
	var messages []Message
	err = db.Omit("search_text").Where("topic_id = ? AND sequence BETWEEN ? AND ?", topicID, first, last).Order("sequence").Find(&messages).Error
	if err != nil {
		return api.MessagePage{}, err
	}
	if params.After != nil && last < page.LastSequence {
		page.NextCursor = new(strconv.FormatInt(last, 10))
	} else if params.After == nil && first > 1 {
		page.NextCursor = new(strconv.FormatInt(first, 10))
	}
	page.Items, err = PresentMessages(db, messages)
	return page, err
}

// getPageRange returns the inclusive sequences of a page. Sequences have no gaps, so a page is a range.
func getPageRange(params api.ListMessagesParams, lastSequence int64) (first, last int64) {
	limit := int64(pagination.GetLimit(params.Limit))
	switch {
	case params.After != nil:
		first = min(*params.After, lastSequence) + 1
		return first, min(first+limit-1, lastSequence)
	case params.Before != nil:
		last = min(*params.Before-1, lastSequence)
	case params.Around != nil:
		last = min(max(min(*params.Around, lastSequence)+limit/2, limit), lastSequence)
	default:
		last = lastSequence
	}
	return max(last-limit+1, 1), last
}

// DeleteMessage erases the content of one of the caller's messages. A repeat changes nothing.
// It returns 403 forbidden for another member's message, and 404 for one that is not stored, which then never will be.
func (s *Service) DeleteMessage(ctx context.Context, principal access.Principal, messageID uuid.UUID) (api.Message, error) {
	// Release 0.1.0 of the app discards a send by deleting it, without a cancellation.
	_, err := idempotency.Cancel(s.DB.WithContext(ctx), principal, messageID)
	if err != nil {
		return api.Message{}, err
	}
	var message Message
	err = s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) (err error) {
		if message, err = FindMessage(tx.Clauses(database.ForUpdate), principal, messageID); err != nil {
			return err
		}
		if message.SenderID != principal.MemberID {
			return apperror.Forbidden("only the sender can delete message %s", messageID)
		}
		if message.DeletedAt != nil {
			return nil
		}
		if err := principal.CheckWritable(); err != nil {
			return err
		}
		return s.eraseMessage(tx, &message)
	})
	if err != nil {
		return api.Message{}, err
	}
	return presentMessage(s.DB.WithContext(ctx), message)
}

// RemoveMessage erases the content of any message of orgID. It performs no access check. A repeat changes nothing.
func (s *Service) RemoveMessage(tx *event.Tx, orgID, messageID uuid.UUID) error {
	var message Message
	err := tx.Clauses(database.ForUpdate).Take(&message, "org_id = ? AND id = ?", orgID, messageID).Error
	if err != nil || message.DeletedAt != nil {
		return err
	}
	return s.eraseMessage(tx, &message)
}

func (s *Service) eraseMessage(tx *event.Tx, message *Message) error {
	message.DeletedAttachmentID = message.AttachmentID
	message.Body, message.AttachmentID, message.LocationID, message.ReplyTo, message.SearchText = nil, nil, nil, nil, ""
	message.Mentions, message.Reactions = nil, nil
	message.DeletedAt = new(s.Clock.Now())
	message.Version++
	if err := tx.Select("*").Updates(message).Error; err != nil {
		return err
	}
	tx.Emit(eventMessageDeleted, message.ID, getWorkspaceAudience(message.WorkspaceID))
	return attachment.Unlink(tx.DB, getAttachmentRecord(*message))
}

func getAttachmentRecord(message Message) attachment.Record {
	return attachment.Record{ID: message.ID, Audience: getWorkspaceAudience(message.WorkspaceID)}
}
