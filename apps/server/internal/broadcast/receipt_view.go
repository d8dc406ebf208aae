package broadcast

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/database"
)

func presentReceipt(receipt Receipt) api.BroadcastReceipt {
	return api.BroadcastReceipt{
		BroadcastID:    receipt.BroadcastID,
		MemberID:       receipt.MemberID,
		ReadAt:         receipt.ReadAt,
		AcknowledgedAt: receipt.AcknowledgedAt,
		Version:        receipt.Version,
	}
}

func presentStats(stats Stats) api.BroadcastStats {
	return api.BroadcastStats{
		BroadcastID:       stats.ID,
		RecipientCount:    stats.RecipientCount,
		ReadCount:         stats.ReadCount,
		AcknowledgedCount: stats.AcknowledgedCount,
		PendingCount:      stats.PendingCount,
		NextReminderAt:    stats.NextReminderAt,
		Version:           stats.Version,
	}
}

func loadStats(db *gorm.DB, orgID uuid.UUID, broadcastIDs []uuid.UUID) (map[uuid.UUID]*api.BroadcastStats, error) {
	var rows []Stats
	err := restrictToIDs(db, orgID, broadcastIDs).Find(&rows).Error
	statsByBroadcast := make(map[uuid.UUID]*api.BroadcastStats, len(rows))
	for _, stats := range rows {
		statsByBroadcast[stats.ID] = new(presentStats(stats))
	}
	return statsByBroadcast, err
}

func resolveReceipts(db *gorm.DB, orgID uuid.UUID, receiptIDs []uuid.UUID) (map[uuid.UUID]api.BroadcastReceipt, error) {
	var receipts []Receipt
	err := restrictToIDs(db, orgID, receiptIDs).Find(&receipts).Error
	payloads := make(map[uuid.UUID]api.BroadcastReceipt, len(receipts))
	for _, receipt := range receipts {
		payloads[receipt.ID] = presentReceipt(receipt)
	}
	return payloads, err
}

// resolveReceiptUpdates includes the totals in each payload, so the sender's app needs no request to follow them.
func resolveReceiptUpdates(db *gorm.DB, orgID uuid.UUID, receiptIDs []uuid.UUID) (map[uuid.UUID]api.ReceiptUpdate, error) {
	var receipts []Receipt
	if err := restrictToIDs(db, orgID, receiptIDs).Find(&receipts).Error; err != nil {
		return nil, err
	}
	var broadcastIDs []uuid.UUID
	for _, receipt := range receipts {
		broadcastIDs = append(broadcastIDs, receipt.BroadcastID)
	}
	statsByBroadcast, err := loadStats(db, orgID, database.DeduplicateIDs(broadcastIDs))
	payloads := make(map[uuid.UUID]api.ReceiptUpdate, len(receipts))
	for _, receipt := range receipts {
		status := api.ReceiptStatusCompleted
		if receipt.IsPending {
			status = api.ReceiptStatusPending
		}
		if stats := statsByBroadcast[receipt.BroadcastID]; stats != nil {
			payloads[receipt.ID] = api.ReceiptUpdate{Receipt: presentReceipt(receipt), Status: status, Stats: *stats}
		}
	}
	return payloads, err
}

func restrictToIDs(db *gorm.DB, orgID uuid.UUID, ids []uuid.UUID) *gorm.DB {
	return db.Where("org_id = ? AND id = ANY(?)", orgID, database.UUIDArray(ids))
}
