package form

import (
	"bytes"
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
	"awning/internal/spreadsheet"
)

// Handler serves the form routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListFormTemplates(ctx context.Context, _ api.ListFormTemplatesRequestObject) (api.ListFormTemplatesResponseObject, error) {
	templates, err := h.Service.ListTemplates(ctx, access.GetPrincipal(ctx))
	return api.ListFormTemplates200JSONResponse{Items: templates}, err
}

func (h Handler) CreateFormTemplate(ctx context.Context, request api.CreateFormTemplateRequestObject) (api.CreateFormTemplateResponseObject, error) {
	template, err := h.Service.CreateTemplate(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateFormTemplate201JSONResponse(template), err
}

func (h Handler) SaveFormDraft(ctx context.Context, request api.SaveFormDraftRequestObject) (api.SaveFormDraftResponseObject, error) {
	template, err := h.Service.SaveDraft(ctx, access.GetPrincipal(ctx), request.ID, request.Params.Revision, *request.Body)
	return api.SaveFormDraft200JSONResponse(template), err
}

func (h Handler) DiscardFormDraft(ctx context.Context, request api.DiscardFormDraftRequestObject) (api.DiscardFormDraftResponseObject, error) {
	return api.DiscardFormDraft204Response{}, h.Service.DiscardDraft(ctx, access.GetPrincipal(ctx), request.ID, request.Params.Revision)
}

func (h Handler) PublishFormTemplate(ctx context.Context, request api.PublishFormTemplateRequestObject) (api.PublishFormTemplateResponseObject, error) {
	template, err := h.Service.PublishTemplate(ctx, access.GetPrincipal(ctx), request.ID, request.Params.Revision)
	return api.PublishFormTemplate200JSONResponse(template), err
}

func (h Handler) RetireFormTemplate(ctx context.Context, request api.RetireFormTemplateRequestObject) (api.RetireFormTemplateResponseObject, error) {
	template, err := h.Service.RetireTemplate(ctx, access.GetPrincipal(ctx), request.ID)
	return api.RetireFormTemplate200JSONResponse(template), err
}

// ExportSubmissions buffers the file, so that a failure is an error response and never a truncated download.
func (h Handler) ExportSubmissions(ctx context.Context, request api.ExportSubmissionsRequestObject) (api.ExportSubmissionsResponseObject, error) {
	var file bytes.Buffer
	dialect := spreadsheet.GetDialect(request.Params.DecimalComma != nil && *request.Params.DecimalComma)
	err := h.Service.ExportSubmissions(ctx, access.GetPrincipal(ctx), request.ID, dialect, &file)
	return api.ExportSubmissions200TextCsvResponse{Body: &file, ContentLength: int64(file.Len())}, err
}

func (h Handler) ListSubmissions(ctx context.Context, request api.ListSubmissionsRequestObject) (api.ListSubmissionsResponseObject, error) {
	params := pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Service.ListSubmissions(ctx, access.GetPrincipal(ctx), request.Params.Scope, params)
	return api.ListSubmissions200JSONResponse(page), err
}

func (h Handler) CreateSubmission(ctx context.Context, request api.CreateSubmissionRequestObject) (api.CreateSubmissionResponseObject, error) {
	submission, err := h.Service.CreateSubmission(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateSubmission201JSONResponse(submission), err
}

func (h Handler) GetSubmission(ctx context.Context, request api.GetSubmissionRequestObject) (api.GetSubmissionResponseObject, error) {
	submission, err := h.Service.GetSubmission(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetSubmission200JSONResponse(submission), err
}

func (h Handler) SetSubmissionStatus(ctx context.Context, request api.SetSubmissionStatusRequestObject) (api.SetSubmissionStatusResponseObject, error) {
	submission, err := h.Service.SetSubmissionStatus(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.SetSubmissionStatus200JSONResponse(submission), err
}

func (h Handler) MarkSubmissionSeen(ctx context.Context, request api.MarkSubmissionSeenRequestObject) (api.MarkSubmissionSeenResponseObject, error) {
	submission, err := h.Service.MarkSubmissionSeen(ctx, access.GetPrincipal(ctx), request.ID)
	return api.MarkSubmissionSeen200JSONResponse(submission), err
}
