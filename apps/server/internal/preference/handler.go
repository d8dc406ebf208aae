package preference

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the preference routes.
type Handler struct {
	Service *Service
}

func (h Handler) GetPreferences(ctx context.Context, _ api.GetPreferencesRequestObject) (api.GetPreferencesResponseObject, error) {
	preferences, err := h.Service.GetPreferences(ctx, access.GetPrincipal(ctx))
	return api.GetPreferences200JSONResponse(preferences), err
}

func (h Handler) SetMute(ctx context.Context, request api.SetMuteRequestObject) (api.SetMuteResponseObject, error) {
	preferences, err := h.Service.SetMute(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.SetMute200JSONResponse(preferences), err
}

func (h Handler) SetQuietHours(ctx context.Context, request api.SetQuietHoursRequestObject) (api.SetQuietHoursResponseObject, error) {
	preferences, err := h.Service.SetQuietHours(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.SetQuietHours200JSONResponse(preferences), err
}

func (h Handler) SetBlock(ctx context.Context, request api.SetBlockRequestObject) (api.SetBlockResponseObject, error) {
	preferences, err := h.Service.SetBlock(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.SetBlock200JSONResponse(preferences), err
}
