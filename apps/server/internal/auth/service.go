package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/job"
	"awning/internal/platform"
)

const (
	// SessionLifetime is how long a login session lasts without use.
	SessionLifetime = 180 * 24 * time.Hour
	renewalInterval = 24 * time.Hour
)

// Service holds the sign-in rules.
type Service struct {
	*platform.Platform
}

// Setup registers the cleanup jobs on platform and returns the service.
func Setup(platform *platform.Platform) *Service {
	s := &Service{Platform: platform}
	s.Jobs.Register(job.Job{Name: "delete-old-sign-in-codes", Interval: time.Hour, Run: s.deleteOldCodes})
	s.Jobs.Register(job.Job{Name: "delete-expired-sessions", Interval: time.Hour, Run: s.deleteExpiredSessions})
	return s
}

// CreateSession signs in the owner of a verified, normalized email, and creates the user when missing.
func (s *Service) CreateSession(db *gorm.DB, email string) (token string, err error) {
	now := s.Clock.Now()
	if err := db.Clauses(database.IgnoreConflict).Create(&User{ID: uuid.New(), Email: email, CreatedAt: now}).Error; err != nil {
		return "", err
	}
	var user User
	if err := db.Take(&user, "email = ?", email).Error; err != nil {
		return "", err
	}
	session := LoginSession{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(SessionLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return "", err
	}
	return s.Authenticator.IssueToken(session.ID, session.ExpiresAt)
}

// RenewSession extends the caller's session and returns its new token, or nil when the token is under a day old.
func (s *Service) RenewSession(ctx context.Context, principal access.Principal) (*string, error) {
	expiresAt := s.Clock.Now().Add(SessionLifetime)
	if expiresAt.Sub(principal.SessionExpiresAt) < renewalInterval {
		return nil, nil
	}
	if err := s.DB.WithContext(ctx).Model(&LoginSession{ID: principal.SessionID}).Update("expires_at", expiresAt).Error; err != nil {
		return nil, err
	}
	token, err := s.Authenticator.IssueToken(principal.SessionID, expiresAt)
	return &token, err
}

// RevokeSession deletes the caller's login session and closes its sockets on every instance.
func (s *Service) RevokeSession(ctx context.Context, principal access.Principal) error {
	return s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		if principal.IsMember() {
			tx.Emit(event.TypeSessionEnded, principal.SessionID, audience.ForMember(principal.MemberID))
		}
		return tx.Delete(&LoginSession{ID: principal.SessionID}).Error
	})
}
