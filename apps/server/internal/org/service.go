package org

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/auth"
	"awning/internal/event"
	"awning/internal/platform"
	"awning/internal/text"
)

// TrialDuration is the length of the free trial.
const TrialDuration = 30 * 24 * time.Hour

const (
	eventOrgUpdated      event.Type = "org.updated"
	eventMemberUpdated   event.Type = "member.updated"
	eventTeamUpdated     event.Type = "team.updated"
	eventLocationUpdated event.Type = "location.updated"
)

// Service holds the rules of organizations.
type Service struct {
	*platform.Platform
	sessions *auth.Service
}

// Setup registers the feature on platform and returns its service.
func Setup(platform *platform.Platform, sessions *auth.Service) *Service {
	s := &Service{Platform: platform, sessions: sessions}
	event.RegisterResolver(s.Events, eventOrgUpdated, s.resolveOrg)
	event.RegisterResolver(s.Events, eventMemberUpdated, event.ResolveRows(presentMembers, func(member api.Member) uuid.UUID { return member.ID }))
	event.RegisterResolver(s.Events, eventTeamUpdated, event.ResolveRows(presentTeams, func(team api.Team) uuid.UUID { return team.ID }))
	event.RegisterResolver(s.Events, eventLocationUpdated, event.ResolveRows(presentLocations, func(location api.Location) uuid.UUID { return location.ID }))
	return s
}

// CreateOrg starts a trial with the caller as admin. It returns 409 already_member.
func (s *Service) CreateOrg(ctx context.Context, principal access.Principal, input api.OrgInput) (api.Org, error) {
	name, err := text.CleanName("name", input.Name)
	if err != nil {
		return api.Org{}, err
	}
	now := s.Clock.Now()
	org := Org{ID: uuid.New(), Name: name, Currency: "USD", Status: api.OrgStatusTrial, TrialEndsAt: now.Add(TrialDuration), CreatedAt: now, Version: 1}
	if input.Currency != nil {
		org.Currency = *input.Currency
	}
	err = s.Events.Transact(ctx, org.ID, func(tx *event.Tx) error {
		if err := tx.Create(&org).Error; err != nil {
			return err
		}
		_, err := s.addMember(tx, org.ID, principal.UserID, input.DisplayName, api.RoleAdmin)
		return err
	})
	return s.presentOrg(org), err
}

func (s *Service) getOrg(db *gorm.DB, orgID uuid.UUID) (api.Org, error) {
	var org Org
	err := db.Take(&org, "id = ?", orgID).Error
	return s.presentOrg(org), err
}

func (s *Service) resolveOrg(db *gorm.DB, orgID uuid.UUID, _ []uuid.UUID) (map[uuid.UUID]api.Org, error) {
	org, err := s.getOrg(db, orgID)
	return map[uuid.UUID]api.Org{orgID: org}, err
}

func (s *Service) presentOrg(org Org) api.Org {
	return api.Org{
		ID:          org.ID,
		Name:        org.Name,
		Currency:    org.Currency,
		Status:      access.GetOrgStatus(org.Status, org.TrialEndsAt, s.Clock.Now()),
		TrialEndsAt: org.TrialEndsAt,
		CreatedAt:   org.CreatedAt,
		Version:     org.Version,
	}
}
