package push

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/event"
)

// Token is the address of one device. It is deleted with its login session.
type Token struct {
	Token     string           `gorm:"primaryKey"`
	OrgID     uuid.UUID        `gorm:"type:uuid;not null"`
	MemberID  uuid.UUID        `gorm:"type:uuid;not null;index"`
	SessionID uuid.UUID        `gorm:"type:uuid;not null;index"`
	Platform  api.PushPlatform `gorm:"not null"`
	// ChannelID is the Android notification channel, which the app blocks at sign-out.
	ChannelID *string
}

// TableName implements schema.Tabler.
func (Token) TableName() string { return "push_tokens" }

// Cursor is the last event of an organization that the queue has examined. A missing row means zero.
type Cursor struct {
	OrgID    uuid.UUID `gorm:"type:uuid;primaryKey"`
	Sequence int64     `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Cursor) TableName() string { return "push_cursors" }

// Delivery is a queued event. It holds no content, so a deleted message is never sent.
type Delivery struct {
	event.Event
	// SentMemberIDs are the recipients that a retry leaves out.
	SentMemberIDs []uuid.UUID `gorm:"type:jsonb;serializer:json;not null"`
	AttemptCount  int         `gorm:"not null"`
	// NextAttemptAt is also the end of the lease while an instance is sending.
	NextAttemptAt time.Time `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Delivery) TableName() string { return "push_deliveries" }

// Models lists the tables of this package.
var Models = []any{&Token{}, &Cursor{}, &Delivery{}}
