package org

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/auth"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/platform"
)

const (
	eventOrgUpdated      event.Type = "org.updated"
	eventMemberUpdated   event.Type = "member.updated"
	eventTeamUpdated     event.Type = "team.updated"
	eventLocationUpdated event.Type = "location.updated"
)

// Service holds the rules of organizations.
type Service struct {
	*platform.Platform
	sessions   *auth.Service
	workspaces Workspaces
}

// Workspaces is what invites need from chat, which imports this package.
type Workspaces interface {
	// CheckWorkspaces returns 400 invalid_input unless each of workspaceIDs belongs to orgID.
	CheckWorkspaces(db *gorm.DB, orgID uuid.UUID, workspaceIDs []uuid.UUID) error
	// JoinWorkspaces adds memberID to each of workspaceIDs.
	JoinWorkspaces(tx *event.Tx, orgID, memberID uuid.UUID, workspaceIDs []uuid.UUID) error
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, sessions *auth.Service) *Service {
	s := &Service{Platform: platform, sessions: sessions}
	event.RegisterResolver(s.Events, eventOrgUpdated, s.resolveOrg)
	event.RegisterResolver(s.Events, eventMemberUpdated, event.ResolveRows(presentMembers, func(member api.Member) uuid.UUID { return member.ID }))
	event.RegisterResolver(s.Events, eventTeamUpdated, event.ResolveRows(presentTeams, func(team api.Team) uuid.UUID { return team.ID }))
	event.RegisterResolver(s.Events, eventLocationUpdated, event.ResolveRows(presentLocations, func(location api.Location) uuid.UUID { return location.ID }))

	s.Jobs.Register(job.Job{Name: "expire-trials", Interval: time.Minute, Run: s.expireTrials})
	s.Jobs.Register(job.Job{Name: "send-trial-reminders", Interval: 5 * time.Minute, Run: s.sendTrialReminders})
	s.Jobs.Register(job.Job{Name: "delete-old-invites", Interval: time.Hour, Run: s.deleteOldInvites})
	s.Jobs.Register(job.Job{Name: "purge-closed-orgs", Interval: time.Hour, Run: s.purgeClosedOrgs})
	return s
}

// SetWorkspaces completes Setup, which runs before chat exists.
func (s *Service) SetWorkspaces(workspaces Workspaces) { s.workspaces = workspaces }

// transactWithOrgLock runs the changes to one organization's members, teams, locations and invites one at a time.
// That keeps the last admin and the use limit of an invite under concurrent requests. Other writes do not wait for it.
func (s *Service) transactWithOrgLock(ctx context.Context, orgID uuid.UUID, write func(tx *event.Tx) error) error {
	return s.Events.Transact(ctx, orgID, func(tx *event.Tx) error {
		if err := tx.Clauses(database.ForUpdate).Take(&Org{}, "id = ?", orgID).Error; err != nil {
			return err
		}
		return write(tx)
	})
}
