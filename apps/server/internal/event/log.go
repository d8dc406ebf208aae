package event

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/audience"
	"awning/internal/clock"
	"awning/internal/database"
)

// Log appends and reads events.
type Log struct {
	db              *gorm.DB
	clock           clock.Clock
	audiences       *audience.Registry
	resolvers       map[Type]resolver
	commitListeners []func(orgID uuid.UUID)
}

// NewLog returns a log that resolves TypeAccessChanged. Features register their own types.
func NewLog(db *gorm.DB, clock clock.Clock, audiences *audience.Registry) *Log {
	log := &Log{db: db, clock: clock, audiences: audiences, resolvers: map[Type]resolver{}}
	RegisterResolver(log, TypeAccessChanged, ResolveToID)
	return log
}

// AddCommitListener calls listener after each local commit that appended events. It must not block.
// Call it during setup only.
func (l *Log) AddCommitListener(listener func(orgID uuid.UUID)) {
	l.commitListeners = append(l.commitListeners, listener)
}

// Tx is a database transaction that collects events.
type Tx struct {
	*gorm.DB
	events []Event
}

// Emit appends an event when the transaction commits.
func (tx *Tx) Emit(eventType Type, entityID uuid.UUID, readers audience.Audience) {
	tx.events = append(tx.events, Event{Type: eventType, EntityID: entityID, Audience: readers})
}

// EmitAccessChanged tells each of memberIDs that their access to recordID changed.
func (tx *Tx) EmitAccessChanged(recordID uuid.UUID, memberIDs ...uuid.UUID) {
	for _, memberID := range memberIDs {
		tx.Emit(TypeAccessChanged, recordID, audience.ForMember(memberID))
	}
}

// Transact runs write in a transaction and inserts the events that it emitted as the last statement.
// The counter row stays locked until commit, so sequence order equals commit order.
func (l *Log) Transact(ctx context.Context, orgID uuid.UUID, write func(tx *Tx) error) error {
	var tx Tx
	err := l.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		if err := write(&tx); err != nil || len(tx.events) == 0 {
			return err
		}
		return l.insertEvents(db, orgID, tx.events)
	})
	if err == nil && len(tx.events) > 0 {
		for _, listener := range l.commitListeners {
			listener(orgID)
		}
	}
	return err
}

const insertEventsSQL = `
	WITH counter AS (
		INSERT INTO event_counters (org_id, sequence) VALUES ($1, $2)
		ON CONFLICT (org_id) DO UPDATE SET sequence = event_counters.sequence + $2
		RETURNING sequence
	)
	INSERT INTO events (org_id, sequence, type, entity_id, audience_kind, audience_id, created_at)
	SELECT $1, counter.sequence - $2 + e.position, e.type, e.entity_id, e.audience_kind, e.audience_id, $3
	FROM counter, unnest($4::text[], $5::uuid[], $6::text[], $7::uuid[])
		WITH ORDINALITY AS e (type, entity_id, audience_kind, audience_id, position)`

func (l *Log) insertEvents(db *gorm.DB, orgID uuid.UUID, events []Event) error {
	var types, audienceKinds []string
	var entityIDs, audienceIDs database.UUIDArray
	for _, event := range events {
		types = append(types, string(event.Type))
		entityIDs = append(entityIDs, event.EntityID)
		audienceKinds = append(audienceKinds, string(event.Audience.Kind))
		audienceIDs = append(audienceIDs, event.Audience.ID)
	}
	// The connection takes the slices as arrays; db.Exec would expand them.
	_, err := db.Statement.ConnPool.ExecContext(db.Statement.Context, insertEventsSQL,
		orgID, len(events), l.clock.Now(), types, entityIDs, audienceKinds, audienceIDs)
	return err
}

// GetCounter returns the counter of orgID, which is zero before its first event.
func (l *Log) GetCounter(ctx context.Context, orgID uuid.UUID) (Counter, error) {
	var counter Counter
	err := l.db.WithContext(ctx).Where("org_id = ?", orgID).Find(&counter).Error
	return counter, err
}

// ListCounters returns the counters of orgIDs in one query.
func (l *Log) ListCounters(ctx context.Context, orgIDs []uuid.UUID) ([]Counter, error) {
	var counters []Counter
	err := l.db.WithContext(ctx).Where("org_id = ANY(?)", database.UUIDArray(orgIDs)).Find(&counters).Error
	return counters, err
}

// ListAfter returns up to limit events of orgID above sequence, for every audience.
func (l *Log) ListAfter(ctx context.Context, orgID uuid.UUID, sequence int64, limit int) ([]Event, error) {
	var events []Event
	err := l.db.WithContext(ctx).Where("org_id = ? AND sequence > ?", orgID, sequence).Order("sequence").Limit(limit).Find(&events).Error
	return events, err
}
