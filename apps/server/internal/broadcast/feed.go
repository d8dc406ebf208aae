package broadcast

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/pagination"
	"awning/internal/platform"
)

// ListBroadcasts returns one page of what the caller received or sent, newest first.
func (s *Service) ListBroadcasts(ctx context.Context, principal access.Principal, filter api.BroadcastFilter, params pagination.Params) (api.BroadcastPage, error) {
	db := s.DB.WithContext(ctx)
	broadcasts, nextCursor, err := pagination.FindNewestFirst(buildFeedQuery(db, principal, filter), params, "feed.sent_at", "feed.broadcast_id",
		func(broadcast Broadcast) pagination.Key {
			return pagination.Key{Time: broadcast.CreatedAt, ID: broadcast.ID}
		})
	if err != nil {
		return api.BroadcastPage{}, err
	}
	items, err := presentForCaller(db, principal, broadcasts)
	return api.BroadcastPage{Items: items, NextCursor: nextCursor}, err
}

func buildFeedQuery(db *gorm.DB, principal access.Principal, filter api.BroadcastFilter) *gorm.DB {
	const (
		sentSQL     = "SELECT id AS broadcast_id, sender_id AS member_id, created_at AS sent_at FROM broadcasts"
		receivedSQL = "SELECT broadcast_id, member_id, sent_at FROM broadcast_receipts"
	)
	joinFeed := func(feedSQL string) *gorm.DB {
		return db.Omit("search_text").Joins("JOIN ("+feedSQL+") feed ON feed.broadcast_id = broadcasts.id").
			Where("broadcasts.org_id = ? AND feed.member_id = ?", principal.OrgID, principal.MemberID)
	}
	switch filter {
	case api.BroadcastFilterSent:
		return joinFeed(sentSQL)
	case api.BroadcastFilterToAcknowledge:
		return joinFeed(receivedSQL + " WHERE is_pending").Where("broadcasts.is_directive")
	default:
		return joinFeed(sentSQL + " UNION ALL " + receivedSQL)
	}
}

// GetBroadcast returns a broadcast that the caller received or sent.
func (s *Service) GetBroadcast(ctx context.Context, principal access.Principal, broadcastID uuid.UUID) (api.Broadcast, error) {
	db := s.DB.WithContext(ctx)
	broadcast, err := findBroadcast(db, principal, broadcastID)
	if err != nil {
		return api.Broadcast{}, err
	}
	return database.UnwrapSingle(presentForCaller(db, principal, []Broadcast{broadcast}))
}

// countPending counts the caller's unread announcements and unacknowledged directives.
func (s *Service) countPending(ctx context.Context, principal access.Principal) (int, error) {
	var pendingCount int
	err := s.DB.WithContext(ctx).
		Raw("SELECT count(*) FROM (SELECT 1 FROM broadcast_receipts WHERE member_id = ? AND is_pending LIMIT ?) capped", principal.MemberID, platform.MaxBadgeCount).
		Scan(&pendingCount).Error
	return pendingCount, err
}
