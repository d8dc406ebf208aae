package broadcast

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
)

// Handler serves the broadcast routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListBroadcasts(ctx context.Context, request api.ListBroadcastsRequestObject) (api.ListBroadcastsResponseObject, error) {
	filter := api.BroadcastFilterAll
	if request.Params.Filter != nil {
		filter = *request.Params.Filter
	}
	page, err := h.Service.ListBroadcasts(ctx, access.GetPrincipal(ctx), filter, pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListBroadcasts200JSONResponse(page), err
}

func (h Handler) SendBroadcast(ctx context.Context, request api.SendBroadcastRequestObject) (api.SendBroadcastResponseObject, error) {
	broadcast, err := h.Service.SendBroadcast(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.SendBroadcast201JSONResponse(broadcast), err
}

func (h Handler) GetBroadcast(ctx context.Context, request api.GetBroadcastRequestObject) (api.GetBroadcastResponseObject, error) {
	broadcast, err := h.Service.GetBroadcast(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetBroadcast200JSONResponse(broadcast), err
}

func (h Handler) RetractBroadcast(ctx context.Context, request api.RetractBroadcastRequestObject) (api.RetractBroadcastResponseObject, error) {
	broadcast, err := h.Service.RetractBroadcast(ctx, access.GetPrincipal(ctx), request.ID)
	return api.RetractBroadcast200JSONResponse(broadcast), err
}

func (h Handler) MarkBroadcastRead(ctx context.Context, request api.MarkBroadcastReadRequestObject) (api.MarkBroadcastReadResponseObject, error) {
	receipt, err := h.Service.MarkBroadcastRead(ctx, access.GetPrincipal(ctx), request.ID)
	return api.MarkBroadcastRead200JSONResponse(receipt), err
}

func (h Handler) AcknowledgeBroadcast(ctx context.Context, request api.AcknowledgeBroadcastRequestObject) (api.AcknowledgeBroadcastResponseObject, error) {
	receipt, err := h.Service.AcknowledgeBroadcast(ctx, access.GetPrincipal(ctx), request.ID, request.Body.ClientID)
	return api.AcknowledgeBroadcast200JSONResponse(receipt), err
}

func (h Handler) ListBroadcastReceipts(ctx context.Context, request api.ListBroadcastReceiptsRequestObject) (api.ListBroadcastReceiptsResponseObject, error) {
	page, err := h.Service.ListReceipts(ctx, access.GetPrincipal(ctx), request.ID, request.Params)
	return api.ListBroadcastReceipts200JSONResponse(page), err
}

func (h Handler) RemindBroadcastRecipients(ctx context.Context, request api.RemindBroadcastRecipientsRequestObject) (api.RemindBroadcastRecipientsResponseObject, error) {
	stats, err := h.Service.RemindRecipients(ctx, access.GetPrincipal(ctx), request.ID)
	return api.RemindBroadcastRecipients200JSONResponse(stats), err
}
