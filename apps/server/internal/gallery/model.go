package gallery

import (
	"time"

	"github.com/google/uuid"
)

// SeenMarker is the creation time of the newest item that a member has seen. It starts when the member joins.
type SeenMarker struct {
	MemberID uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID    uuid.UUID `gorm:"type:uuid;not null"`
	SeenAt   time.Time `gorm:"not null"`
}

// TableName implements schema.Tabler.
func (SeenMarker) TableName() string { return "gallery_seen_markers" }

// Models lists the tables of this package.
var Models = []any{&SeenMarker{}}
