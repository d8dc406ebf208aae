package form

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Template is an organization's form. Its copy of a built-in template has the ID of that template, so that
// drafts, links and exports carry over. A built-in template that was never changed has no row.
type Template struct {
	OrgID  uuid.UUID              `gorm:"type:uuid;primaryKey"`
	ID     uuid.UUID              `gorm:"type:uuid;primaryKey"`
	Status api.FormTemplateStatus `gorm:"not null"`
	// Version is the number of the latest published version, or zero.
	Version int `gorm:"not null"`
	// Revision counts the changes of the definition that admins edit: the draft, or else the published version.
	Revision int `gorm:"not null;default:0"`
	// Draft is the next version, which only admins see.
	Draft *api.FormDefinition `gorm:"type:jsonb;serializer:json"`
}

// TableName implements schema.Tabler.
func (Template) TableName() string { return "form_templates" }

// TemplateVersion is a published definition. It never changes.
type TemplateVersion struct {
	OrgID       uuid.UUID          `gorm:"type:uuid;primaryKey"`
	TemplateID  uuid.UUID          `gorm:"type:uuid;primaryKey"`
	Version     int                `gorm:"primaryKey;autoIncrement:false"`
	Definition  api.FormDefinition `gorm:"type:jsonb;serializer:json;not null"`
	PublishedAt time.Time          `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (TemplateVersion) TableName() string { return "form_template_versions" }

// Submission is a filled form. It has the submitter's clientId as its ID.
type Submission struct {
	ID              uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID           uuid.UUID `gorm:"type:uuid;not null"`
	TemplateID      uuid.UUID `gorm:"type:uuid;not null"`
	TemplateVersion int       `gorm:"not null"`
	// ApproverRole repeats the role of the template version, so that access checks need no join.
	ApproverRole      api.ApproverRole `gorm:"not null"`
	SubmitterID       uuid.UUID        `gorm:"type:uuid;not null"`
	Values            api.FormValues   `gorm:"column:field_values;type:jsonb;serializer:json;not null"`
	Currency          string           `gorm:"not null"`
	Total             *int64
	Status            api.SubmissionStatus `gorm:"not null"`
	ReviewerID        *uuid.UUID           `gorm:"type:uuid"`
	ReviewNote        *string
	HasUnseenDecision bool      `gorm:"not null"`
	CreatedAt         time.Time `gorm:"not null"`
	ClosedAt          *time.Time
	Version           int64 `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (Submission) TableName() string { return "form_submissions" }

// Models lists the tables of this package.
var Models = []any{&Template{}, &TemplateVersion{}, &Submission{}}
