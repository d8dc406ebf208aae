package photorequest

import (
	"bytes"
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
	"awning/internal/spreadsheet"
)

// Handler serves the photo request routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListPhotoRequests(ctx context.Context, request api.ListPhotoRequestsRequestObject) (api.ListPhotoRequestsResponseObject, error) {
	isOpenOnly := request.Params.IsOpen != nil && *request.Params.IsOpen
	page, err := h.Service.ListRequests(ctx, access.GetPrincipal(ctx), isOpenOnly, pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListPhotoRequests200JSONResponse(page), err
}

func (h Handler) GetPhotoRequest(ctx context.Context, request api.GetPhotoRequestRequestObject) (api.GetPhotoRequestResponseObject, error) {
	photoRequest, err := h.Service.GetRequest(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetPhotoRequest200JSONResponse(photoRequest), err
}

func (h Handler) GetPhotoBoard(ctx context.Context, request api.GetPhotoBoardRequestObject) (api.GetPhotoBoardResponseObject, error) {
	board, err := h.Service.GetBoard(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetPhotoBoard200JSONResponse(board), err
}

func (h Handler) ExportPhotoBoard(ctx context.Context, request api.ExportPhotoBoardRequestObject) (api.ExportPhotoBoardResponseObject, error) {
	var file bytes.Buffer
	dialect := spreadsheet.GetDialect(request.Params.DecimalComma != nil && *request.Params.DecimalComma)
	err := h.Service.ExportBoard(ctx, access.GetPrincipal(ctx), request.ID, dialect, &file)
	return api.ExportPhotoBoard200TextCsvResponse{Body: &file, ContentLength: int64(file.Len())}, err
}

func (h Handler) RemindPhotoRequestLocations(ctx context.Context, request api.RemindPhotoRequestLocationsRequestObject) (api.RemindPhotoRequestLocationsResponseObject, error) {
	photoRequest, err := h.Service.RemindLocations(ctx, access.GetPrincipal(ctx), request.ID)
	return api.RemindPhotoRequestLocations200JSONResponse(photoRequest), err
}

func (h Handler) AnswerPhotoRequest(ctx context.Context, request api.AnswerPhotoRequestRequestObject) (api.AnswerPhotoRequestResponseObject, error) {
	response, err := h.Service.AnswerRequest(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.AnswerPhotoRequest201JSONResponse(response), err
}

func (h Handler) ReviewPhotoResponse(ctx context.Context, request api.ReviewPhotoResponseRequestObject) (api.ReviewPhotoResponseResponseObject, error) {
	response, err := h.Service.ReviewResponse(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.ReviewPhotoResponse201JSONResponse(response), err
}
