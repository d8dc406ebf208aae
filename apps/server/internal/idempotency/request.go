package idempotency

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

	"awning/internal/api"
	"awning/internal/apperror"
)

// requestState is what WrapHandler and Transact share during one HTTP request.
type requestState struct {
	requiredRole api.Role
	isStored     bool
}

type requestStateKey struct{}

// WrapHandler makes the repeat of a stored write succeed after its author loses a role or access. Transact checks
// requiredRole only for a new write, and a stored write whose record the caller can no longer read answers 204.
func WrapHandler(next echo.HandlerFunc, requiredRole api.Role) echo.HandlerFunc {
	return func(c *echo.Context) error {
		state := &requestState{requiredRole: requiredRole}
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), requestStateKey{}, state)))
		err := next(c)
		if err != nil && state.isStored && apperror.From(err).Status == http.StatusNotFound {
			return c.NoContent(http.StatusNoContent)
		}
		return err
	}
}

// getRequestState requires the member role outside WrapHandler, as for a socket frame.
func getRequestState(ctx context.Context) *requestState {
	if state, ok := ctx.Value(requestStateKey{}).(*requestState); ok {
		return state
	}
	return &requestState{requiredRole: api.RoleMember}
}
