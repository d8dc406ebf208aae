package auth

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/access"
)

// LockUser keeps DeleteUser waiting until tx ends. It returns 401 unauthenticated when the user is already deleted.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&User{}, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return access.ErrUnauthenticated
	}
	return err
}

// DeleteUser erases every row that holds the user's e-mail address. Their login sessions go by cascade.
func DeleteUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&SignInCode{}, "email = (SELECT email FROM users WHERE id = ?)", userID).Error; err != nil {
		return err
	}
	return tx.Delete(&User{ID: userID}).Error
}
