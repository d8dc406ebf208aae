package photorequest

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// PhotoRequest asks locations for a photo. Its title and body are those of its broadcast.
type PhotoRequest struct {
	ID             uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID          uuid.UUID `gorm:"type:uuid;not null"`
	BroadcastID    uuid.UUID `gorm:"type:uuid;not null;uniqueIndex"`
	SenderID       uuid.UUID `gorm:"type:uuid;not null;index"`
	DueAt          time.Time `gorm:"not null"`
	NextReminderAt *time.Time
	CreatedAt      time.Time `gorm:"not null"`
	Version        int64     `gorm:"not null"`
}

// Response is the state of one location. Every answer and review locks this row first.
type Response struct {
	ID         uuid.UUID               `gorm:"type:uuid;primaryKey"`
	OrgID      uuid.UUID               `gorm:"type:uuid;not null"`
	RequestID  uuid.UUID               `gorm:"type:uuid;not null;uniqueIndex:photo_request_responses_by_request"`
	LocationID uuid.UUID               `gorm:"type:uuid;not null;uniqueIndex:photo_request_responses_by_request;index"`
	Status     api.PhotoResponseStatus `gorm:"not null"`
	// Attempt starts at 1. Each retake request increments it.
	Attempt int   `gorm:"not null"`
	Version int64 `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Response) TableName() string { return "photo_request_responses" }

// Entry is one answer or review. It never changes.
type Entry struct {
	ID         uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID      uuid.UUID `gorm:"type:uuid;not null"`
	ResponseID uuid.UUID `gorm:"type:uuid;not null;index"`
	// ResponseVersion is the version that the entry gave its response, and orders the entries.
	ResponseVersion int64 `gorm:"not null"`
	// RequestID, RequesterID and LocationID repeat the request and the response, for the gallery's indexes.
	RequestID   uuid.UUID          `gorm:"type:uuid;not null"`
	RequesterID uuid.UUID          `gorm:"type:uuid;not null"`
	LocationID  uuid.UUID          `gorm:"type:uuid;not null"`
	MemberID    uuid.UUID          `gorm:"type:uuid;not null"`
	Kind        api.PhotoEntryKind `gorm:"not null"`
	Attempt     int                `gorm:"not null"`
	Note        string             `gorm:"not null"`
	// TakenAt is by the phone's clock, for display only.
	TakenAt   *time.Time
	CreatedAt time.Time `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Entry) TableName() string { return "photo_response_entries" }

// Models lists the tables of this package.
var Models = []any{&PhotoRequest{}, &Response{}, &Entry{}}
