package task

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Task has its creator's clientId as its ID. Tasks are never deleted.
type Task struct {
	ID          uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID       uuid.UUID `gorm:"type:uuid;not null"`
	Title       string    `gorm:"not null"`
	Description string    `gorm:"not null"`
	// SearchText is the title after text.NormalizeForSearch.
	SearchText        string    `gorm:"not null"`
	CreatorID         uuid.UUID `gorm:"type:uuid;not null"`
	AssigneeID        uuid.UUID `gorm:"type:uuid;not null"`
	DueAt             *time.Time
	IsOverdueNotified bool           `gorm:"not null"`
	Status            api.TaskStatus `gorm:"not null"`
	StatusChangedAt   time.Time      `gorm:"not null"`
	// The Source columns are all set or all null.
	SourceMessageID *uuid.UUID `gorm:"type:uuid"`
	SourceTopicID   *uuid.UUID `gorm:"type:uuid"`
	SourceSequence  *int64
	// ProofID is the attachment of the latest comment with a photo.
	ProofID *uuid.UUID `gorm:"type:uuid"`
	// An UnseenVersion is the Version of the latest change by the other participant, or zero once it was seen.
	CreatorUnseenVersion  int64     `gorm:"not null"`
	AssigneeUnseenVersion int64     `gorm:"not null"`
	CreatedAt             time.Time `gorm:"not null"`
	UpdatedAt             time.Time `gorm:"not null;autoUpdateTime:false"`
	Version               int64     `gorm:"not null"`
}

// Activity is one immutable entry of a task's timeline: a comment or a change. Its ID is the clientId of the write.
type Activity struct {
	ID     uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID  uuid.UUID `gorm:"type:uuid;not null"`
	TaskID uuid.UUID `gorm:"type:uuid;not null;uniqueIndex:task_activities_by_task"`
	// Version is the version that the write gave the task. It orders the timeline.
	Version      int64                `gorm:"not null;uniqueIndex:task_activities_by_task"`
	AuthorID     uuid.UUID            `gorm:"type:uuid;not null"`
	Kind         api.TaskActivityKind `gorm:"not null"`
	Status       *api.TaskStatus
	AssigneeID   *uuid.UUID `gorm:"type:uuid"`
	Body         *string
	AttachmentID *uuid.UUID `gorm:"type:uuid"`
	CreatedAt    time.Time  `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Activity) TableName() string { return "task_activities" }

// Models lists the tables of this package.
var Models = []any{&Task{}, &Activity{}}
