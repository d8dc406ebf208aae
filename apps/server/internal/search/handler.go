package search

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the search routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListSearchResults(ctx context.Context, request api.ListSearchResultsRequestObject) (api.ListSearchResultsResponseObject, error) {
	page, err := h.Service.ListResults(ctx, access.GetPrincipal(ctx), request.Params)
	return api.ListSearchResults200JSONResponse(page), err
}
