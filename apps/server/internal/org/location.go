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
	return checkIDsExist(db.Model(&Location{}).Where("org_id = ?", orgID), "locationId", []uuid.UUID{locationID}, "is not a location of this organization")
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
	err = s.Events.Transact(ctx, location.OrgID, func(tx *event.Tx) error {
		tx.Emit(eventLocationUpdated, location.ID, audience.ForOrg(location.OrgID))
		return convertDuplicateName(tx.Create(&location).Error)
	})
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
