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
	err := buildUnreadQuery(s.DB.WithContext(ctx), principal).
		Where("topics.last_sequence > coalesce(marker.sequence, 0) AND unread.count > 0").
		Order("topics.id").Find(&items).Error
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
	err = buildUnreadQuery(s.DB.WithContext(ctx), principal).Where("topics.id = ?", topicID).Take(&unread).Error
	return unread, err
}

func (s *Service) countUnread(ctx context.Context, principal access.Principal) (int, error) {
	list, err := s.ListUnread(ctx, principal)
	unreadCount := 0
	for _, item := range list.Items {
		unreadCount += item.UnreadCount
	}
	return min(unreadCount, platform.MaxBadgeCount), err
}

func buildUnreadQuery(db *gorm.DB, principal access.Principal) *gorm.DB {
	return RestrictToReadable(db.Table("topics"), principal, "topics.workspace_id").
		Select(`topics.id AS topic_id, topics.workspace_id, topics.last_sequence AS covered_sequence,
			coalesce(marker.sequence, 0) AS last_read_sequence, unread.count AS unread_count`).
		Joins("LEFT JOIN read_markers marker ON marker.topic_id = topics.id AND marker.member_id = ?", principal.MemberID).
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) FROM (
				SELECT 1 FROM messages
				WHERE topic_id = topics.id AND sequence > coalesce(marker.sequence, 0) AND sender_id <> ? AND deleted_at IS NULL
				ORDER BY sequence LIMIT ?
			) capped
		) unread`, principal.MemberID, platform.MaxBadgeCount)
}
