// Package audience answers who can read a record. Events and attachments both refer to an audience.
package audience

import (
	"database/sql"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/database"
)

// Kind names a type of record that has readers. The value is stored.
type Kind string

const (
	// KindOrg is every member of the organization.
	KindOrg Kind = "org"
	// KindMember is one member.
	KindMember Kind = "member"
)

// Audience is the current readers of one record.
type Audience struct {
	Kind Kind      `gorm:"not null"`
	ID   uuid.UUID `gorm:"type:uuid;not null"`
}

// ForOrg returns the audience of every member of orgID.
func ForOrg(orgID uuid.UUID) Audience { return Audience{Kind: KindOrg, ID: orgID} }

// ForMember returns the audience of memberID alone.
func ForMember(memberID uuid.UUID) Audience { return Audience{Kind: KindMember, ID: memberID} }

// Registry holds the query that lists the readers of each kind.
type Registry struct {
	readerQueries map[Kind]string
}

// NewRegistry returns a registry that knows KindOrg and KindMember.
func NewRegistry() *Registry {
	return &Registry{readerQueries: map[Kind]string{
		KindOrg:    "SELECT org_id AS audience_id, id AS member_id FROM members WHERE active",
		KindMember: "SELECT id AS audience_id, id AS member_id FROM members",
	}}
}

// Register sets the SQL that lists every (audience_id, member_id) pair of kind. Call it during setup only.
// Both columns need an index, because PostgreSQL receives the query with a filter on one or both.
func (r *Registry) Register(kind Kind, readerQuery string) { r.readerQueries[kind] = readerQuery }

// BuildReadCondition returns a condition that is true when memberID belongs to the audience in the
// audience_kind and audience_id columns of table.
func (r *Registry) BuildReadCondition(table string, memberID uuid.UUID) clause.Expression {
	var condition strings.Builder
	fmt.Fprintf(&condition, "CASE %s.audience_kind", table)
	for _, kind := range slices.Sorted(maps.Keys(r.readerQueries)) {
		fmt.Fprintf(&condition,
			" WHEN '%s' THEN EXISTS (SELECT 1 FROM (%s) readers WHERE readers.audience_id = %s.audience_id AND readers.member_id = @reader)",
			kind, r.readerQueries[kind], table)
	}
	condition.WriteString(" ELSE false END")
	return clause.NamedExpr{SQL: condition.String(), Vars: []any{sql.Named("reader", memberID)}}
}

// FilterReaders returns those of memberIDs who belong to audience.
func (r *Registry) FilterReaders(db *gorm.DB, audience Audience, memberIDs []uuid.UUID) ([]uuid.UUID, error) {
	var readerIDs []uuid.UUID
	err := db.Raw("SELECT DISTINCT member_id FROM ("+r.readerQueries[audience.Kind]+") readers WHERE audience_id = ? AND ?",
		audience.ID, database.BuildIDFilter("member_id", memberIDs)).Scan(&readerIDs).Error
	return readerIDs, err
}
