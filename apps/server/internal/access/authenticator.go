package access

import (
	"context"
	"database/sql"
	"errors"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/clock"
)

// ErrUnauthenticated refuses a token that is missing, malformed, expired or revoked.
var ErrUnauthenticated = apperror.New(http.StatusUnauthorized, "unauthenticated", "the token is missing, expired or revoked")

// Authenticator issues and checks session tokens. A token holds only the ID of its login session.
type Authenticator struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Secret []byte
}

// IssueToken returns a JWT that names sessionID.
func (a *Authenticator) IssueToken(sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(a.Secret)
}

// Authenticate returns the caller that token names, or ErrUnauthenticated.
// SessionExpiresAt is the expiry of this token, which can precede that of a renewed session.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return a.Secret, nil },
		jwt.WithExpirationRequired(), jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(a.Clock.Now))
	if err != nil {
		return Principal{}, ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Principal{}, ErrUnauthenticated
	}
	principal, err := a.loadPrincipal(ctx, sessionID)
	principal.SessionExpiresAt = claims.ExpiresAt.Time
	return principal, err
}

// ReloadMember returns the current state of a member who authenticated earlier.
// It returns ErrUnauthenticated after sign-out and ErrNoMembership after removal.
func (a *Authenticator) ReloadMember(ctx context.Context, previous Principal) (Principal, error) {
	principal, err := a.loadPrincipal(ctx, previous.SessionID)
	if err == nil && principal.MemberID != previous.MemberID {
		return Principal{}, ErrNoMembership
	}
	return principal, err
}

func (a *Authenticator) loadPrincipal(ctx context.Context, sessionID uuid.UUID) (Principal, error) {
	now := a.Clock.Now()
	principal := Principal{SessionID: sessionID}
	var role, orgStatus sql.NullString
	var trialEndsAt sql.NullTime
	err := a.DB.WithContext(ctx).Raw(`
		SELECT s.user_id, s.expires_at, m.id, m.org_id, m.role, o.status, o.trial_ends_at
		FROM login_sessions s
		LEFT JOIN members m ON m.user_id = s.user_id AND m.active
		LEFT JOIN orgs o ON o.id = m.org_id
		WHERE s.id = ? AND s.expires_at > ?`, sessionID, now).
		Row().Scan(&principal.UserID, &principal.SessionExpiresAt, &principal.MemberID, &principal.OrgID, &role, &orgStatus, &trialEndsAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Principal{}, ErrUnauthenticated
	}
	if err != nil {
		return Principal{}, err
	}
	principal.Role = api.Role(role.String)
	principal.OrgStatus = GetOrgStatus(api.OrgStatus(orgStatus.String), trialEndsAt.Time, now)
	return principal, nil
}
