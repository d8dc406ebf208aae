package gallery

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the gallery routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListGalleryItems(ctx context.Context, request api.ListGalleryItemsRequestObject) (api.ListGalleryItemsResponseObject, error) {
	page, err := h.Service.ListItems(ctx, access.GetPrincipal(ctx), request.Params)
	return api.ListGalleryItems200JSONResponse(page), err
}

func (h Handler) ListLatestImages(ctx context.Context, _ api.ListLatestImagesRequestObject) (api.ListLatestImagesResponseObject, error) {
	list, err := h.Service.ListLatestImages(ctx, access.GetPrincipal(ctx))
	return api.ListLatestImages200JSONResponse(list), err
}

func (h Handler) MarkGallerySeen(ctx context.Context, request api.MarkGallerySeenRequestObject) (api.MarkGallerySeenResponseObject, error) {
	return api.MarkGallerySeen204Response{}, h.Service.MarkSeen(ctx, access.GetPrincipal(ctx), request.Body.SeenAt)
}
