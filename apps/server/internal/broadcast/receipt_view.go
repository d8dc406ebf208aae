package broadcast

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/database"
)

func presentReceipt(receipt Receipt) api.BroadcastReceipt {
	return api.BroadcastReceipt{
		ID:             receipt.ID,
		BroadcastID:    receipt.BroadcastID,
		MemberID:       receipt.MemberID,
		ReadAt:         receipt.ReadAt,
		AcknowledgedAt: receipt.AcknowledgedAt,
		Version:        receipt.Version,
	}
}

func presentStats(stats Stats) api.BroadcastStats {
	return api.BroadcastStats{
		ID:                stats.ID,
		RecipientCount:    stats.RecipientCount,
		ReadCount:         stats.ReadCount,
		AcknowledgedCount: stats.AcknowledgedCount,
		PendingCount:      stats.PendingCount,
		NextReminderAt:    stats.NextReminderAt,
		Version:           stats.Version,
	}
}

func resolveStats(db *gorm.DB, orgID uuid.UUID, broadcastIDs []uuid.UUID) (map[uuid.UUID]*api.BroadcastStats, error) {
	return loadStats(db.Where("org_id = ?", orgID), broadcastIDs)
}

func loadStats(db *gorm.DB, broadcastIDs []uuid.UUID) (map[uuid.UUID]*api.BroadcastStats, error) {
	var rows []Stats
	err := db.Find(&rows, "id = ANY(?)", database.UUIDArray(broadcastIDs)).Error
	statsByBroadcast := make(map[uuid.UUID]*api.BroadcastStats, len(rows))
	for _, stats := range rows {
		statsByBroadcast[stats.ID] = new(presentStats(stats))
	}
	return statsByBroadcast, err
}

func presentReceipts(_ *gorm.DB, receipts []Receipt) ([]api.BroadcastReceipt, error) {
	items := make([]api.BroadcastReceipt, len(receipts))
	for index, receipt := range receipts {
		items[index] = presentReceipt(receipt)
	}
	return items, nil
}

// presentReceiptUpdates includes the totals in each payload, so the sender's app needs no request to follow them.
func presentReceiptUpdates(db *gorm.DB, receipts []Receipt) ([]api.ReceiptUpdate, error) {
	var broadcastIDs []uuid.UUID
	for _, receipt := range receipts {
		broadcastIDs = append(broadcastIDs, receipt.BroadcastID)
	}
	statsByBroadcast, err := loadStats(db, database.DeduplicateIDs(broadcastIDs))
	var updates []api.ReceiptUpdate
	for _, receipt := range receipts {
		status := api.ReceiptStatusCompleted
		if receipt.IsPending {
			status = api.ReceiptStatusPending
		}
		if stats := statsByBroadcast[receipt.BroadcastID]; stats != nil {
			updates = append(updates, api.ReceiptUpdate{Receipt: presentReceipt(receipt), Status: status, Stats: *stats})
		}
	}
	return updates, err
}
