package server

import (
	"errors"
	"net"
	"net/http"
	"net/netip"
	"strings"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/platform"
)

func newRouter(platform *platform.Platform, handlers api.StrictServerInterface, metrics *metrics) (http.Handler, error) {
	router := echo.New()
	router.Logger = platform.Logger
	router.IPExtractor = newIPExtractor(platform.Config.TrustedProxies)
	router.HTTPErrorHandler = writeError
	router.Use(newObservingMiddleware(platform.Logger, metrics), middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true}))
	router.Use(newBodyTimeoutMiddleware(platform.Config.BodyIdleTimeout), forbidCaching)
	compress, err := newCompressionMiddleware()
	if err != nil {
		return nil, err
	}

	operationMiddlewares := map[string][]echo.MiddlewareFunc{}
	for _, operation := range platform.Contract.Operations {
		operationMiddlewares[operation.ID] = []echo.MiddlewareFunc{
			newAuthorizationMiddleware(platform.Authenticator, operation),
			newValidationMiddleware(operation),
		}
		if isJSONRead(operation) {
			operationMiddlewares[operation.ID] = append(operationMiddlewares[operation.ID], compress)
		}
	}
	api.RegisterHandlersWithOptions(router, api.NewStrictHandler(handlers, nil), api.RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares})
	return router, nil
}

// forbidCaching keeps responses out of the HTTP caches of iOS and Android, which the app cannot erase at sign-out.
func forbidCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}

// newIPExtractor trusts X-Forwarded-For only from trustedProxies.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := net.IPNet{IP: prefix.Masked().Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(&network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	appErr := convertError(err)
	body := api.ErrorBody{Code: appErr.Code, Message: appErr.Message}
	if appErr.Fields != nil {
		body.Fields = &appErr.Fields
	}
	_ = c.JSON(appErr.Status, body) // A write fails only when the client has gone.
}

// convertError also covers Echo's own refusals, such as an unknown route or an undecodable parameter.
func convertError(err error) *apperror.Error {
	if _, isAppErr := errors.AsType[*apperror.Error](err); isAppErr {
		return apperror.From(err)
	}
	switch status := echo.StatusCode(err); {
	case status == http.StatusBadRequest:
		return apperror.InvalidField("request", "cannot be decoded")
	case status > http.StatusBadRequest && status < http.StatusInternalServerError:
		return apperror.New(status, strings.ToLower(strings.ReplaceAll(http.StatusText(status), " ", "_")), "%s", http.StatusText(status))
	default:
		return apperror.From(err)
	}
}
