package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/pagination"
	"awning/internal/text"
)

// CheckLocation returns 400 invalid_input unless locationID belongs to orgID.
// A deleted location passes, so that a photo queued before the deletion still arrives.
func CheckLocation(db *gorm.DB, orgID, locationID uuid.UUID) error {
	return CheckIDsExist(db.Model(&Location{}).Where("org_id = ?", orgID), "locationId", []uuid.UUID{locationID}, "is not a location of this organization")
}

// checkAssignableLocation is CheckLocation without deleted locations.
func checkAssignableLocation(db *gorm.DB, orgID, locationID uuid.UUID) error {
	return CheckLocation(db.Where("deleted_at IS NULL"), orgID, locationID)
}

// ListLocations returns one page of the caller's organization.
func (s *Service) ListLocations(ctx context.Context, principal access.Principal, params pagination.Params) (api.LocationPage, error) {
	db := s.DB.WithContext(ctx)
	locations, nextCursor, err := pagination.FindByID(db.Where("org_id = ?", principal.OrgID), params, func(location Location) uuid.UUID { return location.ID })
	if err != nil {
		return api.LocationPage{}, err
	}
	items, err := presentLocations(db, locations)
	return api.LocationPage{Items: items, NextCursor: nextCursor}, err
}

// CreateLocation returns 409 duplicate_name when a location has the name.
func (s *Service) CreateLocation(ctx context.Context, principal access.Principal, input api.LocationInput) (api.Location, error) {
	name, err := text.CleanName("name", input.Name)
	if err != nil {
		return api.Location{}, err
	}
	location := Location{ID: uuid.New(), OrgID: principal.OrgID, Name: name, Channel: input.Channel, Version: 1}
	err = s.transactWithOrgLock(ctx, location.OrgID, func(tx *event.Tx) error {
		tx.Emit(eventLocationUpdated, location.ID, audience.ForOrg(location.OrgID))
		return convertDuplicateName(tx.Create(&location).Error)
	})
	return presentLocation(location), err
}

// UpdateLocation returns 409 duplicate_name when another location has the name.
func (s *Service) UpdateLocation(ctx context.Context, principal access.Principal, locationID uuid.UUID, changes api.LocationChanges) (api.Location, error) {
	return s.changeLocation(ctx, principal.OrgID, locationID, func(_ *event.Tx, location *Location) error {
		if changes.Channel != nil {
			location.Channel = *changes.Channel
		}
		return applyName(&location.Name, changes.Name)
	})
}

// DeleteLocation frees a location's name and leaves its members without a location.
func (s *Service) DeleteLocation(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.Location, error) {
	return s.changeLocation(ctx, principal.OrgID, locationID, func(tx *event.Tx, location *Location) error {
		location.DeletedAt = new(s.Clock.Now())
		var memberIDs []uuid.UUID
		err := tx.Raw("UPDATE members SET location_id = NULL WHERE org_id = ? AND location_id = ? RETURNING id", location.OrgID, location.ID).Scan(&memberIDs).Error
		if err != nil {
			return err
		}
		// The location decides which answers to photo requests a member reads.
		tx.EmitAccessChanged(location.OrgID, memberIDs...)
		return markMembersUpdated(tx, location.OrgID, memberIDs)
	})
}

// changeLocation stores what change does to a location that is not deleted.
func (s *Service) changeLocation(ctx context.Context, orgID, locationID uuid.UUID, change func(tx *event.Tx, location *Location) error) (api.Location, error) {
	location, err := changeLiveRow(ctx, s, orgID, locationID, eventLocationUpdated, change)
	return presentLocation(location), err
}

func presentLocation(location Location) api.Location {
	return api.Location{ID: location.ID, Name: location.Name, Channel: location.Channel, DeletedAt: location.DeletedAt, Version: location.Version}
}

func presentLocations(_ *gorm.DB, locations []Location) ([]api.Location, error) {
	items := make([]api.Location, len(locations))
	for index, location := range locations {
		items[index] = presentLocation(location)
	}
	return items, nil
}
