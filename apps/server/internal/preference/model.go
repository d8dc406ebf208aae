// Package preference manages what a member mutes, their quiet hours and whom they block.
package preference

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Preferences has the member's ID. A missing row means the defaults, at version zero.
type Preferences struct {
	ID    uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID uuid.UUID `gorm:"type:uuid;not null"`
	// MutedIDs names workspaces and topics. Package chat reads this column and the next in SQL.
	MutedIDs         []uuid.UUID     `gorm:"type:jsonb;serializer:json;not null"`
	BlockedMemberIDs []uuid.UUID     `gorm:"type:jsonb;serializer:json;not null"`
	QuietHours       *api.QuietHours `gorm:"type:jsonb;serializer:json"`
	// SummaryDueAt is the end of the quiet period in which a notification was held.
	SummaryDueAt *time.Time
	Version      int64 `gorm:"not null"`
}

// Models lists the tables of this package.
var Models = []any{&Preferences{}}
