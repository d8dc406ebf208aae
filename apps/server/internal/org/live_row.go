package org

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/audience"
	"awning/internal/event"
)

// restrictToLive limits a query to the teams or locations of orgID that are not deleted.
func restrictToLive(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Where("org_id = ? AND deleted_at IS NULL", orgID)
}

// changeLiveRow stores what change does to a team or a location that is not deleted, as its next version, and emits
// eventType to the organization.
func changeLiveRow[Row Team | Location](ctx context.Context, s *Service, orgID, rowID uuid.UUID, eventType event.Type, change func(tx *event.Tx, row *Row) error) (Row, error) {
	var row Row
	err := s.transactWithOrgLock(ctx, orgID, func(tx *event.Tx) error {
		if err := restrictToLive(tx.DB, orgID).Model(new(Row)).Where("id = ?", rowID).Update("version", gorm.Expr("version + 1")).Error; err != nil {
			return err
		}
		if err := restrictToLive(tx.DB, orgID).Take(&row, "id = ?", rowID).Error; err != nil {
			return err
		}
		if err := change(tx, &row); err != nil {
			return err
		}
		tx.Emit(eventType, rowID, audience.ForOrg(orgID))
		return convertDuplicateName(tx.Select("*").Updates(&row).Error)
	})
	return row, err
}
