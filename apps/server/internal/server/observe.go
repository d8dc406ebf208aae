package server

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"awning/internal/access"
)

const (
	operationKey = "operation"
	principalKey = "principal"
	// statusClientClosedRequest is nginx's code for a client that disconnected before the answer.
	statusClientClosedRequest = 499
)

// newObservingMiddleware gives each request an ID, one log line and one measurement. It names the operation and
// never the URL, whose query can hold a token or a search term.
func newObservingMiddleware(logger *slog.Logger, metrics *metrics) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			requestID, startTime := rand.Text(), time.Now()
			c.Response().Header().Set(echo.HeaderXRequestID, requestID)
			err := next(c)

			duration, status := time.Since(startTime), getResponseStatus(c, err)
			operationID, _ := echo.ContextGetOr(c, operationKey, "unknown")
			metrics.observeRequest(operationID, status, duration)

			level := slog.LevelInfo
			attributes := []any{"requestId", requestID, "operation", operationID, "status", status, "durationMs", duration.Milliseconds()}
			if principal, ok := c.Get(principalKey).(access.Principal); ok && principal.IsMember() {
				attributes = append(attributes, "orgId", principal.OrgID, "memberId", principal.MemberID)
			}
			if status >= http.StatusInternalServerError {
				level, attributes = slog.LevelError, append(attributes, "error", err)
			} else if err != nil {
				// The message of a refusal can quote the input.
				attributes = append(attributes, "code", convertError(err).Code)
			}
			logger.Log(c.Request().Context(), level, "request", attributes...)
			return err
		}
	}
}

func getResponseStatus(c *echo.Context, err error) int {
	switch {
	case err != nil && c.Request().Context().Err() != nil:
		return statusClientClosedRequest
	case err != nil:
		return convertError(err).Status
	case c.IsWebSocket():
		return http.StatusSwitchingProtocols
	default:
		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		return status
	}
}
