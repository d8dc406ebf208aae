package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/text"
)

// ListTopics returns one page of a workspace's open or archived topics, newest activity first.
func (s *Service) ListTopics(ctx context.Context, principal access.Principal, workspaceID uuid.UUID, archived bool, params pagination.Params) (api.TopicPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := findWorkspace(db, principal, workspaceID); err != nil {
		return api.TopicPage{}, err
	}
	query := db.Where("workspace_id = ? AND archived = ?", workspaceID, archived)
	topics, nextCursor, err := pagination.FindNewestFirst(query, params, "last_message_at", "id", func(topic Topic) pagination.Key {
		return pagination.Key{Time: topic.LastMessageAt, ID: topic.ID}
	})
	if err != nil {
		return api.TopicPage{}, err
	}
	items, err := presentTopics(db, topics)
	return api.TopicPage{Items: items, NextCursor: nextCursor}, err
}

// GetTopic returns a topic of one of the caller's workspaces.
func (s *Service) GetTopic(ctx context.Context, principal access.Principal, topicID uuid.UUID) (api.Topic, error) {
	db := s.DB.WithContext(ctx)
	topic, err := findTopic(db, principal, topicID)
	if err != nil {
		return api.Topic{}, err
	}
	return database.UnwrapSingle(presentTopics(db, []Topic{topic}))
}

// CreateTopic is allowed to every member of the workspace.
func (s *Service) CreateTopic(ctx context.Context, principal access.Principal, workspaceID uuid.UUID, input api.TopicInput) (api.Topic, error) {
	title, err := text.CleanName("title", input.Title)
	if err != nil {
		return api.Topic{}, err
	}
	topic := Topic{ID: uuid.New(), OrgID: principal.OrgID, WorkspaceID: workspaceID, Title: title, CreatedBy: principal.MemberID, LastMessageAt: s.Clock.Now(), Version: 1}
	err = s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if _, err := findWorkspace(tx.DB, principal, workspaceID); err != nil {
			return err
		}
		tx.Emit(eventTopicUpdated, topic.ID, getWorkspaceAudience(workspaceID))
		return tx.Create(&topic).Error
	})
	return presentTopic(topic), err
}

// UpdateTopic renames, archives or restores a topic. It returns 403 forbidden unless the caller created the
// topic or is a manager or admin.
func (s *Service) UpdateTopic(ctx context.Context, principal access.Principal, topicID uuid.UUID, changes api.TopicChanges) (api.Topic, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		topic, err := findTopic(tx.Clauses(database.ForUpdate), principal, topicID)
		if err != nil {
			return err
		}
		if topic.FirstMemberID != nil {
			return apperror.Forbidden("topic %s is a direct conversation", topicID)
		}
		if topic.CreatedBy != principal.MemberID && !principal.HasRole(api.RoleManager) {
			return apperror.Forbidden("only the creator, a manager or an admin can change topic %s", topicID)
		}
		if changes.Title != nil {
			if topic.Title, err = text.CleanName("title", *changes.Title); err != nil {
				return err
			}
		}
		if changes.Archived != nil {
			topic.Archived = *changes.Archived
		}
		topic.Version++
		tx.Emit(eventTopicUpdated, topic.ID, getWorkspaceAudience(topic.WorkspaceID))
		return tx.Select("title", "archived", "version").Updates(&topic).Error
	})
	if err != nil {
		return api.Topic{}, err
	}
	return s.GetTopic(ctx, principal, topicID)
}

func findTopic(db *gorm.DB, principal access.Principal, topicID uuid.UUID) (Topic, error) {
	var topic Topic
	err := RestrictToReadable(db, principal, "workspace_id").Take(&topic, "id = ?", topicID).Error
	return topic, err
}

func presentTopic(topic Topic) api.Topic {
	return api.Topic{
		ID:             topic.ID,
		WorkspaceID:    topic.WorkspaceID,
		Title:          topic.Title,
		Archived:       topic.Archived,
		CreatedBy:      topic.CreatedBy,
		ParticipantIDs: topic.listParticipantIDs(),
		LastMessageAt:  topic.LastMessageAt,
		Version:        topic.Version,
	}
}

func presentTopics(db *gorm.DB, topics []Topic) ([]api.Topic, error) {
	lastMessageIDs := database.CollectIDs(topics, func(topic Topic) *uuid.UUID { return topic.LastMessageID })
	lastMessages, err := loadMessages(db, lastMessageIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.Topic, len(topics))
	for index, topic := range topics {
		items[index] = presentTopic(topic)
		if topic.LastMessageID != nil {
			items[index].LastMessage = lastMessages[*topic.LastMessageID]
		}
	}
	return items, nil
}
