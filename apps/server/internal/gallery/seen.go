package gallery

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/platform"
)

const eventGallerySeen event.Type = "gallery.seen"

// MarkSeen moves the caller's marker forward to seenAt, and never past the current time.
func (s *Service) MarkSeen(ctx context.Context, principal access.Principal, seenAt time.Time) error {
	if now := s.Clock.Now(); seenAt.After(now) {
		seenAt = now
	}
	return s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		hasMoved, err := advanceMarker(tx.DB, SeenMarker{MemberID: principal.MemberID, OrgID: principal.OrgID, SeenAt: seenAt})
		if hasMoved {
			tx.Emit(eventGallerySeen, principal.MemberID, audience.ForMember(principal.MemberID))
		}
		return err
	})
}

func (s *Service) startSeenMarker(tx *event.Tx, orgID, memberID uuid.UUID) error {
	_, err := advanceMarker(tx.DB, SeenMarker{MemberID: memberID, OrgID: orgID, SeenAt: s.Clock.Now()})
	return err
}

func advanceMarker(db *gorm.DB, marker SeenMarker) (hasMoved bool, err error) {
	result := db.Exec(`
		INSERT INTO gallery_seen_markers (member_id, org_id, seen_at) VALUES (?, ?, ?)
		ON CONFLICT (member_id) DO UPDATE SET seen_at = excluded.seen_at
		WHERE excluded.seen_at > gallery_seen_markers.seen_at`, marker.MemberID, marker.OrgID, marker.SeenAt)
	return result.RowsAffected > 0, result.Error
}

func (s *Service) countUnseen(ctx context.Context, principal access.Principal) (int, error) {
	db := s.DB.WithContext(ctx)
	var marker SeenMarker
	if err := db.Find(&marker, "member_id = ?", principal.MemberID).Error; err != nil {
		return 0, err
	}
	unseenCount := 0
	for _, source := range sources {
		sourceCount, err := source.countUnseen(db, principal, marker.SeenAt)
		if err != nil {
			return 0, err
		}
		unseenCount += sourceCount
	}
	return min(unseenCount, platform.MaxBadgeCount), nil
}
