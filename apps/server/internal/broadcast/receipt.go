package broadcast

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/idempotency"
)

type receiptAction int

const (
	actionRead receiptAction = iota
	actionAcknowledge
)

// MarkBroadcastRead records the first time that a recipient opened a broadcast.
func (s *Service) MarkBroadcastRead(ctx context.Context, principal access.Principal, broadcastID uuid.UUID) (api.BroadcastReceipt, error) {
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		return s.recordAction(tx, principal, broadcastID, actionRead)
	})
	if err != nil {
		return api.BroadcastReceipt{}, err
	}
	receipt, err := findReceipt(s.DB.WithContext(ctx), principal, broadcastID)
	return presentReceipt(receipt), err
}

// AcknowledgeBroadcast records the first time that a recipient acknowledged a directive.
// It returns 403 trial_expired and 409 not_a_directive.
func (s *Service) AcknowledgeBroadcast(ctx context.Context, principal access.Principal, broadcastID, clientID uuid.UUID) (api.BroadcastReceipt, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "acknowledgeBroadcast", clientID, func(tx *event.Tx) error {
		return s.recordAction(tx, principal, broadcastID, actionAcknowledge)
	})
	if err != nil {
		return api.BroadcastReceipt{}, err
	}
	receipt, err := findReceipt(s.DB.WithContext(ctx), principal, broadcastID)
	return presentReceipt(receipt), err
}

// recordAction succeeds without a change on a retracted broadcast, because an action that was queued offline
// before the retraction leaves its author nothing to correct.
func (s *Service) recordAction(tx *event.Tx, principal access.Principal, broadcastID uuid.UUID, action receiptAction) error {
	broadcast, stats, err := lockBroadcast(tx, principal, broadcastID)
	if err != nil {
		return err
	}
	if action == actionAcknowledge && !broadcast.IsDirective {
		return apperror.Conflict("not_a_directive", "broadcast %s is not a directive", broadcastID)
	}
	receipt, err := findReceipt(tx.DB, principal, broadcastID)
	if err != nil {
		return err
	}
	if broadcast.PhotoRequestID != nil {
		if err := s.PhotoRequestHooks.MarkRead(tx, principal, *broadcast.PhotoRequestID); err != nil {
			return err
		}
	}
	if !receipt.IsPending || (action == actionRead && receipt.ReadAt != nil) {
		return nil
	}

	now := s.Clock.Now()
	if receipt.ReadAt == nil {
		receipt.ReadAt = &now
		stats.ReadCount++
	}
	if action == actionAcknowledge {
		receipt.AcknowledgedAt = &now
		stats.AcknowledgedCount++
	}
	if action == actionAcknowledge || !broadcast.IsDirective {
		receipt.IsPending = false
		stats.PendingCount--
	}
	receipt.Version++
	if err := tx.Select("read_at", "acknowledged_at", "is_pending", "version").Updates(&receipt).Error; err != nil {
		return err
	}
	tx.Emit(eventBroadcastReceipt, receipt.ID, audience.ForMember(receipt.MemberID))
	tx.Emit(eventReceiptUpdated, receipt.ID, audience.ForMember(broadcast.SenderID))
	return updateStats(tx, &stats)
}

func findReceipt(db *gorm.DB, principal access.Principal, broadcastID uuid.UUID) (Receipt, error) {
	var receipt Receipt
	err := db.Take(&receipt, "org_id = ? AND broadcast_id = ? AND member_id = ?", principal.OrgID, broadcastID, principal.MemberID).Error
	return receipt, err
}
