package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/org"
	"awning/internal/pagination"
)

// A direct conversation is a topic that is its own workspace: its two members have workspace_members rows under
// the topic's ID, so the audience and access rules of topics apply unchanged. It has no row in workspaces, so no
// workspace route can list it, join it or add to it.

const conversationTitle = "Direct message"

var errConversationClosed = apperror.Conflict("conversation_closed", "a participant is blocked or is not a member")

// ListConversations returns one page of the caller's direct conversations, including those without a message.
func (s *Service) ListConversations(ctx context.Context, principal access.Principal, params pagination.Params) (api.TopicPage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("org_id = ? AND ? IN (first_member_id, second_member_id)", principal.OrgID, principal.MemberID)
	topics, nextCursor, err := pagination.FindByID(query, params, func(topic Topic) uuid.UUID { return topic.ID })
	if err != nil {
		return api.TopicPage{}, err
	}
	items, err := presentTopics(db, topics)
	return api.TopicPage{Items: items, NextCursor: nextCursor}, err
}

// OpenConversation returns the only conversation of the caller and memberID.
func (s *Service) OpenConversation(ctx context.Context, principal access.Principal, memberID uuid.UUID) (api.Topic, error) {
	var topicID uuid.UUID
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) (err error) {
		topicID, err = s.UpsertConversation(tx, principal, memberID)
		return err
	})
	if err != nil {
		return api.Topic{}, err
	}
	return s.GetTopic(ctx, principal, topicID)
}

// UpsertConversation creates the conversation of the caller and memberID unless it exists, and opens or closes it
// to match their blocks. It returns 400 invalid_input for the caller's own ID, and 404 for another organization's.
func (s *Service) UpsertConversation(tx *event.Tx, principal access.Principal, memberID uuid.UUID) (topicID uuid.UUID, err error) {
	if memberID == principal.MemberID {
		return uuid.Nil, apperror.InvalidField("memberId", "must not be the caller")
	}
	// The lock orders this with a removal, whose hook would not see an uncommitted conversation.
	var pair []uuid.UUID
	err = tx.Model(&org.Member{}).Clauses(clause.Locking{Strength: "SHARE"}).
		Where("org_id = ? AND id IN (?, ?)", principal.OrgID, principal.MemberID, memberID).Order("id").Pluck("id", &pair).Error
	if err != nil {
		return uuid.Nil, err
	}
	if !slices.Contains(pair, memberID) {
		return uuid.Nil, apperror.NotFound("member")
	}

	newID := uuid.New()
	err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Topic{
		ID: newID, OrgID: principal.OrgID, WorkspaceID: newID, Title: conversationTitle, CreatedBy: principal.MemberID,
		LastMessageAt: s.Clock.Now(), Version: 1, FirstMemberID: &pair[0], SecondMemberID: &pair[1],
	}).Error
	if err != nil {
		return uuid.Nil, err
	}
	var topic Topic
	if err := tx.Clauses(database.ForUpdate).Take(&topic, "first_member_id = ? AND second_member_id = ?", pair[0], pair[1]).Error; err != nil {
		return uuid.Nil, err
	}
	return topic.ID, refreshConversation(tx, topic)
}

// refreshMemberConversations runs when a membership ends or restarts.
func refreshMemberConversations(tx *event.Tx, _, memberID uuid.UUID) error {
	var topics []Topic
	if err := tx.Clauses(database.ForUpdate).Order("id").Find(&topics, "? IN (first_member_id, second_member_id)", memberID).Error; err != nil {
		return err
	}
	for _, topic := range topics {
		if err := refreshConversation(tx, topic); err != nil {
			return err
		}
	}
	return nil
}

// refreshConversation gives the active participants access, and archives topic while one participant is inactive or
// blocks the other. A send already checks that flag, so it needs no query for blocks. The caller locks the row first.
func refreshConversation(tx *event.Tx, topic Topic) error {
	pair := database.UUIDArray(topic.listParticipantIDs())
	added := tx.Exec(`
		INSERT INTO workspace_members (workspace_id, org_id, member_id)
		SELECT ?, org_id, id FROM members WHERE id = ANY(?) AND active ON CONFLICT DO NOTHING`, topic.ID, pair)
	if added.Error != nil {
		return added.Error
	}
	var isClosed bool
	err := tx.Raw(`
		SELECT bool_or(NOT active OR coalesce(blocked_member_ids @> to_jsonb(?::uuid) OR blocked_member_ids @> to_jsonb(?::uuid), false))
		FROM members LEFT JOIN preferences USING (id) WHERE id = ANY(?)`, pair[0], pair[1], pair).Scan(&isClosed).Error
	if err != nil || (isClosed == topic.Archived && added.RowsAffected == 0) {
		return err
	}
	tx.Emit(eventTopicUpdated, topic.ID, getWorkspaceAudience(topic.WorkspaceID))
	return tx.Exec("UPDATE topics SET archived = ?, version = version + 1 WHERE id = ?", isClosed, topic.ID).Error
}

func (t Topic) listParticipantIDs() []uuid.UUID {
	if t.FirstMemberID == nil {
		return nil
	}
	return []uuid.UUID{*t.FirstMemberID, *t.SecondMemberID}
}

func (m Message) isDirect() bool { return m.TopicID == m.WorkspaceID }

// getArchivedError returns the refusal of a write to the archived topic of message.
func getArchivedError(message Message) error {
	if message.isDirect() {
		return errConversationClosed
	}
	return errTopicArchived
}
