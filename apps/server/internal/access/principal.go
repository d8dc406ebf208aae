// Package access resolves a token to its caller and holds the role and trial checks.
package access

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/apperror"
)

// Principal is the caller of a request, as stored in the database at that moment.
// MemberID and the fields after it are zero when the user has no active membership.
type Principal struct {
	SessionID        uuid.UUID
	SessionExpiresAt time.Time
	UserID           uuid.UUID
	MemberID         uuid.UUID
	OrgID            uuid.UUID
	Role             api.Role
	OrgStatus        api.OrgStatus
}

// ErrNoMembership refuses a user who belongs to no organization.
var ErrNoMembership = apperror.New(http.StatusForbidden, "no_membership", "the caller has no active membership")

// ErrTrialExpired refuses a write on an organization whose trial has ended.
var ErrTrialExpired = apperror.New(http.StatusForbidden, "trial_expired", "the organization's trial has ended")

var roleRanks = map[api.Role]int{api.RoleMember: 1, api.RoleManager: 2, api.RoleAdmin: 3}

// IsMember reports whether the user has an active membership.
func (p Principal) IsMember() bool { return p.MemberID != uuid.Nil }

// HasRole reports whether the member holds role or a higher one.
func (p Principal) HasRole(role api.Role) bool { return roleRanks[p.Role] >= roleRanks[role] }

// CheckRole returns 403 forbidden unless the member holds role or a higher one.
func (p Principal) CheckRole(role api.Role) error {
	if !p.HasRole(role) {
		return apperror.Forbidden("the operation needs the %s role", role)
	}
	return nil
}

// CheckWritable returns ErrTrialExpired when the organization is read-only.
func (p Principal) CheckWritable() error {
	if p.OrgStatus == api.OrgStatusExpired {
		return ErrTrialExpired
	}
	return nil
}

// GetOrgStatus returns the status at now. A trial is expired from trialEndsAt on, regardless of storedStatus.
func GetOrgStatus(storedStatus api.OrgStatus, trialEndsAt, now time.Time) api.OrgStatus {
	if storedStatus == api.OrgStatusTrial && !now.Before(trialEndsAt) {
		return api.OrgStatusExpired
	}
	return storedStatus
}

// Request is what handlers know about a request beyond its generated parameters.
type Request struct {
	Principal Principal
	ClientIP  string
	HTTP      *http.Request
}

type requestKey struct{}

// WithRequest stores request in the context.
func WithRequest(ctx context.Context, request Request) context.Context {
	return context.WithValue(ctx, requestKey{}, request)
}

// GetRequest returns the request that the server's middleware stored.
func GetRequest(ctx context.Context) Request { return ctx.Value(requestKey{}).(Request) }

// GetPrincipal returns the caller. It is zero on a public operation.
func GetPrincipal(ctx context.Context) Principal { return GetRequest(ctx).Principal }
