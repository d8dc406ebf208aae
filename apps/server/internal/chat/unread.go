package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/platform"
)

// ListUnread returns the caller's topics that have unread messages from others.
func (s *Service) ListUnread(ctx context.Context, principal access.Principal) (api.TopicUnreadList, error) {
	items := []api.TopicUnread{}
	db := s.DB.WithContext(ctx)
	err := selectUnreadCounts(db, principal, selectTopicsPastMarker(db, principal)).Where("unread_count > 0").Order("topic_id").Find(&items).Error
	return api.TopicUnreadList{Items: items}, err
}

// MarkTopicRead moves the caller's marker forward to sequence, and never past the latest message.
func (s *Service) MarkTopicRead(ctx context.Context, principal access.Principal, topicID uuid.UUID, sequence int64) (api.TopicUnread, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		topic, err := findTopic(tx.DB, principal, topicID)
		if err != nil {
			return err
		}
		result := tx.Exec(`
			INSERT INTO read_markers (member_id, topic_id, org_id, sequence) VALUES (?, ?, ?, ?)
			ON CONFLICT (member_id, topic_id) DO UPDATE SET sequence = excluded.sequence
			WHERE excluded.sequence > read_markers.sequence`,
			principal.MemberID, topicID, principal.OrgID, min(sequence, topic.LastSequence))
		if result.RowsAffected > 0 {
			tx.Emit(eventTopicRead, topicID, audience.ForMember(principal.MemberID))
		}
		return result.Error
	})
	if err != nil {
		return api.TopicUnread{}, err
	}
	var unread api.TopicUnread
	db := s.DB.WithContext(ctx)
	err = selectUnreadCounts(db, principal, selectTopicMarkers(db, principal).Where("topics.id = ?", topicID)).Take(&unread).Error
	return unread, err
}

// countUnread stops reading at the badge limit, however many topics have unread messages.
func (s *Service) countUnread(ctx context.Context, principal access.Principal) (int, error) {
	db := s.DB.WithContext(ctx)
	return platform.CountUpToBadgeLimit(db, selectForEachTopic(db, selectTopicsPastMarker(db, principal), selectUnreadMessages(db, principal)))
}

func selectUnreadCounts(db *gorm.DB, principal access.Principal, topicMarkers *gorm.DB) *gorm.DB {
	unreadCount := db.Table("(?) capped", selectUnreadMessages(db, principal)).Select("count(*) AS unread_count")
	return selectForEachTopic(db, topicMarkers, unreadCount).Select("*, (?) AS mention_sequence", selectMentionSequence(principal.MemberID))
}

// selectForEachTopic joins each row of topicMarkers to the rows of subquery. OFFSET 0 keeps PostgreSQL from
// running subquery before it has filtered the topics.
func selectForEachTopic(db, topicMarkers, subquery *gorm.DB) *gorm.DB {
	return db.Table("(? OFFSET 0) topic CROSS JOIN LATERAL (?) unread", topicMarkers, subquery).Select("*")
}

func selectTopicMarkers(db *gorm.DB, principal access.Principal) *gorm.DB {
	return RestrictToReadable(db.Table("topics"), principal, "topics.workspace_id").
		Select(`topics.id AS topic_id, topics.workspace_id, topics.last_sequence AS covered_sequence,
			coalesce(marker.sequence, 0) AS last_read_sequence`).
		Joins("LEFT JOIN read_markers marker ON marker.topic_id = topics.id AND marker.member_id = ?", principal.MemberID)
}

func selectTopicsPastMarker(db *gorm.DB, principal access.Principal) *gorm.DB {
	return selectTopicMarkers(db, principal).Where("topics.last_sequence > coalesce(marker.sequence, 0)")
}

// selectUnreadMessages is a subquery for selectForEachTopic. The index messages_by_topic covers it.
func selectUnreadMessages(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Table("messages").Select("1").
		Where("topic_id = topic.topic_id AND sequence > topic.last_read_sequence AND sender_id <> ? AND deleted_at IS NULL", principal.MemberID).
		Order("sequence").Limit(platform.MaxBadgeCount)
}
