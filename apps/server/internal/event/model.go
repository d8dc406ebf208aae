// Package event is the per-organization log of changes that live delivery and catch-up both read.
package event

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/audience"
)

// Type names a kind of change. The value is stored.
type Type string

const (
	// TypeAccessChanged tells one member that they gained or lost access to the record EntityID.
	TypeAccessChanged Type = "access.changed"
	// TypeSessionEnded makes every instance close the sockets of a revoked login session. Clients never receive it.
	TypeSessionEnded Type = "session.ended"
)

// Event records that an entity changed. It holds no content: a Resolver loads that on delivery.
type Event struct {
	OrgID     uuid.UUID         `gorm:"type:uuid;primaryKey"`
	Sequence  int64             `gorm:"primaryKey;autoIncrement:false"`
	Type      Type              `gorm:"not null"`
	EntityID  uuid.UUID         `gorm:"type:uuid;not null"`
	Audience  audience.Audience `gorm:"embedded;embeddedPrefix:audience_"`
	CreatedAt time.Time         `gorm:"not null"`
}

// Counter numbers the events of one organization.
type Counter struct {
	OrgID    uuid.UUID `gorm:"type:uuid;primaryKey"`
	Sequence int64     `gorm:"not null"`
	// PrunedSequence is the highest sequence that cleanup has deleted.
	PrunedSequence int64 `gorm:"not null;default:0"`
}

// TableName implements schema.Tabler.
func (Counter) TableName() string { return "event_counters" }

// Models lists the tables of this package.
var Models = []any{&Event{}, &Counter{}}
