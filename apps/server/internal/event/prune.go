package event

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/database"
)

// Retention is how long a client can stay away and still catch up.
const Retention = 30 * 24 * time.Hour

// PruneExpired deletes the events older than Retention and records the last of them in Counter.PrunedSequence.
func (l *Log) PruneExpired(ctx context.Context) error {
	db := l.db.WithContext(ctx)
	var expiredRanges []struct {
		OrgID        uuid.UUID
		LastSequence int64
	}
	// The scan in sequence order stops at the first retained event, so created_at needs no index.
	err := db.Raw(`
		SELECT org_id, coalesce(retained.sequence - 1, counters.sequence) AS last_sequence
		FROM event_counters counters
		LEFT JOIN LATERAL (
			SELECT sequence FROM events WHERE org_id = counters.org_id AND created_at >= ? ORDER BY sequence LIMIT 1
		) retained ON true
		WHERE coalesce(retained.sequence - 1, counters.sequence) > counters.pruned_sequence`,
		l.clock.Now().Add(-Retention)).Scan(&expiredRanges).Error
	if err != nil {
		return err
	}
	for _, expired := range expiredRanges {
		if err := db.Transaction(func(tx *gorm.DB) error { return pruneThrough(tx, expired.OrgID, expired.LastSequence) }); err != nil {
			return err
		}
	}
	return nil
}

// pruneThrough updates the counter last, because its row lock blocks every write of the organization.
func pruneThrough(tx *gorm.DB, orgID uuid.UUID, lastSequence int64) error {
	if err := database.LockName(tx, "prune-events"); err != nil {
		return err
	}
	if err := tx.Delete(&Event{}, "org_id = ? AND sequence <= ?", orgID, lastSequence).Error; err != nil {
		return err
	}
	return tx.Exec("UPDATE event_counters SET pruned_sequence = greatest(pruned_sequence, ?) WHERE org_id = ?", lastSequence, orgID).Error
}
