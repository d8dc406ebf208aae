// Package org manages organizations, their members, invites, teams and locations.
package org

import (
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
)

// Org is one tenant.
type Org struct {
	ID          uuid.UUID     `gorm:"type:uuid;primaryKey"`
	Name        string        `gorm:"not null"`
	Currency    string        `gorm:"not null"`
	Status      api.OrgStatus `gorm:"not null"`
	TrialEndsAt time.Time     `gorm:"not null"`
	CreatedAt   time.Time     `gorm:"not null"`
	Version     int64         `gorm:"not null"`
}

// Member is a user's membership. Removal clears Active and keeps the row, so history keeps the name.
type Member struct {
	ID          uuid.UUID  `gorm:"type:uuid;primaryKey;index:members_by_org,priority:2"`
	OrgID       uuid.UUID  `gorm:"type:uuid;not null;index:members_by_org,priority:1;uniqueIndex:members_by_org_and_user"`
	UserID      uuid.UUID  `gorm:"type:uuid;not null;uniqueIndex:members_by_org_and_user"`
	DisplayName string     `gorm:"not null"`
	Role        api.Role   `gorm:"not null"`
	LocationID  *uuid.UUID `gorm:"type:uuid"`
	Active      bool       `gorm:"not null"`
	// EndedAt is when the membership last ended. Only an invite created since then reactivates it.
	EndedAt *time.Time
	Version int64 `gorm:"not null"`
}

// TeamMember is one element of a member's teamIds.
type TeamMember struct {
	MemberID uuid.UUID `gorm:"type:uuid;primaryKey"`
	TeamID   uuid.UUID `gorm:"type:uuid;primaryKey;index"`
	OrgID    uuid.UUID `gorm:"type:uuid;not null"`
}

// Team is a broadcast audience. A deleted team keeps its row, so history keeps the name.
type Team struct {
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	OrgID     uuid.UUID `gorm:"type:uuid;not null;index"`
	Name      string    `gorm:"not null"`
	DeletedAt *time.Time
	Version   int64 `gorm:"not null"`
}

// Location is a place that sells. A deleted location keeps its row, so history keeps the name.
type Location struct {
	ID        uuid.UUID   `gorm:"type:uuid;primaryKey"`
	OrgID     uuid.UUID   `gorm:"type:uuid;not null;index"`
	Name      string      `gorm:"not null"`
	Channel   api.Channel `gorm:"not null"`
	DeletedAt *time.Time
	Version   int64 `gorm:"not null"`
}

// Invite lets up to MaxUses people join an organization with its role, teams, location and workspaces.
type Invite struct {
	ID           uuid.UUID   `gorm:"type:uuid;primaryKey"`
	Code         string      `gorm:"not null;uniqueIndex"`
	OrgID        uuid.UUID   `gorm:"type:uuid;not null;index:invites_by_org,priority:1"`
	Role         api.Role    `gorm:"not null"`
	MaxUses      int         `gorm:"not null"`
	UseCount     int         `gorm:"not null"`
	UsedBy       *uuid.UUID  `gorm:"type:uuid"`
	TeamIDs      []uuid.UUID `gorm:"type:jsonb;serializer:json;not null"`
	LocationID   *uuid.UUID  `gorm:"type:uuid"`
	WorkspaceIDs []uuid.UUID `gorm:"type:jsonb;serializer:json;not null"`
	CreatedBy    uuid.UUID   `gorm:"type:uuid;not null"`
	CreatedAt    time.Time   `gorm:"not null;index:invites_by_org,priority:2"`
	ExpiresAt    time.Time   `gorm:"not null"`
}

// InviteFailure is one unknown code that a user entered. The rows count the rate limit.
type InviteFailure struct {
	UserID    uuid.UUID `gorm:"type:uuid;not null;index"`
	CreatedAt time.Time `gorm:"not null"`
}

// TrialReminder records that an admin was e-mailed at one threshold. An extended trial has a new TrialEndsAt.
type TrialReminder struct {
	MemberID      uuid.UUID `gorm:"type:uuid;primaryKey"`
	TrialEndsAt   time.Time `gorm:"primaryKey"`
	ThresholdDays int       `gorm:"primaryKey;autoIncrement:false"`
	OrgID         uuid.UUID `gorm:"type:uuid;not null"`
}

// Models lists the tables of this package.
var Models = []any{&Org{}, &Member{}, &TeamMember{}, &Team{}, &Location{}, &Invite{}, &InviteFailure{}, &TrialReminder{}}
