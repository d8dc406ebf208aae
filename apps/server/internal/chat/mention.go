package chat

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/api"
	"awning/internal/database"
)

// filterMentions returns the distinct mentions that body shows, or nil. Membership needs no check here: notifications
// and unread counts reach only the members of the workspace.
func filterMentions(mentions []api.Mention, body string) []api.Mention {
	var visibleMentions []api.Mention
	for _, mention := range mentions {
		if strings.HasPrefix(mention.Text, "@") && strings.Contains(body, mention.Text) && !slices.Contains(visibleMentions, mention) {
			visibleMentions = append(visibleMentions, mention)
		}
	}
	return visibleMentions
}

func (m Message) listMentionedIDs() database.UUIDArray {
	var memberIDs database.UUIDArray
	for _, mention := range m.Mentions {
		memberIDs = append(memberIDs, mention.MemberID)
	}
	return memberIDs
}

// selectMentionSequence is a subquery for selectForEachTopic. IS NOT NULL matches the partial index.
func selectMentionSequence(memberID uuid.UUID) clause.Expr {
	return gorm.Expr(`
		SELECT max(sequence) FROM messages
		WHERE topic_id = topic.topic_id AND sequence > topic.last_read_sequence AND sender_id <> ?
			AND mentions IS NOT NULL AND mentions @> ?::jsonb`, memberID, `[{"memberId":"`+memberID.String()+`"}]`)
}
