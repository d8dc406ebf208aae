// Package attachment uploads, inspects, links and serves files.
package attachment

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/audience"
)

// Attachment is a file. Until CompletedAt is set, its bytes are in Chunk rows and its metadata is the client's claim.
type Attachment struct {
	ID            uuid.UUID          `gorm:"type:uuid;primaryKey"`
	OrgID         uuid.UUID          `gorm:"type:uuid;not null"`
	UploaderID    uuid.UUID          `gorm:"type:uuid;not null"`
	Kind          api.AttachmentKind `gorm:"not null"`
	FileName      string             `gorm:"not null"`
	Mime          string             `gorm:"not null"`
	Bytes         int64              `gorm:"not null"`
	UploadedBytes int64              `gorm:"not null"`
	StorageKey    *string
	ThumbnailKey  *string
	Width         *int
	Height        *int
	DurationSec   *int
	Waveform      api.Waveform `gorm:"type:jsonb;serializer:json"`
	AsFile        bool         `gorm:"not null;default:false"`
	CreatedAt     time.Time    `gorm:"not null"`
	CompletedAt   *time.Time
	// SearchText is the file name after text.NormalizeForSearch.
	SearchText string `gorm:"not null;default:''"`
	// ExpiresAt is when cleanup deletes the attachment, unless a record links it. A trigger moves it into the past
	// whenever one of its links is deleted.
	ExpiresAt *time.Time `gorm:"index:attachments_by_expiry,where:expires_at IS NOT NULL"`
}

// Chunk is one stored part of an upload.
type Chunk struct {
	AttachmentID uuid.UUID `gorm:"type:uuid;primaryKey"`
	StartOffset  int64     `gorm:"primaryKey;autoIncrement:false"`
	StorageKey   string    `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Chunk) TableName() string { return "attachment_chunks" }

// Link makes an attachment readable by the audience of a live record.
type Link struct {
	RecordID     uuid.UUID         `gorm:"type:uuid;primaryKey"`
	AttachmentID uuid.UUID         `gorm:"type:uuid;primaryKey;index"`
	OrgID        uuid.UUID         `gorm:"type:uuid;not null"`
	Position     int               `gorm:"not null"`
	Audience     audience.Audience `gorm:"embedded;embeddedPrefix:audience_"`
}

// TableName implements schema.Tabler.
func (Link) TableName() string { return "attachment_links" }

// UnreferencedBlob is a blob that no attachment or chunk refers to, yet or any more. Every stored key is either
// referenced or in this table, so no failure can leak a blob.
type UnreferencedBlob struct {
	StorageKey string    `gorm:"primaryKey"`
	ExpiresAt  time.Time `gorm:"not null;index"`
}

// Models lists the tables of this package.
var Models = []any{&Attachment{}, &Chunk{}, &Link{}, &UnreferencedBlob{}}
