// Package auth signs users in with e-mail codes and manages their login sessions.
package auth

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. It exists from the first verified sign-in.
type User struct {
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	Email     string    `gorm:"not null;uniqueIndex"`
	CreatedAt time.Time `gorm:"not null"`
}

// LoginSession is one signed-in device. Deleting it revokes its tokens.
type LoginSession struct {
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	UserID    uuid.UUID `gorm:"type:uuid;not null;index"`
	ExpiresAt time.Time `gorm:"not null"`
}

// SignInCode is one e-mailed code. Rows outlive their codes by a day, because they also count the rate limits.
type SignInCode struct {
	ID           int64     `gorm:"primaryKey"`
	Email        string    `gorm:"not null;index"`
	ClientIP     string    `gorm:"not null;index"`
	CodeHash     []byte    `gorm:"not null"`
	AttemptCount int       `gorm:"not null"`
	IsUsed       bool      `gorm:"not null"`
	CreatedAt    time.Time `gorm:"not null"`
}

// Models lists the tables of this package.
var Models = []any{&User{}, &LoginSession{}, &SignInCode{}}
