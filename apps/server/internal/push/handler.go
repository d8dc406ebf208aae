package push

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the push routes.
type Handler struct {
	Service *Service
}

func (h Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.Service.RegisterToken(ctx, access.GetPrincipal(ctx), *request.Body)
}

func (h Handler) UnregisterPushToken(ctx context.Context, _ api.UnregisterPushTokenRequestObject) (api.UnregisterPushTokenResponseObject, error) {
	return api.UnregisterPushToken204Response{}, h.Service.UnregisterToken(ctx, access.GetPrincipal(ctx))
}
