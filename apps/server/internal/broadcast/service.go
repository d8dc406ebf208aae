// Package broadcast sends one-way announcements and directives.
package broadcast

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/platform"
	"awning/internal/push"
)

const audienceBroadcast audience.Kind = "broadcast"

const readersSQL = `
	SELECT broadcast_id AS audience_id, member_id FROM broadcast_receipts
	UNION ALL SELECT id, sender_id FROM broadcasts`

const (
	eventBroadcastNew       event.Type = "broadcast.new"
	eventBroadcastRetracted event.Type = "broadcast.retracted"
	eventBroadcastReceipt   event.Type = "broadcast.receipt"
	eventBroadcastStats     event.Type = "broadcast.stats"
	eventBroadcastReminder  event.Type = "broadcast.reminder"
	eventReceiptUpdated     event.Type = "receipt.updated"
)

// Service holds the rules of broadcasts.
type Service struct {
	*platform.Platform
	PhotoRequestHooks PhotoRequestHooks
	attachments       *attachment.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, attachments *attachment.Service, notifications *push.Service) *Service {
	s := &Service{Platform: platform, attachments: attachments}
	s.Audiences.Register(audienceBroadcast, readersSQL)

	resolveBroadcasts := event.ResolveRows(presentBroadcasts, func(broadcast api.Broadcast) uuid.UUID { return broadcast.ID })
	event.RegisterResolver(s.Events, eventBroadcastNew, resolveBroadcasts)
	event.RegisterResolver(s.Events, eventBroadcastRetracted, resolveBroadcasts)
	event.RegisterResolver(s.Events, eventBroadcastReceipt, event.ResolveRows(presentReceipts, func(receipt api.BroadcastReceipt) uuid.UUID { return receipt.ID }))
	event.RegisterResolver(s.Events, eventBroadcastStats, resolveStats)
	event.RegisterResolver(s.Events, eventReceiptUpdated, event.ResolveRows(presentReceiptUpdates, func(update api.ReceiptUpdate) uuid.UUID { return update.Receipt.ID }))

	notifications.RegisterComposer(eventBroadcastNew, s.composeNotification)
	notifications.RegisterComposer(eventBroadcastReminder, s.composeNotification)
	s.RegisterRemovalHook(removeRecipient)
	s.BadgeCounters["broadcasts"] = s.countPending
	return s
}

// RestrictToReadable limits a query on the broadcasts table to those that the caller sent or received.
func RestrictToReadable(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Where("broadcasts.org_id = ?", principal.OrgID).
		Where("broadcasts.sender_id = ? OR EXISTS (SELECT 1 FROM broadcast_receipts WHERE broadcast_id = broadcasts.id AND member_id = ?)",
			principal.MemberID, principal.MemberID)
}

func findBroadcast(db *gorm.DB, principal access.Principal, broadcastID uuid.UUID) (Broadcast, error) {
	var broadcast Broadcast
	err := RestrictToReadable(db, principal).Omit("search_text").Take(&broadcast, "id = ?", broadcastID).Error
	return broadcast, err
}

// lockBroadcast returns a broadcast that the caller can read, with its stats locked until the transaction ends.
func lockBroadcast(tx *event.Tx, principal access.Principal, broadcastID uuid.UUID) (Broadcast, Stats, error) {
	var stats Stats
	if err := tx.Clauses(database.ForUpdate).Take(&stats, "org_id = ? AND id = ?", principal.OrgID, broadcastID).Error; err != nil {
		return Broadcast{}, Stats{}, err
	}
	broadcast, err := findBroadcast(tx.DB, principal, broadcastID)
	return broadcast, stats, err
}

func updateStats(tx *event.Tx, stats *Stats) error {
	stats.Version++
	return tx.Select("*").Updates(stats).Error
}

func checkSender(principal access.Principal, broadcast Broadcast) error {
	if broadcast.SenderID != principal.MemberID {
		return apperror.Forbidden("the caller is not the sender of broadcast %s", broadcast.ID)
	}
	return nil
}

func getAudience(broadcastID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceBroadcast, ID: broadcastID}
}

func getAttachmentRecord(broadcastID uuid.UUID) attachment.Record {
	return attachment.Record{ID: broadcastID, Audience: getAudience(broadcastID)}
}
