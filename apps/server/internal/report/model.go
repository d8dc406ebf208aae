// Package report lets a member show one message to the admins, who remove it or dismiss the report.
package report

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Report has the reporter's clientId as its ID. It holds no copy of the message, so deleted content stays deleted.
type Report struct {
	ID         uuid.UUID        `gorm:"type:uuid;primaryKey"`
	OrgID      uuid.UUID        `gorm:"type:uuid;not null"`
	MessageID  uuid.UUID        `gorm:"type:uuid;not null"`
	ReporterID uuid.UUID        `gorm:"type:uuid;not null"`
	Reason     api.ReportReason `gorm:"not null"`
	CreatedAt  time.Time        `gorm:"not null"`
	// Resolution and ResolvedBy are nil while the report is open.
	Resolution *api.ReportResolution
	ResolvedBy *uuid.UUID `gorm:"type:uuid"`
}

// Models lists the tables of this package.
var Models = []any{&Report{}}
