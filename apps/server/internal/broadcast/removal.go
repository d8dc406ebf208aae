package broadcast

import (
	"github.com/google/uuid"

	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
)

// removeRecipient deletes the receipts of a removed member and subtracts them from the totals.
func removeRecipient(tx *event.Tx, orgID, memberID uuid.UUID) error {
	var lockedIDs []uuid.UUID
	err := tx.Model(&Stats{}).Clauses(database.ForUpdate).
		Where("org_id = ? AND id IN (SELECT broadcast_id FROM broadcast_receipts WHERE member_id = ?)", orgID, memberID).
		Pluck("id", &lockedIDs).Error
	if err != nil || len(lockedIDs) == 0 {
		return err
	}
	var broadcasts []Broadcast
	err = tx.Raw(`
		WITH deleted AS (DELETE FROM broadcast_receipts WHERE member_id = ? RETURNING *)
		UPDATE broadcast_stats stats SET
			recipient_count = recipient_count - 1,
			read_count = read_count - (deleted.read_at IS NOT NULL)::int,
			acknowledged_count = acknowledged_count - (deleted.acknowledged_at IS NOT NULL)::int,
			pending_count = pending_count - deleted.is_pending::int,
			version = stats.version + 1
		FROM deleted JOIN broadcasts ON broadcasts.id = deleted.broadcast_id
		WHERE stats.id = deleted.broadcast_id
		RETURNING broadcasts.id, broadcasts.sender_id`, memberID).Scan(&broadcasts).Error
	for _, broadcast := range broadcasts {
		tx.Emit(eventBroadcastStats, broadcast.ID, audience.ForMember(broadcast.SenderID))
	}
	return err
}
