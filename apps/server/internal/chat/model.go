// Package chat manages workspaces, topics, messages and unread state.
package chat

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Workspace is a group of members who share topics.
type Workspace struct {
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID     uuid.UUID `gorm:"type:uuid;not null;index"`
	Name      string    `gorm:"not null"`
	CreatedBy uuid.UUID `gorm:"type:uuid;not null"`
	CreatedAt time.Time `gorm:"not null"`
	Version   int64     `gorm:"not null"`
}

// WorkspaceMember is one element of a workspace's memberIds.
type WorkspaceMember struct {
	WorkspaceID uuid.UUID `gorm:"type:uuid;primaryKey"`
	MemberID    uuid.UUID `gorm:"type:uuid;primaryKey;index"`
	OrgID       uuid.UUID `gorm:"type:uuid;not null"`
}

// Topic is one conversation. Every send updates LastMessageAt, LastMessageID and LastSequence, so they have no
// index: that keeps the update heap-only. Version covers the other columns.
type Topic struct {
	ID            uuid.UUID  `gorm:"type:uuid;primaryKey"`
	OrgID         uuid.UUID  `gorm:"type:uuid;not null"`
	WorkspaceID   uuid.UUID  `gorm:"type:uuid;not null;index"`
	Title         string     `gorm:"not null"`
	Archived      bool       `gorm:"not null"`
	CreatedBy     uuid.UUID  `gorm:"type:uuid;not null"`
	LastMessageAt time.Time  `gorm:"not null"`
	LastMessageID *uuid.UUID `gorm:"type:uuid"`
	LastSequence  int64      `gorm:"not null"`
	Version       int64      `gorm:"not null"`
	// FirstMemberID and SecondMemberID, in ascending order, are set in a direct conversation only.
	FirstMemberID  *uuid.UUID `gorm:"type:uuid"`
	SecondMemberID *uuid.UUID `gorm:"type:uuid"`
}

// Message has the sender's clientId as its ID. Deletion clears the content and keeps the row, so sequences have no gaps.
type Message struct {
	ID           uuid.UUID       `gorm:"type:uuid;primaryKey"`
	OrgID        uuid.UUID       `gorm:"type:uuid;not null"`
	WorkspaceID  uuid.UUID       `gorm:"type:uuid;not null"`
	TopicID      uuid.UUID       `gorm:"type:uuid;not null"`
	Sequence     int64           `gorm:"not null"`
	SenderID     uuid.UUID       `gorm:"type:uuid;not null"`
	Kind         api.MessageKind `gorm:"not null"`
	Body         *string
	AttachmentID *uuid.UUID `gorm:"type:uuid"`
	LocationID   *uuid.UUID `gorm:"type:uuid"`
	ReplyTo      *uuid.UUID `gorm:"type:uuid"`
	// Mentions and Reactions are NULL when empty. They are columns so that a page of messages needs no further query.
	Mentions  []api.Mention  `gorm:"type:jsonb;serializer:json"`
	Reactions []api.Reaction `gorm:"type:jsonb;serializer:json"`
	// SearchText is the body and the file name after text.NormalizeForSearch.
	SearchText string `gorm:"not null"`
	DeletedAt  *time.Time
	// DeletedAttachmentID tells phones which cached file to erase. It has no foreign key and grants no access.
	DeletedAttachmentID *uuid.UUID `gorm:"type:uuid"`
	CreatedAt           time.Time  `gorm:"not null"`
	Version             int64      `gorm:"not null"`
}

// ReadMarker is how far a member has read a topic. A missing row means zero.
type ReadMarker struct {
	MemberID uuid.UUID `gorm:"type:uuid;primaryKey"`
	TopicID  uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID    uuid.UUID `gorm:"type:uuid;not null"`
	Sequence int64     `gorm:"not null"`
}

// Models lists the tables of this package.
var Models = []any{&Workspace{}, &WorkspaceMember{}, &Topic{}, &Message{}, &ReadMarker{}}
