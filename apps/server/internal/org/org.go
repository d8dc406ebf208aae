package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/text"
)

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
		_, err := s.addMember(tx, Member{OrgID: org.ID, UserID: principal.UserID, DisplayName: input.DisplayName, Role: api.RoleAdmin})
		return err
	})
	return s.presentOrg(org), err
}

// UpdateOrg changes the name or currency of the caller's organization.
func (s *Service) UpdateOrg(ctx context.Context, principal access.Principal, changes api.OrgChanges) (api.Org, error) {
	org, err := changeOrg(ctx, s.Events, principal.OrgID, func(org *Org) error {
		if changes.Currency != nil {
			org.Currency = *changes.Currency
		}
		return applyName(&org.Name, changes.Name)
	})
	return s.presentOrg(org), err
}

// changeOrg stores what change does to an organization, and emits org.updated.
func changeOrg(ctx context.Context, events *event.Log, orgID uuid.UUID, change func(org *Org) error) (org Org, err error) {
	err = events.Transact(ctx, orgID, func(tx *event.Tx) error {
		if err := tx.Clauses(database.ForUpdate).Take(&org, "id = ?", orgID).Error; err != nil {
			return err
		}
		if err := change(&org); err != nil {
			return err
		}
		org.Version++
		tx.Emit(eventOrgUpdated, orgID, audience.ForOrg(orgID))
		return tx.Select("*").Updates(&org).Error
	})
	return org, err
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
	item := api.Org{
		ID:          org.ID,
		Name:        org.Name,
		Currency:    org.Currency,
		Status:      access.GetOrgStatus(org.Status, org.TrialEndsAt, s.Clock.Now()),
		TrialEndsAt: org.TrialEndsAt,
		CreatedAt:   org.CreatedAt,
		Version:     org.Version,
	}
	if s.Config.UpgradeContact != "" {
		item.UpgradeContact = &s.Config.UpgradeContact
	}
	return item
}
