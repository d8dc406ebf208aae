package server

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/contract"
	"awning/internal/idempotency"
)

const maxJSONBodyBytes = 1 << 20

// newAuthorizationMiddleware enforces the operation's x-access level and the trial, before the body is read.
func newAuthorizationMiddleware(authenticator *access.Authenticator, operation contract.Operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		if operation.IsIdempotent {
			next = idempotency.WrapHandler(next, api.Role(operation.Level))
		}
		return func(c *echo.Context) (err error) {
			c.Set(operationKey, operation.ID)
			ctx := c.Request().Context()
			request := access.Request{ClientIP: c.RealIP(), HTTP: c.Request()}
			if operation.Level != contract.LevelPublic {
				if request.Principal, err = authenticator.Authenticate(ctx, getToken(c, operation)); err != nil {
					return err
				}
				c.Set(principalKey, request.Principal)
				if err := authorizePrincipal(request.Principal, operation); err != nil {
					return err
				}
			}
			c.SetRequest(c.Request().WithContext(access.WithRequest(ctx, request)))
			return next(c)
		}
	}
}

func getToken(c *echo.Context, operation contract.Operation) string {
	if operation.HasQueryToken {
		return c.QueryParam("token")
	}
	return strings.TrimPrefix(c.Request().Header.Get("Authorization"), "Bearer ")
}

func authorizePrincipal(principal access.Principal, operation contract.Operation) error {
	if operation.Level != contract.LevelUser {
		if !principal.IsMember() {
			return access.ErrNoMembership
		}
		// An idempotent operation checks the role and the trial after its key, in idempotency.Transact.
		if operation.IsIdempotent {
			return nil
		}
		if err := principal.CheckRole(api.Role(operation.Level)); err != nil {
			return err
		}
	}
	if operation.IsAllowedWhenExpired || operation.IsRepeatableWhenExpired {
		return nil
	}
	return principal.CheckWritable()
}

func newValidationMiddleware(operation contract.Operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			if operation.HasJSONBody {
				request.Body = http.MaxBytesReader(c.Response(), request.Body, maxJSONBodyBytes)
			}
			pathParams := map[string]string{}
			for _, pathValue := range c.PathValues() {
				pathParams[pathValue.Name] = pathValue.Value
			}
			if err := operation.ValidateRequest(request, pathParams); err != nil {
				return err
			}
			return next(c)
		}
	}
}
