package broadcast

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Broadcast has the sender's clientId as its ID. Retraction clears the content and keeps the row.
type Broadcast struct {
	ID          uuid.UUID             `gorm:"type:uuid;primaryKey"`
	OrgID       uuid.UUID             `gorm:"type:uuid;not null"`
	SenderID    uuid.UUID             `gorm:"type:uuid;not null"`
	Title       string                `gorm:"not null"`
	Body        string                `gorm:"not null"`
	Audience    api.BroadcastAudience `gorm:"not null"`
	IsDirective bool                  `gorm:"not null"`
	// SearchText is the title and the body after text.NormalizeForSearch.
	SearchText     string     `gorm:"not null"`
	PhotoRequestID *uuid.UUID `gorm:"type:uuid"`
	RetractedAt    *time.Time
	CreatedAt      time.Time `gorm:"not null"`
	Version        int64     `gorm:"not null"`
}

// Team is one element of a broadcast's teamIds. It labels the audience; Receipt rows decide access.
type Team struct {
	BroadcastID uuid.UUID `gorm:"type:uuid;primaryKey"`
	TeamID      uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID       uuid.UUID `gorm:"type:uuid;not null"`
}

// TableName implements schema.Tabler.
func (Team) TableName() string { return "broadcast_teams" }

// Receipt makes a member a recipient. It is created on sending and deleted when the member is removed.
type Receipt struct {
	ID          uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID       uuid.UUID `gorm:"type:uuid;not null"`
	BroadcastID uuid.UUID `gorm:"type:uuid;not null;uniqueIndex:broadcast_receipts_by_broadcast"`
	MemberID    uuid.UUID `gorm:"type:uuid;not null;uniqueIndex:broadcast_receipts_by_broadcast"`
	// SentAt equals Broadcast.CreatedAt, so that one index orders a member's feed.
	SentAt         time.Time `gorm:"not null"`
	ReadAt         *time.Time
	AcknowledgedAt *time.Time
	// IsPending is true until a directive is acknowledged, an announcement is read, or either is retracted.
	IsPending bool  `gorm:"not null"`
	Version   int64 `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Receipt) TableName() string { return "broadcast_receipts" }

// Stats holds the totals of a broadcast's receipts, and has the broadcast's ID. Every write to a sent
// broadcast or its receipts locks this row first, which keeps the totals exact.
type Stats struct {
	ID                uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID             uuid.UUID `gorm:"type:uuid;not null"`
	RecipientCount    int       `gorm:"not null"`
	ReadCount         int       `gorm:"not null"`
	AcknowledgedCount int       `gorm:"not null"`
	PendingCount      int       `gorm:"not null"`
	NextReminderAt    *time.Time
	Version           int64 `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Stats) TableName() string { return "broadcast_stats" }

// Models lists the tables of this package.
var Models = []any{&Broadcast{}, &Team{}, &Receipt{}, &Stats{}}
