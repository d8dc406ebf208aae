package report

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
)

// Handler serves the report routes.
type Handler struct {
	Service *Service
}

func (h Handler) ReportMessage(ctx context.Context, request api.ReportMessageRequestObject) (api.ReportMessageResponseObject, error) {
	reference, err := h.Service.ReportMessage(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.ReportMessage200JSONResponse(reference), err
}

func (h Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.Service.ListReports(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListReports200JSONResponse(page), err
}

func (h Handler) ResolveReport(ctx context.Context, request api.ResolveReportRequestObject) (api.ResolveReportResponseObject, error) {
	return api.ResolveReport204Response{}, h.Service.ResolveReport(ctx, access.GetPrincipal(ctx), request.ID, request.Body.Resolution)
}
