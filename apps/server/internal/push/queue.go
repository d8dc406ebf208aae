package push

import (
	"context"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"awning/internal/database"
)

const (
	// maxDeliveryAge is the age at which an event is no longer worth a notification.
	maxDeliveryAge = 24 * time.Hour
	// leaseDuration exceeds the time of one batch of sends. After a crash, another instance resumes when it ends.
	leaseDuration     = time.Minute
	initialRetryDelay = 5 * time.Second
	maxRetryDelay     = 10 * time.Minute
	// deferralDelay is the time between two attempts at a delivery that waits for the RecipientFilter.
	deferralDelay = 10 * time.Minute
)

// enqueueSQL queues new events and moves the cursors in one statement, so a crash neither loses nor repeats one.
const enqueueSQL = `
	WITH ranges AS (
		SELECT org_id, coalesce(cursors.sequence, 0) AS after_sequence, counters.sequence AS last_sequence
		FROM event_counters counters LEFT JOIN push_cursors cursors USING (org_id)
		WHERE counters.sequence > coalesce(cursors.sequence, 0)
	), moved_cursors AS (
		INSERT INTO push_cursors (org_id, sequence) SELECT org_id, last_sequence FROM ranges
		ON CONFLICT (org_id) DO UPDATE SET sequence = excluded.sequence
	)
	INSERT INTO push_deliveries (org_id, sequence, type, entity_id, audience_kind, audience_id, created_at,
		sent_member_ids, attempt_count, next_attempt_at)
	SELECT e.org_id, e.sequence, e.type, e.entity_id, e.audience_kind, e.audience_id, e.created_at, '[]', 0, ?
	FROM ranges CROSS JOIN LATERAL (
		SELECT * FROM events
		WHERE org_id = ranges.org_id AND sequence > ranges.after_sequence AND sequence <= ranges.last_sequence
		ORDER BY sequence
	) e
	WHERE e.type IN ? AND e.created_at > ?`

func (s *Service) enqueueNewEvents(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockName(tx, "push-enqueue"); err != nil {
			return err
		}
		return tx.Exec(enqueueSQL, now, slices.Sorted(maps.Keys(s.composers)), now.Add(-maxDeliveryAge)).Error
	})
}

// claimDelivery leases the delivery that has been due longest. No connection is held while the gateway answers.
func (s *Service) claimDelivery(ctx context.Context) (delivery Delivery, isClaimed bool, err error) {
	now := s.Clock.Now()
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE push_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE (org_id, sequence) = (
			SELECT org_id, sequence FROM push_deliveries WHERE next_attempt_at <= ?
			ORDER BY next_attempt_at, sequence LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, now.Add(leaseDuration), now).Scan(&delivery)
	return delivery, result.RowsAffected > 0, result.Error
}

// saveProgress stores who has been sent delivery, and makes it due again after delay.
func (s *Service) saveProgress(ctx context.Context, delivery Delivery, delay time.Duration) error {
	delivery.NextAttemptAt = s.Clock.Now().Add(delay)
	// A shutdown must not discard the record of completed sends.
	return s.DB.WithContext(context.WithoutCancel(ctx)).Select("sent_member_ids", "next_attempt_at").Updates(&delivery).Error
}

func getRetryDelay(attemptCount int) time.Duration {
	return min(initialRetryDelay<<min(attemptCount-1, 10), maxRetryDelay)
}

// CountQueued returns the number of deliveries that are waiting or being sent, on all instances.
func (s *Service) CountQueued(ctx context.Context) (int64, error) {
	var queuedCount int64
	err := s.DB.WithContext(ctx).Model(&Delivery{}).Count(&queuedCount).Error
	return queuedCount, err
}
