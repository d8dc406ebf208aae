package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/idempotency"
)

// SetReaction adds or removes a reaction of the caller, once for each clientId. A deleted message does not change.
// It returns 403 trial_expired, and 409 topic_archived or conversation_closed.
func (s *Service) SetReaction(ctx context.Context, principal access.Principal, messageID uuid.UUID, input api.ReactionInput) (api.Message, error) {
	var message Message
	isRepeat, err := idempotency.Transact(ctx, s.Events, principal, "setReaction", input.ClientID, func(tx *event.Tx) (err error) {
		if message, err = FindMessage(tx.Clauses(database.ForUpdate), principal, messageID); err != nil {
			return err
		}
		topic, err := findTopic(tx.DB, principal, message.TopicID)
		if err != nil {
			return err
		}
		if topic.Archived {
			return getArchivedError(message)
		}
		if message.DeletedAt != nil || message.hasReaction(input.Kind, principal.MemberID) == input.IsActive {
			return nil
		}
		if input.IsActive {
			message.addReaction(input.Kind, principal.MemberID)
		} else {
			message.removeReaction(input.Kind, principal.MemberID)
		}
		message.Version++
		tx.Emit(eventMessageUpdated, message.ID, getWorkspaceAudience(message.WorkspaceID))
		return tx.Select("reactions", "version").Updates(&message).Error
	})
	db := s.DB.WithContext(ctx)
	if err == nil && isRepeat {
		message, err = FindMessage(db, principal, messageID)
	}
	if err != nil {
		return api.Message{}, err
	}
	return presentMessage(db, message)
}

func (m Message) findReactionIndex(kind api.ReactionKind) int {
	return slices.IndexFunc(m.Reactions, func(reaction api.Reaction) bool { return reaction.Kind == kind })
}

func (m Message) hasReaction(kind api.ReactionKind, memberID uuid.UUID) bool {
	index := m.findReactionIndex(kind)
	return index >= 0 && slices.Contains(m.Reactions[index].MemberIDs, memberID)
}

func (m *Message) addReaction(kind api.ReactionKind, memberID uuid.UUID) {
	if index := m.findReactionIndex(kind); index >= 0 {
		m.Reactions[index].MemberIDs = append(m.Reactions[index].MemberIDs, memberID)
	} else {
		m.Reactions = append(m.Reactions, api.Reaction{Kind: kind, MemberIDs: []uuid.UUID{memberID}})
	}
}

func (m *Message) removeReaction(kind api.ReactionKind, memberID uuid.UUID) {
	var remaining []api.Reaction
	for _, reaction := range m.Reactions {
		if reaction.Kind == kind {
			reaction.MemberIDs = slices.DeleteFunc(reaction.MemberIDs, func(id uuid.UUID) bool { return id == memberID })
		}
		if len(reaction.MemberIDs) > 0 {
			remaining = append(remaining, reaction)
		}
	}
	m.Reactions = remaining
}
