package org

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/text"
)

// CheckIDsExist returns 400 invalid_input on field, with reason, unless query has a row for each of ids.
func CheckIDsExist(query *gorm.DB, field string, ids []uuid.UUID, reason string) error {
	distinctIDs := database.DeduplicateIDs(ids)
	var rowCount int64
	if err := query.Where("id = ANY(?)", database.UUIDArray(distinctIDs)).Count(&rowCount).Error; err != nil {
		return err
	}
	if int(rowCount) != len(distinctIDs) {
		return apperror.InvalidField(field, reason)
	}
	return nil
}

// applyName sets name to the cleaned typedName, unless that is nil.
func applyName(name, typedName *string) (err error) {
	if typedName != nil {
		*name, err = text.CleanName("name", *typedName)
	}
	return err
}

func convertDuplicateName(err error) error {
	if apperror.IsUniqueViolation(err) {
		return apperror.Conflict("duplicate_name", "name is already in use")
	}
	return err
}

// getIDs returns the distinct elements of an optional array. The result is never nil.
func getIDs(optionalIDs *[]uuid.UUID) []uuid.UUID {
	if optionalIDs == nil {
		return []uuid.UUID{}
	}
	return database.DeduplicateIDs(*optionalIDs)
}
